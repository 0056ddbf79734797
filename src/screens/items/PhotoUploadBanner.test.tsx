import { act, screen } from '@testing-library/react-native';

import { createTestItem, createTestPage } from '@/testing/builders';
import { pressControl, renderApp } from '@/testing/renderApp';
import { createErrorResponse, type TestRoutes } from '@/testing/testServices';

const item = createTestItem();

async function saveNewPhoto(routes: TestRoutes) {
  const app = await renderApp({ path: `/items/${item.id}/edit`, rows: { items: [item] }, routes });
  await pressControl('Take photo');
  await pressControl('Save piece');
  return app;
}

const rejectUpload = () => createErrorResponse(422, 'invalid_image', "This isn't a photo.");

test('an upload in progress is shown', async () => {
  await saveNewPhoto({});

  expect(screen.getByText('Uploading 1 photo…')).toBeOnTheScreen();
});

test('Retry uploads a waiting photo at once', async () => {
  const upload = jest.fn().mockReturnValueOnce(createErrorResponse(503, 'busy', 'Busy.'));
  const app = await saveNewPhoto({ 'POST /photos': upload.mockReturnValue({}) });

  await pressControl(/1 photo waiting to upload/);

  expect(screen.queryByText(/1 photo/)).toBeNull();
  expect(app.services.photoFiles.deletePhoto).toHaveBeenCalledTimes(1);
});

test('a rejected photo says why, and can be removed from its item', async () => {
  const app = await saveNewPhoto({ 'POST /photos': rejectUpload });

  await pressControl(/Photo not uploaded. This isn't a photo./);
  await pressControl('Remove photo');
  await pressControl('Remove photo');

  expect((await app.readOutbox()).at(-1)?.payload).toEqual({ id: item.id, photoIds: [] });
  expect(screen.queryByText(/Photo not uploaded/)).toBeNull();
});

test("a removed member's queued photos and cached photos are deleted", async () => {
  let isRemoved = false;
  const answerSync = () =>
    isRemoved ? createErrorResponse(403, 'member_removed', 'Removed.') : createTestPage();
  const app = await saveNewPhoto({
    'GET /sync': answerSync,
    'POST /sync': () => (isRemoved ? answerSync() : createErrorResponse(503, 'busy', 'Busy.')),
  });

  isRemoved = true;
  await act(() => jest.advanceTimersByTimeAsync(10_000));

  expect(app.services.photoFiles.deletePhoto).toHaveBeenCalledTimes(1);
  expect(app.services.photoFiles.clearCache).toHaveBeenCalledTimes(1);
});
