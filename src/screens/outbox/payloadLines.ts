/** A payload's lists (pieces, lines, rates, payments) and the totals that follow from them. */
import Big from 'big.js';

import { captureRuleError, RuleError } from '@/domain/errors';
import type { Formatter } from '@/domain/formatter';
import { formatMetalLabel, formatPurityLabel, PAYMENT_METHOD_LABELS } from '@/domain/labels';
import { calculateLineAmounts, calculateSaleTotals, type SaleTotals } from '@/domain/pricing';
import { calculatePurchaseValue } from '@/domain/purchasing';

import { type DescriptionContext, type Detail, formatKindQuantity } from './payloadDetails';
import type { ReadableItem, ReadableLine, ReadablePayload } from './readablePayload';

export interface DescribedLine {
  title: string;
  subtitle?: string;
  value?: string;
}

function describeItem(item: ReadableItem, formatter: Formatter): DescribedLine {
  return {
    title: item.name,
    subtitle: `${item.sku} · ${formatPurityLabel(item.metal, item.purity)}`,
    value: formatter.formatWeight(item.grossWt),
  };
}

function describeLine(
  line: ReadableLine,
  { purchaseOrderId }: ReadablePayload,
  { replica, formatter }: DescriptionContext,
): DescribedLine[] {
  const scale = formatter.currencyScale;
  if ('rate' in line) {
    const { netWt, lineTotal } = calculateLineAmounts(line, scale);
    const { title, subtitle, value: grossWeight } = describeItem(line, formatter);
    const metalText = `${formatter.formatWeight(netWt)} net × ${formatter.formatRate(line.rate)}`;
    return [
      {
        title,
        subtitle: `${subtitle} · ${grossWeight}\n${metalText}`,
        value: formatter.formatMoney(lineTotal),
      },
    ];
  }
  if ('qtyOrdered' in line) {
    const { qtyOrdered: qty, unitCost } = line;
    return [
      {
        title: line.description,
        subtitle: `${formatKindQuantity(qty, line.kind, formatter)} × ${formatter.formatRate(unitCost)}`,
        value: formatter.formatMoney(calculatePurchaseValue([{ qty, unitCost }], scale)),
      },
    ];
  }
  if (line.items.length > 0) return line.items.map((item) => describeItem(item, formatter));
  const orderedLines = replica.purchaseOrders.get(purchaseOrderId)?.lines;
  const orderedLine = orderedLines?.find(({ id }) => id === line.lineId);
  return [
    {
      title: orderedLine?.description ?? 'Goods',
      value: formatKindQuantity(line.qty, orderedLine?.kind, formatter),
    },
  ];
}

export function listLines(payload: ReadablePayload, context: DescriptionContext): DescribedLine[] {
  const { replica, formatter } = context;
  const { lines = [], itemIds = [], stones = [], rates = [], exchange } = payload;
  return [
    ...lines.flatMap((line) => (line ? describeLine(line, payload, context) : [])),
    ...itemIds.map((itemId) => {
      const item = replica.items.get(itemId);
      return item ? describeItem(item, formatter) : { title: 'A piece that is not on record' };
    }),
    ...stones.map((stone) => ({
      title: stone.type,
      subtitle: `${formatter.formatCount(stone.count, 'stone')} · ${formatter.formatQuantity(stone.carat, 'ct')}`,
      value: formatter.formatMoney(stone.value),
    })),
    ...rates.map((rate) => ({
      title: formatMetalLabel(rate.metal, rate.purity),
      subtitle: 'Per gram',
      value: formatter.formatRate(rate.ratePerGram),
    })),
    ...(exchange ? [exchange] : []).map(({ purity, deductionPct, weight }) => ({
      title: 'Old gold',
      subtitle: `${formatPurityLabel('gold', purity)} · ${formatter.formatPercent(deductionPct)} off`,
      value: formatter.formatWeight(weight),
    })),
  ];
}

/** Returns null unless `payload` is a sale with every priced field, and pricing accepts it. */
export function calculatePayloadTotals(payload: ReadablePayload, scale: number): SaleTotals | null {
  const { exchange, discount, taxRatePct, taxBase, roundingStep } = payload;
  const lines = payload.lines?.filter((line) => line !== null && 'rate' in line);
  if (!lines || lines.length !== payload.lines?.length) return null;
  if (!discount || !taxRatePct || !taxBase) return null;
  if (exchange === undefined || roundingStep === undefined) return null;
  const sale = { lines, exchange, discount, taxRatePct, taxBase, roundingStep };
  const totals = captureRuleError(() => calculateSaleTotals(sale, scale));
  return totals instanceof RuleError ? null : totals;
}

/** The non-zero amounts of a sale, then its payments or its refund. */
export function listAmounts(
  payload: ReadablePayload,
  totals: SaleTotals | null,
  formatter: Formatter,
): Detail[] {
  const { discount = '0', payments = [], refund } = payload;
  const amounts = [
    { label: 'Old gold', amount: Big(totals?.exchangeValue ?? 0).neg() },
    { label: 'Discount', amount: Big(discount).neg() },
    { label: 'Tax', amount: totals?.tax ?? 0 },
    { label: 'Round-off', amount: totals?.roundOff ?? 0 },
    { label: 'Total', amount: totals?.total ?? 0, isEmphasized: true },
    ...payments.map(({ method, amount }) => ({
      label: `Paid · ${PAYMENT_METHOD_LABELS[method]}`,
      amount,
    })),
    ...(refund ? [refund] : []).map(({ method, amount }) => ({
      label: `Refund · ${PAYMENT_METHOD_LABELS[method]}`,
      amount,
    })),
  ];
  return amounts
    .filter(({ amount }) => !Big(amount).eq(0))
    .map(({ amount, ...detail }) => ({ ...detail, value: formatter.formatMoney(amount) }));
}
