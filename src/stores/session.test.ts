import { createId } from '@/domain/ids';
import { MEMBER_ID } from '@/testing/builders';
import { ISSUE_10_GRAMS, loseResponse, readLotWeight, TEST_LOT } from '@/testing/testEngine';
import { createErrorResponse, createTestDevice, type TestRoutes } from '@/testing/testServices';
import { TestSyncServer } from '@/testing/testSyncServer';

import { Session, SESSION_KEY } from './session';

function getWorkspace(session: Session) {
  const state = session.store.getState();
  if (state.status !== 'signed_in') throw new Error(`status is ${state.status}, not signed_in`);
  return state.workspace;
}

async function signIn(session: Session) {
  await session.verifyCode('member@example.com', '123456');
  await getWorkspace(session).scheduler.requestSync();
}

function createSession(routeOverrides: TestRoutes = {}) {
  const server = new TestSyncServer({ rawLots: [TEST_LOT] });
  const routes: TestRoutes = {
    'GET /sync': server.fetch,
    'POST /sync': server.fetch,
    'POST /auth/verify': () => ({ token: 'test-token', memberId: MEMBER_ID }),
    'POST /auth/sign-out': jest.fn(() => ({})),
    ...routeOverrides,
  };
  const { services } = createTestDevice({ routes });
  const listKeys = (part = '') =>
    [...services.storage.values.keys()].filter((key) => key.includes(part));
  return { session: new Session(services, 'https://api.test'), server, routes, services, listKeys };
}

/** Signed in, with writes that have not been sent. */
async function createSessionWithWrites(writeCount = 1) {
  const setup = createSession();
  await signIn(setup.session);
  const workspace = getWorkspace(setup.session);
  const mutationIds = [await workspace.engine.submitMutation('issue_lot', ISSUE_10_GRAMS)];
  while (mutationIds.length < writeCount) {
    const customer = { id: createId(), name: 'Test customer' };
    mutationIds.push(await workspace.engine.submitMutation('create_customer', customer));
  }
  async function runSync() {
    await workspace.scheduler.requestSync();
    await jest.advanceTimersByTimeAsync(0);
  }
  return { ...setup, workspace, mutationIds, runSync };
}

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

describe('starting', () => {
  test('a stored session opens its rows and writes without a connection', async () => {
    const { services, routes } = await createSessionWithWrites();
    Object.assign(routes, { 'GET /sync': loseResponse, 'POST /sync': loseResponse });
    const session = new Session(services, 'https://api.test');

    await session.restoreSession();

    expect(readLotWeight(getWorkspace(session).engine)).toBe('90.000');
  });

  test('a damaged secret starts signed out', async () => {
    const { session, services } = createSession();
    await services.secureStore.writeSecret(SESSION_KEY, '{"formatV');

    await session.restoreSession();

    expect(session.store.getState()).toEqual({ status: 'signed_out', reason: null });
  });

  test('repeating a setup whose response was lost signs in to the same business', async () => {
    const { session } = createSession({
      'POST /auth/verify': () => ({ token: 'test-token', memberId: null }),
      'POST /businesses': () => createErrorResponse(409, 'already_member', 'Test refusal'),
      'GET /auth/membership': () => ({ memberId: MEMBER_ID }),
    });
    await session.verifyCode('member@example.com', '123456');

    await session.setUpBusiness({
      name: 'Test business',
      currency: 'INR',
      taxRatePct: '3',
      makingMode: 'flat',
      timeZone: 'UTC',
      branchName: 'Main branch',
    });

    expect(getWorkspace(session).options.memberId).toBe(MEMBER_ID);
  });
});

