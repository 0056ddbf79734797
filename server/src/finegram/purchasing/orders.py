"""The purchase order life cycle. The amount owed is the value received minus the payments."""

from decimal import Decimal
from uuid import UUID

from finegram.businesses.context import WriteContext
from finegram.core.decimals import ZERO, round_half_up
from finegram.core.errors import DomainError
from finegram.core.numbering import allocate_number
from finegram.core.schemas import RowReference
from finegram.purchasing import schemas
from finegram.purchasing.models import PurchaseLine, PurchaseOrder, VendorPayment
from finegram.purchasing.vendors import refresh_vendor_figures, require_linkable_vendor

STATUS_PHRASES: dict[schemas.PurchaseOrderStatus, str] = {
    "draft": "hasn't been approved yet",
    "approved": "is approved, with nothing received",
    "part_received": "is already part received",
    "received": "is already complete",
    "cancelled": "was cancelled",
}


def require_order(
    context: WriteContext, order_id: UUID, *statuses: schemas.PurchaseOrderStatus
) -> PurchaseOrder:
    order = context.require_row(PurchaseOrder, order_id)
    if order.status not in statuses:
        raise DomainError("invalid_order_status", f"{order.number} {STATUS_PHRASES[order.status]}.")
    return order


def refresh_order(context: WriteContext, order: PurchaseOrder) -> None:
    scale = context.business.currency_scale
    order.total = sum(
        (round_half_up(line.qty_ordered * line.unit_cost, scale) for line in order.lines), ZERO
    )
    order.received_value = sum(
        (round_half_up(line.qty_received * line.unit_cost, scale) for line in order.lines), ZERO
    )
    is_closed = order.status in ("received", "cancelled") and order.paid >= order.received_value
    order.closed_at = context.server_time if is_closed else None


def build_lines(lines: list[schemas.PurchaseLineInput]) -> list[PurchaseLine]:
    return [
        PurchaseLine(**line.model_dump(), sequence=sequence, qty_received=Decimal("0.000"))
        for sequence, line in enumerate(lines, start=1)
    ]


def create_purchase_order(context: WriteContext, payload: schemas.CreatePurchaseOrder) -> None:
    require_linkable_vendor(context, payload.vendor_id)
    context.require_active_branch(payload.branch_id)
    order = PurchaseOrder(
        **context.get_author_columns(),
        **payload.model_dump(exclude={"lines"}),
        number=allocate_number(context.session, context.business.id, "PO-"),
        status="draft",
        lines=build_lines(payload.lines),
        receipts=[],
        payments=[],
        paid=context.require_money(ZERO),
        created_at=context.occurred_at,
    )
    refresh_order(context, order)
    context.session.add(order)
    refresh_vendor_figures(context, order.vendor_id)


def update_purchase_order(context: WriteContext, payload: schemas.UpdatePurchaseOrder) -> None:
    order = require_order(context, payload.id, "draft")
    previous_vendor_id = order.vendor_id
    if "vendor_id" in payload.model_fields_set:
        require_linkable_vendor(context, payload.vendor_id)
    if "branch_id" in payload.model_fields_set:
        context.require_active_branch(payload.branch_id)
    if "lines" in payload.model_fields_set:
        # The new lines may reuse the old ids, so the old rows are deleted first.
        order.lines = []
        context.session.flush()
        order.lines = build_lines(payload.lines)
    order.apply_update(payload, exclude=frozenset({"lines"}))
    refresh_order(context, order)
    for vendor_id in {previous_vendor_id, order.vendor_id}:
        refresh_vendor_figures(context, vendor_id)


def delete_purchase_order(context: WriteContext, payload: RowReference) -> None:
    order = require_order(context, payload.id, "draft")
    order.deleted_at = context.server_time
    refresh_vendor_figures(context, order.vendor_id)


def approve_purchase_order(context: WriteContext, payload: RowReference) -> None:
    require_order(context, payload.id, "draft").status = "approved"


def cancel_purchase_order(context: WriteContext, payload: RowReference) -> None:
    order = require_order(context, payload.id, "draft", "approved")
    order.status = "cancelled"
    refresh_order(context, order)


def close_purchase_order(context: WriteContext, payload: RowReference) -> None:
    order = require_order(context, payload.id, "part_received")
    order.status = "received"
    refresh_order(context, order)
    refresh_vendor_figures(context, order.vendor_id)


def record_vendor_payment(context: WriteContext, payload: schemas.RecordVendorPayment) -> None:
    order = require_order(context, payload.purchase_order_id, "part_received", "received")
    amount = context.require_money(payload.amount)
    amount_owed = order.received_value - order.paid
    if amount > amount_owed:
        message = f"That is more than the {context.business.format_money(amount_owed)} owed."
        raise DomainError("overpayment", message)
    order.payments.append(
        VendorPayment(
            **context.get_entry_columns(),
            id=payload.id,
            method=payload.method,
            amount=amount,
            sequence=len(order.payments) + 1,
        )
    )
    order.paid += amount
    refresh_order(context, order)
