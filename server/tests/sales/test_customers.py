from tests.support import builders
from tests.support.api import get_outcome, select_fields
from tests.support.builders import create_customer, post_invoice


def test_update_changes_only_the_fields_sent(owner):
    customer = create_customer(owner, phone="555", note="Size 12")

    owner.apply_mutation("update_customer", {"id": customer["id"], "note": None, "taxId": "T1"})

    row = owner.get_row("customers", customer["id"])
    assert select_fields(row, "name", "phone", "note", "taxId") == (
        "Test contact",
        "555",
        None,
        "T1",
    )


def test_user_text_is_returned_unchanged(owner):
    name = '"Test" <b>\'); DROP TABLE customers; -- %s \\ डिब्बा 💍'

    create_customer(owner, name=name)

    assert owner.get_rows("customers")[0]["name"] == name


def test_acceptance_11_only_a_customer_without_sales_can_be_deleted(owner):
    customer_ids = [create_customer(owner)["id"], post_invoice(owner)["customerId"]]

    results = [owner.send_mutation("delete_customer", {"id": id_}) for id_ in customer_ids]

    assert list(map(get_outcome, results)) == [("ok", None), ("rejected", "customer_has_sales")]
    assert [row["id"] for row in owner.get_rows("customers")] == customer_ids[1:]


def test_sale_count_includes_orders(owner):
    customer_id = post_invoice(owner)["customerId"]

    builders.save_order(owner, [builders.create_item(owner)], customerId=customer_id)

    assert owner.get_row("customers", customer_id)["saleCount"] == 2


def test_deleted_customer_comes_back_when_an_offline_sale_names_them(owner):
    customer = create_customer(owner)
    owner.apply_mutation("delete_customer", {"id": customer["id"]})

    post_invoice(owner, customerId=customer["id"])

    assert owner.get_row("customers", customer["id"])["saleCount"] == 1
