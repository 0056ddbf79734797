"""The list of mutations to push. Planning does no I/O, and only timestamps depend on the clock."""

from collections.abc import Callable
from dataclasses import dataclass, field
from datetime import date, datetime, time, timedelta
from random import Random
from typing import NamedTuple
from uuid import UUID

from dev.server.api_client import Payload

from finegram.core.schemas import Role
from finegram.stock.schemas import Item
from finegram.sync.schemas import ResultStatus

RANDOM_SEED = 916
FIRST_DAY = 64
OPENING_HOUR = 9
CLOSING_HOUR = 21
MIN_TRADING_PERIOD = timedelta(hours=1)

PayloadBuilder = Callable[[list[Item]], Payload]
"""Builds a payload from the items that the server holds when the step's turn comes."""


class ShopTime(NamedTuple):
    """A local time from OPENING_HOUR to CLOSING_HOUR."""

    days_ago: int
    hour: int
    minute: int = 0

    def get_offset(self) -> timedelta:
        """Return the offset from today's midnight."""
        return timedelta(days=-self.days_ago, hours=self.hour, minutes=self.minute)


class Outcome(NamedTuple):
    status: ResultStatus
    code: str | None = None


SUCCESS = Outcome("ok")


@dataclass(frozen=True)
class Step:
    id: UUID
    at: ShopTime
    role: Role
    type: str
    payload: Payload | PayloadBuilder
    expected_outcome: Outcome


@dataclass
class Plan:
    now: datetime
    """In the business's time zone."""
    main_branch_id: UUID
    second_branch_id: UUID
    random: Random = field(default_factory=lambda: Random(RANDOM_SEED))
    steps: list[Step] = field(default_factory=list)

    def generate_id(self) -> UUID:
        return UUID(int=self.random.getrandbits(128), version=4)

    def add_step(
        self,
        at: ShopTime,
        role: Role,
        mutation_type: str,
        payload: Payload | PayloadBuilder,
        expected_outcome: Outcome = SUCCESS,
    ) -> None:
        step = Step(self.generate_id(), at, role, mutation_type, payload, expected_outcome)
        self.steps.append(step)

    def sort_steps(self) -> list[Step]:
        return sorted(self.steps, key=lambda step: step.at.get_offset())

    def get_date(self, days_ago: int) -> date:
        return self.now.date() - timedelta(days=days_ago)

    def get_timestamp(self, at: ShopTime) -> datetime:
        """Today's trading hours are scaled to end by `now`, so no step is dated in the future."""
        midnight = datetime.combine(self.now.date(), time.min, self.now.tzinfo)
        if at.days_ago > 0:
            return midnight + at.get_offset()
        opening, closing = timedelta(hours=OPENING_HOUR), timedelta(hours=CLOSING_HOUR)
        end = min(self.now - midnight, closing)
        start = opening if end - opening >= MIN_TRADING_PERIOD else timedelta(0)
        fraction = (at.get_offset() - opening) / (closing - opening)
        return midnight + start + (end - start) * fraction
