import { captureRuleError, RuleError } from '@/domain/errors';
import { COLLECTIONS, EMPTY_REPLICA, type Replica } from '@/domain/replica';
import type { Mutation } from '@/domain/types';
import { applyNewMutation } from '@/offline/reducers';

import { createTestPage, createTestReplica, MEMBER_ID, type TestRows } from './builders';
import { createErrorResponse } from './testServices';

/** Answers `/sync` from memory, using the app's reducers. `simulation/` uses the real server. */
export class TestSyncServer {
  /** The ids of the mutations in each push, refused pushes included. */
  readonly pushedIds: string[][] = [];
  /** Rejects every new mutation while it is set. */
  rejectionMessage: string | null = null;
  accessError: 'unauthenticated' | 'member_removed' | null = null;
  /** While true, each page of a push says that another page follows. */
  isPaged = false;
  /** Runs once a request has taken effect. Throw from it to lose the response. */
  beforeResponse: (method: string) => unknown = () => undefined;
  /** A cursor is the index of a state. States before `firstValidIndex` require a reset. */
  private readonly states: Replica[];
  private firstValidIndex = 0;
  private readonly resultById = new Map<string, object>();

  constructor(rows: TestRows = {}) {
    this.states = [createTestReplica(rows)];
  }

  get replica() {
    return this.states.at(-1)!;
  }

  restoreBackup(rows: TestRows) {
    this.firstValidIndex = this.states.push(createTestReplica(rows)) - 1;
  }

  /** Applies a mutation once, however often it arrives. */
  applyMutation(mutation: Mutation) {
    const { id } = mutation;
    if (!this.resultById.has(id)) {
      const outcome = this.rejectionMessage
        ? new RuleError('test_rejection', this.rejectionMessage)
        : captureRuleError(() => applyNewMutation(this.replica, MEMBER_ID, mutation));
      if (outcome instanceof RuleError) {
        const { code, message } = outcome;
        this.resultById.set(id, { id, status: 'rejected', code, message });
      } else {
        this.states.push(outcome);
        this.resultById.set(id, { id, status: 'ok', code: null, message: null });
      }
    }
    return this.resultById.get(id);
  }

  private buildPage(since: string | null) {
    const requiresReset = since !== null && Number(since) < this.firstValidIndex;
    const base = since === null || requiresReset ? EMPTY_REPLICA : this.states[Number(since)];
    const changes = COLLECTIONS.map((name) => [
      name,
      this.replica[name].getAll().filter((row) => base[name].get(row.id) !== row),
    ]);
    const cursor = String(this.states.length - 1);
    return createTestPage(Object.fromEntries(changes), { cursor, requiresReset });
  }

  private async buildResponse(request: Request) {
    const isPush = request.method === 'POST';
    const { since = null, mutations = [] }: { since?: string | null; mutations?: Mutation[] } =
      isPush ? await request.json() : { since: new URL(request.url).searchParams.get('since') };
    if (isPush) this.pushedIds.push(mutations.map((mutation) => mutation.id));
    if (this.accessError) {
      const status = this.accessError === 'unauthenticated' ? 401 : 403;
      return createErrorResponse(status, this.accessError, 'Test refusal');
    }
    const results = mutations.map((mutation) => this.applyMutation(mutation));
    const hasMore = isPush && this.isPaged;
    return new Response(JSON.stringify({ ...this.buildPage(since), results, hasMore }));
  }

  fetch = async (request: Request) => {
    const response = await this.buildResponse(request);
    await this.beforeResponse(request.method);
    return response;
  };
}
