from tests.support import api, builders
from tests.support.api import get_error
from tests.support.cluster import run_postgres_tool, run_private_cluster
from tests.support.concurrency import TIMEOUT_SECONDS
from tests.support.databases import execute_sql, migrate_database
from tests.support.servers import create_server, run_uvicorn, wait_for_listeners


def test_requests_and_live_signals_resume_after_a_database_restart(tmp_path):
    with run_private_cluster() as cluster:
        migrate_database(cluster.build_url())
        with run_uvicorn(cluster.build_url(), tmp_path) as server:
            owner = api.create_business(server)
            mutation = api.build_mutation("create_customer", builders.build_contact())
            wait_for_listeners(server, 1)
            with server.open_socket(owner.token) as connection:
                connection.recv(TIMEOUT_SECONDS)
                cluster.stop_server()
                responses = [owner.post_mutations(mutation), server.client.get("/health")]
                cluster.start_server()

                assert list(map(get_error, responses)) == [(503, "unavailable")] * 2
                # The first signal stands for whatever was missed; the second is the write's own.
                assert connection.recv(TIMEOUT_SECONDS) == "pull"
                assert owner.push_mutations(mutation)[0]["status"] == "ok"
                assert connection.recv(TIMEOUT_SECONDS) == "pull"


def test_restored_backup_resets_a_client_whose_cursor_looks_current(tmp_path):
    backup_path = tmp_path / "backup.dump"
    with run_private_cluster() as cluster:
        original_url, restored_url = cluster.build_url(), cluster.build_url("restored")
        migrate_database(original_url)
        with create_server(original_url, tmp_path) as server:
            owner = api.create_business(server)
            builders.create_customer(owner, name="Before the backup")
            run_postgres_tool("pg_dump", "--format=custom", f"--file={backup_path}", original_url)
            builders.create_customer(owner, name="Lost")
            cursor = owner.pull_page()["cursor"]
        execute_sql(original_url, "CREATE DATABASE restored")
        run_postgres_tool("pg_restore", f"--dbname={restored_url}", backup_path)

        with create_server(restored_url, tmp_path) as owner.server:
            assert owner.server.run_command("rotate-sync-epoch").exit_code == 0
            # Takes the version that the lost row had, so only the epoch tells them apart.
            builders.create_customer(owner, name="After the restore")
            page = owner.pull_page(cursor)

    names = [customer["name"] for customer in page["changes"]["customers"]]
    assert (page["requiresReset"], names) == (True, ["Before the backup", "After the restore"])
