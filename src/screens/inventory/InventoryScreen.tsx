import Big from 'big.js';
import { router } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Gem from 'lucide-react-native/icons/gem';
import Layers from 'lucide-react-native/icons/layers';
import Plus from 'lucide-react-native/icons/plus';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import { type ReactElement, useDeferredValue, useMemo } from 'react';

import { ActionMenu } from '@/components/ActionMenu';
import { IconButton } from '@/components/Button';
import { EmptyState, NoMatchState } from '@/components/EmptyState';
import { HistoryFooter } from '@/components/History';
import { ListScreen } from '@/components/ListScreen';
import { convertToGrams, WEIGHT_SCALE } from '@/domain/decimals';
import { searchItems } from '@/domain/itemSearch';
import type { Item } from '@/domain/types';
import { useFormatter } from '@/hooks/useFormatter';
import { useHasHistory } from '@/hooks/useHasHistory';
import { usePermission, useTable } from '@/hooks/useReplica';
import { PhotoUploadBanner } from '@/screens/items/PhotoUploadBanner';
import { ItemRow } from '@/screens/shared/ItemRow';

import {
  includesSoldItems,
  type InventoryCriteria,
  matchesFilters,
  NO_FILTERS,
} from './inventoryFilters';
import { InventoryToolbar } from './InventoryToolbar';
import { InventoryTotals } from './InventoryTotals';
import { useInventoryCriteria } from './useInventoryCriteria';
import { useInventoryRows } from './useInventoryRows';

const MILLIGRAMS_PER_KILOGRAM = 1_000_000;

function openAddItem(): void {
  router.push('/items/new');
}

function renderItemRow(item: Item): ReactElement {
  return <ItemRow item={item} onPress={() => router.push(`/items/${item.id}`)} />;
}

/** "1,248 in stock · 14.306 kg", for one branch or for all. */
function useStockLabel(branchId: string | null): string {
  const formatter = useFormatter();
  const table = useTable('items');
  return useMemo(() => {
    const filters = { ...NO_FILTERS, branchId, status: 'in_stock' } as const;
    const { items, grossMilligrams } = searchItems(table, '', (item) =>
      matchesFilters(item, filters),
    );
    const grams = convertToGrams(grossMilligrams);
    const weight =
      grossMilligrams < MILLIGRAMS_PER_KILOGRAM
        ? formatter.formatWeight(grams)
        : `${formatter.formatNumber(Big(grams).div(1000), WEIGHT_SCALE)}\u00a0kg`;
    return `${formatter.formatNumber(items.length)} in stock · ${weight}`;
  }, [table, branchId, formatter]);
}

function StockMenu(): ReactElement {
  const canManageStock = usePermission('manageStock');
  return (
    <ActionMenu
      title="Stock"
      actions={[
        canManageStock && {
          label: 'Transfers',
          description: 'Move pieces between branches',
          icon: ArrowLeftRight,
          onPress: () => router.push('/transfers'),
        },
        {
          label: 'Raw stock',
          description: 'Bullion, loose stones and supplies',
          icon: Layers,
          onPress: () => router.push('/lots'),
        },
        canManageStock && {
          label: 'Stock count',
          description: 'Scan the trays and see what is missing',
          icon: ScanBarcode,
          onPress: () => router.push('/counts'),
        },
        {
          label: 'Low stock',
          description: 'What is due for reordering',
          icon: TrendingDown,
          onPress: () => router.push('/low-stock'),
        },
      ]}
    />
  );
}

function FirstUseState(): ReactElement {
  const canAdd = usePermission('manageStock');
  return (
    <EmptyState
      icon={Gem}
      tone="gold"
      title="No pieces yet"
      message={
        canAdd
          ? "Add a piece with its weight, and it's priced at each day's rate."
          : 'Pieces appear here when the owner or stock staff add them.'
      }
      action={
        canAdd ? { label: 'Add your first piece', icon: Plus, onPress: openAddItem } : undefined
      }
    />
  );
}

interface NoRowsStateProps {
  criteria: InventoryCriteria;
  onChange: (criteria: InventoryCriteria) => void;
}

function NoRowsState({ criteria, onChange }: NoRowsStateProps): ReactElement {
  const items = useTable('items');
  const { query, filters } = criteria;
  const isSoldOut =
    query.trim() === '' &&
    filters.status === null &&
    items.getAll().some((item) => matchesFilters(item, filters));
  if (!isSoldOut)
    return <NoMatchState onClear={() => onChange({ query: '', filters: NO_FILTERS })} />;
  return (
    <EmptyState
      icon={ReceiptText}
      tone="gold"
      title="Sold out"
      message="Every piece here has been sold."
      action={{
        label: 'Show sold pieces',
        variant: 'secondary',
        onPress: () => onChange({ query, filters: { ...filters, status: 'sold' } }),
      }}
    />
  );
}

export function InventoryScreen(): ReactElement {
  const canAdd = usePermission('manageStock');
  const isFirstUse = useTable('items').size === 0;
  const [criteria, setCriteria] = useInventoryCriteria();
  // Typing stays responsive while the list catches up.
  const listedCriteria = useDeferredValue(criteria);
  const { items, grossMilligrams, history } = useInventoryRows(listedCriteria);
  const { branchId, status } = listedCriteria.filters;
  const includesSold = includesSoldItems(listedCriteria);
  const stockLabel = useStockLabel(branchId);
  const hasHistory = useHasHistory();
  return (
    <ListScreen
      isRoot
      title="Inventory"
      label={isFirstUse ? 'Finished pieces' : stockLabel}
      actions={
        <>
          <StockMenu />
          {canAdd && (
            <IconButton icon={Plus} label="Add piece" variant="primary" onPress={openAddItem} />
          )}
        </>
      }
      toolbar={!isFirstUse && <InventoryToolbar criteria={criteria} onChange={setCriteria} />}
      rows={items}
      renderRow={renderItemRow}
      scrollResetKey={JSON.stringify(listedCriteria)}
      listHeader={
        <>
          <PhotoUploadBanner />
          {items.length > 0 && (
            <InventoryTotals
              items={items}
              grossMilligrams={grossMilligrams}
              isUnsoldList={status === null && !includesSold}
            />
          )}
        </>
      }
      listFooter={
        hasHistory && includesSold && <HistoryFooter history={history} noun="sold pieces" />
      }
      emptyState={
        isFirstUse ? (
          <FirstUseState />
        ) : (
          <NoRowsState criteria={listedCriteria} onChange={setCriteria} />
        )
      }
    />
  );
}
