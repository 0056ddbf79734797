import { router, useLocalSearchParams } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Plus from 'lucide-react-native/icons/plus';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { type ComponentProps, type ReactElement, useDeferredValue, useMemo, useState } from 'react';

import { Banner } from '@/components/Banner';
import { IconButton } from '@/components/Button';
import { ChipRow, ChoiceChips, FilterChip } from '@/components/Chip';
import { EmptyState, NoMatchState } from '@/components/EmptyState';
import { HistoryFooter } from '@/components/History';
import { ListScreen } from '@/components/ListScreen';
import { SearchField } from '@/components/SearchField';
import { listOptions } from '@/domain/labels';
import { calculateDailySales } from '@/domain/sales';
import { useFormatter } from '@/hooks/useFormatter';
import { useHasHistory } from '@/hooks/useHasHistory';
import { useHistory } from '@/hooks/useHistory';
import { useActiveBranches, useRow, useTable } from '@/hooks/useReplica';
import { useToday } from '@/hooks/useToday';
import { useLocalValue } from '@/hooks/useWorkspace';
import { SaleRow } from '@/screens/shared/SaleRow';
import { CART, SALE_DRAFTS, type SaleDraft } from '@/stores/cart';

import { DraftRow } from './DraftRow';
import {
  hasOlderSales,
  SALE_FILTER_LABELS,
  type SaleCriteria,
  type SaleFilter,
  searchSales,
} from './saleSearch';

const NO_CRITERIA: SaleCriteria = { query: '', filter: 'all', branchId: null };
const FILTER_OPTIONS = listOptions(SALE_FILTER_LABELS);

function openNewSale(): void {
  router.push('/sales/new');
}

const EMPTY_STATES: Partial<Record<SaleFilter, ComponentProps<typeof EmptyState>>> = {
  all: {
    icon: ReceiptText,
    title: 'No sales yet',
    message:
      'Your invoices, orders and drafts will be listed here. Scan a piece to make the first.',
    action: { label: 'Start a sale', onPress: openNewSale },
  },
  due: {
    icon: CircleCheck,
    tone: 'positive',
    title: 'Nothing is due',
    message: 'Every invoice has been paid in full.',
  },
  orders: {
    icon: ClipboardList,
    title: 'No open orders',
    message: 'Save a sale as an order to reserve its pieces for a customer.',
  },
  drafts: {
    icon: Bookmark,
    title: 'No drafts',
    message: 'Save a sale as a draft to finish it later on this phone.',
  },
};

/** A draft belongs to this device and not to a branch, so the branch filter leaves it in. */
function useMatchingDrafts({ query, filter }: SaleCriteria): SaleDraft[] {
  const [drafts] = useLocalValue(SALE_DRAFTS);
  const customers = useTable('customers');
  return useMemo(() => {
    if (filter !== 'all' && filter !== 'drafts') return [];
    const term = query.trim().toLowerCase();
    return drafts.filter(({ cart }) => {
      const customer = customers.get(cart.customerId);
      return [customer?.name, customer?.phone].join('\n').toLowerCase().includes(term);
    });
  }, [drafts, customers, query, filter]);
}

/** Names the filtered branch, whose chip may be scrolled out of view. */
function useHeaderLabel(branchId: string | null): string {
  const formatter = useFormatter();
  const branch = useRow('branches', branchId);
  const sales = useTable('sales');
  const today = useToday();
  const [dailySales] = useMemo(
    () => calculateDailySales(sales, [today], branchId),
    [sales, today, branchId],
  );
  const invoiceCount = dailySales?.invoices.length ?? 0;
  if (invoiceCount === 0) return branch?.name ?? 'Invoices and orders';
  const countText = `${formatter.formatCount(invoiceCount, 'invoice')} today`;
  return branch ? `${branch.name} · ${countText}` : countText;
}

/** The status and the branch are route parameters, so that other screens can link to a filter. */
function useSaleCriteria(): [SaleCriteria, (changes: Partial<SaleCriteria>) => void] {
  const params = useLocalSearchParams<{ filter?: string; branchId?: string }>();
  const [query, setQuery] = useState('');
  const filter = FILTER_OPTIONS.find(({ value }) => value === params.filter)?.value ?? 'all';
  const branchId = useActiveBranches().find(({ id }) => id === params.branchId)?.id ?? null;
  const criteria = useMemo(() => ({ query, filter, branchId }), [query, filter, branchId]);

  function updateCriteria(changes: Partial<SaleCriteria>): void {
    if (changes.query !== undefined) setQuery(changes.query);
    if (changes.filter !== undefined) router.setParams({ filter: changes.filter });
    if (changes.branchId !== undefined) router.setParams({ branchId: changes.branchId ?? '' });
  }

  return [criteria, updateCriteria];
}

export function SalesScreen(): ReactElement {
  const formatter = useFormatter();
  const sales = useTable('sales');
  const branches = useActiveBranches();
  const [cart] = useLocalValue(CART);
  const [typedCriteria, updateCriteria] = useSaleCriteria();
  const criteria = useDeferredValue(typedCriteria);
  const { filter, branchId } = criteria;
  const search = criteria.query.trim();

  const drafts = useMatchingDrafts(criteria);
  const recentSales = useMemo(() => searchSales(sales, criteria), [sales, criteria]);
  const history = useHistory(
    'sales',
    {
      search: search || undefined,
      branchId: branchId ?? undefined,
      status: filter === 'paid' || filter === 'void' ? filter : undefined,
    },
    recentSales,
  );
  const hasHistory = useHasHistory() && hasOlderSales(filter);
  const matchingSales = hasHistory ? history.rows : recentSales;
  const rows = useMemo(() => [...drafts, ...matchingSales], [drafts, matchingSales]);
  const emptyState = search === '' ? EMPTY_STATES[filter] : undefined;

  return (
    <ListScreen
      isRoot
      title="Sales"
      label={useHeaderLabel(branchId)}
      actions={<IconButton icon={Plus} label="New sale" variant="primary" onPress={openNewSale} />}
      toolbar={
        <>
          <SearchField
            label="Number, reference or customer"
            value={typedCriteria.query}
            onChange={(query) => updateCriteria({ query })}
          />
          <ChipRow>
            <ChoiceChips
              options={FILTER_OPTIONS}
              value={typedCriteria.filter}
              onChange={(value) => updateCriteria({ filter: value })}
            />
            {branches.length > 1 && (
              <FilterChip
                label="Branch"
                allLabel="All branches"
                options={branches.map(({ id, name }) => ({ value: id, label: name }))}
                value={typedCriteria.branchId}
                onChange={(value) => updateCriteria({ branchId: value })}
              />
            )}
          </ChipRow>
        </>
      }
      listHeader={
        cart.lines.length > 0 && (
          <Banner
            tone="accent"
            icon={ShoppingBag}
            title="Continue the open sale"
            message={`· ${formatter.formatCount(cart.lines.length, 'piece')}`}
            onPress={openNewSale}
          />
        )
      }
      rows={rows}
      scrollResetKey={JSON.stringify(criteria)}
      renderRow={(row) => ('cart' in row ? <DraftRow draft={row} /> : <SaleRow sale={row} />)}
      emptyState={
        emptyState ? (
          <EmptyState {...emptyState} />
        ) : (
          <NoMatchState onClear={() => updateCriteria(NO_CRITERIA)} />
        )
      }
      listFooter={hasHistory && <HistoryFooter history={history} noun="sales" />}
    />
  );
}
