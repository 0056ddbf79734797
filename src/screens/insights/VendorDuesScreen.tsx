import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactElement, useMemo } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { LeadAmount } from '@/components/Figures';
import { ListScreen } from '@/components/ListScreen';
import { summarizeVendorDues } from '@/domain/insightsMoney';
import { calculateAmountOwed } from '@/domain/purchasing';
import { useFormatter } from '@/hooks/useFormatter';
import { useTable } from '@/hooks/useReplica';
import { formatPurchaseOrderNumber, PurchaseOrderRow } from '@/screens/shared/PurchaseOrderRow';

import { SummaryCard } from './SummaryCard';
import { useInsightsScope } from './useInsightsScope';

export function VendorDuesScreen(): ReactElement {
  const formatter = useFormatter();
  const { branchId, label } = useInsightsScope();
  const orders = useTable('purchaseOrders');
  const dues = useMemo(() => summarizeVendorDues(orders, branchId), [orders, branchId]);
  return (
    <ListScreen
      title="Vendor dues"
      label={label}
      listHeader={
        dues.vendorCount > 0 && (
          <SummaryCard
            label={`Owed to ${formatter.formatCount(dues.vendorCount, 'vendor')}`}
            caption="Goods received less payments, oldest order first"
          >
            <LeadAmount amount={dues.total} />
          </SummaryCard>
        )
      }
      rows={dues.orders}
      renderRow={(order) => (
        <PurchaseOrderRow
          order={order}
          // The default's "due" date is for the goods, and would read here as the payment's.
          subtitle={formatPurchaseOrderNumber(order)}
          value={formatter.formatMoney(calculateAmountOwed(order))}
          detail={`of ${formatter.formatMoney(order.receivedValue, 0)}`}
        />
      )}
      emptyState={
        <EmptyState
          icon={CircleCheck}
          tone="positive"
          title="Nothing owed"
          message="An order shows here from when its goods arrive until you have paid for them."
        />
      }
    />
  );
}
