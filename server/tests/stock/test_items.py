import pytest

from tests.support import builders
from tests.support.api import generate_id, get_outcome, select_fields
from tests.support.builders import build_batch, build_item, create_item


def get_last_movement(owner, item):
    return owner.get_item(item)["movements"][-1]


def test_new_item_is_in_stock_with_an_opening_movement_that_says_who_and_where(owner):
    item = owner.apply_mutation("create_item", build_item(owner), lat=19.07, lng=72.87)

    row = owner.get_item(item)

    [movement] = row["movements"]
    assert select_fields(row, "status", "acquiredOn") == ("in_stock", "2030-03-15")
    assert select_fields(movement, "reason", "qty", "netWt") == ("opening", "1", "9.500")
    assert select_fields(movement, "memberId", "lat", "lng") == (owner.member_id, 19.07, 72.87)


def test_acceptance_3_stone_weight_above_gross_weight_is_rejected(owner):
    result = owner.send_mutation("create_item", build_item(owner, stoneWt="10.001"))

    assert get_outcome(result) == ("rejected", "invalid_input")
    assert result["message"] == "payload: stoneWt 10.001 exceeds grossWt 10.000"
    assert owner.get_rows("items") == []


@pytest.mark.parametrize("gross_weight", ["0", "-1", "1.0001", "1e3", "NaN", "10,5", 10.5])
def test_invalid_gross_weight_is_rejected(owner, gross_weight):
    item = build_item(owner, grossWt=gross_weight, stoneWt="0")

    assert owner.send_mutation("create_item", item)["message"].startswith("payload.grossWt:")


def test_acceptance_10_typed_barcode_keeps_its_leading_zeros(owner):
    create_item(owner, barcode="123")

    item = create_item(owner, barcode="000123")

    assert owner.get_item(item)["barcode"] == "000123"


@pytest.mark.parametrize(
    ("duplicate", "code"),
    [({"sku": "rg-1"}, "duplicate_sku"), ({"barcode": "0050000463916"}, "duplicate_barcode")],
)
def test_sku_and_barcode_are_unique_on_create_and_update(owner, duplicate, code):
    create_item(owner, sku="RG-1", barcode="050000463916")

    creation = owner.send_mutation("create_item", build_item(owner, **duplicate))
    update = owner.send_mutation("update_item", {"id": create_item(owner)["id"]} | duplicate)

    assert [creation["code"], update["code"]] == [code, code]


def test_edit_without_a_weight_change_writes_no_movement(owner):
    item, photo_id = create_item(owner, barcode="1"), generate_id()
    changes = {"name": "Renamed", "barcode": None, "grossWt": "10", "photoIds": [photo_id]}

    owner.apply_mutation("update_item", {"id": item["id"]} | changes)

    row = owner.get_item(item)
    assert select_fields(row, "name", "barcode", "photoIds") == ("Renamed", None, [photo_id])
    assert len(row["movements"]) == 1


def test_weight_edit_writes_a_reweigh_movement(owner):
    item = create_item(owner)

    owner.apply_mutation("update_item", {"id": item["id"], "grossWt": "9"})

    movement = get_last_movement(owner, item)
    assert select_fields(movement, "reason", "qty", "netWt") == ("reweigh", "0", "8.500")


def test_edit_cannot_take_gross_weight_below_the_stored_stone_weight(owner):
    item = create_item(owner)

    result = owner.send_mutation("update_item", {"id": item["id"], "grossWt": "0.4"})

    assert get_outcome(result) == ("rejected", "invalid_weight")
    assert owner.get_item(item)["grossWt"] == "10.000"


@pytest.mark.parametrize(
    ("hold_items", "message"),
    [
        (builders.post_invoice, "Test ring (RG-1) was sold on invoice BR1-000001."),
        (builders.save_order, "Test ring (RG-1) is reserved on order BR1-O-000001."),
    ],
)
def test_held_item_cannot_be_edited_and_the_refusal_names_its_document(owner, hold_items, message):
    item = create_item(owner, sku="RG-1")
    hold_items(owner, [item])

    result = owner.send_mutation("update_item", {"id": item["id"], "name": "Renamed"})

    assert select_fields(result, "code", "message") == ("item_unavailable", message)


@pytest.mark.parametrize(
    ("mutation_type", "status"),
    [("mark_items_damaged", "damaged"), ("mark_items_missing", "missing")],
)
def test_item_leaves_stock_and_can_be_restored(owner, mutation_type, status):
    item = create_item(owner)
    owner.apply_mutation(mutation_type, build_batch(item))
    assert owner.get_item(item)["status"] == status

    owner.apply_mutation("restore_items", build_batch(item, note="Back"))

    row = owner.get_item(item)
    assert row["status"] == "in_stock"
    assert [movement["qty"] for movement in row["movements"]] == ["1", "-1", "1"]


def test_deletion_keeps_the_ledger_and_frees_the_sku_and_barcode(server, owner):
    item = create_item(owner, sku="RG-1", barcode="1")

    owner.apply_mutation("delete_item", {"id": item["id"]})

    replacement = create_item(owner, sku="RG-1", barcode="1")
    assert [row["id"] for row in owner.get_rows("items")] == [replacement["id"]]
    assert server.execute_sql(
        "SELECT reason FROM stock_movements WHERE item_id = %s ORDER BY sequence", [item["id"]]
    ) == [("opening",), ("delete",)]


def test_item_with_a_movement_after_its_opening_cannot_be_deleted(owner):
    item = create_item(owner)
    owner.apply_mutation("update_item", {"id": item["id"], "purity": 750})

    result = owner.send_mutation("delete_item", {"id": item["id"]})

    assert get_outcome(result) == ("rejected", "item_has_movements")


def test_second_deletion_says_that_the_item_was_deleted(owner):
    reference = owner.apply_mutation("delete_item", {"id": create_item(owner, sku="RG-1")["id"]})

    result = owner.send_mutation("delete_item", reference)

    assert result["message"] == "Test ring (RG-1) was deleted."
