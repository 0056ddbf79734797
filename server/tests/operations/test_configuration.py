import logging

import pytest
from fastapi.testclient import TestClient
from pydantic import ValidationError

from finegram.app import create_app
from tests.support import api
from tests.support.concurrency import TIMEOUT_SECONDS
from tests.support.servers import JWT_SECRET, extract_code, run_uvicorn


@pytest.fixture
def environment(server, tmp_path, monkeypatch):
    monkeypatch.setenv("DATABASE_URL", server.database_url)
    monkeypatch.setenv("JWT_SECRET", JWT_SECRET)
    monkeypatch.setenv("SMTP_URL", "smtp://localhost")
    monkeypatch.setenv("MAIL_FROM", "mail@example.com")
    monkeypatch.setenv("PHOTO_DIRECTORY", str(tmp_path))
    monkeypatch.delenv("PHOTO_S3_BUCKET", raising=False)
    return monkeypatch


def test_application_is_configured_from_the_environment(environment):
    app = create_app()

    response = TestClient(app).get("/health")

    app.state.engine.dispose()
    assert response.json() == {"status": "ok"}


@pytest.mark.parametrize(
    "name", ["DATABASE_URL", "JWT_SECRET", "SMTP_URL", "MAIL_FROM", "PHOTO_DIRECTORY"]
)
def test_missing_setting_is_named_without_printing_a_secret(environment, name):
    environment.delenv(name)

    with pytest.raises(ValidationError, match=f"(?i){name}") as failure:
        create_app()

    assert JWT_SECRET[:12] not in str(failure.value)


def test_short_jwt_secret_is_refused(environment):
    environment.setenv("JWT_SECRET", "short")

    with pytest.raises(ValidationError, match="jwt_secret"):
        create_app()


def test_unexpected_error_has_the_documented_error_shape(owner, monkeypatch):
    monkeypatch.setattr("finegram.sync.router.pull_changes", None)
    client = TestClient(owner.server.app, raise_server_exceptions=False)

    response = client.get("/sync", headers={"Authorization": f"Bearer {owner.token}"})

    assert api.get_error(response) == (500, "internal_error")


@pytest.mark.usefixtures("predictable_codes")
def test_logs_hold_no_code_or_token(database_url, tmp_path, caplog):
    caplog.set_level(logging.INFO)
    caplog.set_level(logging.INFO, "sqlalchemy.engine")

    with run_uvicorn(database_url, tmp_path) as server:
        owner = api.create_business(server)
        code = extract_code(server.mailer.mails[0].body)
        api.verify_code(server, owner.email, code)
        api.verify_code(server, "invalid", code)
        with server.open_socket(owner.token) as connection:
            connection.recv(TIMEOUT_SECONDS)

    log_text = "\n".join(caplog.messages)
    assert "POST /auth/verify" in log_text
    assert "/sync/live" in log_text
    assert [secret for secret in (code, owner.token) if secret in log_text] == []
