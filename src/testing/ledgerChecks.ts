import Big from 'big.js';

import { sumDecimals } from '@/domain/decimals';
import type { Replica } from '@/domain/replica';
import type { Item, ItemStatus } from '@/domain/types';

/** By a movement's reason, or its type if it has none. Every other movement ends in stock. */
const STATUS_BY_MOVEMENT: Record<string, ItemStatus> = {
  reserve: 'reserved',
  sale: 'sold',
  review: 'sold',
  dispatch: 'in_transit',
  damage: 'damaged',
  missing: 'missing',
};

function replayMovements({ movements }: Item) {
  const { reason, type } = movements.at(-1)!;
  return {
    status: STATUS_BY_MOVEMENT[reason ?? type] ?? 'in_stock',
    branchId: movements.findLast((row) => row.toBranch && row.reason !== 'dispatch')?.toBranch,
    qty: sumDecimals(movements.map((movement) => movement.qty)).toNumber(),
  };
}

/** Describes each stock level or paid amount that differs from a replay of its entries. */
export function findLedgerDifferences({ items, rawLots, lotMovements, sales }: Replica): string[] {
  const differences = [];
  for (const item of items.getAll()) {
    const { status, branchId } = item;
    const qty = Number(status === 'in_stock' || status === 'reserved');
    const [level, replay] = [{ status, branchId, qty }, replayMovements(item)].map((value) =>
      JSON.stringify(value),
    );
    if (level !== replay) differences.push(`item ${item.id} is ${level}, replay gives ${replay}`);
  }
  for (const { id, weightOnHand } of rawLots.getAll()) {
    const sum = sumDecimals(
      lotMovements.getAll().flatMap((row) => (row.lotId === id ? row.qty : [])),
    );
    if (!sum.eq(weightOnHand))
      differences.push(`lot ${id} has ${weightOnHand}, replay gives ${sum}`);
    if (Big(weightOnHand).lt(0)) differences.push(`lot ${id} is negative: ${weightOnHand}`);
  }
  for (const { id, paid, payments } of sales.getAll()) {
    const sum = sumDecimals(payments.map((payment) => payment.amount));
    if (!sum.eq(paid)) differences.push(`sale ${id} has paid ${paid}, payments sum to ${sum}`);
  }
  return differences;
}
