/** Zod schemas from form text to payload values. Their limits equal the server's. */
import Big from 'big.js';
import { z } from 'zod';

import { WEIGHT_SCALE } from './decimals';
import { captureRuleError, RuleError } from './errors';
import { type NumberLocale, parseDecimalInput } from './numberInput';

export const MAX_LENGTH = { code: 64, name: 120, note: 500 } as const;

type TextSchema<Output> = z.ZodType<Output, string>;

export interface DecimalLimits {
  scale: number;
  /** Inclusive. */
  maximum: string;
  allowZero?: boolean;
}

export const WEIGHT_LIMITS: DecimalLimits = { scale: WEIGHT_SCALE, maximum: '999999.999' };
export const WHOLE_NUMBER_LIMITS: DecimalLimits = { scale: 0, maximum: '100000' };
export const PERCENT_LIMITS: DecimalLimits = { scale: 3, maximum: '100', allowZero: true };

export function getMoneyLimits(currencyScale: number): DecimalLimits {
  return { scale: currencyScale, maximum: '999999999999' };
}

/** For rates, making charges and unit costs. */
export function getUnitPriceLimits(currencyScale: number): DecimalLimits {
  return { scale: Math.max(currencyScale, 2), maximum: '999999999' };
}

function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, `Use at most ${maxLength} characters`)
    .refine((text) => !text.includes('\0'), 'Remove the hidden characters from this text');
}

export function createRequiredText(maxLength: number, emptyMessage: string): TextSchema<string> {
  return createTextSchema(maxLength).min(1, emptyMessage);
}

export function createOptionalText(maxLength: number): TextSchema<string | null> {
  return createTextSchema(maxLength).transform((text) => text || null);
}

export const EMAIL_SCHEMA = z
  .string()
  .trim()
  .toLowerCase()
  .pipe(z.email('Enter an e-mail address like name@example.com').max(254, 'This is too long'));

export const OPTIONAL_EMAIL_SCHEMA = createOptionalText(254).pipe(EMAIL_SCHEMA.nullable());

function parseWithinLimits(text: string, locale: NumberLocale, limits: DecimalLimits): string {
  const value = parseDecimalInput(text, locale, limits.scale);
  if (!limits.allowZero && Big(value).eq(0)) throw new RuleError('zero', 'Enter more than 0');
  if (Big(value).gt(limits.maximum)) {
    const maximum = limits.maximum.replace('.', locale.decimalSeparator);
    throw new RuleError('too_large', `Enter at most ${maximum}`);
  }
  return value;
}

/** Empty text becomes null. */
export function createOptionalDecimal(
  locale: NumberLocale,
  limits: DecimalLimits,
): TextSchema<string | null> {
  return z.string().transform((text, context) => {
    if (text.trim() === '') return null;
    const value = captureRuleError(() => parseWithinLimits(text, locale, limits));
    if (typeof value === 'string') return value;
    context.addIssue({ code: 'custom', message: value.message });
    return z.NEVER;
  });
}

export function createRequiredDecimal(
  locale: NumberLocale,
  limits: DecimalLimits,
  emptyMessage: string,
): TextSchema<string> {
  return createOptionalDecimal(locale, limits).pipe(z.string(emptyMessage));
}

/** Empty text becomes "0". */
export function createZeroableDecimal(
  locale: NumberLocale,
  limits: DecimalLimits,
): TextSchema<string> {
  return createOptionalDecimal(locale, { ...limits, allowZero: true }).transform(
    (value) => value ?? '0',
  );
}
