import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useMemo } from 'react';

import { Stat } from '@/components/Figures';
import { MissingRowScreen } from '@/components/History';
import { parseDate } from '@/domain/dates';
import { summarizeNames } from '@/domain/labels';
import { calculateBalanceDue, isStandingInvoice } from '@/domain/sales';
import type { Sale } from '@/domain/types';
import { useFormatter } from '@/hooks/useFormatter';
import { useHistory } from '@/hooks/useHistory';
import { useRow, useTable } from '@/hooks/useReplica';
import { useToday } from '@/hooks/useToday';
import { ContactDetailScreen, sortNewestFirst } from '@/screens/contacts/ContactDetailScreen';
import { CUSTOMER_KIND } from '@/screens/contacts/contactKinds';
import { SaleRow } from '@/screens/shared/SaleRow';

export function CustomerScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const formatter = useFormatter();
  const today = useToday();
  const customer = useRow('customers', id);
  const sales = useTable('sales');
  const recentSales = useMemo(
    () => sortNewestFirst(sales.getAll().filter((sale) => sale.customerId === id)),
    [sales, id],
  );
  const history = useHistory('sales', { customerId: id }, recentSales);
  if (!customer) return <MissingRowScreen noun="Customer" />;

  function formatSaleDate({ businessDate }: Sale, earlierYearTemplate: string): string {
    const isThisYear = parseDate(businessDate).isSame(parseDate(today), 'year');
    return formatter.formatDate(businessDate, isThisYear ? 'D\u00a0MMM' : earlierYearTemplate);
  }

  const unpaidCount = recentSales.filter((sale) => calculateBalanceDue(sale).gt(0)).length;
  const lastInvoice = history.rows.find(isStandingInvoice);
  return (
    <ContactDetailScreen
      kind={CUSTOMER_KIND}
      contact={customer}
      stats={
        <>
          <Stat label="Sales" value={formatter.formatNumber(customer.saleCount)} />
          <Stat
            label="Unpaid"
            value={formatter.formatNumber(unpaidCount)}
            color={unpaidCount > 0 ? 'negative' : 'text'}
          />
          <Stat
            label="Last sale"
            value={lastInvoice ? formatSaleDate(lastInvoice, 'MMM YYYY') : '—'}
          />
        </>
      }
      historyTitle="Purchase history"
      history={history}
      renderDocument={(sale) => (
        <SaleRow
          sale={sale}
          title={summarizeNames(sale.lines.map((line) => line.name))}
          subtitle={`${sale.number ?? 'Number pending'} · ${formatSaleDate(sale, 'D\u00a0MMM\u00a0YYYY')}`}
        />
      )}
      mainAction={{ label: 'New sale', onPress: () => router.push(`/sales/new?customerId=${id}`) }}
    />
  );
}
