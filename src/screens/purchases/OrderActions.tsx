import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import PackageCheck from 'lucide-react-native/icons/package-check';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { ActionMenu } from '@/components/ActionMenu';
import { Button, ButtonRow } from '@/components/Button';
import { navigateBack } from '@/components/ScreenHeader';
import { calculateAmountOwed, isPurchaseOrderReceivable } from '@/domain/purchasing';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { usePermission } from '@/hooks/useReplica';
import { useWorkspace } from '@/hooks/useWorkspace';
import { RecordPaymentSheet } from '@/screens/shared/Payments';
import { confirmAction, showToast } from '@/stores/feedback';

import type { OrderProps } from './withOrder';

const FINAL_ACTIONS = {
  delete_purchase_order: {
    title: 'Delete this draft?',
    message: "Its lines will be removed. This can't be undone.",
    confirmLabel: 'Delete draft',
    successMessage: 'Draft deleted',
  },
  cancel_purchase_order: {
    title: 'Cancel this order?',
    message: 'It stays in the list as cancelled, and nothing can be received on it.',
    confirmLabel: 'Cancel order',
    successMessage: 'Order cancelled',
  },
  close_purchase_order: {
    title: 'Close this order short?',
    message: 'The goods still due can no longer be received. You owe only for what arrived.',
    confirmLabel: 'Close short',
    successMessage: 'Order closed short',
  },
};

export function OrderMenu({ order: { id, status } }: OrderProps): ReactElement {
  const workspace = useWorkspace();
  const isOwner = usePermission('administer');
  const [runAction] = useAsyncAction(async (type: keyof typeof FINAL_ACTIONS) => {
    const { successMessage, ...confirmation } = FINAL_ACTIONS[type];
    if (!(await confirmAction({ ...confirmation, cancelLabel: 'Keep it', isDestructive: true }))) {
      return;
    }
    await workspace.submit(type, { id });
    showToast(successMessage);
    if (type === 'delete_purchase_order') navigateBack();
  });
  return (
    <ActionMenu
      title="Purchase order"
      actions={[
        isOwner &&
          status === 'part_received' && {
            label: 'Close short',
            description: "The rest isn't coming",
            icon: PackageCheck,
            onPress: () => runAction('close_purchase_order'),
          },
        isOwner &&
          (status === 'draft' || status === 'approved') && {
            label: 'Cancel order',
            description: 'Keeps a record of it',
            icon: Ban,
            isDestructive: true,
            onPress: () => runAction('cancel_purchase_order'),
          },
        status === 'draft' && {
          label: 'Delete draft',
          description: 'Leaves no record',
          icon: Trash,
          isDestructive: true,
          onPress: () => runAction('delete_purchase_order'),
        },
      ]}
    />
  );
}

export function DraftButtons({ order: { id } }: OrderProps): ReactElement {
  const workspace = useWorkspace();
  const isOwner = usePermission('administer');
  const [approveOrder, isApproving] = useAsyncAction(async () => {
    await workspace.submit('approve_purchase_order', { id });
    showToast('Order approved');
  });
  return (
    <ButtonRow>
      <Button
        label="Edit"
        variant="secondary"
        onPress={() => router.push(`/purchases/${id}/edit`)}
      />
      {isOwner && (
        <Button label="Approve" icon={Check} isLoading={isApproving} onPress={approveOrder} />
      )}
    </ButtonRow>
  );
}

export function ReceiveAndPayButtons({
  order,
  canPay,
  onPay,
}: OrderProps & { canPay: boolean; onPay: () => void }): ReactElement {
  if (!isPurchaseOrderReceivable(order)) return <Button label="Record payment" onPress={onPay} />;
  return (
    <ButtonRow>
      {canPay && <Button label="Pay" variant="secondary" onPress={onPay} />}
      <Button label="Receive goods" onPress={() => router.push(`/purchases/${order.id}/receive`)} />
    </ButtonRow>
  );
}

export function VendorPaymentSheet({
  order,
  onClose,
}: OrderProps & { onClose: () => void }): ReactElement {
  const workspace = useWorkspace();
  return (
    <RecordPaymentSheet
      balance={calculateAmountOwed(order)}
      balanceLabel="Amount owed"
      onRecord={async (payment) => {
        await workspace.submit('record_vendor_payment', { ...payment, purchaseOrderId: order.id });
        showToast('Payment recorded');
      }}
      onClose={onClose}
    />
  );
}
