import Big from 'big.js';

import { WEIGHT_SCALE } from '@/domain/decimals';
import { RuleError } from '@/domain/errors';
import {
  calculateAmountOwed,
  calculateOutstandingQty,
  calculatePurchaseValue,
} from '@/domain/purchasing';
import { PENDING_VERSION } from '@/domain/replica';
import type { PurchaseLine, PurchaseOrder, Schemas } from '@/domain/types';

import type { Draft } from './draft';
import { addItem } from './items';
import { getOrCreateLot, moveLot } from './ledger';

type Status = PurchaseOrder['status'];

const STATUS_PHRASES: Record<Status, string> = {
  draft: "hasn't been approved yet",
  approved: 'is approved, with nothing received',
  part_received: 'is already part received',
  received: 'is already complete',
  cancelled: 'was cancelled',
};

function requireOrder(draft: Draft, id: string, ...statuses: Status[]): PurchaseOrder {
  const order = draft.requireRow('purchaseOrders', id);
  if (statuses.includes(order.status)) return order;
  const message = `${order.number ?? 'This order'} ${STATUS_PHRASES[order.status]}.`;
  throw new RuleError('invalid_order_status', message);
}

function putOrder(draft: Draft, order: Omit<PurchaseOrder, 'total' | 'receivedValue'>): void {
  const calculateValue = (field: 'qtyOrdered' | 'qtyReceived'): string =>
    calculatePurchaseValue(
      order.lines.map((line) => ({ qty: line[field], unitCost: line.unitCost })),
      draft.business.currencyScale,
    );
  const values = {
    total: calculateValue('qtyOrdered'),
    receivedValue: calculateValue('qtyReceived'),
  };
  draft.putRow('purchaseOrders', { ...order, ...values });
}

function changeOrderCount(draft: Draft, vendorId: string, difference: number): void {
  const { purchaseOrderCount } = draft.requireRow('vendors', vendorId);
  draft.updateRow('vendors', vendorId, { purchaseOrderCount: purchaseOrderCount + difference });
}

function buildLine(line: Schemas['PurchaseLineInput']): PurchaseLine {
  return { metal: null, purity: null, category: null, ...line, qtyReceived: '0.000' };
}

export function createPurchaseOrder(draft: Draft, payload: Schemas['CreatePurchaseOrder']): void {
  draft.requireActiveBranch(payload.branchId);
  changeOrderCount(draft, payload.vendorId, 1);
  putOrder(draft, {
    ...payload,
    version: PENDING_VERSION,
    number: null,
    status: 'draft',
    note: payload.note ?? null,
    lines: payload.lines.map(buildLine),
    receipts: [],
    payments: [],
    paid: '0',
    memberName: draft.member.name,
    createdAt: draft.occurredAt,
    closedAt: null,
  });
}

export function updatePurchaseOrder(draft: Draft, payload: Schemas['UpdatePurchaseOrder']): void {
  const order = requireOrder(draft, payload.id, 'draft');
  if (payload.branchId) draft.requireActiveBranch(payload.branchId);
  if (payload.vendorId) {
    changeOrderCount(draft, order.vendorId, -1);
    changeOrderCount(draft, payload.vendorId, 1);
  }
  putOrder(draft, { ...order, ...payload, lines: payload.lines?.map(buildLine) ?? order.lines });
}

export function deletePurchaseOrder(draft: Draft, payload: Schemas['RowReference']): void {
  changeOrderCount(draft, requireOrder(draft, payload.id, 'draft').vendorId, -1);
  draft.deleteRow('purchaseOrders', payload.id);
}

export function createStatusReducer(sources: Status[], status: Status) {
  return (draft: Draft, payload: Schemas['RowReference']): void => {
    putOrder(draft, { ...requireOrder(draft, payload.id, ...sources), status });
  };
}

function receiveLine(
  draft: Draft,
  order: PurchaseOrder,
  line: PurchaseLine,
  { qty, items }: Schemas['ReceiptLineInput'],
): PurchaseLine {
  const outstandingQty = calculateOutstandingQty(line);
  if (outstandingQty.lt(qty)) {
    const message = `Only ${outstandingQty.toFixed()} of ${line.description} is still due.`;
    throw new RuleError('over_receipt', message);
  }
  const { branchId } = order;
  const { kind, unitCost } = line;
  if (kind === 'item') {
    for (const item of items) addItem(draft, { ...item, branchId, cost: unitCost }, order);
  } else {
    const lot = getOrCreateLot(draft, { ...line, kind, branchId });
    moveLot(draft, lot, { type: 'receive', reason: 'purchase', qty, unitCost, document: order });
  }
  return { ...line, qtyReceived: Big(line.qtyReceived).plus(qty).toFixed(WEIGHT_SCALE) };
}

export function receiveGoods(draft: Draft, payload: Schemas['ReceiveGoods']): void {
  const order = requireOrder(draft, payload.purchaseOrderId, 'approved', 'part_received');
  const lines = order.lines.map((line) => {
    const received = payload.lines.find(({ lineId }) => lineId === line.id);
    return received ? receiveLine(draft, order, line, received) : line;
  });
  const receipt = {
    id: payload.id,
    lines: payload.lines.map(({ lineId, qty }) => ({ lineId, qty })),
    at: draft.occurredAt,
    businessDate: draft.businessDate,
    memberName: draft.member.name,
  };
  const isComplete = lines.every((line) => calculateOutstandingQty(line).eq(0));
  const status = isComplete ? 'received' : 'part_received';
  putOrder(draft, { ...order, status, lines, receipts: [...order.receipts, receipt] });
}

export function recordVendorPayment(draft: Draft, payload: Schemas['RecordVendorPayment']): void {
  const order = requireOrder(draft, payload.purchaseOrderId, 'part_received', 'received');
  if (calculateAmountOwed(order).lt(payload.amount)) {
    throw new RuleError('overpayment', 'That is more than the amount owed.');
  }
  putOrder(draft, {
    ...order,
    paid: Big(order.paid).plus(payload.amount).toFixed(draft.business.currencyScale),
    payments: [...order.payments, draft.buildPayment(payload)],
  });
}
