"""Receiving goods, through the stock ledger and never beyond the ordered quantity."""

from finegram.businesses.context import WriteContext
from finegram.core.errors import DomainError, NotFoundError
from finegram.purchasing.models import PurchaseOrder, Receipt
from finegram.purchasing.orders import refresh_order, require_order
from finegram.purchasing.schemas import ReceiptLineInput, ReceiveGoods
from finegram.purchasing.vendors import refresh_vendor_figures
from finegram.stock.items import add_item
from finegram.stock.ledger import DocumentReference, move_lot, reactivate_branch
from finegram.stock.lots import get_or_create_lot


def receive_line(context: WriteContext, order: PurchaseOrder, received: ReceiptLineInput) -> None:
    line = next((line for line in order.lines if line.id == received.line_id), None)
    if line is None:
        raise NotFoundError("order line")
    outstanding_qty = line.qty_ordered - line.qty_received
    if received.qty > outstanding_qty:
        outstanding = f"{outstanding_qty.normalize():f} of {line.description}"
        raise DomainError("over_receipt", f"Only {outstanding} is still due on {order.number}.")
    if len(received.items) != (received.qty if line.kind == "item" else 0):
        raise DomainError("invalid_quantity", "Enter the details of each finished piece received.")
    line.qty_received += received.qty
    document = DocumentReference(order.id, order.number)
    if line.kind == "item":
        for item in received.items:
            add_item(
                context, item, order.branch_id, line.unit_cost, context.business_date, document
            )
    else:
        lot = get_or_create_lot(context, order.branch_id, line.kind, line)
        move_lot(
            context,
            lot,
            "receive",
            "purchase",
            received.qty,
            unit_cost=line.unit_cost,
            document=document,
        )


def receive_goods(context: WriteContext, payload: ReceiveGoods) -> None:
    order = require_order(context, payload.purchase_order_id, "approved", "part_received")
    reactivate_branch(context, order.branch_id)
    for received in payload.lines:
        receive_line(context, order, received)
    order.receipts.append(
        Receipt(
            **context.get_entry_columns(),
            id=payload.id,
            sequence=len(order.receipts) + 1,
            lines=[line.model_dump(mode="json", exclude={"items"}) for line in payload.lines],
        )
    )
    order.last_receipt_date = max(receipt.business_date for receipt in order.receipts)
    is_complete = all(line.qty_received == line.qty_ordered for line in order.lines)
    order.status = "received" if is_complete else "part_received"
    refresh_order(context, order)
    refresh_vendor_figures(context, order.vendor_id)
