/**
 * Reads a payload that the server may have refused as invalid. A field name means the same in every
 * mutation type, so one schema covers them all, and an invalid field does not hide the others.
 */
import { z } from 'zod';

import { ALLOY_SHAPE } from '@/screens/shared/AlloyFields';
import { PAYMENT_METHOD_SCHEMA } from '@/screens/shared/Payments';

const TEXT = z.string();
const DECIMAL = z.string().regex(/^-?\d{1,15}(\.\d{1,8})?$/);
const METAL = ALLOY_SHAPE.metal;
const PURITY = z.int().min(1).max(999);
const MAKING_MODE = z.enum(['per_gram', 'percent', 'flat']);
const PAYMENT = z.object({ method: PAYMENT_METHOD_SCHEMA, amount: DECIMAL });
const PURCHASE_KIND = z.enum(['metal', 'stone', 'general', 'item']);

const ITEM = z.object({ name: TEXT, sku: TEXT, metal: METAL, purity: PURITY, grossWt: DECIMAL });

const SALE_LINE = ITEM.extend({
  stoneWt: DECIMAL,
  rate: DECIMAL,
  makingMode: MAKING_MODE,
  makingValue: DECIMAL,
  stoneValue: DECIMAL,
});

const PURCHASE_LINE = z.object({
  kind: PURCHASE_KIND,
  description: TEXT,
  qtyOrdered: DECIMAL,
  unitCost: DECIMAL,
});

const RECEIPT_LINE = z.object({ lineId: TEXT, qty: DECIMAL, items: z.array(ITEM) });

const PAYLOAD_SCHEMA = z
  .object({
    id: TEXT,
    saleId: TEXT,
    customerId: TEXT.nullable(),
    purchaseOrderId: TEXT,
    vendorId: TEXT,
    itemId: TEXT,
    lotId: TEXT,
    caseId: TEXT,
    branchId: TEXT,
    fromBranchId: TEXT,
    toBranchId: TEXT,
    name: TEXT.nullable(),
    description: TEXT,
    sku: TEXT,
    barcode: TEXT.nullable(),
    category: TEXT.nullable(),
    phone: TEXT.nullable(),
    email: TEXT.nullable(),
    address: TEXT.nullable(),
    taxId: TEXT.nullable(),
    currency: TEXT,
    timeZone: TEXT,
    reason: TEXT,
    note: TEXT.nullable(),
    role: z.enum(['owner', 'sales', 'stock']),
    active: z.boolean(),
    kind: PURCHASE_KIND,
    metal: METAL.nullable(),
    purity: PURITY.nullable(),
    grossWt: DECIMAL,
    stoneWt: DECIMAL,
    stones: z.array(z.object({ type: TEXT, carat: DECIMAL, count: z.int(), value: DECIMAL })),
    photoIds: z.array(TEXT),
    makingMode: MAKING_MODE,
    makingValue: DECIMAL,
    cost: DECIMAL.nullable(),
    qty: DECIMAL,
    unitCost: DECIMAL,
    level: z.int(),
    reorderLevel: DECIMAL.nullable(),
    acquiredOn: z.iso.date().nullable(),
    expectedDate: z.iso.date(),
    itemIds: z.array(TEXT),
    scannedIds: z.array(TEXT),
    unknownCodes: z.array(TEXT),
    rates: z.array(z.object({ metal: METAL, purity: PURITY, ratePerGram: DECIMAL })),
    // An invalid line becomes null.
    lines: z.array(z.union([SALE_LINE, PURCHASE_LINE, RECEIPT_LINE]).nullable().catch(null)),
    exchange: z
      .object({
        weight: DECIMAL,
        purity: PURITY,
        deductionPct: DECIMAL,
        fineGoldRatePerGram: DECIMAL,
      })
      .nullable(),
    discount: DECIMAL,
    taxRatePct: DECIMAL,
    taxBase: z.enum(['after_exchange', 'before_exchange']),
    // Pricing divides by the step, so it needs a non-zero digit.
    roundingStep: DECIMAL.regex(/[1-9]/).nullable(),
    payments: z.array(PAYMENT),
    refund: PAYMENT.nullable(),
    ...PAYMENT.shape,
  })
  .partial();

const RECORD_SCHEMA = z.record(z.string(), z.unknown());
const ENVELOPE_SCHEMA = z.object({ type: TEXT, payload: z.unknown().optional() });

export type ReadablePayload = z.output<typeof PAYLOAD_SCHEMA>;
export type ReadableItem = z.output<typeof ITEM>;
export type ReadableLine = NonNullable<NonNullable<ReadablePayload['lines']>[number]>;
export type MutationEnvelope = z.output<typeof ENVELOPE_SCHEMA>;

/** `isComplete` is false if an invalid field or line had to be left out. */
export function readPayload(value: unknown): { payload: ReadablePayload; isComplete: boolean } {
  const result = PAYLOAD_SCHEMA.safeParse(value);
  if (result.success) {
    return { payload: result.data, isComplete: !result.data.lines?.includes(null) };
  }
  const invalidNames = new Set(result.error.issues.map((issue) => issue.path[0]));
  const fields = Object.entries(RECORD_SCHEMA.safeParse(value).data ?? {});
  const validFields = fields.filter(([name]) => !invalidNames.has(name));
  return { payload: PAYLOAD_SCHEMA.parse(Object.fromEntries(validFields)), isComplete: false };
}

/** Returns an envelope of no known type if `mutationJson` is not a serialized mutation. */
export function parseMutationJson(mutationJson: string | null): MutationEnvelope {
  try {
    return ENVELOPE_SCHEMA.parse(JSON.parse(mutationJson ?? ''));
  } catch (error) {
    if (error instanceof SyntaxError || error instanceof z.ZodError) return { type: '' };
    throw error;
  }
}
