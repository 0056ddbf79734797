from datetime import timedelta
from functools import partial

import jwt
import pytest

from finegram.jobs import delete_expired_credentials
from tests.support import api
from tests.support.api import generate_email, get_error, request_code, verify_code
from tests.support.concurrency import run_concurrently
from tests.support.servers import JWT_SECRET, create_server


def start_sign_in(server, email):
    return server.client.post("/auth/start", json={"email": email})


def derive_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


def test_new_user_gets_a_token_and_no_business(server):
    email = generate_email()

    body = verify_code(server, email, request_code(server, email)).json()

    assert body.pop("token")
    assert body == {"business": None, "role": None, "memberId": None}


def test_returning_owner_gets_the_business_whatever_the_letter_case(server, owner):
    code = request_code(server, owner.email.upper())

    body = verify_code(server, owner.email.title(), code).json()

    assert (body["business"]["id"], body["role"]) == (owner.business_id, "owner")


def test_start_answers_the_same_for_known_and_unknown_addresses(server, owner):
    responses = [start_sign_in(server, email) for email in (owner.email, generate_email())]

    assert [(response.status_code, response.json()) for response in responses] == [
        (200, {"expiresInSeconds": 600})
    ] * 2


def test_only_a_hash_of_the_code_is_stored(server):
    email = generate_email()

    code = request_code(server, email)

    [row] = server.execute_sql("SELECT * FROM sign_in_codes WHERE email = %s", [email])
    assert code not in map(str, row)
    assert [len(value) for value in row if isinstance(value, str)].count(64) == 1


def test_code_works_once_even_for_simultaneous_requests(server):
    email = generate_email()
    verify = partial(verify_code, server, email, request_code(server, email))

    responses = run_concurrently([verify] * 4)

    assert sorted(response.status_code for response in responses) == [200, 401, 401, 401]


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 401)])
def test_code_allows_five_attempts(server, failure_count, expected_status):
    email = generate_email()
    code = request_code(server, email)
    for _ in range(failure_count):
        failure = verify_code(server, email, derive_wrong_code(code))
        assert get_error(failure) == (401, "code_incorrect")

    response = verify_code(server, email, code)

    assert response.status_code == expected_status


@pytest.mark.parametrize(("minutes", "expected_status"), [(9, 200), (10, 401)])
def test_code_expires_after_ten_minutes(server, clock, minutes, expected_status):
    email = generate_email()
    code = request_code(server, email)
    clock.shift(timedelta(minutes=minutes))

    assert verify_code(server, email, code).status_code == expected_status


@pytest.mark.usefixtures("predictable_codes")
def test_new_code_replaces_the_previous_one(server):
    email = generate_email()
    request_code(server, email)
    request_code(server, email)

    assert verify_code(server, email, "111111").status_code == 401
    assert verify_code(server, email, "222222").status_code == 200


def test_code_of_another_address_is_refused(server):
    code = request_code(server, generate_email())

    assert verify_code(server, generate_email(), code).status_code == 401


def test_address_gets_five_codes_an_hour_even_for_simultaneous_requests(server, clock):
    email = generate_email()

    responses = run_concurrently([partial(start_sign_in, server, email)] * 7)

    assert sorted(response.status_code for response in responses) == [200] * 5 + [429] * 2
    clock.shift(timedelta(minutes=61))
    assert start_sign_in(server, email).status_code == 200


def test_client_ip_is_limited_across_addresses(database_url, tmp_path):
    with create_server(database_url, tmp_path, codes_per_hour_per_ip=2) as server:
        responses = [start_sign_in(server, generate_email()) for _ in range(3)]

    assert [response.status_code for response in responses] == [200, 200, 429]


@pytest.mark.parametrize(
    "email",
    [
        "no-at-sign",
        "a@example.com\r\nBcc: b@example.com",
        "=?utf-8?q?other?=@example.com",
        f"{'a' * 250}@example.com",
    ],
    ids=["malformed", "line break", "encoded word", "too long"],
)
def test_invalid_address_is_refused(server, email):
    assert get_error(start_sign_in(server, email)) == (422, "invalid_input")


def test_sign_out_revokes_only_its_own_session(server, owner):
    second_session = api.sign_in(server, owner.email)

    owner.send_request("POST", "/auth/sign-out")

    assert get_error(owner.send_request("GET", "/sync")) == (401, "unauthenticated")
    assert second_session.send_request("GET", "/sync").status_code == 200


def test_token_expires_after_180_days(owner, clock):
    clock.shift(timedelta(days=181))

    assert get_error(owner.send_request("GET", "/sync")) == (401, "unauthenticated")


@pytest.mark.parametrize(
    ("key", "algorithm"), [(jwt.Key.load(JWT_SECRET[::-1], "HS256"), "HS256"), (None, "none")]
)
def test_token_without_the_server_signature_is_refused(owner, key, algorithm):
    claims = jwt.decode(owner.token, jwt.Key.load(JWT_SECRET, "HS256"), ["HS256"])
    owner.token = jwt.encode(claims, key, algorithm)

    assert get_error(owner.send_request("GET", "/sync")) == (401, "unauthenticated")


def test_cleanup_deletes_only_expired_codes_and_sessions(isolated_server, clock):
    api.sign_in(isolated_server)
    clock.shift(timedelta(days=181))
    api.sign_in(isolated_server)

    delete_expired_credentials(isolated_server.resources)

    assert isolated_server.execute_sql(
        "SELECT (SELECT count(*) FROM sign_in_codes), (SELECT count(*) FROM auth_sessions)"
    ) == [(1, 1)]
