import { createId } from '@/domain/ids';
import type { Replica } from '@/domain/replica';
import {
  createTestCustomer,
  createTestItem,
  createTestReplica,
  MEMBER_ID,
} from '@/testing/builders';
import { MemoryStorage } from '@/testing/memoryStorage';

import { ReplicaStorage } from './replicaStorage';

const MANIFEST_KEY = `member/${MEMBER_ID}/replica/manifest`;

function createSnapshot(replica: Replica, cursor = 'first') {
  return { replica, cursor, acknowledgedIds: [], clockOffsetMs: 0 };
}

async function storeReplica(replica: Replica) {
  const storage = new MemoryStorage();
  const replicaStorage = new ReplicaStorage(storage, MEMBER_ID);
  await replicaStorage.saveSnapshot(createSnapshot(replica));
  const loadAfterRestart = () => new ReplicaStorage(storage, MEMBER_ID).loadSnapshot();
  return { storage, replicaStorage, loadAfterRestart };
}

function sellItem(replica: Replica, itemId: string): Replica {
  const item = { ...replica.items.get(itemId)!, status: 'sold' as const };
  return { ...replica, items: replica.items.applyChanges([item]) };
}

afterEach(() => jest.restoreAllMocks());

test("15,000 items fit under Android's per-value limit, and a sale survives a restart", async () => {
  const items = Array.from({ length: 15_000 }, () => createTestItem());
  const replica = createTestReplica({ items });
  const { replicaStorage, loadAfterRestart } = await storeReplica(replica);

  await replicaStorage.saveSnapshot(createSnapshot(sellItem(replica, items[7].id)));

  const loadedItems = (await loadAfterRestart())!.replica.items;
  expect(loadedItems.size).toBe(15_000);
  expect(loadedItems.getAll().filter((item) => item.status === 'sold')).toEqual([
    { ...items[7], status: 'sold' },
  ]);
});

test('a change to one row writes one chunk and the manifest, and removes the old chunk', async () => {
  const items = Array.from({ length: 500 }, () => createTestItem());
  const replica = createTestReplica({ items });
  const { storage, replicaStorage } = await storeReplica(replica);
  const operations: string[] = [];
  storage.beforeChange = (operation) => operations.push(operation);

  await replicaStorage.saveSnapshot(createSnapshot(sellItem(replica, items[0].id)));

  expect(operations).toEqual(['write', 'write', 'remove']);
});

test.each(['', 'x'])(
  'a chunk over 2 MB is split between whole characters (prefix "%s")',
  async (prefix) => {
    const customer = createTestCustomer({ note: prefix + '💍'.repeat(600_000) });

    const { storage, loadAfterRestart } = await storeReplica(
      createTestReplica({ customers: [customer] }),
    );

    const survivesUtf8 = (text: string) => Buffer.from(text).toString() === text;
    expect([...storage.values.values()].every(survivesUtf8)).toBe(true);
    expect((await loadAfterRestart())!.replica.customers.getAll()).toEqual([customer]);
  },
);

test.each([
  [0, 'first', 'in_stock'],
  [1, 'first', 'in_stock'],
  [2, 'second', 'sold'],
])('a crash after %i changes leaves the whole %s snapshot', async (changeCount, cursor, status) => {
  const item = createTestItem();
  const replica = createTestReplica({ items: [item] });
  const { storage, replicaStorage, loadAfterRestart } = await storeReplica(replica);
  storage.crashAfter(changeCount);

  const save = replicaStorage.saveSnapshot(createSnapshot(sellItem(replica, item.id), 'second'));

  await expect(save).rejects.toThrow();
  const snapshot = (await loadAfterRestart())!;
  expect([snapshot.cursor, snapshot.replica.items.get(item.id)?.status]).toEqual([cursor, status]);
});

test('the next save removes the parts that a crash left behind', async () => {
  const replica = createTestReplica();
  const { storage, replicaStorage } = await storeReplica(replica);
  const orphanKey = `member/${MEMBER_ID}/replica/00000000.0`;
  storage.values.set(orphanKey, '[]');

  await replicaStorage.saveSnapshot(createSnapshot(replica, 'second'));

  expect(storage.values.has(orphanKey)).toBe(false);
});

test.each<[string, (values: Map<string, string>, partKey: string) => unknown]>([
  ['a missing part', (values, partKey) => values.delete(partKey)],
  ['a truncated part', (values, partKey) => values.set(partKey, '[{"id')],
  ['a truncated manifest', (values) => values.set(MANIFEST_KEY, '{"formatV')],
  [
    'a manifest without parts',
    (values) => values.set(MANIFEST_KEY, '{"formatVersion":1,"value":{}}'),
  ],
  [
    'another format version',
    (values) =>
      values.set(
        MANIFEST_KEY,
        values.get(MANIFEST_KEY)!.replace('"formatVersion":1', '"formatVersion":2'),
      ),
  ],
])('a snapshot with %s loads as absent', async (_, damageValues) => {
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  const { storage, loadAfterRestart } = await storeReplica(createTestReplica());

  damageValues(storage.values, [...storage.values.keys()][0]);

  expect(await loadAfterRestart()).toBeNull();
});

test("another member does not load this member's snapshot", async () => {
  const { storage } = await storeReplica(createTestReplica());

  expect(await new ReplicaStorage(storage, createId()).loadSnapshot()).toBeNull();
});
