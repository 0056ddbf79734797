"""The application under test, in process or behind Uvicorn on a loopback port."""

import re
import socket
from contextlib import contextmanager
from dataclasses import dataclass, replace
from threading import Thread

import httpx
import uvicorn
from fastapi import FastAPI
from fastapi.testclient import TestClient
from typer.testing import CliRunner
from websockets.sync.client import connect

from finegram import cli
from finegram.app import create_app
from finegram.photos.stores import DiskPhotoStore
from finegram.settings import Settings
from tests.support.concurrency import TIMEOUT_SECONDS, wait_until
from tests.support.databases import execute_sql

JWT_SECRET = "test-secret-that-is-at-least-32-characters"
COUNT_LISTENERS = (
    "SELECT count(*) FROM pg_stat_activity "
    "WHERE datname = current_database() AND query LIKE 'LISTEN%' AND state = 'idle'"
)


class RecordingMailer:
    def __init__(self):
        self.mails = []

    def send_mail(self, mail):
        self.mails.append(mail)

    def get_mails(self, recipient):
        return [mail for mail in self.mails if mail.recipient == recipient]


def extract_code(mail_body):
    return re.search(r"code is (\d{6})", mail_body)[1]


@dataclass
class Server:
    app: FastAPI
    client: httpx.Client
    mailer: RecordingMailer
    database_url: str

    @property
    def resources(self):
        return self.app.state.resources

    def execute_sql(self, statement, parameters=None):
        return execute_sql(self.database_url, statement, parameters)

    def run_command(self, *arguments):
        return CliRunner().invoke(cli.app, arguments, env={"DATABASE_URL": self.database_url})

    @contextmanager
    def open_socket(self, token):
        url = self.client.base_url.copy_with(scheme="ws", path="/sync/live")
        with connect(str(url), proxy=None) as connection:
            connection.send(token)
            yield connection


@contextmanager
def create_server(database_url, photo_directory, *, mailer=None, photo_store=None, **overrides):
    """The application without its scheduler and listener, so that no job runs unasked."""
    defaults = {"jwt_secret": JWT_SECRET, "codes_per_hour_per_ip": 1_000_000}
    settings = Settings(database_url=database_url, **defaults | overrides)
    mailer = mailer or RecordingMailer()
    app = create_app(settings, mailer, photo_store or DiskPhotoStore(photo_directory))
    try:
        yield Server(app, TestClient(app), mailer, database_url)
    finally:
        app.state.engine.dispose()


@contextmanager
def run_uvicorn(database_url, photo_directory, **options):
    """The whole application as it is deployed, background work included."""
    with (
        create_server(database_url, photo_directory, **options) as server,
        socket.create_server(("127.0.0.1", 0)) as listener,
    ):
        runner = uvicorn.Server(uvicorn.Config(server.app, log_config=None))
        thread = Thread(target=runner.run, args=([listener],))
        thread.start()
        base_url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        try:
            wait_until(lambda: runner.started)
            with httpx.Client(
                base_url=base_url, timeout=TIMEOUT_SECONDS, trust_env=False
            ) as client:
                yield replace(server, client=client)
        finally:
            runner.should_exit = True
            thread.join()


def wait_for_listeners(server, listener_count):
    wait_until(lambda: server.execute_sql(COUNT_LISTENERS) == [(listener_count,)])
