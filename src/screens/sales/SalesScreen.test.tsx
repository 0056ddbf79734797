import { screen } from '@testing-library/react-native';

import { createTestBusiness, createTestSale } from '@/testing/builders';
import { fillField, pressControl, renderApp } from '@/testing/renderApp';

const SEARCH_LABEL = 'Number, reference or customer';
const sales = [
  createTestSale({
    id: '5ca1ab1e-0000-4000-8000-000000000001',
    number: 'BR1-000001',
    status: 'paid',
    createdAt: '2027-01-08T09:00:00.000Z',
  }),
  createTestSale({
    number: 'BR1-000002',
    status: 'part_paid',
    buyer: { name: 'Test customer', address: null, phone: '5550100', taxId: null },
    createdAt: '2027-01-09T09:00:00.000Z',
  }),
  createTestSale({ number: 'BR1-000003', status: 'void', createdAt: '2027-01-10T09:00:00.000Z' }),
  createTestSale({
    number: 'BR1-O-000001',
    kind: 'order',
    status: 'order',
    createdAt: '2027-01-07T09:00:00.000Z',
  }),
  createTestSale({ number: 'BR1-O-000002', kind: 'order', status: 'posted' }),
];

function listShownNumbers() {
  return screen.queryAllByText(/^BR1-/).map((text) => String(text.props.children).split(' ')[0]);
}

test('sales are listed newest first', async () => {
  await renderApp({ path: '/sales', rows: { sales } });

  expect(listShownNumbers()).toEqual([
    'BR1-O-000002',
    'BR1-000003',
    'BR1-000002',
    'BR1-000001',
    'BR1-O-000001',
  ]);
});

test.each([
  ['Balance due', 'BR1-000002'],
  ['Paid', 'BR1-000001'],
  ['Open orders', 'BR1-O-000001'],
  ['Void', 'BR1-000003'],
])('the %s filter shows only %s', async (filter, number) => {
  await renderApp({ path: '/sales', rows: { sales } });

  await pressControl(filter, 'radio');

  expect(listShownNumbers()).toEqual([number]);
});

test.each([
  ['000003', 'BR1-000003'],
  ['5CA1AB1E', 'BR1-000001'],
  ['test cust', 'BR1-000002'],
])('a search for %s finds %s', async (query, number) => {
  await renderApp({ path: '/sales', rows: { sales } });

  await fillField(SEARCH_LABEL, query);

  expect(listShownNumbers()).toEqual([number]);
});

test("Home's open order count leads to those orders", async () => {
  await renderApp({ role: 'sales', rows: { sales } });

  await pressControl('Open orders');

  expect(listShownNumbers()).toEqual(['BR1-O-000001']);
});

test('a search with no match can be cleared', async () => {
  await renderApp({ path: '/sales', rows: { sales } });
  await fillField(SEARCH_LABEL, 'no such sale');

  await pressControl('Clear search and filters');

  expect(listShownNumbers()).toHaveLength(5);
});

test('older sales are searched on the server', async () => {
  const readHistory = jest.fn((_request: Request) => ({
    rows: [createTestSale({ number: 'BR1-000900' })],
    nextAfter: null,
  }));
  await renderApp({
    path: '/sales',
    rows: { businesses: [createTestBusiness({ createdAt: '2026-01-01T00:00:00.000Z' })] },
    routes: { 'GET /history/sales': readHistory },
  });
  await fillField(SEARCH_LABEL, '000900');

  await pressControl('Show older sales');

  expect(listShownNumbers()).toEqual(['BR1-000900']);
  expect(readHistory.mock.calls[0]![0].url).toContain('search=000900');
});

test.each(['/sales', '/sales/new'])('stock staff cannot open %s', async (path) => {
  await renderApp({ path, role: 'stock' });

  expect(screen.getByText("Your role can't open this")).toBeOnTheScreen();
});
