/**
 * Holds the confirmed rows and the outbox, and publishes the rows with the pending writes applied.
 * A write's effect shows exactly once at every instant, also after a lost response or a crash.
 */
import { createStore } from 'zustand/vanilla';

import { RuleError } from '@/domain/errors';
import { createId } from '@/domain/ids';
import { EMPTY_REPLICA, type Replica } from '@/domain/replica';
import type { Coordinates, Mutation, MutationType, PayloadByType } from '@/domain/types';
import { type ApiClient, isApiError } from '@/services/apiClient';
import type { KeyValueStorage } from '@/services/deviceServices';

import { Outbox, type OutboxEntry } from './outbox';
import { DAY_MS, pruneClosedRows } from './pruning';
import { applyNewMutation, applyPendingMutations } from './reducers';
import { ReplicaStorage, type Snapshot } from './replicaStorage';
import { StorageError } from './storedValues';
import { handOverEntries, type SyncProgress, SyncRound } from './syncRound';
import { TaskQueue } from './taskQueue';

/** A smaller change of the clock offset is network jitter, and not worth a storage write. */
const CLOCK_TOLERANCE_MS = 2000;

export interface SyncState {
  /** Null until the first download is complete. */
  replica: Replica | null;
  pendingEntries: readonly OutboxEntry[];
  rejectedEntries: readonly OutboxEntry[];
  progress: SyncProgress | null;
}

export interface SyncEngineOptions {
  memberId: string;
  api: ApiClient;
  storage: KeyValueStorage;
  getCoordinates?: () => Coordinates | null;
  /** Defaults to `Date.now`. */
  getDeviceTime?: () => number;
}

export class SyncEngine {
  readonly store = createStore<SyncState>(() => ({
    replica: null,
    pendingEntries: [],
    rejectedEntries: [],
    progress: null,
  }));

  private readonly outbox: Outbox;
  private readonly replicaStorage: ReplicaStorage;
  private readonly writeQueue = new TaskQueue();
  private readonly syncQueue = new TaskQueue();
  private readonly saveQueue = new TaskQueue();
  private confirmed: Omit<Snapshot, 'acknowledgedIds'> | null = null;
  private saved: Omit<Snapshot, 'acknowledgedIds'> | null = null;
  private round: SyncRound | null = null;
  private prunedAtMs = 0;
  private isRemoved = false;
  private isClosed = false;

  constructor(private readonly options: SyncEngineOptions) {
    this.outbox = new Outbox(options.storage, options.memberId);
    this.replicaStorage = new ReplicaStorage(options.storage, options.memberId);
  }

  private getDeviceTime(): number {
    return this.options.getDeviceTime?.() ?? Date.now();
  }

  /** The device's clock, corrected from the server's. */
  getCurrentTime(): number {
    return this.getDeviceTime() + (this.confirmed?.clockOffsetMs ?? 0);
  }

  async loadStoredData(): Promise<void> {
    const snapshot = await this.replicaStorage.loadSnapshot();
    await this.outbox.loadEntries(snapshot?.acknowledgedIds ?? []);
    this.confirmed = snapshot;
    this.saved = snapshot;
    this.publishState(this.buildView());
  }

  private buildView(): Replica | null {
    const mutations = this.outbox.pendingEntries.map((entry) => entry.mutation);
    return (
      this.confirmed &&
      applyPendingMutations(this.confirmed.replica, this.options.memberId, mutations)
    );
  }

  private publishState(replica: Replica | null): void {
    const { pendingEntries, rejectedEntries } = this.outbox;
    this.store.setState({ replica, pendingEntries, rejectedEntries });
  }

  /**
   * Resolves to the mutation's id once it is durable in the outbox. Rejects with a `RuleError` or a
   * `StorageError`, and then nothing has changed.
   */
  submitMutation<Type extends MutationType>(
    type: Type,
    payload: PayloadByType[Type],
  ): Promise<string> {
    return this.writeQueue.runTask(async () => {
      const { replica } = this.store.getState();
      if (!replica || this.isRemoved || this.isClosed) {
        throw new RuleError('signed_out', 'You no longer have access to this business.');
      }
      const occurredAt = new Date(this.getCurrentTime()).toISOString();
      const coordinates = this.options.getCoordinates?.();
      const json = JSON.stringify({ id: createId(), type, occurredAt, ...coordinates, payload });
      // The JSON copy is what a restart reads: no undefined field, no object shared with the caller.
      const mutation = JSON.parse(json) as Mutation;
      const changedReplica = applyNewMutation(replica, this.options.memberId, mutation);
      await this.outbox.appendEntry(mutation);
      const isCurrent = this.store.getState().replica === replica;
      this.publishState(isCurrent ? changedReplica : this.buildView());
      return mutation.id;
    });
  }

