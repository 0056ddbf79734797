import { type ReactElement, useMemo } from 'react';

import { RowGroup, Section } from '@/components/Card';
import { calculateDailySales } from '@/domain/sales';
import { useTable } from '@/hooks/useReplica';
import { useToday } from '@/hooks/useToday';
import { SaleRow } from '@/screens/shared/SaleRow';

const ROW_COUNT = 3;

export function LatestInvoices({ branchId }: { branchId: string }): ReactElement | null {
  const sales = useTable('sales');
  const today = useToday();
  const invoices = useMemo(
    () =>
      calculateDailySales(sales, [today], branchId)
        .flatMap((day) => day.invoices)
        .sort((left, right) => Date.parse(right.createdAt) - Date.parse(left.createdAt))
        .slice(0, ROW_COUNT),
    [sales, today, branchId],
  );
  if (invoices.length === 0) return null;
  return (
    <Section title="Latest invoices">
      <RowGroup>
        {invoices.map((invoice) => (
          <SaleRow key={invoice.id} sale={invoice} />
        ))}
      </RowGroup>
    </Section>
  );
}
