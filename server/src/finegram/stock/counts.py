"""Stock counts. An item that moved after the count started is neither missing nor extra."""

from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, Uuid, any_, literal, select

from finegram.businesses.context import WriteContext
from finegram.businesses.models import Branch
from finegram.stock.items import normalize_barcode, normalize_sku
from finegram.stock.models import CountSession, Item, StockMovement
from finegram.stock.schemas import CountExtra, ExtraReason, FinishCount

COUNTED_STATUSES = ("in_stock", "reserved")
NO_WEIGHT = Decimal("0.000")


class CountedItem(NamedTuple):
    id: UUID
    sku: str
    branch_id: UUID
    category: str
    status: str
    gross_wt: Decimal


def load_counted_items(
    context: WriteContext, *conditions: ColumnElement[bool]
) -> list[CountedItem]:
    statement = select(*(getattr(Item, name) for name in CountedItem._fields)).where(
        Item.business_id == context.business.id, Item.deleted_at.is_(None), *conditions
    )
    return [CountedItem(*row) for row in context.session.execute(statement)]


def load_moved_item_ids(context: WriteContext, payload: FinishCount) -> set[UUID | None]:
    statement = select(StockMovement.item_id).where(
        StockMovement.business_id == context.business.id,
        StockMovement.at >= payload.started_at,
        StockMovement.qty != 0,
    )
    return set(context.session.scalars(statement))


def find_item_by_code(context: WriteContext, code: str) -> CountedItem | None:
    matches = load_counted_items(
        context, Item.barcode_key == normalize_barcode(code)
    ) or load_counted_items(context, Item.sku_key == normalize_sku(code))
    return matches[0] if matches else None


def get_extra_reason(item: CountedItem, payload: FinishCount) -> ExtraReason:
    if item.status == "sold":
        return "sold"
    if item.status not in COUNTED_STATUSES:
        return "not_in_stock"
    return "other_branch" if item.branch_id != payload.branch_id else "other_category"


def finish_count(context: WriteContext, payload: FinishCount) -> None:
    context.require_row(Branch, payload.branch_id)
    # A code unknown to the client may belong to an item outside its working set.
    items_by_code = {code: find_item_by_code(context, code) for code in payload.unknown_codes}
    scanned_ids = {*payload.scanned_ids, *(item.id for item in items_by_code.values() if item)}
    moved_ids = load_moved_item_ids(context, payload)

    scope = [Item.branch_id == payload.branch_id, Item.status.in_(COUNTED_STATUSES)]
    if payload.category is not None:
        scope.append(Item.category == payload.category)
    expected = [item for item in load_counted_items(context, *scope) if item.id not in moved_ids]
    missing = [item for item in expected if item.id not in scanned_ids]

    extra_ids = scanned_ids - moved_ids - {item.id for item in expected}
    extras = [
        CountExtra(item_id=item.id, code=item.sku, reason=get_extra_reason(item, payload))
        for item in load_counted_items(context, Item.id == any_(literal([*extra_ids], ARRAY(Uuid))))
    ] + [
        CountExtra(item_id=None, code=code, reason="unknown_code")
        for code, item in items_by_code.items()
        if item is None
    ]
    context.session.add(
        CountSession(
            **context.get_author_columns(),
            id=payload.id,
            branch_id=payload.branch_id,
            category=payload.category,
            scanned_ids=sorted(map(str, scanned_ids)),
            missing_ids=sorted(str(item.id) for item in missing),
            extras=[extra.model_dump(mode="json", by_alias=False) for extra in extras],
            expected_count=len(expected),
            expected_wt=sum((item.gross_wt for item in expected), NO_WEIGHT),
            missing_wt=sum((item.gross_wt for item in missing), NO_WEIGHT),
            started_at=payload.started_at,
            closed_at=context.occurred_at,
            lat=context.lat,
            lng=context.lng,
        )
    )
