import json

import pytest

from tests.support import api, builders, databases
from tests.support.samples import populate_business
from tests.support.servers import create_server
from tests.support.vectors import SERVER_DIRECTORY

SELECT_DOCUMENTS = (
    "SELECT collection, id, closed_at, document - 'version' FROM sync_documents ORDER BY 1, 2"
)


def test_migrate_prepares_an_empty_database_and_can_be_repeated(tmp_path):
    with databases.create_database() as url, create_server(url, tmp_path) as server:
        exit_codes = [server.run_command("migrate").exit_code for _ in range(2)]

        assert exit_codes == [0, 0]
        assert api.create_business(server).pull_page()["role"] == "owner"


def test_after_every_mutation_type_documents_equal_a_rebuild_and_stock_is_clean(
    isolated_server, monkeypatch
):
    monkeypatch.setattr("finegram.sync.maintenance.REBUILD_BATCH_SIZE", 5)
    owner = populate_business(api.create_trading_business(isolated_server))
    api.add_member(owner, "sales")
    stored_documents = isolated_server.execute_sql(SELECT_DOCUMENTS)
    isolated_server.execute_sql("DELETE FROM sync_documents")

    rebuild = isolated_server.run_command("rebuild-sync-documents")

    assert rebuild.exit_code == 0
    assert isolated_server.execute_sql(SELECT_DOCUMENTS) == stored_documents
    check = isolated_server.run_command("check-stock")
    assert (check.exit_code, check.output) == (0, "All stock levels match the ledger.\n")


def test_rebuild_sends_a_row_edited_in_sql_to_existing_clients(isolated_server):
    owner = api.create_business(isolated_server)
    cursor = owner.pull_page()["cursor"]
    isolated_server.execute_sql("UPDATE branches SET name = 'Edited'")

    isolated_server.run_command("rebuild-sync-documents")

    assert owner.pull_page(cursor)["changes"]["branches"][0]["name"] == "Edited"


@pytest.mark.parametrize(
    ("statement", "expected_text"),
    [
        ("UPDATE raw_lots SET weight_on_hand = 99", "(Bullion): stored 99, replayed 100.000"),
        ("UPDATE items SET status = 'sold'", "(RG-1): stored ItemLevel(state='sold'"),
        ("UPDATE items SET gross_wt = 11", "net_wt=Decimal('10.500')"),
        ("UPDATE items SET branch_id = (SELECT id FROM branches WHERE code = 'BR2')", "(RG-1)"),
    ],
    ids=["lot weight", "item status", "item weight", "item branch"],
)
def test_check_stock_prints_a_tampered_level_and_fails(isolated_server, statement, expected_text):
    owner = api.create_business(isolated_server)
    builders.create_branch(owner)
    builders.create_item(owner, sku="RG-1")
    builders.receive_lot(owner)
    isolated_server.execute_sql(statement)

    result = isolated_server.run_command("check-stock")

    [line] = result.output.splitlines()
    assert result.exit_code == 1
    assert expected_text in line


def test_openapi_file_is_not_stale(server):
    stored_document = json.loads((SERVER_DIRECTORY / "openapi.json").read_text(encoding="utf-8"))

    assert json.loads(server.run_command("openapi").output) == stored_document
