import pytest

from tests.support import builders
from tests.support.api import generate_id, get_outcome
from tests.support.builders import create_branch, create_item


def deactivate_branch(owner, branch_id):
    return owner.send_mutation("update_branch", {"id": branch_id, "active": False})


def test_branch_keeps_its_sequential_code_when_renamed(owner):
    branch_id = create_branch(owner, "Second")

    owner.apply_mutation("update_branch", {"id": branch_id, "name": "Market"})

    branch = owner.get_row("branches", branch_id)
    assert (branch["name"], branch["code"]) == ("Market", "BR2")


def test_branch_names_are_unique_whatever_the_letter_case(owner):
    result = owner.send_mutation("create_branch", {"id": generate_id(), "name": "MAIN"})

    assert get_outcome(result) == ("rejected", "duplicate_branch_name")


@pytest.mark.parametrize("add_stock", [create_item, builders.receive_lot])
def test_branch_that_holds_stock_cannot_be_deactivated(owner, add_stock):
    branch_id = create_branch(owner)
    add_stock(owner, branchId=branch_id)

    assert get_outcome(deactivate_branch(owner, branch_id)) == ("rejected", "branch_holds_stock")


def test_branch_with_an_incoming_transfer_cannot_be_deactivated(owner):
    branch_id = create_branch(owner)
    dispatch = builders.build_dispatch(owner, branch_id, create_item(owner))
    owner.apply_mutation("dispatch_items", dispatch)

    assert get_outcome(deactivate_branch(owner, branch_id)) == ("rejected", "branch_holds_stock")


def test_last_active_branch_cannot_be_deactivated(owner):
    assert get_outcome(deactivate_branch(owner, owner.branch_id)) == ("rejected", "last_branch")


def test_inactive_branch_takes_no_new_item(owner):
    branch_id = create_branch(owner)
    deactivate_branch(owner, branch_id)

    result = owner.send_mutation("create_item", builders.build_item(owner, branchId=branch_id))

    assert get_outcome(result) == ("rejected", "branch_inactive")


def test_void_reactivates_the_branch_that_gets_the_item_back(owner):
    create_branch(owner)
    invoice = builders.post_invoice(owner)
    assert deactivate_branch(owner, owner.branch_id)["status"] == "ok"

    owner.apply_mutation("void_invoice", builders.build_void(invoice))

    assert owner.get_row("branches", owner.branch_id)["active"] is True


def test_reorder_levels_are_kept_per_category(owner):
    for category, level in [("Rings", 5), ("Chains", 1), ("Rings", 0)]:
        payload = {"branchId": owner.branch_id, "category": category, "level": level}
        owner.apply_mutation("set_reorder_level", payload)

    assert owner.get_rows("branches")[0]["reorderLevels"] == {"Rings": 0, "Chains": 1}
