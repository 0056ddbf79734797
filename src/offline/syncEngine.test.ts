import { createId } from '@/domain/ids';
import { createTestCustomer, createTestItem, createTestMutation } from '@/testing/builders';
import {
  createSyncedEngine,
  ISSUE_10_GRAMS,
  loseResponse,
  readLotWeight,
  TEST_LOT,
} from '@/testing/testEngine';

const HOUR_MS = 3_600_000;
const UNREACHABLE = { code: 'unreachable' };

afterEach(() => jest.useRealTimers());

describe('submitting a write', () => {
  test('it shows before any sync, and again after a restart', async () => {
    const { engine, restartEngine } = await createSyncedEngine();

    await engine.submitMutation('issue_lot', ISSUE_10_GRAMS);

    expect(readLotWeight(engine)).toBe('90.000');
    expect(readLotWeight(await restartEngine())).toBe('90.000');
  });

  test('a write that a rule refuses is not queued', async () => {
    const { engine, listOutboxKeys } = await createSyncedEngine();

    const write = engine.submitMutation('issue_lot', { ...ISSUE_10_GRAMS, qty: '101' });

    await expect(write).rejects.toMatchObject({ code: 'insufficient_stock' });
    expect(listOutboxKeys()).toEqual([]);
  });

  test('the second of two simultaneous writes is checked against the first', async () => {
    const { engine } = await createSyncedEngine();
    const issue60Grams = () => engine.submitMutation('issue_lot', { ...ISSUE_10_GRAMS, qty: '60' });

    const outcomes = await Promise.allSettled([issue60Grams(), issue60Grams()]);

    expect(outcomes.map((outcome) => outcome.status)).toEqual(['fulfilled', 'rejected']);
  });

  test('changing the payload object afterwards does not change the queued write', async () => {
    const { engine } = await createSyncedEngine();
    const payload = { ...ISSUE_10_GRAMS };
    await engine.submitMutation('issue_lot', payload);

    payload.qty = '50';
    await engine.runSync();

    expect(readLotWeight(engine)).toBe('90.000');
  });

  test('an undefined field of an update leaves the field as it is', async () => {
    const { engine } = await createSyncedEngine();
    const id = createId();
    await engine.submitMutation('create_customer', { id, name: 'Test customer' });

    await engine.submitMutation('update_customer', { id, name: undefined, note: 'Test note' });

    expect(engine.store.getState().replica!.customers.get(id)?.name).toBe('Test customer');
  });
});

describe('a write shows exactly once', () => {
  test('through a normal sync, which empties the outbox', async () => {
    const { engine, shownWeights, listOutboxKeys } = await createSyncedEngine();
    await engine.submitMutation('issue_lot', ISSUE_10_GRAMS);

    await engine.runSync();

    expect(shownWeights).toEqual(['100.000', '90.000']);
    expect(listOutboxKeys()).toEqual([]);
  });

  test('when the response is lost and the push is sent again', async () => {
    const { engine, server, shownWeights } = await createSyncedEngine();
    const id = await engine.submitMutation('issue_lot', ISSUE_10_GRAMS);
    server.beforeResponse = jest.fn().mockImplementationOnce(loseResponse);
    await expect(engine.runSync()).rejects.toMatchObject(UNREACHABLE);

    await engine.runSync();

    expect(server.pushedIds).toEqual([[id], [id]]);
    expect(shownWeights).toEqual(['100.000', '90.000']);
  });

  test('when a later page fails, and the round resumes without pushing again', async () => {
    const { engine, server, shownWeights } = await createSyncedEngine();
    const id = await engine.submitMutation('issue_lot', ISSUE_10_GRAMS);
    server.isPaged = true;
    server.beforeResponse = (method) => method === 'GET' && loseResponse();
    await expect(engine.runSync()).rejects.toMatchObject(UNREACHABLE);
    server.beforeResponse = () => undefined;

    await engine.runSync();

    expect(server.pushedIds).toEqual([[id]]);
    expect(shownWeights).toEqual(['100.000', '90.000']);
  });

  test('when it is submitted while a push is in flight', async () => {
    const { engine, server, shownWeights } = await createSyncedEngine();
    const submitWrite = () => engine.submitMutation('issue_lot', ISSUE_10_GRAMS);
    await submitWrite();
    server.beforeResponse = jest.fn().mockImplementationOnce(submitWrite);

    await engine.runSync();
    await engine.runSync();

    expect(shownWeights).toEqual(['100.000', '90.000', '80.000']);
  });

  test('when it is pending across a reset, which drops the rows that the server lost', async () => {
    const { engine, server, shownWeights } = await createSyncedEngine();
    await engine.submitMutation('create_customer', { id: createId(), name: 'Test customer' });
    await engine.runSync();
    await engine.submitMutation('issue_lot', ISSUE_10_GRAMS);
    server.restoreBackup({ rawLots: [TEST_LOT] });

    await engine.runSync();

    expect(shownWeights).toEqual(['100.000', '90.000']);
    expect(engine.store.getState().replica!.customers.size).toBe(0);
  });

  test('when the member signs out after a lost response, and signs in again', async () => {
    const { engine, server, shownWeights, restartEngine } = await createSyncedEngine();
    await engine.submitMutation('issue_lot', ISSUE_10_GRAMS);
    server.beforeResponse = jest.fn().mockImplementationOnce(loseResponse);
    await expect(engine.runSync()).rejects.toMatchObject(UNREACHABLE);
    await engine.closeAndRemoveReplica();

    const nextEngine = await restartEngine();
    await nextEngine.runSync();

    expect(shownWeights).toEqual(['100.000', '90.000']);
    expect(nextEngine.store.getState().pendingEntries).toEqual([]);
  });
});

