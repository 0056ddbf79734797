import type { PermissionResponse } from 'expo';

import { createPermission } from './permissions';

function createTestPermission(status: string, canAskAgain: boolean) {
  const response = { status, canAskAgain, granted: status === 'granted', expires: 'never' };
  const readResponse = async () => response as PermissionResponse;
  return createPermission(readResponse, readResponse);
}

test.each([
  ['granted', true, 'granted'],
  ['undetermined', true, 'undetermined'],
  ['denied', true, 'undetermined'],
  ['denied', false, 'denied'],
])('status %s with canAskAgain %s is %s', async (status, canAskAgain, expectedState) => {
  const permission = createTestPermission(status, canAskAgain);

  expect(await permission.getPermission()).toBe(expectedState);
});

test('a refused permission stays denied, so that its dialog is not shown in a loop', async () => {
  const permission = createTestPermission('denied', true);

  await permission.requestPermission();

  expect(await permission.getPermission()).toBe('denied');
});
