import pytest

from tests.support import api, builders
from tests.support.api import get_outcome, select_fields
from tests.support.builders import (
    EXCHANGE,
    ITEM_TOTAL,
    build_invoice,
    build_payment,
    create_item,
    post_invoice,
)


def record_payment(owner, invoice, amount):
    return owner.send_mutation("record_payment", build_payment(amount, saleId=invoice["id"]))


def test_acceptance_2_and_4_posting_prices_and_sells_the_item_under_the_next_number(owner):
    post_invoice(owner)
    item = create_item(owner)

    invoice = post_invoice(owner, [item])

    sale, row = owner.get_sale(invoice), owner.get_item(item)
    assert select_fields(sale, "number", "status") == ("BR1-000002", "posted")
    assert select_fields(sale, "subtotal", "total") == ("61750.00", "63602.50")
    assert select_fields(row, "status", "holderNumber") == ("sold", "BR1-000002")
    assert select_fields(row["movements"][-1], "type", "refId") == ("sale", invoice["id"])


def test_acceptance_9_invoice_queued_on_one_client_reaches_another(owner):
    seller = api.add_member(owner, "sales")
    item, customer = create_item(owner), builders.build_contact()
    cursor = owner.pull_page()["cursor"]
    invoice = build_invoice(seller, [item], customerId=customer["id"])

    seller.push_mutations(
        api.build_mutation("create_customer", customer), api.build_mutation("post_invoice", invoice)
    )

    [sale] = owner.pull_page(cursor)["changes"]["sales"]
    assert select_fields(sale, "id", "memberId") == (invoice["id"], seller.member_id)


def test_order_and_rejected_post_leave_no_gap_in_invoice_numbers(owner):
    first = post_invoice(owner)
    builders.save_order(owner, [create_item(owner)])
    overpaid = build_invoice(owner, payments=[build_payment("70000")])
    assert owner.send_mutation("post_invoice", overpaid)["code"] == "overpayment"

    second = post_invoice(owner)

    numbers = [owner.get_sale(invoice)["number"] for invoice in (first, second)]
    assert numbers == ["BR1-000001", "BR1-000002"]


def test_each_branch_has_its_own_number_series(owner):
    post_invoice(owner)
    branch_id = builders.create_branch(owner)

    invoice = post_invoice(owner, [create_item(owner, branchId=branch_id)], branchId=branch_id)

    assert owner.get_sale(invoice)["number"] == "BR2-000001"


def test_later_edits_do_not_change_a_posted_invoice(owner):
    invoice = post_invoice(owner)
    owner.apply_mutation("update_business", {"name": "Renamed", "taxRatePct": "18"})
    owner.apply_mutation("update_customer", {"id": invoice["customerId"], "name": "Renamed"})

    record_payment(owner, invoice, "1")

    sale = owner.get_sale(invoice)
    assert (sale["seller"]["name"], sale["buyer"]["name"]) == ("Test business", "Test contact")
    assert select_fields(sale, "taxRatePct", "total") == ("3", "63602.50")


def test_same_item_cannot_be_on_two_lines(owner):
    item = create_item(owner)

    result = owner.send_mutation("post_invoice", build_invoice(owner, [item, item]))

    assert get_outcome(result) == ("rejected", "invalid_input")


def test_walk_in_sale_can_be_paid_in_several_parts(owner):
    payments = [build_payment("60000", method="card"), build_payment("3602.50")]

    sale = owner.get_sale(post_invoice(owner, customerId=None, payments=payments))

    assert select_fields(sale, "status", "paid", "buyer") == ("paid", "63602.50", None)
    assert [payment["method"] for payment in sale["payments"]] == ["card", "cash"]


def test_walk_in_sale_must_be_paid_in_full(owner):
    invoice = build_invoice(owner, customerId=None, payments=[build_payment("63602.49")])

    assert owner.send_mutation("post_invoice", invoice)["code"] == "walk_in_unpaid"


def test_total_of_zero_is_paid(owner):
    assert owner.get_sale(post_invoice(owner, discount="61750"))["status"] == "paid"


def test_old_gold_enters_the_scrap_lot_at_the_price_paid(owner):
    post_invoice(owner, exchange=EXCHANGE)

    [lot] = owner.get_rows("rawLots")

    fields = select_fields(lot, "description", "purity", "weightOnHand", "costPerUnit")
    assert fields == ("Old gold", 916, "8.000", "5879.8038")


def test_acceptance_5_part_payment_is_recorded_and_overpayment_is_rejected(owner):
    owner.apply_mutation("update_business", {"taxRatePct": "0"})
    invoice = post_invoice(owner, taxRatePct="0", discount="60750")

    results = [record_payment(owner, invoice, amount) for amount in ("400", "700")]

    assert list(map(get_outcome, results)) == [("ok", None), ("rejected", "overpayment")]
    fields = select_fields(owner.get_sale(invoice), "status", "total", "paid")
    assert fields == ("part_paid", "1000.00", "400.00")


def test_paying_the_rounded_total_leaves_no_balance(owner):
    owner.apply_mutation("update_business", {"roundingStep": "1"})
    invoice = post_invoice(owner, roundingStep="1")

    record_payment(owner, invoice, "63603.00")

    fields = select_fields(owner.get_sale(invoice), "status", "total", "paid")
    assert fields == ("paid", "63603.00", "63603.00")


@pytest.mark.parametrize(
    ("amount", "code"),
    [
        ("0", "invalid_input"),
        ("-5", "invalid_input"),
        ("58,99", "invalid_input"),
        ("1.001", "invalid_amount"),
    ],
)
def test_invalid_payment_amount_is_rejected(owner, amount, code):
    assert record_payment(owner, post_invoice(owner), amount)["code"] == code


@pytest.mark.filterwarnings("ignore:New instance .* conflicts with persistent instance")
def test_payment_id_cannot_be_recorded_twice(owner):
    payment = build_payment("100")
    invoice = post_invoice(owner, payments=[payment])

    result = owner.send_mutation("record_payment", payment | {"saleId": invoice["id"]})

    assert result["code"] == "duplicate_id"
    assert owner.get_sale(invoice)["paid"] == "100.00"


def test_payment_after_local_midnight_is_dated_the_new_day(owner):
    invoice = post_invoice(owner)
    payment = build_payment(ITEM_TOTAL, saleId=invoice["id"])

    owner.apply_mutation("record_payment", payment, occurredAt="2030-03-14T19:00:00Z")

    assert owner.get_sale(invoice)["payments"][0]["businessDate"] == "2030-03-15"
