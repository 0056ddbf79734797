import json

import pytest

from tests.support import api, builders
from tests.support.api import generate_id, get_outcome, select_fields
from tests.support.builders import (
    build_batch,
    build_invoice,
    build_payment,
    build_void,
    create_item,
    open_review_case,
    post_invoice,
)

ITEM_CHANGES = {
    "was sold on invoice BR1-000001": lambda owner, item: post_invoice(owner, [item]),
    "is reserved on order BR1-O-000001": lambda owner, item: builders.save_order(owner, [item]),
    "is marked damaged": lambda owner, item: owner.apply_mutation(
        "mark_items_damaged", build_batch(item)
    ),
    "is marked missing": lambda owner, item: owner.apply_mutation(
        "mark_items_missing", build_batch(item)
    ),
    "is in transit to Market": lambda owner, item: owner.apply_mutation(
        "dispatch_items",
        builders.build_dispatch(owner, builders.create_branch(owner, "Market"), item),
    ),
    "was deleted": lambda owner, item: owner.apply_mutation("delete_item", {"id": item["id"]}),
}
UNSOLD_PHRASES = [phrase for phrase in ITEM_CHANGES if phrase.startswith("is ")]


def open_unknown_item_case(owner, **overrides):
    invoice = build_invoice(owner, [builders.build_item(owner)], **overrides)
    return open_review_case(owner, "post_invoice", invoice)


def get_case_state(owner, case):
    sale = owner.get_row("sales", case["saleId"])
    return owner.get_row("reviewCases", case["id"])["resolution"], sale["needsReview"]


@pytest.mark.parametrize("phrase", ITEM_CHANGES)
def test_invoice_with_an_unavailable_item_is_stored_and_its_other_lines_move(owner, phrase):
    unavailable, available = create_item(owner, sku="RG-1"), create_item(owner)
    ITEM_CHANGES[phrase](owner, unavailable)
    invoice = build_invoice(owner, [unavailable, available], payments=[build_payment("1000")])

    result = owner.send_mutation("post_invoice", invoice)

    assert get_outcome(result) == ("conflict", "item_unavailable")
    assert result["message"] == f"Test ring (RG-1) {phrase}."
    fields = select_fields(owner.get_sale(invoice), "needsReview", "total", "paid")
    assert fields == (True, "127205.00", "1000.00")
    held_ids = [item["id"] for item in owner.get_rows("items") if item["holderId"] == invoice["id"]]
    assert held_ids == [available["id"]]


def test_item_of_another_branch_is_unavailable(owner):
    item = create_item(owner, sku="RG-1", branchId=builders.create_branch(owner, "Market"))

    case = open_review_case(owner, "post_invoice", build_invoice(owner, [item]))

    assert case["message"] == "Test ring (RG-1) is in stock at Market."
    assert select_fields(case, "itemId", "memberId") == (item["id"], owner.member_id)


def test_voiding_the_second_sale_closes_its_case_and_leaves_the_item_sold(owner):
    item = create_item(owner)
    first, second = post_invoice(owner, [item]), build_invoice(owner, [item])
    case = open_review_case(owner, "post_invoice", second)

    owner.apply_mutation("void_invoice", build_void(second))

    assert get_case_state(owner, case) == ("voided", False)
    assert select_fields(owner.get_item(item), "status", "holderId") == ("sold", first["id"])


@pytest.mark.parametrize("phrase", UNSOLD_PHRASES)
def test_owner_can_name_the_item_handed_over_in_any_unsold_state(owner, phrase):
    case, item = open_unknown_item_case(owner), create_item(owner, grossWt="3")
    ITEM_CHANGES[phrase](owner, item)

    owner.apply_mutation("assign_review_item", {"caseId": case["id"], "itemId": item["id"]})

    assert get_case_state(owner, case) == ("item_assigned", False)
    assert select_fields(owner.get_item(item), "status", "holderId") == ("sold", case["saleId"])
    assert owner.get_row("sales", case["saleId"])["total"] == "63602.50"


def test_sold_item_cannot_be_named(owner):
    case, item = open_unknown_item_case(owner), create_item(owner)
    post_invoice(owner, [item])

    result = owner.send_mutation("assign_review_item", {"caseId": case["id"], "itemId": item["id"]})

    assert get_outcome(result) == ("rejected", "item_unavailable")


def test_void_returns_the_item_named_in_review(owner):
    case, item = open_unknown_item_case(owner), create_item(owner)
    owner.apply_mutation("assign_review_item", {"caseId": case["id"], "itemId": item["id"]})

    owner.apply_mutation("void_invoice", build_void({"id": case["saleId"]}))

    assert owner.get_item(item)["status"] == "in_stock"


def test_unavailable_item_cannot_be_accepted(owner):
    case = open_unknown_item_case(owner)

    result = owner.send_mutation("accept_review_case", {"caseId": case["id"]})

    assert get_outcome(result) == ("rejected", "invalid_resolution")


