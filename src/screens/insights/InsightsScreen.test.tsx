import { fireEvent, screen } from '@testing-library/react-native';

import { createId } from '@/domain/ids';
import { buildSaleLineInput } from '@/domain/pricing';
import {
  BRANCH_ID,
  createTestItem,
  createTestLot,
  createTestMutation,
  createTestPayment,
  createTestPurchaseOrder,
  createTestRate,
  createTestSale,
  createTestSaleLine,
  createTestVendor,
  SECOND_BRANCH_ID,
  TWO_BRANCHES,
} from '@/testing/builders';
import { pressControl, renderApp } from '@/testing/renderApp';

const path = '/insights';

function touchChart(locationX: number) {
  const chart = screen.getByRole('slider', { name: 'Sales by day' });
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 358 } } });
  fireEvent(chart, 'responderGrant', { nativeEvent: { locationX } });
}

function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

test('sales staff cannot open insights', async () => {
  await renderApp({ path, role: 'sales' });

  expect(screen.getByText("Your role can't open this")).toBeOnTheScreen();
});

test('a business with no stock or sales is told what to do first', async () => {
  await renderApp({ path });

  expect(screen.getByText('No figures yet')).toBeOnTheScreen();
});

test('a sale at 00:30 local time counts on the local date, in sales and in takings', async () => {
  const item = createTestItem();
  const mutation = createTestMutation('post_invoice', {
    id: createId(),
    branchId: BRANCH_ID,
    customerId: null,
    lines: [buildSaleLineInput(item, new Map([['gold-916', createTestRate()]]))],
    exchange: null,
    discount: '0',
    taxRatePct: '3',
    taxBase: 'after_exchange',
    roundingStep: null,
    payments: [{ id: createId(), method: 'cash', amount: '63602.50' }],
  });

  await renderApp({
    path,
    rows: { items: [item] },
    pendingMutations: [{ ...mutation, occurredAt: '2027-01-10T19:00:00.000Z' }],
  });

  expect(getButton('Mon 11 Jan, 1 invoice, ₹61,750')).toBeOnTheScreen();
  expect(getButton(/^Cash/)).toHaveTextContent(/₹63,602\.50/);
});

test('touching the chart reads a day, which opens its invoices', async () => {
  const sales = [
    createTestSale({ number: 'BR1-000002' }),
    createTestSale({ businessDate: '2027-01-06', subtotal: '500' }),
  ];
  await renderApp({ path, rows: { sales } });

  touchChart(100);
  await pressControl('Wed 6 Jan, 1 invoice, ₹500');

  expect(screen.getByText(/BR1-000001/)).toBeOnTheScreen();
  expect(screen.queryByText(/BR1-000002/)).toBeNull();
});

test('a screen reader steps to the day before', async () => {
  await renderApp({ path, rows: { sales: [createTestSale()] } });

  fireEvent(screen.getByRole('slider'), 'accessibilityAction', {
    nativeEvent: { actionName: 'decrement' },
  });

  expect(screen.getByRole('slider')).toHaveAccessibilityValue({
    text: 'Sun 10 Jan, 0 invoices, ₹0',
  });
});

test('30 days is compared with the 30 days before', async () => {
  const sales = [
    createTestSale({ businessDate: '2026-12-13', subtotal: '1500' }),
    createTestSale({ businessDate: '2026-12-12', subtotal: '1000' }),
  ];
  await renderApp({ path, rows: { sales } });

  await pressControl('30 days', 'radio');

  expect(screen.getByText('Up 50% on the 30 days before')).toBeOnTheScreen();
});

test('a category opens its invoices, each with its share', async () => {
  const lines = [
    createTestSaleLine(),
    createTestSaleLine({ category: 'Chains', lineTotal: '900' }),
  ];
  await renderApp({ path, rows: { sales: [createTestSale({ lines })] } });

  await pressControl('Chains, 1 piece, ₹900');

  expect(getButton(/BR1-000001/)).toHaveTextContent(/₹900\.00/);
});

test('stock without a rate is listed as not valued', async () => {
  const items = [createTestItem(), createTestItem({ metal: 'silver', purity: 925 })];
  await renderApp({ path, rows: { items } });

  await pressControl('Stock value, ₹57,000, 1 purity not valued');

  expect(getButton(/925 silver/)).toHaveTextContent(/Not valued/);
});

test('with no rates the stock value is not shown as 0', async () => {
  await renderApp({ path, rows: { items: [createTestItem()], metalRates: [] } });

  expect(getButton("Stock value, Not valued, Set today's rates")).toBeOnTheScreen();
});

test('the chosen branch carries through to the pieces behind gold on hand', async () => {
  const items = [
    createTestItem(),
    createTestItem({ branchId: SECOND_BRANCH_ID, name: 'Test chain' }),
  ];
  await renderApp({ path, rows: { branches: TWO_BRANCHES, items, rawLots: [createTestLot()] } });

  await pressControl('Choose branch');
  await pressControl('Second branch', 'radio');
  await pressControl(/^Gold on hand, 9\.500\sg, 8\.702\sg fine/);
  await pressControl(/22K gold/);

  expect(screen.getByText('Test chain')).toBeOnTheScreen();
  expect(screen.queryByText('Lotus ring')).toBeNull();
});

test('the lots behind a purity are in name order', async () => {
  const descriptions = ['Test wire', 'Test bar', 'Test solder', 'Test grain'];
  const rawLots = descriptions.map((description) => createTestLot({ id: createId(), description }));
  await renderApp({ path: `${path}/gold`, rows: { rawLots } });

  await pressControl(/24K gold/);

  const listedNames = screen.getAllByText(/^Test /).map((element) => element.props.children);
  expect(listedNames).toEqual(['Test bar', 'Test grain', 'Test solder', 'Test wire']);
});

test('ageing stock opens its pieces with their ages', async () => {
  await renderApp({ path, rows: { items: [createTestItem({ acquiredOn: '2026-01-11' })] } });

  await pressControl(/^Ageing stock, 1 piece/);

  expect(screen.getByText('365 days')).toBeOnTheScreen();
});

test('an ageing item shows its net weight, like the total above it', async () => {
  const items = [createTestItem({ acquiredOn: '2026-01-11' })];

  await renderApp({ path: `${path}/ageing`, rows: { items } });

  expect(getButton(/Lotus ring/)).toHaveTextContent(/9\.500\sg/);
});

test('vendor dues opens the orders with an amount owed', async () => {
  const vendor = createTestVendor();
  const order = createTestPurchaseOrder({ vendorId: vendor.id, receivedValue: '900', paid: '200' });
  await renderApp({ path, rows: { vendors: [vendor], purchaseOrders: [order] } });

  await pressControl('Vendor dues, ₹700, To 1 vendor');

  expect(getButton(/PO-000001/)).toHaveTextContent(/₹700\.00/);
});

test('a payment method opens only its own payments and refunds', async () => {
  const payments = [createTestPayment({ method: 'card' }), createTestPayment({ amount: '-1000' })];
  await renderApp({ path, rows: { sales: [createTestSale({ status: 'void', payments })] } });

  await pressControl(/^Cash/);

  expect(getButton(/BR1-000001/)).toHaveTextContent(/Refund · Cash.*−₹1,000\.00/);
});
