import pytest

from tests.support import api
from tests.support.api import add_member, generate_id, get_error, get_outcome, invite_member


def test_invitation_is_mailed_and_takes_effect_at_sign_in(server, owner):
    invitation = invite_member(owner, "stock")

    member = api.sign_in(server, invitation["email"].upper())

    assert "Test business" in server.mailer.get_mails(invitation["email"])[0].body
    assert member.get_json("/auth/membership")["role"] == "stock"
    assert owner.get_row("members", invitation["id"])["status"] == "active"


def test_inviting_a_member_of_another_business_reveals_and_changes_nothing(server, owner):
    other_owner = api.create_business(server)

    invitation = invite_member(owner, "sales", other_owner.email)

    assert api.sign_in(server, other_owner.email).business_id == other_owner.business_id
    assert owner.get_row("members", invitation["id"])["status"] == "invited"


def test_address_cannot_be_on_the_staff_list_twice(owner):
    payload = {"id": generate_id(), "email": owner.email.upper(), "role": "sales"}

    result = owner.send_mutation("invite_member", payload)

    assert get_outcome(result) == ("rejected", "duplicate_member")


def test_withdrawn_invitation_has_no_effect(server, owner):
    invitation = invite_member(owner, "sales")

    owner.apply_mutation("remove_member", {"id": invitation["id"]})

    assert api.sign_in(server, invitation["email"]).business_id is None


def test_role_change_applies_to_the_existing_token(owner):
    member = add_member(owner, "sales")

    owner.apply_mutation("update_member", {"id": member.member_id, "role": "stock"})

    assert get_error(member.send_request("GET", "/history/sales")) == (403, "permission_denied")


def test_removed_members_token_never_gains_a_later_membership(server, owner):
    member = add_member(owner, "sales")
    owner.apply_mutation("remove_member", {"id": member.member_id})
    invite_member(owner, "stock", member.email)

    returning_member = api.sign_in(server, member.email)

    assert returning_member.pull_page()["role"] == "stock"
    assert get_error(member.send_request("GET", "/sync")) == (403, "member_removed")


def test_removed_member_can_set_up_a_business_after_signing_in_again(server, owner):
    member = add_member(owner, "sales")
    owner.apply_mutation("remove_member", {"id": member.member_id})

    user = api.sign_in(server, member.email)

    assert user.send_request("POST", "/businesses", json=api.BUSINESS_SETUP).status_code == 200


@pytest.mark.parametrize("mutation_type", ["leave_business", "remove_member", "update_member"])
def test_last_active_owner_cannot_leave_be_removed_or_be_demoted(owner, mutation_type):
    invite_member(owner, "owner")
    payloads = {
        "leave_business": {},
        "remove_member": {"id": owner.member_id},
        "update_member": {"id": owner.member_id, "role": "sales"},
    }

    result = owner.send_mutation(mutation_type, payloads[mutation_type])

    assert get_outcome(result) == ("rejected", "last_owner")


def test_owner_can_leave_when_another_owner_is_active(owner):
    second_owner = add_member(owner, "owner")

    response = owner.post_mutations(api.build_mutation("leave_business", {}))

    assert get_error(response) == (403, "member_removed")
    assert second_owner.get_row("members", owner.member_id)["status"] == "removed"


def test_demotion_applies_to_the_rest_of_its_batch(owner):
    add_member(owner, "owner")

    results = owner.push_mutations(
        api.build_mutation("update_member", {"id": owner.member_id, "role": "sales"}),
        api.build_mutation("update_business", {"name": "Renamed"}),
    )

    assert [result["code"] for result in results] == [None, "permission_denied"]
