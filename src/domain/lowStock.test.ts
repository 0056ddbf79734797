import {
  createTestBranch,
  createTestItem,
  createTestLot,
  createTestReplica,
  SECOND_BRANCH_ID,
  type TestRows,
} from '@/testing/builders';

import { findLowStock } from './lowStock';

function findInRows(rows: TestRows, reorderLevels = {}) {
  const { items, rawLots } = createTestReplica(rows);
  return findLowStock(items, rawLots, createTestBranch({ reorderLevels }));
}

test.each([
  [2, {}, 1],
  [3, {}, 0],
  [3, { Rings: 3 }, 1],
  [1, { Rings: 0 }, 0],
])('%i rings with the levels %j make %i low categories', (itemCount, levels, expectedCount) => {
  const items = Array.from({ length: itemCount }, () => createTestItem());

  expect(findInRows({ items }, levels).categories).toHaveLength(expectedCount);
});

test('a sold-out category is low, and reserved items do not count as stock', () => {
  const items = [createTestItem({ status: 'sold' }), createTestItem({ status: 'reserved' })];

  expect(findInRows({ items }).categories).toEqual([
    { category: 'Rings', inStockCount: 0, reorderLevel: 2 },
  ]);
});

test('a category named like an object property has the default level', () => {
  const { categories } = findInRows({ items: [createTestItem({ category: 'constructor' })] });

  expect(categories).toMatchObject([{ reorderLevel: 2 }]);
});

test("another branch's categories and lots are left out", () => {
  const rows = {
    items: [createTestItem({ branchId: SECOND_BRANCH_ID })],
    rawLots: [createTestLot({ branchId: SECOND_BRANCH_ID, reorderLevel: '500' })],
  };

  expect(findInRows(rows)).toEqual({ categories: [], lots: [] });
});

test.each([
  ['100', 1],
  ['99.999', 0],
  [null, 0],
])('100 g with the reorder level %s makes %i low lots', (reorderLevel, expectedCount) => {
  expect(findInRows({ rawLots: [createTestLot({ reorderLevel })] }).lots).toHaveLength(
    expectedCount,
  );
});
