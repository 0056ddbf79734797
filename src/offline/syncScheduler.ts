/** Decides when to sync: on request, on reconnection, every minute, and after a failure. */
import { createStore } from 'zustand/vanilla';

import { ApiError } from '@/services/apiClient';

import { calculateRetryDelayMs } from './retryDelay';
import { StorageError } from './storedValues';

const POLL_INTERVAL_MS = 60_000;

export type AccessLoss = 'session_expired' | 'member_removed';

export interface ConnectionState {
  /** False without a network, and after a sync that the server did not answer. */
  isOnline: boolean;
  isStorageFull: boolean;
}

export class SyncScheduler {
  readonly store = createStore<ConnectionState>(() => ({ isOnline: true, isStorageFull: false }));

  private timer: ReturnType<typeof setTimeout> | undefined;
  private running: Promise<void> | null = null;
  private isRequested = false;
  private isStopped = false;
  private failureCount = 0;
  /** A sync that was already running when the network went down says nothing about it now. */
  private hasGoneOffline = false;

  constructor(
    private readonly runSync: () => Promise<void>,
    private readonly onAccessLost: (reason: AccessLoss) => void,
  ) {}

  /** Resolves when a sync that started after this call has ended. It never rejects. */
  requestSync(): Promise<void> {
    this.isRequested = true;
    this.running ??= this.syncWhileRequested();
    return this.running;
  }

  markOffline(): void {
    this.hasGoneOffline = true;
    this.store.setState({ isOnline: false });
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.timer);
  }

  private async syncWhileRequested(): Promise<void> {
    while (this.isRequested && !this.isStopped) {
      this.isRequested = false;
      this.hasGoneOffline = false;
      try {
        await this.runSync();
        this.failureCount = 0;
        this.store.setState({ isOnline: !this.hasGoneOffline, isStorageFull: false });
      } catch (error) {
        this.handleFailure(error);
      }
    }
    // Cleared in the same tick as the loop's last check, so no request joins a finished loop.
    this.running = null;
    if (this.isStopped) return;
    const delayMs =
      this.failureCount > 0 ? calculateRetryDelayMs(this.failureCount) : POLL_INTERVAL_MS;
    clearTimeout(this.timer);
    this.timer = setTimeout(() => void this.requestSync(), delayMs);
  }

  private handleFailure(error: unknown): void {
    this.failureCount += 1;
    if (error instanceof StorageError) {
      this.store.setState({ isOnline: !this.hasGoneOffline, isStorageFull: true });
    } else if (!(error instanceof ApiError)) {
      console.error('Sync failed with an unexpected error', error);
      this.markOffline();
    } else if (error.code === 'member_removed' || error.code === 'unauthenticated') {
      if (this.isStopped) return;
      this.stop();
      this.onAccessLost(error.code === 'member_removed' ? 'member_removed' : 'session_expired');
    } else {
      this.markOffline();
    }
  }
}
