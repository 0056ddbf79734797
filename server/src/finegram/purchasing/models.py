from datetime import date, datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, relationship

from finegram.core.models import (
    Authored,
    Closable,
    ContactColumns,
    Deletable,
    JsonObject,
    PaymentColumns,
    SyncedModel,
    TenantModel,
    build_foreign_key,
)
from finegram.core.schemas import Metal
from finegram.purchasing import schemas


class Vendor(SyncedModel, ContactColumns):
    __tablename__ = "vendors"
    collection = "vendors"
    row_schema = schemas.Vendor
    label = "vendor"

    purchase_order_count: Mapped[int]
    on_time_delivery_pct: Mapped[int | None]


class PurchaseLine(TenantModel):
    __tablename__ = "purchase_lines"
    __table_args__ = (
        build_foreign_key("purchase_order_id", "purchase_orders"),
        Index(None, "business_id", "purchase_order_id"),
        CheckConstraint("qty_received BETWEEN 0 AND qty_ordered", "not_over_received"),
    )

    purchase_order_id: Mapped[UUID]
    sequence: Mapped[int]
    kind: Mapped[schemas.PurchaseKind]
    description: Mapped[str]
    metal: Mapped[Metal | None]
    purity: Mapped[int | None]
    category: Mapped[str | None]
    qty_ordered: Mapped[Decimal]
    qty_received: Mapped[Decimal]
    unit_cost: Mapped[Decimal]


class Receipt(TenantModel, Authored):
    """Append-only."""

    __tablename__ = "receipts"
    __table_args__ = (
        build_foreign_key("purchase_order_id", "purchase_orders"),
        UniqueConstraint("business_id", "purchase_order_id", "sequence"),
    )

    purchase_order_id: Mapped[UUID]
    sequence: Mapped[int]
    lines: Mapped[list[JsonObject]]
    at: Mapped[datetime]
    business_date: Mapped[date]


class VendorPayment(TenantModel, PaymentColumns):
    """Append-only."""

    __tablename__ = "vendor_payments"
    __table_args__ = (
        build_foreign_key("purchase_order_id", "purchase_orders"),
        UniqueConstraint("business_id", "purchase_order_id", "sequence"),
    )

    purchase_order_id: Mapped[UUID]


class PurchaseOrder(SyncedModel, Authored, Closable, Deletable):
    __tablename__ = "purchase_orders"
    __table_args__ = (
        build_foreign_key("vendor_id", "vendors"),
        build_foreign_key("branch_id", "branches"),
        UniqueConstraint("business_id", "number"),
        Index(None, "business_id", "vendor_id"),
        CheckConstraint("paid <= received_value", "not_overpaid"),
    )
    collection = "purchaseOrders"
    row_schema = schemas.PurchaseOrder
    label = "purchase order"

    vendor_id: Mapped[UUID]
    branch_id: Mapped[UUID]
    number: Mapped[str]
    status: Mapped[schemas.PurchaseOrderStatus]
    expected_date: Mapped[date]
    last_receipt_date: Mapped[date | None]
    note: Mapped[str | None]
    total: Mapped[Decimal]
    received_value: Mapped[Decimal]
    paid: Mapped[Decimal]
    created_at: Mapped[datetime]
    lines: Mapped[list[PurchaseLine]] = relationship(
        order_by=PurchaseLine.sequence, cascade="all, delete-orphan"
    )
    receipts: Mapped[list[Receipt]] = relationship(order_by=Receipt.sequence)
    payments: Mapped[list[VendorPayment]] = relationship(order_by=VendorPayment.sequence)
