"""Payments. `Sale.paid` always equals the sum of the sale's payments, refunds included."""

from decimal import Decimal
from uuid import UUID

from finegram.businesses.context import WriteContext
from finegram.core.errors import DomainError
from finegram.core.schemas import PaymentMethod
from finegram.sales.documents import refresh_invoice_status, require_sale
from finegram.sales.models import Payment, Sale
from finegram.sales.schemas import RecordPayment


def add_payment(
    context: WriteContext, invoice: Sale, payment_id: UUID, method: PaymentMethod, amount: Decimal
) -> None:
    amount = context.require_money(amount)
    balance = invoice.total - invoice.paid
    if amount > balance:
        message = f"That is more than the balance due of {context.business.format_money(balance)}."
        raise DomainError("overpayment", message)
    invoice.payments.append(
        Payment(
            **context.get_entry_columns(),
            id=payment_id,
            method=method,
            amount=amount,
            sequence=len(invoice.payments) + 1,
        )
    )
    invoice.paid += amount


def record_payment(context: WriteContext, payload: RecordPayment) -> None:
    invoice = require_sale(context, payload.sale_id, "invoice")
    if invoice.status == "void":
        raise DomainError("invoice_void", f"Invoice {invoice.number} has been voided.")
    add_payment(context, invoice, payload.id, payload.method, payload.amount)
    refresh_invoice_status(context, invoice)
