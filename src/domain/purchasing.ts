/** Figures read from purchase orders. */
import Big from 'big.js';

import { roundHalfUp, sumDecimals } from './decimals';
import { memoizeByReference, type Table } from './table';
import type { PurchaseLine, PurchaseOrder } from './types';

export function isPurchaseOrderOpen(order: PurchaseOrder): boolean {
  return order.status !== 'received' && order.status !== 'cancelled';
}

export function isPurchaseOrderReceivable(order: PurchaseOrder): boolean {
  return order.status === 'approved' || order.status === 'part_received';
}

/** A draft has not been placed with the vendor, so it is never overdue. */
export function isPurchaseOrderOverdue(order: PurchaseOrder, today: string): boolean {
  return isPurchaseOrderReceivable(order) && order.expectedDate < today;
}

export function calculateOutstandingQty(line: PurchaseLine): Big {
  return Big(line.qtyOrdered).minus(line.qtyReceived);
}

/** Each line is rounded once, so the lines add up to the result. */
export function calculatePurchaseValue(
  lines: readonly { qty: string; unitCost: string }[],
  scale: number,
): string {
  const values = lines.map((line) => roundHalfUp(Big(line.qty).times(line.unitCost), scale));
  return sumDecimals(values).toFixed(scale);
}

export function calculateAmountOwed(order: PurchaseOrder): Big {
  return Big(order.receivedValue).minus(order.paid);
}

/** Vendors who are owed nothing have no entry. */
export const calculateVendorDues = memoizeByReference(
  (orders: Table<PurchaseOrder>): ReadonlyMap<string, Big> => {
    const dues = new Map<string, Big>();
    for (const order of orders.getAll()) {
      const owed = calculateAmountOwed(order);
      if (owed.gt(0)) dues.set(order.vendorId, owed.plus(dues.get(order.vendorId) ?? 0));
    }
    return dues;
  },
);
