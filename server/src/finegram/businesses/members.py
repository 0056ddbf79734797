"""Staff. A business always keeps at least one active owner."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from finegram.businesses import schemas
from finegram.businesses.context import WriteContext
from finegram.businesses.models import Member
from finegram.core.changes import lock_business, publish_changes
from finegram.core.errors import DomainError, NotFoundError
from finegram.core.schemas import RowReference


def derive_member_name(email: str) -> str:
    return email.partition("@")[0].replace(".", " ").replace("_", " ").title()


def create_invited_member(context: WriteContext, payload: schemas.InviteMember) -> None:
    if context.has_row(Member, Member.email == payload.email, Member.status != "removed"):
        raise DomainError("duplicate_member", f"{payload.email} is already on your staff list.")
    context.session.add(
        Member(
            business_id=context.business.id,
            id=payload.id,
            email=payload.email,
            name=payload.name or derive_member_name(payload.email),
            role=payload.role,
            status="invited",
            created_at=context.server_time,
        )
    )


def accept_invitation(session: Session, user_id: UUID, email: str) -> Member | None:
    """Activate the oldest open invitation of `email`, if there is one."""
    invitations = session.scalars(
        select(Member)
        .where(Member.email == email, Member.status == "invited")
        .order_by(Member.created_at)
    ).all()
    for member in invitations:
        state = lock_business(session, member.business_id)
        # The invitation may have been withdrawn before the lock was granted.
        session.refresh(member)
        if member.status == "invited":
            member.status = "active"
            member.user_id = user_id
            publish_changes(session, state)
            return member
    return None


def require_current_member(context: WriteContext, member_id: UUID) -> Member:
    member = context.require_row(Member, member_id)
    if member.status == "removed":
        raise NotFoundError(Member.label)
    return member


def require_another_owner(context: WriteContext, member: Member) -> None:
    is_other_owner = (Member.id != member.id, Member.role == "owner", Member.status == "active")
    if not context.has_row(Member, *is_other_owner):
        raise DomainError("last_owner", "A business needs an owner. Make someone else owner first.")


def update_member(context: WriteContext, payload: schemas.UpdateMember) -> None:
    member = require_current_member(context, payload.id)
    if "role" in payload.model_fields_set and payload.role != "owner":
        require_another_owner(context, member)
    member.apply_update(payload)


def remove_member(context: WriteContext, payload: RowReference) -> None:
    member = require_current_member(context, payload.id)
    require_another_owner(context, member)
    member.status = "removed"


def leave_business(context: WriteContext, _payload: schemas.LeaveBusiness) -> None:
    remove_member(context, RowReference(id=context.member.id))
