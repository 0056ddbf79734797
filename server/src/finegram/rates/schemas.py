import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from finegram.core.schemas import DecimalValue, Input, Metal, Purity, Rate, SyncedRow, Timestamp


class MetalRateInput(Input):
    id: UUID
    metal: Metal
    purity: Purity
    rate_per_gram: Rate


class CreateMetalRates(Input):
    rates: Annotated[list[MetalRateInput], Field(min_length=1, max_length=100)]

    @model_validator(mode="after")
    def require_distinct_purities(self) -> Self:
        if len({(rate.metal, rate.purity) for rate in self.rates}) < len(self.rates):
            raise ValueError("rates holds the same metal and purity twice")
        return self


class MetalRate(SyncedRow):
    date: datetime.date
    metal: Metal
    purity: int
    rate_per_gram: DecimalValue
    effective_at: Timestamp
    sequence: int
    set_by: UUID
    closed_at: Timestamp
