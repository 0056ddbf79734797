/** The business's rows as this client holds them. */
import { Table } from './table';
import type { Branch, Business, Collection, RowByCollection } from './types';

export type Replica = { readonly [Name in Collection]: Table<RowByCollection[Name]> };

/** The version of a row that shows the effect of a write which has not synced yet. */
export const PENDING_VERSION = 0;

/** The chunk counts are part of the stored format. */
export const EMPTY_REPLICA: Replica = {
  businesses: Table.createEmpty(1),
  branches: Table.createEmpty(1),
  members: Table.createEmpty(1),
  metalRates: Table.createEmpty(2),
  items: Table.createEmpty(256),
  rawLots: Table.createEmpty(2),
  lotMovements: Table.createEmpty(16),
  countSessions: Table.createEmpty(8),
  customers: Table.createEmpty(32),
  sales: Table.createEmpty(64),
  reviewCases: Table.createEmpty(2),
  vendors: Table.createEmpty(2),
  purchaseOrders: Table.createEmpty(8),
};

// Object.keys returns string[] for any object; these are exactly the keys of Replica.
export const COLLECTIONS = Object.keys(EMPTY_REPLICA) as Collection[];

/** Returns `replica` itself if `mapTable` changes no table. */
export function mapTables(
  replica: Replica,
  mapTable: <Name extends Collection>(
    table: Replica[Name],
    name: Name,
  ) => Table<RowByCollection[Name]>,
): Replica {
  return COLLECTIONS.reduce((result, name) => {
    const table = mapTable(replica[name], name);
    return table === replica[name] ? result : { ...result, [name]: table };
  }, replica);
}

export function isPending(row: { version: number }): boolean {
  return row.version === PENDING_VERSION;
}

export function getBusiness(replica: Replica): Business {
  const [business] = replica.businesses.getAll();
  if (!business) throw new Error('replica.businesses is empty');
  return business;
}

/** In the order of their creation. */
export function sortBranches(branches: Table<Branch>): Branch[] {
  const getNumber = (branch: Branch): number => Number(branch.code.replace('BR', ''));
  return [...branches.getAll()].sort((left, right) => getNumber(left) - getNumber(right));
}

export function getBranchName(branches: Table<Branch>, branchId: string | null): string {
  return branches.get(branchId)?.name ?? 'another branch';
}