  async dismissRejection(entry: OutboxEntry): Promise<void> {
    // Queued behind any running save, which would otherwise store the rejection again.
    await this.saveQueue.runTask(() => this.outbox.dismissRejection(entry));
    this.publishState(this.store.getState().replica);
  }

  /** Sends the waiting writes and pulls all changes. Rejects with an `ApiError` or a `StorageError`. */
  runSync(): Promise<void> {
    return this.syncQueue.runTask(async () => {
      if (this.isClosed) return;
      try {
        this.commitRound(await this.completeRound());
      } catch (error) {
        if (isApiError(error, 'member_removed')) await this.handOverOutbox();
        throw error;
      } finally {
        this.store.setState({ progress: null });
      }
      await this.saveConfirmed();
    });
  }

  private async completeRound(): Promise<SyncRound> {
    this.round ??= new SyncRound(
      this.options.api,
      this.confirmed?.replica ?? EMPTY_REPLICA,
      this.confirmed?.cursor ?? null,
      (progress) => this.store.setState({ progress }),
      () => this.getDeviceTime(),
    );
    await this.round.runToCompletion(this.outbox.pendingEntries);
    return this.round;
  }

  /**
   * A response that was read late, as after a suspension, bounds the offset only loosely. So the
   * offset changes only when the response contradicts it, and then never runs ahead of the server.
   */
  private estimateClockOffset(round: SyncRound): number {
    const offsetMs = this.confirmed?.clockOffsetMs ?? 0;
    const { minimumMs, maximumMs } = round.clockOffsetRange;
    const isConsistent =
      offsetMs > minimumMs - CLOCK_TOLERANCE_MS && offsetMs < maximumMs + CLOCK_TOLERANCE_MS;
    return isConsistent ? offsetMs : minimumMs;
  }

  private commitRound(round: SyncRound): void {
    this.round = null;
    const previous = this.confirmed;
    const clockOffsetMs = this.estimateClockOffset(round);
    const nowMs = this.getDeviceTime() + clockOffsetMs;
    let { replica } = round;
    if (nowMs - this.prunedAtMs > DAY_MS) {
      replica = pruneClosedRows(replica, nowMs);
      this.prunedAtMs = nowMs;
    }
    const cursor = round.cursor ?? '';
    if (
      clockOffsetMs === previous?.clockOffsetMs &&
      cursor === previous.cursor &&
      replica === previous.replica &&
      round.results.size === 0
    ) {
      return;
    }
    this.confirmed = { replica, cursor, clockOffsetMs };
    this.outbox.applyResults(round.results);
    this.publishState(this.buildView());
  }

  /** After a failure the screen stays current, and the next sync saves again. */
  private async saveConfirmed(): Promise<void> {
    const { confirmed } = this;
    const isSaved = confirmed === this.saved && !this.outbox.hasUnstoredAnswers;
    if (!confirmed || isSaved || this.isClosed) return;
    try {
      await this.saveQueue.runTask(() =>
        this.outbox.storeAnswers((acknowledgedIds) =>
          this.replicaStorage.saveSnapshot({ ...confirmed, acknowledgedIds }),
        ),
      );
    } catch (cause) {
      throw new StorageError(cause);
    }
    this.saved = confirmed;
  }

  private async handOverOutbox(): Promise<void> {
    this.isRemoved = true;
    await this.writeQueue.runTask(() =>
      handOverEntries(this.options.api, this.outbox.pendingEntries),
    );
  }

  /** Stops the engine and removes the stored rows. The outbox stays, for the member's return. */
  async closeAndRemoveReplica(): Promise<void> {
    this.isClosed = true;
    // The next engine must find every entry, or it would reuse a sequence number.
    await this.writeQueue.runTask(() => Promise.resolve());
    await this.saveQueue.runTask(() => this.replicaStorage.removeSnapshot());
  }
}
