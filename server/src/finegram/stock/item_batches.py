"""Transfers and condition changes. One refused item refuses its whole batch."""

from finegram.businesses.context import WriteContext
from finegram.core.errors import DomainError
from finegram.stock import schemas
from finegram.stock.items import require_items
from finegram.stock.ledger import build_unavailable_error, move_item
from finegram.stock.transitions import ItemAction


def dispatch_items(context: WriteContext, payload: schemas.DispatchItems) -> None:
    if payload.from_branch_id == payload.to_branch_id:
        raise DomainError("same_branch", "Choose a different branch to send to.")
    context.require_active_branch(payload.to_branch_id)
    for item in require_items(context, payload.item_ids):
        if item.branch_id != payload.from_branch_id:
            raise build_unavailable_error(context, item)
        move_item(context, item, "dispatch", to_branch_id=payload.to_branch_id, note=payload.note)


def receive_transfer(context: WriteContext, payload: schemas.ReceiveTransfer) -> None:
    for item in require_items(context, payload.item_ids):
        if item.to_branch_id != payload.branch_id:
            raise build_unavailable_error(context, item)
        move_item(context, item, "arrive", to_branch_id=payload.branch_id, note=payload.note)


def move_batch(context: WriteContext, payload: schemas.ItemBatch, action: ItemAction) -> None:
    for item in require_items(context, payload.item_ids):
        move_item(context, item, action, note=payload.note)


def cancel_transfer(context: WriteContext, payload: schemas.ItemBatch) -> None:
    move_batch(context, payload, "cancel_transfer")


def mark_items_damaged(context: WriteContext, payload: schemas.ItemBatch) -> None:
    move_batch(context, payload, "damage")


def mark_items_missing(context: WriteContext, payload: schemas.ItemBatch) -> None:
    move_batch(context, payload, "mark_missing")


def restore_items(context: WriteContext, payload: schemas.ItemBatch) -> None:
    move_batch(context, payload, "restore")
