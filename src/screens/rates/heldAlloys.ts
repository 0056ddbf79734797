import Big from 'big.js';

import { type Alloy, compareAlloys, getRateKey } from '@/domain/rates';
import { deriveByChunk, memoizeByReference, type Table } from '@/domain/table';
import type { Item, ItemStatus, RawLot } from '@/domain/types';

const ON_HAND_STATUSES: readonly ItemStatus[] = ['in_stock', 'reserved', 'in_transit'];

/** In display order. */
export function listDistinctAlloys(alloys: readonly Alloy[]): Alloy[] {
  const alloysByKey = new Map(alloys.map((alloy) => [getRateKey(alloy), alloy]));
  return Array.from(alloysByKey.values(), ({ metal, purity }) => ({ metal, purity })).sort(
    compareAlloys,
  );
}

const listAlloysByChunk = deriveByChunk((items: Item[]) =>
  listDistinctAlloys(items.filter((item) => ON_HAND_STATUSES.includes(item.status))),
);

export const listItemAlloys = memoizeByReference((items: Table<Item>): readonly Alloy[] =>
  listDistinctAlloys(listAlloysByChunk(items).flat()),
);

export function listLotAlloys(lots: Table<RawLot>): Alloy[] {
  return lots
    .getAll()
    .flatMap(({ metal, purity, weightOnHand }) =>
      metal && purity && Big(weightOnHand).gt(0) ? [{ metal, purity }] : [],
    );
}