@pytest.mark.parametrize(
    ("mutation_type", "build_change"),
    [
        ("create_metal_rates", lambda item: api.build_rates({916: "6100"})),
        ("update_item", lambda item: {"id": item["id"], "makingValue": "600"}),
        ("update_business", lambda item: {"taxRatePct": "5"}),
        ("update_business", lambda item: {"roundingStep": "1"}),
    ],
)
def test_invoice_billed_with_outdated_inputs_keeps_its_price(owner, mutation_type, build_change):
    item = create_item(owner)
    owner.apply_mutation(mutation_type, build_change(item))
    invoice = build_invoice(owner, [item])

    result = owner.send_mutation("post_invoice", invoice)

    assert get_outcome(result) == ("conflict", "price_changed")
    assert owner.get_sale(invoice)["total"] == "63602.50"
    assert owner.get_item(item)["status"] == "sold"


@pytest.mark.parametrize(("time", "code"), [("06:04:00", None), ("06:06:00", "price_changed")])
def test_sale_dated_over_five_minutes_ahead_is_reviewed(owner, time, code):
    invoice = build_invoice(owner)

    result = owner.send_mutation("post_invoice", invoice, occurredAt=f"2030-03-15T{time}Z")

    assert result["code"] == code


def test_case_can_be_accepted_once(owner):
    case = open_review_case(owner, "post_invoice", build_invoice(owner, rate="5000"))

    results = [owner.send_mutation("accept_review_case", {"caseId": case["id"]}) for _ in range(2)]

    assert [result["code"] for result in results] == [None, "case_closed"]
    assert get_case_state(owner, case) == ("accepted", False)


def test_paid_invoice_stays_open_until_its_last_case_is_resolved(owner):
    invoice = build_invoice(owner, rate="5000", customerId=generate_id(), discount="52250")
    owner.send_mutation("post_invoice", invoice)
    price_case, customer_case = owner.get_rows("reviewCases")
    owner.apply_mutation("accept_review_case", {"caseId": price_case["id"]})
    fields = select_fields(owner.get_sale(invoice), "status", "needsReview", "closedAt")
    assert fields == ("paid", True, None)

    customer_id = builders.create_customer(owner)["id"]
    assignment = {"caseId": customer_case["id"], "customerId": customer_id}
    owner.apply_mutation("assign_review_customer", assignment)

    assert owner.get_sale(invoice)["closedAt"] is not None


def test_owner_can_name_the_customer_that_never_reached_the_server(owner):
    invoice = build_invoice(owner, customerId=generate_id())
    case = open_review_case(owner, "post_invoice", invoice)
    customer = builders.create_customer(owner, name="Test customer")

    assignment = {"caseId": case["id"], "customerId": customer["id"]}
    owner.apply_mutation("assign_review_customer", assignment)

    assert case["kind"] == "customer_unknown"
    assert get_case_state(owner, case) == ("customer_assigned", False)
    assert owner.get_sale(invoice)["buyer"]["name"] == "Test customer"
    assert owner.get_row("customers", customer["id"])["saleCount"] == 1


@pytest.mark.parametrize(("refund", "remainder"), [("400", "-600.00"), ("1200", "200.00")])
def test_owner_can_record_the_rest_of_a_mismatched_refund(owner, refund, remainder):
    invoice = post_invoice(owner, payments=[build_payment("1000")])
    case = open_review_case(owner, "void_invoice", build_void(invoice, refund))

    payload = {"caseId": case["id"], "paymentId": generate_id(), "method": "card"}
    owner.apply_mutation("record_review_refund", payload)

    sale = owner.get_sale(invoice)
    assert get_case_state(owner, case) == ("refund_recorded", False)
    assert (sale["status"], sale["paid"]) == ("void", "0.00")
    assert sale["payments"][-1]["amount"] == remainder


def test_mismatched_refund_can_be_marked_handled(owner):
    invoice = post_invoice(owner, payments=[build_payment("1000")])
    case = open_review_case(owner, "void_invoice", build_void(invoice))

    owner.apply_mutation("accept_review_case", {"caseId": case["id"]})

    assert case["kind"] == "refund_mismatch"
    assert select_fields(owner.get_sale(invoice), "needsReview", "paid") == (False, "1000.00")


def test_rejected_payment_opens_a_case_with_its_content(owner):
    payment = build_payment("70000", saleId=post_invoice(owner)["id"])

    case = open_review_case(owner, "record_payment", payment)

    assert select_fields(case, "kind", "message") == (
        "write_rejected",
        "A payment was not saved. That is more than the balance due of INR 63,602.50.",
    )
    assert json.loads(case["mutationJson"])["payload"] == payment
    assert owner.send_mutation("accept_review_case", {"caseId": case["id"]})["status"] == "ok"


def test_rejected_write_that_moves_no_money_or_goods_opens_no_case(owner):
    result = owner.send_mutation("update_customer", {"id": generate_id(), "name": "Renamed"})

    assert (result["status"], owner.get_rows("reviewCases")) == ("rejected", [])
