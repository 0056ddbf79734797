import type { Mutation } from '@/domain/types';

import { createTestPage } from './builders';

/** A `POST /sync` handler that accepts each mutation, or rejects each with `rejectionMessage`. */
export function createPushHandler(rejectionMessage?: string) {
  const pushedMutations: Pick<Mutation, 'type' | 'payload'>[] = [];
  async function handlePush(request: Request) {
    const { mutations }: { mutations: Mutation[] } = await request.json();
    pushedMutations.push(...mutations.map(({ type, payload }) => ({ type, payload })));
    const results = mutations.map(({ id }) => ({
      id,
      version: 2,
      status: rejectionMessage ? ('rejected' as const) : ('ok' as const),
      code: rejectionMessage ? 'test_refusal' : null,
      message: rejectionMessage ?? null,
    }));
    return createTestPage({}, { results });
  }
  return { routes: { 'POST /sync': handlePush }, pushedMutations };
}
