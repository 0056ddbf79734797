/** The open cart and the saved drafts. They stay on this device and reserve nothing. */
import type { Schemas } from '@/domain/types';
import type { LocalValue } from '@/offline/localValues';

/** Everything from which a sale's amounts are calculated. */
export type SaleTerms = Pick<
  Schemas['PostInvoice'],
  'lines' | 'exchange' | 'discount' | 'taxRatePct' | 'taxBase' | 'roundingStep'
>;

/** It keeps the item's name, so that the line can still be shown after the item is deleted. */
export type CartLine = Pick<Schemas['SaleLineInput'], 'itemId' | 'name' | 'category'>;

export type CartExchange = Omit<Schemas['ExchangeInput'], 'fineGoldRatePerGram'>;

export interface Cart {
  customerId: string | null;
  /** The order that posting this cart closes. */
  orderId: string | null;
  lines: CartLine[];
  exchange: CartExchange | null;
  discount: string;
  /** The prices that the user was shown, kept until the user accepts a change to them. */
  quote: SaleTerms | null;
}

export interface SaleDraft {
  id: string;
  savedAt: string;
  cart: Cart;
}

export const EMPTY_CART: Cart = {
  customerId: null,
  orderId: null,
  lines: [],
  exchange: null,
  discount: '0',
  quote: null,
};

export const CART: LocalValue<Cart> = { name: 'cart', defaultValue: EMPTY_CART };

/** Newest first. */
export const SALE_DRAFTS: LocalValue<SaleDraft[]> = { name: 'saleDrafts', defaultValue: [] };
