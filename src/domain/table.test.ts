import fc from 'fast-check';

import { createSortedIndex } from './sortedIndex';
import { deriveByChunk, filterByChunk, Table } from './table';

interface Row {
  id: string;
  rank: number;
}

const formatId = (index: number) => index.toString(16).padStart(4, '0');
const ids = fc.nat(30).map(formatId);
const changeLists = fc.array(
  fc.record({
    rows: fc.array(fc.record({ id: ids, rank: fc.nat(9) })),
    deletedIds: fc.array(ids, { maxLength: 4 }),
  }),
  { minLength: 1 },
);
const sortById = (rows: readonly Row[]) =>
  [...rows].sort((left, right) => left.id.localeCompare(right.id));

/** Passes each state to `checkState` after all changes, so a mutated earlier state fails too. */
function checkAgainstModel(checkState: (table: Table<Row>, modelRows: Row[]) => void) {
  const property = fc.property(changeLists, (changes) => {
    let table = Table.createEmpty<Row>(4);
    const model = new Map<string, Row>();
    const states = changes.map(({ rows, deletedIds }) => {
      table = table.applyChanges(rows, deletedIds);
      for (const row of rows) model.set(row.id, row);
      for (const id of deletedIds) model.delete(id);
      return { table, modelRows: sortById([...model.values()]) };
    });
    for (const state of states) checkState(state.table, state.modelRows);
  });
  fc.assert(property, { seed: 1 });
}

test('a table holds the same rows as a map', () => {
  checkAgainstModel((table, modelRows) => {
    expect(sortById(table.getAll())).toEqual(modelRows);
    expect(modelRows.map((row) => table.get(row.id))).toEqual(modelRows);
    expect(table.size).toBe(modelRows.length);
  });
});

test('a cached filter equals a plain filter', () => {
  const isLowRank = (row: Row) => row.rank < 5;
  const listLowRanks = filterByChunk(isLowRank);

  checkAgainstModel((table, modelRows) => {
    expect(sortById(listLowRanks(table))).toEqual(modelRows.filter(isLowRank));
  });
});

test('a patched sorted index equals a full sort', () => {
  const createEntry = (row: Row) => ({ sortKey: `${row.rank}${row.id}` });
  const getEntries = createSortedIndex(createEntry);

  checkAgainstModel((table, modelRows) => {
    const expectedKeys = modelRows
      .map((row) => createEntry(row).sortKey)
      .sort()
      .reverse();
    expect(getEntries(table).map((entry) => entry.sortKey)).toEqual(expectedKeys);
  });
});

test('a change derives only its own chunk again', () => {
  const countRows = jest.fn((rows: Row[]) => rows.length);
  const countByChunk = deriveByChunk(countRows);
  const table = Table.createEmpty<Row>(4);
  countByChunk(table);
  countRows.mockClear();

  const counts = countByChunk(table.applyChanges([{ id: '0002', rank: 0 }]));

  expect(counts).toEqual([0, 0, 1, 0]);
  expect(countRows).toHaveBeenCalledTimes(1);
});

test.each([null, '', 'not-an-id'])('the id %j finds no row', (id) => {
  expect(
    Table.createEmpty<Row>(1)
      .applyChanges([{ id: '0000', rank: 0 }])
      .get(id),
  ).toBeUndefined();
});
