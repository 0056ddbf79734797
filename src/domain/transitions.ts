/** The item state machine. `test-vectors/item-transitions.json` holds the server's copy to it. */
import type { ItemMovement, ItemStatus } from './types';

export type ItemState = ItemStatus | 'new' | 'deleted';

interface Transition extends Pick<ItemMovement, 'type' | 'reason'> {
  qtyBySource: Partial<Record<ItemState, number>>;
  target: ItemStatus | 'deleted';
}

function defineTransition(
  type: Transition['type'],
  reason: Transition['reason'],
  qtyBySource: Transition['qtyBySource'],
  target: Transition['target'],
): Transition {
  return { type, reason, qtyBySource, target };
}

export const TRANSITIONS = {
  receive_opening: defineTransition('receive', 'opening', { new: 1 }, 'in_stock'),
  receive_purchase: defineTransition('receive', 'purchase', { new: 1 }, 'in_stock'),
  reserve: defineTransition('adjust', 'reserve', { in_stock: 0 }, 'reserved'),
  release: defineTransition('adjust', 'release', { reserved: 0 }, 'in_stock'),
  sell: defineTransition('sale', null, { in_stock: -1, reserved: -1 }, 'sold'),
  sell_after_review: defineTransition(
    'sale',
    'review',
    { in_stock: -1, reserved: -1, damaged: 0, in_transit: 0, missing: 0 },
    'sold',
  ),
  void: defineTransition('return', 'void', { sold: 1 }, 'in_stock'),
  dispatch: defineTransition('transfer', 'dispatch', { in_stock: -1 }, 'in_transit'),
  arrive: defineTransition('transfer', 'arrival', { in_transit: 1 }, 'in_stock'),
  cancel_transfer: defineTransition('transfer', 'cancel', { in_transit: 1 }, 'in_stock'),
  damage: defineTransition('damage', null, { in_stock: -1 }, 'damaged'),
  mark_missing: defineTransition('adjust', 'missing', { in_stock: -1, in_transit: 0 }, 'missing'),
  restore: defineTransition('adjust', 'restore', { damaged: 1, missing: 1 }, 'in_stock'),
  reweigh: defineTransition('adjust', 'reweigh', { in_stock: 0 }, 'in_stock'),
  delete: defineTransition('adjust', 'delete', { in_stock: -1 }, 'deleted'),
};

export type ItemAction = keyof typeof TRANSITIONS;

/** A reserved or sold item moves only for the document that holds it, or after a review. */
export function isTransitionAllowed(
  action: ItemAction,
  item: { status: ItemState; holderId: string | null },
  actingDocumentId: string | null = null,
): boolean {
  if (TRANSITIONS[action].qtyBySource[item.status] === undefined) return false;
  const isHeld = item.status === 'reserved' || item.status === 'sold';
  return !isHeld || action === 'sell_after_review' || item.holderId === actingDocumentId;
}
