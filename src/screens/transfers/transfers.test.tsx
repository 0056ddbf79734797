import { screen } from '@testing-library/react-native';

import { splitIntoIdBatches } from '@/domain/itemBatches';
import type { Item } from '@/domain/types';
import {
  BRANCH_ID,
  createTestItem,
  createTestMovement,
  createTestReplica,
  SECOND_BRANCH_ID,
  TWO_BRANCHES,
} from '@/testing/builders';
import { fillField, pressControl, renderApp, type RenderOptions } from '@/testing/renderApp';

import { findDispatchRefusal } from './transfers';

function createIncomingItem(overrides: Partial<Item> = {}) {
  return createTestItem({
    status: 'in_transit',
    branchId: SECOND_BRANCH_ID,
    toBranchId: BRANCH_ID,
    movements: [
      createTestMovement(),
      createTestMovement({ type: 'transfer', reason: 'dispatch', qty: '-1', note: 'By courier' }),
    ],
    ...overrides,
  });
}

function renderWithItems(path: string, items: Item[], options: RenderOptions = {}) {
  return renderApp({ path, rows: { branches: TWO_BRANCHES, items }, ...options });
}

describe('the transfer lists', () => {
  test('confirming all receives the incoming items and not the outgoing one', async () => {
    const second = createIncomingItem({ sku: 'B', grossWt: '2.125' });
    const first = createIncomingItem({ sku: 'A' });
    const outgoing = createIncomingItem({
      sku: 'C',
      branchId: BRANCH_ID,
      toBranchId: SECOND_BRANCH_ID,
    });
    const app = await renderWithItems('/transfers', [first, second, outgoing]);
    expect(screen.getByText('12.125 g')).toBeOnTheScreen();

    await pressControl('Confirm all arrived');
    await pressControl('Confirm arrival');

    expect(await app.readOutbox()).toEqual([
      {
        type: 'receive_transfer',
        payload: { branchId: BRANCH_ID, itemIds: [second.id, first.id] },
      },
    ]);
    expect(screen.getByText('Nothing on its way here')).toBeOnTheScreen();
  });

  test("a row's button receives only that item", async () => {
    const item = createIncomingItem({ sku: 'A' });
    const app = await renderWithItems('/transfers', [item, createIncomingItem({ sku: 'B' })]);

    await pressControl('Confirm arrival of A');

    expect(await app.readOutbox()).toMatchObject([{ payload: { itemIds: [item.id] } }]);
  });

  test('scanning an incoming item receives it', async () => {
    const item = createIncomingItem();
    const app = await renderWithItems('/transfers', [item]);

    await pressControl('Scan');
    await app.scanCode('RG-00412');

    expect(screen.getByText('Arrived.')).toBeOnTheScreen();
    expect(await app.readOutbox()).toMatchObject([{ payload: { itemIds: [item.id] } }]);
  });

  test('scanning an item that was not sent names its state', async () => {
    const unsent = createTestItem({ sku: 'A', branchId: SECOND_BRANCH_ID });
    const app = await renderWithItems('/transfers', [createIncomingItem(), unsent]);

    await pressControl('Scan');
    await app.scanCode('A');

    expect(screen.getByText(/Lotus ring \(A\) is in stock at Second branch/)).toBeOnTheScreen();
    expect(await app.readOutbox()).toEqual([]);
  });

  test('an outgoing transfer is cancelled after a confirmation', async () => {
    const item = createIncomingItem({ branchId: BRANCH_ID, toBranchId: SECOND_BRANCH_ID });
    const app = await renderWithItems('/transfers', [item]);

    await pressControl('Outgoing · 1', 'radio');
    await pressControl('Cancel transfer');
    await pressControl('Cancel transfer');

    expect(await app.readOutbox()).toEqual([
      { type: 'cancel_transfer', payload: { itemIds: [item.id] } },
    ]);
  });

  test('the owner marks an item in transit missing', async () => {
    const item = createIncomingItem();
    const app = await renderWithItems('/transfers', [item]);

    await pressControl(/Lotus ring/);
    await pressControl('Mark missing');
    await pressControl('Mark missing');

    expect(await app.readOutbox()).toMatchObject([
      { type: 'mark_items_missing', payload: { itemIds: [item.id] } },
    ]);
  });

  test('stock staff see the dispatch note but cannot mark an item missing', async () => {
    await renderWithItems('/transfers', [createIncomingItem()], { role: 'stock' });

    await pressControl(/Lotus ring/);

    expect(screen.getByText('By courier')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Mark missing' })).toBeNull();
  });

  test('sales staff have no access', async () => {
    await renderWithItems('/transfers', [], { role: 'sales' });

    expect(screen.getByText("Your role can't open this")).toBeOnTheScreen();
  });
});

describe('a new transfer', () => {
  test("itemId is dispatched from that item's branch", async () => {
    const item = createTestItem({ branchId: SECOND_BRANCH_ID });
    const app = await renderWithItems(`/transfers/new?itemId=${item.id}`, [item]);

    await pressControl('Send');

    expect(await app.readOutbox()).toEqual([
      {
        type: 'dispatch_items',
        payload: {
          fromBranchId: SECOND_BRANCH_ID,
          toBranchId: BRANCH_ID,
          itemIds: [item.id],
          note: null,
        },
      },
    ]);
  });

  test('a scanned and searched batch holds each item once, and ends on Outgoing', async () => {
    const ring = createTestItem({ barcode: '1001' });
    const bangle = createTestItem({ sku: 'BG-1', name: 'Rope bangle' });
    const app = await renderWithItems('/transfers/new', [ring, bangle]);

    await pressControl('Scan');
    await app.scanCode('1001');
    await app.scanCode('RG-00412');
    await fillField('Name, SKU or barcode', 'rope');
    await pressControl(/Rope bangle/);
    await pressControl('Choose branch');
    await pressControl('Send');

    expect(await app.readOutbox()).toMatchObject([{ payload: { itemIds: [bangle.id, ring.id] } }]);
    expect(screen.getByRole('radio', { name: 'Outgoing · 2' })).toBeChecked();
  });

  test('a reserved item is refused with the order that holds it', async () => {
    const item = createTestItem({ status: 'reserved', holderNumber: 'BR1-O-000045' });
    const app = await renderWithItems('/transfers/new', [item]);

    await pressControl('Scan');
    await app.scanCode('RG-00412');

    expect(screen.getByText(/is reserved on order BR1-O-000045/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Choose branch' })).toBeNull();
  });

  test('leaving a batch asks first', async () => {
    const app = await renderWithItems('/transfers', [createTestItem()]);
    await pressControl('New transfer');
    await pressControl('Scan');
    await app.scanCode('RG-00412');

    await pressControl('Back');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  test('a business with one branch is led to adding another', async () => {
    const app = await renderApp({ path: '/transfers/new' });

    await pressControl('Add a branch');

    expect(app.getPathname()).toBe('/settings/branches');
  });
});

describe('the batch limit', () => {
  const createIds = (length: number) => Array.from({ length }, (_, index) => String(index));

  test.each([
    [499, undefined],
    [500, 'This transfer is full.'],
  ])('adding to %i items gives the refusal %s', (itemCount, expectedTitle) => {
    const batch = { branchId: BRANCH_ID, itemIds: createIds(itemCount) };

    const refusal = findDispatchRefusal(createTestItem(), batch, createTestReplica().branches);

    expect(refusal?.title).toBe(expectedTitle);
  });

  test('1,001 items are submitted in three batches', () => {
    const batches = splitIntoIdBatches(createIds(1001).map((id) => ({ id })));

    expect(batches.map((ids) => [ids[0], ids.length])).toEqual([
      ['0', 500],
      ['500', 500],
      ['1000', 1],
    ]);
  });
});
