/** The categories and alloys that a business uses, for pickers and filters. */
import { DEFAULT_CATEGORIES } from '@/domain/labels';
import { type Alloy, compareAlloys, getRateKey } from '@/domain/rates';
import { deriveByChunk, memoizeByReference, type Table } from '@/domain/table';
import type { Item } from '@/domain/types';

const getCategoriesByChunk = deriveByChunk((items: Item[]) => [
  ...new Set(items.map((item) => item.category)),
]);

function listDistinctAlloys(alloys: Alloy[]): Alloy[] {
  return [...new Map(alloys.map((alloy) => [getRateKey(alloy), alloy])).values()];
}

const getAlloysByChunk = deriveByChunk<Item, Alloy[]>(listDistinctAlloys);

export const listUsedCategories = memoizeByReference((items: Table<Item>): string[] =>
  [...new Set(getCategoriesByChunk(items).flat())].sort((left, right) => left.localeCompare(right)),
);

/** The default categories, then the business's own. */
export const listCategories = memoizeByReference((items: Table<Item>): string[] => [
  ...new Set([...DEFAULT_CATEGORIES, ...listUsedCategories(items)]),
]);

export const listUsedAlloys = memoizeByReference((items: Table<Item>): Alloy[] =>
  listDistinctAlloys(getAlloysByChunk(items).flat()).sort(compareAlloys),
);
