/** Pricing. Each printed amount is rounded once and sums use rounded amounts, so invoices add up. */
import Big from 'big.js';

import { calculatePercentage, roundHalfUp, sumDecimals, WEIGHT_SCALE } from './decimals';
import { RuleError } from './errors';
import { type DailyRates, requireRate } from './rates';
import type { Item, Schemas } from './types';

export const MAX_DEDUCTION_PCT = '20';

type SaleLineInput = Schemas['SaleLineInput'];

export type LinePricingInput = Pick<
  SaleLineInput,
  'grossWt' | 'stoneWt' | 'rate' | 'makingMode' | 'makingValue' | 'stoneValue'
>;

export interface SalePricingInput extends Pick<
  Schemas['PostInvoice'],
  'exchange' | 'discount' | 'taxRatePct' | 'taxBase' | 'roundingStep'
> {
  lines: readonly LinePricingInput[];
}

export interface LineAmounts {
  netWt: string;
  metalValue: string;
  making: string;
  lineTotal: string;
}

export interface SaleTotals {
  lines: LineAmounts[];
  exchangeValue: string;
  subtotal: string;
  tax: string;
  roundOff: string;
  total: string;
}

export function calculateNetWeight(weights: Pick<Item, 'grossWt' | 'stoneWt'>): string {
  return Big(weights.grossWt).minus(weights.stoneWt).toFixed(WEIGHT_SCALE);
}

export function calculateStoneValue(stones: readonly { value: string }[]): string {
  return sumDecimals(stones.map((stone) => stone.value)).toFixed();
}

function calculateMaking(line: LinePricingInput, netWt: string, metalValue: string): Big {
  switch (line.makingMode) {
    case 'per_gram':
      return Big(netWt).times(line.makingValue);
    case 'percent':
      return calculatePercentage(metalValue, line.makingValue);
    case 'flat':
      return Big(line.makingValue);
  }
}

export function calculateLineAmounts(line: LinePricingInput, scale: number): LineAmounts {
  const netWt = calculateNetWeight(line);
  const metalValue = roundHalfUp(Big(netWt).times(line.rate), scale);
  const making = roundHalfUp(calculateMaking(line, netWt, metalValue), scale);
  const lineTotal = sumDecimals([metalValue, making, line.stoneValue]).toFixed(scale);
  return { netWt, metalValue, making, lineTotal };
}

export function calculateExchangeValue(
  exchange: Schemas['ExchangeInput'] | null,
  scale: number,
): string {
  if (!exchange) return roundHalfUp(0, scale);
  if (Big(exchange.deductionPct).gt(MAX_DEDUCTION_PCT)) {
    throw new RuleError('deduction_out_of_range', 'The deduction must be between 0 and 20%.');
  }
  const fineWeight = Big(exchange.weight).times(exchange.purity).times('0.001');
  const fineValue = fineWeight.times(exchange.fineGoldRatePerGram);
  return roundHalfUp(calculatePercentage(fineValue, Big(100).minus(exchange.deductionPct)), scale);
}

export function calculateSaleTotals(sale: SalePricingInput, scale: number): SaleTotals {
  const lines = sale.lines.map((line) => calculateLineAmounts(line, scale));
  return sumPricedLines(lines, sale, scale);
}

export function sumPricedLines(
  lines: LineAmounts[],
  sale: Omit<SalePricingInput, 'lines'>,
  scale: number,
): SaleTotals {
  const exchangeValue = calculateExchangeValue(sale.exchange, scale);
  const discountedLines = sumDecimals(lines.map((line) => line.lineTotal)).minus(sale.discount);
  const subtotal = discountedLines.minus(exchangeValue);
  if (subtotal.lt(0)) {
    throw new RuleError('negative_subtotal', 'Old gold and discount come to more than the pieces.');
  }
  const taxable = sale.taxBase === 'before_exchange' ? discountedLines : subtotal;
  const tax = roundHalfUp(calculatePercentage(taxable, sale.taxRatePct), scale);
  const exactTotal = subtotal.plus(tax);
  const step = sale.roundingStep;
  const total = step ? Big(roundHalfUp(exactTotal.div(step), 0)).times(step) : exactTotal;
  return {
    lines,
    exchangeValue,
    subtotal: subtotal.toFixed(scale),
    tax,
    roundOff: total.minus(exactTotal).toFixed(scale),
    total: total.toFixed(scale),
  };
}

/** Copies what a sale prints from the item. Throws `missing_rate`. */
export function buildSaleLineInput(item: Item, rates: DailyRates): SaleLineInput {
  const { sku, name, category, metal, purity, grossWt, stoneWt, makingMode, makingValue } = item;
  return {
    itemId: item.id,
    sku,
    name,
    category,
    metal,
    purity,
    grossWt,
    stoneWt,
    makingMode,
    makingValue,
    rate: requireRate(rates, item),
    stoneValue: calculateStoneValue(item.stones),
  };
}
