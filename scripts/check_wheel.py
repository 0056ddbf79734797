"""Installs the server outside the checkout, migrates an empty database and posts a sale.

It installs a wheel built from `server/`, or the pip requirement given as the only argument.
"""

import secrets
import subprocess
import sys
import venv
from pathlib import Path
from tempfile import TemporaryDirectory
from uuid import uuid4

import httpx
from benchmarks import payloads
from benchmarks.processes import RunningServer, run_server
from benchmarks.seeding import SETUP
from dev.server.api_client import ApiClient, Mutation
from dev.server.database import create_temporary_database, get_database_url
from pydantic import SecretStr

from finegram.settings import Settings

CODE_TIMEOUT_SECONDS = 15
EXPECTED_NUMBER = "BR1-000001"


def install_server(directory: Path, requirement: str | None) -> Path:
    """Return the `bin` directory of a new environment that holds only the runtime packages."""
    venv.create(directory / "environment", with_pip=True)
    bin_directory = directory / "environment" / "bin"
    pip = [str(bin_directory / "pip"), "--quiet"]
    if requirement is None:
        subprocess.check_call([*pip, "wheel", "--no-deps", "--wheel-dir", directory, "./server"])
        requirement = str(next(directory.glob("finegram-*.whl")))
    subprocess.check_call([*pip, "install", "-r", "server/requirements.txt", requirement])
    return bin_directory


def post_sale(server: RunningServer) -> str | None:
    """Return the number of the invoice."""
    client = ApiClient(httpx.Client(base_url=server.url))
    client.sign_in(
        "owner@example.com", lambda _: server.mailbox.codes.get(timeout=CODE_TIMEOUT_SECONDS)
    )
    client.create_business(SETUP)
    branch_id = next(client.pull_pages()).changes.branches[0].id
    item, customer_id = payloads.build_item(), uuid4()
    client.push_mutations(
        [
            Mutation("create_metal_rates", payloads.build_rates()),
            Mutation("create_item", {**item, "branchId": branch_id}),
            Mutation("create_customer", {"id": customer_id, "name": "Test customer"}),
            Mutation("post_invoice", payloads.build_invoice(branch_id, customer_id, [item])),
        ]
    )
    [invoice] = next(client.pull_pages()).changes.sales
    return invoice.number


def check_installation(requirement: str | None) -> None:
    with create_temporary_database(get_database_url()) as url, TemporaryDirectory() as name:
        directory = Path(name)
        bin_directory = install_server(directory, requirement)
        environment = {"DATABASE_URL": url}
        subprocess.check_call(
            [bin_directory / "finegram", "migrate"], env=environment, cwd=directory
        )
        settings = Settings(database_url=url, jwt_secret=SecretStr(secrets.token_hex(32)))
        with run_server(settings, directory, bin_directory / "python") as server:
            number = post_sale(server)
    if number != EXPECTED_NUMBER:
        sys.exit(f"the first invoice has number {number}, expected {EXPECTED_NUMBER}")
    print(f"The installed server posted invoice {number}.")


if __name__ == "__main__":
    check_installation(sys.argv[1] if len(sys.argv) > 1 else None)
