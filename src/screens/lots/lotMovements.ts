/** The words for a lot's ledger entries. */
import Big from 'big.js';

import type { Formatter } from '@/domain/formatter';
import { getBranchName } from '@/domain/replica';
import type { Table } from '@/domain/table';
import type { Branch, LotMovement, RawLot } from '@/domain/types';

export function formatSignedQuantity(
  formatter: Formatter,
  quantity: string,
  unit: RawLot['unit'],
): string {
  return (Big(quantity).gt(0) ? '+' : '') + formatter.formatQuantity(quantity, unit);
}

export function describeLotMovement(movement: LotMovement, branches: Table<Branch>): string {
  switch (movement.reason) {
    case 'purchase':
      return 'Purchased';
    case 'exchange':
      return 'Taken in exchange';
    case 'void':
      return 'Returned on a void';
    case 'issue':
      return 'Issued';
    case 'correction':
      return 'Corrected';
    case 'dispatch':
      return `Moved to ${getBranchName(branches, movement.toBranch)}`;
    case 'arrival':
      return `Moved from ${getBranchName(branches, movement.fromBranch)}`;
    default:
      return 'Received';
  }
}

/** The newest first. */
export function listLotMovements(movements: Table<LotMovement>, lotId: string): LotMovement[] {
  return movements
    .getAll()
    .filter((movement) => movement.lotId === lotId)
    .sort((left, right) => right.sequence - left.sequence);
}
