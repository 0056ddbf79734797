"""Raw lots. A lot's id derives from what it holds, so offline clients name the same lot."""

from decimal import Decimal
from typing import Protocol
from uuid import UUID, uuid5

from finegram.businesses.context import WriteContext
from finegram.core.decimals import ZERO
from finegram.core.errors import DomainError
from finegram.core.schemas import Metal
from finegram.stock import ledger, schemas
from finegram.stock.models import RawLot

LOT_NAMESPACE = UUID("7b1e6c52-3f0a-4d8e-9a47-c5d2f81b0e63")


class LotContents(Protocol):
    @property
    def metal(self) -> Metal | None: ...
    @property
    def purity(self) -> int | None: ...
    @property
    def description(self) -> str: ...


def derive_lot_id(branch_id: UUID, kind: schemas.LotKind, contents: LotContents) -> UUID:
    parts = (branch_id, kind, contents.metal or "", contents.purity or "", contents.description)
    return uuid5(LOT_NAMESPACE, "|".join(map(str, parts)).lower())


def get_or_create_lot(
    context: WriteContext, branch_id: UUID, kind: schemas.LotKind, contents: LotContents
) -> RawLot:
    lot_id = derive_lot_id(branch_id, kind, contents)
    lot = context.find_row(RawLot, lot_id)
    if lot is None:
        lot = RawLot(
            business_id=context.business.id,
            id=lot_id,
            branch_id=branch_id,
            kind=kind,
            metal=contents.metal,
            purity=contents.purity,
            description=contents.description,
            weight_on_hand=Decimal("0.000"),
            cost_per_unit=ZERO,
            movement_count=0,
        )
        context.session.add(lot)
        # The lot must be inserted before the movement that references it.
        context.session.flush()
    return lot


def receive_lot(context: WriteContext, payload: schemas.ReceiveLot) -> None:
    context.require_active_branch(payload.branch_id)
    lot = get_or_create_lot(context, payload.branch_id, payload.kind, payload)
    ledger.move_lot(
        context,
        lot,
        "receive",
        "opening",
        payload.qty,
        unit_cost=payload.unit_cost,
        note=payload.note,
    )


def issue_lot(context: WriteContext, payload: schemas.IssueLot) -> None:
    lot = context.require_row(RawLot, payload.lot_id)
    ledger.move_lot(context, lot, "adjust", "issue", -payload.qty, note=payload.note)


def transfer_lot(context: WriteContext, payload: schemas.TransferLot) -> None:
    source = context.require_row(RawLot, payload.lot_id)
    if source.branch_id == payload.to_branch_id:
        raise DomainError("same_branch", "Choose a different branch to send to.")
    context.require_active_branch(payload.to_branch_id)
    destination = get_or_create_lot(context, payload.to_branch_id, source.kind, source)
    ledger.move_lot(
        context,
        source,
        "transfer",
        "dispatch",
        -payload.qty,
        other_branch_id=destination.branch_id,
        note=payload.note,
    )
    ledger.move_lot(
        context,
        destination,
        "transfer",
        "arrival",
        payload.qty,
        unit_cost=source.cost_per_unit,
        other_branch_id=source.branch_id,
        note=payload.note,
    )


def correct_lot(context: WriteContext, payload: schemas.CorrectLot) -> None:
    if payload.qty == 0:
        raise DomainError("invalid_quantity", "That is already the quantity on hand.")
    lot = context.require_row(RawLot, payload.lot_id)
    ledger.move_lot(context, lot, "adjust", "correction", payload.qty, note=payload.note)


def update_lot(context: WriteContext, payload: schemas.UpdateLot) -> None:
    context.require_row(RawLot, payload.id).apply_update(payload)
