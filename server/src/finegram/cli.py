"""The `finegram` command. Each subcommand reads DATABASE_URL."""

import json

import typer
from sqlalchemy import select

from finegram.app import create_api
from finegram.core.database import SessionFactory, create_database_engine, create_session_factory
from finegram.core.models import SyncState
from finegram.migrations import upgrade_database
from finegram.settings import DatabaseSettings
from finegram.stock.audit import find_stock_differences
from finegram.sync.maintenance import rebuild_documents, rotate_epochs

app = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


def connect_to_database() -> SessionFactory:
    return create_session_factory(create_database_engine(DatabaseSettings()))


@app.command("migrate")
def migrate_database() -> None:
    """Bring the database schema up to date."""
    upgrade_database(DatabaseSettings())


@app.command("check-stock")
def check_stock() -> None:
    """Replay the stock ledger and print each level that differs from it."""
    with connect_to_database().begin() as session:
        differences = find_stock_differences(session)
    for difference in differences:
        typer.echo(difference)
    if differences:
        raise typer.Exit(1)
    typer.echo("All stock levels match the ledger.")


@app.command("rotate-sync-epoch")
def rotate_sync_epoch() -> None:
    """Make every client download its data again. Run it after restoring a backup."""
    with connect_to_database().begin() as session:
        rotate_epochs(session)


@app.command("rebuild-sync-documents")
def rebuild_sync_documents() -> None:
    """Serialize all synced rows again from their tables. Run it after editing rows in SQL."""
    session_factory = connect_to_database()
    with session_factory.begin() as session:
        business_ids = session.scalars(select(SyncState.business_id)).all()
    for business_id in business_ids:
        with session_factory.begin() as session:
            rebuild_documents(session, business_id)


@app.command("openapi")
def print_openapi() -> None:
    """Print the OpenAPI document."""
    typer.echo(json.dumps(create_api().openapi(), indent=2))
