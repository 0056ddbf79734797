from tests.support import builders
from tests.support.api import build_mutation, get_outcome, select_fields
from tests.support.builders import EXCHANGE, build_payment, build_void, create_item, post_invoice


def test_acceptance_6_void_returns_the_item_and_records_the_refund(owner):
    item = create_item(owner)
    invoice = post_invoice(owner, [item], payments=[build_payment("1000")])

    owner.apply_mutation("void_invoice", build_void(invoice, "1000"))

    sale = owner.get_sale(invoice)
    fields = select_fields(sale, "status", "number", "voidReason", "paid")
    assert fields == ("void", "BR1-000001", "Wrong size", "0.00")
    assert [payment["amount"] for payment in sale["payments"]] == ["1000.00", "-1000.00"]
    assert select_fields(owner.get_item(item), "status", "closedAt") == ("in_stock", None)


def test_void_needs_a_reason(owner):
    result = owner.send_mutation("void_invoice", build_void(post_invoice(owner)) | {"reason": " "})

    assert get_outcome(result) == ("rejected", "invalid_input")


def test_void_sent_again_after_a_resale_leaves_the_item_sold(owner):
    item = create_item(owner)
    void = build_mutation("void_invoice", build_void(post_invoice(owner, [item])))
    owner.push_mutations(void)
    resale = post_invoice(owner, [item])

    results = owner.push_mutations(void, build_mutation("void_invoice", void["payload"]))

    assert list(map(get_outcome, results)) == [("ok", None), ("rejected", "invoice_void")]
    assert select_fields(owner.get_item(item), "status", "holderId") == ("sold", resale["id"])


def test_void_invoice_takes_no_payment(owner):
    invoice = post_invoice(owner)
    owner.apply_mutation("void_invoice", build_void(invoice))

    result = owner.send_mutation("record_payment", build_payment("1", saleId=invoice["id"]))

    assert get_outcome(result) == ("rejected", "invoice_void")


def test_refund_cannot_exceed_the_total(owner):
    result = owner.send_mutation("void_invoice", build_void(post_invoice(owner), "63602.51"))

    assert get_outcome(result) == ("rejected", "refund_exceeds_total")


def test_void_takes_back_only_the_old_gold_that_the_lot_still_holds(owner):
    invoice = post_invoice(owner, exchange=EXCHANGE)
    [lot] = owner.get_rows("rawLots")
    owner.apply_mutation("issue_lot", builders.build_lot_change(lot, "5"))

    owner.apply_mutation("void_invoice", build_void(invoice))

    fields = select_fields(owner.get_rows("lotMovements")[-1], "qty", "balance", "note")
    assert fields == ("-3.000", "0.000", "5.000 g had already left this lot")
