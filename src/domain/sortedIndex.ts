import { type Chunk, type Identified, memoizeByReference, type Table } from './table';

/** Above this many changed rows, sorting again is cheaper than splicing each one. */
const MAX_SPLICED_ROWS = 500;

export interface SortedEntry {
  /** Unique within the table; end it with the row's id. Entries are in descending order. */
  sortKey: string;
}

function findPosition(entries: readonly SortedEntry[], sortKey: string): number {
  let low = 0;
  let high = entries.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((entries[middle]?.sortKey ?? '') > sortKey) low = middle + 1;
    else high = middle;
  }
  return low;
}

function findRowsMissingFrom<Row extends Identified>(other: Table<Row>, table: Table<Row>): Row[] {
  return table.chunks.flatMap((chunk: Chunk<Row>, index) =>
    chunk === other.chunks[index]
      ? []
      : Array.from(chunk.values()).filter((row) => other.get(row.id) !== row),
  );
}

/** Keeps a table's entries sorted, patching the previous result when few rows changed. */
export function createSortedIndex<Row extends Identified, Entry extends SortedEntry>(
  createEntry: (row: Row) => Entry,
): (table: Table<Row>) => readonly Entry[] {
  let previous: { table: Table<Row>; entries: readonly Entry[] } | undefined;

  function patchPreviousEntries(table: Table<Row>): Entry[] | undefined {
    if (!previous) return undefined;
    const removedRows = findRowsMissingFrom(table, previous.table);
    const addedRows = findRowsMissingFrom(previous.table, table);
    if (removedRows.length + addedRows.length > MAX_SPLICED_ROWS) return undefined;
    const entries = previous.entries.slice();
    for (const row of removedRows)
      entries.splice(findPosition(entries, createEntry(row).sortKey), 1);
    for (const entry of addedRows.map(createEntry)) {
      entries.splice(findPosition(entries, entry.sortKey), 0, entry);
    }
    return entries;
  }

  return memoizeByReference((table: Table<Row>) => {
    const entries =
      patchPreviousEntries(table) ??
      table
        .getAll()
        .map(createEntry)
        .sort((left, right) => (left.sortKey < right.sortKey ? 1 : -1));
    previous = { table, entries };
    return entries;
  });
}
