import { createTestItem, createTestReplica } from '@/testing/builders';

import { findItemByCode } from './items';
import { searchItems } from './itemSearch';
import type { Item } from './types';

function createItemTable(...items: Partial<Item>[]) {
  return createTestReplica({ items: items.map((item) => createTestItem(item)) }).items;
}

test.each([
  ['050000463916', '0050000463916', true],
  ['0050000463916', '050000463916', true],
  ['050000463916', '50000463916', false],
  ['000123', '123', false],
  ['000123', ' 000123\n', true],
])('barcode %j is found by the scan %j: %s', (barcode, code, isFound) => {
  expect(findItemByCode(createItemTable({ barcode }), code) !== undefined).toBe(isFound);
});

test('a SKU matches in any case', () => {
  expect(findItemByCode(createItemTable({ sku: 'RG-00412' }), 'rg-00412')?.sku).toBe('RG-00412');
});

test("a barcode is matched before another item's SKU", () => {
  const items = createItemTable({ sku: '777' }, { sku: 'B', barcode: '777' });

  expect(findItemByCode(items, '777')?.sku).toBe('B');
});

test('a search matches every word, newest first, and sums the gross weight', () => {
  const items = createItemTable(
    { sku: 'A', name: 'Lotus ring', grossWt: '1.5', createdAt: '2027-01-01T00:00:00.000Z' },
    { sku: 'B', name: 'Ring, lotus', grossWt: '2.025', createdAt: '2027-01-02T00:00:00.000Z' },
    { sku: 'C', name: 'Lotus chain' },
  );

  const result = searchItems(items, ' RING lotus', () => true);

  expect(result).toMatchObject({ items: [{ sku: 'B' }, { sku: 'A' }], grossMilligrams: 3525 });
});
