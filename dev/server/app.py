"""The production application, with stand-ins handed in and one extra route."""

import secrets
import time
from http import HTTPStatus
from ipaddress import ip_address
from pathlib import Path

from dev.server.mailer import CODE_TIMEOUT_SECONDS, MemoryMailer
from fastapi import FastAPI, Request
from fastapi.middleware.cors import CORSMiddleware
from pydantic import SecretStr
from sqlalchemy import exists, select

from finegram.app import create_app
from finegram.auth.models import PendingMail
from finegram.core.dependencies import Resources, ResourcesDependency
from finegram.core.errors import DomainError
from finegram.core.schemas import Email
from finegram.photos.stores import DiskPhotoStore
from finegram.settings import Settings

CODES_PER_HOUR = 1_000_000
POLL_INTERVAL_SECONDS = 0.02

# Loopback and private networks only: with "*", any website could read sign-in codes.
PREVIEW_ORIGIN_PATTERN = (
    r"https?://(localhost|\[::1\]|(127\.\d+|10\.\d+|192\.168|172\.(1[6-9]|2\d|3[01]))\.\d+\.\d+)"
    r"(:\d+)?"
)


def load_jwt_secret(data_directory: Path) -> SecretStr:
    """Generate the secret on first use and keep it, so that sessions survive a restart."""
    path = data_directory / "jwt-secret"
    path.touch(mode=0o600)
    if not path.read_text():
        path.write_text(secrets.token_urlsafe(48))
    return SecretStr(path.read_text())


def require_loopback_client(request: Request) -> None:
    if request.client is None or not ip_address(request.client.host).is_loopback:
        message = "This route answers loopback clients only."
        raise DomainError("permission_denied", message, HTTPStatus.FORBIDDEN)


def wait_for_mail_delivery(resources: Resources, email: str) -> None:
    """A queued mail carries a newer code, which invalidates any that the mailer still holds."""
    deadline = time.monotonic() + CODE_TIMEOUT_SECONDS
    while time.monotonic() < deadline:
        with resources.session_factory.begin() as session:
            if not session.scalar(select(exists().where(PendingMail.recipient == email))):
                return
        time.sleep(POLL_INTERVAL_SECONDS)


def create_dev_app(database_url: str, data_directory: Path, mailer: MemoryMailer) -> FastAPI:
    settings = Settings(
        database_url=database_url,
        jwt_secret=load_jwt_secret(data_directory),
        codes_per_hour_per_email=CODES_PER_HOUR,
        codes_per_hour_per_ip=CODES_PER_HOUR,
    )
    app = create_app(settings, mailer, DiskPhotoStore(data_directory / "photos"))
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=PREVIEW_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
    )

    @app.get("/dev/sign-in-code", include_in_schema=False)
    def get_sign_in_code(
        email: Email, request: Request, resources: ResourcesDependency
    ) -> dict[str, str]:
        require_loopback_client(request)
        wait_for_mail_delivery(resources, email)
        return {"code": mailer.consume_code(email)}

    return app
