/** Each function describes the violations that it finds, so a passing check returns an empty list. */
import { hasPermission } from '@/domain/permissions';
import { COLLECTIONS, type Replica } from '@/domain/replica';
import { isStandingInvoice } from '@/domain/sales';
import type { Mutation } from '@/domain/types';
import type { OutboxEntry } from '@/offline/outbox';
import type { SyncState } from '@/offline/syncEngine';

import { measureEffect } from './effects';
import type { SimulatedClient } from './simulatedClient';

/** No other write can make a rule refuse these, so they show even while they are pending. */
const UNCONDITIONAL_TYPES = ['post_invoice', 'receive_lot'];

function containsMutation(entries: readonly OutboxEntry[], { id }: Mutation) {
  return entries.some((entry) => entry.mutation.id === id);
}

function describeMutation({ type, id }: Mutation) {
  return `${type} ${id}`;
}

/** An accepted write shows once, a rejected one never, and no write twice. */
export function findEffectViolations(
  state: SyncState,
  memberId: string,
  saved: Iterable<Mutation>,
) {
  const { replica, pendingEntries, rejectedEntries } = state;
  if (!replica) return [];
  const { role } = replica.members.get(memberId)!;
  return [...saved].flatMap((mutation) => {
    const effect = measureEffect(replica, mutation);
    if (!effect) return [];
    const mayBeRefused =
      containsMutation(pendingEntries, mutation) && !UNCONDITIONAL_TYPES.includes(mutation.type);
    const mayBeHidden = mayBeRefused || !hasPermission(role, effect.permission);
    const expectedCount = containsMutation(rejectedEntries, mutation) ? 0 : 1;
    if (effect.count === expectedCount || (mayBeHidden && effect.count === 0)) return [];
    return `${describeMutation(mutation)} shows ${effect.count} times, expected ${expectedCount}`;
  });
}

/** Each saved write is on the server exactly once, or is listed as not saved. */
export function findDeliveryViolations(client: SimulatedClient, serverReplica: Replica) {
  return [...client.savedMutations.values()].flatMap((mutation) => {
    const name = describeMutation(mutation);
    const results = client.network.resultsById.get(mutation.id) ?? [];
    if (results.length === 0) return `${name} was never answered`;
    if (new Set(results.map((result) => JSON.stringify(result))).size > 1) {
      return `${name} got different results: ${JSON.stringify(results)}`;
    }
    const { status, code } = results[0];
    if (code === 'internal_error' || code === 'invalid_input') return `${name} got ${code}`;
    const isListed = containsMutation(client.state.rejectedEntries, mutation);
    if (isListed !== (status === 'rejected')) return `${name} is ${status}, isListed ${isListed}`;
    const count = measureEffect(serverReplica, mutation)?.count ?? Number(!isListed);
    return count === Number(!isListed) ? [] : `${name} is ${status}, and stored ${count} times`;
  });
}

/** A removed member's write of money or goods was applied once, or is in one review case. */
export function findHandoverViolations(client: SimulatedClient, serverReplica: Replica) {
  return client.state.pendingEntries.flatMap(({ mutation }) => {
    const effect = measureEffect(serverReplica, mutation);
    if (!effect || mutation.type === 'save_order') return [];
    const cases = serverReplica.reviewCases
      .getAll()
      .filter((reviewCase) => reviewCase.mutationJson?.includes(mutation.id));
    if (effect.count + cases.length === 1) return [];
    return `${describeMutation(mutation)} has ${effect.count} effects and ${cases.length} cases`;
  });
}

/** A sold item is held by exactly one standing invoice, and any other item by none. */
export function findHolderViolations({ items, sales }: Replica) {
  return items.getAll().flatMap(({ id, status, holderId, movements }) => {
    const invoiceIds = movements
      .filter(({ type, refId }) => type === 'sale' && isStandingInvoice(sales.get(refId)!))
      .map((movement) => movement.refId);
    const isValid = invoiceIds.join() === (status === 'sold' ? holderId : '');
    return isValid ? [] : `item ${id} is ${status} and held by invoices [${invoiceIds}]`;
  });
}

export function findNumberingViolations({ sales }: Replica) {
  const sequencesByPrefix = new Map<string, number[]>();
  for (const { number } of sales.getAll()) {
    const [, prefix, digits] = /^(.+-)(\d+)$/.exec(number!)!;
    sequencesByPrefix.set(prefix, [...(sequencesByPrefix.get(prefix) ?? []), Number(digits)]);
  }
  return [...sequencesByPrefix].flatMap(([prefix, sequences]) => {
    sequences.sort((left, right) => left - right);
    const isConsecutive = sequences.every((sequence, index) => sequence === index + 1);
    return isConsecutive ? [] : `series ${prefix} has a gap or a repeat: ${sequences}`;
  });
}

/** For comparing replicas, whatever the order in which their rows arrived. */
export function listRowsByCollection(replica: Replica) {
  return Object.fromEntries(
    COLLECTIONS.map((name) => [
      name,
      [...replica[name].getAll()].sort((left, right) => left.id.localeCompare(right.id)),
    ]),
  );
}
