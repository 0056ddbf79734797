"""Global tables: identities and sessions exist before, and outside, any business."""

from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from finegram.core.models import Base


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    business_id: Mapped[UUID | None]
    member_id: Mapped[UUID | None]


class AuthSession(Base):
    """Bound to one membership for good, so a removed member's token never gains another."""

    __tablename__ = "auth_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    business_id: Mapped[UUID | None]
    member_id: Mapped[UUID | None]
    expires_at: Mapped[datetime]


class SignInCode(Base):
    """`code_hash` is null until the mail is sent, and again once the code is used."""

    __tablename__ = "sign_in_codes"
    __table_args__ = (Index(None, "email", "created_at"), Index(None, "client_ip", "created_at"))

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str]
    client_ip: Mapped[str]
    code_hash: Mapped[str | None]
    attempt_count: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime]


class PendingMail(Base):
    """A sign-in code if `sign_in_code_id` is set, otherwise an invitation to `business_name`."""

    __tablename__ = "pending_mails"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    recipient: Mapped[str]
    sign_in_code_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("sign_in_codes.id", ondelete="CASCADE")
    )
    business_name: Mapped[str | None]
    attempt_count: Mapped[int] = mapped_column(default=0)
    due_at: Mapped[datetime] = mapped_column(index=True)
    expires_at: Mapped[datetime]
