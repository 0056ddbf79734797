/** Field rules that Business setup and Settings share. */
import { z } from 'zod';

import {
  createRequiredDecimal,
  createRequiredText,
  MAX_LENGTH,
  PERCENT_LIMITS,
} from '@/domain/fieldSchemas';
import type { NumberLocale } from '@/domain/numberInput';

export const BUSINESS_NAME_SCHEMA = createRequiredText(MAX_LENGTH.name, "Enter your shop's name");
export const BRANCH_NAME_SCHEMA = createRequiredText(MAX_LENGTH.name, "Enter the branch's name");
export const CURRENCY_SCHEMA = z.string().min(1, 'Choose a currency');

const TAX_BASE_SCHEMA = z.enum(['after_exchange', 'before_exchange']);
const MAKING_MODE_SCHEMA = z.enum(['per_gram', 'percent', 'flat']);

interface PricingShape {
  taxRatePct: z.ZodType<string, string>;
  taxBase: typeof TAX_BASE_SCHEMA;
  makingMode: typeof MAKING_MODE_SCHEMA;
}

export type PricingValues = { [Name in keyof PricingShape]: z.input<PricingShape[Name]> };

export function createPricingShape(locale: NumberLocale): PricingShape {
  return {
    taxRatePct: createRequiredDecimal(locale, PERCENT_LIMITS, 'Enter the tax rate, or 0 for none'),
    taxBase: TAX_BASE_SCHEMA,
    makingMode: MAKING_MODE_SCHEMA,
  };
}
