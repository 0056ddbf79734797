/** Sales, takings and vendor dues. A null `branchId` covers all branches. */
import Big from 'big.js';

import { addDays } from './dates';
import { roundHalfUp, sumAmounts, sumDecimals } from './decimals';
import { listOptions, PAYMENT_METHOD_LABELS } from './labels';
import { calculateAmountOwed } from './purchasing';
import { calculateDailySales, type DailySales } from './sales';
import type { Table } from './table';
import type { Payment, PaymentMethod, PurchaseOrder, Sale } from './types';

export interface SalesPeriod {
  /** Oldest first, zero days included. */
  days: DailySales[];
  invoices: Sale[];
  total: Big;
  /** The change on the period before, in whole percent. Null if that period had no sales. */
  changePct: number | null;
}

/** Covers `dayCount` days, the last of which is `endDate`. */
export function calculateSalesPeriod(
  sales: Table<Sale>,
  endDate: string,
  dayCount: number,
  branchId: string | null,
): SalesPeriod {
  const length = dayCount * 2;
  const dates = Array.from({ length }, (_, index) => addDays(endDate, index + 1 - length));
  const bothPeriods = calculateDailySales(sales, dates, branchId);
  const days = bothPeriods.slice(dayCount);
  const total = sumDecimals(days.map((day) => day.value));
  const previousTotal = sumDecimals(bothPeriods.slice(0, dayCount).map((day) => day.value));
  const changePct = previousTotal.eq(0)
    ? null
    : Number(roundHalfUp(total.minus(previousTotal).times(100).div(previousTotal), 0));
  return { days, invoices: days.flatMap((day) => day.invoices), total, changePct };
}

export interface CategorySales {
  category: string;
  itemCount: number;
  /** The sum of its lines. A discount belongs to a whole invoice, so it is not subtracted. */
  value: Big;
}

/** Highest value first. */
export function rankCategories(invoices: readonly Sale[]): CategorySales[] {
  const amountsByCategory = new Map<string, string[]>();
  for (const { lines } of invoices) {
    for (const { category, lineTotal } of lines) {
      const amounts = amountsByCategory.get(category);
      if (amounts) amounts.push(lineTotal);
      else amountsByCategory.set(category, [lineTotal]);
    }
  }
  return Array.from(amountsByCategory, ([category, amounts]) => ({
    category,
    itemCount: amounts.length,
    value: sumAmounts(amounts),
  })).sort((left, right) => right.value.cmp(left.value));
}

export interface SalePayment extends Payment {
  sale: Sale;
}

export interface Takings {
  /** Newest first. */
  payments: SalePayment[];
  total: Big;
  /** Every method, unused ones included. */
  methods: { method: PaymentMethod; total: Big }[];
}

export function sumPayments(payments: readonly Payment[]): Big {
  return sumDecimals(payments.map((payment) => payment.amount));
}

/** Counts every payment and refund dated `date`, whatever the date or status of its invoice. */
export function calculateTakings(
  sales: Table<Sale>,
  date: string,
  branchId: string | null,
): Takings {
  const payments: SalePayment[] = [];
  for (const sale of sales.getAll()) {
    if (branchId !== null && sale.branchId !== branchId) continue;
    for (const payment of sale.payments) {
      if (payment.businessDate === date) payments.push({ ...payment, sale });
    }
  }
  payments.sort((left, right) => (left.at < right.at ? 1 : -1));
  const methods = listOptions(PAYMENT_METHOD_LABELS).map(({ value: method }) => ({
    method,
    total: sumPayments(payments.filter((payment) => payment.method === method)),
  }));
  return { payments, total: sumDecimals(methods.map(({ total }) => total)), methods };
}

export interface VendorDues {
  /** The orders with an amount owed, oldest first. */
  orders: PurchaseOrder[];
  vendorCount: number;
  total: Big;
}

export function summarizeVendorDues(
  purchaseOrders: Table<PurchaseOrder>,
  branchId: string | null,
): VendorDues {
  const orders = purchaseOrders
    .getAll()
    .filter((order) => branchId === null || order.branchId === branchId)
    .filter((order) => calculateAmountOwed(order).gt(0))
    .sort((left, right) => (left.createdAt < right.createdAt ? -1 : 1));
  return {
    orders,
    vendorCount: new Set(orders.map((order) => order.vendorId)).size,
    total: sumDecimals(orders.map(calculateAmountOwed)),
  };
}
