"""Creates and drops PostgreSQL databases, each named by a `postgresql://` URL."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

import psycopg
from psycopg import sql
from psycopg.errors import InsufficientPrivilege
from psycopg.rows import TupleRow
from sqlalchemy import make_url

DEFAULT_DATABASE_URL = "postgresql://localhost/finegram_dev"
MAINTENANCE_DATABASE_NAME = "postgres"
CONNECT_TIMEOUT_SECONDS = 5


class DatabaseSetupError(Exception):
    """Its message is a single line."""


def get_database_url() -> str:
    database_url = os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL
    if not database_url.startswith(("postgresql://", "postgres://")):
        raise DatabaseSetupError(f"DATABASE_URL must be a URL such as {DEFAULT_DATABASE_URL}")
    return database_url


def get_database_name(database_url: str) -> str:
    name = make_url(database_url).database
    if not name:
        raise DatabaseSetupError(f"DATABASE_URL must name a database, as in {DEFAULT_DATABASE_URL}")
    return name


def replace_database_name(database_url: str, name: str) -> str:
    return make_url(database_url).set(database=name).render_as_string(hide_password=False)


def connect_to_maintenance_database(database_url: str) -> psycopg.Connection[TupleRow]:
    try:
        return psycopg.connect(
            replace_database_name(database_url, MAINTENANCE_DATABASE_NAME),
            autocommit=True,
            connect_timeout=CONNECT_TIMEOUT_SECONDS,
        )
    except psycopg.OperationalError as error:
        reason = str(error).splitlines()[0].rpartition("failed: ")[2]
        raise DatabaseSetupError(
            f"Cannot connect to PostgreSQL at {make_url(database_url)} ({reason}). "
            "Start PostgreSQL, or set DATABASE_URL."
        ) from error


def create_database(database_url: str) -> bool:
    """Create the database unless it exists, and return whether it was created."""
    name = get_database_name(database_url)
    with connect_to_maintenance_database(database_url) as connection:
        # Checked first, so that a role without CREATEDB can use an existing database.
        if connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone():
            return False
        try:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))
        except InsufficientPrivilege as error:
            raise DatabaseSetupError(f"Cannot create database {name}: {error}.") from error
    return True


def drop_database(database_url: str) -> None:
    name = sql.Identifier(get_database_name(database_url))
    with connect_to_maintenance_database(database_url) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))


@contextmanager
def create_temporary_database(server_url: str) -> Iterator[str]:
    """Yield the URL of a new, empty database on the server of `server_url`; drop it on exit."""
    database_url = replace_database_name(server_url, f"finegram_temporary_{uuid4().hex}")
    try:
        create_database(database_url)
        yield database_url
    finally:
        drop_database(database_url)
