"""Rates never fall back to another date or another purity."""

from decimal import Decimal

from sqlalchemy import bindparam, select

from finegram.businesses.context import WriteContext
from finegram.core.errors import DomainError
from finegram.core.schemas import Metal
from finegram.rates.models import MetalRate
from finegram.rates.schemas import CreateMetalRates

FINE_GOLD_PURITY = 999
KARAT_BY_PURITY = {999: 24, 958: 23, 916: 22, 875: 21, 833: 20, 750: 18, 585: 14, 417: 10, 375: 9}

ValidRates = dict[tuple[Metal, int], set[Decimal]]

SELECT_RATES_OF_DATE = (
    select(MetalRate.metal, MetalRate.purity, MetalRate.rate_per_gram, MetalRate.effective_at)
    .where(MetalRate.business_id == bindparam("business_id"), MetalRate.date == bindparam("date"))
    .order_by(MetalRate.effective_at, MetalRate.sequence)
)


def format_metal_label(metal: Metal, purity: int) -> str:
    if metal == "gold" and purity in KARAT_BY_PURITY:
        return f"{KARAT_BY_PURITY[purity]}K gold"
    return f"{purity} {metal}"


def create_metal_rates(context: WriteContext, payload: CreateMetalRates) -> None:
    parameters = {"business_id": context.business.id, "date": context.business_date}
    existing_count = len(context.session.execute(SELECT_RATES_OF_DATE, parameters).all())
    context.session.add_all(
        MetalRate(
            **parameters,
            **rate.model_dump(),
            effective_at=context.occurred_at,
            sequence=sequence,
            set_by=context.member.id,
            closed_at=context.occurred_at,
        )
        for sequence, rate in enumerate(payload.rates, start=existing_count + 1)
    )


def load_valid_rates(context: WriteContext) -> ValidRates:
    """Return the rates of the write's date that had not been superseded when it occurred."""
    parameters = {"business_id": context.business.id, "date": context.business_date}
    valid_rates: ValidRates = {}
    for metal, purity, rate, effective_at in context.session.execute(
        SELECT_RATES_OF_DATE, parameters
    ):
        if effective_at <= context.occurred_at:
            valid_rates[metal, purity] = {rate}
        else:
            valid_rates.setdefault((metal, purity), set()).add(rate)
    return valid_rates


def require_rates(valid_rates: ValidRates, metal: Metal, purity: int) -> set[Decimal]:
    if (metal, purity) not in valid_rates:
        message = f"Set today's rate for {format_metal_label(metal, purity)}"
        raise DomainError("missing_rate", message)
    return valid_rates[metal, purity]
