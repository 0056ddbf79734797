from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger
from sqlalchemy.orm import Mapped, mapped_column

from finegram.core.models import TenantModel, build_foreign_key
from finegram.sync.schemas import ResultStatus


class MutationRecord(TenantModel):
    """Append-only: the idempotency record and the audit log.

    `mutation_json` is text, because a rejected mutation can hold what JSONB refuses.
    """

    __tablename__ = "mutation_records"
    __table_args__ = (build_foreign_key("member_id", "members"),)

    member_id: Mapped[UUID]
    mutation_json: Mapped[str]
    status: Mapped[ResultStatus]
    code: Mapped[str | None]
    message: Mapped[str | None]
    version: Mapped[int] = mapped_column(BigInteger)
    received_at: Mapped[datetime]
