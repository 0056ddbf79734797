import { ApiError } from '@/services/apiClient';

import { calculateRetryDelayMs } from './retryDelay';
import { StorageError } from './storedValues';
import { SyncScheduler } from './syncScheduler';

const UNREACHABLE_ERROR = new ApiError(null, 'unreachable', 'Test failure');

function createScheduler() {
  const runSync = jest.fn(async (): Promise<void> => undefined);
  const onAccessLost = jest.fn();
  return { runSync, onAccessLost, scheduler: new SyncScheduler(runSync, onAccessLost) };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0);
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('requests during a sync share one more sync', async () => {
  const { scheduler, runSync } = createScheduler();

  await Promise.all([1, 2, 3, 4].map(() => scheduler.requestSync()));

  expect(runSync).toHaveBeenCalledTimes(2);
});

test.each([0, 1, 2, 3, 4, 5])(
  'a request %i microtasks into a sync resolves after a sync of its own',
  async (tickCount) => {
    const { scheduler, runSync } = createScheduler();
    let finishedCount = 0;
    runSync.mockResolvedValueOnce().mockImplementation(async () => {
      await new Promise((resolve) => setTimeout(resolve, 10));
      finishedCount += 1;
    });
    void scheduler.requestSync();
    for (let tick = 0; tick < tickCount; tick += 1) await Promise.resolve();

    const countAtResolution = scheduler.requestSync().then(() => finishedCount);
    await jest.advanceTimersByTimeAsync(10);

    expect(await countAtResolution).toBe(1);
  },
);

test('a sync that ends after the network went down leaves it offline', async () => {
  const { scheduler } = createScheduler();
  const sync = scheduler.requestSync();

  scheduler.markOffline();
  await sync;

  expect(scheduler.store.getState().isOnline).toBe(false);
});

test('it syncs every minute', async () => {
  const { scheduler, runSync } = createScheduler();
  await scheduler.requestSync();

  await jest.advanceTimersByTimeAsync(120_000);

  expect(runSync).toHaveBeenCalledTimes(3);
});

test('failures are retried after 2, 4 and 8 seconds', async () => {
  const { scheduler, runSync } = createScheduler();
  const startMs = Date.now();
  const attemptTimesMs: number[] = [];
  runSync.mockImplementation(async () => {
    attemptTimesMs.push(Date.now() - startMs);
    throw UNREACHABLE_ERROR;
  });
  await scheduler.requestSync();

  await jest.advanceTimersByTimeAsync(20_000);

  expect(attemptTimesMs).toEqual([0, 2000, 6000, 14_000]);
  expect(scheduler.store.getState().isOnline).toBe(false);
});

test('a successful retry marks the client online', async () => {
  const { scheduler, runSync } = createScheduler();
  runSync.mockRejectedValueOnce(UNREACHABLE_ERROR);
  await scheduler.requestSync();

  await jest.advanceTimersByTimeAsync(2000);

  expect(scheduler.store.getState().isOnline).toBe(true);
});

test.each([
  [1, 0.5, 2500],
  [5000, 0, 300_000],
  [5000, 0.5, 285_000],
])('after %i failures with jitter %d the delay is %i ms', (failureCount, jitter, expectedMs) => {
  jest.spyOn(Math, 'random').mockReturnValue(jitter);

  expect(calculateRetryDelayMs(failureCount)).toBe(expectedMs);
});

test('a storage failure is reported as a full disk, not as offline', async () => {
  const { scheduler, runSync } = createScheduler();
  runSync.mockRejectedValue(new StorageError(new Error('the disk is full')));

  await scheduler.requestSync();

  expect(scheduler.store.getState()).toEqual({ isOnline: true, isStorageFull: true });
});

test.each([
  [401, 'unauthenticated', [['session_expired']], 1],
  [403, 'member_removed', [['member_removed']], 1],
  [403, 'permission_denied', [], 2],
  [401, 'unavailable', [], 2],
])(
  'status %i with code %s reports the access losses %j',
  async (status, code, expectedCalls, expectedSyncCount) => {
    const { scheduler, runSync, onAccessLost } = createScheduler();
    runSync.mockRejectedValue(new ApiError(status, code, 'Test failure'));

    await scheduler.requestSync();
    await jest.advanceTimersByTimeAsync(2000);

    expect(onAccessLost.mock.calls).toEqual(expectedCalls);
    expect(runSync).toHaveBeenCalledTimes(expectedSyncCount);
  },
);

test('a stopped scheduler runs no sync', async () => {
  const { scheduler, runSync } = createScheduler();
  await scheduler.requestSync();

  scheduler.stop();
  await scheduler.requestSync();
  await jest.advanceTimersByTimeAsync(120_000);

  expect(runSync).toHaveBeenCalledTimes(1);
});
