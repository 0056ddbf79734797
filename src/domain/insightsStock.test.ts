import {
  createTestItem,
  createTestLot,
  createTestRate,
  createTestReplica,
  SECOND_BRANCH_ID,
  type TestRows,
  TODAY,
} from '@/testing/builders';

import {
  calculateGoldOnHand,
  calculateStockValue,
  findAgeingItems,
  sortByAcquisitionDate,
  summarizeStock,
} from './insightsStock';
import { getDailyRates } from './rates';

function summarizeRows(rows: TestRows, branchId: string | null = null) {
  const { items, rawLots } = createTestReplica(rows);
  return summarizeStock(items, rawLots, branchId);
}

function valueRows(rows: TestRows) {
  const rates = getDailyRates(createTestReplica(rows).metalRates, TODAY);
  return calculateStockValue(summarizeRows(rows), rates, 2);
}

describe('stock value', () => {
  test('prices the net weight of items and metal lots at the rate of their purity', () => {
    const { total } = valueRows({
      items: [createTestItem(), createTestItem()],
      rawLots: [createTestLot({ weightOnHand: '10.001' })],
      metalRates: [createTestRate(), createTestRate({ purity: 999, ratePerGram: '6550.50' })],
    });

    expect(total?.toFixed(2)).toBe('179511.55');
  });

  test('adds set stones as entered and other lots at cost', () => {
    const stone = { type: 'Ruby', carat: '1.000', count: 1, value: '0.10' };

    const { total } = valueRows({
      items: [createTestItem({ stones: [stone, { ...stone, value: '1200.2' }] })],
      rawLots: [
        createTestLot({
          kind: 'stone',
          metal: null,
          purity: null,
          weightOnHand: '2.500',
          costPerUnit: '400',
        }),
      ],
    });

    expect(total?.toFixed(2)).toBe('59200.30');
  });

  test('lists an alloy without a rate as unvalued and leaves it out of the total', () => {
    const items = [createTestItem(), createTestItem({ metal: 'silver', purity: 925 })];

    const { total, unvaluedHoldings } = valueRows({ items });

    expect(total?.toFixed(2)).toBe('57000.00');
    expect(unvaluedHoldings).toMatchObject([{ metal: 'silver', purity: 925, netMilligrams: 9500 }]);
  });

  test("has no total when only yesterday's rate exists", () => {
    const metalRates = [createTestRate({ date: '2027-01-10' })];

    expect(valueRows({ items: [createTestItem()], metalRates }).total).toBeNull();
  });

  test('ignores an empty lot that has no rate', () => {
    const rawLots = [createTestLot({ weightOnHand: '0.000' })];

    expect(valueRows({ rawLots }).unvaluedHoldings).toEqual([]);
  });
});

describe('gold on hand', () => {
  test('sums net and fine grams by purity, without other metals', () => {
    const stock = summarizeRows({
      items: [createTestItem(), createTestItem({ metal: 'silver', purity: 999 })],
      rawLots: [
        createTestLot(),
        createTestLot({ description: 'Old gold', purity: 916, weightOnHand: '8.000' }),
      ],
    });

    expect(calculateGoldOnHand(stock)).toMatchObject({
      netWt: '117.500',
      fineWt: '115.930',
      holdings: [
        { purity: 999, netMilligrams: 100_000, fineWt: '99.900' },
        { purity: 916, netMilligrams: 17_500, fineWt: '16.030' },
      ],
    });
  });

  test.each([
    ['in_stock', '9.500'],
    ['reserved', '9.500'],
    ['in_transit', '9.500'],
    ['sold', '0.000'],
    ['damaged', '0.000'],
    ['missing', '0.000'],
  ] as const)('an item with status %s adds %s g', (status, expectedNetWt) => {
    const stock = summarizeRows({ items: [createTestItem({ status })] });

    expect(calculateGoldOnHand(stock).netWt).toBe(expectedNetWt);
  });

  test('covers only the selected branch', () => {
    const rows = {
      items: [createTestItem(), createTestItem({ branchId: SECOND_BRANCH_ID, grossWt: '3.500' })],
      rawLots: [createTestLot()],
    };

    expect(calculateGoldOnHand(summarizeRows(rows, SECOND_BRANCH_ID)).netWt).toBe('3.000');
  });
});

describe('ageing stock', () => {
  test('starts on day 181 and lists the oldest item first', () => {
    const stock = summarizeRows({
      items: [
        createTestItem({ name: '180 days', acquiredOn: '2026-07-15' }),
        createTestItem({ name: '181 days', acquiredOn: '2026-07-14' }),
        createTestItem({ name: '365 days', acquiredOn: '2026-01-11' }),
        createTestItem({ name: 'Sold', acquiredOn: '2026-01-11', status: 'sold' }),
      ],
    });

    const items = sortByAcquisitionDate(findAgeingItems(stock, TODAY));

    expect(items.map((item) => item.name)).toEqual(['365 days', '181 days']);
  });
});
