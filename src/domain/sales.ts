/** Figures read from sales. Void invoices are left out of sales and balances. */
import Big from 'big.js';

import { sumAmounts } from './decimals';
import { filterByChunk, memoizeByReference, type Table } from './table';
import type { Sale } from './types';

/** The server's limit on the lines of an order or an invoice. */
export const MAX_SALE_LINES = 200;

export function isStandingInvoice(sale: Sale): boolean {
  return sale.kind === 'invoice' && sale.status !== 'void';
}

export function calculateBalanceDue(sale: Sale): Big {
  return isStandingInvoice(sale) ? Big(sale.total).minus(sale.paid) : Big(0);
}

/** Lines minus discount, before tax: old gold is a way of paying. */
function sumSalesValues(sales: readonly Sale[]): Big {
  const amounts: string[] = [];
  for (const { subtotal, exchange } of sales) {
    amounts.push(subtotal);
    if (exchange) amounts.push(exchange.value);
  }
  return sumAmounts(amounts);
}

export function calculateSalesValue(sale: Sale): Big {
  return sumSalesValues([sale]);
}

export function deriveInvoiceStatus(invoice: Pick<Sale, 'total' | 'paid'>): Sale['status'] {
  if (Big(invoice.paid).gte(invoice.total)) return 'paid';
  return Big(invoice.paid).gt(0) ? 'part_paid' : 'posted';
}

const listUnpaidInvoices = filterByChunk(
  (sale: Sale) => sale.status === 'posted' || sale.status === 'part_paid',
);

/** Customers with nothing due have no entry. */
export const calculateCustomerBalances = memoizeByReference(
  (sales: Table<Sale>): ReadonlyMap<string, Big> => {
    const balances = new Map<string, Big>();
    for (const sale of listUnpaidInvoices(sales)) {
      if (sale.kind !== 'invoice' || !sale.customerId) continue;
      balances.set(
        sale.customerId,
        calculateBalanceDue(sale).plus(balances.get(sale.customerId) ?? 0),
      );
    }
    return balances;
  },
);

export interface DailySales {
  date: string;
  invoices: Sale[];
  value: Big;
}

/** One entry per date, zero days included. A null `branchId` covers all branches. */
export function calculateDailySales(
  sales: Table<Sale>,
  dates: readonly string[],
  branchId: string | null,
): DailySales[] {
  const invoicesByDate = new Map(dates.map((date): [string, Sale[]] => [date, []]));
  for (const sale of sales.getAll()) {
    if (isStandingInvoice(sale) && (branchId === null || sale.branchId === branchId)) {
      invoicesByDate.get(sale.businessDate)?.push(sale);
    }
  }
  return Array.from(invoicesByDate, ([date, invoices]) => ({
    date,
    invoices,
    value: sumSalesValues(invoices),
  }));
}
