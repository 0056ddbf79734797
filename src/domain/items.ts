/** Finding items by code, and the rules about one item. */
import { RuleError } from './errors';
import { getShortReference } from './ids';
import { getBranchName } from './replica';
import { deriveByChunk, type Table } from './table';
import { isTransitionAllowed } from './transitions';
import type { Branch, Item, ItemStatus, Schemas } from './types';

/** A 12-digit UPC-A equals its 13-digit EAN form, which iOS scanners report. */
export function normalizeBarcode(barcode: string): string {
  return barcode.length === 12 && /^\d+$/.test(barcode) ? `0${barcode}` : barcode;
}

function createItemFinder(
  normalize: (code: string) => string,
  getCode: (item: Item) => string | null,
): (items: Table<Item>, code: string) => Item | undefined {
  const getIndexes = deriveByChunk((items: Item[]) => {
    const index = new Map<string, Item>();
    for (const item of items) {
      const code = getCode(item);
      if (code) index.set(normalize(code), item);
    }
    return index;
  });
  return (items, code) => {
    const key = normalize(code.trim());
    return getIndexes(items)
      .find((index) => index.has(key))
      ?.get(key);
  };
}

export const findItemByBarcode = createItemFinder(normalizeBarcode, (item) => item.barcode);

export const findItemBySku = createItemFinder(
  (sku) => sku.toLowerCase(),
  (item) => item.sku,
);

/** A scanned or typed code matches a barcode first, then a SKU. */
export function findItemByCode(items: Table<Item>, code: string): Item | undefined {
  return findItemByBarcode(items, code) ?? findItemBySku(items, code);
}

/** Refuses a SKU or barcode that another of `items` has. */
export function requireUniqueCodes(
  item: Pick<Schemas['NewItem'], 'id' | 'sku' | 'barcode'>,
  items: Table<Item>,
): void {
  const skuOwner = findItemBySku(items, item.sku);
  if (skuOwner && skuOwner.id !== item.id) {
    throw new RuleError('duplicate_sku', `SKU ${item.sku} already belongs to ${skuOwner.name}.`);
  }
  const barcodeOwner = item.barcode && findItemByBarcode(items, item.barcode);
  if (barcodeOwner && barcodeOwner.id !== item.id) {
    const message = `Barcode ${item.barcode ?? ''} already belongs to ${barcodeOwner.name}.`;
    throw new RuleError('duplicate_barcode', message);
  }
}

/** "Lotus ring (RG-00412) was sold on invoice BR1-000123." */
export function describeItemState(item: Item, branches: Table<Branch>): string {
  const branchName = getBranchName(branches, item.toBranchId ?? item.branchId);
  const holder = item.holderNumber ?? getShortReference(item.holderId ?? '');
  const phrases: Record<ItemStatus, string> = {
    in_stock: `is in stock at ${branchName}`,
    reserved: `is reserved on order ${holder}`,
    sold: `was sold on invoice ${holder}`,
    in_transit: `is in transit to ${branchName}`,
    damaged: 'is marked damaged',
    missing: 'is marked missing',
  };
  return `${item.name} (${item.sku}) ${phrases[item.status]}.`;
}

/** `orderId` is the order being invoiced, whose reserved items are available to it. */
export function isItemSellable(item: Item, branchId: string, orderId: string | null): boolean {
  return item.branchId === branchId && isTransitionAllowed('sell', item, orderId);
}

export function isItemEditable(item: Item): boolean {
  return item.status !== 'sold' && item.status !== 'reserved';
}

export function isItemDeletable(item: Item): boolean {
  return item.movements.every((movement) => movement.reason === 'opening');
}
