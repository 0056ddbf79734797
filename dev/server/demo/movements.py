"""Transfers, damage, stock counts and reorder levels of finished items."""

from uuid import UUID

from dev.server.api_client import Payload
from dev.server.demo import catalog
from dev.server.demo.inventory import Inventory
from dev.server.demo.plan import Plan, ShopTime

from finegram.stock.counts import COUNTED_STATUSES
from finegram.stock.schemas import Item, NewItem

LOW_STOCK_CATEGORIES = ("Anklets", "Chains")


def dispatch_items(
    plan: Plan, at: ShopTime, items: list[NewItem], to_branch_id: UUID, note: str
) -> None:
    is_inbound = to_branch_id == plan.main_branch_id
    payload = {
        "itemIds": [item.id for item in items],
        "fromBranchId": plan.second_branch_id if is_inbound else plan.main_branch_id,
        "toBranchId": to_branch_id,
        "note": note,
    }
    plan.add_step(at, "stock", "dispatch_items", payload)


def plan_transfers(plan: Plan, inventory: Inventory) -> None:
    main_id, second_id = plan.main_branch_id, plan.second_branch_id
    lotus_ring = inventory.add_featured_item(catalog.LOTUS_RING, second_id, 40)
    dispatch_items(plan, ShopTime(4, 17, 5), [lotus_ring], main_id, "For the window display")
    arrival = {"itemIds": [lotus_ring.id], "branchId": main_id}
    plan.add_step(ShopTime(3, 11, 20), "stock", "receive_transfer", arrival)

    outbound_items = [
        inventory.add_featured_item(catalog.SOLITAIRE_BAND, main_id, 48),
        inventory.allocate_item(main_id, 1, "Pendants"),
    ]
    dispatch_items(plan, ShopTime(1, 17, 45), outbound_items, second_id, "For a customer to view")
    inbound_items = [inventory.allocate_item(second_id, 1, "Bangles") for _ in range(2)]
    dispatch_items(plan, ShopTime(1, 18, 20), inbound_items, main_id, "Wedding season stock")


def plan_damage(plan: Plan, inventory: Inventory) -> None:
    kada = inventory.add_featured_item(catalog.FILIGREE_KADA, plan.main_branch_id, 48)
    payload = {"itemIds": [kada.id], "note": "Hinge cracked during a fitting"}
    plan.add_step(ShopTime(5, 15, 30), "stock", "mark_items_damaged", payload)


def add_count(
    plan: Plan,
    days_ago: int,
    branch_id: UUID,
    category: str | None,
    *,
    missing_ids: tuple[UUID, ...] = (),
    extra_ids: tuple[UUID, ...] = (),
    unknown_codes: tuple[str, ...] = (),
) -> None:
    """The count runs before the day's first movement, so it covers every item in its scope."""
    count_id = plan.generate_id()

    def build_payload(items: list[Item]) -> Payload:
        found_ids = [
            item.id
            for item in items
            if item.branch_id == branch_id
            and item.status in COUNTED_STATUSES
            and category in (None, item.category)
            and item.id not in missing_ids
        ]
        return {
            "id": count_id,
            "branchId": branch_id,
            "category": category,
            "startedAt": plan.get_timestamp(ShopTime(days_ago, 9, 5)),
            "scannedIds": [*found_ids, *extra_ids],
            "unknownCodes": unknown_codes,
        }

    plan.add_step(ShopTime(days_ago, 9, 55), "stock", "finish_count", build_payload)


def plan_counts(plan: Plan, inventory: Inventory) -> None:
    add_count(plan, 30, plan.second_branch_id, None)

    days_ago = 12
    missing_item = inventory.allocate_item(plan.main_branch_id, days_ago, "Rings")
    extra_item = inventory.allocate_item(plan.second_branch_id, days_ago, "Rings")
    add_count(
        plan,
        days_ago,
        plan.main_branch_id,
        "Rings",
        missing_ids=(missing_item.id,),
        extra_ids=(extra_item.id,),
        unknown_codes=("00077100",),
    )
    payload = {"itemIds": [missing_item.id], "note": "Not found in the ring count"}
    plan.add_step(ShopTime(days_ago - 1, 10, 30), "owner", "mark_items_missing", payload)


def plan_reorder_levels(plan: Plan, inventory: Inventory) -> None:
    """Call after the last allocation: each level is set just above what remains in stock."""
    counts = inventory.count_unallocated_items(plan.main_branch_id)
    for category in LOW_STOCK_CATEGORIES:
        level = counts[category] + 2
        payload = {"branchId": plan.main_branch_id, "category": category, "level": level}
        plan.add_step(ShopTime(10, 10, 15), "owner", "set_reorder_level", payload)