describe('a rejected write', () => {
  async function createEngineWithRejection() {
    const setup = await createSyncedEngine();
    await setup.engine.submitMutation('issue_lot', ISSUE_10_GRAMS);
    setup.server.rejectionMessage = 'Test reason';
    await setup.engine.runSync();
    return setup;
  }

  test('loses its effect, and stays listed after a restart', async () => {
    const { shownWeights, restartEngine } = await createEngineWithRejection();

    const { rejectedEntries, pendingEntries } = (await restartEngine()).store.getState();

    expect(shownWeights).toEqual(['100.000', '90.000', '100.000']);
    expect(rejectedEntries).toMatchObject([{ rejection: { message: 'Test reason' } }]);
    expect(pendingEntries).toEqual([]);
  });

  test('is removed from storage when it is dismissed', async () => {
    const { engine, listOutboxKeys } = await createEngineWithRejection();

    await engine.dismissRejection(engine.store.getState().rejectedEntries[0]);

    expect(engine.store.getState().rejectedEntries).toEqual([]);
    expect(listOutboxKeys()).toEqual([]);
  });

  test('is not stored again when it is dismissed just before the save', async () => {
    const { engine, server, storage, listOutboxKeys } = await createSyncedEngine();
    const { removeValues } = storage;
    storage.removeValues = (keys) => removeValues(keys).then(() => new Promise(setImmediate));
    await engine.submitMutation('issue_lot', ISSUE_10_GRAMS);
    server.rejectionMessage = 'Test reason';
    const dismissal = new Promise((resolve) => {
      engine.store.subscribe(({ rejectedEntries: [entry], progress }) => {
        if (entry && !progress) resolve(engine.dismissRejection(entry));
      });
    });

    await Promise.all([engine.runSync(), dismissal]);

    expect(listOutboxKeys()).toEqual([]);
  });
});

describe('pulling', () => {
  test("another client's write appears under this client's pending write", async () => {
    const { engine, server, shownWeights } = await createSyncedEngine();
    server.applyMutation(createTestMutation('issue_lot', { ...ISSUE_10_GRAMS, qty: '1' }));
    server.beforeResponse = () => engine.submitMutation('issue_lot', ISSUE_10_GRAMS);

    await engine.runSync();

    expect(shownWeights).toEqual(['100.000', '90.000', '89.000']);
  });

  test('a pull with nothing new writes nothing', async () => {
    const { engine, storage } = await createSyncedEngine();
    storage.beforeChange = jest.fn();

    await engine.runSync();

    expect(storage.beforeChange).not.toHaveBeenCalled();
  });

  test('rows that closed more than 90 days ago are pruned', async () => {
    jest.useFakeTimers({ now: new Date('2027-04-01T12:00:00Z') });
    const { server, restartEngine } = await createSyncedEngine();
    const expired = createTestItem({ closedAt: '2027-01-01T11:59:00.000Z' });
    const recent = createTestItem({ closedAt: '2027-01-01T12:01:00.000Z' });
    server.restoreBackup({ items: [expired, recent], customers: [createTestCustomer()] });
    const engine = await restartEngine();

    await engine.runSync();

    expect(engine.store.getState().replica!.items.getAll()).toEqual([recent]);
    expect(engine.store.getState().replica!.customers.size).toBe(1);
  });
});

describe('the clock', () => {
  beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-11T09:00:00Z') }));

  test("a write is dated by the server's clock, also after a restart", async () => {
    const getDeviceTime = () => Date.now() + 30 * HOUR_MS;
    const engine = await (await createSyncedEngine({ getDeviceTime })).restartEngine();

    await engine.submitMutation('issue_lot', ISSUE_10_GRAMS);

    const [{ mutation }] = engine.store.getState().pendingEntries;
    expect(mutation.occurredAt).toBe('2027-01-11T09:00:00.000Z');
  });

  test('a response that is read after a long suspension does not set the clock back', async () => {
    const { engine, server } = await createSyncedEngine();
    server.beforeResponse = () => jest.setSystemTime(new Date('2027-01-12T03:00:00Z'));

    await engine.runSync();

    expect(new Date(engine.getCurrentTime()).toISOString()).toBe('2027-01-12T03:00:00.000Z');
  });
});
