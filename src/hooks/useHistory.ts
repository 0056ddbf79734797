/** Rows older than the working set, which are read from the server. */
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { paths } from '@/domain/api.generated';
import type { RowByCollection } from '@/domain/types';
import { type ApiClient, readResponse } from '@/services/apiClient';

import { useRow } from './useReplica';
import { useIsOnline, useWorkspace } from './useWorkspace';

interface PathByCollection {
  sales: '/history/sales';
  items: '/history/items';
  lotMovements: '/history/lot-movements';
  countSessions: '/history/counts';
  metalRates: '/history/rates';
  purchaseOrders: '/history/purchase-orders';
}

type HistoryCollection = keyof PathByCollection;
type QueryByCollection = {
  [Name in HistoryCollection]: NonNullable<
    paths[PathByCollection[Name]]['get']['parameters']['query']
  >;
};

interface HistoryPage<Row> {
  rows: Row[];
  nextAfter: string | null;
}

const READERS: {
  [Name in HistoryCollection]: (
    api: ApiClient,
    query: QueryByCollection[Name],
  ) => Promise<HistoryPage<RowByCollection[Name]>>;
} = {
  sales: (api, query) => readResponse(api.GET('/history/sales', { params: { query } })),
  items: (api, query) => readResponse(api.GET('/history/items', { params: { query } })),
  lotMovements: (api, query) =>
    readResponse(api.GET('/history/lot-movements', { params: { query } })),
  countSessions: (api, query) => readResponse(api.GET('/history/counts', { params: { query } })),
  metalRates: (api, query) => readResponse(api.GET('/history/rates', { params: { query } })),
  purchaseOrders: (api, query) =>
    readResponse(api.GET('/history/purchase-orders', { params: { query } })),
};

export type HistoryStatus = 'available' | 'loading' | 'offline' | 'failed' | 'complete';

export interface History<Row> {
  /** `recentRows`, then the older rows loaded so far. */
  rows: readonly Row[];
  status: HistoryStatus;
  loadOlder: () => void;
}

/** Extends a list from the replica with older rows, a page at a time, when the user asks. */
export function useHistory<Name extends HistoryCollection>(
  collection: Name,
  query: QueryByCollection[Name],
  recentRows: readonly RowByCollection[Name][],
): History<RowByCollection[Name]> {
  const { api, engine, options } = useWorkspace();
  const isOnline = useIsOnline();
  const isHeld = (id: string): boolean =>
    Boolean(engine.store.getState().replica?.[collection].get(id));

  const { data, isFetching, isError, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: ['history', options.memberId, collection, query],
    enabled: false,
    initialPageParam: null as string | null,
    queryFn: async ({ pageParam }) => {
      // The newest pages may hold only rows that the replica has too.
      let page: HistoryPage<RowByCollection[Name]> = { rows: [], nextAfter: pageParam };
      do {
        const { rows, nextAfter } = await READERS[collection](api, {
          ...query,
          after: page.nextAfter,
        });
        page = { rows: rows.filter((row) => !isHeld(row.id)), nextAfter };
      } while (page.rows.length === 0 && page.nextAfter !== null);
      return page;
    },
    getNextPageParam: (page) => page.nextAfter,
  });

  const rows = useMemo(() => {
    if (!data) return recentRows;
    const recentIds = new Set(recentRows.map((row) => row.id));
    const olderRows = data.pages
      .flatMap((page) => page.rows)
      .filter((row) => !recentIds.has(row.id));
    return [...recentRows, ...olderRows];
  }, [recentRows, data]);

  function getStatus(): HistoryStatus {
    if (data && !hasNextPage) return 'complete';
    if (!isOnline) return 'offline';
    if (isFetching) return 'loading';
    return isError ? 'failed' : 'available';
  }

  return { rows, status: getStatus(), loadOlder: () => void fetchNextPage() };
}

export interface RowLookup<Row> {
  row: Row | undefined;
  /** Why there is no row. */
  status: 'loading' | 'offline' | 'failed' | 'not_found';
  retry: () => void;
}

/** Reads a row from the replica, or from the server if it is too old to be there. */
export function useRowLookup<Name extends 'sales' | 'items' | 'countSessions' | 'purchaseOrders'>(
  collection: Name,
  id: string,
): RowLookup<RowByCollection[Name]> {
  const { api, options } = useWorkspace();
  const isOnline = useIsOnline();
  const heldRow = useRow(collection, id);
  const { data, isError, refetch } = useQuery({
    queryKey: ['row', options.memberId, collection, id],
    enabled: !heldRow && isOnline,
    queryFn: () => READERS[collection](api, { id }),
  });

  function getStatus(): RowLookup<never>['status'] {
    if (data) return 'not_found';
    if (!isOnline) return 'offline';
    return isError ? 'failed' : 'loading';
  }

  return { row: heldRow ?? data?.rows[0], status: getStatus(), retry: () => void refetch() };
}
