import { SyncEngine, type SyncEngineOptions } from '@/offline/syncEngine';
import { createApiClient } from '@/services/apiClient';

import { createTestLot, MEMBER_ID } from './builders';
import { MemoryStorage } from './memoryStorage';
import { TestSyncServer } from './testSyncServer';

export const TEST_LOT = createTestLot({ weightOnHand: '100.000' });

/** Applied twice it leaves 80 g, so the lot's weight shows how often it took effect. */
export const ISSUE_10_GRAMS = { lotId: TEST_LOT.id, qty: '10', note: 'Test workshop' };

export function readLotWeight(engine: SyncEngine) {
  return engine.store.getState().replica?.rawLots.get(TEST_LOT.id)?.weightOnHand;
}

export function loseResponse(): never {
  throw new TypeError('the response was lost');
}

/** An engine that has downloaded a business with `TEST_LOT`. */
export async function createSyncedEngine(options: Partial<SyncEngineOptions> = {}) {
  const server = new TestSyncServer({ rawLots: [TEST_LOT] });
  const storage = new MemoryStorage();
  /** The lot's weight in each published state, across restarts, without consecutive repeats. */
  const shownWeights: string[] = [];

  async function restartEngine() {
    const api = createApiClient('https://api.test', server);
    const engine = new SyncEngine({ memberId: MEMBER_ID, api, storage, ...options });
    engine.store.subscribe(() => {
      const weight = readLotWeight(engine);
      if (weight && weight !== shownWeights.at(-1)) shownWeights.push(weight);
    });
    await engine.loadStoredData();
    return engine;
  }

  const engine = await restartEngine();
  await engine.runSync();
  const listOutboxKeys = () => [...storage.values.keys()].filter((key) => key.includes('/outbox/'));
  return { engine, server, storage, shownWeights, restartEngine, listOutboxKeys };
}
