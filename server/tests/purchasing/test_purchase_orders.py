import pytest

from tests.support import builders
from tests.support.api import get_outcome, select_fields
from tests.support.builders import (
    build_new_item,
    build_purchase_line,
    build_receipt,
    build_reference,
    create_approved_order,
    create_purchase_order,
    create_received_order,
)

NO_METAL = {"metal": None, "purity": None}


def get_order(owner, order):
    return owner.get_row("purchaseOrders", order["id"])


def pay_vendor(owner, order, amount):
    payment = builders.build_payment(amount, purchaseOrderId=order["id"])
    return owner.send_mutation("record_vendor_payment", payment)


def create_item_order(owner):
    line = build_purchase_line(kind="item", category="Rings", qtyOrdered="2", unitCost="40000")
    return create_approved_order(owner, lines=[line])


def test_draft_is_numbered_and_totals_its_rounded_lines(owner):
    lines = [build_purchase_line(qtyOrdered="1.001", unitCost="6005") for _ in range(2)]

    order = get_order(owner, create_purchase_order(owner, lines=lines))

    assert select_fields(order, "number", "status", "total") == ("PO-000001", "draft", "12022.02")


@pytest.mark.parametrize(
    "overrides",
    [
        {"purity": None},
        {"kind": "stone"},
        {"kind": "item"},
        {"kind": "general", "qtyOrdered": "1.5", **NO_METAL},
    ],
)
def test_line_that_contradicts_its_kind_is_rejected(owner, overrides):
    order = builders.build_purchase_order(owner, lines=[build_purchase_line(**overrides)])

    assert owner.send_mutation("create_purchase_order", order)["code"] == "invalid_input"


def test_draft_edit_replaces_the_lines_and_may_reuse_their_ids(owner):
    order = create_purchase_order(owner, lines=[build_purchase_line(), build_purchase_line()])
    lines = [order["lines"][1] | {"qtyOrdered": "10"}]

    owner.apply_mutation("update_purchase_order", {"id": order["id"], "lines": lines})

    row = get_order(owner, order)
    assert ([line["id"] for line in row["lines"]], row["total"]) == ([lines[0]["id"]], "60000.00")


@pytest.mark.parametrize(
    ("create_order", "allowed_types"),
    [
        (create_purchase_order, {"update", "delete", "approve", "cancel"}),
        (create_approved_order, {"cancel"}),
        (lambda owner: create_received_order(owner, "20"), {"close"}),
        (lambda owner: create_received_order(owner, "50"), set()),
    ],
    ids=["draft", "approved", "part_received", "received"],
)
def test_status_decides_which_actions_are_allowed(owner, create_order, allowed_types):
    for action in ("update", "delete", "approve", "cancel", "close"):
        reference = build_reference(create_order(owner))

        code = owner.send_mutation(f"{action}_purchase_order", reference)["code"]

        assert (action, code) == (
            action,
            None if action in allowed_types else "invalid_order_status",
        )


def test_acceptance_8_partial_receipt_adds_to_the_lot(owner):
    lot = builders.receive_lot(owner, qty="5")

    order = get_order(owner, create_received_order(owner, "20"))

    assert select_fields(order, "status", "receivedValue") == ("part_received", "120000.00")
    assert owner.get_row("rawLots", lot["id"])["weightOnHand"] == "25.000"
    assert owner.get_rows("lotMovements")[-1]["refNumber"] == "PO-000001"


def test_last_receipt_completes_the_order(owner):
    order = create_received_order(owner, "20")

    owner.apply_mutation("receive_goods", build_receipt(order, "30"))

    row = get_order(owner, order)
    assert (row["status"], len(row["receipts"])) == ("received", 2)


def test_receipt_beyond_the_ordered_quantity_is_rejected_and_reviewed(owner):
    order = create_received_order(owner, "20")

    case = builders.open_review_case(owner, "receive_goods", build_receipt(order, "30.001"))

    expected_reason = "Only 30 of Bullion is still due on PO-000001."
    assert case["message"] == f"A delivery was not saved. {expected_reason}"
    assert owner.get_rows("rawLots")[0]["weightOnHand"] == "20.000"


def test_unapproved_order_cannot_be_received(owner):
    result = owner.send_mutation("receive_goods", build_receipt(create_purchase_order(owner), "1"))

    assert result["message"] == "PO-000001 hasn't been approved yet."


def test_received_items_enter_stock_with_the_line_cost(owner):
    receipt = build_receipt(create_item_order(owner), "2", [build_new_item(), build_new_item()])

    owner.apply_mutation("receive_goods", receipt)

    items = owner.get_rows("items")
    assert [(item["status"], item["cost"], item["movements"][0]["reason"]) for item in items] == [
        ("in_stock", "40000", "purchase")
    ] * 2


@pytest.mark.parametrize(
    ("skus", "code"), [(["RG-1"], "invalid_quantity"), (["RG-1", "RG-1"], "duplicate_sku")]
)
def test_rejected_item_receipt_receives_nothing(owner, skus, code):
    order = create_item_order(owner)
    receipt = build_receipt(order, "2", [build_new_item(sku=sku) for sku in skus])

    result = owner.send_mutation("receive_goods", receipt)

    assert get_outcome(result) == ("rejected", code)
    assert (owner.get_rows("items"), get_order(owner, order)["status"]) == ([], "approved")


def test_vendor_payments_stop_at_the_value_received(owner):
    order = create_received_order(owner, "20")

    results = [pay_vendor(owner, order, amount) for amount in ("100000", "20000.01")]

    assert [result["code"] for result in results] == [None, "overpayment"]
    assert get_order(owner, order)["paid"] == "100000.00"


def test_order_closed_short_is_received_and_stays_open_until_paid(owner):
    order = create_received_order(owner, "20")
    owner.apply_mutation("close_purchase_order", build_reference(order))
    assert select_fields(get_order(owner, order), "status", "closedAt") == ("received", None)

    pay_vendor(owner, order, "120000")

    assert get_order(owner, order)["closedAt"] is not None
