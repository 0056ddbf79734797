"""Compares what a client billed with the server's rows."""

from collections.abc import Iterator
from datetime import timedelta
from uuid import UUID

from finegram.businesses.context import WriteContext
from finegram.rates.service import (
    FINE_GOLD_PURITY,
    format_metal_label,
    load_valid_rates,
    require_rates,
)
from finegram.reviews.service import Discrepancy
from finegram.sales.schemas import PostInvoice
from finegram.stock.models import Item

MAX_CLOCK_SKEW = timedelta(minutes=5)
PRICED_ITEM_FIELDS = (
    "metal",
    "purity",
    "gross_wt",
    "stone_wt",
    "making_mode",
    "making_value",
    "stone_value",
)
TAX_FIELDS = ("tax_rate_pct", "tax_base", "rounding_step")


def has_difference(billed: object, current: object, field_names: tuple[str, ...]) -> bool:
    return any(getattr(billed, name) != getattr(current, name) for name in field_names)


def describe_rate_changes(context: WriteContext, payload: PostInvoice) -> Iterator[str]:
    billed_rates = [(line.metal, line.purity, line.rate) for line in payload.lines]
    if payload.exchange is not None:
        billed_rates.append(("gold", FINE_GOLD_PURITY, payload.exchange.fine_gold_rate_per_gram))
    valid_rates = load_valid_rates(context)
    for metal, purity, rate in dict.fromkeys(billed_rates):
        if rate not in require_rates(valid_rates, metal, purity):
            label = format_metal_label(metal, purity)
            price = context.business.format_money(rate)
            yield f"{label} was billed at {price} a gram, which was not the rate at the time."


def find_price_discrepancy(
    context: WriteContext, payload: PostInvoice, items: dict[UUID, Item]
) -> Discrepancy | None:
    """Raises `missing_rate` when the date has no rate for something billed."""
    sentences = list(describe_rate_changes(context, payload))
    sentences += [
        f"The weight or charges of {line.name} ({line.sku}) had been edited."
        for line in payload.lines
        if line.item_id in items and has_difference(line, items[line.item_id], PRICED_ITEM_FIELDS)
    ]
    if has_difference(payload, context.business, TAX_FIELDS):
        sentences.append("The tax or rounding settings had changed.")
    if context.client_time > context.server_time + MAX_CLOCK_SKEW:
        sentences.append("The phone's clock dated this sale in the future.")
    return Discrepancy("price_changed", " ".join(sentences)) if sentences else None
