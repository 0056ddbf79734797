from datetime import datetime
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped

from finegram.core.models import Authored, Closable, SyncedModel, build_foreign_key
from finegram.reviews import schemas


class ReviewCase(SyncedModel, Authored, Closable):
    """`item_id` has no foreign key: the billed item may never have reached the server."""

    __tablename__ = "review_cases"
    __table_args__ = (build_foreign_key("sale_id", "sales"), Index(None, "business_id", "sale_id"))
    collection = "reviewCases"
    row_schema = schemas.ReviewCase
    label = "review"

    kind: Mapped[schemas.ReviewKind]
    message: Mapped[str]
    sale_id: Mapped[UUID | None]
    item_id: Mapped[UUID | None]
    mutation_json: Mapped[str | None]
    at: Mapped[datetime]
    resolution: Mapped[schemas.Resolution | None]
