"""Which rows and fields each role may read."""

from sqlalchemy import ColumnElement, Text, cast, func, text
from sqlalchemy.dialects.postgresql import array

from finegram.businesses.models import Branch, Business, Member
from finegram.businesses.roles import ALL_ROLES, OWNER_ROLES, SALES_ROLES, STOCK_ROLES, Roles
from finegram.core.models import SyncDocument, SyncedModel
from finegram.core.schemas import Role
from finegram.customers.models import Customer
from finegram.purchasing.models import PurchaseOrder, Vendor
from finegram.rates.models import MetalRate
from finegram.reviews.models import ReviewCase
from finegram.sales.models import Sale
from finegram.stock.models import CountSession, Item, RawLot, StockMovement

READERS_BY_MODEL: dict[type[SyncedModel], Roles] = {
    Business: ALL_ROLES,
    Branch: ALL_ROLES,
    Member: OWNER_ROLES,
    MetalRate: ALL_ROLES,
    Item: ALL_ROLES,
    RawLot: ALL_ROLES,
    StockMovement: ALL_ROLES,
    CountSession: STOCK_ROLES,
    Customer: SALES_ROLES,
    Sale: SALES_ROLES,
    ReviewCase: OWNER_ROLES,
    Vendor: STOCK_ROLES,
    PurchaseOrder: STOCK_ROLES,
}
COST_FIELD_BY_MODEL: dict[type[SyncedModel], str] = {
    Item: "cost",
    RawLot: "costPerUnit",
    StockMovement: "unitCost",
}


def get_readable_collections(role: Role) -> list[str]:
    return [model.collection for model, roles in READERS_BY_MODEL.items() if role in roles]


def build_document_column(role: Role) -> ColumnElement[str]:
    """Return the document as JSON text, with its cost set to null unless `role` may read it."""
    document = SyncDocument.document.expression
    if role not in STOCK_ROLES:
        for field_name in COST_FIELD_BY_MODEL.values():
            document = func.jsonb_set(document, array([field_name]), text("'null'"), False)
    return cast(document, Text)
