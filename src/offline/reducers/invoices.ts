import Big from 'big.js';

import { roundHalfUp, UNIT_COST_SCALE } from '@/domain/decimals';
import { RuleError } from '@/domain/errors';
import { isItemSellable } from '@/domain/items';
import { getScrapLotIdentity } from '@/domain/lots';
import { deriveInvoiceStatus } from '@/domain/sales';
import type { Sale, Schemas } from '@/domain/types';

import type { Draft } from './draft';
import { buildUnavailableError, getOrCreateLot, moveItem, moveLot } from './ledger';
import { closeOrder } from './orders';
import { buildSale, findItemsHeldBy } from './saleDocuments';

/** A refund has a negative amount. */
export function addPayment(draft: Draft, invoice: Sale, payment: Schemas['PaymentInput']): Sale {
  const paid = Big(invoice.paid).plus(payment.amount);
  if (paid.gt(invoice.total))
    throw new RuleError('overpayment', 'That is more than the balance due.');
  return {
    ...invoice,
    paid: paid.toFixed(draft.business.currencyScale),
    payments: [...invoice.payments, draft.buildPayment(payment)],
  };
}

/** On a replay the invoice stands whatever happened to its items, as it will on the server. */
function sellItems(draft: Draft, invoice: Sale): void {
  for (const { itemId } of invoice.lines) {
    const item = draft.isReplay
      ? draft.replica.items.get(itemId)
      : draft.requireRow('items', itemId);
    if (item && isItemSellable(item, invoice.branchId, invoice.orderId)) {
      moveItem(draft, item, 'sell', { document: invoice, orderId: invoice.orderId });
    } else if (item && !draft.isReplay) {
      throw buildUnavailableError(draft, item);
    }
  }
}

export function postInvoice(draft: Draft, payload: Schemas['PostInvoice']): void {
  let invoice: Sale = { ...buildSale(draft, payload, 'invoice'), orderId: payload.orderId ?? null };
  for (const payment of payload.payments) invoice = addPayment(draft, invoice, payment);
  const status = deriveInvoiceStatus(invoice);
  if (!invoice.customerId && status !== 'paid') {
    throw new RuleError('walk_in_unpaid', 'A walk-in sale must be paid in full.');
  }
  sellItems(draft, invoice);
  draft.putRow('sales', { ...invoice, status });

  const order = draft.replica.sales.get(invoice.orderId);
  if (order?.status === 'order') closeOrder(draft, order, invoice.id);
  if (invoice.exchange) {
    const { purity, weight, value } = invoice.exchange;
    moveLot(draft, getOrCreateLot(draft, getScrapLotIdentity(invoice.branchId, purity)), {
      type: 'receive',
      reason: 'exchange',
      qty: weight,
      unitCost: roundHalfUp(Big(value).div(weight), UNIT_COST_SCALE),
      document: invoice,
    });
  }
}

function requireStandingInvoice(draft: Draft, saleId: string): Sale {
  const invoice = draft.requireRow('sales', saleId);
  if (invoice.status === 'void')
    throw new RuleError('invoice_void', 'This invoice has been voided.');
  return invoice;
}

export function recordPayment(draft: Draft, payload: Schemas['RecordPayment']): void {
  const invoice = addPayment(draft, requireStandingInvoice(draft, payload.saleId), payload);
  draft.putRow('sales', { ...invoice, status: deriveInvoiceStatus(invoice) });
}

function returnExchange(draft: Draft, invoice: Sale, exchange: Schemas['ExchangeLine']): void {
  const lot = getOrCreateLot(draft, getScrapLotIdentity(invoice.branchId, exchange.purity));
  const qty = Big(Big(exchange.weight).lt(lot.weightOnHand) ? exchange.weight : lot.weightOnHand);
  if (qty.eq(0)) return;
  moveLot(draft, lot, { type: 'return', reason: 'void', qty: qty.neg(), document: invoice });
}

export function voidInvoice(draft: Draft, payload: Schemas['VoidInvoice']): void {
  // An invoice read from history is not in the replica, and arrives there once it has changed.
  if (!draft.replica.sales.get(payload.saleId)) return;
  let invoice = requireStandingInvoice(draft, payload.saleId);
  const { refund, reason } = payload;
  if (refund) {
    if (Big(refund.amount).gt(invoice.total)) {
      throw new RuleError('refund_exceeds_total', 'The refund is more than the invoice total.');
    }
    invoice = addPayment(draft, invoice, { ...refund, amount: Big(refund.amount).neg().toFixed() });
  }
  for (const item of findItemsHeldBy(draft, invoice)) {
    moveItem(draft, item, 'void', { document: invoice, note: reason });
  }
  if (invoice.exchange) returnExchange(draft, invoice, invoice.exchange);
  for (const { id, saleId, resolution } of draft.replica.reviewCases.getAll()) {
    if (saleId === invoice.id && !resolution)
      draft.updateRow('reviewCases', id, { resolution: 'voided' });
  }
  draft.putRow('sales', { ...invoice, status: 'void', voidReason: reason, needsReview: false });
}
