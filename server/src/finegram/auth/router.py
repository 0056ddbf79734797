"""Sign-in, sign-out and business setup: the routes that work without a membership."""

from http import HTTPStatus

from fastapi import APIRouter, BackgroundTasks, Request
from sqlalchemy.orm import Session

from finegram.auth import codes, schemas, sessions
from finegram.auth.mail import deliver_due_mails
from finegram.auth.models import AuthSession, User
from finegram.auth.sessions import SessionId
from finegram.businesses import schemas as business_schemas
from finegram.businesses.models import Business, Member
from finegram.businesses.service import create_business
from finegram.core.dependencies import ResourcesDependency
from finegram.core.errors import DomainError, MemberRemovedError

router = APIRouter(tags=["auth"])


def describe_membership(session: Session, member: Member) -> schemas.Membership:
    business = session.get_one(Business, (member.business_id, member.business_id))
    return schemas.Membership(
        business=business_schemas.Business.model_validate(business),
        role=member.role,
        member_id=member.id,
    )


@router.post("/auth/start")
def start_sign_in(
    body: schemas.StartSignIn,
    request: Request,
    resources: ResourcesDependency,
    background_tasks: BackgroundTasks,
) -> schemas.SignInStarted:
    client_ip = request.client.host if request.client else "unknown"
    with resources.session_factory.begin() as session:
        codes.request_code(session, resources.settings, body.email, client_ip)
    background_tasks.add_task(deliver_due_mails, resources)
    return schemas.SignInStarted(expires_in_seconds=codes.CODE_LIFETIME.seconds)


@router.post("/auth/verify")
def verify_sign_in(body: schemas.VerifySignIn, resources: ResourcesDependency) -> schemas.SignedIn:
    with resources.session_factory.begin() as session:
        refusal = codes.consume_code(session, resources.settings, body.email, body.code)
        if refusal is None:
            token, member = sessions.create_session(session, resources.settings, body.email)
            if member is None:
                return schemas.SignedIn(token=token, business=None, role=None, member_id=None)
            return schemas.SignedIn(token=token, **dict(describe_membership(session, member)))
    raise refusal


@router.post("/auth/sign-out", status_code=HTTPStatus.NO_CONTENT)
def sign_out(session_id: SessionId, resources: ResourcesDependency) -> None:
    with resources.session_factory.begin() as session:
        sessions.delete_session(session, session_id)


@router.get("/auth/membership")
def get_membership(session_id: SessionId, resources: ResourcesDependency) -> schemas.Membership:
    """Lets a client recover when the response to business setup was lost."""
    with resources.session_factory.begin() as session:
        member = sessions.load_principal(session, session_id).member
        if member.status != "active":
            raise MemberRemovedError
        return describe_membership(session, member)


@router.post("/businesses")
def set_up_business(
    body: business_schemas.BusinessSetup, session_id: SessionId, resources: ResourcesDependency
) -> schemas.Membership:
    with resources.session_factory.begin() as session:
        auth_session = session.get(AuthSession, session_id)
        if auth_session is None:
            raise sessions.UnauthenticatedError
        user = session.get_one(User, auth_session.user_id, with_for_update=True)
        if sessions.find_active_member(session, user) is not None:
            message = "You already belong to a business."
            raise DomainError("already_member", message, HTTPStatus.CONFLICT)
        if auth_session.member_id is not None:
            raise MemberRemovedError
        owner = create_business(session, body, user.id, user.email)
        sessions.bind_membership(session, user, owner)
        return describe_membership(session, owner)
