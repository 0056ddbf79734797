"""A valid payload for each mutation type. Each function first creates the rows that it names."""

from finegram.sync.commands import COMMANDS
from tests.support import api, builders
from tests.support.api import generate_id
from tests.support.builders import build_batch, build_reference, create_item


def build_dispatch(owner):
    return builders.build_dispatch(owner, builders.create_branch(owner), create_item(owner))


def build_arrival(owner):
    dispatch = owner.apply_mutation("dispatch_items", build_dispatch(owner))
    return {"itemIds": dispatch["itemIds"], "branchId": dispatch["toBranchId"]}


def build_item_batch(owner):
    return build_batch(create_item(owner))


def build_lot_change(owner):
    return builders.build_lot_change(builders.receive_lot(owner), "1")


def build_new_item(owner):
    stone = {"type": "Zircon", "carat": "2.5", "count": 5, "value": "100"}
    return builders.build_item(owner, stones=[stone], photoIds=[generate_id()])


def build_invoice(owner):
    payments = [builders.build_payment("100")]
    return builders.build_invoice(owner, exchange=builders.EXCHANGE, payments=payments)


def build_receipt(owner):
    line = builders.build_purchase_line(kind="item", category="Rings")
    order = builders.create_approved_order(owner, lines=[line])
    return builders.build_receipt(order, "1", [builders.build_new_item()])


def build_draft_reference(owner):
    return build_reference(builders.create_purchase_order(owner))


def open_invoice_case(owner, items=None, **overrides):
    invoice = builders.build_invoice(owner, items, **overrides)
    return {"caseId": builders.open_review_case(owner, "post_invoice", invoice)["id"]}


def build_item_assignment(owner):
    case = open_invoice_case(owner, [builders.build_item(owner)])
    return case | {"itemId": create_item(owner)["id"]}


def build_customer_assignment(owner):
    case = open_invoice_case(owner, customerId=generate_id())
    return case | {"customerId": builders.create_customer(owner)["id"]}


def build_review_refund(owner):
    invoice = builders.post_invoice(owner, payments=[builders.build_payment("100")])
    case = builders.open_review_case(owner, "void_invoice", builders.build_void(invoice))
    return {"caseId": case["id"], "paymentId": generate_id(), "method": "cash"}


SAMPLE_BUILDERS = {
    "update_business": lambda owner: {"name": "Renamed"},
    "create_branch": lambda owner: {"id": generate_id(), "name": generate_id()},
    "update_branch": lambda owner: {"id": builders.create_branch(owner), "active": False},
    "set_reorder_level": lambda owner: {"branchId": owner.branch_id, "category": "A", "level": 5},
    "invite_member": lambda owner: {
        "id": generate_id(),
        "email": api.generate_email(),
        "role": "sales",
    },
    "update_member": lambda owner: {"id": api.invite_member(owner, "sales")["id"], "role": "stock"},
    "remove_member": lambda owner: build_reference(api.invite_member(owner, "sales")),
    "leave_business": lambda owner: {},
    "create_metal_rates": lambda owner: api.build_rates({750: "4900"}),
    "create_item": build_new_item,
    "update_item": lambda owner: {"id": create_item(owner)["id"], "grossWt": "9"},
    "delete_item": lambda owner: build_reference(create_item(owner)),
    "dispatch_items": build_dispatch,
    "receive_transfer": build_arrival,
    "cancel_transfer": lambda owner: {"itemIds": build_arrival(owner)["itemIds"]},
    "mark_items_damaged": build_item_batch,
    "mark_items_missing": build_item_batch,
    "restore_items": lambda owner: owner.apply_mutation(
        "mark_items_damaged", build_item_batch(owner)
    ),
    "receive_lot": builders.build_lot_receipt,
    "issue_lot": build_lot_change,
    "transfer_lot": lambda owner: (
        build_lot_change(owner) | {"toBranchId": builders.create_branch(owner)}
    ),
    "correct_lot": build_lot_change,
    "update_lot": lambda owner: {"id": builders.receive_lot(owner)["id"], "reorderLevel": "5"},
    "finish_count": lambda owner: builders.build_count(
        owner, create_item(owner), unknownCodes=["X"]
    ),
    "create_customer": lambda owner: builders.build_contact(),
    "update_customer": lambda owner: builders.create_customer(owner) | {"phone": "1"},
    "delete_customer": lambda owner: build_reference(builders.create_customer(owner)),
    "save_order": lambda owner: builders.build_order(owner, [create_item(owner)]),
    "cancel_order": lambda owner: {
        "saleId": builders.save_order(owner, [create_item(owner)])["id"]
    },
    "post_invoice": build_invoice,
    "record_payment": lambda owner: builders.build_payment(
        "100", saleId=builders.post_invoice(owner)["id"]
    ),
    "void_invoice": lambda owner: builders.build_void(
        owner.apply_mutation("post_invoice", build_invoice(owner)), "100"
    ),
    "accept_review_case": lambda owner: open_invoice_case(owner, rate="5000"),
    "assign_review_item": build_item_assignment,
    "assign_review_customer": build_customer_assignment,
    "record_review_refund": build_review_refund,
    "create_vendor": lambda owner: builders.build_contact(),
    "update_vendor": lambda owner: builders.create_vendor(owner) | {"phone": "1"},
    "delete_vendor": lambda owner: build_reference(builders.create_vendor(owner)),
    "create_purchase_order": builders.build_purchase_order,
    "update_purchase_order": lambda owner: (
        build_draft_reference(owner) | {"lines": [builders.build_purchase_line()]}
    ),
    "delete_purchase_order": build_draft_reference,
    "approve_purchase_order": build_draft_reference,
    "cancel_purchase_order": build_draft_reference,
    "close_purchase_order": lambda owner: build_reference(
        builders.create_received_order(owner, "20")
    ),
    "receive_goods": build_receipt,
    "record_vendor_payment": lambda owner: builders.build_payment(
        "100", purchaseOrderId=builders.create_received_order(owner, "20")["id"]
    ),
}


def populate_business(owner):
    """Apply one mutation of every type that keeps `owner` signed in."""
    for mutation_type in COMMANDS:
        if mutation_type != "leave_business":
            owner.apply_mutation(mutation_type, SAMPLE_BUILDERS[mutation_type](owner))
    return owner
