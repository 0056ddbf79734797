"""Business settings whose rules span several features."""

from finegram.auth.mail import queue_invitation
from finegram.businesses import schemas
from finegram.businesses.context import WriteContext
from finegram.businesses.members import create_invited_member
from finegram.businesses.models import Branch
from finegram.businesses.service import require_unused_branch_name
from finegram.core.errors import DomainError
from finegram.purchasing.models import VendorPayment
from finegram.sales.models import Sale
from finegram.stock.models import Item, RawLot


def update_business(context: WriteContext, payload: schemas.UpdateBusiness) -> None:
    business = context.business
    changes_currency = (
        "currency" in payload.model_fields_set and payload.currency != business.currency
    )
    if changes_currency and (context.has_row(Sale) or context.has_row(VendorPayment)):
        message = "The currency can't change after the first sale or vendor payment."
        raise DomainError("currency_locked", message)
    business.apply_update(payload)
    if business.rounding_step is not None:
        context.require_money(business.rounding_step)


def require_deactivatable(context: WriteContext, branch: Branch) -> None:
    holds_items = context.has_row(
        Item,
        (Item.branch_id == branch.id) | (Item.to_branch_id == branch.id),
        Item.status.not_in(("sold", "missing")),
        Item.deleted_at.is_(None),
    )
    holds_lots = context.has_row(RawLot, RawLot.branch_id == branch.id, RawLot.weight_on_hand > 0)
    if holds_items or holds_lots:
        message = f"{branch.name} still holds stock. Transfer it to another branch first."
        raise DomainError("branch_holds_stock", message)
    if not context.has_row(Branch, Branch.id != branch.id, Branch.active.is_(True)):
        raise DomainError("last_branch", "A business needs at least one active branch.")


def update_branch(context: WriteContext, payload: schemas.UpdateBranch) -> None:
    branch = context.require_row(Branch, payload.id)
    if "name" in payload.model_fields_set:
        require_unused_branch_name(context, branch.id, payload.name)
    if "active" in payload.model_fields_set and not payload.active:
        require_deactivatable(context, branch)
    branch.apply_update(payload)


def invite_member(context: WriteContext, payload: schemas.InviteMember) -> None:
    create_invited_member(context, payload)
    queue_invitation(context.session, payload.email, context.business.name)
