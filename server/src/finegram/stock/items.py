"""Item records. SKUs and barcodes are unique among a business's items that are not deleted."""

import re
from collections.abc import Collection, Sequence
from datetime import date
from decimal import Decimal
from uuid import UUID

from sqlalchemy import bindparam, select

from finegram.businesses.context import WriteContext
from finegram.core.errors import DomainError, NotFoundError
from finegram.core.models import JsonObject
from finegram.core.schemas import RowReference
from finegram.stock import schemas
from finegram.stock.ledger import DocumentReference, build_unavailable_error, move_item
from finegram.stock.models import Item

WEIGHED_FIELDS = ("metal", "purity", "gross_wt", "stone_wt")

SELECT_ITEMS = select(Item).where(Item.business_id == bindparam("business_id"))
SELECT_ITEMS_BY_ID = SELECT_ITEMS.where(Item.id.in_(bindparam("item_ids")))
SELECT_ITEMS_BY_HOLDER = SELECT_ITEMS.where(Item.holder_id == bindparam("holder_id"))


def normalize_barcode(barcode: str) -> str:
    """A 12-digit UPC-A equals its 13-digit EAN form, which iOS scanners report."""
    return f"0{barcode}" if re.fullmatch(r"[0-9]{12}", barcode) else barcode


def normalize_sku(sku: str) -> str:
    return sku.lower()


def load_items(context: WriteContext, item_ids: Collection[UUID]) -> dict[UUID, Item]:
    parameters = {"business_id": context.business.id, "item_ids": list(item_ids)}
    items = context.session.scalars(SELECT_ITEMS_BY_ID, parameters).unique()
    return {item.id: item for item in items}


def load_held_items(context: WriteContext, holder_id: UUID) -> Sequence[Item]:
    parameters = {"business_id": context.business.id, "holder_id": holder_id}
    return context.session.scalars(SELECT_ITEMS_BY_HOLDER, parameters).unique().all()


def require_items(context: WriteContext, item_ids: Collection[UUID]) -> list[Item]:
    items = load_items(context, item_ids)
    if len(items) < len(item_ids):
        raise NotFoundError(Item.label)
    return [items[item_id] for item_id in item_ids]


def require_unused_codes(
    context: WriteContext, item_id: UUID, sku: str, barcode: str | None
) -> None:
    for label, code, column, normalize in (
        ("SKU", sku, Item.sku_key, normalize_sku),
        ("Barcode", barcode, Item.barcode_key, normalize_barcode),
    ):
        owner_name = code and context.session.scalar(
            select(Item.name).where(
                Item.business_id == context.business.id,
                Item.deleted_at.is_(None),
                Item.id != item_id,
                column == normalize(code),
            )
        )
        if owner_name:
            message = f"{label} {code} already belongs to {owner_name}."
            raise DomainError(f"duplicate_{label.lower()}", message)


def refresh_code_keys(item: Item) -> None:
    item.sku_key = normalize_sku(item.sku)
    item.barcode_key = normalize_barcode(item.barcode) if item.barcode else None


def serialize_stones(context: WriteContext, stones: list[schemas.StoneInput]) -> list[JsonObject]:
    return [
        {**stone.model_dump(mode="json"), "value": str(context.require_money(stone.value))}
        for stone in stones
    ]


def build_item(
    context: WriteContext, details: schemas.NewItem, cost: Decimal | None, acquired_on: date
) -> Item:
    """Return an item that has no branch or status until its first movement."""
    item = Item(
        **details.model_dump(include={"id", "barcode", *schemas.ItemDescription.model_fields}),
        business_id=context.business.id,
        stones=serialize_stones(context, details.stones),
        photo_ids=[str(photo_id) for photo_id in details.photo_ids],
        cost=cost,
        acquired_on=acquired_on,
        created_at=context.occurred_at,
        movements=[],
    )
    refresh_code_keys(item)
    return item


def add_item(
    context: WriteContext,
    details: schemas.NewItem,
    branch_id: UUID,
    cost: Decimal | None,
    acquired_on: date,
    purchase_order: DocumentReference | None = None,
) -> None:
    require_unused_codes(context, details.id, details.sku, details.barcode)
    item = build_item(context, details, cost, acquired_on)
    move_item(
        context,
        item,
        "receive_purchase" if purchase_order else "receive_opening",
        document=purchase_order,
        to_branch_id=branch_id,
    )
    context.session.add(item)


def create_item(context: WriteContext, payload: schemas.CreateItem) -> None:
    context.require_active_branch(payload.branch_id)
    acquired_on = payload.acquired_on or context.business_date
    add_item(context, payload, payload.branch_id, payload.cost, acquired_on)


def update_item(context: WriteContext, payload: schemas.UpdateItem) -> None:
    [item] = require_items(context, [payload.id])
    if item.state in ("sold", "reserved", "deleted"):
        raise build_unavailable_error(context, item)
    changed_fields = payload.model_fields_set
    require_unused_codes(
        context,
        item.id,
        payload.sku if "sku" in changed_fields else item.sku,
        payload.barcode if "barcode" in changed_fields else item.barcode,
    )
    is_reweighed = any(
        getattr(payload, name) != getattr(item, name)
        for name in changed_fields.intersection(WEIGHED_FIELDS)
    )
    if is_reweighed and item.state != "in_stock":
        raise build_unavailable_error(context, item)
    item.apply_update(payload, exclude=frozenset({"stones", "photo_ids"}))
    if item.stone_wt > item.gross_wt:
        raise DomainError("invalid_weight", "Stone weight can't be more than gross weight.")
    refresh_code_keys(item)
    if "stones" in changed_fields:
        item.stones = serialize_stones(context, payload.stones)
    if "photo_ids" in changed_fields:
        item.photo_ids = [str(photo_id) for photo_id in payload.photo_ids]
    item.updated_at = context.occurred_at
    if is_reweighed:
        move_item(context, item, "reweigh")


def delete_item(context: WriteContext, payload: RowReference) -> None:
    [item] = require_items(context, [payload.id])
    has_history = [movement.reason for movement in item.movements] != ["opening"]
    if has_history and item.state != "deleted":
        message = f"{item.name} ({item.sku}) has stock history, so can't be deleted."
        raise DomainError("item_has_movements", message)
    move_item(context, item, "delete")
