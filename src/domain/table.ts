/**
 * An immutable set of rows, split by id into a fixed number of chunks.
 *
 * A change copies only the chunks that it touches. Storage rewrites only those, and values derived
 * per chunk are reused for all the others, so the cost of a write does not grow with the table.
 */

export interface Identified {
  id: string;
}

export type Chunk<Row> = ReadonlyMap<string, Row>;

export class Table<Row extends Identified> {
  private allRows: readonly Row[] | undefined;

  constructor(readonly chunks: readonly Chunk<Row>[]) {}

  static createEmpty<Row extends Identified>(chunkCount: number): Table<Row> {
    return new Table(Array.from({ length: chunkCount }, () => new Map<string, Row>()));
  }

  private getChunkIndex(id: string): number {
    return parseInt(id.slice(-4), 16) % this.chunks.length;
  }

  get(id: string | null | undefined): Row | undefined {
    return id ? this.chunks[this.getChunkIndex(id)]?.get(id) : undefined;
  }

  get size(): number {
    return this.chunks.reduce((rowCount, chunk) => rowCount + chunk.size, 0);
  }

  /** In no particular order. */
  getAll(): readonly Row[] {
    this.allRows ??= this.chunks.flatMap((chunk) => Array.from(chunk.values()));
    return this.allRows;
  }

  applyChanges(rows: readonly Row[], deletedIds: readonly string[] = []): Table<Row> {
    if (rows.length === 0 && deletedIds.length === 0) return this;
    const copies = new Map<number, Map<string, Row>>();
    const getCopy = (id: string): Map<string, Row> => {
      const index = this.getChunkIndex(id);
      const copy = copies.get(index) ?? new Map(this.chunks[index]);
      copies.set(index, copy);
      return copy;
    };
    for (const row of rows) getCopy(row.id).set(row.id, row);
    for (const id of deletedIds) getCopy(id).delete(id);
    return new Table(this.chunks.map((chunk, index) => copies.get(index) ?? chunk));
  }
}

/** Caches `derive` for as long as its argument lives. */
export function memoizeByReference<Source extends object, Value>(
  derive: (source: Source) => Value,
): (source: Source) => Value {
  const cache = new WeakMap<Source, { value: Value }>();
  return (source) => {
    const entry = cache.get(source) ?? { value: derive(source) };
    cache.set(source, entry);
    return entry.value;
  };
}

/** Returns one value per chunk, and calls `derive` only for chunks that it has not seen. */
export function deriveByChunk<Row extends Identified, Value>(
  derive: (rows: Row[]) => Value,
): (table: Table<Row>) => readonly Value[] {
  const deriveChunk = memoizeByReference((chunk: Chunk<Row>) => derive(Array.from(chunk.values())));
  return memoizeByReference((table: Table<Row>) => table.chunks.map(deriveChunk));
}

/** Returns the rows that satisfy `predicate`, in no particular order. */
export function filterByChunk<Row extends Identified>(
  predicate: (row: Row) => boolean,
): (table: Table<Row>) => readonly Row[] {
  const filterChunks = deriveByChunk((rows: Row[]) => rows.filter(predicate));
  return memoizeByReference((table: Table<Row>) => filterChunks(table).flat());
}
