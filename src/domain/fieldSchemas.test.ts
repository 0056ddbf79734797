import { LOCALES } from '@/testing/locales';

import {
  createOptionalText,
  createRequiredDecimal,
  createZeroableDecimal,
  getMoneyLimits,
  WEIGHT_LIMITS,
} from './fieldSchemas';

test.each([
  ['', 'Enter the weight'],
  ['0', 'Enter more than 0'],
  ['1000000', 'Enter at most 999999,999'],
  ['1,2345', 'Use at most 3 decimals'],
  ['10.500', 'Type either 10,500 or 10500'],
])('in de-DE, the weight "%s" is refused with "%s"', (text, expectedMessage) => {
  const schema = createRequiredDecimal(LOCALES['de-DE'], WEIGHT_LIMITS, 'Enter the weight');

  expect(schema.safeParse(text).error?.issues.map((issue) => issue.message)).toEqual([
    expectedMessage,
  ]);
});

test('an empty zeroable amount is 0', () => {
  expect(createZeroableDecimal(LOCALES['en-IN'], getMoneyLimits(2)).parse(' ')).toBe('0');
});

test('blank optional text is null', () => {
  expect(createOptionalText(10).parse('  ')).toBeNull();
});

test('text with a NUL character is refused', () => {
  expect(createOptionalText(10).safeParse('a\0b').success).toBe(false);
});
