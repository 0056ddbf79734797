import { createId } from '@/domain/ids';
import { createTestMutation, MEMBER_ID } from '@/testing/builders';
import { MemoryStorage } from '@/testing/memoryStorage';

import { Outbox, splitIntoBatches } from './outbox';

function createMutation(note = '') {
  return createTestMutation('create_customer', { id: createId(), name: 'Test customer', note });
}

function createEntries(entryCount: number, note = '') {
  return Array.from({ length: entryCount }, (_, index) => ({
    sequence: index + 1,
    mutation: createMutation(note),
    rejection: null,
  }));
}

async function loadOutbox(storage: MemoryStorage, acknowledgedIds: string[] = []) {
  const outbox = new Outbox(storage, MEMBER_ID);
  await outbox.loadEntries(acknowledgedIds);
  return outbox;
}

async function storeMutations(mutationCount: number) {
  const storage = new MemoryStorage();
  const outbox = await loadOutbox(storage);
  const mutations = Array.from({ length: mutationCount }, () => createMutation());
  for (const mutation of mutations) await outbox.appendEntry(mutation);
  return { storage, outbox, mutations };
}

test('a batch stops at 50 entries, and keeps their order', () => {
  const entries = createEntries(101);

  const batches = splitIntoBatches(entries);

  expect(batches.map((batch) => batch.length)).toEqual([50, 50, 1]);
  expect(batches.flat()).toEqual(entries.map((entry) => entry.mutation));
});

test('a batch stops at 1 MB, counted in UTF-8 bytes', () => {
  const entriesOf450Kilobytes = createEntries(5, '₹'.repeat(150_000));

  expect(splitIntoBatches(entriesOf450Kilobytes).map((batch) => batch.length)).toEqual([2, 2, 1]);
});

test('a write that no batch could hold is refused', async () => {
  const { storage, outbox } = await storeMutations(0);

  const write = outbox.appendEntry(createMutation('x'.repeat(1_000_000)));

  await expect(write).rejects.toMatchObject({ code: 'too_large' });
  expect(storage.values.size).toBe(0);
});

test('entries load in the order of their writing, whatever the order of their keys', async () => {
  const { storage, mutations } = await storeMutations(12);
  storage.listKeys = async () => [...storage.values.keys()].sort();

  const outbox = await loadOutbox(storage);

  expect(outbox.pendingEntries.map((entry) => entry.mutation)).toEqual(mutations);
});

test('an entry that the stored replica acknowledges does not load as pending', async () => {
  const { storage, mutations } = await storeMutations(2);

  const outbox = await loadOutbox(storage, [mutations[0].id]);

  expect(outbox.pendingEntries.map((entry) => entry.mutation)).toEqual([mutations[1]]);
});

test('an unreadable entry blocks no other entry, and is not overwritten', async () => {
  const { storage } = await storeMutations(2);
  const damagedKey = `member/${MEMBER_ID}/outbox/2`;
  storage.values.set(damagedKey, '{"formatV');
  const outbox = await loadOutbox(storage);

  await outbox.appendEntry(createMutation());

  expect(outbox.pendingEntries.map((entry) => entry.sequence)).toEqual([1, 3]);
  expect(storage.values.get(damagedKey)).toBe('{"formatV');
});
