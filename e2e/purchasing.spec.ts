import { randomUUID } from 'node:crypto';

import { TestBusiness } from './support/api';
import { expect, findText, pressButton, setSwitches, test } from './support/phone';
import { buildPurchaseLine, createApprovedOrder } from './support/purchasing';

test('acceptance 8: receiving 20 g of 50 g part-receives the order and adds 20 g to the lot', async ({
  openPhone,
}) => {
  const business = await TestBusiness.create();
  await business.pushMutation('receive_lot', {
    branchId: business.branchId,
    kind: 'metal',
    metal: 'gold',
    purity: 999,
    description: 'Bullion',
    qty: '100',
    unitCost: '6400',
  });
  await createApprovedOrder(business, [buildPurchaseLine()]);
  const page = await openPhone({ credentials: business.owner, path: '/purchases' });

  await pressButton(page, /PO-000001/);
  await pressButton(page, 'Receive goods');
  await page.getByRole('textbox', { name: 'Bullion received' }).fill('20');
  await pressButton(page, 'Add to stock');

  await expect(findText(page, 'Part received')).toBeVisible();
  await expect(findText(page, /30\.000\sg due/)).toBeVisible();
  await expect
    .poll(() => business.pullRows())
    .toMatchObject({
      purchaseOrders: [{ status: 'part_received', lines: [{ qtyReceived: '20.000' }] }],
      rawLots: [{ description: 'Bullion', weightOnHand: '120.000' }],
    });
});

test('an order is created, approved, received and paid offline, and then syncs', async ({
  openPhone,
}) => {
  const business = await TestBusiness.create();
  const vendorId = randomUUID();
  await business.pushMutation('create_vendor', { id: vendorId, name: 'Test vendor' });
  const page = await openPhone({
    credentials: business.owner,
    path: `/purchases/new?vendorId=${vendorId}`,
  });
  await setSwitches(page, { isOffline: true });

  await pressButton(page, /Add line/);
  await page.getByRole('radio', { name: 'Pieces' }).click();
  await page.getByLabel('Description').fill('Lotus ring');
  await page.getByLabel('Category').selectOption('Rings');
  await page.getByLabel('Quantity').fill('2');
  await page.getByLabel('Cost each').fill('50000');
  await pressButton(page, 'Add to order');
  await pressButton(page, 'Save draft');
  await pressButton(page, 'Approve');
  await pressButton(page, 'Receive goods');
  await pressButton(page, 'Add piece');
  await page.getByLabel('Gross weight').fill('10');
  await pressButton(page, 'Save and add next');
  await expect(page.getByRole('heading', { name: 'Piece 2 of 2' })).toBeVisible();
  await page.getByLabel('Gross weight').fill('11');
  await pressButton(page, 'Save piece');
  await pressButton(page, 'Add to stock');
  await pressButton(page, 'Record payment');
  await pressButton(page, 'Save payment');
  await setSwitches(page, { isOffline: false });

  await expect(page.getByRole('heading', { name: 'PO-000001' })).toBeVisible();
  await expect
    .poll(() => business.pullRows())
    .toMatchObject({ purchaseOrders: [{ status: 'received', paid: '100000.00' }] });
  const { items } = await business.pullRows();
  expect(items.map((item) => item.grossWt).sort()).toEqual(['10.000', '11.000']);
  expect(items.map((item) => Number(item.cost))).toEqual([50000, 50000]);
});
