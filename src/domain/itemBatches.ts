import type { Identified } from './table';

/** The server's limit on `itemIds` in one mutation. */
export const MAX_BATCH_ITEMS = 500;

export function splitIntoIdBatches(items: readonly Identified[]): string[][] {
  return Array.from({ length: Math.ceil(items.length / MAX_BATCH_ITEMS) }, (_, index) =>
    items.slice(index * MAX_BATCH_ITEMS, (index + 1) * MAX_BATCH_ITEMS).map((item) => item.id),
  );
}
