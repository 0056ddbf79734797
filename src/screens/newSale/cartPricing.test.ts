import { getDailyRates } from '@/domain/rates';
import { getBusiness } from '@/domain/replica';
import type { Item } from '@/domain/types';
import { type Cart, EMPTY_CART } from '@/stores/cart';
import {
  BRANCH_ID,
  createTestBusiness,
  createTestItem,
  createTestRate,
  createTestReplica,
  type TestRows,
  TODAY,
} from '@/testing/builders';

import { addItem } from './cartEdits';
import { type Checkout, priceCart, type PricingContext } from './cartPricing';

const ring = createTestItem();
const chain = createTestItem({ sku: 'CH-00001', name: 'Rope chain' });
const RAISED_RATE = { metalRates: [createTestRate({ ratePerGram: '6100' })] };

function createContext(rows: TestRows = {}): PricingContext {
  const replica = createTestReplica({ items: [ring, chain], ...rows });
  return {
    business: getBusiness(replica),
    items: replica.items,
    branches: replica.branches,
    rates: getDailyRates(replica.metalRates, TODAY),
    branchId: BRANCH_ID,
  };
}

function createQuotedCart(items: Item[]): Cart {
  const context = createContext({ items });
  const cart = items.reduce((result, item) => addItem(result, item, context), EMPTY_CART);
  return { ...cart, quote: (priceCart(cart, context).checkout as Checkout).quote };
}

test.each([
  ['the rate', RAISED_RATE, '64581.00'],
  ['the tax rate', { businesses: [createTestBusiness({ taxRatePct: '5' })] }, '64837.50'],
  ['the rounding', { businesses: [createTestBusiness({ roundingStep: '1' })] }, '63603.00'],
  ['the making charge', { items: [{ ...ring, makingValue: '600' }] }, '64581.00'],
])('a change of %s gives both totals', (_cause, rows, total) => {
  const { checkout } = priceCart(createQuotedCart([ring]), createContext(rows));

  expect(checkout).toMatchObject({ previousTotal: '63602.50', totals: { total } });
});

test('adding an item does not hide a rate change that has not been accepted', () => {
  const context = createContext(RAISED_RATE);
  const cart = addItem(createQuotedCart([ring]), chain, context);

  expect(priceCart(cart, context).checkout).toMatchObject({
    previousTotal: '128183.50',
    totals: { total: '129162.00' },
  });
});

test("the user's own discount is not a price change", () => {
  const cart = { ...createQuotedCart([ring]), discount: '750' };

  expect(priceCart(cart, createContext()).checkout).toMatchObject({
    previousTotal: null,
    totals: { total: '62830.00' },
  });
});

test('a deleted item keeps its line and blocks the checkout', () => {
  const { checkout } = priceCart(createQuotedCart([ring]), createContext({ items: [] }));

  expect(checkout).toMatchObject({ message: 'Lotus ring is no longer in stock.' });
});

test('old gold needs the 24K rate', () => {
  const exchange = { weight: '8', purity: 916, deductionPct: '2' };

  const { checkout } = priceCart({ ...createQuotedCart([ring]), exchange }, createContext());

  expect(checkout).toMatchObject({ message: "Set today's rate for 24K gold" });
});

test('a cart takes 200 lines and refuses the next', () => {
  const cart = createQuotedCart(Array.from({ length: 200 }, () => createTestItem()));

  expect(() => addItem(cart, ring, createContext())).toThrow('A sale holds at most 200 pieces.');
});
