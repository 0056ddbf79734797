import Big from 'big.js';
import { router } from 'expo-router';
import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Divider, MainCard } from '@/components/Card';
import { LeadAmount, ProgressBar } from '@/components/Figures';
import { Avatar, IconTile } from '@/components/IconTile';
import { Row } from '@/components/Row';
import { HStack, VStack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { SPACING } from '@/constants/theme';
import type { Formatter } from '@/domain/formatter';
import { calculateBalanceDue, isStandingInvoice } from '@/domain/sales';
import type { Sale } from '@/domain/types';
import { useFormatter } from '@/hooks/useFormatter';
import { useRow } from '@/hooks/useReplica';
import { getBuyerName, SaleStatusBadge } from '@/screens/shared/SaleRow';

function describeStatus(sale: Sale, formatter: Formatter): string {
  if (sale.kind === 'order') {
    if (sale.status === 'void') return 'Its pieces are no longer reserved.';
    return sale.status === 'order'
      ? "Pieces are reserved. The invoice is priced at that day's rate."
      : `At the rates of ${formatter.formatDate(sale.businessDate, 'D MMM')}`;
  }
  if (sale.status === 'void') return `Reason: ${sale.voidReason ?? ''}`;
  if (sale.status === 'paid') return 'Paid in full';
  return `${formatter.formatMoney(sale.paid)} paid of ${formatter.formatMoney(sale.total)}`;
}

export function SaleSummaryCard({ sale }: { sale: Sale }): ReactElement {
  const formatter = useFormatter();
  const customer = useRow('customers', sale.customerId);
  const balance = calculateBalanceDue(sale);
  const totalLabel = sale.kind === 'order' ? 'Estimate' : 'Invoice total';
  const paidFraction = balance.gt(0) ? Big(sale.paid).div(sale.total).toNumber() : 1;
  return (
    <MainCard style={styles.card}>
      <VStack gap={0}>
        <HStack justify="space-between">
          <Text variant="label">{balance.gt(0) ? 'Balance due' : totalLabel}</Text>
          <SaleStatusBadge sale={sale} />
        </HStack>
        <LeadAmount
          amount={balance.gt(0) ? balance : sale.total}
          color={sale.status === 'void' ? 'muted' : 'text'}
        />
      </VStack>
      {isStandingInvoice(sale) && <ProgressBar fraction={paidFraction} label="Paid so far" />}
      <Text variant="caption">{describeStatus(sale, formatter)}</Text>
      <VStack gap={2}>
        <Divider />
        <Row
          isFlush
          title={getBuyerName(sale)}
          subtitle={sale.buyer?.phone ?? undefined}
          leading={
            sale.buyer ? (
              <Avatar name={sale.buyer.name} />
            ) : (
              <IconTile icon={Footprints} tone="muted" />
            )
          }
          onPress={customer && (() => router.push(`/customers/${customer.id}`))}
        />
      </VStack>
    </MainCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.inline, paddingBottom: 6 },
});
