from functools import partial

from fastapi import APIRouter, BackgroundTasks, Response

from finegram.auth.mail import deliver_due_mails
from finegram.auth.sessions import SessionId, authorize_session, load_principal
from finegram.businesses.roles import ALL_ROLES
from finegram.core.dependencies import ResourcesDependency
from finegram.core.errors import MemberRemovedError
from finegram.sync.cursor import CursorText
from finegram.sync.live import notify_business
from finegram.sync.mutations import PushRequest
from finegram.sync.pull import pull_changes
from finegram.sync.push import push_mutations
from finegram.sync.schemas import PullResponse, PushResponse

router = APIRouter(tags=["sync"])

STAFF_REMOVAL_TYPES = {"remove_member", "leave_business"}


@router.get("/sync", response_model=PullResponse)
def pull_page(
    session_id: SessionId, resources: ResourcesDependency, since: CursorText | None = None
) -> Response:
    with resources.session_factory.begin() as session:
        page = pull_changes(session, authorize_session(session, session_id, ALL_ROLES), since)
    return Response(page.serialize(), media_type="application/json")


@router.post("/sync", response_model=PushResponse)
def push_batch(
    body: PushRequest,
    session_id: SessionId,
    resources: ResourcesDependency,
    background_tasks: BackgroundTasks,
) -> Response:
    """A removed member's mutations are logged and opened for review before the 403."""
    with resources.session_factory.begin() as session:
        principal = load_principal(session, session_id)
        results = push_mutations(session, principal, body.mutations)
        is_active = principal.member.status == "active"
        page = pull_changes(session, principal, body.since) if is_active else None

    mutation_types = {mutation.type for mutation in body.mutations}
    notify = partial(
        notify_business,
        resources.session_factory,
        principal.member.business_id,
        is_staff_changed=not mutation_types.isdisjoint(STAFF_REMOVAL_TYPES),
    )
    if page is None:
        notify()
        raise MemberRemovedError
    background_tasks.add_task(notify)
    if "invite_member" in mutation_types:
        background_tasks.add_task(deliver_due_mails, resources)
    return Response(page.serialize(results), media_type="application/json")
