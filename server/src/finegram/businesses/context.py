"""What every write needs to know: who writes, for which business, when and where."""

from dataclasses import dataclass, field
from datetime import date, datetime
from decimal import Decimal
from functools import cache
from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, Select, bindparam, exists, select
from sqlalchemy.orm import Session

from finegram.businesses.models import Branch, Business, Member
from finegram.core.decimals import require_scale
from finegram.core.errors import DomainError, NotFoundError
from finegram.core.models import Deletable, SyncedModel, TenantModel

Tenant = TypeVar("Tenant", bound=TenantModel)
Synced = TypeVar("Synced", bound=SyncedModel)


@cache
def build_row_lookup(model: type[TenantModel]) -> Select[Any]:
    """Reused, because `Session.get` builds and hashes its statement again on every call."""
    return select(model).where(
        model.business_id == bindparam("business_id"), model.id == bindparam("id")
    )


@dataclass
class WriteContext:
    """Valid only while `session` holds the business lock."""

    session: Session
    business: Business
    member: Member
    server_time: datetime
    client_time: datetime
    lat: float | None = None
    lng: float | None = None
    conflicts: list[tuple[str, str]] = field(default_factory=list)
    """The kind and message of each review case that this write opened."""

    @property
    def occurred_at(self) -> datetime:
        return min(self.client_time, self.server_time)

    @property
    def business_date(self) -> date:
        return self.business.get_local_date(self.occurred_at)

    def get_author_columns(self) -> dict[str, Any]:
        return {
            "business_id": self.business.id,
            "member_id": self.member.id,
            "member_name": self.member.name,
        }

    def get_entry_columns(self) -> dict[str, Any]:
        return {
            **self.get_author_columns(),
            "at": self.occurred_at,
            "business_date": self.business_date,
        }

    def require_money(self, amount: Decimal) -> Decimal:
        return require_scale(amount, self.business.currency_scale)

    def select_rows(self, model: type[Tenant], *conditions: ColumnElement[bool]) -> Select[Tenant]:
        return select(model).where(model.business_id == self.business.id, *conditions)

    def has_row(self, model: type[TenantModel], *conditions: ColumnElement[bool]) -> bool:
        statement = select(exists().where(model.business_id == self.business.id, *conditions))
        return bool(self.session.scalar(statement))

    def find_row(self, model: type[Tenant], row_id: UUID) -> Tenant | None:
        """Return the row even if it is deleted."""
        parameters = {"business_id": self.business.id, "id": row_id}
        row: Tenant | None = self.session.scalar(build_row_lookup(model), parameters)
        return row

    def require_row(self, model: type[Synced], row_id: UUID) -> Synced:
        row = self.find_row(model, row_id)
        if row is None or (isinstance(row, Deletable) and row.deleted_at is not None):
            raise NotFoundError(model.label)
        return row

    def require_active_branch(self, branch_id: UUID) -> Branch:
        branch = self.require_row(Branch, branch_id)
        if not branch.active:
            raise DomainError("branch_inactive", f"{branch.name} has been deactivated.")
        return branch
