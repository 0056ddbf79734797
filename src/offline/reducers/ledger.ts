/** The only optimistic writer of movements, and of the item states and lot balances they imply. */
import Big from 'big.js';

import { roundHalfUp, UNIT_COST_SCALE, WEIGHT_SCALE } from '@/domain/decimals';
import { RuleError } from '@/domain/errors';
import { describeItemState } from '@/domain/items';
import { deriveLotId, type LotIdentity, UNIT_BY_LOT_KIND } from '@/domain/lots';
import { calculateNetWeight } from '@/domain/pricing';
import { PENDING_VERSION } from '@/domain/replica';
import { isTransitionAllowed, type ItemAction, TRANSITIONS } from '@/domain/transitions';
import type { Item, ItemMovement, LotMovement, RawLot } from '@/domain/types';

import type { Draft } from './draft';

interface MovementDetails {
  document?: { id: string; number: string | null };
  note?: string | null;
}

interface ItemMovementDetails extends MovementDetails {
  /** An invoice passes its order's id to take an item that the order reserved. */
  orderId?: string | null;
  toBranchId?: string;
}

interface LotMovementDetails extends MovementDetails, Pick<LotMovement, 'type' | 'reason'> {
  /** Signed. */
  qty: Big.BigSource;
  /** On an inflow, enters the weighted average. */
  unitCost?: string | null;
  otherBranchId?: string;
}

type SharedField =
  'id' | 'refId' | 'refNumber' | 'note' | 'memberId' | 'memberName' | 'at' | 'lat' | 'lng';

function buildSharedFields(
  draft: Draft,
  details: MovementDetails,
): Pick<ItemMovement, SharedField> {
  return {
    ...draft.author,
    ...draft.coordinates,
    id: draft.createProvisionalId(),
    refId: details.document?.id ?? null,
    refNumber: details.document?.number ?? null,
    note: details.note ?? null,
    at: draft.occurredAt,
  };
}

export function buildUnavailableError(draft: Draft, item: Item): RuleError {
  return new RuleError('item_unavailable', describeItemState(item, draft.replica.branches));
}

export function moveItem(
  draft: Draft,
  item: Item,
  action: ItemAction,
  details: ItemMovementDetails = {},
): void {
  const source = item.movements.length === 0 ? 'new' : item.status;
  const actingDocumentId = details.orderId ?? details.document?.id;
  if (!isTransitionAllowed(action, { status: source, holderId: item.holderId }, actingDocumentId)) {
    throw buildUnavailableError(draft, item);
  }
  const { type, reason, qtyBySource, target } = TRANSITIONS[action];
  if (target === 'deleted') {
    draft.deleteRow('items', item.id);
    return;
  }
  const toBranchId = details.toBranchId ?? null;
  const movement: ItemMovement = {
    ...buildSharedFields(draft, details),
    sequence: item.movements.length + 1,
    type,
    reason,
    qty: String(qtyBySource[source]),
    netWt: calculateNetWeight(item),
    fromBranch: source === 'new' ? null : item.branchId,
    toBranch: toBranchId,
  };
  const isInTransit = target === 'in_transit';
  const holder = target === 'reserved' || target === 'sold' ? details.document : undefined;
  draft.putRow('items', {
    ...item,
    status: target,
    branchId: isInTransit ? item.branchId : (toBranchId ?? item.branchId),
    toBranchId: isInTransit ? toBranchId : null,
    holderId: holder?.id ?? null,
    holderNumber: holder?.number ?? null,
    closedAt: target === 'sold' ? draft.occurredAt : null,
    updatedAt: draft.occurredAt,
    movements: [...item.movements, movement],
  });
}

export function getOrCreateLot(draft: Draft, identity: LotIdentity): RawLot {
  const id = deriveLotId(identity);
  const { branchId, kind, metal, purity, description } = identity;
  return (
    draft.replica.rawLots.get(id) ?? {
      id,
      version: PENDING_VERSION,
      branchId,
      kind,
      metal,
      purity,
      description,
      unit: UNIT_BY_LOT_KIND[kind],
      weightOnHand: '0.000',
      costPerUnit: '0',
      reorderLevel: null,
      movementCount: 0,
    }
  );
}

export function moveLot(draft: Draft, lot: RawLot, details: LotMovementDetails): void {
  const qty = Big(details.qty);
  if (lot.kind === 'general' && !qty.mod(1).eq(0)) {
    throw new RuleError('invalid_quantity', `${lot.description} is counted in whole pieces.`);
  }
  const balance = qty.plus(lot.weightOnHand);
  if (balance.lt(0)) {
    const onHand = `${Big(lot.weightOnHand).toFixed()} ${lot.unit}`;
    throw new RuleError('insufficient_stock', `Only ${onHand} of ${lot.description} is on hand.`);
  }
  const { type, reason, unitCost = null, otherBranchId = null } = details;
  let { costPerUnit } = lot;
  if (unitCost !== null && costPerUnit !== null) {
    const totalCost = Big(lot.weightOnHand).times(costPerUnit).plus(qty.times(unitCost));
    costPerUnit = roundHalfUp(totalCost.div(balance), UNIT_COST_SCALE);
  }
  const weightOnHand = balance.toFixed(WEIGHT_SCALE);
  const sequence = lot.movementCount + 1;
  draft.putRow('rawLots', { ...lot, weightOnHand, costPerUnit, movementCount: sequence });
  draft.putRow('lotMovements', {
    ...buildSharedFields(draft, details),
    version: PENDING_VERSION,
    lotId: lot.id,
    sequence,
    type,
    reason,
    qty: qty.toFixed(WEIGHT_SCALE),
    balance: weightOnHand,
    unitCost,
    fromBranch: qty.gt(0) ? otherBranchId : lot.branchId,
    toBranch: qty.gt(0) ? lot.branchId : otherBranchId,
    closedAt: draft.occurredAt,
  });
}
