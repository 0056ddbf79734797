import { useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useFormatter } from '@/hooks/useFormatter';
import { useRow } from '@/hooks/useReplica';
import { useLocalValue } from '@/hooks/useWorkspace';
import { type Cart, EMPTY_CART, SALE_DRAFTS } from '@/stores/cart';
import { confirmAction, showError, showToast } from '@/stores/feedback';

import { buildOrderCart, hasContents, hasItem } from './cartEdits';
import type { CartHandle } from './useCart';

type CartParams = Partial<Record<'itemId' | 'customerId' | 'orderId' | 'draftId', string>>;

/** Applies the route's parameters once. An open cart is added to or saved as a draft, never lost. */
export function useCartParams({ cart, addLine, updateCart, saveDraft }: CartHandle): void {
  const { itemId, customerId, orderId, draftId } = useLocalSearchParams<CartParams>();
  const formatter = useFormatter();
  const item = useRow('items', itemId);
  const customer = useRow('customers', customerId);
  const order = useRow('sales', orderId);
  const [drafts, setDrafts] = useLocalValue(SALE_DRAFTS);

  /** Resolves to whether the user let `nextCart` take the open cart's place. */
  async function replaceCart(nextCart: Cart): Promise<boolean> {
    if (hasContents(cart)) {
      const isConfirmed = await confirmAction({
        title: 'Another sale is open',
        message: `It has ${formatter.formatCount(cart.lines.length, 'piece')}. Save it as a draft to come back to it from Sales.`,
        confirmLabel: 'Save as draft and continue',
        cancelLabel: 'Stay on the open sale',
      });
      if (!isConfirmed) return false;
      saveDraft();
    }
    updateCart(nextCart);
    return true;
  }

  async function openDraft(): Promise<void> {
    const draft = drafts.find(({ id }) => id === draftId);
    if (draft && (await replaceCart(draft.cart))) {
      setDrafts((current) => current.filter(({ id }) => id !== draft.id));
    }
  }

  async function openOrder(): Promise<void> {
    if (order?.status !== 'order') showToast('This order is no longer open.', 'negative');
    else if (cart.orderId !== order.id || !hasContents(cart))
      await replaceCart(buildOrderCart(order));
  }

  async function openCustomerAndItem(): Promise<void> {
    const isOtherCustomer = customer !== undefined && customer.id !== cart.customerId;
    if (isOtherCustomer && !(await replaceCart({ ...EMPTY_CART, customerId: customer.id }))) return;
    if (!itemId || (!isOtherCustomer && hasItem(cart, itemId))) return;
    if (!item) showToast('This piece is no longer in stock.', 'negative');
    else if (addLine(item) && !isOtherCustomer && hasContents(cart)) {
      showToast('Added to the sale that was already open.');
    }
  }

  const applyParams = useEffectEvent(() => {
    if (draftId) return openDraft();
    return orderId ? openOrder() : openCustomerAndItem();
  });
  useEffect(() => {
    applyParams().catch(showError);
  }, [itemId, customerId, orderId, draftId]);
}
