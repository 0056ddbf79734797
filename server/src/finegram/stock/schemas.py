from datetime import date
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import AfterValidator, Field, model_validator

from finegram.core.schemas import (
    CalendarDate,
    ClientTime,
    Code,
    Count,
    DecimalValue,
    Input,
    MakingMode,
    Metal,
    Money,
    Name,
    Note,
    Output,
    PositiveWeight,
    Purity,
    SignedWeight,
    SyncedRow,
    Timestamp,
    UnitPrice,
    Weight,
    declare_optional,
)
from finegram.stock.transitions import ItemStatus, MovementReason, MovementType

MAX_BATCH_ITEMS = 500
MAX_COUNTED_ITEMS = 20_000

LotKind = Literal["metal", "stone", "general"]
ExtraReason = Literal["other_branch", "other_category", "sold", "not_in_stock", "unknown_code"]


def require_distinct_ids(ids: list[UUID]) -> list[UUID]:
    if len(set(ids)) < len(ids):
        raise ValueError("must not hold the same id twice")
    return ids


ItemIds = Annotated[
    list[UUID],
    Field(min_length=1, max_length=MAX_BATCH_ITEMS),
    AfterValidator(require_distinct_ids),
]


class StoneInput(Input):
    type: Code
    carat: Weight
    count: Count
    value: Money


Stones = Annotated[list[StoneInput], Field(max_length=30)]
PhotoIds = Annotated[list[UUID], Field(max_length=6), AfterValidator(require_distinct_ids)]


class ItemDescription(Input):
    sku: Code
    name: Name
    category: Code
    metal: Metal
    purity: Purity
    gross_wt: PositiveWeight
    stone_wt: Weight
    making_mode: MakingMode
    making_value: UnitPrice

    @model_validator(mode="after")
    def require_net_weight(self) -> Self:
        if self.stone_wt > self.gross_wt:
            raise ValueError(f"stoneWt {self.stone_wt} exceeds grossWt {self.gross_wt}")
        return self


class NewItem(ItemDescription):
    id: UUID
    barcode: Code | None = None
    stones: Stones
    photo_ids: PhotoIds


class CreateItem(NewItem):
    branch_id: UUID
    cost: Money | None = None
    acquired_on: CalendarDate | None = None


class UpdateItem(Input):
    id: UUID
    sku: Code = declare_optional()
    barcode: Code | None = None
    name: Name = declare_optional()
    category: Code = declare_optional()
    metal: Metal = declare_optional()
    purity: Purity = declare_optional()
    gross_wt: PositiveWeight = declare_optional()
    stone_wt: Weight = declare_optional()
    making_mode: MakingMode = declare_optional()
    making_value: UnitPrice = declare_optional()
    stones: Stones = declare_optional()
    photo_ids: PhotoIds = declare_optional()
    cost: Money | None = None
    acquired_on: CalendarDate = declare_optional()


class ItemBatch(Input):
    item_ids: ItemIds
    note: Note | None = None


class DispatchItems(ItemBatch):
    from_branch_id: UUID
    to_branch_id: UUID


class ReceiveTransfer(ItemBatch):
    branch_id: UUID


class LotIdentity(Input):
    kind: LotKind
    metal: Metal | None = None
    purity: Purity | None = None
    description: Name

    @model_validator(mode="after")
    def require_metal_for_metal_lot(self) -> Self:
        is_metal = self.kind == "metal"
        if (self.metal is not None) != is_metal or (self.purity is not None) != is_metal:
            raise ValueError("metal and purity are required for kind 'metal', and only for it")
        return self


class ReceiveLot(LotIdentity):
    branch_id: UUID
    qty: PositiveWeight
    unit_cost: UnitPrice
    note: Note | None = None


class IssueLot(Input):
    lot_id: UUID
    qty: PositiveWeight
    note: Note


class TransferLot(Input):
    lot_id: UUID
    to_branch_id: UUID
    qty: PositiveWeight
    note: Note | None = None


class CorrectLot(Input):
    """`qty` is the signed difference, so a movement from another client is not overwritten."""

    lot_id: UUID
    qty: SignedWeight
    note: Note


class UpdateLot(Input):
    id: UUID
    reorder_level: Weight | None


class FinishCount(Input):
    id: UUID
    branch_id: UUID
    category: Code | None = None
    started_at: ClientTime
    scanned_ids: Annotated[list[UUID], Field(max_length=MAX_COUNTED_ITEMS)]
    unknown_codes: Annotated[list[Code], Field(max_length=500)]


class Stone(Output):
    type: str
    carat: DecimalValue
    count: int
    value: DecimalValue


class Movement(Output):
    id: UUID
    sequence: int
    type: MovementType
    reason: MovementReason | None
    qty: DecimalValue
    from_branch: UUID | None
    to_branch: UUID | None
    ref_id: UUID | None
    ref_number: str | None
    note: str | None
    member_id: UUID
    member_name: str
    at: Timestamp
    lat: float | None
    lng: float | None


class ItemMovement(Movement):
    net_wt: DecimalValue


class LotMovement(SyncedRow, Movement):
    lot_id: UUID
    balance: DecimalValue
    unit_cost: DecimalValue | None
    closed_at: Timestamp


class Item(SyncedRow):
    branch_id: UUID
    to_branch_id: UUID | None
    sku: str
    barcode: str | None
    name: str
    category: str
    metal: Metal
    purity: int
    gross_wt: DecimalValue
    stone_wt: DecimalValue
    making_mode: MakingMode
    making_value: DecimalValue
    stones: list[Stone]
    photo_ids: list[str]
    cost: DecimalValue | None
    status: ItemStatus
    holder_id: UUID | None
    holder_number: str | None
    acquired_on: date
    created_at: Timestamp
    updated_at: Timestamp
    closed_at: Timestamp | None
    movements: list[ItemMovement]


class RawLot(SyncedRow):
    branch_id: UUID
    kind: LotKind
    metal: Metal | None
    purity: int | None
    description: str
    unit: Literal["g", "ct", "pc"]
    weight_on_hand: DecimalValue
    cost_per_unit: DecimalValue | None
    reorder_level: DecimalValue | None
    movement_count: int


class CountExtra(Output):
    item_id: UUID | None
    code: str
    reason: ExtraReason


class CountSession(SyncedRow):
    branch_id: UUID
    category: str | None
    scanned_ids: list[str]
    missing_ids: list[str]
    extra_ids: list[str]
    extras: list[CountExtra]
    status: Literal["done"] = "done"
    expected_count: int
    expected_wt: DecimalValue
    missing_wt: DecimalValue
    member_id: UUID
    member_name: str
    started_at: Timestamp
    closed_at: Timestamp
    lat: float | None
    lng: float | None
