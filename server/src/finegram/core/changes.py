"""Row versions.

Every writer of synced rows holds the business lock, so versions commit in ascending order and a
cursor never skips a row. Each changed aggregate is serialized once, when it is written.
"""

from collections.abc import Iterable
from typing import Any
from uuid import UUID

from sqlalchemy import event, text
from sqlalchemy.orm import Session

from finegram.core.models import Deletable, SyncedModel, SyncState

# A textual statement, because SQLAlchemy recompiles `on_conflict_do_update` on every execution.
UPSERT_DOCUMENTS = text("""
    INSERT INTO sync_documents (business_id, id, collection, version, closed_at, document)
    VALUES (:business_id, :id, :collection, :version, :closed_at, CAST(:document AS jsonb))
    ON CONFLICT (business_id, id, collection) DO UPDATE
    SET version = excluded.version, closed_at = excluded.closed_at, document = excluded.document
""")


def lock_business(session: Session, business_id: UUID) -> SyncState:
    return session.get_one(SyncState, business_id, with_for_update=True, populate_existing=True)


@event.listens_for(Session, "before_flush")
def track_changed_rows(session: Session, *_: Any) -> None:
    changed_rows = session.info.setdefault("changed_rows", {})
    for row in (*session.new, *session.dirty):
        if isinstance(row, SyncedModel) and row.get_collection() is not None:
            changed_rows[row] = None


def discard_changes(session: Session) -> None:
    """Forget the in-memory state of a savepoint that was rolled back."""
    session.info.pop("changed_rows", None)
    session.expire_all()


def publish_changes(session: Session, state: SyncState) -> None:
    """Give each aggregate changed since the last call a new version and a new document."""
    session.flush()
    publish_rows(session, state, session.info.pop("changed_rows", {}))


def publish_rows(session: Session, state: SyncState, rows: Iterable[SyncedModel]) -> None:
    parameters = [
        build_document_parameters(row, version)
        for version, row in enumerate(rows, start=state.version + 1)
    ]
    if parameters:
        session.execute(UPSERT_DOCUMENTS, parameters)
        state.version += len(parameters)


def build_document_parameters(row: SyncedModel, version: int) -> dict[str, object]:
    is_deleted = isinstance(row, Deletable) and row.deleted_at is not None
    return {
        "business_id": row.business_id,
        "id": row.id,
        "collection": row.get_collection(),
        "version": version,
        "closed_at": getattr(row, "closed_at", None),
        "document": None if is_deleted else serialize_row(row, version),
    }


def serialize_row(row: SyncedModel, version: int) -> str:
    wire_row = row.row_schema.model_validate(row, by_alias=False, by_name=True)
    wire_row.version = version
    return wire_row.model_dump_json()
