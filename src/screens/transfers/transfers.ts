/** Items in transit, and what a scan means while sending or receiving them. */
import { MAX_BATCH_ITEMS } from '@/domain/itemBatches';
import { describeItemState } from '@/domain/items';
import { filterByChunk, type Table } from '@/domain/table';
import type { Branch, Item, ItemMovement } from '@/domain/types';
import type { ScanFeedback } from '@/screens/shared/ScanFeedbackBanner';

export type TransferDirection = 'incoming' | 'outgoing';

const filterItemsInTransit = filterByChunk((item: Item) => item.status === 'in_transit');

/** No movement can follow the dispatch of an item that is still in transit. */
export function getDispatchMovement(item: Item): ItemMovement | undefined {
  return item.movements.at(-1);
}

/** The newest dispatch first. */
export function listTransfers(
  items: Table<Item>,
  branchId: string,
): Record<TransferDirection, Item[]> {
  const getSortKey = (item: Item): string => (getDispatchMovement(item)?.at ?? '') + item.sku;
  const sortedItems = [...filterItemsInTransit(items)].sort((left, right) =>
    getSortKey(left) < getSortKey(right) ? 1 : -1,
  );
  return {
    incoming: sortedItems.filter((item) => item.toBranchId === branchId),
    outgoing: sortedItems.filter((item) => item.branchId === branchId),
  };
}

export function isItemDispatchable(item: Item, branchId: string): boolean {
  return item.status === 'in_stock' && item.branchId === branchId;
}

export function describeUnknownCode(code: string): ScanFeedback {
  return { tone: 'negative', title: 'Not found.', message: `No piece has the code ${code}.` };
}

export interface TransferBatch {
  branchId: string;
  itemIds: readonly string[];
}

/** Returns null if `item` can be added to `batch`. */
export function findDispatchRefusal(
  item: Item,
  batch: TransferBatch,
  branches: Table<Branch>,
): ScanFeedback | null {
  if (batch.itemIds.includes(item.id)) {
    return { tone: 'accent', title: 'Already added.', message: `${item.name} (${item.sku})` };
  }
  if (!isItemDispatchable(item, batch.branchId)) {
    return { tone: 'negative', title: "Can't send.", message: describeItemState(item, branches) };
  }
  if (batch.itemIds.length >= MAX_BATCH_ITEMS) {
    return {
      tone: 'negative',
      title: 'This transfer is full.',
      message: `Send these ${MAX_BATCH_ITEMS} pieces, then start another.`,
    };
  }
  return null;
}
