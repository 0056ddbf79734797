import { calculateCountResult } from '@/domain/counts';
import type { Item } from '@/domain/types';
import {
  BRANCH_ID,
  createTestItem,
  createTestMovement,
  createTestReplica,
  NOW,
  SECOND_BRANCH_ID,
  TWO_BRANCHES,
} from '@/testing/builders';

import {
  buildCountInput,
  calculateProgress,
  getExpectedStock,
  listUnscannedItems,
  type OpenCount,
  recordCode,
} from './openCount';

function createOpenCount(overrides: Partial<OpenCount> = {}): OpenCount {
  const scope = { branchId: BRANCH_ID, category: 'Rings', startedAt: NOW };
  return { id: 'count', scope, scannedIds: [], unknownCodes: [], ...overrides };
}

function scanCode(code: string, items: Item[], count = createOpenCount()) {
  const replica = createTestReplica({ items, branches: TWO_BRANCHES });
  return recordCode(count, code, replica.items, replica.branches);
}

function sellItem(item: Item): Item {
  const sale = createTestMovement({ type: 'sale', reason: null, qty: '-1', at: NOW });
  return { ...item, status: 'sold', movements: [...item.movements, sale] };
}

const createCodes = (length: number) => Array.from({ length }, (_, index) => `code-${index}`);

test.each<[Partial<Item>, string]>([
  [{ branchId: SECOND_BRANCH_ID }, 'Lotus ring (RG-00412) is in stock at Second branch.'],
  [{ category: 'Bands' }, 'Lotus ring (RG-00412) is in Bands.'],
  [
    { status: 'sold', holderNumber: 'BR1-000123' },
    'Lotus ring (RG-00412) was sold on invoice BR1-000123.',
  ],
  [{ status: 'missing' }, 'Lotus ring (RG-00412) is marked missing.'],
])('an item with %j is unexpected, with the reason', (overrides, message) => {
  const { feedback } = scanCode('RG-00412', [createTestItem(overrides)]);

  expect(feedback).toEqual({ tone: 'warning', title: 'Unexpected.', message });
});

test('a reserved item is expected', () => {
  const { feedback } = scanCode('RG-00412', [createTestItem({ status: 'reserved' })]);

  expect(feedback.title).toBe('Counted.');
});

test('a UPC-A barcode is counted from its 13-digit form', () => {
  const item = createTestItem({ barcode: '050000463916' });

  expect(scanCode('0050000463916', [item]).count.scannedIds).toEqual([item.id]);
});

test('an item that moved after the start is not recorded', () => {
  const { count, feedback } = scanCode('RG-00412', [sellItem(createTestItem())]);

  expect([feedback.title, count.scannedIds]).toEqual(['No need to count.', []]);
});

test('an unknown code is recorded once, whatever its case', () => {
  const { count } = scanCode('xy-1', [], createOpenCount({ unknownCodes: ['XY-1'] }));

  expect(count.unknownCodes).toEqual(['XY-1']);
});

test('an unknown code is dropped once its item is counted', () => {
  const openCount = createOpenCount({ unknownCodes: ['rg-00412', 'other'] });

  expect(scanCode('RG-00412', [createTestItem()], openCount).count.unknownCodes).toEqual(['other']);
});

test.each(['x'.repeat(65), 'a\0b', ' '])(
  'the code %j, which the server refuses, is not recorded',
  (code) => {
    expect(scanCode(code, []).count.unknownCodes).toEqual([]);
  },
);

test.each([
  [499, 'Unexpected.'],
  [500, 'Not recorded.'],
])('after %i unknown codes, another gives "%s"', (codeCount, expectedTitle) => {
  const openCount = createOpenCount({ unknownCodes: createCodes(codeCount) });

  const { count, feedback } = scanCode('new', [], openCount);

  expect([feedback.title, count.unknownCodes.length]).toEqual([expectedTitle, 500]);
});

test.each([
  [19_999, 'Counted.'],
  [20_000, 'Not recorded.'],
])('after %i items, another gives "%s"', (itemCount, expectedTitle) => {
  const openCount = createOpenCount({ scannedIds: createCodes(itemCount) });

  const { count, feedback } = scanCode('RG-00412', [createTestItem()], openCount);

  expect([feedback.title, count.scannedIds.length]).toEqual([expectedTitle, 20_000]);
});

test('after scanning A and selling A and B, only C is missing and nothing is extra', () => {
  const [itemA, itemB, itemC] = ['A', 'B', 'C'].map((sku) => createTestItem({ sku })) as [
    Item,
    Item,
    Item,
  ];
  const { count } = scanCode('A', [itemA, itemB, itemC]);
  const { items } = createTestReplica({ items: [sellItem(itemA), sellItem(itemB), itemC] });

  const expected = getExpectedStock(items, count.scope);

  expect(calculateProgress(count, expected).countedItems).toEqual([]);
  expect(listUnscannedItems(expected, count.scannedIds)).toEqual([itemC]);
  expect(calculateCountResult(items, buildCountInput(count))).toMatchObject({
    missingIds: [itemC.id],
    extras: [],
  });
});

test('a scan reuses the expected stock instead of reading every item', () => {
  const { items, branches } = createTestReplica({ items: [createTestItem()] });
  const openCount = createOpenCount();
  const expected = getExpectedStock(items, openCount.scope);

  const { count } = recordCode(openCount, 'RG-00412', items, branches);

  expect(getExpectedStock(items, count.scope)).toBe(expected);
});
