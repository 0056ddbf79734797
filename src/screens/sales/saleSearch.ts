/** Search over keys that are computed once per sale, newest sale first. */
import { getShortReference } from '@/domain/ids';
import { createSortedIndex } from '@/domain/sortedIndex';
import type { Table } from '@/domain/table';
import type { Sale } from '@/domain/types';

export type SaleFilter = 'all' | 'due' | 'paid' | 'orders' | 'drafts' | 'void';

export const SALE_FILTER_LABELS: Record<SaleFilter, string> = {
  all: 'All',
  due: 'Balance due',
  paid: 'Paid',
  orders: 'Open orders',
  drafts: 'Drafts',
  void: 'Void',
};

const PREDICATES: Record<SaleFilter, (sale: Sale) => boolean> = {
  all: () => true,
  due: ({ kind, status }) => kind === 'invoice' && (status === 'posted' || status === 'part_paid'),
  paid: ({ status }) => status === 'paid',
  orders: ({ status }) => status === 'order',
  drafts: () => false,
  void: ({ status }) => status === 'void',
};

export interface SaleCriteria {
  query: string;
  filter: SaleFilter;
  /** Null covers all branches. */
  branchId: string | null;
}

const getEntries = createSortedIndex((sale: Sale) => ({
  sale,
  sortKey: sale.createdAt + sale.id,
  searchKey: [sale.number, getShortReference(sale.id), sale.buyer?.name, sale.buyer?.phone]
    .join('\n')
    .toLowerCase(),
}));

/** Matches as the server's history does: `query` is part of the number, reference, name or phone. */
export function searchSales(sales: Table<Sale>, { query, filter, branchId }: SaleCriteria): Sale[] {
  const term = query.trim().toLowerCase();
  const predicate = PREDICATES[filter];
  return getEntries(sales)
    .filter(
      ({ sale, searchKey }) =>
        predicate(sale) &&
        (branchId === null || sale.branchId === branchId) &&
        searchKey.includes(term),
    )
    .map((entry) => entry.sale);
}

/** The device holds every open sale, so only closed ones can be in the server's history. */
export function hasOlderSales(filter: SaleFilter): boolean {
  return filter === 'all' || filter === 'paid' || filter === 'void';
}
