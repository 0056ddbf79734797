from datetime import timedelta

import pytest

from tests.support import api, builders
from tests.support.builders import ITEM_TOTAL, build_payment, create_item, post_invoice


def get_history_ids(user, path, **parameters):
    return [row["id"] for row in user.get_json(f"/history/{path}", **parameters)["rows"]]


def test_history_holds_what_left_the_working_set(owner, clock):
    item = create_item(owner)
    invoice = post_invoice(owner, [item], payments=[build_payment(ITEM_TOTAL)])
    count = owner.apply_mutation("finish_count", builders.build_count(owner))
    order = builders.create_purchase_order(owner)
    owner.apply_mutation("cancel_purchase_order", {"id": order["id"]})
    clock.shift(timedelta(days=100))

    changes = owner.download_changes()

    closed_collections = ("sales", "items", "countSessions", "purchaseOrders", "metalRates")
    assert [changes[collection] for collection in closed_collections] == [[]] * 5
    assert get_history_ids(owner, "sales") == [invoice["id"]]
    assert get_history_ids(owner, "items", status="sold") == [item["id"]]
    assert get_history_ids(owner, "counts") == [count["id"]]
    assert get_history_ids(owner, "purchase-orders", vendorId=order["vendorId"]) == [order["id"]]
    assert len(get_history_ids(owner, "rates")) == 2


def test_pages_cover_rows_that_share_a_timestamp_once(owner):
    owner.apply_mutation("create_metal_rates", api.build_rates(dict.fromkeys(range(1, 61), "10")))

    first_page = owner.get_json("/history/rates")
    second_page = owner.get_json("/history/rates", after=first_page["nextAfter"])

    rows = first_page["rows"] + second_page["rows"]
    assert (len(first_page["rows"]), second_page["nextAfter"]) == (50, None)
    assert len({row["id"] for row in rows}) == len(rows) == 62


@pytest.mark.parametrize("search", ["br1-000001", "test BUYER", "55501", "abcdef12", "0%"])
def test_sales_search_matches_number_buyer_and_reference_literally(owner, search):
    customer = builders.create_customer(owner, name="Test buyer 100%", phone="5550100")
    invoice_id = "abcdef12-0000-4000-8000-000000000001"
    post_invoice(owner, id=invoice_id, customerId=customer["id"])
    post_invoice(owner, id="00000000-0000-4000-8000-000000000002")

    assert get_history_ids(owner, "sales", search=search) == [invoice_id]


def test_sales_are_newest_first_and_filter_by_customer_status_and_id(owner):
    paid = post_invoice(owner, payments=[build_payment(ITEM_TOTAL)])
    unpaid = post_invoice(owner)

    assert get_history_ids(owner, "sales", branchId=owner.branch_id) == [unpaid["id"], paid["id"]]
    assert get_history_ids(owner, "sales", customerId=paid["customerId"]) == [paid["id"]]
    assert get_history_ids(owner, "sales", status="posted") == [unpaid["id"]]
    assert get_history_ids(owner, "sales", id=paid["id"]) == [paid["id"]]


def test_upc_a_barcode_is_found_by_its_13_digit_form(owner):
    item = create_item(owner, barcode="050000463916")

    assert get_history_ids(owner, "items", search="0050000463916") == [item["id"]]


def test_deleted_item_is_not_listed(owner):
    owner.apply_mutation("delete_item", {"id": create_item(owner)["id"]})

    assert get_history_ids(owner, "items") == []


def test_lot_movements_are_newest_first_with_a_running_balance(owner):
    builders.receive_lot(owner, description="Other lot")
    lot = builders.receive_lot(owner)
    owner.apply_mutation("issue_lot", builders.build_lot_change(lot, "30"))

    rows = owner.get_json("/history/lot-movements", lotId=lot["id"])["rows"]

    assert [(row["qty"], row["balance"]) for row in rows] == [
        ("-30.000", "70.000"),
        ("100.000", "100.000"),
    ]
