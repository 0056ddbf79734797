/** Categories and lots at or below their reorder level. */
import Big from 'big.js';

import { deriveByChunk, type Table } from './table';
import type { Branch, Item, RawLot } from './types';

export const DEFAULT_REORDER_LEVEL = 2;

export interface CategoryLevel {
  category: string;
  inStockCount: number;
  reorderLevel: number;
}

export interface LowStock {
  categories: CategoryLevel[];
  lots: RawLot[];
}

/** In-stock counts by branch id, then by category. */
const countItemsByChunk = deriveByChunk((items: Item[]) => {
  const countsByBranch = new Map<string, Map<string, number>>();
  for (const { branchId, category, status } of items) {
    const counts = countsByBranch.get(branchId) ?? new Map<string, number>();
    counts.set(category, (counts.get(category) ?? 0) + (status === 'in_stock' ? 1 : 0));
    countsByBranch.set(branchId, counts);
  }
  return countsByBranch;
});

/** Covers what the branch holds or sold recently: sold items stay in the replica for 90 days. */
export function listCategoryLevels(items: Table<Item>, branch: Branch): CategoryLevel[] {
  const totals = new Map<string, number>();
  for (const countsByBranch of countItemsByChunk(items)) {
    countsByBranch.get(branch.id)?.forEach((count, category) => {
      totals.set(category, (totals.get(category) ?? 0) + count);
    });
  }
  const reorderLevels = new Map(Object.entries(branch.reorderLevels));
  return Array.from(totals, ([category, inStockCount]) => ({
    category,
    inStockCount,
    reorderLevel: reorderLevels.get(category) ?? DEFAULT_REORDER_LEVEL,
  })).sort((left, right) => left.category.localeCompare(right.category));
}

export function isLotLow(lot: RawLot): boolean {
  return lot.reorderLevel !== null && Big(lot.weightOnHand).lte(lot.reorderLevel);
}

export function findLowStock(items: Table<Item>, lots: Table<RawLot>, branch: Branch): LowStock {
  return {
    categories: listCategoryLevels(items, branch).filter(
      (level) => level.inStockCount <= level.reorderLevel,
    ),
    lots: lots.getAll().filter((lot) => lot.branchId === branch.id && isLotLow(lot)),
  };
}
