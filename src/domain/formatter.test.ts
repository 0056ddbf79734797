import { createTestBusiness } from '@/testing/builders';
import { LOCALES } from '@/testing/locales';

import { Formatter } from './formatter';

function createFormatter(languageTag: string, currency = 'INR', currencyScale = 2) {
  return new Formatter(LOCALES[languageTag], createTestBusiness({ currency, currencyScale }));
}

test.each([
  ['en-IN', 'INR', 2, '12345678.5', '₹1,23,45,678.50'],
  ['en-IN', 'INR', 2, '-1500', '−₹1,500.00'],
  ['en-IN', 'INR', 2, '-0.004', '₹0.00'],
  ['en-US', 'USD', 2, '999999999999.995', '$1,000,000,000,000.00'],
  ['de-DE', 'EUR', 2, '63602.5', '63.602,50\u00a0€'],
  ['fr-FR', 'EUR', 2, '63602.5', '63\u202f602,50\u00a0€'],
  ['en-US', 'JPY', 0, '63602.5', '¥63,603'],
  ['en-US', 'KWD', 3, '1234.5', 'KWD\u00a01,234.500'],
])('in %s, %s with scale %i writes %s as %s', (languageTag, currency, scale, amount, expected) => {
  expect(createFormatter(languageTag, currency, scale).formatMoney(amount)).toBe(expected);
});

test.each([
  ['6000.0000', '₹6,000'],
  ['78.5', '₹78.50'],
  ['78.125', '₹78.125'],
])('the rate %s is written unrounded, as %s', (rate, expected) => {
  expect(createFormatter('en-IN').formatRate(rate)).toBe(expected);
});

test('a weight has three decimals, and a count of pieces has none', () => {
  const formatter = createFormatter('de-DE');

  expect(formatter.formatWeight('1234.5')).toBe('1.234,500\u00a0g');
  expect(formatter.formatQuantity('12.000', 'pc')).toBe('12\u00a0pc');
});

test("an instant is written in the business's time zone", () => {
  expect(createFormatter('en-US').formatDateTime('2027-01-11T18:30:00Z')).toBe(
    '12 Jan 2027, 00:00',
  );
});
