"""Row versions.

Every writer of synced rows holds the business lock, so versions commit in ascending order and a
cursor never skips a row. Each changed aggregate is serialized once, when it is written.
"""

from collections.abc import Iterable
from typing import Any
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import bindparam, event, select, text
from sqlalchemy.orm import Session
from sqlalchemy.orm.attributes import set_committed_value

from finegram.core.models import Deletable, SyncedModel, SyncState
from finegram.core.schemas import SyncedRow

LOCK_SYNC_STATE = (
    select(SyncState)
    .where(SyncState.business_id == bindparam("business_id"))
    .with_for_update()
    .execution_options(populate_existing=True)
)

# A textual statement, because SQLAlchemy recompiles `on_conflict_do_update` on every execution.
UPSERT_DOCUMENTS = text("""
    WITH advanced AS (UPDATE sync_states SET version = :version WHERE business_id = :business_id)
    INSERT INTO sync_documents (business_id, id, collection, version, closed_at, document)
    SELECT :business_id, id, collection, version, closed_at, document
    FROM jsonb_to_recordset(CAST(:records AS jsonb))
        AS records (id uuid, collection text, version bigint, closed_at timestamptz, document jsonb)
    ON CONFLICT (business_id, id, collection) DO UPDATE
    SET version = excluded.version, closed_at = excluded.closed_at, document = excluded.document
""")


def lock_business(session: Session, business_id: UUID) -> SyncState:
    return session.scalars(LOCK_SYNC_STATE, {"business_id": business_id}).one()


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
    records = [
        build_document_record(row, version)
        for version, row in enumerate(rows, start=state.version + 1)
    ]
    if records:
        parameters = {
            "business_id": state.business_id,
            "version": state.version + len(records),
            "records": to_json(records).decode(),
        }
        session.connection().execute(UPSERT_DOCUMENTS, parameters)
        set_committed_value(state, "version", parameters["version"])


def build_document_record(row: SyncedModel, version: int) -> dict[str, object]:
    is_deleted = isinstance(row, Deletable) and row.deleted_at is not None
    return {
        "id": row.id,
        "collection": row.get_collection(),
        "version": version,
        "closed_at": getattr(row, "closed_at", None),
        "document": None if is_deleted else build_wire_row(row, version),
    }


def build_wire_row(row: SyncedModel, version: int) -> SyncedRow:
    wire_row = row.row_schema.model_validate(row, by_alias=False, by_name=True)
    wire_row.version = version
    return wire_row
