import Big from 'big.js';

import { calculateCountResult } from '@/domain/counts';
import { RuleError } from '@/domain/errors';
import { isItemDeletable, isItemEditable, requireUniqueCodes } from '@/domain/items';
import { PENDING_VERSION } from '@/domain/replica';
import type { ItemAction } from '@/domain/transitions';
import type { Item, PurchaseOrder, Schemas } from '@/domain/types';

import type { Draft } from './draft';
import { buildUnavailableError, moveItem } from './ledger';

function requireValidItem(draft: Draft, item: Item): void {
  if (Big(item.stoneWt).gt(item.grossWt)) {
    throw new RuleError('invalid_weight', "Stone weight can't be more than gross weight.");
  }
  requireUniqueCodes(item, draft.replica.items);
}

export function addItem(draft: Draft, details: Schemas['CreateItem'], order?: PurchaseOrder): void {
  const item: Item = {
    ...details,
    version: PENDING_VERSION,
    barcode: details.barcode ?? null,
    cost: details.cost ?? null,
    acquiredOn: details.acquiredOn ?? draft.businessDate,
    status: 'in_stock',
    toBranchId: null,
    holderId: null,
    holderNumber: null,
    createdAt: draft.occurredAt,
    updatedAt: draft.occurredAt,
    closedAt: null,
    movements: [],
  };
  requireValidItem(draft, item);
  const action = order ? 'receive_purchase' : 'receive_opening';
  moveItem(draft, item, action, { document: order, toBranchId: item.branchId });
}

export function createItem(draft: Draft, payload: Schemas['CreateItem']): void {
  draft.requireActiveBranch(payload.branchId);
  addItem(draft, payload);
}

export function updateItem(draft: Draft, payload: Schemas['UpdateItem']): void {
  const item = draft.requireRow('items', payload.id);
  if (!isItemEditable(item)) throw buildUnavailableError(draft, item);
  const edited: Item = { ...item, ...payload, updatedAt: draft.occurredAt };
  requireValidItem(draft, edited);
  const isReweighed =
    edited.metal !== item.metal ||
    edited.purity !== item.purity ||
    !Big(edited.grossWt).eq(item.grossWt) ||
    !Big(edited.stoneWt).eq(item.stoneWt);
  if (isReweighed) moveItem(draft, edited, 'reweigh');
  else draft.putRow('items', edited);
}

export function deleteItem(draft: Draft, payload: Schemas['RowReference']): void {
  const item = draft.requireRow('items', payload.id);
  if (!isItemDeletable(item)) {
    const message = `${item.name} (${item.sku}) has stock history, so can't be deleted.`;
    throw new RuleError('item_has_movements', message);
  }
  moveItem(draft, item, 'delete');
}

export function requireOtherBranch(draft: Draft, fromBranchId: string, toBranchId: string): void {
  if (fromBranchId === toBranchId) {
    throw new RuleError('same_branch', 'Choose a different branch to send to.');
  }
  draft.requireActiveBranch(toBranchId);
}

export function dispatchItems(draft: Draft, payload: Schemas['DispatchItems']): void {
  requireOtherBranch(draft, payload.fromBranchId, payload.toBranchId);
  for (const itemId of payload.itemIds) {
    const item = draft.requireRow('items', itemId);
    if (item.branchId !== payload.fromBranchId) throw buildUnavailableError(draft, item);
    moveItem(draft, item, 'dispatch', { toBranchId: payload.toBranchId, note: payload.note });
  }
}

export function receiveTransfer(draft: Draft, payload: Schemas['ReceiveTransfer']): void {
  for (const itemId of payload.itemIds) {
    const item = draft.requireRow('items', itemId);
    if (item.toBranchId !== payload.branchId) throw buildUnavailableError(draft, item);
    moveItem(draft, item, 'arrive', { toBranchId: payload.branchId, note: payload.note });
  }
}

export function createBatchReducer(action: ItemAction) {
  return (draft: Draft, { itemIds, note }: Schemas['ItemBatch']): void => {
    for (const id of itemIds) moveItem(draft, draft.requireRow('items', id), action, { note });
  };
}

export function finishCount(draft: Draft, payload: Schemas['FinishCount']): void {
  const result = calculateCountResult(draft.replica.items, payload);
  draft.putRow('countSessions', {
    ...result,
    ...draft.author,
    ...draft.coordinates,
    id: payload.id,
    version: PENDING_VERSION,
    branchId: payload.branchId,
    category: payload.category ?? null,
    scannedIds: payload.scannedIds,
    extraIds: result.extras.flatMap((extra) => extra.itemId ?? []),
    status: 'done',
    startedAt: payload.startedAt,
    closedAt: draft.occurredAt,
  });
}
