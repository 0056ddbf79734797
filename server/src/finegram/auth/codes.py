"""Sign-in codes. Only a keyed hash is stored, and only an address's newest code is valid."""

import hashlib
import hmac
import secrets
from datetime import timedelta
from http import HTTPStatus

from sqlalchemy import delete, func, select
from sqlalchemy.orm import Session

from finegram.auth.models import PendingMail, SignInCode
from finegram.core.clock import get_current_time
from finegram.core.errors import DomainError
from finegram.settings import Settings

CODE_LIFETIME = timedelta(minutes=10)
RATE_LIMIT_WINDOW = timedelta(hours=1)
MAX_ATTEMPTS = 5


def hash_code(settings: Settings, row: SignInCode, code: str) -> str:
    key = settings.jwt_secret.get_secret_value().encode()
    return hmac.new(key, f"{row.id}:{code}".encode(), hashlib.sha256).hexdigest()


def request_code(session: Session, settings: Settings, email: str, client_ip: str) -> None:
    now = get_current_time()
    for column, value, limit in (
        (SignInCode.email, email, settings.codes_per_hour_per_email),
        (SignInCode.client_ip, client_ip, settings.codes_per_hour_per_ip),
    ):
        # Serializes concurrent requests, which would otherwise all count the same rows.
        session.execute(select(func.pg_advisory_xact_lock(func.hashtext(value))))
        is_recent = SignInCode.created_at > now - RATE_LIMIT_WINDOW
        if (
            session.execute(select(func.count()).where(column == value, is_recent)).scalar_one()
            >= limit
        ):
            message = "Too many codes were requested. Try again in an hour."
            raise DomainError("rate_limited", message, HTTPStatus.TOO_MANY_REQUESTS)
    session.execute(
        delete(PendingMail).where(
            PendingMail.recipient == email, PendingMail.sign_in_code_id.is_not(None)
        )
    )
    expires_at = now + CODE_LIFETIME
    row = SignInCode(email=email, client_ip=client_ip, created_at=now, expires_at=expires_at)
    session.add(row)
    session.flush()
    session.add(
        PendingMail(recipient=email, sign_in_code_id=row.id, due_at=now, expires_at=expires_at)
    )


def generate_code(settings: Settings, row: SignInCode) -> str:
    code = f"{secrets.randbelow(1_000_000):06d}"
    row.code_hash = hash_code(settings, row, code)
    row.expires_at = get_current_time() + CODE_LIFETIME
    return code


def consume_code(session: Session, settings: Settings, email: str, code: str) -> DomainError | None:
    """Return the refusal instead of raising it, so that the caller commits the failed attempt."""
    row = session.scalar(
        select(SignInCode)
        .where(SignInCode.email == email)
        .order_by(SignInCode.created_at.desc())
        .limit(1)
        .with_for_update()
    )
    if (
        row is None
        or row.code_hash is None
        or row.expires_at <= get_current_time()
        or row.attempt_count >= MAX_ATTEMPTS
    ):
        message = "This code has expired. Ask for a new one."
        return DomainError("code_expired", message, HTTPStatus.UNAUTHORIZED)
    row.attempt_count += 1
    if not hmac.compare_digest(row.code_hash, hash_code(settings, row, code)):
        message = "That code isn't right. Check the e-mail and try again."
        return DomainError("code_incorrect", message, HTTPStatus.UNAUTHORIZED)
    row.code_hash = None
    return None


def delete_expired_codes(session: Session) -> None:
    """Expired rows stay for the rate limit window, which counts them."""
    threshold = get_current_time() - RATE_LIMIT_WINDOW
    session.execute(delete(SignInCode).where(SignInCode.created_at < threshold))
