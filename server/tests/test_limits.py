import json

import pytest

from finegram.app import create_api
from tests.support import api, builders
from tests.support.api import build_mutation, generate_id, get_error

MEBIBYTE = 1024 * 1024
OPENAPI_SCHEMAS = create_api().openapi()["components"]["schemas"]


def post_raw_body(user, content):
    headers = {"Content-Type": "application/json"}
    return user.send_request("POST", "/sync", content=content, headers=headers)


def find_unbounded_fields(schema, path):
    schema = OPENAPI_SCHEMAS[schema["$ref"].rpartition("/")[2]] if "$ref" in schema else schema
    is_decimal_or_code = "{" in schema.get("pattern", "")
    bounds = {"maxLength", "maxItems", "maximum", "enum", "const", "format"}
    is_sized = schema.get("type") in ("string", "array", "integer", "number")
    if is_sized and not is_decimal_or_code and bounds.isdisjoint(schema):
        yield path
    for name, child in schema.get("properties", {}).items():
        yield from find_unbounded_fields(child, f"{path}.{name}")
    for child in [*schema.get("anyOf", []), *([schema["items"]] if "items" in schema else [])]:
        yield from find_unbounded_fields(child, path)


@pytest.mark.parametrize("name", ["PushRequest", "BusinessSetup", "StartSignIn", "VerifySignIn"])
def test_every_input_field_has_a_maximum(name):
    assert list(find_unbounded_fields(OPENAPI_SCHEMAS[name], name)) == []


@pytest.mark.parametrize(("mutation_count", "status", "row_count"), [(50, 200, 50), (51, 422, 0)])
def test_push_takes_at_most_50_mutations(owner, mutation_count, status, row_count):
    payloads = [builders.build_contact() for _ in range(mutation_count)]

    response = owner.post_mutations(*(build_mutation("create_customer", row) for row in payloads))

    assert (response.status_code, len(owner.get_rows("customers"))) == (status, row_count)


@pytest.mark.parametrize("is_chunked", [False, True])
@pytest.mark.parametrize(("byte_count", "status"), [(MEBIBYTE, 200), (MEBIBYTE + 1, 413)])
def test_push_takes_at_most_1_mb(owner, byte_count, status, is_chunked):
    content = b'{"mutations": []}'.ljust(byte_count)

    assert post_raw_body(owner, iter([content]) if is_chunked else content).status_code == status


@pytest.mark.parametrize(
    ("line_count", "code"), [(200, "item_unavailable"), (201, "invalid_input")]
)
def test_sale_takes_at_most_200_lines(owner, line_count, code):
    items = [builders.build_item(owner) for _ in range(line_count)]

    result = owner.send_mutation("post_invoice", builders.build_invoice(owner, items))

    assert result["code"] == code


@pytest.mark.parametrize(
    ("field_name", "maximum", "excess"),
    [
        ("name", "x" * 120, "x" * 121),
        ("sku", "💍" * 64, "x" * 65),
        ("grossWt", "999999.999", "1000000"),
        ("purity", 999, 1000),
        ("photoIds", [generate_id() for _ in range(6)], [generate_id() for _ in range(7)]),
    ],
    ids=["name", "sku", "grossWt", "purity", "photoIds"],
)
def test_item_field_is_refused_above_its_maximum(owner, field_name, maximum, excess):
    builders.create_item(owner, **{field_name: maximum})

    result = owner.send_mutation("create_item", builders.build_item(owner, **{field_name: excess}))

    assert result["message"].startswith(f"payload.{field_name}:")


def test_largest_amounts_are_priced_exactly(owner):
    largest = {"grossWt": "999999.999", "stoneWt": "0", "makingValue": "999999999.9999"}
    item = builders.build_item(owner, makingMode="percent", **largest)
    invoice = builders.build_invoice(owner, [item], rate="999999999.9999")

    owner.send_mutation("post_invoice", invoice)

    assert owner.get_sale(invoice)["subtotal"] == "10000000989997998999901.00"


def test_photo_takes_at_most_10_mb(owner):
    largest_photo = builders.encode_image().ljust(10 * MEBIBYTE, b"\0")

    assert builders.upload_photo(owner, largest_photo).status_code == 200
    assert get_error(builders.upload_photo(owner, largest_photo + bytes(5000))) == (
        413,
        "too_large",
    )


def test_photo_takes_at_most_40_megapixels(owner):
    content = builders.encode_image((8000, 5001), "PNG", mode="1")

    assert get_error(builders.upload_photo(owner, content)) == (413, "too_large")


@pytest.mark.parametrize(
    "content",
    [b"", b"{", b"\xff\xfe\x00", b"[" * 100_000, b'{"mutations": [1]}', b"9" * 5000],
    ids=["empty", "truncated", "binary", "deep", "no mutation id", "long number"],
)
def test_malformed_body_is_refused_with_an_error_body(owner, content):
    response = post_raw_body(owner, content)

    assert response.status_code in (400, 422)
    assert set(response.json()) == {"code", "message"}


@pytest.mark.parametrize(
    "overrides",
    [{"name": "a\x00b"}, {"name": "\ud800"}, {"\x00\ud800": 1}, {"cost": float("nan")}],
    ids=["NUL", "lone surrogate", "unknown key", "NaN"],
)
def test_value_that_postgres_cannot_store_is_rejected_and_reviewed(owner, overrides):
    mutation = build_mutation("create_item", builders.build_item(owner, **overrides))

    [result] = post_raw_body(owner, json.dumps({"mutations": [mutation]})).json()["results"]

    assert api.get_outcome(result) == ("rejected", "invalid_input")
    assert len(owner.get_rows("reviewCases")) == 1
