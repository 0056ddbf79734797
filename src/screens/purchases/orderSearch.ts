import { getShortReference } from '@/domain/ids';
import { splitSearchTerms } from '@/domain/itemSearch';
import {
  calculateAmountOwed,
  isPurchaseOrderOpen,
  isPurchaseOrderOverdue,
} from '@/domain/purchasing';
import type { Table } from '@/domain/table';
import type { PurchaseOrder, Vendor } from '@/domain/types';

export interface OrderFilter {
  value: string;
  label: string;
  matches: (order: PurchaseOrder, today: string) => boolean;
  /** Only closed orders leave the replica, so other filters have no older rows to load. */
  hasHistory?: boolean;
}

function createStatusFilter(status: PurchaseOrder['status'], label: string): OrderFilter {
  return { value: status, label, matches: (order) => order.status === status };
}

const ALL_ORDERS: OrderFilter = {
  value: 'all',
  label: 'All',
  matches: () => true,
  hasHistory: true,
};

export const ORDER_FILTERS: readonly OrderFilter[] = [
  ALL_ORDERS,
  { value: 'open', label: 'Open', matches: isPurchaseOrderOpen },
  { value: 'overdue', label: 'Overdue', matches: isPurchaseOrderOverdue },
  { value: 'unpaid', label: 'To pay', matches: (order) => calculateAmountOwed(order).gt(0) },
  createStatusFilter('draft', 'Draft'),
  createStatusFilter('approved', 'Approved'),
  createStatusFilter('part_received', 'Part received'),
  { ...createStatusFilter('received', 'Received'), hasHistory: true },
  { ...createStatusFilter('cancelled', 'Cancelled'), hasHistory: true },
];

export function getOrderFilter(value: string | undefined): OrderFilter {
  return ORDER_FILTERS.find((filter) => filter.value === value) ?? ALL_ORDERS;
}

/** Every word of `query` must occur in the number, the vendor's name or a line. Newest first. */
export function searchOrders(
  orders: readonly PurchaseOrder[],
  vendors: Table<Vendor>,
  query: string,
): PurchaseOrder[] {
  const terms = splitSearchTerms(query);
  const getSearchKey = (order: PurchaseOrder): string =>
    [
      order.number ?? getShortReference(order.id),
      vendors.get(order.vendorId)?.name,
      ...order.lines.map((line) => line.description),
    ]
      .join(' ')
      .toLowerCase();
  return orders
    .filter((order) => terms.every((term) => getSearchKey(order).includes(term)))
    .sort((left, right) => (left.createdAt < right.createdAt ? 1 : -1));
}
