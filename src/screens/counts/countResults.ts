/** Rules about a finished count. */
import { hasMovedSince } from '@/domain/counts';
import type { CountSession, Item } from '@/domain/types';

export function getScopeLabel(category: string | null | undefined): string {
  return category ?? 'Whole branch';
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
