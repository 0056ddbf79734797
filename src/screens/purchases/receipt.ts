/** The rules of a receipt that is being entered. */
import Big from 'big.js';
import { z } from 'zod';

import { RuleError } from '@/domain/errors';
import { createZeroableDecimal } from '@/domain/fieldSchemas';
import type { Formatter } from '@/domain/formatter';
import { getQuantityLimits } from '@/domain/lots';
import { calculateOutstandingQty, calculatePurchaseValue } from '@/domain/purchasing';
import { PENDING_VERSION } from '@/domain/replica';
import type { Item, PurchaseLine, PurchaseOrder, Schemas } from '@/domain/types';

import { formatLineQuantity, UNIT_BY_LINE_KIND } from './purchaseLines';

/** The server's limit for one line of one receipt. */
const MAX_RECEIVED_ITEMS = 200;

/** An item that has been entered for an order line, and is not in stock yet. */
export interface ReceiptEntry {
  lineId: string;
  item: Schemas['NewItem'];
}

/** By line id: typed text in the form, and decimal strings after parsing. */
export type LotQuantities = Record<string, string>;

export function listLotLines(order: PurchaseOrder): PurchaseLine[] {
  return order.lines.filter((line) => line.kind !== 'item');
}

export function createReceiptSchema(
  order: PurchaseOrder,
  formatter: Formatter,
): z.ZodType<LotQuantities, LotQuantities> {
  const fields = listLotLines(order).map((line) => {
    const outstandingQty = calculateOutstandingQty(line);
    const limits = getQuantityLimits(UNIT_BY_LINE_KIND[line.kind]);
    const schema = createZeroableDecimal(formatter.locale, limits).refine(
      (qty) => outstandingQty.gte(qty),
      `That's more than was ordered. Only ${formatLineQuantity(line, outstandingQty, formatter)} is still due.`,
    );
    return [line.id, schema] as const;
  });
  return z.object(Object.fromEntries(fields));
}

function listArrivals(
  order: PurchaseOrder,
  quantities: LotQuantities,
  entries: readonly ReceiptEntry[],
): (Schemas['ReceiptLineInput'] & { unitCost: string })[] {
  return order.lines
    .map(({ id, unitCost }) => {
      const items = entries.filter(({ lineId }) => lineId === id).map(({ item }) => item);
      return { lineId: id, qty: quantities[id] ?? String(items.length), items, unitCost };
    })
    .filter(({ qty }) => Big(qty).gt(0));
}

export function calculateReceiptValue(
  order: PurchaseOrder,
  quantities: LotQuantities,
  entries: readonly ReceiptEntry[],
  scale: number,
): string {
  return calculatePurchaseValue(listArrivals(order, quantities, entries), scale);
}

/** Leaves out the lines of which nothing arrived. Throws `empty_receipt` if that is all of them. */
export function buildReceiptLines(
  order: PurchaseOrder,
  quantities: LotQuantities,
  entries: readonly ReceiptEntry[],
): Schemas['ReceiptLineInput'][] {
  const arrivals = listArrivals(order, quantities, entries);
  if (arrivals.length === 0) throw new RuleError('empty_receipt', 'Enter what arrived first.');
  return arrivals.map(({ lineId, qty, items }) => ({ lineId, qty, items }));
}

/** How many items of `line` one receipt can take. */
export function calculateEntryLimit(line: PurchaseLine): number {
  return Math.min(MAX_RECEIVED_ITEMS, calculateOutstandingQty(line).toNumber());
}

/** The row that an entry will become, for the components and lookups that take an `Item`. */
export function buildItemPreview({ item }: ReceiptEntry, order: PurchaseOrder): Item {
  return {
    ...item,
    version: PENDING_VERSION,
    barcode: item.barcode ?? null,
    branchId: order.branchId,
    toBranchId: null,
    cost: null,
    status: 'in_stock',
    holderId: null,
    holderNumber: null,
    acquiredOn: order.expectedDate,
    createdAt: order.createdAt,
    updatedAt: order.createdAt,
    closedAt: null,
    movements: [],
  };
}
