from datetime import date
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from finegram.core.schemas import (
    DecimalValue,
    Input,
    MakingMode,
    Metal,
    Money,
    Note,
    Output,
    Payment,
    PaymentInput,
    Percentage,
    PositiveMoney,
    PositiveWeight,
    Purity,
    Rate,
    SyncedRow,
    TaxBase,
    Timestamp,
)
from finegram.stock.schemas import ItemDescription

MAX_SALE_LINES = 200

SaleKind = Literal["order", "invoice"]
SaleStatus = Literal["order", "posted", "part_paid", "paid", "void"]


class SaleLineInput(ItemDescription):
    item_id: UUID
    rate: Rate
    stone_value: Money


class ExchangeInput(Input):
    weight: PositiveWeight
    purity: Purity
    deduction_pct: Percentage
    fine_gold_rate_per_gram: Rate


class SaleInput(Input):
    """What the client billed with. The server computes every amount from it."""

    id: UUID
    branch_id: UUID
    lines: Annotated[list[SaleLineInput], Field(min_length=1, max_length=MAX_SALE_LINES)]
    exchange: ExchangeInput | None
    discount: Money
    tax_rate_pct: Percentage
    tax_base: TaxBase
    rounding_step: PositiveMoney | None

    @model_validator(mode="after")
    def require_distinct_items(self) -> Self:
        if len({line.item_id for line in self.lines}) < len(self.lines):
            raise ValueError("lines holds the same itemId twice")
        return self


class SaveOrder(SaleInput):
    customer_id: UUID


class PostInvoice(SaleInput):
    customer_id: UUID | None
    order_id: UUID | None = None
    payments: Annotated[list[PaymentInput], Field(max_length=10)]


class CancelOrder(Input):
    sale_id: UUID


class RecordPayment(PaymentInput):
    sale_id: UUID


class VoidInvoice(Input):
    sale_id: UUID
    reason: Note
    refund: PaymentInput | None


class Party(Output):
    name: str
    address: str | None
    phone: str | None
    tax_id: str | None


class SaleLine(Output):
    item_id: UUID
    sku: str
    name: str
    category: str
    metal: Metal
    purity: int
    gross_wt: DecimalValue
    stone_wt: DecimalValue
    net_wt: DecimalValue
    rate: DecimalValue
    making_mode: MakingMode
    making_value: DecimalValue
    metal_value: DecimalValue
    making: DecimalValue
    stone_value: DecimalValue
    line_total: DecimalValue


class ExchangeLine(Output):
    weight: DecimalValue
    purity: int
    deduction_pct: DecimalValue
    fine_gold_rate_per_gram: DecimalValue
    value: DecimalValue


class Sale(SyncedRow):
    branch_id: UUID
    customer_id: UUID | None
    number: str | None = Field(description="Null only on a client, until the sale has synced.")
    kind: SaleKind
    status: SaleStatus
    order_id: UUID | None
    invoice_id: UUID | None
    seller: Party
    buyer: Party | None
    lines: list[SaleLine]
    exchange: ExchangeLine | None
    discount: DecimalValue
    subtotal: DecimalValue
    tax: DecimalValue
    round_off: DecimalValue
    total: DecimalValue
    paid: DecimalValue
    tax_rate_pct: DecimalValue
    tax_base: TaxBase
    rounding_step: DecimalValue | None
    payments: list[Payment]
    void_reason: str | None
    needs_review: bool
    business_date: date
    member_id: UUID
    member_name: str
    created_at: Timestamp
    closed_at: Timestamp | None
