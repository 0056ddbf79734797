import { screen } from '@testing-library/react-native';

import { createId } from '@/domain/ids';
import type { Item } from '@/domain/types';
import {
  BRANCH_ID,
  createTestItem,
  createTestMovement,
  createTestSale,
  SECOND_BRANCH_ID,
  TWO_BRANCHES,
} from '@/testing/builders';
import { fillField, pressControl, renderApp, type RenderOptions } from '@/testing/renderApp';

const ITEM_ID = createId();
const INCOMING = {
  status: 'in_transit',
  branchId: SECOND_BRANCH_ID,
  toBranchId: BRANCH_ID,
} as const;

function renderItem(overrides: Partial<Item> = {}, options: RenderOptions = {}) {
  const items = [createTestItem({ id: ITEM_ID, ...overrides })];
  const rows = { branches: TWO_BRANCHES, items, ...options.rows };
  return renderApp({ path: `/items/${ITEM_ID}`, ...options, rows });
}

function queryButton(name: string | RegExp) {
  return screen.queryByRole('button', { name });
}

test('breaks the price down into metal, making and stones', async () => {
  await renderItem({ stones: [{ type: 'Ruby', carat: '2.500', count: 3, value: '1000.00' }] });

  expect(screen.getByText('₹62,750.00')).toBeOnTheScreen();
  expect(screen.getByText('Gold · 9.500 g × ₹6,000')).toBeOnTheScreen();
  expect(screen.getByText('₹4,750.00')).toBeOnTheScreen();
  expect(screen.getByText('3 stones · 2.500 ct')).toBeOnTheScreen();
});

test('without a rate, the owner is led to Metal rates', async () => {
  const app = await renderItem({}, { rows: { metalRates: [] } });

  await pressControl("Set today's rate for 22K gold");

  expect(app.getPathname()).toBe('/rates');
});

test('sales staff can sell, and see neither the cost nor the stock actions', async () => {
  await renderItem({}, { role: 'sales' });

  expect(queryButton('Sell')).toBeOnTheScreen();
  expect(queryButton(/Edit|Transfer|More actions/)).toBeNull();
  expect(screen.queryByText('Cost')).toBeNull();
});

test("stock staff see the cost, and neither Sell nor the owner's actions", async () => {
  await renderItem({ cost: '50000.00' }, { role: 'stock' });
  expect(screen.getByText('₹50,000.00')).toBeOnTheScreen();
  expect(queryButton('Sell')).toBeNull();

  await pressControl('More actions');

  expect(queryButton(/Mark damaged/)).toBeOnTheScreen();
  expect(queryButton(/Mark missing|Delete/)).toBeNull();
});

test("selling another branch's item asks to switch branch first", async () => {
  const app = await renderItem({ branchId: SECOND_BRANCH_ID });

  await pressControl('Sell');
  expect(screen.getByText('Switch to Second branch?')).toBeOnTheScreen();
  await pressControl('Switch and sell');

  expect(app.getPathname()).toBe('/sales/new');
});

test('a sold item links to its invoice and has no actions', async () => {
  const sale = createTestSale();
  const holder = { holderId: sale.id, holderNumber: 'BR1-000001' };
  const movements = [createTestMovement(), createTestMovement({ type: 'sale', reason: null })];
  const app = await renderItem(
    { status: 'sold', movements, ...holder },
    { rows: { sales: [sale] } },
  );
  expect(queryButton(/^(Sell|Edit|More actions)$/)).toBeNull();

  await pressControl('Sold on invoice BR1-000001');

  expect(app.getPathname()).toBe(`/sales/${sale.id}`);
});

test("a sold item shows its weights without today's price", async () => {
  await renderItem({ status: 'sold' });

  expect(screen.getByText('9.500 g')).toBeOnTheScreen();
  expect(screen.queryByText('Price today, before tax')).toBeNull();
});

test.each([
  ['Mark damaged', 'mark_items_damaged', 'Marked damaged'],
  ['Mark missing', 'mark_items_missing', 'Marked missing'],
])('%s records its note and offers Restore', async (action, expectedType, expectedTitle) => {
  const app = await renderItem();
  await pressControl('More actions');
  await pressControl(new RegExp(action));
  await fillField('Note (optional)', 'Test note');

  await pressControl(action);

  expect(await app.readOutbox()).toEqual([
    { type: expectedType, payload: { itemIds: [ITEM_ID], note: 'Test note' } },
  ]);
  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  expect(queryButton('Restore')).toBeOnTheScreen();
});

test('Restore puts a damaged item back in stock', async () => {
  await renderItem({ status: 'damaged' });

  await pressControl('Restore');
  await pressControl('Restore to stock');

  expect(screen.getByText('In stock · Main branch')).toBeOnTheScreen();
});

test('confirming arrival puts the item in stock at its destination', async () => {
  await renderItem(INCOMING);

  await pressControl('Confirm arrival');

  expect(screen.getByText('In stock · Main branch')).toBeOnTheScreen();
  expect(screen.getByText('Arrived from Second branch')).toBeOnTheScreen();
});

test('cancelling a transfer puts the item in stock at its origin', async () => {
  await renderItem(INCOMING);

  await pressControl('More actions');
  await pressControl(/Cancel transfer/);
  await pressControl('Cancel transfer');

  expect(screen.getByText('In stock · Second branch')).toBeOnTheScreen();
});

test('the owner can delete an item that has only its opening movement', async () => {
  const app = await renderItem();

  await pressControl('More actions');
  await pressControl(/Delete/);
  await pressControl('Delete piece');

  expect(await app.readOutbox()).toEqual([{ type: 'delete_item', payload: { id: ITEM_ID } }]);
  expect(app.getPathname()).not.toContain('/items');
});

test('an item with later movements has no Delete', async () => {
  const reweigh = createTestMovement({ type: 'adjust', reason: 'reweigh' });
  await renderItem({ movements: [createTestMovement(), reweigh] });

  await pressControl('More actions');

  expect(queryButton(/Delete/)).toBeNull();
});

test('a movement says who, when, where and on which document', async () => {
  const document = { reason: 'purchase', refId: createId(), refNumber: 'PO-000014' } as const;

  await renderItem({ movements: [createTestMovement({ ...document, lat: 12.5, lng: 77.5 })] });

  expect(queryButton(/Received on PO-000014/)).toBeOnTheScreen();
  expect(
    screen.getByText('4 Jan 2027, 11:30 · Test member Main branch 12.5000° N, 77.5000° E'),
  ).toBeOnTheScreen();
});

test('an item that is not on an offline device says so', async () => {
  await renderApp({ path: `/items/${ITEM_ID}` });

  expect(screen.getByText('Not on this phone')).toBeOnTheScreen();
});
