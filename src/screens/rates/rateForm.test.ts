import {
  createTestItem,
  createTestLot,
  createTestRate,
  createTestReplica,
} from '@/testing/builders';

import { isLargeChange, listNewRates, listOfferedAlloys, suggestRate } from './rateForm';

test('the offered alloys are those on hand, those last rated, and fine gold', () => {
  const replica = createTestReplica({
    items: [createTestItem({ purity: 750 }), createTestItem({ purity: 585, status: 'sold' })],
    rawLots: [
      createTestLot({ metal: 'silver', purity: 925 }),
      createTestLot({ purity: 875, weightOnHand: '0.000' }),
    ],
    metalRates: [
      createTestRate({ date: '2027-01-10', purity: 995 }),
      createTestRate({ date: '2027-01-09', purity: 375 }),
    ],
  });

  expect(listOfferedAlloys(replica)).toEqual([
    { metal: 'gold', purity: 999 },
    { metal: 'gold', purity: 995 },
    { metal: 'gold', purity: 750 },
    { metal: 'silver', purity: 925 },
  ]);
});

test('a new business is offered 24K and 22K gold', () => {
  expect(listOfferedAlloys(createTestReplica({ metalRates: [] }))).toEqual([
    { metal: 'gold', purity: 999 },
    { metal: 'gold', purity: 916 },
  ]);
});

test.each([
  ['6550', '6006'],
  ['72.4', '66.38'],
])('a 24K rate of %s suggests %s for 22K', (ratePerGram, expectedRate) => {
  expect(suggestRate({ metal: 'gold', purity: 999, ratePerGram }, 916, 2)).toBe(expectedRate);
});

test.each([
  ['7200', false],
  ['7200.01', true],
  ['4800', false],
  ['4799.99', true],
])('from 6000 to %s is a large change: %s', (newRate, isExpectedLarge) => {
  expect(isLargeChange('6000', newRate)).toBe(isExpectedLarge);
});

describe('after another device changes a prefilled rate from 6000 to 6100', () => {
  const alloys = [{ metal: 'gold', purity: 916 }] as const;
  const prefilledRates = new Map([['gold-916', createTestRate({ ratePerGram: '6000' })]]);
  const todayRates = new Map([['gold-916', createTestRate({ ratePerGram: '6100' })]]);

  test('the untouched value is not saved', () => {
    expect(listNewRates(alloys, { 'gold-916': '6000' }, todayRates, prefilledRates)).toEqual([]);
  });

  test('a typed value is saved', () => {
    expect(listNewRates(alloys, { 'gold-916': '6050' }, todayRates, prefilledRates)).toEqual([
      { metal: 'gold', purity: 916, ratePerGram: '6050' },
    ]);
  });
});
