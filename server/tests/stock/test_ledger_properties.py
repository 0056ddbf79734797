"""After any sequence of stock operations, stored levels equal a replay of the movements."""

from collections import Counter
from decimal import Decimal

from hypothesis import settings
from hypothesis import strategies as st
from hypothesis.stateful import RuleBasedStateMachine, invariant, rule, run_state_machine_as_test

from finegram.stock.audit import find_stock_differences
from tests.support import api, builders

INDEXES = st.integers(0, 11)
WEIGHTS = st.decimals("0.5", "9", places=3).map(str)
BATCH_TYPES = ["cancel_transfer", "mark_items_damaged", "mark_items_missing", "restore_items"]
AVAILABLE_STATUSES = ("in_stock", "reserved")


def select_row(rows, index):
    return rows[index % len(rows)]


def calculate_net_weight(item):
    return Decimal(item["grossWt"]) - Decimal(item["stoneWt"])


class StockMachine(RuleBasedStateMachine):
    def __init__(self, server, success_counts):
        super().__init__()
        self.owner = api.create_trading_business(server)
        self.success_counts = success_counts
        self.branch_ids = [self.owner.branch_id, builders.create_branch(self.owner)]
        self.customer_id = builders.create_customer(self.owner)["id"]
        items = [builders.create_item(self.owner) for _ in range(4)]
        builders.save_order(self.owner, items[:1], customerId=self.customer_id)
        builders.receive_lot(self.owner, qty="10", purity=916, description="Old gold")
        self.changes = self.owner.download_changes()

    def get_row(self, collection, index):
        """Rows are ordered by version, which is the same on every run of a sequence."""
        return select_row(self.changes[collection], index)

    def get_other_branch_id(self, row):
        return self.branch_ids[row["branchId"] == self.branch_ids[0]]

    def calculate_total_weight(self):
        held_items = [item for item in self.changes["items"] if item["status"] != "sold"]
        return sum(map(calculate_net_weight, held_items)) + sum(
            Decimal(lot["weightOnHand"]) for lot in self.changes["rawLots"]
        )

    def send_mutation(self, mutation_type, payload):
        result = self.owner.send_mutation(mutation_type, payload)
        assert result["code"] not in ("internal_error", "invalid_input"), result
        self.success_counts[mutation_type] += result["status"] != "rejected"
        self.changes = self.owner.download_changes()

    def send_conserving_mutation(self, mutation_type, payload):
        previous_weight = self.calculate_total_weight()
        self.send_mutation(mutation_type, payload)
        assert self.calculate_total_weight() == previous_weight

    def build_sale_fields(self, item):
        return {"customerId": self.customer_id, "branchId": item["branchId"]}

    @rule(weight=WEIGHTS)
    def create_item(self, weight):
        self.send_mutation("create_item", builders.build_item(self.owner, grossWt=weight))

    @rule(index=INDEXES, weight=WEIGHTS)
    def reweigh_item(self, index, weight):
        item = self.get_row("items", index)
        self.send_mutation("update_item", {"id": item["id"], "grossWt": weight})

    @rule(index=INDEXES)
    def delete_item(self, index):
        self.send_mutation("delete_item", {"id": self.get_row("items", index)["id"]})

    @rule(index=INDEXES, is_received=st.booleans())
    def transfer_item(self, index, is_received):
        item = self.get_row("items", index)
        branch_id = self.get_other_branch_id(item)
        dispatch = builders.build_batch(item, fromBranchId=item["branchId"], toBranchId=branch_id)
        self.send_conserving_mutation("dispatch_items", dispatch)
        if is_received:
            arrival = builders.build_batch(item, branchId=branch_id)
            self.send_conserving_mutation("receive_transfer", arrival)

    @rule(mutation_type=st.sampled_from(BATCH_TYPES), index=INDEXES)
    def change_item_status(self, mutation_type, index):
        batch = builders.build_batch(self.get_row("items", index))
        self.send_conserving_mutation(mutation_type, batch)

    @rule(index=INDEXES)
    def save_order(self, index):
        item = self.get_row("items", index)
        order = builders.build_order(self.owner, [item], **self.build_sale_fields(item))
        self.send_conserving_mutation("save_order", order)

    @rule(index=INDEXES, has_exchange=st.booleans(), is_for_holder=st.booleans())
    def post_invoice(self, index, has_exchange, is_for_holder):
        item = self.get_row("items", index)
        invoice = builders.build_invoice(
            self.owner,
            [item],
            exchange=builders.EXCHANGE if has_exchange else None,
            orderId=item["holderId"] if is_for_holder else None,
            **self.build_sale_fields(item),
        )
        self.send_mutation("post_invoice", invoice)

    @rule(index=INDEXES)
    def reverse_sale(self, index):
        sale = self.get_row("sales", index)
        if sale["kind"] == "order":
            self.send_mutation("cancel_order", {"saleId": sale["id"]})
        else:
            self.send_mutation("void_invoice", builders.build_void(sale))

    @rule(index=INDEXES)
    def assign_review_item(self, index):
        for case in self.changes["reviewCases"]:
            if case["kind"] == "item_unavailable" and case["resolution"] is None:
                assignment = {"caseId": case["id"], "itemId": self.get_row("items", index)["id"]}
                self.send_mutation("assign_review_item", assignment)

    @rule(weight=WEIGHTS)
    def receive_lot(self, weight):
        self.send_mutation("receive_lot", builders.build_lot_receipt(self.owner, qty=weight))

    @rule(index=INDEXES, weight=WEIGHTS, is_correction=st.booleans())
    def reduce_lot(self, index, weight, is_correction):
        mutation_type, qty = (
            ("correct_lot", f"-{weight}") if is_correction else ("issue_lot", weight)
        )
        change = builders.build_lot_change(self.get_row("rawLots", index), qty)
        self.send_mutation(mutation_type, change)

    @rule(index=INDEXES, weight=WEIGHTS)
    def transfer_lot(self, index, weight):
        lot = self.get_row("rawLots", index)
        transfer = builders.build_lot_change(lot, weight, toBranchId=self.get_other_branch_id(lot))
        self.send_conserving_mutation("transfer_lot", transfer)

    @invariant()
    def check_items_equal_their_movements(self):
        for item in self.changes["items"]:
            qty = sum(int(movement["qty"]) for movement in item["movements"])
            assert qty == (1 if item["status"] in AVAILABLE_STATUSES else 0)
            assert Decimal(item["movements"][-1]["netWt"]) == calculate_net_weight(item)

    @invariant()
    def check_lots_equal_their_movements_and_are_not_negative(self):
        balances = Counter()
        for movement in self.changes["lotMovements"]:
            balances[movement["lotId"]] += Decimal(movement["qty"])
        for lot in self.changes["rawLots"]:
            assert Decimal(lot["weightOnHand"]) == balances[lot["id"]] >= 0

    @invariant()
    def check_held_items_name_a_live_sale(self):
        live_ids = {sale["id"] for sale in self.changes["sales"] if sale["status"] != "void"}
        for item in self.changes["items"]:
            assert (item["holderId"] in live_ids) == (item["status"] in ("reserved", "sold"))


def test_levels_equal_a_replay_after_any_sequence_of_operations(isolated_server):
    success_counts = Counter()

    run_state_machine_as_test(
        lambda: StockMachine(isolated_server, success_counts),
        settings=settings(stateful_step_count=40),
    )

    with isolated_server.resources.session_factory.begin() as session:
        assert find_stock_differences(session) == []
    # A run in which these were all rejected would check nothing.
    assert {"dispatch_items", "transfer_lot", "post_invoice"} <= set(+success_counts)
