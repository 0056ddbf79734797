"""Generates items and allocates each to at most one later step, so that steps cannot collide."""

from collections import Counter
from decimal import Decimal
from random import Random
from typing import NamedTuple
from uuid import UUID

from dev.server.api_client import Payload
from dev.server.demo import catalog
from dev.server.demo.catalog import Design, FeaturedItem
from dev.server.demo.plan import FIRST_DAY, Plan, ShopTime
from dev.server.demo.rates import TODAYS_RATES

from finegram.stock.schemas import NewItem

MAIN_BRANCH_SHARE = 0.64
RESTOCK_DAYS = (48, 33, 19, 6)
RESTOCK_SHARE = 0.25
COST_PCT_OF_METAL_VALUE = 97
COST_PCT_OF_STONE_VALUE = 70
MAX_SERIAL_NUMBER = 480
# One above the default reorder level, so that only the planned categories are low on stock.
MIN_UNALLOCATED_COUNT = 3


class StockEntry(NamedTuple):
    item: NewItem
    branch_id: UUID
    days_ago: int


def sum_stone_values(item: NewItem) -> Decimal:
    return sum((stone.value for stone in item.stones), Decimal(0))


def estimate_cost(item: NewItem) -> int:
    metal_value = (item.gross_wt - item.stone_wt) * TODAYS_RATES[item.metal, item.purity]
    stone_value = sum_stone_values(item)
    cost = (metal_value * COST_PCT_OF_METAL_VALUE + stone_value * COST_PCT_OF_STONE_VALUE) / 100
    return round(int(cost), -1)


def generate_stones(random: Random, stone_type: str | None, gross_wt: Decimal) -> Payload:
    if stone_type is None:
        return {"stoneWt": "0.000", "stones": []}
    points_per_gram = random.randint(5, 11) if stone_type == "Diamond" else random.randint(18, 40)
    carat = Decimal(int(gross_wt * points_per_gram)) / 100
    value = round(int(carat * catalog.PRICE_PER_CARAT[stone_type]), -2)
    count = random.randint(1, 3) * int(gross_wt)
    return catalog.describe_stones(str(carat / 5), stone_type, str(carat), count, str(value))


def generate_making_charge(random: Random, design: Design) -> Payload:
    if design.metal == "silver":
        mode, value = "per_gram", random.randrange(14, 30, 2)
    elif design.purity != 916:
        mode, value = "flat", random.randrange(1800, 6000, 100)
    elif design.stone_type is not None or design.max_grams > 25:
        mode, value = "percent", random.randint(9, 16)
    else:
        mode, value = "per_gram", random.randrange(380, 720, 20)
    return {"makingMode": mode, "makingValue": str(value)}


class Inventory:
    def __init__(self, plan: Plan) -> None:
        self.plan = plan
        self.unallocated_entries: list[StockEntry] = []
        featured_numbers = {featured.serial_number for featured in catalog.FEATURED_ITEMS}
        self.serial_numbers = sorted(set(range(1, MAX_SERIAL_NUMBER)) - featured_numbers)
        plan.random.shuffle(self.serial_numbers)

    def build_item(self, name: str, category: str, serial_number: int, fields: Payload) -> NewItem:
        return NewItem.model_validate(
            {
                **fields,
                "id": self.plan.generate_id(),
                "sku": f"{catalog.CATEGORIES[category].sku_prefix}-{serial_number:05d}",
                "barcode": f"{serial_number:06d}00",
                "name": name,
                "category": category,
                "photoIds": [],
            }
        )

    def generate_item(self, category: str, design: Design) -> NewItem:
        random = self.plan.random
        gross_wt = Decimal(random.randint(design.min_grams * 1000, design.max_grams * 1000)) / 1000
        fields = {
            "metal": design.metal,
            "purity": design.purity,
            "grossWt": str(gross_wt),
            **generate_stones(random, design.stone_type, gross_wt),
            **generate_making_charge(random, design),
        }
        name = f"{random.choice(catalog.CATEGORIES[category].motifs)} {design.name}"
        return self.build_item(name, category, self.serial_numbers.pop(), fields)

    def add_item(self, entry: StockEntry) -> None:
        """Opening stock was acquired up to ten months before it was entered."""
        is_opening_stock = entry.days_ago == FIRST_DAY
        age_in_days = int(self.plan.random.triangular(0, 300, 0)) if is_opening_stock else 0
        payload = {
            **entry.item.model_dump(by_alias=True),
            "branchId": entry.branch_id,
            "cost": str(estimate_cost(entry.item)),
            "acquiredOn": self.plan.get_date(entry.days_ago + age_in_days),
        }
        self.plan.add_step(ShopTime(entry.days_ago, 10), "stock", "create_item", payload)

    def add_featured_item(self, featured: FeaturedItem, branch_id: UUID, days_ago: int) -> NewItem:
        """The item is never allocated at random."""
        item = self.build_item(*featured)
        self.add_item(StockEntry(item, branch_id, days_ago))
        return item

    def add_generated_items(self) -> None:
        plan, random = self.plan, self.plan.random
        for category_name, category in catalog.CATEGORIES.items():
            for index in range(category.item_count):
                is_at_main_branch = index < category.item_count * MAIN_BRANCH_SHARE
                is_restock = random.random() < RESTOCK_SHARE
                entry = StockEntry(
                    self.generate_item(category_name, random.choice(category.designs)),
                    plan.main_branch_id if is_at_main_branch else plan.second_branch_id,
                    random.choice(RESTOCK_DAYS) if is_restock else FIRST_DAY,
                )
                self.add_item(entry)
                self.unallocated_entries.append(entry)

    def count_unallocated_items(self, branch_id: UUID) -> Counter[str]:
        entries = self.unallocated_entries
        return Counter(entry.item.category for entry in entries if entry.branch_id == branch_id)

    def allocate_item(self, branch_id: UUID, days_ago: int, category: str | None = None) -> NewItem:
        """Return a random item that was in stock at the branch before that day."""
        counts = self.count_unallocated_items(branch_id)
        candidates = [
            entry
            for entry in self.unallocated_entries
            if entry.branch_id == branch_id
            and entry.days_ago > days_ago
            and category in (None, entry.item.category)
            and counts[entry.item.category] > MIN_UNALLOCATED_COUNT
        ]
        entry = self.plan.random.choice(candidates)
        self.unallocated_entries.remove(entry)
        return entry.item
