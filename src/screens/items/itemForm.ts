/** The item form's rules: from typed text to the values that a mutation carries. */
import Big from 'big.js';
import { z } from 'zod';

import { roundHalfUp, sumDecimals, WEIGHT_SCALE } from '@/domain/decimals';
import {
  createOptionalDecimal,
  createOptionalText,
  createRequiredDecimal,
  createRequiredText,
  createZeroableDecimal,
  getMoneyLimits,
  getUnitPriceLimits,
  MAX_LENGTH,
  WEIGHT_LIMITS,
  WHOLE_NUMBER_LIMITS,
} from '@/domain/fieldSchemas';
import type { Formatter } from '@/domain/formatter';
import { createId } from '@/domain/ids';
import type { Item, MakingMode, Metal, Schemas } from '@/domain/types';
import { ALLOY_SHAPE, DEFAULT_PURITIES } from '@/screens/shared/AlloyFields';
import { BRANCH_ID_SCHEMA } from '@/screens/shared/BranchField';

import type { PriceableItem } from './itemPrice';
import { deriveSku } from './sku';

export const MAX_STONE_ROWS = 30;
const GRAMS_PER_CARAT = '0.2';

interface StoneFormValues {
  type: string;
  carat: string;
  count: string;
  value: string;
}

export const EMPTY_STONE: StoneFormValues = { type: '', carat: '', count: '1', value: '' };

export interface ItemFormValues {
  id: string;
  name: string;
  category: string;
  metal: Metal;
  purity: string;
  grossWt: string;
  stoneWt: string;
  stones: StoneFormValues[];
  makingMode: MakingMode;
  makingValue: string;
  /** Empty for the SKU that `deriveSku` generates. */
  sku: string;
  barcode: string;
  photoIds: string[];
  branchId: string;
  cost: string;
  acquiredOn: string;
}

export type ItemFormOutput = Required<Schemas['CreateItem']> & { acquiredOn: string };

/* eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- zod infers the shape */
function createPricingShape({ locale, currencyScale }: Formatter) {
  return {
    ...ALLOY_SHAPE,
    grossWt: createRequiredDecimal(locale, WEIGHT_LIMITS, 'Enter the gross weight'),
    stoneWt: createZeroableDecimal(locale, WEIGHT_LIMITS),
    makingMode: z.enum(['per_gram', 'percent', 'flat']),
    makingValue: createZeroableDecimal(locale, getUnitPriceLimits(currencyScale)),
  };
}

function hasNetWeight({ grossWt, stoneWt }: Pick<Item, 'grossWt' | 'stoneWt'>): boolean {
  return Big(stoneWt).lte(grossWt);
}

/** A typed category that differs from one of `categories` only in case becomes that one. */
export function createItemSchema(
  formatter: Formatter,
  categories: readonly string[],
): z.ZodType<ItemFormOutput, ItemFormValues> {
  const { locale, currencyScale } = formatter;
  const moneyLimits = getMoneyLimits(currencyScale);
  const stoneSchema = z.object({
    type: createRequiredText(MAX_LENGTH.code, 'Name the stone'),
    carat: createZeroableDecimal(locale, WEIGHT_LIMITS),
    count: createRequiredDecimal(locale, WHOLE_NUMBER_LIMITS, 'Enter how many').transform(Number),
    value: createZeroableDecimal(locale, moneyLimits),
  });
  return z
    .object({
      id: z.string(),
      name: createRequiredText(MAX_LENGTH.name, 'Give the piece a name'),
      category: createRequiredText(MAX_LENGTH.code, 'Choose or type a category').transform(
        (text) => categories.find((name) => name.toLowerCase() === text.toLowerCase()) ?? text,
      ),
      ...createPricingShape(formatter),
      stones: z.array(stoneSchema),
      sku: createOptionalText(MAX_LENGTH.code),
      barcode: createOptionalText(MAX_LENGTH.code),
      photoIds: z.array(z.string()),
      branchId: BRANCH_ID_SCHEMA,
      cost: createOptionalDecimal(locale, { ...moneyLimits, allowZero: true }),
      acquiredOn: z.string(),
    })
    .refine(hasNetWeight, {
      path: ['stoneWt'],
      message: "Stone weight can't be more than gross weight",
      // By default an error in any other field would hide this one.
      when: ({ issues }) =>
        issues.every(({ path }) => path?.[0] !== 'grossWt' && path?.[0] !== 'stoneWt'),
    })
    .transform((values) => ({
      ...values,
      sku: values.sku ?? deriveSku(values.category, values.id),
    }));
}

export function createItemDefaults(
  values: Pick<ItemFormValues, 'makingMode' | 'branchId' | 'acquiredOn'> & Partial<ItemFormValues>,
): ItemFormValues {
  return {
    id: createId(),
    name: '',
    category: '',
    metal: 'gold',
    purity: DEFAULT_PURITIES[values.metal ?? 'gold'],
    grossWt: '',
    stoneWt: '',
    stones: [],
    makingValue: '',
    sku: '',
    barcode: '',
    photoIds: [],
    cost: '',
    ...values,
  };
}

export function convertItemToFormValues(item: Item, formatter: Formatter): ItemFormValues {
  const { id, name, category, metal, makingMode, sku, photoIds, branchId, acquiredOn } = item;
  const formatAmount = (amount: string): string => formatter.formatInput(Big(amount).toFixed());
  return {
    ...{ id, name, category, metal, makingMode, sku, photoIds, branchId, acquiredOn },
    purity: String(item.purity),
    grossWt: formatter.formatInput(item.grossWt),
    stoneWt: formatter.formatInput(item.stoneWt),
    stones: item.stones.map((stone) => ({
      type: stone.type,
      carat: formatAmount(stone.carat),
      count: String(stone.count),
      value: formatAmount(stone.value),
    })),
    makingValue: formatAmount(item.makingValue),
    barcode: item.barcode ?? '',
    cost: item.cost === null ? '' : formatAmount(item.cost),
  };
}

/** For a purchase receipt, which takes the branch, cost and date from its order. */
export function buildNewItem(output: ItemFormOutput): Schemas['NewItem'] {
  const { branchId, cost, acquiredOn, ...newItem } = output;
  return newItem;
}

/** Returns undefined until the fields that a price depends on are valid. */
export function parsePricingFields(
  values: unknown,
  formatter: Formatter,
): PriceableItem | undefined {
  const value = createZeroableDecimal(formatter.locale, getMoneyLimits(formatter.currencyScale));
  const { data } = z
    .object({ ...createPricingShape(formatter), stones: z.array(z.object({ value })) })
    .safeParse(values);
  return data && hasNetWeight(data) ? data : undefined;
}

/** The grams that the typed carats weigh, or null if `stoneWt` needs no suggestion. */
export function suggestStoneWeight(
  { stones, stoneWt }: Pick<ItemFormValues, 'stones' | 'stoneWt'>,
  { locale }: Formatter,
): string | null {
  const schema = createZeroableDecimal(locale, WEIGHT_LIMITS);
  const parseWeight = (text: string): string => schema.safeParse(text).data ?? '0';
  const carats = sumDecimals(stones.map((stone) => parseWeight(stone.carat)));
  const grams = roundHalfUp(carats.times(GRAMS_PER_CARAT), WEIGHT_SCALE);
  return Big(grams).eq(0) || Big(grams).eq(parseWeight(stoneWt)) ? null : grams;
}
