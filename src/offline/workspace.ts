/** Everything that runs for a signed-in member, wired together. */
import { RuleError } from '@/domain/errors';
import type { Coordinates, MutationType, PayloadByType } from '@/domain/types';
import { type ApiClient, createApiClient } from '@/services/apiClient';
import type { DeviceServices } from '@/services/deviceServices';

import { LiveSocket } from './liveSocket';
import { LocalValues } from './localValues';
import type { OutboxEntry } from './outbox';
import { PhotoQueue } from './photoQueue';
import { getMemberPrefix, removeValuesWithPrefix } from './storedValues';
import { SyncEngine } from './syncEngine';
import { type AccessLoss, SyncScheduler } from './syncScheduler';

export interface WorkspaceOptions {
  services: DeviceServices;
  apiUrl: string;
  token: string;
  memberId: string;
  onAccessLost: (reason: AccessLoss) => void;
}

/** A photo file that cannot be removed must not prevent opening or closing the workspace. */
function logPhotoCleanupError(error: unknown): void {
  console.error('Photo cleanup failed', error);
}

export class Workspace {
  readonly api: ApiClient;
  readonly engine: SyncEngine;
  readonly scheduler: SyncScheduler;
  readonly localValues: LocalValues;
  readonly photoQueue: PhotoQueue;
  private readonly socket: LiveSocket;
  private coordinates: Coordinates | null = null;
  private stopWatchingConnection: (() => void) | undefined;

  constructor(readonly options: WorkspaceOptions) {
    const { services, apiUrl, token, memberId } = options;
    this.api = createApiClient(apiUrl, services.network, token);
    this.engine = new SyncEngine({
      memberId,
      api: this.api,
      storage: services.storage,
      getCoordinates: () => this.coordinates,
    });
    this.scheduler = new SyncScheduler(() => this.engine.runSync(), options.onAccessLost);
    this.localValues = new LocalValues(services.storage, memberId);
    this.photoQueue = new PhotoQueue(this.api, services.photoFiles, this.localValues);
    this.socket = new LiveSocket(
      services.network,
      apiUrl,
      token,
      () => void this.scheduler.requestSync(),
    );
  }

  async open(): Promise<void> {
    await Promise.all([this.engine.loadStoredData(), this.localValues.loadValues()]);
    const { replica } = this.engine.store.getState();
    if (replica) await this.photoQueue.recoverDrafts(replica.items).catch(logPhotoCleanupError);
    void this.refreshCoordinates();
    this.stopWatchingConnection = this.options.services.network.watchConnection((isConnected) => {
      if (isConnected) {
        this.reconnect();
      } else {
        this.socket.disconnect();
        this.scheduler.markOffline();
      }
    });
  }

  reconnect(): void {
    this.socket.connect();
    void this.photoQueue.requestUpload();
    void this.scheduler.requestSync();
  }

  /** Writes carry the last fix, so waiting for a new one never delays a save. */
  async refreshCoordinates(): Promise<void> {
    // Having no fix is normal indoors, and the write is then saved without coordinates.
    this.coordinates = await this.options.services.location.readCoordinates().catch(() => null);
  }

  /** Resolves once the write is durable on this device. It syncs in the background. */
  async submit<Type extends MutationType>(type: Type, payload: PayloadByType[Type]): Promise<void> {
    await this.engine.submitMutation(type, payload);
    void this.scheduler.requestSync();
    void this.refreshCoordinates();
  }

  /** For a write that needs a connection: waits for the server, and throws its refusal. */
  async submitOnline<Type extends MutationType>(
    type: Type,
    payload: PayloadByType[Type],
  ): Promise<void> {
    if (!this.scheduler.store.getState().isOnline) {
      throw new RuleError('offline', 'This needs a connection.');
    }
    const mutationId = await this.engine.submitMutation(type, payload);
    await this.scheduler.requestSync();
    const { pendingEntries, rejectedEntries } = this.engine.store.getState();
    const isSubmitted = (entry: OutboxEntry): boolean => entry.mutation.id === mutationId;
    if (pendingEntries.some(isSubmitted) && !this.scheduler.store.getState().isOnline) {
      throw new RuleError('interrupted', 'The connection dropped. This is sent when it returns.');
    }
    const entry = rejectedEntries.find(isSubmitted);
    if (!entry?.rejection) return;
    await this.engine.dismissRejection(entry);
    throw new RuleError(entry.rejection.code, entry.rejection.message);
  }

  stopSyncing(): void {
    this.stopWatchingConnection?.();
    this.socket.disconnect();
    this.scheduler.stop();
    this.photoQueue.stop();
  }

  /** Removes the business's rows and viewed photos. Unsynced writes and photos stay for this member. */
  async close(): Promise<void> {
    this.stopSyncing();
    await this.engine.closeAndRemoveReplica();
    await this.options.services.photoFiles.clearCache().catch(logPhotoCleanupError);
  }

  /** For a removed member, whose unsynced writes the engine has already handed over. */
  async removeMemberData(): Promise<void> {
    await this.photoQueue.discardPhotos(() => true).catch(logPhotoCleanupError);
    await removeValuesWithPrefix(
      this.options.services.storage,
      getMemberPrefix(this.options.memberId),
    );
  }
}
