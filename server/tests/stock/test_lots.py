import pytest

from tests.support.api import get_outcome, select_fields
from tests.support.builders import build_lot_change, build_lot_receipt, create_branch, receive_lot

NO_METAL = {"metal": None, "purity": None}


def get_level(owner, lot):
    return select_fields(owner.get_row("rawLots", lot["id"]), "weightOnHand", "costPerUnit")


def test_receipts_of_the_same_contents_share_a_lot_at_the_weighted_average_cost(owner):
    lot = receive_lot(owner, qty="100", unitCost="6000")

    receive_lot(owner, qty="50", unitCost="6100", description="BULLION")

    assert get_level(owner, lot) == ("150.000", "6033.3333")


def test_issue_can_empty_a_lot_and_keeps_its_cost(owner):
    lot = receive_lot(owner, qty="100")

    owner.apply_mutation("issue_lot", build_lot_change(lot, "100"))

    assert get_level(owner, lot) == ("0.000", "6000.0000")


@pytest.mark.parametrize(
    ("mutation_type", "qty"), [("issue_lot", "100.001"), ("correct_lot", "-100.001")]
)
def test_lot_never_goes_below_zero(owner, mutation_type, qty):
    lot = receive_lot(owner, qty="100")

    result = owner.send_mutation(mutation_type, build_lot_change(lot, qty))

    assert result["message"] == "Only 100 g of Bullion is on hand."
    assert get_level(owner, lot)[0] == "100.000"


def test_transfer_moves_weight_and_cost_to_the_lot_of_the_other_branch(owner):
    branch_id = create_branch(owner)
    source = receive_lot(owner, qty="100", unitCost="6000")
    destination = receive_lot(owner, branchId=branch_id, qty="10", unitCost="5000")

    owner.apply_mutation("transfer_lot", build_lot_change(source, "30", toBranchId=branch_id))

    assert get_level(owner, source) == ("70.000", "6000.0000")
    assert get_level(owner, destination) == ("40.000", "5750.0000")


def test_rejected_transfer_creates_no_destination_lot(owner):
    lot = receive_lot(owner, qty="100")

    transfer = build_lot_change(lot, "101", toBranchId=create_branch(owner))
    result = owner.send_mutation("transfer_lot", transfer)

    assert get_outcome(result) == ("rejected", "insufficient_stock")
    assert owner.get_rows("rawLots") == [lot]


def test_correction_adds_a_signed_difference_with_its_reason(owner):
    lot = receive_lot(owner, qty="100")

    owner.apply_mutation("correct_lot", build_lot_change(lot, "-0.25", note="Melting loss"))

    movement = owner.get_rows("lotMovements")[-1]
    fields = select_fields(movement, "reason", "qty", "balance", "note")
    assert fields == ("correction", "-0.250", "99.750", "Melting loss")


@pytest.mark.parametrize(("kind", "unit"), [("stone", "ct"), ("general", "pc")])
def test_unit_follows_the_kind(owner, kind, unit):
    assert receive_lot(owner, kind=kind, **NO_METAL)["unit"] == unit


@pytest.mark.parametrize(
    ("overrides", "code"),
    [
        ({"kind": "general", "qty": "1.5", **NO_METAL}, "invalid_quantity"),
        ({"kind": "stone"}, "invalid_input"),
        ({"purity": None}, "invalid_input"),
    ],
)
def test_receipt_that_contradicts_its_kind_is_rejected(owner, overrides, code):
    result = owner.send_mutation("receive_lot", build_lot_receipt(owner, **overrides))

    assert get_outcome(result) == ("rejected", code)


def test_reorder_level_is_stored_without_a_movement(owner):
    lot = receive_lot(owner)

    owner.apply_mutation("update_lot", {"id": lot["id"], "reorderLevel": "20"})

    row = owner.get_row("rawLots", lot["id"])
    assert select_fields(row, "reorderLevel", "movementCount") == ("20.000", 1)
