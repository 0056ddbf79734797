"""The WebSocket, on two Uvicorn instances that share one database."""

from contextlib import contextmanager

import pytest
from websockets.exceptions import ConnectionClosed

from tests.support import api, builders, databases
from tests.support.concurrency import TIMEOUT_SECONDS, wait_until
from tests.support.servers import RecordingMailer, run_uvicorn, wait_for_listeners


@pytest.fixture(scope="module")
def instances(template_url, tmp_path_factory):
    photo_directory, mailer = tmp_path_factory.mktemp("photos"), RecordingMailer()
    with (
        databases.create_database(template_url) as url,
        run_uvicorn(url, photo_directory, mailer=mailer) as writer,
        run_uvicorn(url, photo_directory, mailer=mailer) as reader,
    ):
        wait_for_listeners(writer, 2)
        yield writer, reader


@contextmanager
def subscribe_user(server, user):
    with server.open_socket(user.token) as connection:
        assert connection.recv(TIMEOUT_SECONDS) == "pull"
        yield connection


def receive_close_frame(connection):
    try:
        while True:
            connection.recv(TIMEOUT_SECONDS)
    except ConnectionClosed as closure:
        return closure.rcvd.code, closure.rcvd.reason


def test_write_on_one_instance_signals_only_its_business_on_the_other(instances):
    writer, reader = instances
    owner, other_owner = api.create_business(writer), api.create_business(writer)

    with (
        subscribe_user(reader, other_owner) as other_connection,
        subscribe_user(reader, owner) as connection,
    ):
        builders.create_customer(owner)

        assert connection.recv(TIMEOUT_SECONDS) == "pull"
        with pytest.raises(TimeoutError):
            other_connection.recv(0.1)


def test_removed_member_loses_the_socket(instances):
    writer, reader = instances
    owner = api.create_business(writer)
    member = api.add_member(owner, "sales")

    with subscribe_user(reader, member) as connection:
        owner.apply_mutation("remove_member", {"id": member.member_id})

        assert receive_close_frame(connection) == (4403, "member_removed")


@pytest.mark.parametrize("first_message", ["not-a-token", "", b"binary"])
def test_socket_without_a_valid_token_is_closed(instances, first_message):
    with instances[1].open_socket(first_message) as connection:
        assert receive_close_frame(connection) == (4401, "unauthenticated")


def test_user_without_a_business_cannot_subscribe(instances):
    writer, reader = instances

    with reader.open_socket(api.sign_in(writer).token) as connection:
        assert receive_close_frame(connection) == (4403, "no_business")


def test_disconnection_releases_the_subscription(instances):
    writer, reader = instances
    subscriptions = reader.app.state.change_listener.subscriptions
    owner = api.create_business(writer)

    with subscribe_user(reader, owner):
        assert owner.business_id in map(str, list(subscriptions))

    wait_until(lambda: not subscriptions)
