from typing import Literal
from uuid import UUID

from finegram.core.schemas import Input, PaymentMethod, SyncedRow, Timestamp

ReviewKind = Literal[
    "item_unavailable", "price_changed", "customer_unknown", "refund_mismatch", "write_rejected"
]
Resolution = Literal["accepted", "item_assigned", "customer_assigned", "refund_recorded", "voided"]


class AcceptReviewCase(Input):
    case_id: UUID


class AssignReviewItem(Input):
    case_id: UUID
    item_id: UUID


class AssignReviewCustomer(Input):
    case_id: UUID
    customer_id: UUID


class RecordReviewRefund(Input):
    case_id: UUID
    payment_id: UUID
    method: PaymentMethod


class ReviewCase(SyncedRow):
    kind: ReviewKind
    message: str
    sale_id: UUID | None
    item_id: UUID | None
    mutation_json: str | None
    member_id: UUID
    member_name: str
    at: Timestamp
    resolution: Resolution | None
    closed_at: Timestamp | None
