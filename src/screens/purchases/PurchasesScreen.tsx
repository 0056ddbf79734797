import { router, useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Truck from 'lucide-react-native/icons/truck';
import { type ReactElement, useMemo, useState } from 'react';

import { IconButton } from '@/components/Button';
import { ChipRow, ChoiceChips } from '@/components/Chip';
import { EmptyState, NoMatchState } from '@/components/EmptyState';
import { AmountLine } from '@/components/Figures';
import { HistoryFooter } from '@/components/History';
import { ListScreen } from '@/components/ListScreen';
import { SearchField } from '@/components/SearchField';
import { sumDecimals } from '@/domain/decimals';
import { calculateVendorDues, isPurchaseOrderOpen } from '@/domain/purchasing';
import { useFormatter } from '@/hooks/useFormatter';
import { useHasHistory } from '@/hooks/useHasHistory';
import { useHistory } from '@/hooks/useHistory';
import { useTable } from '@/hooks/useReplica';
import { useToday } from '@/hooks/useToday';
import { PurchaseOrderRow } from '@/screens/shared/PurchaseOrderRow';

import { getOrderFilter, ORDER_FILTERS, searchOrders } from './orderSearch';

function openNewOrder(): void {
  router.push('/purchases/new');
}

function selectFilter(filter: string): void {
  router.setParams({ filter });
}

export function PurchasesScreen(): ReactElement {
  const formatter = useFormatter();
  const orders = useTable('purchaseOrders');
  const vendors = useTable('vendors');
  const today = useToday();
  const filter = getOrderFilter(useLocalSearchParams<{ filter?: string }>().filter);
  const [query, setQuery] = useState('');
  const history = useHistory('purchaseOrders', {}, orders.getAll());
  const rows = useMemo(() => {
    const filteredOrders = history.rows.filter((order) => filter.matches(order, today));
    return searchOrders(filteredOrders, vendors, query);
  }, [history.rows, filter, today, vendors, query]);
  const openCount = orders.getAll().filter(isPurchaseOrderOpen).length;
  const amountOwed = sumDecimals(Array.from(calculateVendorDues(orders).values()));
  const hasOrders = history.rows.length > 0;
  const mayHaveOlderOrders =
    useHasHistory() && vendors.getAll().some((vendor) => vendor.purchaseOrderCount > 0);

  function clearFilters(): void {
    setQuery('');
    selectFilter('all');
  }

  return (
    <ListScreen
      isRoot
      title="Purchases"
      label={hasOrders ? formatter.formatCount(openCount, 'open order') : 'Orders to vendors'}
      actions={
        <IconButton icon={Plus} label="New order" variant="primary" onPress={openNewOrder} />
      }
      toolbar={
        hasOrders && (
          <>
            <SearchField label="Vendor, number or goods" value={query} onChange={setQuery} />
            <ChipRow>
              <ChoiceChips options={ORDER_FILTERS} value={filter.value} onChange={selectFilter} />
            </ChipRow>
          </>
        )
      }
      listHeader={
        rows.length > 0 &&
        amountOwed.gt(0) && (
          <AmountLine label="Owed to all vendors" value={formatter.formatMoney(amountOwed, 0)} />
        )
      }
      scrollResetKey={`${filter.value} ${query}`}
      rows={rows}
      renderRow={(order) => <PurchaseOrderRow order={order} />}
      listFooter={
        mayHaveOlderOrders &&
        (filter.hasHistory || !hasOrders) && <HistoryFooter history={history} noun="orders" />
      }
      emptyState={
        hasOrders ? (
          <NoMatchState onClear={clearFilters} />
        ) : (
          <EmptyState
            icon={Truck}
            title={mayHaveOlderOrders ? 'No recent orders' : 'No purchase orders yet'}
            message="Order metal, stones or finished pieces, then receive them straight into stock."
            action={{ label: 'Create an order', onPress: openNewOrder }}
          />
        )
      }
    />
  );
}
