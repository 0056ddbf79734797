import Big from 'big.js';

import { RuleError } from '@/domain/errors';
import type { Schemas } from '@/domain/types';

import type { Draft } from './draft';
import { requireOtherBranch } from './items';
import { getOrCreateLot, moveLot } from './ledger';

export function receiveLot(draft: Draft, payload: Schemas['ReceiveLot']): void {
  draft.requireActiveBranch(payload.branchId);
  const { qty, unitCost, note, metal = null, purity = null } = payload;
  const lot = getOrCreateLot(draft, { ...payload, metal, purity });
  moveLot(draft, lot, { type: 'receive', reason: 'opening', qty, unitCost, note });
}

export function issueLot(draft: Draft, { lotId, qty, note }: Schemas['IssueLot']): void {
  const lot = draft.requireRow('rawLots', lotId);
  moveLot(draft, lot, { type: 'adjust', reason: 'issue', qty: Big(qty).neg(), note });
}

export function transferLot(draft: Draft, payload: Schemas['TransferLot']): void {
  const { toBranchId, qty, note } = payload;
  const source = draft.requireRow('rawLots', payload.lotId);
  requireOtherBranch(draft, source.branchId, toBranchId);
  moveLot(draft, source, {
    type: 'transfer',
    reason: 'dispatch',
    qty: Big(qty).neg(),
    otherBranchId: toBranchId,
    note,
  });
  moveLot(draft, getOrCreateLot(draft, { ...source, branchId: toBranchId }), {
    type: 'transfer',
    reason: 'arrival',
    qty,
    unitCost: source.costPerUnit,
    otherBranchId: source.branchId,
    note,
  });
}

export function correctLot(draft: Draft, { lotId, qty, note }: Schemas['CorrectLot']): void {
  if (Big(qty).eq(0))
    throw new RuleError('invalid_quantity', 'That is already the quantity on hand.');
  const lot = draft.requireRow('rawLots', lotId);
  moveLot(draft, lot, { type: 'adjust', reason: 'correction', qty, note });
}

export function updateLot(draft: Draft, payload: Schemas['UpdateLot']): void {
  draft.updateRow('rawLots', payload.id, payload);
}
