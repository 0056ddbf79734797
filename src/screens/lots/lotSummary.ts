/** Selection and totals for the raw stock list. */
import Big from 'big.js';

import { sumDecimals } from '@/domain/decimals';
import { splitSearchTerms } from '@/domain/itemSearch';
import { METAL_LABELS } from '@/domain/labels';
import { formatLotName } from '@/domain/lots';
import type { RawLot } from '@/domain/types';

export const LOT_KIND_LABELS: Record<RawLot['kind'], string> = {
  metal: 'Metal',
  stone: 'Stones',
  general: 'General',
};

const GROUP_ORDER = [...Object.values(METAL_LABELS), ...Object.values(LOT_KIND_LABELS)];

export interface LotFilters {
  branchId: string | null;
  kind: RawLot['kind'] | null;
  query: string;
}

export interface LotTotal {
  label: string;
  quantity: Big;
  unit: RawLot['unit'];
}

/** "Gold", "Silver", "Stones": lots whose quantities can be added together. */
export function getLotGroupLabel(lot: RawLot): string {
  return lot.metal ? METAL_LABELS[lot.metal] : LOT_KIND_LABELS[lot.kind];
}

export function compareLots(left: RawLot, right: RawLot): number {
  return (
    GROUP_ORDER.indexOf(getLotGroupLabel(left)) - GROUP_ORDER.indexOf(getLotGroupLabel(right)) ||
    (right.purity ?? 0) - (left.purity ?? 0) ||
    left.description.localeCompare(right.description)
  );
}

export function filterLots(lots: readonly RawLot[], filters: LotFilters): RawLot[] {
  const terms = splitSearchTerms(filters.query);
  return lots
    .filter((lot) => {
      const searchKey = `${formatLotName(lot)} ${getLotGroupLabel(lot)}`.toLowerCase();
      return (
        (filters.branchId === null || lot.branchId === filters.branchId) &&
        (filters.kind === null || lot.kind === filters.kind) &&
        terms.every((term) => searchKey.includes(term))
      );
    })
    .sort(compareLots);
}

/** One total per group, in the order of `lots`. */
export function calculateLotTotals(lots: readonly RawLot[]): LotTotal[] {
  const totals = new Map<string, LotTotal>();
  for (const lot of lots) {
    const label = getLotGroupLabel(lot);
    const quantity = Big(lot.weightOnHand).plus(totals.get(label)?.quantity ?? 0);
    totals.set(label, { label, quantity, unit: lot.unit });
  }
  return [...totals.values()];
}

export function calculateCostValue(lots: readonly RawLot[]): Big {
  return sumDecimals(lots.map((lot) => Big(lot.weightOnHand).times(lot.costPerUnit ?? 0)));
}
