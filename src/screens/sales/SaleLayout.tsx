import { router } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Share from 'lucide-react-native/icons/share';
import type { PropsWithChildren, ReactElement } from 'react';

import { ActionMenu, type MenuAction } from '@/components/ActionMenu';
import { Banner } from '@/components/Banner';
import { Button, ButtonRow, type ButtonProps } from '@/components/Button';
import { Card, RowGroup, Section } from '@/components/Card';
import { AmountLine } from '@/components/Figures';
import { Screen } from '@/components/Screen';
import { SPACING } from '@/constants/theme';
import { getShortReference } from '@/domain/ids';
import { getBranchName } from '@/domain/replica';
import type { Sale } from '@/domain/types';
import { useFormatter } from '@/hooks/useFormatter';
import { usePermission, useRow, useTable } from '@/hooks/useReplica';
import { useShareInvoice } from '@/screens/invoicePdf/useShareInvoice';
import { PaymentRow } from '@/screens/shared/Payments';

import { describeExchange } from './exchangeText';
import { SaleLinesCard } from './SaleLinesCard';
import { SaleSummaryCard } from './SaleSummaryCard';

function ReviewNotice({ sale }: { sale: Sale }): ReactElement {
  const canReview = usePermission('administer');
  const reviewCase = useTable('reviewCases')
    .getAll()
    .find(({ saleId, resolution }) => saleId === sale.id && !resolution);
  return (
    <Banner
      tone="warning"
      title="Needs review."
      message={canReview ? reviewCase?.message : 'It is saved, and the owner will check it.'}
      onPress={canReview ? () => router.push('/review') : undefined}
    />
  );
}

/** Leads from an order to its invoice, or back. */
function RelatedSaleLink({ sale }: { sale: Sale }): ReactElement | null {
  const relatedId = sale.invoiceId ?? sale.orderId;
  const number = useRow('sales', relatedId)?.number;
  if (!relatedId) return null;
  return (
    <Banner
      tone="accent"
      icon={sale.invoiceId ? ReceiptText : ClipboardList}
      title={`${sale.invoiceId ? 'Invoiced as' : 'From order'} ${number ?? getShortReference(relatedId)}`}
      onPress={() => router.push(`/sales/${relatedId}`)}
    />
  );
}

interface SaleLayoutProps extends PropsWithChildren {
  sale: Sale;
  menuActions: readonly (MenuAction | false)[];
  /** Pinned beside Share PDF, which is the primary button unless this one is. */
  action: (ButtonProps & { variant: 'primary' | 'secondary' }) | null;
}

/** What an invoice's and an order's screens share. */
export function SaleLayout({ sale, menuActions, action, children }: SaleLayoutProps): ReactElement {
  const formatter = useFormatter();
  const branches = useTable('branches');
  const [shareInvoice, isSharing] = useShareInvoice(sale);
  const noun = sale.kind === 'order' ? 'Order' : 'Invoice';
  const reference = getShortReference(sale.id);
  const share: ButtonProps = {
    label: 'Share PDF',
    icon: Share,
    isLoading: isSharing,
    onPress: shareInvoice,
  };
  const [secondary, primary] = action?.variant === 'primary' ? [share, action] : [action, share];
  return (
    <Screen
      title={sale.number ?? 'Number pending'}
      label={
        sale.number
          ? `${noun} · ${formatter.formatDateTime(sale.createdAt, 'D MMM, HH:mm')}`
          : `Ref ${reference}`
      }
      actions={<ActionMenu title={`${noun} ${sale.number ?? reference}`} actions={menuActions} />}
      footer={
        <ButtonRow>
          {secondary && <Button {...secondary} variant="secondary" />}
          <Button {...primary} />
        </ButtonRow>
      }
    >
      {sale.needsReview && <ReviewNotice sale={sale} />}
      <SaleSummaryCard sale={sale} />
      <RelatedSaleLink sale={sale} />
      <SaleLinesCard sale={sale} />
      {sale.payments.length > 0 && (
        <Section title="Payments">
          <RowGroup>
            {sale.payments.map((payment) => (
              <PaymentRow key={payment.id} payment={payment} />
            ))}
          </RowGroup>
        </Section>
      )}
      <Section title="Details">
        <Card style={{ gap: SPACING.inline }}>
          {sale.exchange && (
            <AmountLine label="Old gold" value={describeExchange(sale.exchange, formatter)} />
          )}
          <AmountLine
            label={sale.kind === 'order' ? 'Taken by' : 'Sold by'}
            value={sale.memberName}
          />
          <AmountLine label="Branch" value={getBranchName(branches, sale.branchId)} />
          <AmountLine label="Date" value={formatter.formatDateTime(sale.createdAt)} />
          <AmountLine label="Reference" value={reference} />
        </Card>
      </Section>
      {children}
    </Screen>
  );
}
