"""Sessions. A token only names a session row; role and membership are read on each request."""

from dataclasses import dataclass
from datetime import timedelta
from http import HTTPStatus
from typing import Annotated
from uuid import UUID, uuid4

import jwt
from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import bindparam, delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from finegram.auth.models import AuthSession, User
from finegram.businesses.members import accept_invitation
from finegram.businesses.models import Member
from finegram.businesses.roles import Roles
from finegram.core.clock import get_current_time
from finegram.core.dependencies import ResourcesDependency
from finegram.core.errors import DomainError, MemberRemovedError, PermissionDeniedError
from finegram.core.models import SyncState
from finegram.settings import Settings

TOKEN_ALGORITHM = "HS256"

SELECT_PRINCIPAL = (
    select(Member, SyncState)
    .select_from(AuthSession)
    .outerjoin(
        Member,
        (Member.business_id == AuthSession.business_id) & (Member.id == AuthSession.member_id),
    )
    .outerjoin(SyncState, SyncState.business_id == AuthSession.business_id)
    .where(AuthSession.id == bindparam("session_id"))
)


class UnauthenticatedError(DomainError):
    def __init__(self) -> None:
        super().__init__("unauthenticated", "Please sign in again.", HTTPStatus.UNAUTHORIZED)


@dataclass(frozen=True)
class Principal:
    member: Member
    sync_state: SyncState


def load_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(settings.jwt_secret.get_secret_value(), TOKEN_ALGORITHM)


def lock_user(session: Session, email: str) -> User:
    session.execute(insert(User).values(id=uuid4(), email=email).on_conflict_do_nothing())
    return session.scalars(select(User).where(User.email == email).with_for_update()).one()


def find_active_member(session: Session, user: User) -> Member | None:
    if user.member_id is None:
        return None
    member = session.get_one(Member, (user.business_id, user.member_id))
    return member if member.status == "active" else None


def bind_membership(session: Session, user: User, member: Member) -> None:
    """Make `member` the user's membership, also for sessions that had no business yet."""
    user.business_id = member.business_id
    user.member_id = member.id
    session.execute(
        update(AuthSession)
        .where(AuthSession.user_id == user.id, AuthSession.member_id.is_(None))
        .values(business_id=member.business_id, member_id=member.id)
    )


def create_session(session: Session, settings: Settings, email: str) -> tuple[str, Member | None]:
    """Return the new session's token and the user's membership, accepting an invitation."""
    user = lock_user(session, email)
    expires_at = get_current_time() + timedelta(days=settings.session_lifetime_days)
    auth_session = AuthSession(id=uuid4(), user_id=user.id, expires_at=expires_at)
    session.add(auth_session)
    member = find_active_member(session, user) or accept_invitation(session, user.id, email)
    if member is not None:
        bind_membership(session, user, member)
    claims = {"sid": str(auth_session.id), "exp": expires_at}
    return jwt.encode(claims, load_signing_key(settings), TOKEN_ALGORITHM), member


def decode_session_id(settings: Settings, token: str) -> UUID:
    try:
        claims = jwt.decode(
            token,
            load_signing_key(settings),
            [TOKEN_ALGORITHM],
            options={"require": ["exp", "sid"]},
        )
    except jwt.InvalidTokenError as error:
        raise UnauthenticatedError from error
    return UUID(claims["sid"])


async def get_session_id(
    resources: ResourcesDependency,
    credentials: Annotated[
        HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
    ],
) -> UUID:
    if credentials is None:
        raise UnauthenticatedError
    return decode_session_id(resources.settings, credentials.credentials)


SessionId = Annotated[UUID, Depends(get_session_id)]


def load_principal(session: Session, session_id: UUID) -> Principal:
    """Return the session's membership, which may be a removed one."""
    row = session.execute(SELECT_PRINCIPAL, {"session_id": session_id}).one_or_none()
    if row is None:
        raise UnauthenticatedError
    member, sync_state = row
    if member is None:
        raise DomainError("no_business", "Set up your business first.", HTTPStatus.FORBIDDEN)
    return Principal(member, sync_state)


def authorize_session(session: Session, session_id: UUID, roles: Roles) -> Principal:
    principal = load_principal(session, session_id)
    if principal.member.status != "active":
        raise MemberRemovedError
    if principal.member.role not in roles:
        raise PermissionDeniedError
    return principal


def delete_session(session: Session, session_id: UUID) -> None:
    session.execute(delete(AuthSession).where(AuthSession.id == session_id))


def delete_expired_sessions(session: Session) -> None:
    session.execute(delete(AuthSession).where(AuthSession.expires_at < get_current_time()))
