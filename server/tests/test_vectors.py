"""The cases that the server and the app both run."""

from datetime import UTC, datetime
from itertools import product
from uuid import uuid4

import pytest

from finegram.stock.transitions import TRANSITIONS, Transition, is_transition_allowed
from tests.support import api, builders
from tests.support.api import get_outcome, select_fields
from tests.support.vectors import load_vectors

PRICING_CASES = load_vectors("pricing-vectors.json")
ITEM_TRANSITIONS = load_vectors("item-transitions.json")
CURRENCY_BY_SCALE = {0: "JPY", 2: "INR", 3: "KWD"}


def post_pricing_case(server, case_input):
    settings = dict(case_input)
    owner = api.create_trading_business(
        server, currency=CURRENCY_BY_SCALE[settings.pop("currencyScale")]
    )
    lines = settings.pop("lines")
    invoice = builders.build_invoice(owner, [builders.build_item(owner) for _ in lines], **settings)
    invoice["lines"] = [line | billed for line, billed in zip(invoice["lines"], lines, strict=True)]
    return owner.send_mutation("post_invoice", invoice), owner.get_rows("sales")


@pytest.mark.parametrize(
    "case",
    [case for case in PRICING_CASES if "error" not in case["expected"]],
    ids=lambda case: case["name"],
)
def test_invoice_amounts_match_the_pricing_vector(server, case):
    _, [sale] = post_pricing_case(server, case["input"])

    line_fields = ("netWt", "metalValue", "making", "lineTotal")
    no_exchange = {"value": f"{0:.{case['input']['currencyScale']}f}"}
    assert case["expected"] == {
        "lines": [{name: line[name] for name in line_fields} for line in sale["lines"]],
        "exchangeValue": (sale["exchange"] or no_exchange)["value"],
        **{name: sale[name] for name in ("subtotal", "tax", "roundOff", "total")},
    }


@pytest.mark.parametrize(
    "case",
    [case for case in PRICING_CASES if "error" in case["expected"]],
    ids=lambda case: case["name"],
)
def test_invoice_is_rejected_as_in_the_pricing_vector(server, case):
    result, sales = post_pricing_case(server, case["input"])

    assert get_outcome(result) == ("rejected", case["expected"]["error"])
    assert sales == []


def test_transition_table_equals_the_vectors():
    expected_transitions = {
        row["action"]: Transition(*select_fields(row, "type", "reason", "qtyBySource", "target"))
        for row in ITEM_TRANSITIONS["actions"]
    }

    assert expected_transitions == TRANSITIONS


@pytest.mark.parametrize("row", ITEM_TRANSITIONS["actions"], ids=lambda row: row["action"])
def test_action_is_allowed_for_exactly_its_states_and_holders(row):
    holder_id = uuid4()
    acting_ids = (holder_id, uuid4(), None)

    for state, acting_id in product(ITEM_TRANSITIONS["states"], acting_ids):
        is_expected = state in row["qtyBySource"] and (
            state not in row["holderOnly"] or acting_id == holder_id
        )
        assert is_transition_allowed(row["action"], state, holder_id, acting_id) == is_expected


@pytest.mark.parametrize("case", load_vectors("lot-ids.json"), ids=lambda case: case["kind"])
def test_lot_id_matches_the_vector(owner, case):
    owner.apply_mutation("create_branch", {"id": case["branchId"], "name": "Second"})
    identity = {name: value for name, value in case.items() if name != "expectedId"}

    lot = builders.receive_lot(owner, **identity)

    assert lot["id"] == case["expectedId"]


def test_sync_example_applies_as_written(server, clock):
    clock.move_to(datetime(2027, 1, 11, 10, tzinfo=UTC))
    owner = api.create_business(server)
    request = load_vectors("sync-example.json")
    branch_id = request["mutations"][1]["payload"]["branchId"]
    owner.apply_mutation("create_branch", {"id": branch_id, "name": "Second"})

    body = owner.send_request("POST", "/sync", json=request).json()

    assert [result["status"] for result in body["results"]] == ["ok"] * 7
    [sale], [item], [lot] = select_fields(body["changes"], "sales", "items", "rawLots")
    assert select_fields(sale, "status", "total", "paid") == ("void", "15152.92", "0.00")
    assert [movement["type"] for movement in item["movements"]] == ["receive", "sale", "return"]
    assert lot["weightOnHand"] == "0.000"
