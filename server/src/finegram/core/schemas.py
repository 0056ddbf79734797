"""Wire types: camelCase names, decimals as strings, and a maximum on every input."""

import re
from datetime import UTC, date, datetime
from decimal import Decimal
from typing import Annotated, Any, Literal
from uuid import UUID

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    EmailStr,
    Field,
    GetCoreSchemaHandler,
    GetJsonSchemaHandler,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel
from pydantic_core import CoreSchema, core_schema

from finegram.core.decimals import WEIGHT_SCALE, round_half_up


class DecimalText:
    """Accepts a decimal written as a JSON string, within a digit budget."""

    def __init__(self, integer_digits: int, decimal_places: int, *, signed: bool = False) -> None:
        sign = "-?" if signed else ""
        self.pattern = rf"^{sign}[0-9]{{1,{integer_digits}}}(\.[0-9]{{1,{decimal_places}}})?$"
        self.description = f"up to {integer_digits} digits and {decimal_places} decimals"

    def parse_text(self, value: object) -> Decimal:
        if not isinstance(value, str) or not re.fullmatch(self.pattern, value):
            raise ValueError(f"must be a decimal string with {self.description}")
        return Decimal(value)

    def __get_pydantic_core_schema__(self, _type: Any, _: GetCoreSchemaHandler) -> CoreSchema:
        return core_schema.no_info_plain_validator_function(
            self.parse_text, serialization=core_schema.to_string_ser_schema()
        )

    def __get_pydantic_json_schema__(self, _schema: Any, _: GetJsonSchemaHandler) -> dict[str, str]:
        return {"type": "string", "pattern": self.pattern}


def require_positive(value: Decimal) -> Decimal:
    if value <= 0:
        raise ValueError("must be greater than 0")
    return value


def require_percentage(value: Decimal) -> Decimal:
    if value > 100:
        raise ValueError("must be at most 100")
    return value


def normalize_email(address: str) -> str:
    # A mail header parser decodes an RFC 2047 encoded word, which would name another mailbox.
    if "=?" in address:
        raise ValueError("must not contain '=?'")
    return address.lower()


def pad_weight(value: Decimal) -> Decimal:
    return round_half_up(value, WEIGHT_SCALE)


def format_timestamp(value: datetime) -> str:
    """Fixed width, so that clients can order timestamps as strings."""
    return value.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


Positive = AfterValidator(require_positive)
Money = Annotated[Decimal, DecimalText(12, 4)]
PositiveMoney = Annotated[Money, Positive]
UnitPrice = Annotated[Decimal, DecimalText(9, 4)]
Rate = Annotated[UnitPrice, Positive]
Weight = Annotated[Decimal, DecimalText(6, 3), AfterValidator(pad_weight)]
PositiveWeight = Annotated[Weight, Positive]
SignedWeight = Annotated[Decimal, DecimalText(6, 3, signed=True), AfterValidator(pad_weight)]
Percentage = Annotated[Decimal, DecimalText(3, 3), AfterValidator(require_percentage)]
Purity = Annotated[int, Field(strict=True, ge=1, le=999)]
Count = Annotated[int, Field(strict=True, ge=0, le=100_000)]
CalendarDate = Annotated[date, Field(ge=date(1900, 1, 1), le=date(2200, 1, 1))]
ClientTime = Annotated[
    AwareDatetime, Field(ge=datetime(1970, 1, 1, tzinfo=UTC), le=datetime(2200, 1, 1, tzinfo=UTC))
]

# PostgreSQL text cannot hold NUL.
Text = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, pattern=r"^[^\x00]*$")]
Code = Annotated[Text, StringConstraints(max_length=64)]
Name = Annotated[Text, StringConstraints(max_length=120)]
Note = Annotated[Text, StringConstraints(max_length=500)]
Email = Annotated[EmailStr, Field(max_length=254), AfterValidator(normalize_email)]

Metal = Literal["gold", "silver", "platinum"]
MakingMode = Literal["per_gram", "percent", "flat"]
TaxBase = Literal["after_exchange", "before_exchange"]
PaymentMethod = Literal["cash", "card", "transfer", "other"]
Role = Literal["owner", "sales", "stock"]

DecimalValue = Annotated[Decimal, WithJsonSchema({"type": "string"})]
Timestamp = Annotated[datetime, PlainSerializer(format_timestamp, return_type=str)]


class Input(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, extra="forbid")


class RowReference(Input):
    id: UUID


def declare_optional() -> Any:
    """Declare an update field that may be omitted but not set to null."""
    return Field(default=None)


class Output(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


class SyncedRow(Output):
    id: UUID
    version: int = 0


class ErrorResponse(Output):
    code: str
    message: str


class PaymentInput(Input):
    id: UUID
    method: PaymentMethod
    amount: PositiveMoney


class Payment(Output):
    id: UUID
    method: PaymentMethod
    amount: DecimalValue
    at: Timestamp
    business_date: date
    member_id: UUID
    member_name: str


class ContactInput(Input):
    id: UUID
    name: Name
    phone: Code | None = None
    email: Email | None = None
    address: Note | None = None
    tax_id: Code | None = None
    note: Note | None = None


class ContactUpdate(ContactInput):
    name: Name = declare_optional()


class ContactRow(SyncedRow):
    name: str
    phone: str | None
    email: str | None
    address: str | None
    tax_id: str | None
    note: str | None
