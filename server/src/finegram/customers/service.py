"""Customers. One with a linked sale is never deleted."""

from finegram.businesses.context import WriteContext
from finegram.core.errors import DomainError
from finegram.core.schemas import ContactInput, ContactUpdate, RowReference
from finegram.customers.models import Customer


def create_customer(context: WriteContext, payload: ContactInput) -> None:
    customer = Customer(business_id=context.business.id, sale_count=0, **payload.model_dump())
    context.session.add(customer)


def update_customer(context: WriteContext, payload: ContactUpdate) -> None:
    context.require_row(Customer, payload.id).apply_update(payload)


def delete_customer(context: WriteContext, payload: RowReference) -> None:
    customer = context.require_row(Customer, payload.id)
    if customer.sale_count > 0:
        message = f"{customer.name} has invoices or orders, so can't be deleted."
        raise DomainError("customer_has_sales", message)
    customer.deleted_at = context.server_time


def link_sale(customer: Customer) -> None:
    """Count a new sale. It restores a customer deleted while the seller was offline."""
    customer.sale_count += 1
    customer.deleted_at = None
