import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import CheckConstraint, Index
from sqlalchemy.orm import Mapped

from finegram.core.models import Closable, SyncedModel, build_foreign_key
from finegram.core.schemas import Metal
from finegram.rates import schemas


class MetalRate(SyncedModel, Closable):
    """Append-only. `sequence` orders rows of one date that share an `effective_at`."""

    __tablename__ = "metal_rates"
    __table_args__ = (
        build_foreign_key("set_by", "members"),
        Index(None, "business_id", "date"),
        Index(None, "business_id", "effective_at", "id"),
        CheckConstraint("rate_per_gram > 0", "positive_rate"),
    )
    collection = "metalRates"
    row_schema = schemas.MetalRate
    label = "rate"

    date: Mapped[datetime.date]
    metal: Mapped[Metal]
    purity: Mapped[int]
    rate_per_gram: Mapped[Decimal]
    effective_at: Mapped[datetime.datetime]
    sequence: Mapped[int]
    set_by: Mapped[UUID]
