"""The owner's review decisions. None changes an invoice's amounts."""

from finegram.businesses.context import WriteContext
from finegram.core.errors import NotFoundError
from finegram.customers.models import Customer
from finegram.reviews import schemas
from finegram.reviews.models import ReviewCase
from finegram.reviews.service import close_case, load_open_cases, require_open_case
from finegram.sales.documents import assign_customer, refresh_invoice_status, require_sale
from finegram.sales.models import Sale
from finegram.sales.payments import add_payment
from finegram.stock.items import require_items
from finegram.stock.ledger import move_item


def require_invoice(context: WriteContext, case: ReviewCase) -> Sale:
    if case.sale_id is None:
        raise NotFoundError("invoice")
    return require_sale(context, case.sale_id, "invoice")


def resolve_case(context: WriteContext, case: ReviewCase, resolution: schemas.Resolution) -> None:
    close_case(context, case, resolution)
    if case.sale_id is not None:
        invoice = require_invoice(context, case)
        invoice.needs_review = bool(load_open_cases(context, invoice.id))
        refresh_invoice_status(context, invoice)


def accept_review_case(context: WriteContext, payload: schemas.AcceptReviewCase) -> None:
    kinds: tuple[schemas.ReviewKind, ...] = ("price_changed", "refund_mismatch", "write_rejected")
    resolve_case(context, require_open_case(context, payload.case_id, *kinds), "accepted")


def assign_review_item(context: WriteContext, payload: schemas.AssignReviewItem) -> None:
    case = require_open_case(context, payload.case_id, "item_unavailable")
    invoice = require_invoice(context, case)
    [item] = require_items(context, [payload.item_id])
    move_item(
        context,
        item,
        "sell_after_review",
        document=invoice.reference,
        to_branch_id=invoice.branch_id,
    )
    resolve_case(context, case, "item_assigned")


def assign_review_customer(context: WriteContext, payload: schemas.AssignReviewCustomer) -> None:
    case = require_open_case(context, payload.case_id, "customer_unknown")
    customer = context.require_row(Customer, payload.customer_id)
    assign_customer(require_invoice(context, case), customer)
    resolve_case(context, case, "customer_assigned")


def record_review_refund(context: WriteContext, payload: schemas.RecordReviewRefund) -> None:
    case = require_open_case(context, payload.case_id, "refund_mismatch")
    invoice = require_invoice(context, case)
    add_payment(context, invoice, payload.payment_id, payload.method, -invoice.paid)
    resolve_case(context, case, "refund_recorded")
