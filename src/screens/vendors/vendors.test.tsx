import { screen } from '@testing-library/react-native';

import { createTestPurchaseOrder, createTestVendor } from '@/testing/builders';
import { pressControl, renderApp } from '@/testing/renderApp';

const vendor = createTestVendor({ purchaseOrderCount: 1, onTimeDeliveryPct: 67 });
const newVendor = createTestVendor({ name: 'Unused vendor' });
const order = createTestPurchaseOrder({
  vendorId: vendor.id,
  status: 'part_received',
  receivedValue: '128000.00',
  paid: '28000.00',
});
const rows = { vendors: [vendor, newVendor], purchaseOrders: [order] };

test('"Amount owed" lists the value received minus payments', async () => {
  await renderApp({ path: '/vendors', role: 'stock', rows });

  await pressControl('Amount owed · 1', 'radio');

  expect(screen.getByText('₹1,00,000.00')).toBeOnTheScreen();
  expect(screen.queryByText('Unused vendor')).toBeNull();
});

test('the detail shows the amount owed, the on-time share and the orders', async () => {
  await renderApp({ path: `/vendors/${vendor.id}`, rows });

  expect(screen.getByText('₹1,00,000.00')).toBeOnTheScreen();
  expect(screen.getByText('67%')).toBeOnTheScreen();
  expect(screen.getByText(/PO-000001/)).toBeOnTheScreen();
});

test.each([
  [null, '—'],
  [0, '0%'],
])('an on-time share of %s shows as %s', async (onTimeDeliveryPct, expectedText) => {
  await renderApp({
    path: `/vendors/${vendor.id}`,
    rows: { vendors: [{ ...vendor, onTimeDeliveryPct }] },
  });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('"New order" starts an order with this vendor', async () => {
  const app = await renderApp({ path: `/vendors/${newVendor.id}`, rows });

  await pressControl('New order');

  expect(app.getPathname()).toBe('/purchases/new');
  expect(screen.getByText('Unused vendor')).toBeOnTheScreen();
});

test('deleting a vendor with an order is refused with the reason', async () => {
  const app = await renderApp({ path: `/vendors/${vendor.id}`, rows });

  await pressControl('More actions');
  await pressControl('Delete vendor');

  expect(screen.getByText(/Test vendor has 1 purchase order in your books/)).toBeOnTheScreen();
  expect(await app.readOutbox()).toEqual([]);
});

test('vendors are closed to sales staff', async () => {
  await renderApp({ path: `/vendors/${vendor.id}`, role: 'sales' });

  expect(screen.getByText("Your role can't open this")).toBeOnTheScreen();
});
