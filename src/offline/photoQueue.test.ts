import { createApiClient } from '@/services/apiClient';
import { createTestItem, createTestReplica, MEMBER_ID } from '@/testing/builders';
import { MemoryStorage } from '@/testing/memoryStorage';

import { LocalValues } from './localValues';
import { PHOTO_ENTRIES, PhotoQueue } from './photoQueue';

const ITEM_ID = '2c000000-0000-4000-8000-000000000001';

function createResponse(status: number, body: object = {}) {
  return new Response(JSON.stringify(body), { status });
}

/** Pass an earlier result to start again from what it has stored. */
async function openQueue({ storage = new MemoryStorage(), files = new Map<string, Blob>() } = {}) {
  const fetch = jest.fn(async (_request: Request) => createResponse(200));
  const photoFiles = {
    pickPhotos: async () => [],
    storePhoto: jest.fn(async (id: string, uri: string) => void files.set(id, new Blob([uri]))),
    getPhotoUri: async (id: string) => id,
    readPhoto: async (id: string) => files.get(id) ?? null,
    deletePhoto: async (id: string) => void files.delete(id),
    clearCache: async () => undefined,
  };
  const localValues = new LocalValues(storage, MEMBER_ID);
  await localValues.loadValues();
  const api = createApiClient('https://api.test', { fetch }, 'test-token');
  const queue = new PhotoQueue(api, photoFiles, localValues);
  return {
    ...{ queue, fetch, photoFiles, files, storage },
    getEntries: () => localValues.getValue(PHOTO_ENTRIES),
    async queuePhotos(photoCount = 1) {
      const photoIds = [];
      while (photoIds.length < photoCount) photoIds.push(await queue.addDraft(ITEM_ID, 'bytes'));
      await queue.enqueuePhotos(photoIds);
      await jest.advanceTimersByTimeAsync(0);
      return photoIds;
    },
  };
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));
afterEach(() => jest.clearAllTimers());

test('a photo is sent as multipart data with its id and the bearer token', async () => {
  const { fetch, queuePhotos } = await openQueue();

  const [photoId] = await queuePhotos();

  const [request] = fetch.mock.calls[0]!;
  const body = await request.text();
  expect(request.headers.get('Authorization')).toBe('Bearer test-token');
  expect(body).toContain(`name="id"\r\n\r\n${photoId}\r\n`);
  expect(body).toMatch(new RegExp(`name="file"; filename="${photoId}.jpg"[^]*\r\n\r\nbytes\r\n`));
});

test('an uploaded photo leaves no file and no entry', async () => {
  const { files, getEntries, queuePhotos } = await openQueue();

  await queuePhotos();

  expect(files.size).toBe(0);
  expect(getEntries()).toEqual([]);
});

test('a draft is not uploaded', async () => {
  const { queue, fetch } = await openQueue();
  await queue.addDraft(ITEM_ID, 'bytes');

  await queue.requestUpload();

  expect(fetch).not.toHaveBeenCalled();
});

test('a failed upload is retried with a growing delay', async () => {
  const { fetch, queuePhotos } = await openQueue();
  fetch.mockRejectedValue(new TypeError('offline'));
  await queuePhotos();

  // The first two delays are 2 to 3 s and 4 to 6 s.
  await jest.advanceTimersByTimeAsync(5900);
  const earlyCallCount = fetch.mock.calls.length;
  await jest.advanceTimersByTimeAsync(3200);

  expect([earlyCallCount, fetch.mock.calls.length]).toEqual([2, 3]);
});

test('a queued photo is uploaded after a restart', async () => {
  const before = await openQueue();
  before.fetch.mockRejectedValue(new TypeError('offline'));
  await before.queuePhotos();
  before.queue.stop();

  const after = await openQueue(before);
  await after.queue.requestUpload();

  expect(after.fetch).toHaveBeenCalledTimes(1);
  expect(after.getEntries()).toEqual([]);
});

test('a rejected photo keeps its file and the reason, and is not retried', async () => {
  const { fetch, files, getEntries, queuePhotos } = await openQueue();
  fetch.mockResolvedValue(createResponse(422, { code: 'invalid_image', message: 'Not a photo.' }));

  await queuePhotos();
  await jest.advanceTimersByTimeAsync(600_000);

  expect(getEntries()).toMatchObject([{ status: 'rejected', message: 'Not a photo.' }]);
  expect(files.size).toBe(1);
  expect(fetch).toHaveBeenCalledTimes(1);
});

test.each([
  [503, { code: 'storage_failed', message: 'Try later.' }],
  [401, { code: 'unauthenticated', message: 'Sign in.' }],
  [403, {}],
])(
  'status %d with body %j keeps the photo queued and does not block the next',
  async (status, body) => {
    const { fetch, getEntries, queuePhotos } = await openQueue();
    fetch.mockResolvedValueOnce(createResponse(status, body));

    const [firstId] = await queuePhotos(2);

    expect(getEntries()).toMatchObject([{ id: firstId, status: 'queued' }]);
  },
);

test('a photo whose file is gone is rejected without a request', async () => {
  const { fetch, photoFiles, getEntries, queuePhotos } = await openQueue();
  photoFiles.storePhoto.mockResolvedValue(undefined);

  await queuePhotos();

  expect(getEntries()).toMatchObject([
    { status: 'rejected', message: 'The photo is no longer on this phone.' },
  ]);
  expect(fetch).not.toHaveBeenCalled();
});

test('a photo that cannot be stored throws and leaves no entry', async () => {
  const { queue, photoFiles, getEntries } = await openQueue();
  photoFiles.storePhoto.mockRejectedValue(new Error('disk full'));

  await expect(queue.addDraft(ITEM_ID, 'bytes')).rejects.toThrow('Free up some space');

  expect(getEntries()).toEqual([]);
});

test('after a crash, the draft of a saved item is queued and any other is deleted', async () => {
  const before = await openQueue();
  const savedId = await before.queue.addDraft(ITEM_ID, 'saved');
  await before.queue.addDraft(ITEM_ID, 'abandoned');
  const item = createTestItem({ id: ITEM_ID, photoIds: [savedId] });

  const after = await openQueue(before);
  await after.queue.recoverDrafts(createTestReplica({ items: [item] }).items);

  expect(after.getEntries()).toMatchObject([{ id: savedId, status: 'queued' }]);
  expect([...after.files.keys()]).toEqual([savedId]);
});

test('a stopped queue does not retry', async () => {
  const { queue, fetch, queuePhotos } = await openQueue();
  fetch.mockRejectedValue(new TypeError('offline'));
  await queuePhotos();

  queue.stop();
  await jest.advanceTimersByTimeAsync(600_000);

  expect(fetch).toHaveBeenCalledTimes(1);
});
