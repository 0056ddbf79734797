import {
  BRANCH_ID,
  createTestItem,
  createTestMovement,
  createTestReplica,
  NOW,
  SECOND_BRANCH_ID,
} from '@/testing/builders';

import { calculateCountResult, type CountInput } from './counts';
import type { Item } from './types';

const DURING_COUNT = '2027-01-11T09:05:00.000Z';

function countItems(items: Item[], overrides: Partial<CountInput> = {}) {
  const count = { branchId: BRANCH_ID, startedAt: NOW, scannedIds: [], unknownCodes: [] };
  return calculateCountResult(createTestReplica({ items }).items, { ...count, ...overrides });
}

function createMovedItem(status: Item['status'], qty: string) {
  return createTestItem({
    status,
    movements: [createTestMovement(), createTestMovement({ qty, at: DURING_COUNT })],
  });
}

test('items sold during the count are neither missing nor extra, scanned or not', () => {
  const [scanned, unscanned] = [createMovedItem('sold', '-1'), createMovedItem('sold', '-1')];
  const absent = createTestItem();

  const result = countItems([scanned, unscanned, absent], { scannedIds: [scanned.id] });

  expect(result).toMatchObject({ missingIds: [absent.id], extras: [] });
});

test('an item that arrived during the count is not expected', () => {
  expect(countItems([createMovedItem('in_stock', '1')]).expectedCount).toBe(0);
});

test('an item that was reserved during the count is still expected', () => {
  const item = createMovedItem('reserved', '0');

  expect(countItems([item]).missingIds).toEqual([item.id]);
});

test('totals are in pieces and grams', () => {
  const items = [createTestItem({ grossWt: '0.100' }), createTestItem({ grossWt: '0.2' })];

  const result = countItems(items, { scannedIds: [items[0].id] });

  expect(result).toMatchObject({ expectedCount: 2, expectedWt: '0.300', missingWt: '0.200' });
});

test.each<[Partial<Item>, string]>([
  [{ branchId: SECOND_BRANCH_ID }, 'other_branch'],
  [{ category: 'Chains' }, 'other_category'],
  [{ status: 'sold' }, 'sold'],
  [{ status: 'missing' }, 'not_in_stock'],
])('a scanned item with %j is extra because of %s', (overrides, reason) => {
  const item = createTestItem(overrides);

  const { extras } = countItems([item], { category: 'Rings', scannedIds: [item.id] });

  expect(extras).toEqual([{ itemId: item.id, code: 'RG-00412', reason }]);
});

test('an unknown code is extra', () => {
  expect(countItems([], { unknownCodes: ['999'] }).extras).toEqual([
    { itemId: null, code: '999', reason: 'unknown_code' },
  ]);
});
