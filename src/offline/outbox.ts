/**
 * The member's writes, one storage key each. A stored entry is removed only after a stored replica
 * shows its effect, or when the user dismisses its rejection. Sending one again is harmless.
 */
import { RuleError } from '@/domain/errors';
import type { Mutation, Schemas } from '@/domain/types';
import type { KeyValueStorage } from '@/services/deviceServices';

import { getMemberPrefix, readValuesWithPrefix, writeValue } from './storedValues';

const MAX_BATCH_ENTRIES = 50;
/** The server accepts 1 MiB, which leaves room for the request's other fields. */
const MAX_BATCH_BYTES = 1_000_000;

export interface OutboxEntry {
  sequence: number;
  mutation: Mutation;
  rejection: { code: string; message: string } | null;
}

function measureBytes(mutation: Mutation): number {
  return new TextEncoder().encode(JSON.stringify(mutation)).length;
}

export function splitIntoBatches(entries: readonly OutboxEntry[]): Mutation[][] {
  const batches: Mutation[][] = [];
  let batchBytes = 0;
  for (const { mutation } of entries) {
    const bytes = measureBytes(mutation);
    const batch = batches[batches.length - 1];
    if (batch && batch.length < MAX_BATCH_ENTRIES && batchBytes + bytes <= MAX_BATCH_BYTES) {
      batch.push(mutation);
      batchBytes += bytes;
    } else {
      batches.push([mutation]);
      batchBytes = bytes;
    }
  }
  return batches;
}

export class Outbox {
  pendingEntries: readonly OutboxEntry[] = [];
  rejectedEntries: readonly OutboxEntry[] = [];
  /** Answered by the server, but stored as pending until `storeAnswers` succeeds. */
  private answeredEntries: OutboxEntry[] = [];
  private lastSequence = 0;
  private readonly prefix: string;

  constructor(
    private readonly storage: KeyValueStorage,
    memberId: string,
  ) {
    this.prefix = `${getMemberPrefix(memberId)}outbox/`;
  }

  private getKey(entry: OutboxEntry): string {
    return `${this.prefix}${entry.sequence}`;
  }

  async loadEntries(acknowledgedIds: readonly string[]): Promise<void> {
    const values = await readValuesWithPrefix(this.storage, this.prefix);
    // An unreadable entry keeps its key and its sequence number.
    this.lastSequence = [...values.keys()].reduce((last, key) => Math.max(last, Number(key)), 0);
    // `parseValue` has checked the format version.
    const entries = [...values.values()].filter(Boolean) as OutboxEntry[];
    entries.sort((left, right) => left.sequence - right.sequence);
    const acknowledged = new Set(acknowledgedIds);
    const unrejected = entries.filter((entry) => !entry.rejection);
    this.rejectedEntries = entries.filter((entry) => entry.rejection);
    this.answeredEntries = unrejected.filter((entry) => acknowledged.has(entry.mutation.id));
    this.pendingEntries = unrejected.filter((entry) => !acknowledged.has(entry.mutation.id));
  }

  async appendEntry(mutation: Mutation): Promise<void> {
    if (measureBytes(mutation) > MAX_BATCH_BYTES) {
      throw new RuleError(
        'too_large',
        'This is too much to save at once. Split it into smaller parts.',
      );
    }
    this.lastSequence += 1;
    const entry = { sequence: this.lastSequence, mutation, rejection: null };
    await writeValue(this.storage, this.getKey(entry), entry);
    this.pendingEntries = [...this.pendingEntries, entry];
  }

  /** Changes memory only, so that it can happen in the same instant as the replica's change. */
  applyResults(results: ReadonlyMap<string, Schemas['MutationResult']>): void {
    if (results.size === 0) return;
    for (const entry of this.pendingEntries) {
      const result = results.get(entry.mutation.id);
      if (result?.status === 'rejected') {
        const rejected = {
          ...entry,
          rejection: { code: result.code ?? '', message: result.message ?? '' },
        };
        this.rejectedEntries = [...this.rejectedEntries, rejected];
        this.answeredEntries.push(rejected);
      } else if (result) {
        this.answeredEntries.push(entry);
      }
    }
    this.pendingEntries = this.pendingEntries.filter((entry) => !results.has(entry.mutation.id));
  }

  get hasUnstoredAnswers(): boolean {
    return this.answeredEntries.length > 0;
  }

  /** Stores rejections, then the replica, and only then removes the accepted entries. */
  async storeAnswers(saveReplica: (acknowledgedIds: string[]) => Promise<void>): Promise<void> {
    const accepted = this.answeredEntries.filter((entry) => !entry.rejection);
    for (const entry of this.answeredEntries) {
      if (this.rejectedEntries.includes(entry))
        await writeValue(this.storage, this.getKey(entry), entry);
    }
    await saveReplica(accepted.map((entry) => entry.mutation.id));
    await this.storage.removeValues(accepted.map((entry) => this.getKey(entry)));
    this.answeredEntries = [];
  }

  async dismissRejection(entry: OutboxEntry): Promise<void> {
    await this.storage.removeValues([this.getKey(entry)]);
    this.rejectedEntries = this.rejectedEntries.filter((other) => other !== entry);
  }
}
