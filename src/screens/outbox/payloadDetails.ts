/** A payload's single-valued fields, as labelled text. */
import type { Formatter } from '@/domain/formatter';
import { getShortReference } from '@/domain/ids';
import {
  formatMetalLabel,
  MAKING_MODE_LABELS,
  METAL_LABELS,
  PAYMENT_METHOD_LABELS,
  ROLE_LABELS,
  TAX_BASE_LABELS,
} from '@/domain/labels';
import { formatLotName, UNIT_BY_LOT_KIND } from '@/domain/lots';
import type { Replica } from '@/domain/replica';
import type { PurchaseLine } from '@/domain/types';

import type { ReferenceField } from './mutationLabels';
import type { ReadablePayload } from './readablePayload';

export interface Detail {
  label: string;
  value: string;
  isEmphasized?: boolean;
}

export interface DescriptionContext {
  replica: Replica;
  formatter: Formatter;
}

/** An undefined value is a field that the payload omits; null is a field that it clears. */
type Field = [label: string, value: string | null | undefined];

function formatPresent<Value>(
  value: Value | null | undefined,
  format: (value: Value) => string,
): string | null | undefined {
  if (value === undefined) return undefined;
  return value === null ? null : format(value);
}

function convertToDetails(fields: Field[], clearedText?: string): Detail[] {
  return fields.flatMap(([label, value]) => {
    const text = value === null ? clearedText : value;
    return text === undefined ? [] : [{ label, value: text }];
  });
}

export function formatKindQuantity(
  qty: string,
  kind: PurchaseLine['kind'] | undefined,
  formatter: Formatter,
): string {
  if (!kind) return formatter.formatNumber(qty);
  return formatter.formatQuantity(qty, kind === 'item' ? 'pc' : UNIT_BY_LOT_KIND[kind]);
}

/** Names the rows that `ids` refer to, the most specific first. An absent row is `missingText`. */
export function listReferences(
  ids: Partial<Record<ReferenceField, string | null>>,
  replica: Replica,
  missingText = 'Not on record',
): Detail[] {
  const findName = (
    collection: 'customers' | 'vendors' | 'items' | 'members' | 'branches',
    id: string | null | undefined,
  ): Field[1] => id && (replica[collection].get(id)?.name ?? missingText);
  const findNumber = (
    collection: 'sales' | 'purchaseOrders',
    id: string | null | undefined,
  ): Field[1] => id && (replica[collection].get(id)?.number ?? getShortReference(id));

  const saleId = ids.saleId ?? replica.reviewCases.get(ids.caseId)?.saleId;
  const sale = replica.sales.get(saleId);
  const vendorId = ids.vendorId ?? replica.purchaseOrders.get(ids.purchaseOrderId)?.vendorId;
  const customerId = ids.customerId ?? sale?.customerId;
  const lot = replica.rawLots.get(ids.lotId);
  return convertToDetails([
    [sale?.kind === 'order' ? 'Order' : 'Invoice', findNumber('sales', saleId)],
    ['Customer', ids.customerId === null ? 'Walk-in' : findName('customers', customerId)],
    ['Purchase order', findNumber('purchaseOrders', ids.purchaseOrderId)],
    ['Vendor', findName('vendors', vendorId)],
    ['Piece', findName('items', ids.itemId)],
    ['Lot', lot ? formatLotName(lot) : ids.lotId && missingText],
    ['Staff member', findName('members', ids.memberId)],
    ['Branch', findName('branches', ids.branchId)],
    ['From', findName('branches', ids.fromBranchId)],
    ['To', findName('branches', ids.toBranchId)],
  ]);
}

export function formatPayloadQuantity(
  { qty, kind, lotId }: ReadablePayload,
  { replica, formatter }: DescriptionContext,
): string | undefined {
  return qty && formatKindQuantity(qty, kind ?? replica.rawLots.get(lotId)?.kind, formatter);
}

function formatAlloy({ metal, purity }: ReadablePayload): string | undefined {
  if (metal) return purity ? formatMetalLabel(metal, purity) : METAL_LABELS[metal];
  return purity?.toString();
}

/** In an update, a null field is listed as removed. In any other mutation it is left out. */
export function listFieldDetails(
  payload: ReadablePayload,
  isUpdate: boolean,
  context: DescriptionContext,
): Detail[] {
  const { formatter } = context;
  const formatWeight = (grams: string): string => formatter.formatWeight(grams);
  const formatRate = (rate: string): string => formatter.formatRate(rate);
  const formatDate = (date: string): string => formatter.formatDate(date);
  const formatNumber = (value: string | number): string => formatter.formatNumber(value);
  // A sale shows its tax settings through its totals.
  const taxSettings = payload.lines ? {} : payload;
  const fields: Field[] = [
    ['Name', payload.name],
    ['Description', payload.description],
    ['SKU', payload.sku],
    ['Barcode', payload.barcode],
    ['Category', payload.category],
    ['Metal', formatAlloy(payload)],
    ['Gross weight', formatPresent(payload.grossWt, formatWeight)],
    ['Stone weight', formatPresent(payload.stoneWt, formatWeight)],
    ['Making mode', payload.makingMode && MAKING_MODE_LABELS[payload.makingMode]],
    ['Making', formatPresent(payload.makingValue, formatNumber)],
    ['Cost', formatPresent(payload.cost, formatRate)],
    ['Acquired on', formatPresent(payload.acquiredOn, formatDate)],
    ['Photos', payload.photoIds?.length ? formatNumber(payload.photoIds.length) : undefined],
    ['Quantity', formatPayloadQuantity(payload, context)],
    ['Unit cost', formatPresent(payload.unitCost, formatRate)],
    ['Reorder level', formatPresent(payload.level ?? payload.reorderLevel, formatNumber)],
    ['Pieces counted', formatPresent(payload.scannedIds?.length, formatNumber)],
    ['Unknown codes', payload.unknownCodes?.join(', ') || undefined],
    ['Expected on', formatPresent(payload.expectedDate, formatDate)],
    ['Amount', formatPresent(payload.amount, (amount) => formatter.formatMoney(amount))],
    ['Paid by', payload.method && PAYMENT_METHOD_LABELS[payload.method]],
    ['Phone', payload.phone],
    ['E-mail', payload.email],
    ['Address', payload.address],
    ['Tax ID', payload.taxId],
    ['Role', payload.role && ROLE_LABELS[payload.role]],
    ['Status', formatPresent(payload.active, (isActive) => (isActive ? 'Active' : 'Inactive'))],
    ['Currency', payload.currency],
    ['Time zone', payload.timeZone],
    ['Tax rate', formatPresent(taxSettings.taxRatePct, (pct) => formatter.formatPercent(pct))],
    ['Tax is charged', taxSettings.taxBase && TAX_BASE_LABELS[taxSettings.taxBase]],
    ['Rounding', formatPresent(taxSettings.roundingStep, formatRate)],
    ['Reason', payload.reason],
    ['Note', payload.note],
  ];
  return convertToDetails(fields, isUpdate ? 'Removed' : undefined);
}
