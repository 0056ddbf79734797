/** Sign-in and business setup, over a connection without faults. */
import { randomUUID } from 'node:crypto';

import type { MutationType, PayloadByType } from '@/domain/types';
import { SyncEngine } from '@/offline/syncEngine';
import { createApiClient, readResponse } from '@/services/apiClient';
import { createTestMutation } from '@/testing/builders';
import { MemoryStorage } from '@/testing/memoryStorage';

import type { ServerProcess } from './serverProcess';

export interface Account {
  email: string;
  token: string;
  memberId: string;
}

export function connectToServer(server: ServerProcess, token?: string) {
  return createApiClient(server.url, { fetch }, token);
}

function createEmail() {
  return `test-${randomUUID()}@example.com`;
}

/** A zone in which it is about noon, so that the business date does not change during a run. */
function getNoonTimeZone() {
  const offsetHours = new Date().getUTCHours() - 12;
  return `Etc/GMT${offsetHours < 0 ? '' : '+'}${offsetHours}`;
}

export async function signIn(server: ServerProcess, email: string): Promise<Account> {
  const api = connectToServer(server);
  await readResponse(api.POST('/auth/start', { body: { email } }));
  const response = await fetch(`${server.url}/dev/sign-in-code?${new URLSearchParams({ email })}`);
  const { code } = await response.json();
  const signedIn = await readResponse(api.POST('/auth/verify', { body: { email, code } }));
  return { email, token: signedIn.token, memberId: signedIn.memberId! };
}

/** Returns the owner's account. */
export async function createBusiness(server: ServerProcess): Promise<Account> {
  const account = await signIn(server, createEmail());
  const { memberId } = await readResponse(
    connectToServer(server, account.token).POST('/businesses', {
      body: {
        name: 'Test business',
        currency: 'INR',
        taxRatePct: '3',
        makingMode: 'per_gram',
        timeZone: getNoonTimeZone(),
        branchName: 'Main branch',
      },
    }),
  );
  return { ...account, memberId };
}

/** Bypasses the app's rule checks. */
export async function pushMutation<Type extends MutationType>(
  server: ServerProcess,
  account: Account,
  type: Type,
  payload: PayloadByType[Type],
) {
  const mutation = { ...createTestMutation(type, payload), occurredAt: new Date().toISOString() };
  const { results } = await readResponse(
    connectToServer(server, account.token).POST('/sync', { body: { mutations: [mutation] } }),
  );
  expect(results[0]).not.toMatchObject({ status: 'rejected' });
}

export async function addOwner(server: ServerProcess, owner: Account) {
  const invitation = { id: randomUUID(), email: createEmail(), role: 'owner' as const };
  await pushMutation(server, owner, 'invite_member', invitation);
  return signIn(server, invitation.email);
}

export async function downloadReplica(server: ServerProcess, { token, memberId }: Account) {
  const api = connectToServer(server, token);
  const engine = new SyncEngine({ memberId, api, storage: new MemoryStorage() });
  await engine.runSync();
  return engine.store.getState().replica!;
}
