/** One phone: the app's `SyncEngine` over storage, a network and a clock that can all fail. */
import { RuleError } from '@/domain/errors';
import type { Mutation } from '@/domain/types';
import { StorageError } from '@/offline/storedValues';
import { SyncEngine, type SyncState } from '@/offline/syncEngine';
import { ApiError, createApiClient } from '@/services/apiClient';
import { type GeneratedType, GENERATORS } from '@/testing/generators';
import { findLedgerDifferences } from '@/testing/ledgerChecks';
import { MemoryStorage } from '@/testing/memoryStorage';
import type { Random } from '@/testing/random';

import { type Account, connectToServer, signIn } from './accounts';
import { FaultyNetwork } from './faultyNetwork';
import { findEffectViolations } from './invariants';
import type { ServerProcess } from './serverProcess';
import { countEvent } from './statistics';

export class SimulatedClient {
  readonly network: FaultyNetwork;
  /** By id, each write that the engine reported as saved. */
  readonly savedMutations = new Map<string, Mutation>();
  /** Found in any state that the engine published. */
  readonly violations = new Set<string>();
  clockSkewMs = 0;
  isDiskFull = false;
  /** The process dies once this many more keys have been written or removed. */
  changesUntilCrash = Infinity;
  private hasCrashed = false;
  private readonly storage = new MemoryStorage();
  private engine!: SyncEngine;

  constructor(
    private readonly server: ServerProcess,
    private readonly random: Random,
    public account: Account,
  ) {
    this.network = new FaultyNetwork(server, random);
    this.storage.beforeChange = (operation) => {
      this.hasCrashed ||= this.changesUntilCrash === 0;
      if (this.hasCrashed) throw new Error('the process has crashed');
      if (this.isDiskFull && operation === 'write') {
        countEvent('write to a full disk');
        throw new Error('the disk is full');
      }
      this.changesUntilCrash -= 1;
    };
  }

  get state(): SyncState {
    return this.engine.store.getState();
  }

  get generatorContext() {
    const { replica } = this.state;
    return replica && { random: this.random, replica, nowMs: this.engine.getCurrentTime() };
  }

  private checkState(state: SyncState) {
    countEvent('checked state');
    for (const { mutation } of state.pendingEntries) this.savedMutations.set(mutation.id, mutation);
    const violations = [
      ...findEffectViolations(state, this.account.memberId, this.savedMutations.values()),
      ...(state.replica ? findLedgerDifferences(state.replica) : []),
    ];
    for (const violation of violations) this.violations.add(violation);
  }

  /** Drops everything in memory, and starts from what is stored. */
  async restart() {
    this.hasCrashed = false;
    this.engine = new SyncEngine({
      memberId: this.account.memberId,
      api: createApiClient(
        this.server.url,
        { fetch: this.network.sendRequest },
        this.account.token,
      ),
      storage: this.storage,
      getCoordinates: () => ({ lat: 12.5, lng: 77.5 }),
      getDeviceTime: () => Date.now() + this.clockSkewMs,
    });
    this.engine.store.subscribe((state) => this.checkState(state));
    await this.engine.loadStoredData();
  }

  async restartIfCrashed() {
    if (!this.hasCrashed) return;
    countEvent('crash at a storage write');
    this.changesUntilCrash = Infinity;
    await this.restart();
  }

  /** Returns whether a write of `type` was saved. A rule or the storage may refuse it. */
  async submitWrite(type: GeneratedType) {
    const context = this.generatorContext;
    if (!context) return false;
    try {
      const mutationId = await this.engine.submitMutation(type, GENERATORS[type](context));
      if (!this.savedMutations.has(mutationId)) this.violations.add(`${type} was never published`);
      countEvent('saved write');
      return true;
    } catch (error) {
      if (error instanceof RuleError || error instanceof StorageError) return false;
      throw error;
    }
  }

  /** Rejects on any failure. */
  runSync() {
    return this.engine.runSync();
  }

  /** Tolerates the failures that the injected faults cause, and no other. */
  async attemptSync() {
    await this.runSync().catch((error) => {
      const isUnreachable = error instanceof ApiError && error.status === null;
      if (!isUnreachable && !(error instanceof StorageError)) throw error;
    });
  }

  async signOutAndIn() {
    await this.engine.closeAndRemoveReplica().catch((error) => {
      if (!this.hasCrashed) throw error;
    });
    await this.restartIfCrashed();
    await connectToServer(this.server, this.account.token).POST('/auth/sign-out');
    this.account = await signIn(this.server, this.account.email);
    await this.restart();
  }

  /** Overwrites one stored value of the replica with truncated JSON. */
  async damageReplica() {
    const keys = [...this.storage.values.keys()].filter((key) => key.includes('/replica/'));
    if (keys.length > 0) this.storage.values.set(this.random.pickValue(keys), '[{"id');
    await this.restart();
  }

  clearFaults() {
    Object.assign(this, { isDiskFull: false, changesUntilCrash: Infinity });
    Object.assign(this.network, { faultPct: 0, isOffline: false, killDelayMs: null });
  }
}
