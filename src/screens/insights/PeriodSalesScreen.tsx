import { useLocalSearchParams } from 'expo-router';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { type ReactElement, useMemo } from 'react';
import { z } from 'zod';

import { EmptyState } from '@/components/EmptyState';
import { LeadAmount } from '@/components/Figures';
import { ListScreen } from '@/components/ListScreen';
import { addDays } from '@/domain/dates';
import { sumAmounts } from '@/domain/decimals';
import { calculateSalesPeriod } from '@/domain/insightsMoney';
import { calculateSalesValue } from '@/domain/sales';
import type { Sale } from '@/domain/types';
import { useFormatter } from '@/hooks/useFormatter';
import { useTable } from '@/hooks/useReplica';
import { useToday } from '@/hooks/useToday';
import { SaleRow } from '@/screens/shared/SaleRow';

import { SummaryCard } from './SummaryCard';
import { useInsightsScope } from './useInsightsScope';

const PARAMS_SCHEMA = z.object({
  dayCount: z.coerce.number().int().min(1).max(30).catch(7),
  endDate: z.iso.date().optional().catch(undefined),
  category: z.string().optional().catch(undefined),
});

function listLineTotals(invoice: Sale, category: string): string[] {
  return invoice.lines.filter((line) => line.category === category).map((line) => line.lineTotal);
}

/** The invoices behind a period, a day or a category. Each row shows its share of that figure. */
export function PeriodSalesScreen(): ReactElement {
  const formatter = useFormatter();
  const { branchId, label } = useInsightsScope();
  const sales = useTable('sales');
  const today = useToday();
  const { dayCount, endDate = today, category } = PARAMS_SCHEMA.parse(useLocalSearchParams());
  const { invoices, total } = useMemo(() => {
    const period = calculateSalesPeriod(sales, endDate, dayCount, branchId);
    const sorted = period.invoices.sort((left, right) =>
      left.createdAt < right.createdAt ? 1 : -1,
    );
    if (category === undefined) return { invoices: sorted, total: period.total };
    return {
      invoices: sorted.filter(({ lines }) => lines.some((line) => line.category === category)),
      total: sumAmounts(sorted.flatMap((invoice) => listLineTotals(invoice, category))),
    };
  }, [sales, endDate, dayCount, branchId, category]);
  const periodText =
    dayCount === 1
      ? formatter.formatDate(endDate, 'dddd D MMM')
      : [addDays(endDate, 1 - dayCount), endDate]
          .map((date) => formatter.formatDate(date, 'D MMM'))
          .join(' to ');
  const basis = category === undefined ? 'after discounts, before tax' : 'before discounts and tax';
  return (
    <ListScreen
      title={category ?? 'Sales'}
      label={label}
      listHeader={
        <SummaryCard
          label={periodText}
          caption={`${formatter.formatCount(invoices.length, 'invoice')}, ${basis}`}
        >
          <LeadAmount amount={total} />
        </SummaryCard>
      }
      rows={invoices}
      renderRow={(invoice) => (
        <SaleRow
          sale={invoice}
          value={formatter.formatMoney(
            category === undefined
              ? calculateSalesValue(invoice)
              : sumAmounts(listLineTotals(invoice, category)),
          )}
        />
      )}
      emptyState={
        <EmptyState
          icon={ReceiptText}
          title="No sales"
          message="Go back and choose another day or branch. Void invoices aren't counted."
        />
      }
    />
  );
}
