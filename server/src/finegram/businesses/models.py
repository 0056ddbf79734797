from datetime import date, datetime
from decimal import Decimal
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import CheckConstraint, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped

from finegram.businesses import schemas
from finegram.businesses.currencies import get_currency_scale
from finegram.core.models import JsonObject, SyncedModel
from finegram.core.schemas import MakingMode, Role, TaxBase


class Business(SyncedModel):
    __tablename__ = "businesses"
    __table_args__ = (CheckConstraint("id = business_id", "own_tenant"),)
    collection = "businesses"
    row_schema = schemas.Business
    label = "business"

    name: Mapped[str]
    address: Mapped[str | None]
    phone: Mapped[str | None]
    tax_id: Mapped[str | None]
    currency: Mapped[str]
    tax_rate_pct: Mapped[Decimal]
    tax_base: Mapped[TaxBase]
    rounding_step: Mapped[Decimal | None]
    making_mode: Mapped[MakingMode]
    time_zone: Mapped[str]
    created_at: Mapped[datetime]

    @property
    def currency_scale(self) -> int:
        return get_currency_scale(self.currency)

    def format_money(self, amount: Decimal) -> str:
        """For a message, which the server words without knowing the reader's locale."""
        return f"{self.currency} {amount:,f}"

    def get_local_date(self, instant: datetime) -> date:
        return instant.astimezone(ZoneInfo(self.time_zone)).date()


class Branch(SyncedModel):
    __tablename__ = "branches"
    __table_args__ = (UniqueConstraint("business_id", "code"),)
    collection = "branches"
    row_schema = schemas.Branch
    label = "branch"

    name: Mapped[str]
    code: Mapped[str]
    active: Mapped[bool]
    reorder_levels: Mapped[JsonObject]


class Member(SyncedModel):
    __tablename__ = "members"
    __table_args__ = (
        Index(
            None, "business_id", "email", unique=True, postgresql_where=text("status <> 'removed'")
        ),
        Index(None, "email", postgresql_where=text("status = 'invited'")),
    )
    collection = "members"
    row_schema = schemas.Member
    label = "staff member"

    email: Mapped[str]
    name: Mapped[str]
    user_id: Mapped[UUID | None]
    role: Mapped[Role]
    status: Mapped[schemas.MemberStatus]
    created_at: Mapped[datetime]
