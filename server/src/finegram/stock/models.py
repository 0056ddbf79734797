from datetime import date, datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, text
from sqlalchemy.orm import Mapped, relationship

from finegram.core.decimals import ZERO
from finegram.core.models import (
    Authored,
    Closable,
    Deletable,
    JsonObject,
    SyncedModel,
    build_foreign_key,
)
from finegram.core.schemas import MakingMode, Metal
from finegram.stock import schemas
from finegram.stock.transitions import ItemState, ItemStatus, MovementReason, MovementType

IS_NOT_DELETED = text("deleted_at IS NULL")
UNIT_BY_KIND = {"metal": "g", "stone": "ct", "general": "pc"}


class StockMovement(SyncedModel, Authored):
    """Append-only. `sequence` is the commit order within one item or one lot."""

    __tablename__ = "stock_movements"
    __table_args__ = (
        build_foreign_key("item_id", "items"),
        build_foreign_key("lot_id", "raw_lots"),
        Index(None, "business_id", "item_id", "sequence", unique=True),
        Index(
            None,
            "business_id",
            "lot_id",
            "sequence",
            unique=True,
            postgresql_where=text("lot_id IS NOT NULL"),
        ),
        CheckConstraint("(item_id IS NULL) <> (lot_id IS NULL)", "one_subject"),
    )
    collection = "lotMovements"
    row_schema = schemas.LotMovement
    label = "movement"

    item_id: Mapped[UUID | None]
    lot_id: Mapped[UUID | None]
    sequence: Mapped[int]
    type: Mapped[MovementType]
    reason: Mapped[MovementReason | None]
    qty: Mapped[Decimal]
    net_wt: Mapped[Decimal | None]
    balance: Mapped[Decimal | None]
    unit_cost: Mapped[Decimal | None]
    from_branch: Mapped[UUID | None]
    to_branch: Mapped[UUID | None]
    ref_id: Mapped[UUID | None]
    ref_number: Mapped[str | None]
    note: Mapped[str | None]
    at: Mapped[datetime]
    closed_at: Mapped[datetime]
    lat: Mapped[float | None]
    lng: Mapped[float | None]

    def get_collection(self) -> str | None:
        """An item's movements travel inside the item."""
        return self.collection if self.lot_id is not None else None


class ItemDescriptionColumns:
    sku: Mapped[str]
    name: Mapped[str]
    category: Mapped[str]
    metal: Mapped[Metal]
    purity: Mapped[int]
    gross_wt: Mapped[Decimal]
    stone_wt: Mapped[Decimal]
    making_mode: Mapped[MakingMode]
    making_value: Mapped[Decimal]


class Item(SyncedModel, ItemDescriptionColumns, Closable, Deletable):
    """In transit, `branch_id` is still the origin. `holder_id` is the order or invoice."""

    __tablename__ = "items"
    __table_args__ = (
        build_foreign_key("branch_id", "branches"),
        build_foreign_key("to_branch_id", "branches"),
        Index(None, "business_id", "sku_key", unique=True, postgresql_where=IS_NOT_DELETED),
        Index(None, "business_id", "barcode_key", unique=True, postgresql_where=IS_NOT_DELETED),
        Index(None, "business_id", "created_at", "id"),
        Index(None, "business_id", "holder_id", postgresql_where=text("holder_id IS NOT NULL")),
        CheckConstraint("gross_wt > 0 AND stone_wt BETWEEN 0 AND gross_wt", "weights"),
    )
    collection = "items"
    row_schema = schemas.Item
    label = "piece"

    branch_id: Mapped[UUID]
    to_branch_id: Mapped[UUID | None]
    sku_key: Mapped[str]
    barcode: Mapped[str | None]
    barcode_key: Mapped[str | None]
    stones: Mapped[list[JsonObject]]
    photo_ids: Mapped[list[str]]
    cost: Mapped[Decimal | None]
    status: Mapped[ItemStatus]
    holder_id: Mapped[UUID | None]
    holder_number: Mapped[str | None]
    acquired_on: Mapped[date]
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]
    movements: Mapped[list[StockMovement]] = relationship(
        order_by=StockMovement.sequence, lazy="joined"
    )

    @property
    def net_wt(self) -> Decimal:
        return self.gross_wt - self.stone_wt

    @property
    def stone_value(self) -> Decimal:
        return sum((Decimal(stone["value"]) for stone in self.stones), ZERO)

    @property
    def state(self) -> ItemState:
        if self.deleted_at is not None:
            return "deleted"
        return self.status if self.movements else "new"


class RawLot(SyncedModel):
    __tablename__ = "raw_lots"
    __table_args__ = (
        build_foreign_key("branch_id", "branches"),
        CheckConstraint("weight_on_hand >= 0", "not_overdrawn"),
    )
    collection = "rawLots"
    row_schema = schemas.RawLot
    label = "lot"

    branch_id: Mapped[UUID]
    kind: Mapped[schemas.LotKind]
    metal: Mapped[Metal | None]
    purity: Mapped[int | None]
    description: Mapped[str]
    weight_on_hand: Mapped[Decimal]
    cost_per_unit: Mapped[Decimal]
    reorder_level: Mapped[Decimal | None]
    movement_count: Mapped[int]

    @property
    def unit(self) -> str:
        return UNIT_BY_KIND[self.kind]


class CountSession(SyncedModel, Authored):
    """A finished count. One in progress lives only on the client that runs it."""

    __tablename__ = "count_sessions"
    __table_args__ = (build_foreign_key("branch_id", "branches"),)
    collection = "countSessions"
    row_schema = schemas.CountSession
    label = "count"

    branch_id: Mapped[UUID]
    category: Mapped[str | None]
    scanned_ids: Mapped[list[str]]
    missing_ids: Mapped[list[str]]
    extras: Mapped[list[JsonObject]]
    expected_count: Mapped[int]
    expected_wt: Mapped[Decimal]
    missing_wt: Mapped[Decimal]
    started_at: Mapped[datetime]
    closed_at: Mapped[datetime]
    lat: Mapped[float | None]
    lng: Mapped[float | None]

    @property
    def extra_ids(self) -> list[str]:
        return [extra["item_id"] for extra in self.extras if extra["item_id"] is not None]
