from tests.support.api import get_outcome
from tests.support.builders import (
    build_reference,
    create_purchase_order,
    create_received_order,
    create_vendor,
)


def test_on_time_percentage_counts_only_completed_orders(owner):
    vendor_id = create_vendor(owner)["id"]
    create_received_order(owner, "20", vendorId=vendor_id, expectedDate="2030-03-01")
    assert owner.get_row("vendors", vendor_id)["onTimeDeliveryPct"] is None

    for expected_date in ("2030-03-14", "2030-03-15", "2030-03-16"):
        create_received_order(owner, "50", vendorId=vendor_id, expectedDate=expected_date)

    vendor = owner.get_row("vendors", vendor_id)
    assert (vendor["onTimeDeliveryPct"], vendor["purchaseOrderCount"]) == (67, 4)


def test_vendor_with_an_order_cannot_be_deleted(owner):
    order = create_purchase_order(owner)

    result = owner.send_mutation("delete_vendor", {"id": order["vendorId"]})

    assert get_outcome(result) == ("rejected", "vendor_has_orders")


def test_vendor_can_be_deleted_after_its_only_draft(owner):
    order = create_purchase_order(owner)
    owner.apply_mutation("delete_purchase_order", build_reference(order))

    owner.apply_mutation("delete_vendor", {"id": order["vendorId"]})

    assert (owner.get_rows("vendors"), owner.get_rows("purchaseOrders")) == ([], [])


def test_moving_a_draft_updates_the_order_count_of_both_vendors(owner):
    order, vendor = create_purchase_order(owner), create_vendor(owner)

    owner.apply_mutation("update_purchase_order", {"id": order["id"], "vendorId": vendor["id"]})

    counts = {row["id"]: row["purchaseOrderCount"] for row in owner.get_rows("vendors")}
    assert counts == {order["vendorId"]: 0, vendor["id"]: 1}


def test_deleted_vendor_comes_back_when_an_offline_order_names_it(owner):
    vendor = create_vendor(owner)
    owner.apply_mutation("delete_vendor", build_reference(vendor))

    create_purchase_order(owner, vendorId=vendor["id"])

    assert owner.get_row("vendors", vendor["id"])["purchaseOrderCount"] == 1
