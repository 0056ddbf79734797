"""Operator commands on the sync state."""

from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.orm import Session, selectinload

from finegram.core.changes import lock_business, publish_rows
from finegram.core.models import SyncState
from finegram.sync.visibility import READERS_BY_MODEL

REBUILD_BATCH_SIZE = 1000


def rotate_epochs(session: Session) -> None:
    """Invalidate every cursor, so that each client rebuilds its replica."""
    session.execute(update(SyncState).values(epoch=func.gen_random_uuid()))


def rebuild_documents(session: Session, business_id: UUID) -> None:
    """Serialize every aggregate of the business again from its tables, under a new version."""
    state = lock_business(session, business_id)
    for model in READERS_BY_MODEL:
        statement = select(model).where(model.business_id == business_id).options(selectinload("*"))
        result = session.scalars(statement.execution_options(yield_per=REBUILD_BATCH_SIZE))
        for rows in result.partitions():
            publish_rows(session, state, [row for row in rows if row.get_collection()])
