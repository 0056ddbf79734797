"""Old gold goes into the branch's scrap lot of its purity, at the price paid for it."""

from dataclasses import dataclass

from finegram.businesses.context import WriteContext
from finegram.core.decimals import round_half_up
from finegram.core.schemas import Metal
from finegram.sales.models import Sale
from finegram.sales.schemas import ExchangeLine
from finegram.stock.ledger import UNIT_COST_SCALE, move_lot
from finegram.stock.lots import get_or_create_lot


@dataclass(frozen=True)
class ScrapContents:
    purity: int
    metal: Metal = "gold"
    description: str = "Old gold"


def receive_exchange(context: WriteContext, invoice: Sale) -> None:
    exchange = ExchangeLine.model_validate(invoice.exchange)
    lot = get_or_create_lot(context, invoice.branch_id, "metal", ScrapContents(exchange.purity))
    move_lot(
        context,
        lot,
        "receive",
        "exchange",
        exchange.weight,
        unit_cost=round_half_up(exchange.value / exchange.weight, UNIT_COST_SCALE),
        document=invoice.reference,
    )


def return_exchange(context: WriteContext, invoice: Sale) -> None:
    """Take the old gold back out, or as much of it as the lot still holds."""
    exchange = ExchangeLine.model_validate(invoice.exchange)
    lot = get_or_create_lot(context, invoice.branch_id, "metal", ScrapContents(exchange.purity))
    qty = min(exchange.weight, lot.weight_on_hand)
    if qty > 0:
        shortfall = exchange.weight - qty
        note = f"{shortfall} g had already left this lot" if shortfall else None
        move_lot(context, lot, "return", "void", -qty, document=invoice.reference, note=note)
