/**
 * One exchange with the server: every waiting write, then every page of changes. Nothing is shown
 * until the round is complete, so the replica never holds the effect of a write that is still pending.
 */
import { EMPTY_REPLICA, mapTables, type Replica } from '@/domain/replica';
import type { Collection, RowByCollection, Schemas } from '@/domain/types';
import { type ApiClient, isApiError, readResponse } from '@/services/apiClient';

import { type OutboxEntry, splitIntoBatches } from './outbox';

export interface SyncProgress {
  kind: 'upload' | 'download';
  doneCount: number;
  totalCount: number;
}

/** The server read its clock between a request and its response, which bounds the offset. */
interface ClockOffsetRange {
  minimumMs: number;
  maximumMs: number;
}

/** A failed round keeps what it has received, and `runToCompletion` resumes from there. */
export class SyncRound {
  readonly results = new Map<string, Schemas['MutationResult']>();
  clockOffsetRange: ClockOffsetRange = { minimumMs: 0, maximumMs: 0 };
  private download: SyncProgress | null = null;

  constructor(
    private readonly api: ApiClient,
    public replica: Replica,
    public cursor: string | null,
    private readonly onProgress: (progress: SyncProgress) => void,
    private readonly getDeviceTime: () => number,
  ) {}

  private applyPage(page: Schemas['PullResponse'], requestedAtMs: number): void {
    const serverTimeMs = Date.parse(page.serverTime);
    this.clockOffsetRange = {
      minimumMs: serverTimeMs - this.getDeviceTime(),
      maximumMs: serverTimeMs - requestedAtMs,
    };
    const base = page.requiresReset ? EMPTY_REPLICA : this.replica;
    const changes: { [Name in Collection]: RowByCollection[Name][] } = page.changes;
    this.replica = mapTables(base, (table, name) =>
      table.applyChanges(changes[name], page.deletedIds[name]),
    );
    this.cursor = page.cursor;

    if (page.rowCount)
      this.download = { kind: 'download', doneCount: 0, totalCount: page.rowCount };
    if (this.download) {
      const { doneCount, totalCount } = this.download;
      const rowCount = Object.values(changes).reduce((sum, rows) => sum + rows.length, 0);
      this.download = { ...this.download, doneCount: Math.min(doneCount + rowCount, totalCount) };
      this.onProgress(this.download);
    }
  }

  async runToCompletion(entries: readonly OutboxEntry[]): Promise<void> {
    let hasMore = true;
    const unanswered = entries.filter((entry) => !this.results.has(entry.mutation.id));
    for (const mutations of splitIntoBatches(unanswered)) {
      this.onProgress({ kind: 'upload', doneCount: this.results.size, totalCount: entries.length });
      const requestedAtMs = this.getDeviceTime();
      const page = await readResponse(
        this.api.POST('/sync', { body: { since: this.cursor, mutations } }),
      );
      this.applyPage(page, requestedAtMs);
      for (const result of page.results) this.results.set(result.id, result);
      hasMore = page.hasMore;
    }
    while (hasMore) {
      const requestedAtMs = this.getDeviceTime();
      const page = await readResponse(
        this.api.GET('/sync', { params: { query: { since: this.cursor } } }),
      );
      this.applyPage(page, requestedAtMs);
      hasMore = page.hasMore;
    }
  }
}

/** The server refuses a removed member's writes, but keeps them for the owner to review. */
export async function handOverEntries(
  api: ApiClient,
  entries: readonly OutboxEntry[],
): Promise<void> {
  for (const mutations of splitIntoBatches(entries)) {
    await readResponse(api.POST('/sync', { body: { mutations } })).catch((error: unknown) => {
      if (!isApiError(error, 'member_removed')) throw error;
    });
  }
}
