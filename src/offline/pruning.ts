import { mapTables, type Replica } from '@/domain/replica';

export const WORKING_SET_DAYS = 90;
export const DAY_MS = 24 * 60 * 60 * 1000;

function getClosedAt(row: object): string | null {
  return 'closedAt' in row && typeof row.closedAt === 'string' ? row.closedAt : null;
}

/** Drops the rows that a fresh download would not hold. */
export function pruneClosedRows(replica: Replica, nowMs: number): Replica {
  const threshold = new Date(nowMs - WORKING_SET_DAYS * DAY_MS).toISOString();
  return mapTables(replica, (table) => {
    const expiredRows = table.getAll().filter((row) => (getClosedAt(row) ?? threshold) < threshold);
    return table.applyChanges(
      [],
      expiredRows.map((row) => row.id),
    );
  });
}
