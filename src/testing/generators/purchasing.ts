import {
  calculateAmountOwed,
  calculateOutstandingQty,
  isPurchaseOrderReceivable,
} from '@/domain/purchasing';
import type { PurchaseOrder } from '@/domain/types';

import type { Random } from '../random';

import { generatePayment } from './sales';
import { generateNewItem, LOT_CONTENTS, pickBranchId } from './stock';
import type { GeneratorContext, Generators } from './types';

function generateLines(random: Random) {
  const itemLine = { kind: 'item', description: 'Rings', category: 'Rings' } as const;
  return [random.pickValue(LOT_CONTENTS), itemLine].map((contents) => ({
    ...contents,
    id: random.createId(),
    qtyOrdered: String(random.drawInteger(1, 3)),
    unitCost: random.drawDecimal(7000, 2),
  }));
}

function createOrderPicker(...statuses: PurchaseOrder['status'][]) {
  return ({ random, replica }: GeneratorContext) => ({
    id: random.pickRow(replica.purchaseOrders, (order) => statuses.includes(order.status)).id,
  });
}

const pickDraftOrder = createOrderPicker('draft');

export const PURCHASING_GENERATORS = {
  create_vendor: ({ random }) => ({ id: random.createId(), name: 'Test vendor' }),
  update_vendor: ({ random, replica }) => ({
    id: random.pickRow(replica.vendors).id,
    note: random.createLabel(),
  }),
  delete_vendor: ({ random, replica }) => ({
    id: random.pickRow(replica.vendors, (vendor) => vendor.purchaseOrderCount === 0).id,
  }),
  create_purchase_order: ({ random, replica }) => ({
    id: random.createId(),
    vendorId: random.pickRow(replica.vendors).id,
    branchId: pickBranchId(random, replica),
    expectedDate: '2100-01-01',
    lines: generateLines(random),
  }),
  update_purchase_order: (context) => ({
    ...pickDraftOrder(context),
    vendorId: context.random.pickRow(context.replica.vendors).id,
    lines: generateLines(context.random),
  }),
  delete_purchase_order: pickDraftOrder,
  approve_purchase_order: pickDraftOrder,
  cancel_purchase_order: createOrderPicker('draft', 'approved'),
  close_purchase_order: createOrderPicker('part_received'),
  receive_goods: ({ random, replica }) => {
    const order = random.pickRow(replica.purchaseOrders, isPurchaseOrderReceivable);
    const lines = order.lines.filter((line) => calculateOutstandingQty(line).gt(0));
    return {
      id: random.createId(),
      purchaseOrderId: order.id,
      lines: lines.map(({ id, kind }) => ({
        lineId: id,
        qty: '1',
        items: kind === 'item' ? [generateNewItem(random)] : [],
      })),
    };
  },
  record_vendor_payment: ({ random, replica }) => {
    const order = random.pickRow(replica.purchaseOrders, (row) => calculateAmountOwed(row).gt(0));
    return { purchaseOrderId: order.id, ...generatePayment(random, calculateAmountOwed(order)) };
  },
} satisfies Generators;
