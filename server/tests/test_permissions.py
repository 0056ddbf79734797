"""Every mutation type and every route, for each role and for a member of another business."""

import pytest
from fastapi.routing import iter_route_contexts

from finegram.sync.commands import COMMANDS
from tests.support import api, builders
from tests.support.api import add_member, build_mutation, get_error
from tests.support.samples import SAMPLE_BUILDERS

OWNER = {"owner"}
SALES = {"owner", "sales"}
STOCK = {"owner", "stock"}
EVERYONE = {"owner", "sales", "stock"}

MUTATION_TYPES_BY_ROLES = [
    (EVERYONE, "leave_business"),
    (
        OWNER,
        """update_business create_branch update_branch set_reorder_level invite_member
        update_member remove_member create_metal_rates delete_item mark_items_missing correct_lot
        void_invoice accept_review_case assign_review_item assign_review_customer
        record_review_refund approve_purchase_order cancel_purchase_order close_purchase_order
        record_vendor_payment""",
    ),
    (
        SALES,
        """create_customer update_customer delete_customer save_order cancel_order post_invoice
        record_payment""",
    ),
    (
        STOCK,
        """create_item update_item dispatch_items receive_transfer cancel_transfer
        mark_items_damaged restore_items receive_lot issue_lot transfer_lot update_lot finish_count
        create_vendor update_vendor delete_vendor create_purchase_order update_purchase_order
        delete_purchase_order receive_goods""",
    ),
]
ROLES_BY_MUTATION_TYPE = {
    name: roles for roles, names in MUTATION_TYPES_BY_ROLES for name in names.split()
}
# These name no existing row, so another business can apply the same payload to itself.
SELF_CONTAINED_TYPES = {
    "update_business",
    "create_branch",
    "invite_member",
    "create_metal_rates",
    "create_customer",
    "create_vendor",
}

ROLES_BY_ROUTE = {
    "GET /sync": EVERYONE,
    "POST /sync": EVERYONE,
    "GET /auth/membership": EVERYONE,
    "GET /history/sales": SALES,
    "GET /history/items": EVERYONE,
    "GET /history/lot-movements": EVERYONE,
    "GET /history/counts": STOCK,
    "GET /history/rates": EVERYONE,
    "GET /history/purchase-orders": STOCK,
    "POST /photos": STOCK,
    "GET /photos/{photo_id}": EVERYONE,
}
SESSION_ROUTES = {"POST /auth/sign-out", "POST /businesses"}
PUBLIC_ROUTES = {"POST /auth/start", "POST /auth/verify", "GET /health"}
DOCUMENTATION_ROUTES = {"GET /openapi.json", "GET /docs", "GET /docs/oauth2-redirect"}
SOCKET_ROUTES = {"WEBSOCKET /sync/live"}


def create_staff(owner):
    return {
        "sales": add_member(owner, "sales"),
        "stock": add_member(owner, "stock"),
        "owner": owner,
    }


def send_route_request(user, route, photo_id=None, lot_id=None):
    method, path = route.format(photo_id=photo_id or api.generate_id()).split()
    if route == "POST /photos":
        return builders.upload_photo(user, builders.encode_image())
    bodies = {"POST /sync": {"mutations": []}, "POST /businesses": api.BUSINESS_SETUP}
    query = {"lotId": lot_id or api.generate_id()}
    return user.send_request(method, path, params=query, json=bodies.get(route))


def create_route_subjects(owner):
    """Create a row for every route to return."""
    for mutation_type in ("post_invoice", "finish_count", "create_purchase_order"):
        owner.apply_mutation(mutation_type, SAMPLE_BUILDERS[mutation_type](owner))
    photo_id = builders.upload_photo(owner, builders.encode_image()).json()["id"]
    return {"photo_id": photo_id, "lot_id": owner.get_rows("rawLots")[0]["id"]}


def test_every_mutation_type_has_an_entry():
    assert set(COMMANDS) == set(ROLES_BY_MUTATION_TYPE) == set(SAMPLE_BUILDERS)


def test_every_route_has_an_entry(server):
    routes = {
        f"{method} {route.path}"
        for route in iter_route_contexts(server.app.routes)
        for method in (route.methods or {"WEBSOCKET"}) - {"HEAD"}
    }

    other_routes = SESSION_ROUTES | PUBLIC_ROUTES | DOCUMENTATION_ROUTES | SOCKET_ROUTES
    assert routes == set(ROLES_BY_ROUTE) | other_routes


@pytest.mark.parametrize("mutation_type", sorted(set(COMMANDS) - {"leave_business"}))
def test_mutation_succeeds_only_for_its_roles_in_its_own_business(server, owner, mutation_type):
    build_payload = SAMPLE_BUILDERS[mutation_type]
    foreign_payload = build_payload(owner)
    cursor = owner.pull_page()["cursor"]

    foreign_result = api.create_trading_business(server).send_mutation(
        mutation_type, foreign_payload
    )

    assert foreign_result["code"] == (
        None if mutation_type in SELF_CONTAINED_TYPES else "not_found"
    )
    assert owner.pull_page(cursor)["cursor"] == cursor
    for role, user in create_staff(owner).items():
        is_allowed = role in ROLES_BY_MUTATION_TYPE[mutation_type]
        payload = build_payload(owner) if is_allowed else foreign_payload
        result = user.send_mutation(mutation_type, payload)
        assert (role, result["code"]) == (role, None if is_allowed else "permission_denied")


@pytest.mark.parametrize("role", sorted(EVERYONE))
def test_every_role_can_leave_the_business(owner, role):
    member = add_member(owner, role)

    member.post_mutations(build_mutation("leave_business", {}))

    assert owner.get_row("members", member.member_id)["status"] == "removed"


def test_each_route_answers_only_its_roles(owner):
    subjects = create_route_subjects(owner)

    for role, user in create_staff(owner).items():
        statuses = {
            route: send_route_request(user, route, **subjects).status_code
            for route in ROLES_BY_ROUTE
        }

        assert statuses == {
            route: 200 if role in roles else 403 for route, roles in ROLES_BY_ROUTE.items()
        }


def test_no_route_returns_a_row_of_another_business(server, owner):
    subjects = create_route_subjects(owner)
    row_ids = [row["id"] for rows in owner.download_changes().values() for row in rows]
    other_owner = api.create_business(server)

    responses = {
        route: send_route_request(other_owner, route, **subjects) for route in ROLES_BY_ROUTE
    }

    assert get_error(responses.pop("GET /photos/{photo_id}")) == (404, "not_found")
    for route, response in responses.items():
        leaked_ids = [row_id for row_id in row_ids if row_id in response.text]
        assert (route, response.status_code, leaked_ids) == (route, 200, [])


def test_every_member_route_refuses_a_removed_member(owner):
    member = add_member(owner, "owner")
    owner.apply_mutation("remove_member", {"id": member.member_id})

    routes = [*ROLES_BY_ROUTE, "POST /businesses"]
    errors = {get_error(send_route_request(member, route)) for route in routes}

    assert errors == {(403, "member_removed")}


def test_every_member_route_refuses_a_user_without_a_business(server):
    user = api.sign_in(server)

    errors = {get_error(send_route_request(user, route)) for route in ROLES_BY_ROUTE}

    assert errors == {(403, "no_business")}


def test_every_private_route_refuses_an_invalid_token(server):
    user = api.ApiUser(server, api.generate_email(), "not-a-token")

    errors = {
        get_error(send_route_request(user, route)) for route in [*ROLES_BY_ROUTE, *SESSION_ROUTES]
    }

    assert errors == {(401, "unauthenticated")}
