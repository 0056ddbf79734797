/** Stock counts. An item that moved after the count started is neither missing nor extra. */
import { convertToGrams, convertToMilligrams } from './decimals';
import type { Table } from './table';
import type { CountSession, Item, Schemas } from './types';

export type CountInput = Omit<Schemas['FinishCount'], 'id'>;
export type CountScope = Pick<CountInput, 'branchId' | 'category' | 'startedAt'>;
type CountExtra = Schemas['CountExtra'];

export type CountResult = Pick<
  CountSession,
  'missingIds' | 'extras' | 'expectedCount' | 'expectedWt' | 'missingWt'
>;

export function hasMovedSince(item: Item, instant: string): boolean {
  return item.movements.some((movement) => movement.at >= instant && movement.qty !== '0');
}

/** Returns why the item does not belong in the count, or null if it does. */
export function getExtraReason(
  item: Item,
  scope: Omit<CountScope, 'startedAt'>,
): CountExtra['reason'] | null {
  if (item.status === 'sold') return 'sold';
  if (item.status !== 'in_stock' && item.status !== 'reserved') return 'not_in_stock';
  if (item.branchId !== scope.branchId) return 'other_branch';
  return scope.category && item.category !== scope.category ? 'other_category' : null;
}

export function isItemExpected(item: Item, scope: CountScope): boolean {
  return !getExtraReason(item, scope) && !hasMovedSince(item, scope.startedAt);
}

export function listExpectedItems(items: Table<Item>, scope: CountScope): Item[] {
  return items.getAll().filter((item) => isItemExpected(item, scope));
}

export function sumGrossWeight(items: readonly Item[]): string {
  return convertToGrams(items.reduce((sum, item) => sum + convertToMilligrams(item.grossWt), 0));
}

export function listCountExtras(items: Table<Item>, count: CountInput): CountExtra[] {
  const knownExtras = count.scannedIds.flatMap((itemId): CountExtra[] => {
    const item = items.get(itemId);
    if (!item || hasMovedSince(item, count.startedAt)) return [];
    const reason = getExtraReason(item, count);
    return reason ? [{ itemId, code: item.sku, reason }] : [];
  });
  const unknownExtras = count.unknownCodes.map((code): CountExtra => ({
    itemId: null,
    code,
    reason: 'unknown_code',
  }));
  return [...knownExtras, ...unknownExtras];
}

export function calculateCountResult(items: Table<Item>, count: CountInput): CountResult {
  const scannedIds = new Set(count.scannedIds);
  const expectedItems = listExpectedItems(items, count);
  const missingItems = expectedItems.filter((item) => !scannedIds.has(item.id));
  return {
    missingIds: missingItems.map((item) => item.id),
    extras: listCountExtras(items, count),
    expectedCount: expectedItems.length,
    expectedWt: sumGrossWeight(expectedItems),
    missingWt: sumGrossWeight(missingItems),
  };
}
