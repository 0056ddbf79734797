/** Changes to a cart's contents. Each returns a new cart. */
import { RuleError } from '@/domain/errors';
import { describeItemState, isItemSellable } from '@/domain/items';
import { MAX_SALE_LINES } from '@/domain/sales';
import type { Table } from '@/domain/table';
import type { Branch, Item, Sale } from '@/domain/types';
import type { Cart } from '@/stores/cart';

export interface SellingLocation {
  branchId: string;
  branches: Table<Branch>;
}

export function hasContents(cart: Cart): boolean {
  return cart.lines.length > 0 || cart.exchange !== null;
}

export function hasItem(cart: Cart, itemId: string): boolean {
  return cart.lines.some((line) => line.itemId === itemId);
}

/** Returns null if `cart` can sell `item`. */
export function findUnavailableError(
  cart: Cart,
  item: Item,
  { branchId, branches }: SellingLocation,
): RuleError | null {
  if (isItemSellable(item, branchId, cart.orderId)) return null;
  const isAtOtherBranch = isItemSellable(item, item.branchId, cart.orderId);
  const advice = isAtOtherBranch ? ' Switch to that branch, or transfer it here.' : '';
  return new RuleError('item_unavailable', describeItemState(item, branches) + advice);
}

/** Throws `duplicate_line`, `item_unavailable` or `too_many_lines`. */
export function addItem(cart: Cart, item: Item, location: SellingLocation): Cart {
  if (hasItem(cart, item.id)) {
    throw new RuleError('duplicate_line', `${item.name} is already in this sale.`);
  }
  const unavailableError = findUnavailableError(cart, item, location);
  if (unavailableError) throw unavailableError;
  if (cart.lines.length >= MAX_SALE_LINES) {
    throw new RuleError(
      'too_many_lines',
      `A sale holds at most ${MAX_SALE_LINES} pieces. Post this one, then start another.`,
    );
  }
  const { id: itemId, name, category } = item;
  return { ...cart, lines: [...cart.lines, { itemId, name, category }] };
}

/** The discount and the quote go with the last line, so that the next sale does not inherit them. */
export function removeItem(cart: Cart, itemId: string): Cart {
  const lines = cart.lines.filter((line) => line.itemId !== itemId);
  return lines.length > 0 ? { ...cart, lines } : { ...cart, lines, discount: '0', quote: null };
}

/** The order's estimate becomes the quote, so a different total today must be accepted. */
export function buildOrderCart(order: Sale): Cart {
  const { lines, exchange, discount, taxRatePct, taxBase, roundingStep } = order;
  return {
    customerId: order.customerId,
    orderId: order.id,
    lines: lines.map(({ itemId, name, category }) => ({ itemId, name, category })),
    exchange: exchange && {
      weight: exchange.weight,
      purity: exchange.purity,
      deductionPct: exchange.deductionPct,
    },
    discount,
    quote: { lines, exchange, discount, taxRatePct, taxBase, roundingStep },
  };
}
