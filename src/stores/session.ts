/** Who is signed in. A stored session opens the device's data without a connection. */
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import type { Schemas } from '@/domain/types';
import { parseValue, serializeValue } from '@/offline/storedValues';
import type { AccessLoss } from '@/offline/syncScheduler';
import { Workspace } from '@/offline/workspace';
import { type ApiClient, createApiClient, isApiError, readResponse } from '@/services/apiClient';
import type { DeviceServices } from '@/services/deviceServices';

export const SESSION_KEY = 'session';

const credentialsSchema = z.object({
  token: z.string(),
  email: z.string(),
  memberId: z.string().nullable(),
});

type Credentials = z.infer<typeof credentialsSchema>;

export type SessionState =
  | { status: 'loading' }
  | { status: 'signed_out'; reason: AccessLoss | null }
  | { status: 'needs_setup'; credentials: Credentials }
  | { status: 'signed_in'; credentials: Credentials; workspace: Workspace };

export class Session {
  readonly store = createStore<SessionState>(() => ({ status: 'loading' }));

  constructor(
    private readonly services: DeviceServices,
    private readonly apiUrl: string,
  ) {}

  private createApi(token?: string): ApiClient {
    return createApiClient(this.apiUrl, this.services.network, token);
  }

  private async activateCredentials(credentials: Credentials): Promise<void> {
    const { token, memberId } = credentials;
    if (memberId === null) {
      this.store.setState({ status: 'needs_setup', credentials }, true);
      return;
    }
    const workspace = new Workspace({
      services: this.services,
      apiUrl: this.apiUrl,
      token,
      memberId,
      onAccessLost: (reason) => {
        this.endSession(reason).catch((error: unknown) => {
          console.error(`Removing the stored data after ${reason} failed`, error);
        });
      },
    });
    await workspace.open();
    this.store.setState({ status: 'signed_in', credentials, workspace }, true);
  }

  private async saveCredentials(credentials: Credentials): Promise<void> {
    await this.services.secureStore.writeSecret(SESSION_KEY, serializeValue(credentials));
    await this.activateCredentials(credentials);
  }

  async restoreSession(): Promise<void> {
    const text = await this.services.secureStore.readSecret(SESSION_KEY);
    const { data: credentials } = credentialsSchema.safeParse(parseValue(text));
    if (credentials) await this.activateCredentials(credentials);
    else this.store.setState({ status: 'signed_out', reason: null }, true);
  }

  async requestCode(email: string): Promise<void> {
    await readResponse(this.createApi().POST('/auth/start', { body: { email } }));
  }

  async verifyCode(email: string, code: string): Promise<void> {
    const { token, memberId } = await readResponse(
      this.createApi().POST('/auth/verify', { body: { email, code } }),
    );
    await this.saveCredentials({ token, email, memberId });
  }

  async setUpBusiness(body: Schemas['BusinessSetup']): Promise<void> {
    const state = this.store.getState();
    if (state.status !== 'needs_setup') return;
    const api = this.createApi(state.credentials.token);
    const { memberId } = await readResponse(api.POST('/businesses', { body })).catch(
      (error: unknown) => {
        // An earlier attempt succeeded, and its response was lost.
        if (isApiError(error, 'already_member')) return readResponse(api.GET('/auth/membership'));
        throw error;
      },
    );
    await this.saveCredentials({ ...state.credentials, memberId });
  }

  async signOut(): Promise<void> {
    const state = this.store.getState();
    if (!('credentials' in state)) return;
    await this.endSession(null).finally(() => {
      // Signing out works offline; the server's session row then lapses at its expiry.
      this.createApi(state.credentials.token)
        .POST('/auth/sign-out')
        .catch(() => undefined);
    });
  }

  /** The session ends even if storage fails, because a closed workspace accepts no write. */
  private async endSession(reason: AccessLoss | null): Promise<void> {
    const state = this.store.getState();
    try {
      if (state.status === 'signed_in') {
        await state.workspace.close();
        if (reason === 'member_removed') await state.workspace.removeMemberData();
      }
    } finally {
      await this.services.secureStore
        .deleteSecret(SESSION_KEY)
        .finally(() => this.store.setState({ status: 'signed_out', reason }, true));
    }
  }
}
