import { getRateKey } from '@/domain/rates';
import type { MetalRate } from '@/domain/types';

/** The rates that were saved together. */
export interface RateUpdate {
  id: string;
  effectiveAt: string;
  setBy: string;
  rates: MetalRate[];
}

/** Newest first. A rate that was replaced during its day is in an update of its own. */
export function listRateUpdates(rates: readonly MetalRate[]): RateUpdate[] {
  const newestFirst = [...rates].sort(
    (left, right) =>
      Date.parse(right.effectiveAt) - Date.parse(left.effectiveAt) ||
      right.sequence - left.sequence,
  );
  const updates: RateUpdate[] = [];
  for (const rate of newestFirst) {
    const { id, effectiveAt, setBy } = rate;
    const update = updates.at(-1);
    const isSameUpdate =
      update?.effectiveAt === effectiveAt &&
      update.rates.every((other) => getRateKey(other) !== getRateKey(rate));
    if (isSameUpdate) update.rates.push(rate);
    else updates.push({ id, effectiveAt, setBy, rates: [rate] });
  }
  return updates;
}
