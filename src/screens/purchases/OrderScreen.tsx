import Big from 'big.js';
import { router } from 'expo-router';
import Hourglass from 'lucide-react-native/icons/hourglass';
import PackageOpen from 'lucide-react-native/icons/package-open';
import { type ReactElement, useState } from 'react';

import { Banner } from '@/components/Banner';
import { Divider, MainCard } from '@/components/Card';
import { LeadAmount, ProgressBar } from '@/components/Figures';
import { Avatar } from '@/components/IconTile';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { HStack, VStack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { countDaysBetween } from '@/domain/dates';
import {
  calculateAmountOwed,
  isPurchaseOrderOpen,
  isPurchaseOrderOverdue,
  isPurchaseOrderReceivable,
} from '@/domain/purchasing';
import { useFormatter } from '@/hooks/useFormatter';
import { usePermission, useRow } from '@/hooks/useReplica';
import { useToday } from '@/hooks/useToday';
import {
  formatPurchaseOrderNumber,
  PurchaseOrderStatusBadge,
} from '@/screens/shared/PurchaseOrderRow';

import { DraftButtons, OrderMenu, ReceiveAndPayButtons, VendorPaymentSheet } from './OrderActions';
import { DetailsSection, LinesSection, PaymentsSection, ReceiptsSection } from './OrderSections';
import { useReceiptDraft } from './useReceiptDraft';
import { type OrderProps, withOrder } from './withOrder';

/** Leads with the amount owed once goods have arrived, and with the order's total before that. */
function OrderCard({ order }: OrderProps): ReactElement {
  const formatter = useFormatter();
  const vendorName = useRow('vendors', order.vendorId)?.name ?? 'Vendor';
  const hasReceivedValue = Big(order.receivedValue).gt(0);

  function getCaption(): string {
    if (hasReceivedValue) {
      return `${formatter.formatMoney(order.paid)} paid of ${formatter.formatMoney(order.receivedValue)} received`;
    }
    if (!isPurchaseOrderOpen(order)) return 'Nothing is owed';
    return `Expected ${formatter.formatDate(order.expectedDate, 'dddd D MMM')}`;
  }

  return (
    <MainCard style={{ paddingBottom: 4, gap: 4 }}>
      <HStack justify="space-between">
        <Text variant="label">{hasReceivedValue ? 'Amount owed' : 'Order total'}</Text>
        <PurchaseOrderStatusBadge order={order} />
      </HStack>
      <LeadAmount amount={hasReceivedValue ? calculateAmountOwed(order) : order.total} />
      <VStack gap={8} style={{ marginBottom: 8 }}>
        {hasReceivedValue && (
          <ProgressBar
            label="Paid"
            fraction={Big(order.paid).div(order.receivedValue).toNumber()}
          />
        )}
        <Text variant="caption">{getCaption()}</Text>
      </VStack>
      <Divider />
      <Row
        isFlush
        title={vendorName}
        leading={<Avatar name={vendorName} />}
        onPress={() => router.push(`/vendors/${order.vendorId}`)}
      />
    </MainCard>
  );
}

function OrderNotices({ order }: OrderProps): ReactElement {
  const formatter = useFormatter();
  const today = useToday();
  const isOwner = usePermission('administer');
  const { entries, rejectedReceipt } = useReceiptDraft(order);
  const unreceivedCount = entries.length + (rejectedReceipt?.itemCount ?? 0);
  const overdueDayCount = countDaysBetween(order.expectedDate, today);
  return (
    <>
      {isPurchaseOrderOverdue(order, today) && (
        <Banner
          tone="negative"
          title={`Overdue by ${formatter.formatCount(overdueDayCount, 'day')}.`}
          message={`Expected ${formatter.formatDate(order.expectedDate, 'D\u00a0MMM')}.`}
        />
      )}
      {order.status === 'draft' && (
        <Banner
          tone="accent"
          icon={Hourglass}
          message={
            isOwner ? 'Approve it before receiving goods.' : 'Waiting for the owner to approve it.'
          }
        />
      )}
      {unreceivedCount > 0 && (
        <Banner
          tone="warning"
          icon={PackageOpen}
          title={`${formatter.formatCount(unreceivedCount, 'piece')} entered,`}
          message="not in stock yet."
          onPress={() => router.push(`/purchases/${order.id}/receive`)}
        />
      )}
    </>
  );
}

function OrderDetail({ order }: OrderProps): ReactElement {
  const formatter = useFormatter();
  const canPay = usePermission('administer') && calculateAmountOwed(order).gt(0);
  const [isPaying, setIsPaying] = useState(false);

  function renderFooter(): ReactElement | undefined {
    if (order.status === 'draft') return <DraftButtons order={order} />;
    if (!canPay && !isPurchaseOrderReceivable(order)) return undefined;
    return <ReceiveAndPayButtons order={order} canPay={canPay} onPay={() => setIsPaying(true)} />;
  }

  return (
    <Screen
      title={formatPurchaseOrderNumber(order)}
      label={`Raised ${formatter.formatDateTime(order.createdAt, 'D MMM YYYY')}`}
      actions={<OrderMenu order={order} />}
      footer={renderFooter()}
    >
      <OrderNotices order={order} />
      <OrderCard order={order} />
      <LinesSection order={order} />
      <ReceiptsSection order={order} />
      <PaymentsSection order={order} />
      <DetailsSection order={order} />
      {isPaying && <VendorPaymentSheet order={order} onClose={() => setIsPaying(false)} />}
    </Screen>
  );
}

export const OrderScreen = withOrder(OrderDetail);
