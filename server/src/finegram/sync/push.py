"""Push. Each mutation runs in its own savepoint, and its result is stored with its effect."""

import logging
from dataclasses import replace

from psycopg.errors import UniqueViolation
from sqlalchemy import bindparam, select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from finegram.auth.sessions import Principal
from finegram.businesses.context import WriteContext
from finegram.businesses.models import Business, Member
from finegram.core.changes import discard_changes, lock_business, publish_changes
from finegram.core.clock import get_current_time
from finegram.core.database import TRANSIENT_ERRORS
from finegram.core.errors import DomainError, MemberRemovedError, PermissionDeniedError
from finegram.core.models import SyncState
from finegram.reviews.service import Discrepancy, open_case
from finegram.sync.commands import COMMANDS
from finegram.sync.models import MutationRecord
from finegram.sync.mutations import ReceivedMutation
from finegram.sync.schemas import MutationResult, ResultStatus

logger = logging.getLogger(__name__)

Outcome = tuple[ResultStatus, str | None, str | None]

# The member's role or status may have changed while the request waited for the business lock.
RELOAD_BUSINESS_AND_MEMBER = (
    select(Business, Member)
    .join(Member, Member.business_id == Business.business_id)
    .where(Business.business_id == bindparam("business_id"), Member.id == bindparam("member_id"))
    .execution_options(populate_existing=True)
)
SELECT_RECORDS = select(MutationRecord).where(
    MutationRecord.business_id == bindparam("business_id"),
    MutationRecord.id.in_(bindparam("mutation_ids")),
)


def run_handler(context: WriteContext, state: SyncState, received: ReceivedMutation) -> None:
    command = COMMANDS.get(received.type)
    if context.member.status != "active":
        refusal: DomainError | None = MemberRemovedError()
    elif command is not None and context.member.role not in command.roles:
        refusal = PermissionDeniedError()
    else:
        refusal = None
    try:
        mutation = received.validate_body()
    except DomainError as error:
        raise refusal or error from None
    context.client_time = mutation.occurred_at
    context.lat, context.lng = mutation.lat, mutation.lng
    if refusal is not None:
        raise refusal
    with context.session.begin_nested():
        COMMANDS[mutation.type].handler(context, mutation.payload)
        publish_changes(context.session, state)


def convert_to_refusal(error: Exception, received: ReceivedMutation) -> DomainError:
    if isinstance(error, DomainError):
        return error
    if isinstance(error, IntegrityError) and isinstance(error.orig, UniqueViolation):
        return DomainError("duplicate_id", "This record has already been saved.")
    # Failing the request instead would block the client's outbox behind this mutation for good.
    logger.error("mutation %s raised an unexpected error", received.id, exc_info=error)
    return DomainError("internal_error", "The server couldn't save this.")


def open_rejection_case(
    context: WriteContext, state: SyncState, received: ReceivedMutation, refusal: DomainError
) -> None:
    command = COMMANDS.get(received.type)
    if command is None or command.review_label is None:
        return
    reasons = {
        "member_removed": f"{context.member.name} had been removed from the staff.",
        "permission_denied": f"{context.member.name}'s role doesn't allow it.",
    }
    message = f"{command.review_label} was not saved. {reasons.get(refusal.code, refusal.message)}"
    open_case(
        context, Discrepancy("write_rejected", message, mutation_json=received.serialize_body())
    )
    publish_changes(context.session, state)


def apply_mutation(context: WriteContext, state: SyncState, received: ReceivedMutation) -> Outcome:
    try:
        run_handler(context, state, received)
    except TRANSIENT_ERRORS:
        raise
    except Exception as error:
        refusal = convert_to_refusal(error, received)
        discard_changes(context.session)
        open_rejection_case(context, state, received, refusal)
        return "rejected", refusal.code, refusal.message
    if context.conflicts:
        return "conflict", *context.conflicts[0]
    return "ok", None, None


def replay_result(record: MutationRecord, received: ReceivedMutation) -> MutationResult:
    if record.mutation_json == received.serialize_body():
        return MutationResult.model_validate(record)
    return MutationResult(
        id=received.id,
        status="rejected",
        code="mutation_id_reused",
        message="A different change was already saved under this reference.",
        version=record.version,
    )


def push_mutations(
    session: Session, principal: Principal, mutations: list[ReceivedMutation]
) -> list[MutationResult]:
    member = principal.member
    state = lock_business(session, member.business_id)
    parameters = {
        "business_id": member.business_id,
        "member_id": member.id,
        "mutation_ids": [received.id for received in mutations],
    }
    business = session.scalars(RELOAD_BUSINESS_AND_MEMBER, parameters).one()
    now = get_current_time()
    push_context = WriteContext(session, business, member, server_time=now, client_time=now)
    records = {record.id: record for record in session.scalars(SELECT_RECORDS, parameters)}

    results = []
    for received in mutations:
        if received.id not in records:
            context = replace(push_context, conflicts=[])
            status, code, message = apply_mutation(context, state, received)
            records[received.id] = MutationRecord(
                business_id=business.id,
                id=received.id,
                member_id=member.id,
                mutation_json=received.serialize_body(),
                status=status,
                code=code,
                message=message,
                version=state.version,
                received_at=now,
            )
            results.append(MutationResult.model_validate(records[received.id]))
        else:
            results.append(replay_result(records[received.id], received))
    session.add_all(records.values())
    session.flush()
    return results
