"""The command line. The port accepts connections only once the database is migrated and seeded."""

import signal
import sys
from contextlib import ExitStack
from pathlib import Path
from tempfile import TemporaryDirectory
from types import FrameType
from typing import Annotated

import typer
from dev.server import database
from dev.server.app import create_dev_app
from dev.server.demo.business import LOGINS
from dev.server.demo.seeding import ensure_demo_business
from dev.server.mailer import PrintingMailer
from dev.server.serving import bind_socket, create_server, get_base_url

from finegram.migrations import upgrade_database
from finegram.settings import DatabaseSettings

DATA_DIRECTORY = Path(__file__).resolve().parents[1] / ".data"
EXIT_SIGNALS = (signal.SIGINT, signal.SIGTERM)

cli = typer.Typer(add_completion=False, pretty_exceptions_enable=False)


def handle_exit_signal(_signal_number: int, _frame: FrameType | None) -> None:
    """Unwind the stack so that cleanup runs, and keep a repeated signal from interrupting it."""
    for exit_signal in EXIT_SIGNALS:
        signal.signal(exit_signal, signal.SIG_IGN)
    sys.exit(0)


def prepare_database(database_url: str, data_directory: Path, *, has_demo: bool) -> None:
    with ExitStack() as rollback:
        # A partial seed cannot be undone, so a database created here is dropped on failure.
        if database.create_database(database_url):
            rollback.callback(database.drop_database, database_url)
        upgrade_database(DatabaseSettings(database_url=database_url))
        if has_demo:
            ensure_demo_business(database_url, data_directory)
        rollback.pop_all()


@cli.command()
def run_server(
    host: Annotated[str, typer.Option(help="Address to listen on.")] = "127.0.0.1",
    port: Annotated[int, typer.Option(min=0, max=65535, help="Port to listen on.")] = 8000,
    has_demo: Annotated[bool, typer.Option("--demo/--no-demo", help="Seed the demo shop.")] = True,
    is_temporary: Annotated[
        bool, typer.Option("--temporary", help="Use a new database and drop it on exit.")
    ] = False,
) -> None:
    """Run the API with development stand-ins, on the PostgreSQL server of DATABASE_URL."""
    for exit_signal in EXIT_SIGNALS:
        signal.signal(exit_signal, handle_exit_signal)
    try:
        server_socket = bind_socket(host, port)
    except OSError as error:
        sys.exit(f"Cannot listen on {host}:{port} ({error.strerror}).")

    database_url, data_directory = database.get_database_url(), DATA_DIRECTORY
    data_directory.mkdir(exist_ok=True)
    with server_socket, ExitStack() as cleanup:
        if is_temporary:
            database_url = cleanup.enter_context(database.create_temporary_database(database_url))
            temporary_directory = TemporaryDirectory(prefix="temporary-", dir=DATA_DIRECTORY)
            data_directory = Path(cleanup.enter_context(temporary_directory))
        prepare_database(database_url, data_directory, has_demo=has_demo)
        server = create_server(create_dev_app(database_url, data_directory, PrintingMailer()))
        server_socket.listen()
        database_name = database.get_database_name(database_url)
        typer.echo(f"API listening on {get_base_url(server_socket)} (database {database_name})")
        if has_demo:
            typer.echo(f"Test logins: {', '.join(login.email for login in LOGINS.values())}")
        server.run([server_socket])


if __name__ == "__main__":
    try:
        cli()
    except database.DatabaseSetupError as setup_error:
        sys.exit(str(setup_error))
