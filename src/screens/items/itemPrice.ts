import { captureRuleError, type RuleError } from '@/domain/errors';
import { calculateLineAmounts, calculateStoneValue, type LineAmounts } from '@/domain/pricing';
import { type DailyRates, requireRate } from '@/domain/rates';
import type { Item } from '@/domain/types';

export interface PriceableItem extends Pick<
  Item,
  'metal' | 'purity' | 'grossWt' | 'stoneWt' | 'makingMode' | 'makingValue'
> {
  stones: readonly { value: string }[];
}

export interface ItemPrice extends LineAmounts {
  rate: string;
  stoneValue: string;
}

/** The price before tax, or the `missing_rate` refusal. */
export function calculateItemPrice(
  item: PriceableItem,
  rates: DailyRates,
  currencyScale: number,
): ItemPrice | RuleError {
  return captureRuleError(() => {
    const inputs = { rate: requireRate(rates, item), stoneValue: calculateStoneValue(item.stones) };
    return { ...inputs, ...calculateLineAmounts({ ...item, ...inputs }, currencyScale) };
  });
}
