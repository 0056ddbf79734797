"""Orders reserve items and show an estimate. They take no payment."""

from finegram.businesses.context import WriteContext
from finegram.core.errors import DomainError, NotFoundError
from finegram.customers.models import Customer
from finegram.sales.documents import assign_customer, build_sale, require_sale
from finegram.sales.models import Sale
from finegram.sales.schemas import CancelOrder, SaveOrder
from finegram.stock.items import load_held_items, require_items
from finegram.stock.ledger import build_unavailable_error, move_item


def save_order(context: WriteContext, payload: SaveOrder) -> None:
    customer = context.find_row(Customer, payload.customer_id)
    if customer is None:
        raise NotFoundError(Customer.label)
    order = build_sale(context, payload, "order")
    for item in require_items(context, [line.item_id for line in payload.lines]):
        if item.branch_id != order.branch_id:
            raise build_unavailable_error(context, item)
        move_item(context, item, "reserve", document=order.reference)
    assign_customer(order, customer)
    context.session.add(order)


def close_order(context: WriteContext, order: Sale, invoice: Sale | None) -> None:
    """Release the items that the order still holds. Without an invoice the order is void."""
    for item in load_held_items(context, order.id):
        move_item(context, item, "release", document=order.reference)
    order.status = "posted" if invoice else "void"
    order.invoice_id = invoice.id if invoice else None
    order.closed_at = context.server_time


def cancel_order(context: WriteContext, payload: CancelOrder) -> None:
    order = require_sale(context, payload.sale_id, "order")
    if order.status == "posted":
        raise DomainError("order_invoiced", f"Order {order.number} has already been invoiced.")
    close_order(context, order, None)
