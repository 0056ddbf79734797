from tests.support import api, builders
from tests.support.api import get_outcome, select_fields
from tests.support.builders import build_invoice, create_item, post_invoice, save_order


def cancel_order(owner, order):
    return owner.send_mutation("cancel_order", {"saleId": order["id"]})


def test_order_reserves_its_items_and_shows_an_estimate(owner):
    item = create_item(owner)

    sale = owner.get_sale(save_order(owner, [item], exchange=builders.EXCHANGE))

    assert select_fields(sale, "number", "status", "total") == ("BR1-O-000001", "order", "15152.92")
    assert select_fields(owner.get_item(item), "status", "holderId") == ("reserved", sale["id"])
    assert owner.get_rows("rawLots") == []


def test_item_of_another_branch_cannot_be_reserved(owner):
    item = create_item(owner, branchId=builders.create_branch(owner))

    result = owner.send_mutation("save_order", builders.build_order(owner, [item]))

    assert get_outcome(result) == ("rejected", "item_unavailable")


def test_posting_an_order_prices_it_anew_links_both_and_releases_dropped_items(owner):
    kept, dropped = create_item(owner), create_item(owner)
    order = save_order(owner, [kept, dropped])
    owner.apply_mutation("create_metal_rates", api.build_rates({916: "6100"}))

    invoice = post_invoice(owner, [kept], rate="6100", orderId=order["id"])

    assert select_fields(owner.get_sale(order), "status", "invoiceId") == ("posted", invoice["id"])
    assert select_fields(owner.get_sale(invoice), "orderId", "total") == (order["id"], "64581.00")
    assert [owner.get_item(item)["status"] for item in (kept, dropped)] == ["sold", "in_stock"]


def test_cancelling_voids_the_order_and_releases_its_items(owner):
    item = create_item(owner)
    order = save_order(owner, [item])

    cancel_order(owner, order)

    assert (owner.get_sale(order)["status"], owner.get_item(item)["status"]) == ("void", "in_stock")


def test_repeated_cancellation_does_not_release_a_later_reservation(owner):
    item = create_item(owner)
    order = save_order(owner, [item])
    cancel_order(owner, order)
    later_order = save_order(owner, [item])

    cancel_order(owner, order)

    assert owner.get_item(item)["holderId"] == later_order["id"]


def test_invoiced_order_cannot_be_cancelled(owner):
    item = create_item(owner)
    order = save_order(owner, [item])
    post_invoice(owner, [item], orderId=order["id"])

    assert get_outcome(cancel_order(owner, order)) == ("rejected", "order_invoiced")


def test_invoice_for_an_order_cancelled_elsewhere_sells_the_released_item(owner):
    item = create_item(owner)
    order = save_order(owner, [item])
    cancel_order(owner, order)

    post_invoice(owner, [item], orderId=order["id"])

    assert (owner.get_sale(order)["status"], owner.get_item(item)["status"]) == ("void", "sold")


def test_second_invoice_for_one_order_is_a_conflict(owner):
    item = create_item(owner)
    order = save_order(owner, [item])
    first = post_invoice(owner, [item], orderId=order["id"])

    result = owner.send_mutation("post_invoice", build_invoice(owner, [item], orderId=order["id"]))

    assert get_outcome(result) == ("conflict", "item_unavailable")
    assert owner.get_sale(order)["invoiceId"] == first["id"]


def test_order_takes_no_payment(owner):
    order = save_order(owner, [create_item(owner)])

    result = owner.send_mutation("record_payment", builders.build_payment("1", saleId=order["id"]))

    assert get_outcome(result) == ("rejected", "not_found")
