/** The form of one purchase order line. */
import Big from 'big.js';
import { z } from 'zod';

import {
  createRequiredDecimal,
  createRequiredText,
  getUnitPriceLimits,
  MAX_LENGTH,
} from '@/domain/fieldSchemas';
import type { Formatter } from '@/domain/formatter';
import { createId } from '@/domain/ids';
import { getQuantityLimits } from '@/domain/lots';
import type { Metal } from '@/domain/types';
import { ALLOY_SHAPE, DEFAULT_PURITIES } from '@/screens/shared/AlloyFields';

import { type LineInput, type LineKind, UNIT_BY_LINE_KIND } from './purchaseLines';

export interface LineFormValues {
  id: string;
  description: string;
  metal: Metal;
  purity: string;
  category: string;
  qtyOrdered: string;
  unitCost: string;
}

export function hasAlloy(kind: LineKind): boolean {
  return kind === 'metal' || kind === 'item';
}

/** The fields that `kind` does not use become null. */
export function createLineSchema(
  kind: LineKind,
  { locale, currencyScale }: Formatter,
): z.ZodType<LineInput, LineFormValues> {
  const costLimits = { ...getUnitPriceLimits(currencyScale), allowZero: true };
  return z
    .object({
      ...ALLOY_SHAPE,
      id: z.string(),
      description: createRequiredText(MAX_LENGTH.name, 'Say what you are ordering'),
      category:
        kind === 'item'
          ? createRequiredText(MAX_LENGTH.code, 'Choose a category')
          : z.string().transform(() => null),
      qtyOrdered: createRequiredDecimal(
        locale,
        getQuantityLimits(UNIT_BY_LINE_KIND[kind]),
        'Enter the quantity',
      ),
      unitCost: createRequiredDecimal(locale, costLimits, 'Enter the cost'),
    })
    .transform((values) => ({
      ...values,
      kind,
      ...(hasAlloy(kind) ? {} : { metal: null, purity: null }),
    }));
}

export function createLineDefaults(
  line: LineInput | undefined,
  formatter: Formatter,
): LineFormValues {
  const formatNumber = (value: string | undefined): string =>
    formatter.formatInput(value && Big(value).toFixed());
  const metal = line?.metal ?? 'gold';
  return {
    id: line?.id ?? createId(),
    description: line?.description ?? '',
    metal,
    purity: String(line?.purity ?? DEFAULT_PURITIES[metal]),
    category: line?.category ?? '',
    qtyOrdered: formatNumber(line?.qtyOrdered),
    unitCost: formatNumber(line?.unitCost),
  };
}
