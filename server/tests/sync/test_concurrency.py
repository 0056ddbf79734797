"""Real threads on real PostgreSQL."""

from concurrent.futures import ThreadPoolExecutor
from functools import partial

from tests.support import builders
from tests.support.api import build_mutation
from tests.support.concurrency import run_concurrently


def send_concurrently(user, mutation_type, payloads):
    functions = [partial(user.send_mutation, mutation_type, payload) for payload in payloads]
    return sorted(result["status"] for result in run_concurrently(functions))


def test_of_16_simultaneous_sales_of_one_item_exactly_one_moves_it(owner):
    item, customer = builders.create_item(owner), builders.create_customer(owner)
    invoices = [builders.build_invoice(owner, [item], customerId=customer["id"]) for _ in range(16)]

    statuses = send_concurrently(owner, "post_invoice", invoices)

    sales = owner.get_rows("sales")
    [winner] = [sale for sale in sales if not sale["needsReview"]]
    assert statuses == ["conflict"] * 15 + ["ok"]
    assert [entry["refId"] for entry in owner.get_item(item)["movements"]] == [None, winner["id"]]
    assert sorted(sale["number"] for sale in sales) == [f"BR1-{n:06d}" for n in range(1, 17)]


def test_simultaneous_issues_never_overdraw_a_lot(owner):
    lot = builders.receive_lot(owner, qty="100")

    statuses = send_concurrently(owner, "issue_lot", [builders.build_lot_change(lot, "30")] * 8)

    assert statuses == ["ok"] * 3 + ["rejected"] * 5
    assert owner.get_row("rawLots", lot["id"])["weightOnHand"] == "10.000"


def test_simultaneous_payments_never_exceed_the_total(owner):
    invoice = builders.post_invoice(owner)
    payments = [builders.build_payment("30000", saleId=invoice["id"]) for _ in range(6)]

    statuses = send_concurrently(owner, "record_payment", payments)

    assert statuses == ["ok"] * 2 + ["rejected"] * 4
    assert owner.get_sale(invoice)["paid"] == "60000.00"


def test_simultaneous_repeats_of_one_push_apply_once(owner):
    mutation = build_mutation("post_invoice", builders.build_invoice(owner))

    results = run_concurrently([partial(owner.push_mutations, mutation)] * 6)

    assert results == [results[0]] * 6
    assert [sale["needsReview"] for sale in owner.get_rows("sales")] == [False]


def test_pull_beside_writers_misses_no_row(owner, monkeypatch):
    monkeypatch.setattr("finegram.sync.pull.PAGE_SIZE", 5)
    pulled_ids, cursor = [], None

    with ThreadPoolExecutor(4) as executor:
        writes = [executor.submit(builders.create_customer, owner) for _ in range(60)]
        is_complete = False
        while not is_complete:
            are_writes_done = all(write.done() for write in writes)
            page = owner.pull_page(cursor)
            pulled_ids += [customer["id"] for customer in page["changes"]["customers"]]
            cursor, is_complete = page["cursor"], are_writes_done and not page["hasMore"]

    assert sorted(pulled_ids) == sorted(write.result()["id"] for write in writes)
