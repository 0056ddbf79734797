import pytest

from tests.support.api import get_outcome, select_fields
from tests.support.builders import build_batch, build_dispatch, create_branch, create_item


@pytest.fixture
def destination_id(owner):
    return create_branch(owner, "Market")


@pytest.fixture
def dispatched_item(owner, destination_id):
    item = create_item(owner, sku="RG-1")
    owner.apply_mutation("dispatch_items", build_dispatch(owner, destination_id, item))
    return item


def get_location(owner, item):
    return select_fields(owner.get_item(item), "status", "branchId", "toBranchId")


def test_dispatched_item_is_in_transit_from_its_origin(owner, destination_id, dispatched_item):
    assert get_location(owner, dispatched_item) == ("in_transit", owner.branch_id, destination_id)


def test_arrival_puts_the_item_in_stock_at_the_destination(owner, destination_id, dispatched_item):
    owner.apply_mutation("receive_transfer", build_batch(dispatched_item, branchId=destination_id))

    assert get_location(owner, dispatched_item) == ("in_stock", destination_id, None)


def test_cancellation_puts_the_item_back_at_its_origin(owner, dispatched_item):
    owner.apply_mutation("cancel_transfer", build_batch(dispatched_item))

    assert get_location(owner, dispatched_item) == ("in_stock", owner.branch_id, None)


def test_only_the_destination_can_confirm_arrival(owner, dispatched_item):
    arrival = build_batch(dispatched_item, branchId=owner.branch_id)

    result = owner.send_mutation("receive_transfer", arrival)

    assert result["message"] == "Test ring (RG-1) is in transit to Market."


def test_arrival_after_a_cancellation_is_rejected(owner, destination_id, dispatched_item):
    owner.apply_mutation("cancel_transfer", build_batch(dispatched_item))

    arrival = build_batch(dispatched_item, branchId=destination_id)
    result = owner.send_mutation("receive_transfer", arrival)

    assert get_outcome(result) == ("rejected", "item_unavailable")


def test_item_lost_in_transit_leaves_stock_only_once(owner, dispatched_item):
    owner.apply_mutation("mark_items_missing", build_batch(dispatched_item))

    movements = owner.get_item(dispatched_item)["movements"]
    assert [movement["qty"] for movement in movements] == ["1", "-1", "0"]
    assert get_location(owner, dispatched_item) == ("missing", owner.branch_id, None)


def test_item_of_another_branch_rejects_the_whole_dispatch(owner, destination_id):
    local_item, remote_item = create_item(owner), create_item(owner, branchId=destination_id)

    dispatch = build_dispatch(owner, destination_id, local_item, remote_item)
    result = owner.send_mutation("dispatch_items", dispatch)

    assert get_outcome(result) == ("rejected", "item_unavailable")
    assert owner.get_item(local_item)["status"] == "in_stock"


def test_dispatch_to_the_same_branch_is_rejected(owner):
    dispatch = build_dispatch(owner, owner.branch_id, create_item(owner))

    assert owner.send_mutation("dispatch_items", dispatch)["code"] == "same_branch"
