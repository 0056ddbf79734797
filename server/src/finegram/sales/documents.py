"""What orders and invoices share. A sale copies all that it prints, so no later edit changes it."""

from dataclasses import asdict
from uuid import UUID, uuid4

from finegram.businesses.context import WriteContext
from finegram.businesses.models import Branch, Business
from finegram.core.decimals import ZERO
from finegram.core.errors import NotFoundError
from finegram.core.models import JsonObject
from finegram.core.numbering import allocate_number
from finegram.customers.models import Customer
from finegram.customers.service import link_sale
from finegram.sales.models import Sale, SaleLine
from finegram.sales.pricing import calculate_sale_totals
from finegram.sales.schemas import Party, SaleInput, SaleKind


def copy_party(source: Business | Customer) -> JsonObject:
    return {name: getattr(source, name) for name in Party.model_fields}


def build_sale(context: WriteContext, payload: SaleInput, kind: SaleKind) -> Sale:
    """Price and number a sale. The caller adds it to the session once it is complete."""
    branch = context.require_row(Branch, payload.branch_id)
    totals = calculate_sale_totals(payload, context.business.currency_scale)
    prefix = f"{branch.code}-O-" if kind == "order" else f"{branch.code}-"
    exchange = payload.exchange and {
        **payload.exchange.model_dump(mode="json"),
        "value": str(totals.exchange_value),
    }
    lines = [
        SaleLine(**(line.model_dump() | asdict(amounts)), id=uuid4(), sequence=index + 1)
        for index, (line, amounts) in enumerate(zip(payload.lines, totals.lines, strict=True))
    ]
    return Sale(
        **context.get_author_columns(),
        id=payload.id,
        branch_id=branch.id,
        number=allocate_number(context.session, context.business.id, prefix),
        kind=kind,
        status="order" if kind == "order" else "posted",
        seller=copy_party(context.business),
        lines=lines,
        exchange=exchange,
        discount=totals.discount,
        subtotal=totals.subtotal,
        tax=totals.tax,
        round_off=totals.round_off,
        total=totals.total,
        paid=context.require_money(ZERO),
        tax_rate_pct=payload.tax_rate_pct,
        tax_base=payload.tax_base,
        rounding_step=payload.rounding_step,
        payments=[],
        needs_review=False,
        business_date=context.business_date,
        created_at=context.occurred_at,
    )


def assign_customer(sale: Sale, customer: Customer) -> None:
    sale.customer_id = customer.id
    sale.buyer = copy_party(customer)
    link_sale(customer)


def require_sale(context: WriteContext, sale_id: UUID, kind: SaleKind) -> Sale:
    sale = context.find_row(Sale, sale_id)
    if sale is None or sale.kind != kind:
        raise NotFoundError(kind)
    return sale


def refresh_invoice_status(context: WriteContext, invoice: Sale) -> None:
    if invoice.void_reason is not None:
        invoice.status = "void"
    elif invoice.paid >= invoice.total:
        invoice.status = "paid"
    else:
        invoice.status = "part_paid" if invoice.paid > 0 else "posted"
    is_closed = invoice.status in ("paid", "void") and not invoice.needs_review
    invoice.closed_at = context.server_time if is_closed else None
