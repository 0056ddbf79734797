/** The names of a count, and what the owner can do with its result. */
import { type CountScope, hasMovedSince } from '@/domain/counts';
import { getBranchName } from '@/domain/replica';
import type { Table } from '@/domain/table';
import type { Branch, CountSession, Item } from '@/domain/types';

export function getCategoryLabel(category: string | null | undefined): string {
  return category ?? 'All pieces';
}

/** "Rings · Main branch", or the branch alone for a count of every category. */
export function formatScopeLabel(scope: CountScope, branches: Table<Branch>): string {
  return [scope.category, getBranchName(branches, scope.branchId)].filter(Boolean).join(' · ');
}

/** The missing items that are still in stock, and have neither moved nor been counted since. */
export function listMarkableItems(
  count: CountSession,
  missingItems: readonly Item[],
  allCounts: readonly CountSession[],
): Item[] {
  const recountedIds = new Set(
    allCounts.flatMap((other) => (other.closedAt > count.closedAt ? other.scannedIds : [])),
  );
  return missingItems.filter(
    (item) =>
      item.status === 'in_stock' &&
      !hasMovedSince(item, count.startedAt) &&
      !recountedIds.has(item.id),
  );
}
