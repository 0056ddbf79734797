from datetime import date, datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, relationship

from finegram.core.models import (
    Authored,
    Closable,
    JsonObject,
    PaymentColumns,
    SyncedModel,
    TenantModel,
    build_foreign_key,
)
from finegram.core.schemas import TaxBase
from finegram.sales import schemas
from finegram.stock.ledger import DocumentReference
from finegram.stock.models import ItemDescriptionColumns


class SaleLine(TenantModel, ItemDescriptionColumns):
    """A copy of what was printed. `item_id` has no foreign key: the item may be unknown."""

    __tablename__ = "sale_lines"
    __table_args__ = (
        build_foreign_key("sale_id", "sales"),
        UniqueConstraint("business_id", "sale_id", "sequence"),
    )

    sale_id: Mapped[UUID]
    sequence: Mapped[int]
    item_id: Mapped[UUID]
    net_wt: Mapped[Decimal]
    rate: Mapped[Decimal]
    metal_value: Mapped[Decimal]
    making: Mapped[Decimal]
    stone_value: Mapped[Decimal]
    line_total: Mapped[Decimal]


class Payment(TenantModel, PaymentColumns):
    """Append-only. A refund has a negative amount."""

    __tablename__ = "payments"
    __table_args__ = (
        build_foreign_key("sale_id", "sales"),
        UniqueConstraint("business_id", "sale_id", "sequence"),
    )

    sale_id: Mapped[UUID]


class Sale(SyncedModel, Authored, Closable):
    __tablename__ = "sales"
    __table_args__ = (
        build_foreign_key("branch_id", "branches"),
        build_foreign_key("customer_id", "customers"),
        build_foreign_key("order_id", "sales"),
        UniqueConstraint("business_id", "number"),
        Index(None, "business_id", "created_at", "id"),
        Index(None, "business_id", "customer_id", "created_at"),
        CheckConstraint("total >= 0 AND paid <= total", "not_overpaid"),
    )
    collection = "sales"
    row_schema = schemas.Sale
    label = "sale"

    branch_id: Mapped[UUID]
    customer_id: Mapped[UUID | None]
    number: Mapped[str]
    kind: Mapped[schemas.SaleKind]
    status: Mapped[schemas.SaleStatus]
    order_id: Mapped[UUID | None]
    invoice_id: Mapped[UUID | None]
    seller: Mapped[JsonObject]
    buyer: Mapped[JsonObject | None]
    exchange: Mapped[JsonObject | None]
    discount: Mapped[Decimal]
    subtotal: Mapped[Decimal]
    tax: Mapped[Decimal]
    round_off: Mapped[Decimal]
    total: Mapped[Decimal]
    paid: Mapped[Decimal]
    tax_rate_pct: Mapped[Decimal]
    tax_base: Mapped[TaxBase]
    rounding_step: Mapped[Decimal | None]
    void_reason: Mapped[str | None]
    needs_review: Mapped[bool]
    business_date: Mapped[date]
    created_at: Mapped[datetime]
    lines: Mapped[list[SaleLine]] = relationship(order_by=SaleLine.sequence)
    payments: Mapped[list[Payment]] = relationship(order_by=Payment.sequence)

    @property
    def reference(self) -> DocumentReference:
        return DocumentReference(self.id, self.number)
