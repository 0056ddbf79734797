/** The figures on Home that no other screen needs. */
import { convertToGrams, convertToMilligrams } from '@/domain/decimals';
import { deriveByChunk, filterByChunk, type Table } from '@/domain/table';
import type { Item, Sale } from '@/domain/types';
import { listTransfers } from '@/screens/transfers/transfers';

interface StockTotal {
  itemCount: number;
  milligrams: number;
}

const sumStockByChunk = deriveByChunk((items: Item[]) => {
  const totalsByBranch = new Map<string, StockTotal>();
  for (const { status, branchId, grossWt, stoneWt } of items) {
    if (status !== 'in_stock') continue;
    const total = totalsByBranch.get(branchId) ?? { itemCount: 0, milligrams: 0 };
    total.itemCount += 1;
    total.milligrams += convertToMilligrams(grossWt) - convertToMilligrams(stoneWt);
    totalsByBranch.set(branchId, total);
  }
  return totalsByBranch;
});

export function calculateBranchStock(
  items: Table<Item>,
  branchId: string,
): { itemCount: number; netWt: string } {
  const totals = sumStockByChunk(items).flatMap((byBranch) => byBranch.get(branchId) ?? []);
  return {
    itemCount: totals.reduce((sum, total) => sum + total.itemCount, 0),
    netWt: convertToGrams(totals.reduce((sum, total) => sum + total.milligrams, 0)),
  };
}

export function calculateNetWeightSold(invoices: readonly Sale[]): string {
  const lines = invoices.flatMap((invoice) => invoice.lines);
  return convertToGrams(lines.reduce((sum, line) => sum + convertToMilligrams(line.netWt), 0));
}

export function countIncomingItems(items: Table<Item>, branchId: string): number {
  return listTransfers(items, branchId).incoming.length;
}

const listOpenOrders = filterByChunk((sale: Sale) => sale.status === 'order');

export function countOpenOrders(sales: Table<Sale>, branchId: string): number {
  return listOpenOrders(sales).filter((order) => order.branchId === branchId).length;
}
