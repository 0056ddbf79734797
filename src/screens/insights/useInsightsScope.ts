import { router, useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';

import { type StockOnHand, summarizeStock } from '@/domain/insightsStock';
import { useRow, useTable } from '@/hooks/useReplica';

type DetailScreen = 'sales' | 'stock-value' | 'gold' | 'holding' | 'ageing' | 'dues' | 'takings';

export interface InsightsScope {
  /** Null covers all branches. */
  branchId: string | null;
  label: string;
  /** Opens the list behind a figure, for the same branch. */
  openDetail: (screen: DetailScreen, params?: Record<string, string | number>) => void;
}

/** The branch is a route parameter, so each list covers the same rows as the figure that opened it. */
export function useInsightsScope(): InsightsScope {
  const branch = useRow('branches', useLocalSearchParams<{ branchId?: string }>().branchId);
  return {
    branchId: branch?.id ?? null,
    label: branch?.name ?? 'All branches',
    openDetail: (screen, params) =>
      router.push({
        pathname: `/insights/${screen}`,
        params: branch ? { ...params, branchId: branch.id } : params,
      }),
  };
}

export function useStockOnHand(branchId: string | null): StockOnHand {
  const items = useTable('items');
  const lots = useTable('rawLots');
  return useMemo(() => summarizeStock(items, lots, branchId), [items, lots, branchId]);
}
