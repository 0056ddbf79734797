import { createSyncedEngine, ISSUE_10_GRAMS, readLotWeight } from '@/testing/testEngine';

import { StorageError } from './storedValues';

afterEach(() => jest.restoreAllMocks());

/** One accepted write and one that the server rejects, with a sync that crashes while saving. */
async function crashDuringSave(changeCount: number) {
  const setup = await createSyncedEngine();
  const { engine, server, storage } = setup;
  await engine.submitMutation('issue_lot', ISSUE_10_GRAMS);
  await engine.submitMutation('update_lot', { id: ISSUE_10_GRAMS.lotId, reorderLevel: '5' });
  server.applyMutation(engine.store.getState().pendingEntries[0].mutation);
  server.rejectionMessage = 'Test reason';
  storage.crashAfter(changeCount);
  const [{ status }] = await Promise.allSettled([engine.runSync()]);
  storage.clearFaults();
  return { ...setup, hasCrashed: status === 'rejected' };
}

describe('a crash', () => {
  // The rejection, two chunks, the manifest, the replaced chunk's removal, the entry's removal.
  const CRASH_POINTS = [0, 1, 2, 3, 4, 5];

  test('the crash points cover every storage change of the sync', async () => {
    expect((await crashDuringSave(CRASH_POINTS.length)).hasCrashed).toBe(false);
  });

  test.each(CRASH_POINTS)('after %i changes leaves each write shown once', async (changeCount) => {
    const { hasCrashed, restartEngine, shownWeights, listOutboxKeys } =
      await crashDuringSave(changeCount);

    const engine = await restartEngine();
    await engine.runSync();

    expect(hasCrashed).toBe(true);
    expect(shownWeights).toEqual(['100.000', '90.000']);
    expect(engine.store.getState().rejectedEntries).toHaveLength(1);
    expect(listOutboxKeys()).toHaveLength(1);
  });
});

describe('a full disk', () => {
  test('refuses a new write, and shows nothing of it', async () => {
    const { engine, storage, shownWeights } = await createSyncedEngine();
    storage.fillDisk();

    const write = engine.submitMutation('issue_lot', ISSUE_10_GRAMS);

    await expect(write).rejects.toBeInstanceOf(StorageError);
    expect(shownWeights).toEqual(['100.000']);
    expect(engine.store.getState().pendingEntries).toEqual([]);
  });

  test('still sends a queued write, and keeps it until a snapshot holds it', async () => {
    const { engine, server, storage, restartEngine, listOutboxKeys } = await createSyncedEngine();
    const id = await engine.submitMutation('issue_lot', ISSUE_10_GRAMS);
    storage.fillDisk();

    await expect(engine.runSync()).rejects.toBeInstanceOf(StorageError);

    expect(server.pushedIds).toEqual([[id]]);
    expect(listOutboxKeys()).toHaveLength(1);
    expect(readLotWeight(await restartEngine())).toBe('90.000');
  });

  test('does not stop the next sync from saving once space is freed', async () => {
    const { engine, storage, restartEngine, listOutboxKeys } = await createSyncedEngine();
    await engine.submitMutation('issue_lot', ISSUE_10_GRAMS);
    storage.fillDisk();
    await expect(engine.runSync()).rejects.toBeInstanceOf(StorageError);
    storage.clearFaults();

    await engine.runSync();

    expect(listOutboxKeys()).toEqual([]);
    expect(readLotWeight(await restartEngine())).toBe('90.000');
  });
});

test('a damaged replica is downloaded again, and the queued write is still sent', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  const { engine, storage, restartEngine } = await createSyncedEngine();
  await engine.submitMutation('issue_lot', ISSUE_10_GRAMS);
  storage.values.set(
    [...storage.values.keys()].find((key) => key.endsWith('.0'))!,
    '[{"id',
  );
  const nextEngine = await restartEngine();
  const replicaAtStart = nextEngine.store.getState().replica;

  await nextEngine.runSync();

  expect(replicaAtStart).toBeNull();
  expect(readLotWeight(await restartEngine())).toBe('90.000');
});

test('closing waits for a write that is being stored, so the next engine finds it', async () => {
  const { engine, storage, restartEngine } = await createSyncedEngine();
  const { writeValues } = storage;
  const hasWriteStarted = new Promise<void>((resolve) => {
    storage.writeValues = async (entries) => {
      resolve();
      await new Promise(setImmediate);
      await writeValues(entries);
    };
  });
  void engine.submitMutation('issue_lot', ISSUE_10_GRAMS);
  await hasWriteStarted;

  await engine.closeAndRemoveReplica();

  expect((await restartEngine()).store.getState().pendingEntries).toHaveLength(1);
});

test('a sync that ends after closing stores no rows', async () => {
  const { engine, server, storage, listOutboxKeys } = await createSyncedEngine();
  await engine.submitMutation('issue_lot', ISSUE_10_GRAMS);
  server.beforeResponse = () => engine.closeAndRemoveReplica();

  await engine.runSync();

  expect([...storage.values.keys()]).toEqual(listOutboxKeys());
  expect(listOutboxKeys()).toHaveLength(1);
});
