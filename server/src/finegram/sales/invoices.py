"""Invoices. One that a client posted is never dropped or repriced because of a change elsewhere."""

from uuid import UUID

from finegram.businesses.context import WriteContext
from finegram.core.errors import DomainError
from finegram.customers.models import Customer
from finegram.reviews.service import Discrepancy, close_case, load_open_cases, open_case
from finegram.sales.discrepancies import find_price_discrepancy
from finegram.sales.documents import (
    assign_customer,
    build_sale,
    refresh_invoice_status,
    require_sale,
)
from finegram.sales.exchange import receive_exchange, return_exchange
from finegram.sales.models import Sale
from finegram.sales.orders import close_order
from finegram.sales.payments import add_payment
from finegram.sales.schemas import PostInvoice, VoidInvoice
from finegram.stock.items import load_held_items, load_items
from finegram.stock.ledger import describe_item_state, move_item
from finegram.stock.models import Item
from finegram.stock.transitions import is_transition_allowed


def sell_items(context: WriteContext, invoice: Sale, items: dict[UUID, Item]) -> list[Discrepancy]:
    """Sell each available item, and return a discrepancy for each of the others."""
    discrepancies = []
    for line in invoice.lines:
        item = items.get(line.item_id)
        if item is None:
            message = f"{line.name} ({line.sku}) was never saved to stock."
        elif item.branch_id != invoice.branch_id or not is_transition_allowed(
            "sell", item.state, item.holder_id, invoice.order_id
        ):
            message = describe_item_state(context, item)
        else:
            move_item(context, item, "sell", document=invoice.reference, order_id=invoice.order_id)
            continue
        discrepancies.append(Discrepancy("item_unavailable", message, line.item_id))
    return discrepancies


def find_order(context: WriteContext, order_id: UUID | None) -> Sale | None:
    order = context.find_row(Sale, order_id) if order_id else None
    return order if order is not None and order.kind == "order" else None


def post_invoice(context: WriteContext, payload: PostInvoice) -> None:
    items = load_items(context, [line.item_id for line in payload.lines])
    customer = context.find_row(Customer, payload.customer_id) if payload.customer_id else None
    order = find_order(context, payload.order_id)
    price_discrepancy = find_price_discrepancy(context, payload, items)

    invoice = build_sale(context, payload, "invoice")
    invoice.order_id = order.id if order else None
    for payment in payload.payments:
        add_payment(context, invoice, payment.id, payment.method, payment.amount)
    if payload.customer_id is None and invoice.paid < invoice.total:
        raise DomainError("walk_in_unpaid", "A walk-in sale must be paid in full.")

    discrepancies = sell_items(context, invoice, items)
    if price_discrepancy is not None:
        discrepancies.append(price_discrepancy)
    if customer is not None:
        assign_customer(invoice, customer)
    elif payload.customer_id is not None:
        message = "The customer on this invoice was never saved."
        discrepancies.append(Discrepancy("customer_unknown", message))
    invoice.needs_review = bool(discrepancies)
    refresh_invoice_status(context, invoice)
    context.session.add(invoice)

    if order is not None and order.status == "order":
        close_order(context, order, invoice)
    if invoice.exchange is not None:
        receive_exchange(context, invoice)
    for discrepancy in discrepancies:
        open_case(context, discrepancy, invoice.id)


def void_invoice(context: WriteContext, payload: VoidInvoice) -> None:
    invoice = require_sale(context, payload.sale_id, "invoice")
    if invoice.status == "void":
        raise DomainError("invoice_void", f"Invoice {invoice.number} has already been voided.")
    if (refund := payload.refund) is not None:
        if refund.amount > invoice.total:
            raise DomainError("refund_exceeds_total", "The refund is more than the invoice total.")
        add_payment(context, invoice, refund.id, refund.method, -refund.amount)
    for item in load_held_items(context, invoice.id):
        move_item(context, item, "void", document=invoice.reference, note=payload.reason)
    if invoice.exchange is not None:
        return_exchange(context, invoice)
    for case in load_open_cases(context, invoice.id):
        close_case(context, case, "voided")

    invoice.void_reason = payload.reason
    invoice.needs_review = invoice.paid != 0
    refresh_invoice_status(context, invoice)
    if invoice.needs_review:
        difference = context.business.format_money(abs(invoice.paid))
        direction = "less" if invoice.paid > 0 else "more"
        message = (
            f"Invoice {invoice.number} was voided with a refund of {difference} "
            f"{direction} than had been paid."
        )
        open_case(context, Discrepancy("refund_mismatch", message), invoice.id)
