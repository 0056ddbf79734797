"""Temporary databases. Only the host and the credentials of DATABASE_URL are used."""

import os
from contextlib import contextmanager
from uuid import uuid4

import psycopg
from sqlalchemy import make_url

from finegram.migrations import upgrade_database
from finegram.settings import DatabaseSettings

CLUSTER_URL = make_url(os.environ.get("DATABASE_URL", "postgresql://localhost/postgres"))


def build_database_url(database_name):
    return CLUSTER_URL.set(database=database_name).render_as_string(hide_password=False)


def execute_sql(database_url, statement, parameters=None):
    with psycopg.connect(database_url, autocommit=True) as connection:
        cursor = connection.execute(statement, parameters)
        return cursor.fetchall() if cursor.description else None


@contextmanager
def create_database(template_url=None):
    name = f"finegram_test_{uuid4().hex}"
    template_name = make_url(template_url).database if template_url else "template0"
    admin_url = build_database_url("postgres")
    execute_sql(admin_url, f"CREATE DATABASE {name} TEMPLATE {template_name} ENCODING 'UTF8'")
    try:
        execute_sql(admin_url, f"ALTER DATABASE {name} SET synchronous_commit = off")
        yield build_database_url(name)
    finally:
        execute_sql(admin_url, f"DROP DATABASE {name} WITH (FORCE)")


def migrate_database(database_url):
    upgrade_database(DatabaseSettings(database_url=database_url))
