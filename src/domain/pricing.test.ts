import { createTestItem } from '@/testing/builders';

import vectors from '../../test-vectors/pricing-vectors.json';

import { captureRuleError, RuleError } from './errors';
import { buildSaleLineInput, calculateSaleTotals, type SalePricingInput } from './pricing';

test.each(vectors)('$name', ({ input, expected }) => {
  const totals = captureRuleError(() =>
    calculateSaleTotals(input as SalePricingInput, input.currencyScale),
  );

  expect(totals instanceof RuleError ? { error: totals.code } : totals).toEqual(expected);
});

test('an item without a rate has no price', () => {
  expect(() => buildSaleLineInput(createTestItem(), new Map())).toThrow(
    "Set today's rate for 22K gold",
  );
});
