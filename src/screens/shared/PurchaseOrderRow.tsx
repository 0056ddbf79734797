import { router } from 'expo-router';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactElement } from 'react';

import { Badge, type BadgeProps } from '@/components/Badge';
import { IconTile } from '@/components/IconTile';
import { Row, type RowProps } from '@/components/Row';
import { isPurchaseOrderOpen, isPurchaseOrderOverdue } from '@/domain/purchasing';
import { isPending } from '@/domain/replica';
import type { PurchaseOrder } from '@/domain/types';
import { useFormatter } from '@/hooks/useFormatter';
import { useRow } from '@/hooks/useReplica';
import { useToday } from '@/hooks/useToday';

const STATUS_BADGES: Record<PurchaseOrder['status'], BadgeProps> = {
  draft: { label: 'Draft', tone: 'muted' },
  approved: { label: 'Approved', tone: 'accent' },
  part_received: { label: 'Part received', tone: 'warning' },
  received: { label: 'Received', tone: 'positive' },
  cancelled: { label: 'Cancelled', tone: 'muted' },
};

const SHORT_DATE = 'D\u00a0MMM';

export function PurchaseOrderStatusBadge({ order }: { order: PurchaseOrder }): ReactElement {
  return <Badge {...STATUS_BADGES[order.status]} isPending={isPending(order)} />;
}

export function formatPurchaseOrderNumber(order: PurchaseOrder): string {
  return order.number ?? 'Number pending';
}

/** A row that opens its purchase order. Any `Row` prop overrides the default. */
export function PurchaseOrderRow({
  order,
  ...overrides
}: { order: PurchaseOrder } & Partial<RowProps>): ReactElement {
  const formatter = useFormatter();
  const vendor = useRow('vendors', order.vendorId);
  const isOverdue = isPurchaseOrderOverdue(order, useToday());
  const dateText = isPurchaseOrderOpen(order)
    ? `due\u00a0${formatter.formatDate(order.expectedDate, SHORT_DATE)}`
    : formatter.formatDateTime(order.createdAt, SHORT_DATE);
  return (
    <Row
      title={vendor?.name ?? 'Vendor'}
      subtitle={`${formatPurchaseOrderNumber(order)} · ${dateText}`}
      leading={<IconTile icon={Truck} tone={isOverdue ? 'negative' : 'accent'} />}
      value={formatter.formatMoney(order.total, 0)}
      detail={
        isOverdue ? (
          <Badge label="Overdue" tone="negative" isPending={isPending(order)} />
        ) : (
          <PurchaseOrderStatusBadge order={order} />
        )
      }
      onPress={() => router.push(`/purchases/${order.id}`)}
      {...overrides}
    />
  );
}
