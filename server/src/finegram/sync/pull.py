"""Pull. A page is one statement, so one snapshot, and its documents are sent as stored."""

from dataclasses import dataclass, replace
from datetime import timedelta
from functools import cache
from typing import Any
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, Select, bindparam, func, select
from sqlalchemy.orm import Session

from finegram.auth.sessions import Principal
from finegram.businesses.models import Member
from finegram.core.clock import get_current_time
from finegram.core.models import SyncDocument
from finegram.core.schemas import Role
from finegram.sync.cursor import Cursor
from finegram.sync.schemas import MutationResult, PageHeader
from finegram.sync.visibility import (
    READERS_BY_MODEL,
    build_document_column,
    get_readable_collections,
)

PAGE_SIZE = 2000
WORKING_SET_PERIOD = timedelta(days=90)
RESULT_LIST = TypeAdapter(list[MutationResult])


@dataclass(frozen=True)
class Page:
    header: PageHeader
    documents_by_collection: dict[str, list[str]]

    def serialize(self, results: list[MutationResult] | None = None) -> str:
        """Return a `PullResponse`, or a `PushResponse` if there are `results`, as JSON."""
        changes = ",".join(
            f'"{collection}":[{",".join(documents)}]'
            for collection, documents in self.documents_by_collection.items()
        )
        members = [f'"changes":{{{changes}}}', self.header.model_dump_json()[1:-1]]
        if results is not None:
            members.append(f'"results":{RESULT_LIST.dump_json(results).decode()}')
        return f"{{{','.join(members)}}}"


def build_page_conditions(role: Role) -> list[ColumnElement[bool]]:
    is_own_member = (SyncDocument.collection == Member.collection) & (
        SyncDocument.id == bindparam("member_id")
    )
    is_in_working_set = SyncDocument.document.is_not(None) & (
        SyncDocument.closed_at.is_(None) | (SyncDocument.closed_at >= bindparam("closed_after"))
    )
    return [
        SyncDocument.business_id == bindparam("business_id"),
        SyncDocument.version > bindparam("version"),
        SyncDocument.collection.in_(get_readable_collections(role)) | is_own_member,
        (SyncDocument.version > bindparam("download_version")) | is_in_working_set,
    ]


@cache
def build_page_statement(role: Role) -> Select[*tuple[Any, ...]]:
    columns = (SyncDocument.collection, SyncDocument.id, SyncDocument.version)
    return (
        select(*columns, build_document_column(role))
        .where(*build_page_conditions(role))
        .order_by(SyncDocument.version)
        .limit(bindparam("page_size"))
    )


def resolve_cursor(principal: Principal, since: str | None) -> tuple[Cursor, bool]:
    """Return where to read from, and whether the client must rebuild its replica."""
    state = principal.sync_state
    start = Cursor(state.epoch.hex, principal.member.role, 0, state.version)
    if since is None:
        return start, False
    cursor = Cursor.parse_text(since)
    is_current = (cursor.epoch, cursor.role) == (start.epoch, start.role)
    if is_current and max(cursor.version, cursor.download_version) <= state.version:
        return cursor, False
    return start, True


def pull_changes(session: Session, principal: Principal, since: str | None) -> Page:
    member, latest_version = principal.member, principal.sync_state.version
    cursor, requires_reset = resolve_cursor(principal, since)
    now = get_current_time()
    parameters = {
        "business_id": member.business_id,
        "member_id": member.id,
        "version": cursor.version,
        "download_version": cursor.download_version,
        "closed_after": now - WORKING_SET_PERIOD,
        "page_size": PAGE_SIZE,
    }
    has_changes = cursor.version < latest_version
    statement = build_page_statement(member.role)
    rows = session.connection().execute(statement, parameters).all() if has_changes else []

    documents: dict[str, list[str]] = {model.collection: [] for model in READERS_BY_MODEL}
    deleted_ids: dict[str, list[UUID]] = {}
    for collection, row_id, _, document in rows:
        if document is None:
            deleted_ids.setdefault(collection, []).append(row_id)
        else:
            documents[collection].append(document)

    has_more = len(rows) == PAGE_SIZE
    last_version = rows[-1].version if rows else 0
    next_version = last_version if has_more else max(last_version, latest_version)
    row_count = None
    if has_more and cursor.version == 0:
        count = select(func.count()).where(*build_page_conditions(member.role))
        row_count = session.scalar(count, parameters)
    header = PageHeader(
        deleted_ids=deleted_ids,
        cursor=replace(cursor, version=next_version).format_text(),
        has_more=has_more,
        requires_reset=requires_reset,
        row_count=row_count,
        role=member.role,
        server_time=now,
    )
    return Page(header, documents)
