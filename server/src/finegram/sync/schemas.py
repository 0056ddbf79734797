from typing import Literal
from uuid import UUID

from pydantic import Field

from finegram.businesses.schemas import Branch, Business, Member
from finegram.core.schemas import Output, Role, Timestamp
from finegram.customers.schemas import Customer
from finegram.purchasing.schemas import PurchaseOrder, Vendor
from finegram.rates.schemas import MetalRate
from finegram.reviews.schemas import ReviewCase
from finegram.sales.schemas import Sale
from finegram.stock.schemas import CountSession, Item, LotMovement, RawLot

ResultStatus = Literal["ok", "conflict", "rejected"]


class MutationResult(Output):
    id: UUID
    status: ResultStatus
    code: str | None
    message: str | None
    version: int


class Changes(Output):
    businesses: list[Business]
    branches: list[Branch]
    members: list[Member]
    metal_rates: list[MetalRate]
    items: list[Item]
    raw_lots: list[RawLot]
    lot_movements: list[LotMovement]
    count_sessions: list[CountSession]
    customers: list[Customer]
    sales: list[Sale]
    review_cases: list[ReviewCase]
    vendors: list[Vendor]
    purchase_orders: list[PurchaseOrder]


class PageHeader(Output):
    deleted_ids: dict[str, list[UUID]]
    cursor: str
    has_more: bool
    requires_reset: bool
    row_count: int | None = Field(description="Rows in the whole download, on its first page.")
    role: Role
    server_time: Timestamp


class PullResponse(PageHeader):
    changes: Changes


class PushResponse(PullResponse):
    results: list[MutationResult]
