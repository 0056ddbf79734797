import { router } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Repeat2 from 'lucide-react-native/icons/repeat-2';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactElement, useState } from 'react';

import { Banner } from '@/components/Banner';
import { IconButton } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { RuleError } from '@/domain/errors';
import { createId, getShortReference } from '@/domain/ids';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useFormatter } from '@/hooks/useFormatter';
import { useCurrentBranch, useRow } from '@/hooks/useReplica';
import { useWorkspace } from '@/hooks/useWorkspace';
import { CustomerPickerSheet } from '@/screens/shared/CustomerPickerSheet';
import { EMPTY_CART, type SaleTerms } from '@/stores/cart';
import { confirmAction, showToast } from '@/stores/feedback';

import { CartActions } from './CartActions';
import { hasContents } from './cartEdits';
import { CartFooter } from './CartFooter';
import { CartLines } from './CartLines';
import { CustomerCard } from './CustomerCard';
import { DiscountSheet } from './DiscountSheet';
import { ExchangeSheet } from './ExchangeSheet';
import { ItemFinder } from './ItemFinder';
import { PaymentSheet } from './PaymentSheet';
import type { Allocation } from './tenders';
import { useCart } from './useCart';
import { useCartParams } from './useCartParams';

type SheetName = 'customer' | 'orderCustomer' | 'exchange' | 'discount' | 'payment';

export function NewSaleScreen(): ReactElement {
  const workspace = useWorkspace();
  const formatter = useFormatter();
  const [branch] = useCurrentBranch();
  const handle = useCart();
  useCartParams(handle);
  const { cart, pricedCart, updateCart } = handle;
  const customer = useRow('customers', cart.customerId);
  const linkedOrder = useRow('sales', cart.orderId);
  const openOrder = linkedOrder?.status === 'order' ? linkedOrder : undefined;
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  const closeSheet = (): void => setSheetName(null);
  const openExchange = (): void => setSheetName('exchange');

  const { checkout } = pricedCart;
  const acceptedCheckout =
    checkout instanceof RuleError || checkout?.previousTotal !== null ? null : checkout;
  // A change that arrives during payment closes the sheet, so that the footer can show it.
  if (sheetName === 'payment' && !acceptedCheckout) closeSheet();

  function openStoredSale(saleId: string, message: string): void {
    updateCart(EMPTY_CART);
    router.replace(`/sales/${saleId}`);
    showToast(message);
  }

  async function postInvoice(terms: SaleTerms, { payments, change }: Allocation): Promise<void> {
    const id = createId();
    await workspace.submit('post_invoice', {
      ...terms,
      id,
      branchId: branch.id,
      customerId: customer?.id ?? null,
      orderId: openOrder?.id ?? null,
      payments: payments.map((payment) => ({ ...payment, id: createId() })),
    });
    const changeText = change.gt(0) ? ` Give ${formatter.formatMoney(change)} change.` : '';
    openStoredSale(id, `Invoice posted.${changeText}`);
  }

  const [saveOrder, isSavingOrder] = useAsyncAction(async (customerId: string) => {
    if (!acceptedCheckout) return;
    const id = createId();
    const { terms } = acceptedCheckout;
    await workspace.submit('save_order', { ...terms, id, branchId: branch.id, customerId });
    openStoredSale(id, 'Order saved. Its pieces are reserved.');
  });

  const [clearCart] = useAsyncAction(async () => {
    const isConfirmed = await confirmAction({
      title: 'Clear this sale?',
      message: openOrder
        ? 'The order stays open, and its pieces stay reserved.'
        : 'Its pieces, customer, old gold and discount are taken off. Stock is not changed.',
      confirmLabel: 'Clear sale',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (isConfirmed) updateCart(EMPTY_CART);
  });

  function saveDraft(): void {
    handle.saveDraft();
    updateCart(EMPTY_CART);
    showToast('Saved as a draft. Find it in Sales.');
  }

  function requestOrder(): void {
    if (customer) saveOrder(customer.id);
    else setSheetName('orderCustomer');
  }

  function selectCustomer(customerId: string | null): void {
    updateCart({ customerId });
    if (customerId && sheetName === 'orderCustomer') saveOrder(customerId);
  }

  return (
    <Screen
      title="New sale"
      label={branch.name}
      actions={
        (hasContents(cart) || openOrder) && (
          <IconButton icon={Trash2} label="Clear sale" onPress={clearCart} />
        )
      }
      footer={
        <CartFooter
          handle={handle}
          onSaveOrder={openOrder ? undefined : requestOrder}
          isSavingOrder={isSavingOrder}
          onPost={() => setSheetName('payment')}
        />
      }
    >
      {openOrder && (
        <Banner
          tone="accent"
          icon={ClipboardList}
          title={`Order ${openOrder.number ?? getShortReference(openOrder.id)}`}
          message="at today's rate"
        />
      )}
      <CustomerCard customer={customer} onPress={() => setSheetName('customer')} />
      <ItemFinder handle={handle}>
        {hasContents(cart) ? (
          <>
            <CartLines handle={handle} onEditExchange={openExchange} />
            <CartActions
              cart={cart}
              onAddExchange={openExchange}
              onEditDiscount={() => setSheetName('discount')}
              onSaveDraft={saveDraft}
            />
          </>
        ) : (
          <EmptyState
            icon={ScanBarcode}
            title="Add the first piece"
            message="Scan its tag, or search for it."
            action={{
              label: 'Start with old gold',
              variant: 'link',
              icon: Repeat2,
              onPress: openExchange,
            }}
          />
        )}
      </ItemFinder>

      {(sheetName === 'customer' || sheetName === 'orderCustomer') && (
        <CustomerPickerSheet
          onSelect={selectCustomer}
          onSelectWalkIn={sheetName === 'customer' ? () => selectCustomer(null) : undefined}
          onClose={closeSheet}
        />
      )}
      {sheetName === 'exchange' && <ExchangeSheet handle={handle} onClose={closeSheet} />}
      {sheetName === 'discount' && <DiscountSheet handle={handle} onClose={closeSheet} />}
      {sheetName === 'payment' && acceptedCheckout && (
        <PaymentSheet
          total={acceptedCheckout.totals.total}
          customer={customer}
          onPost={(allocation) => postInvoice(acceptedCheckout.terms, allocation)}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
