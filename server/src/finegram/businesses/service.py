"""Business setup and branches."""

from uuid import UUID, uuid4

from sqlalchemy import func
from sqlalchemy.orm import Session

from finegram.businesses import schemas
from finegram.businesses.context import WriteContext
from finegram.businesses.members import derive_member_name
from finegram.businesses.models import Branch, Business, Member
from finegram.core.changes import publish_changes
from finegram.core.clock import get_current_time
from finegram.core.errors import DomainError
from finegram.core.models import SyncState
from finegram.core.numbering import allocate_number

MAX_REORDER_LEVELS = 500


def create_business(
    session: Session, setup: schemas.BusinessSetup, user_id: UUID, email: str
) -> Member:
    """Create the business, its first branch and its owner, and return the owner."""
    business_id = uuid4()
    now = get_current_time()
    state = SyncState(business_id=business_id, version=0, epoch=uuid4())
    business = Business(
        business_id=business_id,
        id=business_id,
        created_at=now,
        **setup.model_dump(exclude={"branch_name"}),
    )
    owner = Member(
        business_id=business_id,
        email=email,
        name=derive_member_name(email),
        user_id=user_id,
        role="owner",
        status="active",
        created_at=now,
    )
    session.add_all([state, business, owner])
    add_branch(session, business_id, uuid4(), setup.branch_name)
    publish_changes(session, state)
    return owner


def add_branch(session: Session, business_id: UUID, branch_id: UUID, name: str) -> None:
    code = allocate_number(session, business_id, "BR", width=1)
    session.add(
        Branch(
            business_id=business_id,
            id=branch_id,
            name=name,
            code=code,
            active=True,
            reorder_levels={},
        )
    )


def require_unused_branch_name(context: WriteContext, branch_id: UUID, name: str) -> None:
    if context.has_row(Branch, Branch.id != branch_id, func.lower(Branch.name) == func.lower(name)):
        raise DomainError("duplicate_branch_name", f"There is already a branch called {name}.")


def create_branch(context: WriteContext, payload: schemas.CreateBranch) -> None:
    require_unused_branch_name(context, payload.id, payload.name)
    add_branch(context.session, context.business.id, payload.id, payload.name)


def set_reorder_level(context: WriteContext, payload: schemas.SetReorderLevel) -> None:
    branch = context.require_row(Branch, payload.branch_id)
    levels = {**branch.reorder_levels, payload.category: payload.level}
    if len(levels) > MAX_REORDER_LEVELS:
        message = f"A branch can have at most {MAX_REORDER_LEVELS} reorder levels."
        raise DomainError("limit_exceeded", message)
    branch.reorder_levels = levels
