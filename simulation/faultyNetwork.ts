/** One client's connection to the server. It also records what the server answered. */
import { setTimeout as sleep } from 'node:timers/promises';

import type { Schemas } from '@/domain/types';
import type { Random } from '@/testing/random';

import type { ServerProcess } from './serverProcess';
import { countEvent } from './statistics';

const FAULTS = ['dropped request', 'delayed request', 'lost response', 'repeated request'] as const;

export class FaultyNetwork {
  faultPct = 0;
  isOffline = false;
  /** When set, the server gets SIGKILL this long after the next push is sent. */
  killDelayMs: number | null = null;
  /** Runs after the server has answered and before the client sees the response. */
  beforeResponse: () => void = () => undefined;
  /** By mutation id, every result that the server returned, including those in lost responses. */
  readonly resultsById = new Map<string, Schemas['MutationResult'][]>();
  private readonly delayedRequests: (() => Promise<unknown>)[] = [];

  constructor(
    private readonly server: ServerProcess,
    private readonly random: Random,
  ) {}

  private async forwardRequest({ url, method, headers }: Request, body: string) {
    const { pathname, search } = new URL(url);
    const init = { method, headers, body: body || undefined };
    const response = await fetch(this.server.url + pathname + search, init);
    const text = await response.text();
    for (const result of JSON.parse(text).results ?? []) {
      this.resultsById.set(result.id, [...(this.resultsById.get(result.id) ?? []), result]);
    }
    return new Response(text, { status: response.status });
  }

  private async killServerDuring(response: Promise<Response>, delayMs: number) {
    this.killDelayMs = null;
    countEvent('killed server');
    await Promise.allSettled([response, sleep(delayMs).then(() => this.server.kill())]);
    await this.server.start();
    return response;
  }

  sendRequest = async (request: Request) => {
    if (this.isOffline) throw new TypeError('the client is offline');
    const body = await request.text();
    const forward = () => this.forwardRequest(request, body);
    if (body && this.killDelayMs !== null)
      return this.killServerDuring(forward(), this.killDelayMs);

    const fault = this.random.drawBoolean(this.faultPct) ? this.random.pickValue(FAULTS) : null;
    if (fault) countEvent(fault);
    if (fault === 'delayed request') this.delayedRequests.push(forward);
    if (fault === 'delayed request' || fault === 'dropped request') throw new TypeError(fault);
    const [response] = await Promise.all([forward(), fault === 'repeated request' && forward()]);
    if (fault === 'lost response') throw new TypeError(fault);
    this.beforeResponse();
    return response;
  };

  /** The requests reach the server after their sender has given up on them, newest first. */
  async deliverDelayedRequests() {
    for (const forward of this.delayedRequests.splice(0).reverse()) await forward();
  }
}
