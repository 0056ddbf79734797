from contextlib import contextmanager
from dataclasses import replace

import psycopg
import pytest
from sqlalchemy import event
from sqlalchemy.exc import OperationalError

from finegram.sync.commands import COMMANDS
from tests.support import api, builders
from tests.support.api import build_mutation, get_error, get_outcome
from tests.support.builders import build_contact, build_invoice, build_payment, create_item
from tests.support.servers import create_server


def build_customer_mutation(**overrides):
    return build_mutation("create_customer", build_contact(**overrides))


def fail_handler(monkeypatch, mutation_type, error):
    """Make the handler raise `error` after it has written its rows."""
    command = COMMANDS[mutation_type]

    def run_then_raise(context, payload):
        command.handler(context, payload)
        context.session.flush()
        raise error

    monkeypatch.setitem(COMMANDS, mutation_type, replace(command, handler=run_then_raise))


@contextmanager
def record_statements(server):
    statements = []

    def append_statement(_connection, _cursor, statement, *_):
        statements.append(statement)

    event.listen(server.app.state.engine, "before_cursor_execute", append_statement)
    yield statements
    event.remove(server.app.state.engine, "before_cursor_execute", append_statement)


def test_push_repeated_after_a_lost_response_applies_once(owner):
    item = create_item(owner)
    invoice = build_invoice(owner, [item], payments=[build_payment("1000")])
    mutation = build_mutation("post_invoice", invoice)
    first_results = owner.push_mutations(mutation)

    second_results = owner.push_mutations(dict(reversed(mutation.items())))

    [sale] = owner.get_rows("sales")
    assert second_results == first_results
    assert (sale["number"], len(sale["payments"])) == ("BR1-000001", 1)
    assert [entry["type"] for entry in owner.get_item(item)["movements"]] == ["receive", "sale"]


def test_mutation_repeated_within_a_batch_applies_once(owner):
    mutation = build_customer_mutation()

    results = owner.push_mutations(mutation, mutation)

    assert [result["status"] for result in results] == ["ok", "ok"]
    assert len(owner.get_rows("customers")) == 1


def test_repeated_rejection_opens_one_review_case(owner):
    mutation = build_mutation("record_payment", build_payment("1", saleId=api.generate_id()))

    assert owner.push_mutations(mutation) == owner.push_mutations(mutation)
    assert len(owner.get_rows("reviewCases")) == 1


def test_mutation_id_reused_with_another_payload_is_rejected(owner):
    first = build_customer_mutation(name="First")
    owner.push_mutations(first)

    [result] = owner.push_mutations(build_customer_mutation(name="Second") | {"id": first["id"]})

    assert get_outcome(result) == ("rejected", "mutation_id_reused")
    assert [customer["name"] for customer in owner.get_rows("customers")] == ["First"]


def test_mutation_and_row_ids_are_scoped_to_the_business(server, owner):
    other_owner = api.create_business(server)
    mutation = build_customer_mutation()
    owner.push_mutations(mutation)

    other_owner.push_mutations(mutation)

    assert len(other_owner.get_rows("customers")) == 1


def test_row_id_reused_by_a_new_mutation_is_rejected(owner):
    customer = builders.create_customer(owner, name="First")

    result = owner.send_mutation("create_customer", customer | {"name": "Second"})

    assert get_outcome(result) == ("rejected", "duplicate_id")
    assert owner.get_row("customers", customer["id"])["name"] == "First"


@pytest.mark.parametrize(
    ("overrides", "code"),
    [
        ({"payload": {"id": "not-a-uuid", "name": ""}}, "invalid_input"),
        ({"payload": None}, "invalid_input"),
        ({"occurredAt": "yesterday"}, "invalid_input"),
        ({"lat": 91}, "invalid_input"),
        ({"type": "from_a_newer_app"}, "unknown_type"),
        ({"type": None}, "unknown_type"),
    ],
)
def test_invalid_customer_does_not_block_the_sale_behind_it(owner, overrides, code):
    sale = build_mutation("post_invoice", build_invoice(owner))

    results = owner.push_mutations(build_customer_mutation() | overrides, sale)

    assert list(map(get_outcome, results)) == [("rejected", code), ("ok", None)]


def test_consecutive_invalid_money_writes_each_open_a_case(owner):
    invalid_payments = [build_mutation("record_payment", {}) for _ in range(3)]

    results = owner.push_mutations(*invalid_payments, build_customer_mutation())

    assert [result["code"] for result in results] == ["invalid_input"] * 3 + [None]
    assert len(owner.get_rows("reviewCases")) == 3


def test_invalid_mutation_keeps_the_version_of_the_review_case_before_it(owner):
    cursor = owner.pull_page()["cursor"]

    owner.push_mutations(build_mutation("record_payment", {}), build_customer_mutation(name=""))

    assert len(owner.pull_page(cursor)["changes"]["reviewCases"]) == 1
    assert owner.push_mutations(build_customer_mutation())[0]["status"] == "ok"


