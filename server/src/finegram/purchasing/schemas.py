from datetime import date
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from finegram.core.schemas import (
    CalendarDate,
    Code,
    ContactRow,
    DecimalValue,
    Input,
    Metal,
    Name,
    Note,
    Output,
    Payment,
    PaymentInput,
    PositiveWeight,
    Purity,
    SyncedRow,
    Timestamp,
    UnitPrice,
    declare_optional,
)
from finegram.stock.schemas import NewItem

MAX_ORDER_LINES = 200
MAX_RECEIVED_ITEMS = 200

PurchaseKind = Literal["metal", "stone", "general", "item"]
PurchaseOrderStatus = Literal["draft", "approved", "part_received", "received", "cancelled"]


class PurchaseLineInput(Input):
    id: UUID
    kind: PurchaseKind
    description: Name
    metal: Metal | None = None
    purity: Purity | None = None
    category: Code | None = None
    qty_ordered: PositiveWeight
    unit_cost: UnitPrice

    @model_validator(mode="after")
    def require_fields_of_kind(self) -> Self:
        if self.kind == "metal" and (self.metal is None or self.purity is None):
            raise ValueError("metal and purity are required for kind 'metal'")
        if self.kind in ("stone", "general") and (self.metal or self.purity):
            raise ValueError(f"metal and purity must be null for kind '{self.kind}'")
        if self.kind == "item" and self.category is None:
            raise ValueError("category is required for kind 'item'")
        if self.kind in ("general", "item") and self.qty_ordered % 1:
            raise ValueError(f"qtyOrdered must be a whole number for kind '{self.kind}'")
        return self


PurchaseLines = Annotated[list[PurchaseLineInput], Field(min_length=1, max_length=MAX_ORDER_LINES)]


class CreatePurchaseOrder(Input):
    id: UUID
    vendor_id: UUID
    branch_id: UUID
    expected_date: CalendarDate
    note: Note | None = None
    lines: PurchaseLines


class UpdatePurchaseOrder(Input):
    id: UUID
    vendor_id: UUID = declare_optional()
    branch_id: UUID = declare_optional()
    expected_date: CalendarDate = declare_optional()
    note: Note | None = None
    lines: PurchaseLines = declare_optional()


class ReceiptLineInput(Input):
    """For a line of kind `item`, `items` holds one entry per unit of `qty`; otherwise none."""

    line_id: UUID
    qty: PositiveWeight
    items: Annotated[list[NewItem], Field(max_length=MAX_RECEIVED_ITEMS)]


class ReceiveGoods(Input):
    id: UUID
    purchase_order_id: UUID
    lines: Annotated[list[ReceiptLineInput], Field(min_length=1, max_length=MAX_ORDER_LINES)]


class RecordVendorPayment(PaymentInput):
    purchase_order_id: UUID


class Vendor(ContactRow):
    purchase_order_count: int
    on_time_delivery_pct: int | None


class PurchaseLine(Output):
    id: UUID
    kind: PurchaseKind
    description: str
    metal: Metal | None
    purity: int | None
    category: str | None
    qty_ordered: DecimalValue
    qty_received: DecimalValue
    unit_cost: DecimalValue


class ReceiptLine(Output):
    line_id: UUID
    qty: DecimalValue


class Receipt(Output):
    id: UUID
    lines: list[ReceiptLine]
    at: Timestamp
    business_date: date
    member_name: str


class PurchaseOrder(SyncedRow):
    vendor_id: UUID
    branch_id: UUID
    number: str | None = Field(description="Null only on a client, until the order has synced.")
    status: PurchaseOrderStatus
    expected_date: date
    note: str | None
    lines: list[PurchaseLine]
    receipts: list[Receipt]
    payments: list[Payment]
    total: DecimalValue
    received_value: DecimalValue
    paid: DecimalValue
    member_name: str
    created_at: Timestamp
    closed_at: Timestamp | None
