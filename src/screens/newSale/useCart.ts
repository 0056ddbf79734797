import { useEffect, useMemo } from 'react';

import { captureRuleError, RuleError } from '@/domain/errors';
import { createId } from '@/domain/ids';
import type { Item } from '@/domain/types';
import { useBusiness, useCurrentBranch, useTable } from '@/hooks/useReplica';
import { useTodayRates } from '@/hooks/useToday';
import { useLocalValue, useWorkspace } from '@/hooks/useWorkspace';
import { CART, type Cart, SALE_DRAFTS } from '@/stores/cart';
import { showToast } from '@/stores/feedback';

import { addItem, hasContents, removeItem } from './cartEdits';
import { priceCart, type PricedCart, type PricingContext } from './cartPricing';

export interface CartHandle {
  cart: Cart;
  pricedCart: PricedCart;
  context: PricingContext;
  /** Shows the reason for a refusal. Returns whether a line was added. */
  addLine: (item: Item) => boolean;
  removeLine: (itemId: string) => void;
  updateCart: (changes: Partial<Cart>) => void;
  /** Copies the cart to the drafts, and leaves it open. */
  saveDraft: () => void;
}

export interface CartSheetProps {
  handle: CartHandle;
  onClose: () => void;
}

function usePricingContext(): PricingContext {
  const business = useBusiness();
  const items = useTable('items');
  const branches = useTable('branches');
  const rates = useTodayRates();
  const [{ id: branchId }] = useCurrentBranch();
  return useMemo(
    () => ({ business, items, branches, rates, branchId }),
    [business, items, branches, rates, branchId],
  );
}

export function useCart(): CartHandle {
  const { engine, localValues } = useWorkspace();
  const [cart, setCart] = useLocalValue(CART);
  const [, setDrafts] = useLocalValue(SALE_DRAFTS);
  const context = usePricingContext();
  const pricedCart = useMemo(() => priceCart(cart, context), [cart, context]);

  // Stores each price when it is first shown, so that a change is noticed after a restart too.
  useEffect(() => {
    const { checkout } = pricedCart;
    if (!checkout || checkout instanceof RuleError) return;
    if (JSON.stringify(checkout.quote) === JSON.stringify(cart.quote)) return;
    setCart((current) => (current === cart ? { ...cart, quote: checkout.quote } : current));
  }, [cart, pricedCart, setCart]);

  function addLine(item: Item): boolean {
    // The camera can report two codes before the next render, so `cart` may be stale.
    const result = captureRuleError(() => addItem(localValues.getValue(CART), item, context));
    if (result instanceof RuleError) {
      showToast(result.message, result.code === 'duplicate_line' ? 'warning' : 'negative');
      return false;
    }
    setCart(() => result);
    return true;
  }

  function saveDraft(): void {
    const currentCart = localValues.getValue(CART);
    // A second tap can precede the next render, after the first has emptied the cart.
    if (!hasContents(currentCart)) return;
    const savedAt = new Date(engine.getCurrentTime()).toISOString();
    const draft = { id: createId(), savedAt, cart: currentCart };
    setDrafts((drafts) => [draft, ...drafts]);
  }

  return {
    cart,
    pricedCart,
    context,
    addLine,
    saveDraft,
    removeLine: (itemId) => setCart((current) => removeItem(current, itemId)),
    updateCart: (changes) => setCart((current) => ({ ...current, ...changes })),
  };
}
