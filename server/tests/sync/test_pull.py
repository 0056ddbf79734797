from datetime import timedelta

import pytest

from finegram.sync.schemas import PullResponse
from tests.support import api, builders
from tests.support.api import add_member, get_error
from tests.support.builders import ITEM_TOTAL, build_payment, create_customer, create_item
from tests.support.samples import populate_business

SHARED_COLLECTIONS = {
    "businesses",
    "branches",
    "members",
    "metalRates",
    "items",
    "rawLots",
    "lotMovements",
}


def get_ids(rows):
    return [row["id"] for row in rows]


def get_filled_collections(changes):
    return {collection for collection, rows in changes.items() if rows}


def pull_remaining_pages(user, page):
    pages = [page]
    while pages[-1]["hasMore"]:
        pages.append(user.pull_page(pages[-1]["cursor"]))
    return pages


def get_paged_rows(pages, collection):
    return [row for page in pages for row in page["changes"][collection]]


def test_pull_returns_only_changes_after_the_cursor(owner):
    create_customer(owner)
    cursor = owner.pull_page()["cursor"]
    customer = create_customer(owner)

    page = owner.pull_page(cursor)

    assert get_filled_collections(page["changes"]) == {"customers"}
    assert get_ids(page["changes"]["customers"]) == [customer["id"]]


def test_pull_with_nothing_new_keeps_the_cursor(owner):
    cursor = owner.pull_page()["cursor"]

    page = owner.pull_page(cursor)

    assert get_filled_collections(page["changes"]) == set()
    assert (page["cursor"], page["hasMore"], page["requiresReset"]) == (cursor, False, False)


def test_deletion_is_sent_as_an_id_but_not_in_a_first_download(owner):
    customer = create_customer(owner)
    cursor = owner.pull_page()["cursor"]

    owner.apply_mutation("delete_customer", {"id": customer["id"]})

    assert owner.pull_page(cursor)["deletedIds"] == {"customers": [customer["id"]]}
    assert owner.pull_page()["deletedIds"] == {}


def test_paged_download_returns_each_row_once_and_states_the_row_count(owner, monkeypatch):
    customers = [create_customer(owner) for _ in range(5)]
    monkeypatch.setattr("finegram.sync.pull.PAGE_SIZE", 3)

    pages = pull_remaining_pages(owner, owner.pull_page())

    assert get_ids(get_paged_rows(pages, "customers")) == get_ids(customers)
    assert [page["rowCount"] for page in pages] == [10, None, None, None]


def test_changes_during_a_paged_download_arrive_in_later_pages(owner, monkeypatch):
    renamed, deleted = create_customer(owner), create_customer(owner)
    monkeypatch.setattr("finegram.sync.pull.PAGE_SIZE", 7)
    first_page = owner.pull_page()
    owner.apply_mutation("update_customer", {"id": renamed["id"], "name": "Renamed"})
    owner.apply_mutation("delete_customer", {"id": deleted["id"]})

    _, second_page = pull_remaining_pages(owner, first_page)

    assert get_ids(first_page["changes"]["customers"]) == [renamed["id"], deleted["id"]]
    assert [row["name"] for row in second_page["changes"]["customers"]] == ["Renamed"]
    assert second_page["deletedIds"] == {"customers": [deleted["id"]]}


@pytest.mark.parametrize(("days", "sale_count", "item_count"), [(89, 2, 3), (91, 1, 1)])
def test_first_download_omits_rows_closed_over_90_days_ago(
    owner, clock, days, sale_count, item_count
):
    builders.post_invoice(owner, payments=[build_payment(ITEM_TOTAL)])
    unpaid_invoice = builders.post_invoice(owner)
    unsold_item = create_item(owner)
    clock.shift(timedelta(days=days))

    changes = owner.download_changes()

    assert (len(changes["sales"]), len(changes["items"])) == (sale_count, item_count)
    assert changes["sales"][-1]["id"] == unpaid_invoice["id"]
    assert changes["items"][-1]["id"] == unsold_item["id"]


def test_later_pull_sends_a_change_however_long_ago_it_closed(owner, clock):
    cursor = owner.pull_page()["cursor"]
    invoice = builders.post_invoice(owner, payments=[build_payment(ITEM_TOTAL)])
    clock.shift(timedelta(days=100))

    assert get_ids(owner.pull_page(cursor)["changes"]["sales"]) == [invoice["id"]]


def test_role_change_requires_a_reset_and_restarts_the_download(owner):
    member = add_member(owner, "sales")
    vendor = builders.create_vendor(owner)
    cursor = member.pull_page()["cursor"]
    owner.apply_mutation("update_member", {"id": member.member_id, "role": "stock"})

    page = member.pull_page(cursor)

    assert (page["requiresReset"], page["role"]) == (True, "stock")
    assert get_ids(page["changes"]["vendors"]) == [vendor["id"]]
    assert member.pull_page(page["cursor"])["requiresReset"] is False


def test_cursor_of_another_business_requires_a_reset(server, owner):
    foreign_cursor = api.create_business(server).pull_page()["cursor"]

    page = owner.pull_page(foreign_cursor)

    assert page["requiresReset"] is True
    assert get_ids(page["changes"]["businesses"]) == [owner.business_id]


def test_malformed_cursor_is_refused(owner):
    assert get_error(owner.send_request("GET", "/sync?since=12")) == (422, "invalid_input")


def test_each_role_downloads_only_its_collections(owner):
    sales_member, stock_member = add_member(owner, "sales"), add_member(owner, "stock")
    populate_business(owner)

    sales_changes, stock_changes = sales_member.download_changes(), stock_member.download_changes()

    assert all(owner.download_changes().values())
    assert get_filled_collections(sales_changes) == SHARED_COLLECTIONS | {"customers", "sales"}
    assert get_filled_collections(stock_changes) == SHARED_COLLECTIONS | {
        "countSessions",
        "vendors",
        "purchaseOrders",
    }
    assert get_ids(sales_changes["members"]) == [sales_member.member_id]


@pytest.mark.parametrize(("role", "expected_count"), [("sales", 0), ("stock", 5)])
def test_costs_are_sent_only_to_roles_that_may_read_them(owner, role, expected_count):
    member = add_member(owner, role)
    create_item(owner, cost="4321.77")
    lot = builders.receive_lot(owner, unitCost="4321.77")

    paths = ("/sync", "/history/items", f"/history/lot-movements?lotId={lot['id']}")
    bodies = [member.send_request("GET", path).text for path in paths]

    assert sum(body.count("4321.77") for body in bodies) == expected_count


def test_download_of_every_collection_matches_the_response_schema(owner):
    page = populate_business(owner).pull_page()

    assert PullResponse.model_validate(page).model_dump(mode="json") == page


def test_large_response_is_compressed(owner):
    builders.post_invoice(owner)

    response = owner.send_request("GET", "/sync", headers={"Accept-Encoding": "gzip"})

    assert response.headers["Content-Encoding"] == "gzip"
