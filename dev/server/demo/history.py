"""Assembles the whole history of the demo business."""

from dev.server.demo import catalog, movements, sales
from dev.server.demo.billing import Billing
from dev.server.demo.conflicts import plan_conflicts
from dev.server.demo.contacts import plan_customers
from dev.server.demo.inventory import Inventory
from dev.server.demo.lots import plan_lots
from dev.server.demo.plan import Plan
from dev.server.demo.purchasing import plan_purchasing
from dev.server.demo.rates import plan_rates


def plan_history(plan: Plan) -> None:
    billing = Billing(plan, plan_rates(plan))
    customer_ids = plan_customers(plan)
    inventory = Inventory(plan)
    inventory.add_generated_items()
    inventory.add_featured_item(catalog.RUBY_JHUMKA, plan.main_branch_id, 6)
    inventory.add_featured_item(catalog.PEACOCK_PENDANT, plan.main_branch_id, 19)
    plan_lots(plan)
    plan_purchasing(plan, inventory)

    # Steps that need an item of a given category allocate before the random sales do.
    movements.plan_transfers(plan, inventory)
    movements.plan_damage(plan, inventory)
    movements.plan_counts(plan, inventory)
    plan_conflicts(billing, inventory, customer_ids)
    sales.plan_orders(billing, inventory, customer_ids)
    sales.plan_void_invoice(billing, inventory, customer_ids[3])
    sales.plan_invoices(billing, inventory, customer_ids)
    movements.plan_reorder_levels(plan, inventory)
