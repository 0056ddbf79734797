from datetime import UTC, datetime, timedelta

import pytest

from tests.support import api, builders
from tests.support.api import build_rates, format_current_time, get_outcome
from tests.support.builders import build_invoice, create_item


def test_new_rate_is_appended_after_the_earlier_ones(owner):
    owner.apply_mutation("create_metal_rates", build_rates({916: "6100"}))

    rates = [rate for rate in owner.get_rows("metalRates") if rate["purity"] == 916]

    assert [(rate["ratePerGram"], rate["sequence"]) for rate in rates] == [("6000", 1), ("6100", 3)]


def test_rate_date_is_the_date_in_the_business_time_zone(owner):
    payload = build_rates({750: "4900"})

    owner.apply_mutation("create_metal_rates", payload, occurredAt="2030-03-14T19:00:00Z")

    assert owner.get_rows("metalRates")[-1]["date"] == "2030-03-15"


def test_effective_time_is_clamped_to_the_server_clock(owner, clock):
    clock.move_to(datetime(2030, 3, 15, 7, tzinfo=UTC), tick=False)
    payload = build_rates({750: "4900"})

    owner.apply_mutation("create_metal_rates", payload, occurredAt="2031-01-01T00:00:00Z")

    assert owner.get_rows("metalRates")[-1]["effectiveAt"] == "2030-03-15T07:00:00.000Z"


@pytest.mark.parametrize("rate_by_purity", [{}, {916: "0"}, {1000: "6000"}])
def test_invalid_rates_are_rejected(owner, rate_by_purity):
    result = owner.send_mutation("create_metal_rates", build_rates(rate_by_purity))

    assert get_outcome(result) == ("rejected", "invalid_input")


@pytest.mark.parametrize(
    ("metal", "purity", "label"),
    [("gold", 750, "18K gold"), ("gold", 995, "995 gold"), ("silver", 916, "916 silver")],
)
def test_missing_rate_names_the_metal_and_purity(owner, metal, purity, label):
    invoice = build_invoice(owner, [create_item(owner, metal=metal, purity=purity)])

    result = owner.send_mutation("post_invoice", invoice)

    assert get_outcome(result) == ("rejected", "missing_rate")
    assert result["message"] == f"Set today's rate for {label}"


def test_yesterdays_rate_is_not_used(owner, clock):
    clock.shift(timedelta(days=1))

    result = owner.send_mutation("post_invoice", build_invoice(owner))

    assert result["message"] == "Set today's rate for 22K gold"


def test_exchange_needs_the_fine_gold_rate(server):
    owner = api.create_business(server)
    owner.apply_mutation("create_metal_rates", build_rates({916: "6000"}))

    result = owner.send_mutation("post_invoice", build_invoice(owner, exchange=builders.EXCHANGE))

    assert result["message"] == "Set today's rate for 24K gold"


@pytest.mark.parametrize("offline_days", [0, 3])
def test_offline_sale_keeps_its_price_after_the_rate_moves(owner, clock, offline_days):
    invoice, sale_time = build_invoice(owner), format_current_time()
    owner.apply_mutation("create_metal_rates", build_rates({916: "6100"}))
    clock.shift(timedelta(days=offline_days))

    owner.apply_mutation("post_invoice", invoice, occurredAt=sale_time)

    sale = owner.get_sale(invoice)
    assert (sale["total"], sale["businessDate"]) == ("63602.50", "2030-03-15")


def test_rate_set_after_the_sale_time_is_valid_for_a_client_with_a_slow_clock(owner):
    result = owner.send_mutation(
        "post_invoice", build_invoice(owner), occurredAt="2030-03-15T05:00:00Z"
    )

    assert result["status"] == "ok"
