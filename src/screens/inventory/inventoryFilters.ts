import { getRateKey } from '@/domain/rates';
import type { Item, ItemStatus, Metal } from '@/domain/types';

/** A null field matches every item. */
export interface InventoryFilters {
  branchId: string | null;
  category: string | null;
  metal: Metal | null;
  /** From `getRateKey`: a purity belongs to a metal, since 999 gold is not 999 silver. */
  alloyKey: string | null;
  status: ItemStatus | null;
}

export const NO_FILTERS: InventoryFilters = {
  branchId: null,
  category: null,
  metal: null,
  alloyKey: null,
  status: null,
};

export interface InventoryCriteria {
  query: string;
  filters: InventoryFilters;
}

/** Sold items would swamp the stock and its totals, so only a search or their status lists them. */
export function includesSoldItems({ query, filters }: InventoryCriteria): boolean {
  return filters.status === null ? query.trim() !== '' : filters.status === 'sold';
}

/** An item in transit is listed at both its origin and its destination. */
export function matchesFilters(item: Item, filters: InventoryFilters): boolean {
  const { branchId, category, metal, alloyKey, status } = filters;
  return (
    (branchId === null || item.branchId === branchId || item.toBranchId === branchId) &&
    (status === null || item.status === status) &&
    (category === null || item.category === category) &&
    (metal === null || item.metal === metal) &&
    (alloyKey === null || getRateKey(item) === alloyKey)
  );
}
