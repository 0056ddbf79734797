import Big from 'big.js';

import type { Formatter } from '@/domain/formatter';
import { formatPurityLabel } from '@/domain/labels';
import type { CartExchange } from '@/stores/cart';

/** "22K · 8.000 g · 2% off". */
export function describeExchange(exchange: CartExchange, formatter: Formatter): string {
  const parts = [
    formatPurityLabel('gold', exchange.purity),
    formatter.formatWeight(exchange.weight),
  ];
  if (Big(exchange.deductionPct).gt(0)) {
    parts.push(`${formatter.formatPercent(exchange.deductionPct)}\u00a0off`);
  }
  return parts.join(' · ');
}
