import Big from 'big.js';
import fc from 'fast-check';

import { createTestBusiness } from '@/testing/builders';
import { LOCALES } from '@/testing/locales';

import { captureRuleError, RuleError } from './errors';
import { Formatter } from './formatter';
import { parseDecimalInput } from './numberInput';

test.each([
  ['de-DE', '58,99', 2, '58.99'],
  ['de-DE', '10,500', 3, '10.5'],
  ['de-DE', '1.250,50', 2, '1250.5'],
  ['de-DE', '1.250', 2, '1250'],
  ['en-IN', '1,00,000', 2, '100000'],
  ['en-IN', '100,000.25', 2, '100000.25'],
  ['en-IN', ' .5 ', 3, '0.5'],
  ['en-IN', '12.', 3, '12'],
  ['en-IN', '१२.५', 3, '12.5'],
  ['fr-FR', '1\u202f250,5', 2, '1250.5'],
  ['fr-FR', '1 250', 3, '1250'],
  ['de-CH', '1’250.5', 2, '1250.5'],
  ['ar-KW', '١٢٫٣٤٥', 3, '12.345'],
  ['en-US', '1,250', 0, '1250'],
])('in %s, "%s" with scale %i is %s', (languageTag, text, scale, expected) => {
  expect(parseDecimalInput(text, LOCALES[languageTag], scale)).toBe(expected);
});

test.each([
  ['de-DE', '10.500', 3, 'ambiguous_number'],
  ['en-IN', '10,500', 3, 'ambiguous_number'],
  ['de-DE', '58.99', 2, 'invalid_number'],
  ['en-IN', '58,99', 2, 'invalid_number'],
  ['en-IN', '0,500', 2, 'invalid_number'],
  ['en-IN', '1.2.3', 2, 'invalid_number'],
  ['en-IN', '1e3', 2, 'invalid_number'],
  ['en-IN', '.', 2, 'invalid_number'],
  ['en-IN', '', 2, 'invalid_number'],
  ['en-IN', '-5', 2, 'negative_number'],
  ['en-IN', '1.005', 2, 'too_many_decimals'],
  ['en-US', '100.5', 0, 'too_many_decimals'],
])('in %s, "%s" with scale %i is refused as %s', (languageTag, text, scale, code) => {
  const outcome = captureRuleError(() => parseDecimalInput(text, LOCALES[languageTag], scale));

  expect(outcome).toMatchObject({ code });
});

describe.each(Object.values(LOCALES))('in $languageTag', (locale) => {
  const scales = fc.constantFrom(0, 2, 3);

  test('a prefilled value parses back to itself', () => {
    const formatter = new Formatter(locale, createTestBusiness());

    fc.assert(
      fc.property(fc.nat(), scales, fc.boolean(), (minorUnits, scale, isPadded) => {
        const value = Big(minorUnits).div(10 ** scale);
        const text = formatter.formatInput(value.toFixed(isPadded ? scale : undefined));

        expect(parseDecimalInput(text, locale, scale)).toBe(value.toFixed());
      }),
      { seed: 1, numRuns: 300 },
    );
  });

  test('any text gives a plain decimal or a RuleError', () => {
    const texts = fc.string({ unit: fc.constantFrom(...'0159.,٫ -e_٣💍'), maxLength: 8 });

    fc.assert(
      fc.property(texts, scales, (text, scale) => {
        const outcome = captureRuleError(() => parseDecimalInput(text, locale, scale));

        return outcome instanceof RuleError || /^\d+(\.\d{1,3})?$/.test(outcome);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
