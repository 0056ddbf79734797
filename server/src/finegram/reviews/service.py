from collections.abc import Sequence
from dataclasses import asdict, dataclass
from uuid import UUID

from finegram.businesses.context import WriteContext
from finegram.core.errors import DomainError
from finegram.reviews.models import ReviewCase
from finegram.reviews.schemas import Resolution, ReviewKind


@dataclass(frozen=True)
class Discrepancy:
    kind: ReviewKind
    message: str
    item_id: UUID | None = None
    mutation_json: str | None = None


def open_case(context: WriteContext, discrepancy: Discrepancy, sale_id: UUID | None = None) -> None:
    # The sale must be inserted before the case that references it.
    context.session.flush()
    context.session.add(
        ReviewCase(
            **context.get_author_columns(),
            **asdict(discrepancy),
            sale_id=sale_id,
            at=context.occurred_at,
        )
    )
    context.conflicts.append((discrepancy.kind, discrepancy.message))


def require_open_case(context: WriteContext, case_id: UUID, *kinds: ReviewKind) -> ReviewCase:
    case = context.require_row(ReviewCase, case_id)
    if case.resolution is not None:
        raise DomainError("case_closed", "This has already been reviewed.")
    if case.kind not in kinds:
        raise DomainError("invalid_resolution", "That doesn't settle this kind of review.")
    return case


def load_open_cases(context: WriteContext, sale_id: UUID) -> Sequence[ReviewCase]:
    conditions = (ReviewCase.sale_id == sale_id, ReviewCase.resolution.is_(None))
    return context.session.scalars(context.select_rows(ReviewCase, *conditions)).all()


def close_case(context: WriteContext, case: ReviewCase, resolution: Resolution) -> None:
    case.resolution = resolution
    case.closed_at = context.server_time