describe('a 401', () => {
  test('signs out and removes the rows, but keeps the outbox', async () => {
    const { session, server, services, runSync, listKeys } = await createSessionWithWrites();
    server.accessError = 'unauthenticated';

    await runSync();

    expect(session.store.getState()).toEqual({ status: 'signed_out', reason: 'session_expired' });
    expect(await services.secureStore.readSecret(SESSION_KEY)).toBeNull();
    expect(listKeys('/replica/')).toEqual([]);
    expect(listKeys('/outbox/')).toHaveLength(1);
  });

  test('the kept outbox syncs at the next sign-in', async () => {
    const { session, server, runSync, listKeys } = await createSessionWithWrites();
    server.accessError = 'unauthenticated';
    await runSync();
    server.accessError = null;

    await signIn(session);

    expect(server.replica.rawLots.get(TEST_LOT.id)?.weightOnHand).toBe('90.000');
    expect(listKeys('/outbox/')).toEqual([]);
  });
});

describe('signing out', () => {
  test('revokes the token and removes the rows, but keeps the outbox', async () => {
    const { session, routes, listKeys } = await createSessionWithWrites();

    await session.signOut();
    await jest.advanceTimersByTimeAsync(0);

    expect(routes['POST /auth/sign-out']).toHaveBeenCalledTimes(1);
    expect(listKeys('/replica/')).toEqual([]);
    expect(listKeys('/outbox/')).toHaveLength(1);
  });

  test("the next member on the device does not send the previous member's writes", async () => {
    const { session, server, routes } = await createSessionWithWrites();
    await session.signOut();
    routes['POST /auth/verify'] = () => ({ token: 'other-token', memberId: createId() });

    await signIn(session);

    expect(server.pushedIds).toEqual([]);
  });

  test('ends the session even when storage fails, and reports the failure', async () => {
    const { session, services } = await createSessionWithWrites();
    services.storage.crashAfter(0);

    await expect(session.signOut()).rejects.toThrow('the process has crashed');

    expect(session.store.getState()).toEqual({ status: 'signed_out', reason: null });
    expect(await services.secureStore.readSecret(SESSION_KEY)).toBeNull();
  });
});

describe('removal from the staff', () => {
  test('hands over every batch of the outbox, and then wipes the device', async () => {
    const { session, server, mutationIds, runSync, listKeys } = await createSessionWithWrites(51);
    server.accessError = 'member_removed';

    await runSync();

    expect([...new Set(server.pushedIds.flat())]).toEqual(mutationIds);
    expect(listKeys()).toEqual([]);
    expect(session.store.getState()).toEqual({ status: 'signed_out', reason: 'member_removed' });
  });

  test('wipes nothing while the handover is incomplete, and accepts no new write', async () => {
    const { workspace, server, runSync, listKeys } = await createSessionWithWrites(51);
    server.accessError = 'member_removed';
    server.beforeResponse = () => server.pushedIds.at(-1)!.length === 1 && loseResponse();

    await runSync();

    expect(listKeys('/outbox/')).toHaveLength(51);
    await expect(workspace.submit('issue_lot', ISSUE_10_GRAMS)).rejects.toMatchObject({
      code: 'signed_out',
    });
  });
});

describe('a write that needs a connection', () => {
  test("throws the server's refusal, and is not listed as not saved", async () => {
    const { session, server } = createSession();
    await signIn(session);
    const workspace = getWorkspace(session);
    server.rejectionMessage = 'Test reason';

    await expect(workspace.submitOnline('issue_lot', ISSUE_10_GRAMS)).rejects.toThrow(
      'Test reason',
    );

    expect(workspace.engine.store.getState().rejectedEntries).toEqual([]);
  });

  test('says so when the connection drops before the answer', async () => {
    const { session } = createSession({ 'POST /sync': loseResponse });
    await signIn(session);

    const write = getWorkspace(session).submitOnline('issue_lot', ISSUE_10_GRAMS);

    await expect(write).rejects.toMatchObject({ code: 'interrupted' });
  });

  test('is refused offline', async () => {
    const { workspace } = await createSessionWithWrites();
    workspace.scheduler.markOffline();

    const write = workspace.submitOnline('issue_lot', ISSUE_10_GRAMS);

    await expect(write).rejects.toMatchObject({ code: 'offline' });
  });
});
