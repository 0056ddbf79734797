from functools import partial

import pytest

from tests.support import api, builders
from tests.support.api import BUSINESS_SETUP, get_error, get_outcome, select_fields
from tests.support.concurrency import run_concurrently


def set_up_business(user, **overrides):
    return user.send_request("POST", "/businesses", json=BUSINESS_SETUP | overrides)


def test_acceptance_1_setup_creates_the_business_branch_and_owner_without_rates(server):
    user = api.sign_in(server)

    set_up_business(user)

    changes = user.download_changes()
    [business], [branch], [member] = select_fields(changes, "businesses", "branches", "members")
    assert select_fields(business, "taxRatePct", "taxBase") == ("3", "after_exchange")
    assert select_fields(branch, "name", "code", "active") == ("Main", "BR1", True)
    assert select_fields(member, "email", "role", "status") == (user.email, "owner", "active")
    assert changes["metalRates"] == []


@pytest.mark.parametrize(("currency", "scale"), [("JPY", 0), ("PKR", 2), ("IQD", 3)])
def test_currency_scale_is_the_iso_4217_exponent(server, currency, scale):
    response = set_up_business(api.sign_in(server), currency=currency)

    assert response.json()["business"]["currencyScale"] == scale


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("name", "  "),
        ("currency", "ZZZ"),
        ("taxRatePct", "100.5"),
        ("taxRatePct", 3),
        ("timeZone", "Asia/Nowhere"),
    ],
)
def test_invalid_setup_names_the_field_and_creates_nothing(server, field_name, value):
    user = api.sign_in(server)

    response = set_up_business(user, **{field_name: value})

    assert get_error(response) == (422, "invalid_input")
    assert response.json()["message"].startswith(f"body.{field_name}:")
    assert get_error(user.send_request("GET", "/auth/membership")) == (403, "no_business")


def test_repeated_setup_creates_one_business(server):
    user = api.sign_in(server)

    responses = run_concurrently([partial(set_up_business, user)] * 3)

    assert sorted(response.status_code for response in responses) == [200, 409, 409]
    assert user.get_json("/auth/membership")["role"] == "owner"


def test_update_changes_only_the_fields_sent(owner):
    owner.apply_mutation("update_business", {"address": "1 Test Street", "roundingStep": "1"})

    owner.apply_mutation("update_business", {"taxRatePct": "5", "roundingStep": None})

    [business] = owner.get_rows("businesses")
    fields = select_fields(business, "name", "address", "taxRatePct", "roundingStep")
    assert fields == ("Test business", "1 Test Street", "5", None)


@pytest.mark.parametrize(
    ("payload", "code"),
    [({"name": None}, "invalid_input"), ({"roundingStep": "0.001"}, "invalid_amount")],
)
def test_invalid_setting_is_rejected(owner, payload, code):
    assert get_outcome(owner.send_mutation("update_business", payload)) == ("rejected", code)


def test_currency_can_change_before_the_first_sale(owner):
    owner.apply_mutation("update_business", {"currency": "KWD"})

    assert owner.get_rows("businesses")[0]["currencyScale"] == 3


def test_currency_is_locked_after_the_first_sale(owner):
    builders.post_invoice(owner)

    result = owner.send_mutation("update_business", {"currency": "USD"})

    assert get_outcome(result) == ("rejected", "currency_locked")


def test_currency_is_locked_after_the_first_vendor_payment(owner):
    line = builders.build_purchase_line(unitCost="10.40")
    order = builders.create_received_order(owner, "1", lines=[line])
    payment = builders.build_payment("10.40", purchaseOrderId=order["id"])
    owner.apply_mutation("record_vendor_payment", payment)

    result = owner.send_mutation("update_business", {"currency": "JPY"})

    assert get_outcome(result) == ("rejected", "currency_locked")
