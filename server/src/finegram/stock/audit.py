"""Replays the ledger and reports each stored level that differs from it."""

from collections.abc import Iterator
from dataclasses import dataclass
from decimal import Decimal
from itertools import groupby
from typing import Any
from uuid import UUID

from sqlalchemy import Row, func, select
from sqlalchemy.orm import Session

from finegram.stock.models import Item, RawLot, StockMovement
from finegram.stock.transitions import TRANSITIONS, ItemState

TRANSITION_BY_MOVEMENT = {
    (transition.type, transition.reason): transition for transition in TRANSITIONS.values()
}


@dataclass(frozen=True)
class ItemLevel:
    state: ItemState
    branch_id: UUID | None
    net_wt: Decimal | None


def replay_movements(movements: list[Row[*tuple[Any, ...]]]) -> ItemLevel | None:
    """Return the resulting level, or None if a movement is not a legal transition."""
    level = ItemLevel("new", None, None)
    for movement in movements:
        transition = TRANSITION_BY_MOVEMENT.get((movement.type, movement.reason))
        if transition is None or transition.qty_by_source.get(level.state) != movement.qty:
            return None
        has_arrived = movement.to_branch is not None and transition.target != "in_transit"
        branch_id = movement.to_branch if has_arrived else level.branch_id
        level = ItemLevel(transition.target, branch_id, movement.net_wt)
    return level


def find_item_differences(session: Session) -> Iterator[str]:
    rows = session.execute(
        select(
            Item.business_id,
            Item.id,
            Item.sku,
            Item.status,
            Item.deleted_at,
            Item.branch_id,
            (Item.gross_wt - Item.stone_wt).label("stored_net_wt"),
            StockMovement.type,
            StockMovement.reason,
            StockMovement.qty,
            StockMovement.net_wt,
            StockMovement.to_branch,
        )
        .outerjoin(Item.movements)
        .order_by(Item.business_id, Item.id, StockMovement.sequence)
        .execution_options(yield_per=5000)
    )
    for _, group in groupby(rows, key=lambda row: (row.business_id, row.id)):
        movements = list(group)
        item = movements[0]
        state: ItemState = "deleted" if item.deleted_at else item.status
        stored = ItemLevel(state, item.branch_id, item.stored_net_wt)
        replayed = replay_movements(movements)
        if stored != replayed:
            yield (
                f"business {item.business_id}, item {item.id} ({item.sku}): "
                f"stored {stored}, replayed {replayed or 'an illegal movement sequence'}"
            )


def find_lot_differences(session: Session) -> Iterator[str]:
    replayed = (
        select(func.coalesce(func.sum(StockMovement.qty), 0))
        .where(StockMovement.business_id == RawLot.business_id, StockMovement.lot_id == RawLot.id)
        .scalar_subquery()
    )
    statement = select(RawLot, replayed).where(RawLot.weight_on_hand != replayed)
    for lot, replayed_weight in session.execute(statement):
        yield (
            f"business {lot.business_id}, lot {lot.id} ({lot.description}): "
            f"stored {lot.weight_on_hand}, replayed {replayed_weight}"
        )


def find_stock_differences(session: Session) -> list[str]:
    """Each query reads levels and movements in one snapshot, so writers may run beside it."""
    return [*find_item_differences(session), *find_lot_differences(session)]
