/** Counts a write's effect in a replica by the unique id or label in its payload, not by reducer. */
import type { Permission } from '@/domain/permissions';
import type { Replica } from '@/domain/replica';
import type { Mutation } from '@/domain/types';

export interface Effect {
  count: number;
  /** A role without it may not see the effect. */
  permission: Permission;
}

function countMatches<Row>(rows: readonly Row[] | undefined, predicate: (row: Row) => boolean) {
  return rows?.filter(predicate).length ?? 0;
}

function countId(rows: readonly { id: string }[] | undefined, id: string) {
  return countMatches(rows, (row) => row.id === id);
}

/** Returns null for a write whose effect a later write may overwrite or delete. */
export function measureEffect(replica: Replica, { type, payload }: Mutation): Effect | null {
  const { items, lotMovements, sales, purchaseOrders } = replica;
  switch (type) {
    case 'post_invoice':
    case 'save_order': {
      const exchangeCount = countMatches(
        lotMovements.getAll(),
        ({ refId, reason }) => refId === payload.id && reason === 'exchange',
      );
      const count = Math.max(countId(sales.getAll(), payload.id), exchangeCount);
      return { count, permission: 'sell' };
    }
    case 'record_payment':
      return {
        count: countId(sales.get(payload.saleId)?.payments, payload.id),
        permission: 'sell',
      };
    case 'void_invoice': {
      const sale = sales.get(payload.saleId);
      const refundCount = countId(sale?.payments, payload.refund?.id ?? '');
      const count = Math.max(Number(sale?.voidReason === payload.reason), refundCount);
      return { count, permission: 'sell' };
    }
    case 'dispatch_items':
    case 'receive_transfer':
    case 'cancel_transfer':
    case 'mark_items_damaged':
    case 'mark_items_missing':
    case 'restore_items': {
      const movements = items.get(payload.itemIds[0])?.movements;
      const count = countMatches(movements, ({ note }) => note === payload.note);
      return { count, permission: 'manageStock' };
    }
    case 'receive_lot':
    case 'issue_lot':
    case 'transfer_lot':
    case 'correct_lot': {
      const count = countMatches(lotMovements.getAll(), ({ note }) => note === payload.note);
      return { count: type === 'transfer_lot' ? count / 2 : count, permission: 'manageStock' };
    }
    case 'receive_goods':
    case 'record_vendor_payment': {
      const order = purchaseOrders.get(payload.purchaseOrderId);
      const count = countId(order?.receipts, payload.id) + countId(order?.payments, payload.id);
      return { count, permission: 'manageStock' };
    }
    default:
      return null;
  }
}
