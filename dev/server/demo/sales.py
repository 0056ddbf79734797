"""Invoices, payments and orders."""

from decimal import Decimal
from typing import Literal, NamedTuple
from uuid import UUID

from dev.server.demo import catalog
from dev.server.demo.billing import Bill, Billing, Tender
from dev.server.demo.inventory import Inventory
from dev.server.demo.plan import ShopTime

from finegram.core.schemas import PaymentMethod, Role

SALES_DAY_COUNT = 60
DAYS_WITHOUT_SALES = (11, 25, 39, 46, 53)
# A balance older than this has been settled by a later payment.
CREDIT_PERIOD_DAYS = 16
MAX_CASH_AMOUNT = 50_000

Settlement = Literal["walk_in", "paid", "split", "part_paid", "unpaid"]
SETTLEMENT_WEIGHTS: dict[Settlement, int] = {
    "walk_in": 25,
    "paid": 40,
    "split": 15,
    "part_paid": 14,
    "unpaid": 6,
}


class SaleOutline(NamedTuple):
    at: ShopTime
    role: Role
    settlement: Settlement
    categories: tuple[str | None, ...] = (None,)
    """One entry per line; None stands for any category."""
    has_exchange: bool = False
    has_discount: bool = False
    is_at_main_branch: bool = True


RECENT_SALES = (
    SaleOutline(ShopTime(2, 12, 20), "owner", "unpaid", ("Bracelets",)),
    SaleOutline(ShopTime(0, 10, 40), "sales", "walk_in", ("Pendants",)),
    SaleOutline(ShopTime(0, 12, 15), "owner", "split", ("Bangles",), has_exchange=True),
    SaleOutline(ShopTime(0, 14, 5), "sales", "paid", ("Earrings",), is_at_main_branch=False),
    SaleOutline(ShopTime(0, 16, 30), "sales", "paid", ("Rings",), has_discount=True),
    SaleOutline(
        ShopTime(0, 19, 10),
        "sales",
        "part_paid",
        ("Chains", "Earrings"),
        has_exchange=True,
        has_discount=True,
    ),
)


def generate_outlines(billing: Billing) -> list[SaleOutline]:
    random = billing.plan.random
    return [
        SaleOutline(
            ShopTime(days_ago, hour, random.randrange(60)),
            "owner" if random.random() < 0.3 else "sales",
            random.choices(list(SETTLEMENT_WEIGHTS), list(SETTLEMENT_WEIGHTS.values()))[0],
            categories=(None, None) if random.random() < 0.15 else (None,),
            has_exchange=random.random() < 0.15,
            has_discount=random.random() < 0.25,
            is_at_main_branch=random.random() < 0.68,
        )
        for days_ago in range(SALES_DAY_COUNT, 0, -1)
        if days_ago not in DAYS_WITHOUT_SALES
        for hour in random.sample(range(11, 20), random.randint(*get_daily_range(days_ago)))
    ]


def get_daily_range(days_ago: int) -> tuple[int, int]:
    """Return the minimum and maximum invoice count of a day. Trade grows towards today."""
    return (2, 3) if days_ago <= 14 else (1, 2)


def build_outlined_bill(billing: Billing, inventory: Inventory, outline: SaleOutline) -> Bill:
    plan = billing.plan
    branch_id = plan.main_branch_id if outline.is_at_main_branch else plan.second_branch_id
    items = [
        inventory.allocate_item(branch_id, outline.at.days_ago, category)
        for category in outline.categories
    ]
    # Both scale with the gold sold, which keeps the subtotal positive.
    gold_wt = sum((item.gross_wt for item in items if item.metal == "gold"), Decimal(0))
    exchange_wt = round(gold_wt * plan.random.randint(25, 55) / 100, 2)
    return billing.build_bill(
        outline.at,
        branch_id,
        items,
        exchange_wt=exchange_wt if outline.has_exchange else None,
        discount=100 * (1 + int(gold_wt / 2)) if outline.has_discount else 0,
    )


def choose_tenders(billing: Billing, total: Decimal, settlement: Settlement) -> list[Tender]:
    methods: list[PaymentMethod] = ["card", "transfer"]
    deposit = Decimal(round(int(total * 2 / 5), -2))
    if settlement == "split":
        cash_amount = min(deposit, Decimal(MAX_CASH_AMOUNT))
        return [("cash", cash_amount), (billing.plan.random.choice(methods), total - cash_amount)]
    if settlement == "unpaid":
        return []
    amount = deposit if settlement == "part_paid" else total
    if amount <= MAX_CASH_AMOUNT:
        methods.append("cash")
    return [(billing.plan.random.choice(methods), amount)]


def plan_invoices(billing: Billing, inventory: Inventory, customer_ids: list[UUID]) -> None:
    random = billing.plan.random
    for outline in (*RECENT_SALES, *generate_outlines(billing)):
        bill = build_outlined_bill(billing, inventory, outline)
        tenders = choose_tenders(billing, bill.total, outline.settlement)
        customer_id = None if outline.settlement == "walk_in" else random.choice(customer_ids)
        billing.post_invoice(bill, outline.role, customer_id, tenders)
        balance = bill.total - sum(amount for _, amount in tenders)
        if balance > 0 and outline.at.days_ago > CREDIT_PERIOD_DAYS:
            paid_at = ShopTime(outline.at.days_ago - random.randint(3, 12), 17, 30)
            billing.record_payment(paid_at, bill, ("transfer", balance))


def plan_void_invoice(billing: Billing, inventory: Inventory, customer_id: UUID) -> None:
    branch_id = billing.plan.main_branch_id
    item = inventory.allocate_item(branch_id, 9, "Rings")
    bill = billing.build_bill(ShopTime(9, 13, 25), branch_id, [item])
    billing.post_paid_invoice(bill, "sales", customer_id)
    payload = {
        "saleId": bill.id,
        "reason": "Wrong size, returned the next morning",
        "refund": billing.build_payment(("card", bill.total)),
    }
    billing.plan.add_step(ShopTime(8, 10, 45), "owner", "void_invoice", payload)


def plan_orders(billing: Billing, inventory: Inventory, customer_ids: list[UUID]) -> None:
    """Two orders stay open, and one is invoiced."""
    branch_id = billing.plan.main_branch_id
    necklace = inventory.add_featured_item(catalog.TEMPLE_NECKLACE, branch_id, 33)
    necklace_order = billing.build_bill(ShopTime(4, 16, 10), branch_id, [necklace])
    billing.save_order(necklace_order, customer_ids[0])

    rings = [inventory.allocate_item(branch_id, 1, "Rings") for _ in range(2)]
    billing.save_order(billing.build_bill(ShopTime(1, 18, 35), branch_id, rings), customer_ids[1])

    bangles = [inventory.allocate_item(branch_id, 21, "Bangles")]
    order = billing.build_bill(ShopTime(21, 15, 40), branch_id, bangles)
    billing.save_order(order, customer_ids[2])
    bill = billing.build_bill(ShopTime(17, 11, 50), branch_id, bangles)
    tenders: list[Tender] = [("transfer", bill.total)]
    billing.post_invoice(bill, "sales", customer_ids[2], tenders, order_id=order.id)
