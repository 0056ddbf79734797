import { router, useLocalSearchParams } from 'expo-router';
import Banknote from 'lucide-react-native/icons/banknote';
import { type ReactElement, useMemo } from 'react';

import { ChipRow, ChoiceChips } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { LeadAmount } from '@/components/Figures';
import { ListScreen } from '@/components/ListScreen';
import { calculateTakings, sumPayments } from '@/domain/insightsMoney';
import { useFormatter } from '@/hooks/useFormatter';
import { useTable } from '@/hooks/useReplica';
import { useToday } from '@/hooks/useToday';
import { PAYMENT_METHOD_OPTIONS, PaymentRow } from '@/screens/shared/Payments';
import { getBuyerName } from '@/screens/shared/SaleRow';

import { SummaryCard } from './SummaryCard';
import { useInsightsScope } from './useInsightsScope';

const METHOD_OPTIONS = [{ value: 'all', label: 'All' }, ...PAYMENT_METHOD_OPTIONS];

export function TakingsScreen(): ReactElement {
  const formatter = useFormatter();
  const { branchId, label } = useInsightsScope();
  const params = useLocalSearchParams<{ method?: string }>();
  const method = PAYMENT_METHOD_OPTIONS.find(({ value }) => value === params.method)?.value;
  const sales = useTable('sales');
  const today = useToday();
  const payments = useMemo(
    () =>
      calculateTakings(sales, today, branchId).payments.filter(
        (payment) => method === undefined || payment.method === method,
      ),
    [sales, today, branchId, method],
  );
  return (
    <ListScreen
      title="Takings"
      label={label}
      toolbar={
        <ChipRow>
          <ChoiceChips
            options={METHOD_OPTIONS}
            value={method ?? 'all'}
            onChange={(value) => router.setParams({ method: value })}
          />
        </ChipRow>
      }
      listHeader={
        <SummaryCard
          label={formatter.formatDate(today, 'dddd D MMM')}
          caption="Payments less refunds made today, on invoices of any date"
        >
          <LeadAmount amount={sumPayments(payments)} />
        </SummaryCard>
      }
      rows={payments}
      renderRow={(payment) => (
        <PaymentRow
          payment={payment}
          subtitle={`${getBuyerName(payment.sale)} · ${payment.sale.number ?? 'Number pending'}`}
          detail={formatter.formatDateTime(payment.at, 'HH:mm')}
          onPress={() => router.push(`/sales/${payment.sale.id}`)}
        />
      )}
      emptyState={
        <EmptyState
          icon={Banknote}
          title="Nothing taken yet"
          message="Payments show here as soon as they are recorded on an invoice."
        />
      }
    />
  );
}
