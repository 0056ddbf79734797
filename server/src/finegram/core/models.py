"""Base classes. A tenant table's keys start with `business_id`, so no row can cross businesses."""

from datetime import date, datetime
from decimal import Decimal
from typing import Any, ClassVar, Literal
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, DateTime, ForeignKeyConstraint, Index, MetaData, Numeric, Text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column

from finegram.core.schemas import Input, PaymentMethod, SyncedRow

JsonObject = dict[str, Any]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    # NUMERIC without a declared scale keeps each value's own, which follows the currency.
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        Literal: Text,
        Decimal: Numeric,
        datetime: DateTime(timezone=True),
        JsonObject: JSONB(none_as_null=True),
        list[JsonObject]: JSONB,
        list[str]: JSONB,
    }


class TenantModel(Base):
    __abstract__ = True

    business_id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-2)
    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-1)


class SyncedModel(TenantModel):
    """The root of an aggregate that clients replicate, as `row_schema`, in `collection`."""

    __abstract__ = True

    collection: ClassVar[str]
    row_schema: ClassVar[type[SyncedRow]]
    label: ClassVar[str]

    def get_collection(self) -> str | None:
        return self.collection

    def apply_update(self, update: Input, exclude: frozenset[str] = frozenset()) -> None:
        for field_name in update.model_fields_set - exclude - {"id"}:
            setattr(self, field_name, getattr(update, field_name))


class Deletable:
    deleted_at: Mapped[datetime | None]


class Closable:
    """A closed row leaves the clients' working set some time after `closed_at`."""

    closed_at: Mapped[datetime | None]


class Authored:
    """`member_name` is a copy, because only the owner may read the staff list."""

    member_id: Mapped[UUID]
    member_name: Mapped[str]


class PaymentColumns(Authored):
    sequence: Mapped[int]
    method: Mapped[PaymentMethod]
    amount: Mapped[Decimal]
    at: Mapped[datetime]
    business_date: Mapped[date]


class ContactColumns(Deletable):
    name: Mapped[str]
    phone: Mapped[str | None]
    email: Mapped[str | None]
    address: Mapped[str | None]
    tax_id: Mapped[str | None]
    note: Mapped[str | None]


def build_foreign_key(column_name: str, table_name: str) -> ForeignKeyConstraint:
    return ForeignKeyConstraint(
        ["business_id", column_name], [f"{table_name}.business_id", f"{table_name}.id"]
    )


class SyncState(Base):
    """One row per business: its write lock, its row version counter and its cursor epoch."""

    __tablename__ = "sync_states"

    business_id: Mapped[UUID] = mapped_column(primary_key=True)
    version: Mapped[int] = mapped_column(BigInteger)
    epoch: Mapped[UUID]


class SyncDocument(Base, Closable):
    """The wire form of an aggregate at its latest version. A null `document` is a tombstone."""

    __tablename__ = "sync_documents"
    __table_args__ = (Index(None, "business_id", "version", unique=True),)

    business_id: Mapped[UUID] = mapped_column(primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    collection: Mapped[str] = mapped_column(primary_key=True)
    version: Mapped[int] = mapped_column(BigInteger)
    document: Mapped[JsonObject | None]


class NumberSeries(Base):
    __tablename__ = "number_series"

    business_id: Mapped[UUID] = mapped_column(primary_key=True)
    prefix: Mapped[str] = mapped_column(primary_key=True)
    last_number: Mapped[int]


class JobRun(Base):
    """A claim on one day's run of a daily job."""

    __tablename__ = "job_runs"

    name: Mapped[str] = mapped_column(primary_key=True)
    run_date: Mapped[date] = mapped_column(primary_key=True)
