import { router, useLocalSearchParams } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';

import { MissingRowScreen } from '@/components/History';
import { getBranchName } from '@/domain/replica';
import { calculateBalanceDue } from '@/domain/sales';
import type { Sale, Schemas } from '@/domain/types';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useRowLookup } from '@/hooks/useHistory';
import { useCurrentBranch, usePermission, useTable } from '@/hooks/useReplica';
import { useWorkspace } from '@/hooks/useWorkspace';
import { RecordPaymentSheet } from '@/screens/shared/Payments';
import { confirmAction, showToast } from '@/stores/feedback';

import { SaleLayout } from './SaleLayout';
import { VoidInvoiceSheet } from './VoidInvoiceSheet';

function InvoiceDetail({ invoice }: { invoice: Sale }): ReactElement {
  const workspace = useWorkspace();
  const canVoid = usePermission('administer') && invoice.status !== 'void';
  const [sheetName, setSheetName] = useState<'payment' | 'void' | null>(null);
  const closeSheet = (): void => setSheetName(null);
  const balance = calculateBalanceDue(invoice);

  async function recordPayment(payment: Schemas['PaymentInput']): Promise<void> {
    await workspace.submit('record_payment', { ...payment, saleId: invoice.id });
    showToast('Payment recorded');
  }

  return (
    <SaleLayout
      sale={invoice}
      menuActions={[
        canVoid && {
          label: 'Void invoice',
          description: 'Take the pieces back and refund what was paid',
          icon: Ban,
          isDestructive: true,
          onPress: () => setSheetName('void'),
        },
      ]}
      action={
        balance.gt(0)
          ? { variant: 'primary', label: 'Record payment', onPress: () => setSheetName('payment') }
          : {
              variant: 'secondary',
              label: 'New sale',
              icon: Plus,
              onPress: () => router.replace('/sales/new'),
            }
      }
    >
      {sheetName === 'payment' && (
        <RecordPaymentSheet
          balance={balance}
          balanceLabel="Balance due"
          onRecord={recordPayment}
          onClose={closeSheet}
        />
      )}
      {sheetName === 'void' && canVoid && (
        <VoidInvoiceSheet invoice={invoice} onClose={closeSheet} />
      )}
    </SaleLayout>
  );
}

function OrderDetail({ order }: { order: Sale }): ReactElement {
  const workspace = useWorkspace();
  const [branch, selectBranch] = useCurrentBranch();
  const orderBranchName = getBranchName(useTable('branches'), order.branchId);
  const isOpen = order.status === 'order';

  const [startInvoice] = useAsyncAction(async () => {
    if (order.branchId !== branch.id) {
      const isConfirmed = await confirmAction({
        title: `Switch to ${orderBranchName}?`,
        message: `This order's pieces are reserved there, and this phone sells from ${branch.name}.`,
        confirmLabel: 'Switch branch',
      });
      if (!isConfirmed) return;
      selectBranch(order.branchId);
    }
    router.push(`/sales/new?orderId=${order.id}`);
  });

  const [cancelOrder] = useAsyncAction(async () => {
    const isConfirmed = await confirmAction({
      title: 'Cancel this order?',
      message: 'Its pieces go back into stock, and anyone can sell them.',
      confirmLabel: 'Cancel order',
      cancelLabel: 'Keep order',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await workspace.submit('cancel_order', { saleId: order.id });
    showToast('Order cancelled');
  });

  return (
    <SaleLayout
      sale={order}
      menuActions={[
        isOpen && {
          label: 'Cancel order',
          description: 'Release its reserved pieces',
          icon: Ban,
          isDestructive: true,
          onPress: cancelOrder,
        },
      ]}
      action={isOpen ? { variant: 'primary', label: 'Make invoice', onPress: startInvoice } : null}
    />
  );
}

export function SaleScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const lookup = useRowLookup('sales', id);
  const sale = lookup.row;
  if (!sale) return <MissingRowScreen noun="Sale" lookup={lookup} />;
  return sale.kind === 'order' ? <OrderDetail order={sale} /> : <InvoiceDetail invoice={sale} />;
}
