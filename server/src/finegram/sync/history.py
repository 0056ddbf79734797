"""Paged reads of rows outside a client's working set, newest first."""

from dataclasses import dataclass
from typing import Annotated, Any, Generic, TypeVar
from uuid import UUID

from fastapi import APIRouter, Depends, Query, Response
from sqlalchemy import ColumnElement, Text, cast, func, or_, select, tuple_
from sqlalchemy.orm import InstrumentedAttribute

from finegram.auth.sessions import SessionId, authorize_session
from finegram.core.dependencies import Resources, ResourcesDependency
from finegram.core.models import SyncDocument, SyncedModel
from finegram.core.schemas import Name, Output
from finegram.purchasing import schemas as purchasing_schemas
from finegram.purchasing.models import PurchaseOrder
from finegram.rates import schemas as rate_schemas
from finegram.rates.models import MetalRate
from finegram.sales import schemas as sale_schemas
from finegram.sales.models import Sale
from finegram.stock import schemas as stock_schemas
from finegram.stock.items import normalize_barcode
from finegram.stock.models import CountSession, Item, StockMovement
from finegram.stock.transitions import ItemStatus
from finegram.sync.visibility import READERS_BY_MODEL, build_document_column

router = APIRouter(prefix="/history", tags=["history"])

HISTORY_PAGE_SIZE = 50

RowSchema = TypeVar("RowSchema")


class HistoryPage(Output, Generic[RowSchema]):
    """Pass `nextAfter` as `after` for the next page; it is null on the last one."""

    rows: list[RowSchema]
    next_after: UUID | None


@dataclass(frozen=True)
class HistoryReader:
    resources: Resources
    session_id: UUID
    row_id: UUID | None
    after: UUID | None

    def read_page(
        self,
        model: type[SyncedModel],
        sort_column: InstrumentedAttribute[Any],
        conditions: list[ColumnElement[bool]],
    ) -> Response:
        with self.resources.session_factory.begin() as session:
            member = authorize_session(session, self.session_id, READERS_BY_MODEL[model]).member
            is_in_business = model.business_id == member.business_id
            statement = (
                select(model.id, build_document_column(member.role))
                .join(
                    SyncDocument,
                    (SyncDocument.business_id == model.business_id)
                    & (SyncDocument.id == model.id)
                    & (SyncDocument.collection == model.collection),
                )
                .where(is_in_business, SyncDocument.document.is_not(None), *conditions)
                .order_by(sort_column.desc(), model.id.desc())
                .limit(HISTORY_PAGE_SIZE)
            )
            if self.row_id is not None:
                statement = statement.where(model.id == self.row_id)
            if self.after is not None:
                boundary = session.scalar(
                    select(sort_column).where(is_in_business, model.id == self.after)
                )
                statement = statement.where(tuple_(sort_column, model.id) < (boundary, self.after))
            rows = session.execute(statement).all()
        next_after = f'"{rows[-1].id}"' if len(rows) == HISTORY_PAGE_SIZE else "null"
        documents = ",".join(document for _, document in rows)
        content = f'{{"rows":[{documents}],"nextAfter":{next_after}}}'
        return Response(content, media_type="application/json")


async def create_history_reader(
    resources: ResourcesDependency,
    session_id: SessionId,
    row_id: Annotated[UUID | None, Query(alias="id")] = None,
    after: UUID | None = None,
) -> HistoryReader:
    return HistoryReader(resources, session_id, row_id, after)


Reader = Annotated[HistoryReader, Depends(create_history_reader)]


@router.get("/sales", response_model=HistoryPage[sale_schemas.Sale])
def list_sales(
    reader: Reader,
    search: Name | None = None,
    customer_id: Annotated[UUID | None, Query(alias="customerId")] = None,
    branch_id: Annotated[UUID | None, Query(alias="branchId")] = None,
    status: sale_schemas.SaleStatus | None = None,
) -> Response:
    """`search` matches the number, the provisional reference, or the buyer's name or phone."""
    filters = ((Sale.customer_id, customer_id), (Sale.branch_id, branch_id), (Sale.status, status))
    conditions = [column == value for column, value in filters if value is not None]
    if search is not None:
        reference = func.left(cast(Sale.id, Text), 8)
        columns = (Sale.number, reference, Sale.buyer["name"].astext, Sale.buyer["phone"].astext)
        conditions.append(or_(*(column.icontains(search, autoescape=True) for column in columns)))
    return reader.read_page(Sale, Sale.created_at, conditions)


@router.get("/items", response_model=HistoryPage[stock_schemas.Item])
def list_items(
    reader: Reader, search: Name | None = None, status: ItemStatus | None = None
) -> Response:
    """`search` matches the barcode exactly, or part of the SKU or name."""
    conditions = [] if status is None else [Item.status == status]
    if search is not None:
        conditions.append(
            (Item.barcode_key == normalize_barcode(search))
            | Item.sku.icontains(search, autoescape=True)
            | Item.name.icontains(search, autoescape=True)
        )
    return reader.read_page(Item, Item.created_at, conditions)


@router.get("/lot-movements", response_model=HistoryPage[stock_schemas.LotMovement])
def list_lot_movements(reader: Reader, lot_id: Annotated[UUID, Query(alias="lotId")]) -> Response:
    return reader.read_page(StockMovement, StockMovement.sequence, [StockMovement.lot_id == lot_id])


@router.get("/counts", response_model=HistoryPage[stock_schemas.CountSession])
def list_counts(reader: Reader) -> Response:
    return reader.read_page(CountSession, CountSession.closed_at, [])


@router.get("/rates", response_model=HistoryPage[rate_schemas.MetalRate])
def list_rates(reader: Reader) -> Response:
    return reader.read_page(MetalRate, MetalRate.effective_at, [])


@router.get("/purchase-orders", response_model=HistoryPage[purchasing_schemas.PurchaseOrder])
def list_purchase_orders(
    reader: Reader, vendor_id: Annotated[UUID | None, Query(alias="vendorId")] = None
) -> Response:
    conditions = [] if vendor_id is None else [PurchaseOrder.vendor_id == vendor_id]
    return reader.read_page(PurchaseOrder, PurchaseOrder.created_at, conditions)
