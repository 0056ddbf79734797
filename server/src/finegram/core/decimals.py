"""Exact arithmetic. Every rounding in the server is half-up and goes through this module."""

from contextlib import AbstractContextManager
from decimal import ROUND_HALF_UP, Context, Decimal, localcontext

from finegram.core.errors import DomainError

WEIGHT_SCALE = 3
ZERO = Decimal(0)

# Wide enough for the product of the largest weight, purity, rate and percentage.
EXACT_CONTEXT = Context(prec=60, rounding=ROUND_HALF_UP)


def use_exact_context() -> AbstractContextManager[Context]:
    return localcontext(EXACT_CONTEXT)


def round_half_up(value: Decimal, scale: int) -> Decimal:
    return value.quantize(Decimal(1).scaleb(-scale), context=EXACT_CONTEXT)


def require_scale(amount: Decimal, scale: int) -> Decimal:
    """Return `amount` with exactly `scale` decimals, refusing one that would need rounding."""
    rounded_amount = round_half_up(amount, scale)
    if rounded_amount != amount:
        raise DomainError(
            "invalid_amount", f"Amounts in your currency have {scale} decimals; {amount} has more."
        )
    return rounded_amount
