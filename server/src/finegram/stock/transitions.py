"""The item state machine. `test-vectors/item-transitions.json` holds the app's copy to it."""

from dataclasses import dataclass
from typing import Literal
from uuid import UUID

ItemStatus = Literal["in_stock", "reserved", "sold", "damaged", "in_transit", "missing"]
ItemState = Literal["new", "deleted"] | ItemStatus
MovementType = Literal["receive", "sale", "return", "transfer", "adjust", "damage"]
MovementReason = Literal[
    "opening",
    "purchase",
    "exchange",
    "reserve",
    "release",
    "review",
    "void",
    "dispatch",
    "arrival",
    "cancel",
    "missing",
    "restore",
    "reweigh",
    "delete",
    "issue",
    "correction",
]
ItemAction = Literal[
    "receive_opening",
    "receive_purchase",
    "reserve",
    "release",
    "sell",
    "sell_after_review",
    "void",
    "dispatch",
    "arrive",
    "cancel_transfer",
    "damage",
    "mark_missing",
    "restore",
    "reweigh",
    "delete",
]


@dataclass(frozen=True)
class Transition:
    type: MovementType
    reason: MovementReason | None
    qty_by_source: dict[ItemState, int]
    target: ItemState


TRANSITIONS: dict[ItemAction, Transition] = {
    "receive_opening": Transition("receive", "opening", {"new": 1}, "in_stock"),
    "receive_purchase": Transition("receive", "purchase", {"new": 1}, "in_stock"),
    "reserve": Transition("adjust", "reserve", {"in_stock": 0}, "reserved"),
    "release": Transition("adjust", "release", {"reserved": 0}, "in_stock"),
    "sell": Transition("sale", None, {"in_stock": -1, "reserved": -1}, "sold"),
    "sell_after_review": Transition(
        "sale",
        "review",
        {"in_stock": -1, "reserved": -1, "damaged": 0, "in_transit": 0, "missing": 0},
        "sold",
    ),
    "void": Transition("return", "void", {"sold": 1}, "in_stock"),
    "dispatch": Transition("transfer", "dispatch", {"in_stock": -1}, "in_transit"),
    "arrive": Transition("transfer", "arrival", {"in_transit": 1}, "in_stock"),
    "cancel_transfer": Transition("transfer", "cancel", {"in_transit": 1}, "in_stock"),
    "damage": Transition("damage", None, {"in_stock": -1}, "damaged"),
    "mark_missing": Transition("adjust", "missing", {"in_stock": -1, "in_transit": 0}, "missing"),
    "restore": Transition("adjust", "restore", {"damaged": 1, "missing": 1}, "in_stock"),
    "reweigh": Transition("adjust", "reweigh", {"in_stock": 0}, "in_stock"),
    "delete": Transition("adjust", "delete", {"in_stock": -1}, "deleted"),
}


def is_transition_allowed(
    action: ItemAction, state: ItemState, holder_id: UUID | None, acting_document_id: UUID | None
) -> bool:
    """A reserved or sold item moves only for the document that holds it, or after a review."""
    if state not in TRANSITIONS[action].qty_by_source:
        return False
    is_held = state in ("reserved", "sold")
    return not is_held or action == "sell_after_review" or holder_id == acting_document_id
