import { RuleError } from '@/domain/errors';
import type { Sale, Schemas } from '@/domain/types';

import type { Draft } from './draft';
import { buildUnavailableError, moveItem } from './ledger';
import { buildSale, findItemsHeldBy } from './saleDocuments';

export function saveOrder(draft: Draft, payload: Schemas['SaveOrder']): void {
  const order = buildSale(draft, payload, 'order');
  for (const line of order.lines) {
    const item = draft.requireRow('items', line.itemId);
    if (item.branchId !== order.branchId) throw buildUnavailableError(draft, item);
    moveItem(draft, item, 'reserve', { document: order });
  }
  draft.putRow('sales', order);
}

/** Releases the items that the order still holds. Without an invoice the order is void. */
export function closeOrder(draft: Draft, order: Sale, invoiceId: string | null): void {
  for (const item of findItemsHeldBy(draft, order)) {
    moveItem(draft, item, 'release', { document: order });
  }
  draft.updateRow('sales', order.id, { status: invoiceId ? 'posted' : 'void', invoiceId });
}

export function cancelOrder(draft: Draft, payload: Schemas['CancelOrder']): void {
  const order = draft.requireRow('sales', payload.saleId);
  if (order.status === 'posted') {
    throw new RuleError('order_invoiced', 'This order has already been invoiced.');
  }
  closeOrder(draft, order, null);
}
