/** The schemas of the forms that change a lot. */
import Big from 'big.js';
import { z } from 'zod';

import { WEIGHT_SCALE } from '@/domain/decimals';
import {
  createOptionalDecimal,
  createOptionalText,
  createRequiredDecimal,
  createRequiredText,
  getUnitPriceLimits,
  MAX_LENGTH,
} from '@/domain/fieldSchemas';
import type { Formatter } from '@/domain/formatter';
import { getQuantityLimits, type LotIdentity } from '@/domain/lots';
import type { RawLot } from '@/domain/types';
import { ALLOY_SHAPE } from '@/screens/shared/AlloyFields';
import { BRANCH_ID_SCHEMA } from '@/screens/shared/BranchField';

type Unit = RawLot['unit'];

/** The field that shows each refusal of the stock ledger. */
export const QUANTITY_ERROR_FIELDS = {
  insufficient_stock: 'qty',
  invalid_quantity: 'qty',
} as const;

export function createQuantitySchema(
  formatter: Formatter,
  unit: Unit,
  allowZero = false,
): z.ZodType<string, string> {
  const limits = { ...getQuantityLimits(unit), allowZero };
  return createRequiredDecimal(formatter.locale, limits, 'Enter a quantity');
}

export function createReorderLevelSchema(
  formatter: Formatter,
  unit: Unit,
): z.ZodType<string | null, string> {
  return createOptionalDecimal(formatter.locale, { ...getQuantityLimits(unit), allowZero: true });
}

/** The signed quantity that takes `lot` to `countedQuantity`. */
export function calculateCorrection(lot: RawLot, countedQuantity: string): string {
  return Big(countedQuantity).minus(lot.weightOnHand).toFixed(WEIGHT_SCALE);
}

const IDENTITY_SCHEMA = z.object({
  ...ALLOY_SHAPE,
  branchId: BRANCH_ID_SCHEMA,
  kind: z.enum(['metal', 'stone', 'general']),
  description: createRequiredText(MAX_LENGTH.name, 'Say what it is'),
});

type IdentityValues = z.output<typeof IDENTITY_SCHEMA>;
type ReceiptValues = IdentityValues & { qty: string; unitCost: string; note: string | null };
export type ReceiptInput = z.input<typeof IDENTITY_SCHEMA> &
  Record<'qty' | 'unitCost' | 'note', string>;

export function createReceiptSchema(formatter: Formatter): z.ZodType<ReceiptValues, ReceiptInput> {
  const costLimits = { ...getUnitPriceLimits(formatter.currencyScale), allowZero: true };
  return IDENTITY_SCHEMA.extend({
    // The kind can change in the form, so the ledger checks for whole pieces.
    qty: createQuantitySchema(formatter, 'g'),
    unitCost: createRequiredDecimal(formatter.locale, costLimits, 'Enter the cost'),
    note: createOptionalText(MAX_LENGTH.note),
  });
}

/** The form keeps its metal and purity for every kind, but only a metal lot has them. */
export function buildLotIdentity(values: IdentityValues): LotIdentity {
  const { branchId, kind, description, metal, purity } = values;
  const alloy = kind === 'metal' ? { metal, purity } : { metal: null, purity: null };
  return { branchId, kind, description, ...alloy };
}

/** Returns undefined while `input` does not name a lot. */
export function parseLotIdentity(input: Partial<ReceiptInput>): LotIdentity | undefined {
  const { data } = IDENTITY_SCHEMA.safeParse(input);
  return data && buildLotIdentity(data);
}
