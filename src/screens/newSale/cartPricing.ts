/** Prices a cart from the current rows. A cart is never posted at its quote. */
import Big from 'big.js';

import { captureRuleError, RuleError } from '@/domain/errors';
import { buildSaleLineInput, calculateSaleTotals, type SaleTotals } from '@/domain/pricing';
import { type DailyRates, FINE_GOLD_PURITY, requireRate } from '@/domain/rates';
import type { Table } from '@/domain/table';
import type { Business, Item, Schemas } from '@/domain/types';
import type { Cart, CartLine, SaleTerms } from '@/stores/cart';

import { findUnavailableError, type SellingLocation } from './cartEdits';

export interface PricingContext extends SellingLocation {
  business: Business;
  items: Table<Item>;
  rates: DailyRates;
}

export interface PricedLine extends CartLine {
  input: Schemas['SaleLineInput'] | RuleError;
}

export interface Checkout {
  terms: SaleTerms;
  totals: SaleTotals;
  /** The same contents at the prices that the user was shown. */
  quote: SaleTerms;
  /** The total of `quote`, or null if it equals the current total. */
  previousTotal: string | null;
}

export interface PricedCart {
  lines: PricedLine[];
  exchange: Schemas['ExchangeInput'] | RuleError | null;
  /** The first problem that blocks posting, or null while the cart has no lines. */
  checkout: Checkout | RuleError | null;
}

/** Throws `missing_rate`. */
export function requireFineGoldRate(rates: DailyRates): string {
  return requireRate(rates, { metal: 'gold', purity: FINE_GOLD_PURITY });
}

function priceLine(cart: Cart, line: CartLine, context: PricingContext): PricedLine['input'] {
  const item = context.items.get(line.itemId);
  if (!item) return new RuleError('item_unavailable', `${line.name} is no longer in stock.`);
  return (
    findUnavailableError(cart, item, context) ??
    captureRuleError(() => buildSaleLineInput(item, context.rates))
  );
}

/** What `quote` does not cover keeps its current price. */
function applyQuotedPrices(terms: SaleTerms, quote: SaleTerms): SaleTerms {
  const quotedLines = new Map(quote.lines.map((line) => [line.itemId, line]));
  return {
    ...quote,
    discount: terms.discount,
    lines: terms.lines.map((line) => quotedLines.get(line.itemId) ?? line),
    exchange: terms.exchange && {
      ...terms.exchange,
      fineGoldRatePerGram: (quote.exchange ?? terms.exchange).fineGoldRatePerGram,
    },
  };
}

/** Returns null for terms that come to a negative subtotal. */
function calculateQuotedTotal(quote: SaleTerms, scale: number): string | null {
  const totals = captureRuleError(() => calculateSaleTotals(quote, scale));
  return totals instanceof RuleError ? null : totals.total;
}

function unwrapResult<Value>(result: Value | RuleError): Value {
  if (result instanceof RuleError) throw result;
  return result;
}

function buildCheckout(
  cart: Cart,
  { lines, exchange }: Omit<PricedCart, 'checkout'>,
  { taxRatePct, taxBase, roundingStep, currencyScale }: Business,
): Checkout {
  const terms: SaleTerms = {
    lines: lines.map((line) => unwrapResult(line.input)),
    exchange: unwrapResult(exchange),
    discount: cart.discount,
    taxRatePct,
    taxBase,
    roundingStep,
  };
  const totals = calculateSaleTotals(terms, currencyScale);
  const quote = applyQuotedPrices(terms, cart.quote ?? terms);
  const quotedTotal = calculateQuotedTotal(quote, currencyScale);
  return quotedTotal === null || Big(quotedTotal).eq(totals.total)
    ? { terms, totals, quote: terms, previousTotal: null }
    : { terms, totals, quote, previousTotal: quotedTotal };
}

export function priceCart(cart: Cart, context: PricingContext): PricedCart {
  const lines = cart.lines.map((line) => ({ ...line, input: priceLine(cart, line, context) }));
  const exchange = captureRuleError(
    () =>
      cart.exchange && {
        ...cart.exchange,
        fineGoldRatePerGram: requireFineGoldRate(context.rates),
      },
  );
  const checkout =
    lines.length === 0
      ? null
      : captureRuleError(() => buildCheckout(cart, { lines, exchange }, context.business));
  return { lines, exchange, checkout };
}
