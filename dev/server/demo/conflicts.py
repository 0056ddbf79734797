"""Writes that a client queued from stale data. Each one leaves an open review case."""

from uuid import UUID

from dev.server.demo.billing import Billing
from dev.server.demo.inventory import Inventory
from dev.server.demo.plan import Outcome, ShopTime
from dev.server.demo.rates import Rates, add_rates

RATE_INCREASE = 35


def plan_double_sale(billing: Billing, inventory: Inventory, customer_id: UUID) -> None:
    branch_id = billing.plan.main_branch_id
    items = [inventory.allocate_item(branch_id, 1, "Earrings")]
    first_bill = billing.build_bill(ShopTime(1, 15, 10), branch_id, items)
    billing.post_paid_invoice(first_bill, "owner", None)
    second_bill = billing.build_bill(ShopTime(1, 15, 35), branch_id, items)
    conflict = Outcome("conflict", "item_unavailable")
    billing.post_paid_invoice(second_bill, "sales", customer_id, conflict)


def plan_superseded_rate(billing: Billing, inventory: Inventory, customer_id: UUID) -> None:
    """Gold rises after the day's other sales, and one more is billed at the opening rate."""
    days_ago, branch_id = 3, billing.plan.main_branch_id
    raised_rates: Rates = {
        (metal, purity): rate + RATE_INCREASE * purity // 1000
        for (metal, purity), rate in billing.rates_by_day[days_ago].items()
        if metal == "gold"
    }
    add_rates(billing.plan, ShopTime(days_ago, 20, 5), raised_rates)
    items = [inventory.allocate_item(branch_id, days_ago, "Chains")]
    bill = billing.build_bill(ShopTime(days_ago, 20, 20), branch_id, items)
    billing.post_paid_invoice(bill, "sales", customer_id, Outcome("conflict", "price_changed"))


def plan_duplicate_payment(billing: Billing, inventory: Inventory, customer_id: UUID) -> None:
    branch_id = billing.plan.main_branch_id
    items = [inventory.allocate_item(branch_id, 7, "Pendants")]
    bill = billing.build_bill(ShopTime(7, 14, 15), branch_id, items)
    billing.post_invoice(bill, "owner", customer_id, [])
    billing.record_payment(ShopTime(2, 11, 5), bill, ("transfer", bill.total))
    overpayment = Outcome("rejected", "overpayment")
    billing.record_payment(ShopTime(2, 11, 40), bill, ("cash", bill.total), overpayment)


def plan_conflicts(billing: Billing, inventory: Inventory, customer_ids: list[UUID]) -> None:
    plan_double_sale(billing, inventory, customer_ids[4])
    plan_superseded_rate(billing, inventory, customer_ids[5])
    plan_duplicate_payment(billing, inventory, customer_ids[6])
