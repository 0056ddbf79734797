/** What orders and invoices share. */
import { roundHalfUp } from '@/domain/decimals';
import { RuleError } from '@/domain/errors';
import { calculateLineAmounts, sumPricedLines } from '@/domain/pricing';
import { PENDING_VERSION } from '@/domain/replica';
import { MAX_SALE_LINES } from '@/domain/sales';
import { filterByChunk } from '@/domain/table';
import type { Item, Sale, Schemas } from '@/domain/types';

import type { Draft } from './draft';

const listHeldItems = filterByChunk((item: Item) => item.holderId !== null);

export function findItemsHeldBy(draft: Draft, sale: Sale): Item[] {
  return listHeldItems(draft.replica.items).filter((item) => item.holderId === sale.id);
}

function copyParty({ name, address, phone, taxId }: Schemas['Party']): Schemas['Party'] {
  return { name, address, phone, taxId };
}

/** Counts the sale on its customer, and returns the fields that the sale copies from them. */
export function linkCustomer(
  draft: Draft,
  customerId: string | null,
): Pick<Sale, 'customerId' | 'buyer'> {
  const customer = draft.replica.customers.get(customerId);
  if (customer) draft.updateRow('customers', customer.id, { saleCount: customer.saleCount + 1 });
  return { customerId, buyer: customer ? copyParty(customer) : null };
}

export function buildSale(
  draft: Draft,
  payload: Schemas['SaveOrder'] | Schemas['PostInvoice'],
  kind: Sale['kind'],
): Sale {
  if (payload.lines.length === 0 || payload.lines.length > MAX_SALE_LINES) {
    throw new RuleError('invalid_input', `A sale has from 1 to ${MAX_SALE_LINES} pieces.`);
  }
  if (payload.customerId && !draft.isReplay) draft.requireRow('customers', payload.customerId);
  const scale = draft.business.currencyScale;
  const lines = payload.lines.map((line) => ({ ...line, ...calculateLineAmounts(line, scale) }));
  const { exchangeValue, subtotal, tax, roundOff, total } = sumPricedLines(lines, payload, scale);
  return {
    ...draft.author,
    ...linkCustomer(draft, payload.customerId),
    id: payload.id,
    version: PENDING_VERSION,
    branchId: payload.branchId,
    number: null,
    kind,
    status: kind === 'order' ? 'order' : 'posted',
    orderId: null,
    invoiceId: null,
    seller: copyParty(draft.business),
    lines,
    exchange: payload.exchange && { ...payload.exchange, value: exchangeValue },
    discount: roundHalfUp(payload.discount, scale),
    subtotal,
    tax,
    roundOff,
    total,
    paid: roundHalfUp(0, scale),
    taxRatePct: payload.taxRatePct,
    taxBase: payload.taxBase,
    roundingStep: payload.roundingStep,
    payments: [],
    voidReason: null,
    needsReview: false,
    businessDate: draft.businessDate,
    createdAt: draft.occurredAt,
    closedAt: null,
  };
}
