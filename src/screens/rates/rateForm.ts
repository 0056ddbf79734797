/** The rules of the Metal rates form. Its values are rates per gram, by `getRateKey`. */
import Big from 'big.js';
import { z } from 'zod';

import { roundHalfUp } from '@/domain/decimals';
import {
  createOptionalDecimal,
  createRequiredDecimal,
  type DecimalLimits,
} from '@/domain/fieldSchemas';
import type { NumberLocale } from '@/domain/numberInput';
import {
  type Alloy,
  type DailyRates,
  FINE_GOLD_PURITY,
  getRateKey,
  groupRatesByDate,
} from '@/domain/rates';
import type { Replica } from '@/domain/replica';
import type { Table } from '@/domain/table';
import type { MetalRate } from '@/domain/types';

import { listDistinctAlloys, listItemAlloys, listLotAlloys } from './heldAlloys';

export const FINE_GOLD: Alloy = { metal: 'gold', purity: FINE_GOLD_PURITY };
const STARTING_ALLOY: Alloy = { metal: 'gold', purity: 916 };
/** Rates are often quoted per 10 g, so a larger change is probably a typing mistake. */
const MAX_UNCONFIRMED_CHANGE = '0.2';
/** A suggestion of this size or more is rounded to whole units. */
const WHOLE_RATE_THRESHOLD = 1000;

export type RateTexts = Record<string, string>;
export type RateValues = Record<string, string | null>;

export interface RateEntry extends Alloy {
  ratePerGram: string;
}

function listDailyRatesOldestFirst(rates: Table<MetalRate>): DailyRates[] {
  return [...groupRatesByDate(rates)]
    .sort(([leftDate], [rightDate]) => leftDate.localeCompare(rightDate))
    .map(([, dailyRates]) => dailyRates);
}

/** The most recent rate of each alloy, whatever its date. */
export function getLatestRates(rates: Table<MetalRate>): ReadonlyMap<string, MetalRate> {
  return new Map(listDailyRatesOldestFirst(rates).flatMap((dailyRates) => [...dailyRates]));
}

/** What the stock holds, what was rated last time, and fine gold, which prices old gold. */
export function listOfferedAlloys({
  items,
  rawLots,
  metalRates,
}: Pick<Replica, 'items' | 'rawLots' | 'metalRates'>): Alloy[] {
  const lastRates = listDailyRatesOldestFirst(metalRates).at(-1)?.values() ?? [];
  const alloys = [...listItemAlloys(items), ...listLotAlloys(rawLots), ...lastRates];
  return listDistinctAlloys([FINE_GOLD, ...(alloys.length > 0 ? alloys : [STARTING_ALLOY])]);
}

/** Rates are append-only, so one that is set today cannot be left empty. */
export function createRatesSchema(
  alloys: readonly Alloy[],
  todayRates: DailyRates,
  locale: NumberLocale,
  limits: DecimalLimits,
): z.ZodType<RateValues, RateTexts> {
  const required = createRequiredDecimal(locale, limits, "Today's rate can't be removed");
  const optional = createOptionalDecimal(locale, limits);
  const keys = alloys.map(getRateKey);
  return z.object(
    Object.fromEntries(keys.map((key) => [key, todayRates.has(key) ? required : optional])),
  );
}

export function suggestRate(source: RateEntry, purity: number, scale: number): string {
  const rate = Big(source.ratePerGram).times(purity).div(source.purity);
  return Big(roundHalfUp(rate, rate.gte(WHOLE_RATE_THRESHOLD) ? 0 : scale)).toFixed();
}

/**
 * The filled-in rates that are not already in force. A value left as in `prefilledRates` does not
 * replace a rate that another device set while the form was open.
 */
export function listNewRates(
  alloys: readonly Alloy[],
  values: RateValues,
  todayRates: DailyRates,
  prefilledRates: ReadonlyMap<string, MetalRate>,
): RateEntry[] {
  return alloys.flatMap((alloy) => {
    const key = getRateKey(alloy);
    const ratePerGram = values[key];
    if (!ratePerGram) return [];
    const isUnchanged = [todayRates.get(key), prefilledRates.get(key)].some(
      (rate) => rate && Big(rate.ratePerGram).eq(ratePerGram),
    );
    return todayRates.has(key) && isUnchanged ? [] : [{ ...alloy, ratePerGram }];
  });
}

export function isLargeChange(previousRate: string, newRate: string): boolean {
  return Big(newRate).minus(previousRate).abs().gt(Big(previousRate).times(MAX_UNCONFIRMED_CHANGE));
}
