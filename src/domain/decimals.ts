/** Exact arithmetic on decimal strings. Every rounding in the app is half-up and happens here. */
import Big from 'big.js';

export const WEIGHT_SCALE = 3;
export const UNIT_COST_SCALE = 4;

export function roundHalfUp(value: Big.BigSource, scale: number): string {
  return Big(value).round(scale, Big.roundHalfUp).toFixed(scale);
}

export function sumDecimals(values: readonly Big.BigSource[]): Big {
  return values.reduce<Big>((sum, value) => sum.plus(value), Big(0));
}

/**
 * Equals `sumDecimals` for non-negative amounts of up to `UNIT_COST_SCALE` decimals. It adds the
 * integer and fractional digits as two exact integers, which is fast enough for every sale.
 */
export function sumAmounts(amounts: readonly string[]): Big {
  let integerSum = 0;
  let fractionSum = 0;
  for (const amount of amounts) {
    const pointIndex = amount.indexOf('.');
    if (pointIndex < 0) {
      integerSum += Number(amount);
    } else {
      integerSum += Number(amount.slice(0, pointIndex));
      fractionSum += Number(amount.slice(pointIndex + 1).padEnd(UNIT_COST_SCALE, '0'));
    }
  }
  return Big(`${fractionSum}e-${UNIT_COST_SCALE}`).plus(integerSum);
}

export function calculatePercentage(value: Big.BigSource, pct: Big.BigSource): Big {
  return Big(value).times(pct).times('0.01');
}

/** Integer milligrams are exact, and fast enough to sum over every item. */
export function convertToMilligrams(grams: string): number {
  const pointIndex = grams.indexOf('.');
  if (pointIndex < 0) return Number(grams) * 1000;
  return Number(grams.slice(0, pointIndex) + grams.slice(pointIndex + 1).padEnd(WEIGHT_SCALE, '0'));
}

export function convertToGrams(milligrams: number): string {
  return Big(milligrams).div(1000).toFixed(WEIGHT_SCALE);
}
