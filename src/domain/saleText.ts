/** The wording of a sale's figures, shared by its screen and its PDF. */
import Big from 'big.js';

import type { Formatter } from './formatter';
import type { Sale, SaleLine } from './types';

export interface TotalLine {
  label: string;
  value: string;
  isEmphasized?: boolean;
}

/** The basis of a making charge: "₹500 per g", "12%", "₹2,000 flat". */
export function formatMaking(
  line: Pick<SaleLine, 'makingMode' | 'makingValue'>,
  formatter: Formatter,
): string {
  if (line.makingMode === 'percent') return formatter.formatPercent(line.makingValue);
  const unit = line.makingMode === 'per_gram' ? 'per g' : 'flat';
  return `${formatter.formatRate(line.makingValue)} ${unit}`;
}

/** Old gold, discount and round-off are listed only when the sale has them. */
export function listTotalLines(sale: Sale, formatter: Formatter): TotalLine[] {
  const createLine = (label: string, amount: Big.BigSource): TotalLine => ({
    label,
    value: formatter.formatMoney(amount),
  });
  const taxLabel = `Tax ${formatter.formatPercent(sale.taxRatePct)}`;
  const isTaxedBeforeExchange = sale.exchange !== null && sale.taxBase === 'before_exchange';
  return [
    sale.exchange !== null && createLine('Old gold', Big(sale.exchange.value).neg()),
    Big(sale.discount).gt(0) && createLine('Discount', Big(sale.discount).neg()),
    createLine('Subtotal', sale.subtotal),
    createLine(isTaxedBeforeExchange ? `${taxLabel}, before old gold` : taxLabel, sale.tax),
    !Big(sale.roundOff).eq(0) && createLine('Round-off', sale.roundOff),
    { ...createLine('Total', sale.total), isEmphasized: true },
  ].filter((line) => line !== false);
}
