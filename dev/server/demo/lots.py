"""Raw lots: opening balances, issues and a move between branches."""

from uuid import UUID

from dev.server.demo.plan import FIRST_DAY, Plan, ShopTime

from finegram.stock.lots import derive_lot_id
from finegram.stock.schemas import LotIdentity

FINE_GOLD = LotIdentity(kind="metal", metal="gold", purity=999, description="Fine gold bar")
GOLD_WIRE = LotIdentity(kind="metal", metal="gold", purity=916, description="Gold wire")
SILVER_GRAIN = LotIdentity(kind="metal", metal="silver", purity=925, description="Silver grain")
RUBIES = LotIdentity(kind="stone", description="Ruby")
EMERALDS = LotIdentity(kind="stone", description="Emerald")
DIAMONDS = LotIdentity(kind="stone", description="Diamond")
RING_BOXES = LotIdentity(kind="general", description="Ring boxes")
POUCHES = LotIdentity(kind="general", description="Velvet pouches")

# Lot, quantity, unit cost, reorder level.
OPENING_BALANCES = (
    (FINE_GOLD, "250.000", "6240", "100"),
    (GOLD_WIRE, "120.500", "5760", None),
    (SILVER_GRAIN, "2000.000", "72", "500"),
    (RUBIES, "42.500", "1250", "10"),
    (EMERALDS, "18.200", "2400", None),
    (DIAMONDS, "6.400", "41000", None),
    (RING_BOXES, "120", "85", "40"),
    (POUCHES, "300", "22", "50"),
)
# Days ago, lot, quantity, note. Ring boxes end below their reorder level.
ISSUES = (
    (55, FINE_GOLD, "80.000", "To Raghavan, goldsmith, for bangles"),
    (44, RING_BOXES, "50", "To the sales counter"),
    (37, RUBIES, "8.400", "To Selvam, setter, for jhumkas"),
    (28, SILVER_GRAIN, "650.000", "To Raghavan, goldsmith, for anklets"),
    (22, POUCHES, "110", "To the sales counter"),
    (15, FINE_GOLD, "120.000", "To Raghavan, goldsmith, for a bridal set"),
    (9, GOLD_WIRE, "14.250", "To the repair bench"),
    (6, DIAMONDS, "1.150", "To Selvam, setter, for studs"),
    (2, RING_BOXES, "46", "To the sales counter"),
)


def plan_lots(plan: Plan) -> None:
    def get_lot_id(lot: LotIdentity) -> UUID:
        return derive_lot_id(plan.main_branch_id, lot.kind, lot)

    opened_at = ShopTime(FIRST_DAY, 12)
    for lot, qty, unit_cost, reorder_level in OPENING_BALANCES:
        receipt = {"branchId": plan.main_branch_id, "qty": qty, "unitCost": unit_cost}
        plan.add_step(opened_at, "stock", "receive_lot", {**lot.model_dump(), **receipt})
        if reorder_level is not None:
            update = {"id": get_lot_id(lot), "reorderLevel": reorder_level}
            plan.add_step(opened_at, "stock", "update_lot", update)

    for days_ago, lot, qty, note in ISSUES:
        issue = {"lotId": get_lot_id(lot), "qty": qty, "note": note}
        plan.add_step(ShopTime(days_ago, 10, 25), "stock", "issue_lot", issue)

    transfer = {
        "lotId": get_lot_id(GOLD_WIRE),
        "toBranchId": plan.second_branch_id,
        "qty": "30.000",
        "note": "For repairs at Fort Street",
    }
    plan.add_step(ShopTime(20, 16, 45), "stock", "transfer_lot", transfer)
