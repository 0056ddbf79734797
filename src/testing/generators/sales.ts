import Big from 'big.js';

import { getBusinessDate } from '@/domain/dates';
import { buildSaleLineInput, calculateSaleTotals } from '@/domain/pricing';
import { FINE_GOLD_PURITY, getDailyRates, requireRate } from '@/domain/rates';
import { getBusiness } from '@/domain/replica';
import { calculateBalanceDue, isStandingInvoice } from '@/domain/sales';
import type { Item, ReviewCase } from '@/domain/types';

import type { Random } from '../random';

import { pickItem } from './stock';
import type { GeneratorContext, Generators } from './types';

/** Pays all of `balance`, or about half. */
export function generatePayment(random: Random, balance: Big.BigSource) {
  const amount = random.drawBoolean() ? Big(balance) : Big(balance).div(2).round(2, Big.roundUp);
  const method = random.pickValue(['cash', 'card']);
  return { id: random.createId(), method, amount: amount.toFixed(2) };
}

function generateSale(context: GeneratorContext, firstItem: Item) {
  const { random, replica, nowMs } = context;
  const { taxRatePct, taxBase, roundingStep, timeZone } = getBusiness(replica);
  const rates = getDailyRates(replica.metalRates, getBusinessDate(nowMs, timeZone));
  const { branchId } = firstItem;
  const otherItem = random.drawBoolean(30) ? pickItem(context, 'in_stock') : firstItem;
  const items = new Set([firstItem, otherItem].filter((item) => item.branchId === branchId));
  const exchange = {
    weight: random.drawDecimal(3, 3),
    purity: 916,
    deductionPct: '2',
    fineGoldRatePerGram: requireRate(rates, { metal: 'gold', purity: FINE_GOLD_PURITY }),
  };
  return {
    id: random.createId(),
    branchId,
    customerId: random.pickRow(replica.customers).id,
    lines: Array.from(items, (item) => buildSaleLineInput(item, rates)),
    exchange: random.drawBoolean(30) ? exchange : null,
    discount: random.pickValue(['0', '99.50']),
    taxRatePct,
    taxBase,
    roundingStep,
  };
}

function generateInvoice(context: GeneratorContext) {
  const { random } = context;
  const item = pickItem(context, 'in_stock', 'reserved');
  const sale = { ...generateSale(context, item), orderId: item.holderId };
  const { total } = calculateSaleTotals(sale, 2);
  const payment = generatePayment(random, total);
  const isWalkIn = payment.amount === total && random.drawBoolean();
  if (isWalkIn) return { ...sale, customerId: null, payments: [payment] };
  return { ...sale, payments: random.drawBoolean() ? [payment] : [] };
}

function pickCaseId({ random, replica }: GeneratorContext, ...kinds: ReviewCase['kind'][]) {
  return random.pickRow(replica.reviewCases, (row) => !row.resolution && kinds.includes(row.kind))
    .id;
}

export const SALES_GENERATORS = {
  create_metal_rates: ({ random }) => ({
    rates: [916, FINE_GOLD_PURITY].map((purity) => ({
      id: random.createId(),
      metal: 'gold',
      purity,
      ratePerGram: String(purity * 6 + random.drawInteger(0, 300)),
    })),
  }),
  create_customer: ({ random }) => ({ id: random.createId(), name: 'Test customer' }),
  update_customer: ({ random, replica }) => ({
    id: random.pickRow(replica.customers).id,
    address: random.createLabel(),
  }),
  delete_customer: ({ random, replica }) => ({
    id: random.pickRow(replica.customers, (customer) => customer.saleCount === 0).id,
  }),
  save_order: (context) => generateSale(context, pickItem(context, 'in_stock')),
  cancel_order: ({ random, replica }) => ({
    saleId: random.pickRow(replica.sales, (sale) => sale.status === 'order').id,
  }),
  post_invoice: generateInvoice,
  record_payment: ({ random, replica }) => {
    const invoice = random.pickRow(replica.sales, (sale) => calculateBalanceDue(sale).gt(0));
    return { saleId: invoice.id, ...generatePayment(random, calculateBalanceDue(invoice)) };
  },
  void_invoice: ({ random, replica }) => {
    const { id, paid } = random.pickRow(replica.sales, isStandingInvoice);
    const refund = { id: random.createId(), method: 'cash' as const, amount: paid };
    return { saleId: id, reason: random.createLabel(), refund: Big(paid).gt(0) ? refund : null };
  },
  accept_review_case: (context) => ({
    caseId: pickCaseId(context, 'price_changed', 'write_rejected'),
  }),
  assign_review_item: (context) => ({
    caseId: pickCaseId(context, 'item_unavailable'),
    itemId: pickItem(context, 'in_stock', 'reserved', 'damaged', 'in_transit', 'missing').id,
  }),
  assign_review_customer: (context) => ({
    caseId: pickCaseId(context, 'customer_unknown'),
    customerId: context.random.pickRow(context.replica.customers).id,
  }),
  record_review_refund: (context) => ({
    caseId: pickCaseId(context, 'refund_mismatch'),
    paymentId: context.random.createId(),
    method: 'cash',
  }),
} satisfies Generators;
