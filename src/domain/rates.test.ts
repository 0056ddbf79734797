import { createTestRate, createTestReplica, TODAY } from '@/testing/builders';

import { formatMetalLabel } from './labels';
import { getDailyRates, requireRate } from './rates';
import type { MetalRate } from './types';

function find22KaratRate(...rates: Partial<MetalRate>[]) {
  const { metalRates } = createTestReplica({
    metalRates: rates.map((rate) => createTestRate(rate)),
  });
  return requireRate(getDailyRates(metalRates, TODAY), { metal: 'gold', purity: 916 });
}

test('the latest rate of the date is in force, even if it synced first', () => {
  const rate = find22KaratRate(
    { ratePerGram: '6100', effectiveAt: '2027-01-11T08:00:00.000Z', sequence: 1 },
    { ratePerGram: '6000', effectiveAt: '2027-01-11T05:00:00.000Z', sequence: 2 },
  );

  expect(rate).toBe('6100');
});

test('of two rates at one instant, the one that synced last is in force', () => {
  expect(find22KaratRate({ ratePerGram: '6100', sequence: 2 }, { sequence: 1 })).toBe('6100');
});

test.each<Partial<MetalRate>>([{ date: '2027-01-10' }, { purity: 999 }, { metal: 'silver' }])(
  'there is no fallback to a rate with %j',
  (rate) => {
    expect(() => find22KaratRate(rate)).toThrow("Set today's rate for 22K gold");
  },
);

test.each([
  ['gold', 585, '14K gold'],
  ['gold', 995, '995 gold'],
  ['silver', 999, '999 silver'],
] as const)('%s of purity %i is labelled %s', (metal, purity, expected) => {
  expect(formatMetalLabel(metal, purity)).toBe(expected);
});