def test_batch_refused_halfway_leaves_nothing_in_tables_or_documents(server, owner):
    available, sold = create_item(owner), create_item(owner)
    builders.post_invoice(owner, [sold])
    order = builders.build_order(owner, [available, sold])
    cursor = owner.pull_page()["cursor"]

    results = owner.push_mutations(
        build_mutation("save_order", order), build_mutation("create_vendor", build_contact())
    )

    changes = owner.pull_page(cursor)["changes"]
    assert [result["code"] for result in results] == ["item_unavailable", None]
    assert [collection for collection, rows in changes.items() if rows] == ["vendors"]
    assert server.execute_sql(
        "SELECT status, reason FROM items JOIN stock_movements ON item_id = items.id "
        "WHERE items.id = %s",
        [available["id"]],
    ) == [("in_stock", "opening")]


def test_later_mutation_sees_no_effect_of_a_refused_one(owner):
    available, sold = create_item(owner), create_item(owner)
    builders.post_invoice(owner, [sold])

    results = owner.push_mutations(
        build_mutation("mark_items_damaged", builders.build_batch(available, sold)),
        build_mutation("post_invoice", build_invoice(owner, [available])),
    )

    assert [result["status"] for result in results] == ["rejected", "ok"]
    assert [entry["sequence"] for entry in owner.get_item(available)["movements"]] == [1, 2]


def test_unexpected_error_rejects_only_its_mutation(owner, monkeypatch):
    fail_handler(monkeypatch, "create_vendor", RuntimeError("injected"))

    results = owner.push_mutations(
        build_mutation("create_vendor", build_contact()), build_customer_mutation()
    )

    assert [result["code"] for result in results] == ["internal_error", None]
    assert owner.get_rows("vendors") == []


def test_transient_failure_fails_the_whole_push_and_a_retry_applies_it(owner, monkeypatch):
    mutations = [build_customer_mutation(), build_mutation("create_vendor", build_contact())]
    with monkeypatch.context() as patch:
        fail_handler(patch, "create_vendor", OperationalError("", None, OSError("injected")))
        response = owner.post_mutations(*mutations)

    assert get_error(response) == (503, "unavailable")
    assert owner.get_rows("customers") == []
    assert [result["status"] for result in owner.push_mutations(*mutations)] == ["ok", "ok"]


def test_lock_timeout_is_a_503_while_reads_and_other_businesses_continue(server, tmp_path):
    with create_server(server.database_url, tmp_path, lock_timeout_ms=50) as second_server:
        owner, other_owner = api.create_business(second_server), api.create_business(second_server)
        mutation = build_customer_mutation()
        with psycopg.connect(server.database_url) as connection:
            lock = "SELECT 1 FROM sync_states WHERE business_id = %s FOR UPDATE"
            connection.execute(lock, [owner.business_id])

            assert get_error(owner.post_mutations(mutation)) == (503, "unavailable")
            assert owner.get_rows("customers") == []
            assert other_owner.post_mutations(mutation).status_code == 200
        assert owner.push_mutations(mutation)[0]["status"] == "ok"


def test_result_version_covers_the_rows_that_the_mutation_changed(owner):
    response = owner.post_mutations(build_customer_mutation(), build_customer_mutation()).json()

    row_versions = [customer["version"] for customer in response["changes"]["customers"]]
    assert [result["version"] for result in response["results"]] == row_versions == [6, 7]


def test_removed_members_writes_apply_nothing_but_are_logged_and_reviewed(server, owner):
    member = api.add_member(owner, "sales")
    mutations = [build_mutation("post_invoice", build_invoice(owner)) for _ in range(2)]
    owner.apply_mutation("remove_member", {"id": member.member_id})

    responses = [member.post_mutations(*mutations, build_customer_mutation()) for _ in range(2)]

    cases = owner.get_rows("reviewCases")
    assert list(map(get_error, responses)) == [(403, "member_removed")] * 2
    assert owner.get_rows("sales") == []
    assert [(case["kind"], case["memberId"]) for case in cases] == [
        ("write_rejected", member.member_id)
    ] * 2
    logged = "SELECT code FROM mutation_records WHERE member_id = %s"
    assert server.execute_sql(logged, [member.member_id]) == [("member_removed",)] * 4


@pytest.mark.parametrize("line_count", [3, 30])
def test_post_invoice_query_count_does_not_grow_with_its_lines(server, owner, line_count):
    items = [builders.build_item(owner) for _ in range(line_count)]
    owner.push_mutations(*(build_mutation("create_item", item) for item in items))
    invoice = build_invoice(owner, items, payments=[build_payment("1000")])

    with record_statements(server) as statements:
        owner.apply_mutation("post_invoice", invoice)

    assert 0 < len(statements) <= 24, "\n".join(statements)
