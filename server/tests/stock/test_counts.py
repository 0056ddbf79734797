from tests.support import builders
from tests.support.api import select_fields
from tests.support.builders import build_count, create_item


def finish_count(owner, count, **envelope):
    owner.apply_mutation("finish_count", count, **envelope)
    return owner.get_row("countSessions", count["id"])


def test_items_sold_during_the_count_are_neither_missing_nor_extra(owner):
    item_a, item_b, item_c = (create_item(owner) for _ in range(3))
    count = build_count(owner, item_a)
    builders.post_invoice(owner, [item_a, item_b])

    result = finish_count(owner, count)

    assert select_fields(result, "missingIds", "extras") == ([item_c["id"]], [])


def test_count_totals_pieces_and_grams_and_changes_no_stock(owner):
    scanned, missing = create_item(owner), create_item(owner, grossWt="2.5")

    result = finish_count(owner, build_count(owner, scanned), lat=19.07, lng=72.87)

    totals = select_fields(result, "expectedCount", "expectedWt", "missingWt", "lat")
    assert totals == (2, "12.500", "2.500", 19.07)
    assert owner.get_item(missing)["status"] == "in_stock"


def test_item_reserved_during_the_count_is_still_expected(owner):
    item = create_item(owner)
    count = build_count(owner)
    builders.save_order(owner, [item])

    assert finish_count(owner, count)["missingIds"] == [item["id"]]


def test_category_limits_what_is_expected(owner):
    ring = create_item(owner)
    create_item(owner, category="Chains")

    assert finish_count(owner, build_count(owner, category="Rings"))["missingIds"] == [ring["id"]]


def test_each_extra_says_why(owner):
    sold, damaged = create_item(owner, sku="SOLD"), create_item(owner, sku="DAMAGED")
    remote = create_item(owner, sku="REMOTE", branchId=builders.create_branch(owner))
    chain = create_item(owner, sku="CHAIN", category="Chains")
    builders.post_invoice(owner, [sold])
    owner.apply_mutation("mark_items_damaged", builders.build_batch(damaged))
    count = build_count(owner, sold, damaged, remote, chain, category="Rings", unknownCodes=["X"])

    extras = finish_count(owner, count)["extras"]

    assert {extra["code"]: extra["reason"] for extra in extras} == {
        "SOLD": "sold",
        "DAMAGED": "not_in_stock",
        "REMOTE": "other_branch",
        "CHAIN": "other_category",
        "X": "unknown_code",
    }


def test_code_unknown_to_the_client_is_matched_by_barcode_then_sku(owner):
    create_item(owner, barcode="050000463916")
    create_item(owner, sku="RG-1")

    result = finish_count(owner, build_count(owner, unknownCodes=["0050000463916", "rg-1"]))

    assert select_fields(result, "missingIds", "extras") == ([], [])
