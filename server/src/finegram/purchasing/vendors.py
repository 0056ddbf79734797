"""Vendors, and their figures over all history."""

from decimal import Decimal
from uuid import UUID

from sqlalchemy import func, select

from finegram.businesses.context import WriteContext
from finegram.core.decimals import round_half_up
from finegram.core.errors import DomainError, NotFoundError
from finegram.core.schemas import ContactInput, ContactUpdate, RowReference
from finegram.purchasing.models import PurchaseOrder, Vendor


def create_vendor(context: WriteContext, payload: ContactInput) -> None:
    context.session.add(
        Vendor(business_id=context.business.id, purchase_order_count=0, **payload.model_dump())
    )


def update_vendor(context: WriteContext, payload: ContactUpdate) -> None:
    context.require_row(Vendor, payload.id).apply_update(payload)


def delete_vendor(context: WriteContext, payload: RowReference) -> None:
    vendor = context.require_row(Vendor, payload.id)
    if vendor.purchase_order_count > 0:
        message = f"{vendor.name} has purchase orders, so can't be deleted."
        raise DomainError("vendor_has_orders", message)
    vendor.deleted_at = context.server_time


def require_linkable_vendor(context: WriteContext, vendor_id: UUID) -> Vendor:
    """Return the vendor, restoring one deleted while the buyer was offline."""
    vendor = context.find_row(Vendor, vendor_id)
    if vendor is None:
        raise NotFoundError(Vendor.label)
    vendor.deleted_at = None
    return vendor


def refresh_vendor_figures(context: WriteContext, vendor_id: UUID) -> None:
    vendor = context.require_row(Vendor, vendor_id)
    is_completed = PurchaseOrder.status == "received"
    is_on_time = PurchaseOrder.last_receipt_date <= PurchaseOrder.expected_date
    order_count, completed_count, on_time_count = context.session.execute(
        select(
            func.count(),
            func.count().filter(is_completed),
            func.count().filter(is_completed, is_on_time),
        ).where(
            PurchaseOrder.business_id == context.business.id,
            PurchaseOrder.vendor_id == vendor_id,
            PurchaseOrder.deleted_at.is_(None),
        )
    ).one()
    vendor.purchase_order_count = order_count
    if completed_count > 0:
        on_time_pct = Decimal(100 * on_time_count) / completed_count
        vendor.on_time_delivery_pct = int(round_half_up(on_time_pct, 0))
