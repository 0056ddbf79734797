from functools import cache
from typing import Annotated, Literal
from uuid import UUID
from zoneinfo import available_timezones

from babel.numbers import is_currency
from pydantic import AfterValidator

from finegram.core.schemas import (
    Code,
    Count,
    DecimalValue,
    Email,
    Input,
    MakingMode,
    Name,
    Note,
    Percentage,
    PositiveMoney,
    Role,
    SyncedRow,
    TaxBase,
    Timestamp,
    declare_optional,
)

MemberStatus = Literal["invited", "active", "removed"]

get_time_zone_names = cache(available_timezones)


def require_currency(code: str) -> str:
    if not is_currency(code):
        raise ValueError("must be an ISO 4217 currency code")
    return code


def require_time_zone(name: str) -> str:
    if name not in get_time_zone_names():
        raise ValueError("must be an IANA time zone name")
    return name


Currency = Annotated[Code, AfterValidator(require_currency)]
TimeZone = Annotated[Code, AfterValidator(require_time_zone)]


class BusinessSetup(Input):
    name: Name
    currency: Currency
    tax_rate_pct: Percentage
    tax_base: TaxBase = "after_exchange"
    making_mode: MakingMode
    time_zone: TimeZone
    branch_name: Name


class UpdateBusiness(Input):
    name: Name = declare_optional()
    address: Note | None = None
    phone: Code | None = None
    tax_id: Code | None = None
    currency: Currency = declare_optional()
    tax_rate_pct: Percentage = declare_optional()
    tax_base: TaxBase = declare_optional()
    rounding_step: PositiveMoney | None = None
    making_mode: MakingMode = declare_optional()
    time_zone: TimeZone = declare_optional()


class CreateBranch(Input):
    id: UUID
    name: Name


class UpdateBranch(Input):
    id: UUID
    name: Name = declare_optional()
    active: bool = declare_optional()


class SetReorderLevel(Input):
    branch_id: UUID
    category: Code
    level: Count


class InviteMember(Input):
    id: UUID
    email: Email
    role: Role
    name: Name | None = None


class UpdateMember(Input):
    id: UUID
    role: Role = declare_optional()
    name: Name = declare_optional()


class LeaveBusiness(Input):
    pass


class Business(SyncedRow):
    name: str
    address: str | None
    phone: str | None
    tax_id: str | None
    currency: str
    currency_scale: int
    tax_rate_pct: DecimalValue
    tax_base: TaxBase
    rounding_step: DecimalValue | None
    making_mode: MakingMode
    time_zone: str
    created_at: Timestamp


class Branch(SyncedRow):
    name: str
    code: str
    active: bool
    reorder_levels: dict[str, int]


class Member(SyncedRow):
    email: str
    name: str
    role: Role
    status: MemberStatus
