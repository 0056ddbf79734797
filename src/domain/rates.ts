/** Rates never fall back to another date or another purity. */
import { RuleError } from './errors';
import { formatMetalLabel } from './labels';
import { memoizeByReference, type Table } from './table';
import type { Metal, MetalRate } from './types';

export const FINE_GOLD_PURITY = 999;
const METAL_ORDER: readonly Metal[] = ['gold', 'silver', 'platinum'];

/** The rates in force on one date, by `getRateKey`. */
export type DailyRates = ReadonlyMap<string, MetalRate>;

const NO_RATES: DailyRates = new Map();

export interface Alloy {
  metal: Metal;
  purity: number;
}

export function getRateKey({ metal, purity }: Alloy): string {
  return `${metal}-${purity}`;
}

/** Gold first, then the finest first. */
export function compareAlloys(left: Alloy, right: Alloy): number {
  const metalOrder = METAL_ORDER.indexOf(left.metal) - METAL_ORDER.indexOf(right.metal);
  return metalOrder || right.purity - left.purity;
}

function supersedes(rate: MetalRate, other: MetalRate): boolean {
  if (rate.effectiveAt === other.effectiveAt) return rate.sequence > other.sequence;
  return rate.effectiveAt > other.effectiveAt;
}

export const groupRatesByDate = memoizeByReference(
  (rates: Table<MetalRate>): ReadonlyMap<string, DailyRates> => {
    const ratesByDate = new Map<string, Map<string, MetalRate>>();
    for (const rate of rates.getAll()) {
      const dailyRates = ratesByDate.get(rate.date) ?? new Map<string, MetalRate>();
      const current = dailyRates.get(getRateKey(rate));
      if (!current || supersedes(rate, current)) dailyRates.set(getRateKey(rate), rate);
      ratesByDate.set(rate.date, dailyRates);
    }
    return ratesByDate;
  },
);

export function getDailyRates(rates: Table<MetalRate>, date: string): DailyRates {
  return groupRatesByDate(rates).get(date) ?? NO_RATES;
}

export function requireRate(rates: DailyRates, alloy: Alloy): string {
  const rate = rates.get(getRateKey(alloy));
  if (rate) return rate.ratePerGram;
  const label = formatMetalLabel(alloy.metal, alloy.purity);
  throw new RuleError('missing_rate', `Set today's rate for ${label}`);
}
