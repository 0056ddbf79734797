"""The only writer of movements, and of the item states and lot balances that they imply."""

from dataclasses import dataclass
from decimal import Decimal
from typing import Any
from uuid import UUID, uuid4

from finegram.businesses.context import WriteContext
from finegram.businesses.models import Branch
from finegram.core.decimals import round_half_up, use_exact_context
from finegram.core.errors import DomainError
from finegram.stock.models import Item, RawLot, StockMovement
from finegram.stock.transitions import (
    TRANSITIONS,
    ItemAction,
    MovementReason,
    MovementType,
    is_transition_allowed,
)

UNIT_COST_SCALE = 4


@dataclass(frozen=True)
class DocumentReference:
    id: UUID
    number: str


def describe_item_state(context: WriteContext, item: Item) -> str:
    branch = context.require_row(Branch, item.to_branch_id or item.branch_id)
    phrases = {
        "in_stock": f"is in stock at {branch.name}",
        "reserved": f"is reserved on order {item.holder_number}",
        "sold": f"was sold on invoice {item.holder_number}",
        "in_transit": f"is in transit to {branch.name}",
        "damaged": "is marked damaged",
        "missing": "is marked missing",
        "deleted": "was deleted",
    }
    return f"{item.name} ({item.sku}) {phrases[item.state]}."


def build_unavailable_error(context: WriteContext, item: Item) -> DomainError:
    return DomainError("item_unavailable", describe_item_state(context, item))


def get_movement_columns(
    context: WriteContext, document: DocumentReference | None, note: str | None
) -> dict[str, Any]:
    return {
        **context.get_author_columns(),
        "id": uuid4(),
        "ref_id": document.id if document else None,
        "ref_number": document.number if document else None,
        "note": note,
        "at": context.occurred_at,
        "closed_at": context.server_time,
        "lat": context.lat,
        "lng": context.lng,
    }


def move_item(
    context: WriteContext,
    item: Item,
    action: ItemAction,
    *,
    document: DocumentReference | None = None,
    order_id: UUID | None = None,
    to_branch_id: UUID | None = None,
    note: str | None = None,
) -> None:
    """Apply `action`. An invoice passes `order_id` to take an item that its order reserved."""
    source = item.state
    acting_document_id = order_id or (document.id if document else None)
    if not is_transition_allowed(action, source, item.holder_id, acting_document_id):
        raise build_unavailable_error(context, item)
    transition = TRANSITIONS[action]
    item.movements.append(
        StockMovement(
            **get_movement_columns(context, document, note),
            sequence=len(item.movements) + 1,
            type=transition.type,
            reason=transition.reason,
            qty=Decimal(transition.qty_by_source[source]),
            net_wt=item.net_wt,
            from_branch=None if source == "new" else item.branch_id,
            to_branch=to_branch_id,
        )
    )
    target = transition.target
    if target == "deleted":
        item.deleted_at = context.server_time
    elif target != "new":
        item.status = target
    item.to_branch_id = to_branch_id if target == "in_transit" else None
    if to_branch_id is not None and target != "in_transit":
        item.branch_id = to_branch_id
    holder = document if target in ("reserved", "sold") else None
    item.holder_id = holder.id if holder else None
    item.holder_number = holder.number if holder else None
    item.closed_at = context.server_time if target == "sold" else None
    item.updated_at = context.occurred_at
    if action in ("void", "restore"):
        reactivate_branch(context, item.branch_id)


def reactivate_branch(context: WriteContext, branch_id: UUID) -> None:
    """Goods that came back cannot be refused, and a branch that holds stock must be active."""
    branch = context.require_row(Branch, branch_id)
    if not branch.active:
        branch.active = True


def move_lot(
    context: WriteContext,
    lot: RawLot,
    movement_type: MovementType,
    reason: MovementReason,
    qty: Decimal,
    *,
    unit_cost: Decimal | None = None,
    document: DocumentReference | None = None,
    other_branch_id: UUID | None = None,
    note: str | None = None,
) -> None:
    """Add the signed `qty`. A `unit_cost` on an inflow enters the weighted average."""
    if lot.kind == "general" and qty != qty.to_integral_value():
        raise DomainError("invalid_quantity", f"{lot.description} is counted in whole pieces.")
    balance = lot.weight_on_hand + qty
    if balance < 0:
        on_hand = f"{lot.weight_on_hand.normalize():f} {lot.unit}"
        raise DomainError("insufficient_stock", f"Only {on_hand} of {lot.description} is on hand.")
    if unit_cost is not None:
        with use_exact_context():
            total_cost = lot.weight_on_hand * lot.cost_per_unit + qty * unit_cost
            lot.cost_per_unit = round_half_up(total_cost / balance, UNIT_COST_SCALE)
    lot.weight_on_hand = balance
    lot.movement_count += 1
    is_inflow = qty > 0
    context.session.add(
        StockMovement(
            **get_movement_columns(context, document, note),
            lot_id=lot.id,
            sequence=lot.movement_count,
            type=movement_type,
            reason=reason,
            qty=qty,
            balance=balance,
            unit_cost=unit_cost,
            from_branch=other_branch_id if is_inflow else lot.branch_id,
            to_branch=lot.branch_id if is_inflow else other_branch_id,
        )
    )
    if is_inflow:
        reactivate_branch(context, lot.branch_id)
