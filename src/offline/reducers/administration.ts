import Big from 'big.js';

import { RuleError } from '@/domain/errors';
import { PENDING_VERSION } from '@/domain/replica';
import type { Branch, Schemas } from '@/domain/types';

import type { Draft } from './draft';

export function updateBusiness(draft: Draft, payload: Schemas['UpdateBusiness']): void {
  const { sales, purchaseOrders } = draft.replica;
  const changesCurrency = payload.currency && payload.currency !== draft.business.currency;
  if (
    changesCurrency &&
    (sales.size > 0 || purchaseOrders.getAll().some((order) => order.payments.length > 0))
  ) {
    const message = "The currency can't change after the first sale or vendor payment.";
    throw new RuleError('currency_locked', message);
  }
  draft.updateRow('businesses', draft.business.id, payload);
}

export function createMetalRates(draft: Draft, payload: Schemas['CreateMetalRates']): void {
  for (const rate of payload.rates) {
    draft.putRow('metalRates', {
      ...rate,
      version: PENDING_VERSION,
      date: draft.businessDate,
      effectiveAt: draft.occurredAt,
      sequence: draft.replica.metalRates.size + 1,
      setBy: draft.member.id,
      closedAt: draft.occurredAt,
    });
  }
}

function listOtherBranches(draft: Draft, branchId: string): Branch[] {
  return draft.replica.branches.getAll().filter((branch) => branch.id !== branchId);
}

function requireUnusedBranchName(draft: Draft, id: string, name: string): void {
  if (
    listOtherBranches(draft, id).some((other) => other.name.toLowerCase() === name.toLowerCase())
  ) {
    throw new RuleError('duplicate_branch_name', `There is already a branch called ${name}.`);
  }
}

function requireDeactivatable(draft: Draft, { id, name }: Branch): void {
  const { items, rawLots } = draft.replica;
  const holdsItems = items
    .getAll()
    .filter((item) => item.status !== 'sold' && item.status !== 'missing')
    .some((item) => item.branchId === id || item.toBranchId === id);
  const holdsLots = rawLots
    .getAll()
    .some((lot) => lot.branchId === id && Big(lot.weightOnHand).gt(0));
  if (holdsItems || holdsLots) {
    const message = `${name} still holds stock. Transfer it to another branch first.`;
    throw new RuleError('branch_holds_stock', message);
  }
  if (!listOtherBranches(draft, id).some((other) => other.active)) {
    throw new RuleError('last_branch', 'A business needs at least one active branch.');
  }
}

export function createBranch(draft: Draft, { id, name }: Schemas['CreateBranch']): void {
  requireUnusedBranchName(draft, id, name);
  const code = `BR${draft.replica.branches.size + 1}`;
  draft.putRow('branches', {
    id,
    version: PENDING_VERSION,
    name,
    code,
    active: true,
    reorderLevels: {},
  });
}

export function updateBranch(draft: Draft, payload: Schemas['UpdateBranch']): void {
  if (payload.name) requireUnusedBranchName(draft, payload.id, payload.name);
  if (payload.active === false)
    requireDeactivatable(draft, draft.requireRow('branches', payload.id));
  draft.updateRow('branches', payload.id, payload);
}

export function setReorderLevel(draft: Draft, payload: Schemas['SetReorderLevel']): void {
  const { id, reorderLevels } = draft.requireRow('branches', payload.branchId);
  draft.updateRow('branches', id, {
    reorderLevels: { ...reorderLevels, [payload.category]: payload.level },
  });
}

function requireAnotherOwner(draft: Draft, memberId: string): void {
  const hasAnotherOwner = draft.replica.members
    .getAll()
    .some(({ id, role, status }) => id !== memberId && role === 'owner' && status === 'active');
  if (!hasAnotherOwner) {
    throw new RuleError('last_owner', 'A business needs an owner. Make someone else owner first.');
  }
}

export function inviteMember(draft: Draft, payload: Schemas['InviteMember']): void {
  const { email } = payload;
  if (
    draft.replica.members
      .getAll()
      .some((other) => other.email === email && other.status !== 'removed')
  ) {
    throw new RuleError('duplicate_member', `${email} is already on your staff list.`);
  }
  const name = payload.name ?? email;
  draft.putRow('members', { ...payload, version: PENDING_VERSION, name, status: 'invited' });
}

export function updateMember(draft: Draft, payload: Schemas['UpdateMember']): void {
  if (payload.role && payload.role !== 'owner') requireAnotherOwner(draft, payload.id);
  draft.updateRow('members', payload.id, payload);
}

export function removeMember(draft: Draft, { id }: Schemas['RowReference']): void {
  requireAnotherOwner(draft, id);
  draft.updateRow('members', id, { status: 'removed' });
}

export function leaveBusiness(draft: Draft): void {
  // Only an owner can be the last owner, and only an owner holds the staff list.
  if (draft.member.role === 'owner') requireAnotherOwner(draft, draft.member.id);
}
