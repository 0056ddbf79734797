import { router } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';

import { Badge, type BadgeProps } from '@/components/Badge';
import { IconTile } from '@/components/IconTile';
import { Row, type RowProps } from '@/components/Row';
import { isPending } from '@/domain/replica';
import type { Sale } from '@/domain/types';
import { useFormatter } from '@/hooks/useFormatter';

const INVOICE_BADGES: Record<Sale['status'], BadgeProps> = {
  order: { label: 'Order', tone: 'accent' },
  posted: { label: 'Unpaid', tone: 'negative' },
  part_paid: { label: 'Part paid', tone: 'warning' },
  paid: { label: 'Paid', tone: 'positive' },
  void: { label: 'VOID', tone: 'alert' },
};

const ORDER_BADGES: Record<Sale['status'], BadgeProps> = {
  ...INVOICE_BADGES,
  posted: { label: 'Invoiced', tone: 'muted' },
  void: { label: 'Cancelled', tone: 'muted' },
};

export function SaleStatusBadge({ sale }: { sale: Sale }): ReactElement {
  const badges = sale.kind === 'order' ? ORDER_BADGES : INVOICE_BADGES;
  return <Badge {...badges[sale.status]} isPending={isPending(sale)} />;
}

export function getBuyerName(sale: Sale): string {
  return sale.buyer?.name ?? 'Walk-in';
}

/** A row that opens its sale. Any `Row` prop overrides the default. */
export function SaleRow({ sale, ...overrides }: { sale: Sale } & Partial<RowProps>): ReactElement {
  const formatter = useFormatter();
  return (
    <Row
      title={getBuyerName(sale)}
      subtitle={`${sale.number ?? 'Number pending'} · ${formatter.formatDateTime(sale.createdAt, 'D\u00a0MMM')}`}
      leading={<IconTile icon={sale.kind === 'order' ? ClipboardList : ReceiptText} />}
      value={formatter.formatMoney(sale.total)}
      detail={
        sale.needsReview ? (
          <Badge label="Needs review" tone="warning" />
        ) : (
          <SaleStatusBadge sale={sale} />
        )
      }
      onPress={() => router.push(`/sales/${sale.id}`)}
      {...overrides}
    />
  );
}
