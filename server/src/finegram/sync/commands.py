"""Every mutation type: its handler, the roles that may send it, and whether a refusal is reviewed.

A handler's `payload` annotation is the mutation's payload schema.
"""

from collections.abc import Callable
from dataclasses import dataclass
from typing import Any, get_type_hints

from finegram.businesses import members
from finegram.businesses import service as businesses
from finegram.businesses.context import WriteContext
from finegram.businesses.roles import ALL_ROLES, OWNER_ROLES, SALES_ROLES, STOCK_ROLES, Roles
from finegram.core.schemas import Input
from finegram.customers import service as customers
from finegram.purchasing import orders as purchase_orders
from finegram.purchasing import receipts, vendors
from finegram.rates import service as rates
from finegram.sales import invoices, orders, payments
from finegram.stock import counts, item_batches, items, lots
from finegram.sync.handlers import administration, reviews


@dataclass(frozen=True)
class Command:
    handler: Callable[[WriteContext, Any], None]
    roles: Roles
    review_label: str | None = None
    """Set when the write moves money or goods: its rejection opens a `write_rejected` case."""

    def get_payload_schema(self) -> type[Input]:
        schema: type[Input] = list(get_type_hints(self.handler).values())[1]
        return schema


COMMANDS = {
    "update_business": Command(administration.update_business, OWNER_ROLES),
    "create_branch": Command(businesses.create_branch, OWNER_ROLES),
    "update_branch": Command(administration.update_branch, OWNER_ROLES),
    "set_reorder_level": Command(businesses.set_reorder_level, OWNER_ROLES),
    "invite_member": Command(administration.invite_member, OWNER_ROLES),
    "update_member": Command(members.update_member, OWNER_ROLES),
    "remove_member": Command(members.remove_member, OWNER_ROLES),
    "leave_business": Command(members.leave_business, ALL_ROLES),
    "create_metal_rates": Command(rates.create_metal_rates, OWNER_ROLES),
    "create_item": Command(items.create_item, STOCK_ROLES, "A new piece"),
    "update_item": Command(items.update_item, STOCK_ROLES),
    "delete_item": Command(items.delete_item, OWNER_ROLES),
    "dispatch_items": Command(item_batches.dispatch_items, STOCK_ROLES, "A transfer"),
    "receive_transfer": Command(item_batches.receive_transfer, STOCK_ROLES, "A transfer's arrival"),
    "cancel_transfer": Command(item_batches.cancel_transfer, STOCK_ROLES, "A cancelled transfer"),
    "mark_items_damaged": Command(item_batches.mark_items_damaged, STOCK_ROLES, "A damaged piece"),
    "mark_items_missing": Command(item_batches.mark_items_missing, OWNER_ROLES, "A missing piece"),
    "restore_items": Command(item_batches.restore_items, STOCK_ROLES, "A restored piece"),
    "receive_lot": Command(lots.receive_lot, STOCK_ROLES, "A raw stock receipt"),
    "issue_lot": Command(lots.issue_lot, STOCK_ROLES, "A raw stock issue"),
    "transfer_lot": Command(lots.transfer_lot, STOCK_ROLES, "A raw stock move"),
    "correct_lot": Command(lots.correct_lot, OWNER_ROLES, "A raw stock correction"),
    "update_lot": Command(lots.update_lot, STOCK_ROLES),
    "finish_count": Command(counts.finish_count, STOCK_ROLES),
    "create_customer": Command(customers.create_customer, SALES_ROLES),
    "update_customer": Command(customers.update_customer, SALES_ROLES),
    "delete_customer": Command(customers.delete_customer, SALES_ROLES),
    "save_order": Command(orders.save_order, SALES_ROLES),
    "cancel_order": Command(orders.cancel_order, SALES_ROLES),
    "post_invoice": Command(invoices.post_invoice, SALES_ROLES, "A sale"),
    "record_payment": Command(payments.record_payment, SALES_ROLES, "A payment"),
    "void_invoice": Command(invoices.void_invoice, OWNER_ROLES, "A void"),
    "accept_review_case": Command(reviews.accept_review_case, OWNER_ROLES),
    "assign_review_item": Command(reviews.assign_review_item, OWNER_ROLES),
    "assign_review_customer": Command(reviews.assign_review_customer, OWNER_ROLES),
    "record_review_refund": Command(reviews.record_review_refund, OWNER_ROLES, "A refund"),
    "create_vendor": Command(vendors.create_vendor, STOCK_ROLES),
    "update_vendor": Command(vendors.update_vendor, STOCK_ROLES),
    "delete_vendor": Command(vendors.delete_vendor, STOCK_ROLES),
    "create_purchase_order": Command(purchase_orders.create_purchase_order, STOCK_ROLES),
    "update_purchase_order": Command(purchase_orders.update_purchase_order, STOCK_ROLES),
    "delete_purchase_order": Command(purchase_orders.delete_purchase_order, STOCK_ROLES),
    "approve_purchase_order": Command(purchase_orders.approve_purchase_order, OWNER_ROLES),
    "cancel_purchase_order": Command(purchase_orders.cancel_purchase_order, OWNER_ROLES),
    "close_purchase_order": Command(purchase_orders.close_purchase_order, OWNER_ROLES),
    "receive_goods": Command(receipts.receive_goods, STOCK_ROLES, "A delivery"),
    "record_vendor_payment": Command(
        purchase_orders.record_vendor_payment, OWNER_ROLES, "A vendor payment"
    ),
}
