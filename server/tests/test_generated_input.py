"""Input generated from the API's schemas never gets a 500 or an `internal_error` result.

Run with `--hypothesis-profile=thorough` for a longer search.
"""

import json
from copy import deepcopy
from functools import cache, reduce
from operator import getitem
from urllib.parse import quote
from uuid import UUID

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from hypothesis_jsonschema import from_schema
from pydantic.alias_generators import to_pascal

from finegram.app import create_api
from finegram.sync.commands import COMMANDS
from tests.support import api
from tests.support.samples import SAMPLE_BUILDERS

OPENAPI = create_api().openapi()
OPERATIONS = {
    f"{method.upper()} {path}": operation
    for path, operations in OPENAPI["paths"].items()
    for method, operation in operations.items()
}
# Generated ids are drawn from these, then replaced with ids that exist in the business.
PLACEHOLDER_IDS = [str(UUID(int=index)) for index in range(16)]
BOUNDARY_VALUES = [None, "", "0", "-0", "0.001", "999999.999", "999999999999.9999", -1, 2**63, []]
ARBITRARY_JSON = st.sampled_from(BOUNDARY_VALUES) | st.recursive(
    st.none() | st.booleans() | st.integers() | st.floats() | st.text(st.characters()),
    lambda children: st.lists(children) | st.dictionaries(st.text(), children),
    max_leaves=4,
)
VALID_BODIES = {
    "POST /sync": {"mutations": []},
    "POST /auth/start": {"email": "generated@example.com"},
    "POST /auth/verify": {"email": "generated@example.com", "code": "000000"},
    "POST /businesses": api.BUSINESS_SETUP,
}
FORMAT_STRATEGIES = {"uuid": st.sampled_from(PLACEHOLDER_IDS)}


def inline_references(schema):
    if isinstance(schema, list):
        return list(map(inline_references, schema))
    if not isinstance(schema, dict):
        return schema
    if "$ref" in schema:
        return inline_references(reduce(getitem, schema["$ref"].split("/")[1:], OPENAPI))
    return {key: inline_references(value) for key, value in schema.items()}


@cache
def build_strategy(schema_json):
    return from_schema(json.loads(schema_json), custom_formats=FORMAT_STRATEGIES)


def draw_value(data, schema):
    """Two values in three match `schema`, so that most requests get past validation."""
    is_arbitrary = data.draw(st.integers(0, 2)) == 2
    return data.draw(ARBITRARY_JSON if is_arbitrary else build_strategy(json.dumps(schema)))


def list_fields(schema, value, path=()):
    """Yield the path and schema of each field that `value` has or may have, at any depth."""
    for variant in schema.get("anyOf", [schema]):
        if isinstance(value, dict):
            for name, child in variant.get("properties", {}).items():
                yield (*path, name), child
                yield from list_fields(child, value.get(name), (*path, name))
        elif isinstance(value, list) and value and "items" in variant:
            yield from list_fields(variant["items"], value[0], (*path, 0))


def serialize_with_ids(value, existing_ids):
    text = json.dumps(value)
    for index, placeholder in enumerate(PLACEHOLDER_IDS):
        text = text.replace(placeholder, existing_ids[index % len(existing_ids)])
    return text


def encode_parameters(values):
    return {
        name: quote(str(value), safe="", errors="surrogatepass") for name, value in values.items()
    }


def draw_body(data, route, schema):
    body = dict(VALID_BODIES[route])
    name = data.draw(st.sampled_from(list(schema["properties"])))
    body[name] = draw_value(data, schema["properties"][name])
    return data.draw(st.just(body) | ARBITRARY_JSON)


def list_existing_ids(owner):
    """Return the newest row id of each collection, then the ids of rows inside aggregates."""
    rows = [rows[-1] for rows in owner.download_changes().values() if rows]
    children = [child for row in rows for child in row.get("payments", []) + row.get("lines", [])]
    return [row["id"] for row in [*reversed(rows), *children] if "id" in row]


@pytest.mark.filterwarnings("ignore:New instance .* conflicts with persistent instance")
@pytest.mark.parametrize("mutation_type", COMMANDS)
def test_generated_mutation_is_never_an_internal_error(owner, mutation_type):
    reference = {"$ref": f"#/components/schemas/{to_pascal(mutation_type)}Mutation"}
    schema = inline_references(reference)
    build_payload = SAMPLE_BUILDERS[mutation_type]
    unused_payloads = [build_payload(owner)]
    existing_ids = list_existing_ids(owner)

    @given(st.data())
    def check_mutation(data):
        # A payload that was applied names used ids, and would be refused before it is examined.
        if not unused_payloads:
            unused_payloads.append(build_payload(owner))
        mutation = api.build_mutation(mutation_type, deepcopy(unused_payloads[0]))
        for _ in range(data.draw(st.integers(1, 2))):
            fields = list(list_fields(schema, mutation))
            fields = [field for field in fields if field[0] not in [("id",), ("type",)]]
            (*parent_path, name), field_schema = data.draw(st.sampled_from(fields[::-1]))
            reduce(getitem, parent_path, mutation)[name] = draw_value(data, field_schema)
        content = serialize_with_ids({"since": owner.cursor, "mutations": [mutation]}, existing_ids)

        response = owner.send_request(
            "POST", "/sync", content=content, headers={"Content-Type": "application/json"}
        )

        assert response.status_code == 200, response.text
        [result] = response.json()["results"]
        assert result["code"] != "internal_error"
        if result["status"] != "rejected":
            unused_payloads.clear()

    check_mutation()


@pytest.mark.parametrize("route", OPERATIONS)
def test_generated_request_never_gets_a_500(server, owner, route):
    method, path = route.split()
    operation = inline_references(OPERATIONS[route])
    owner.apply_mutation("post_invoice", SAMPLE_BUILDERS["post_invoice"](owner))
    existing_ids = list_existing_ids(owner)
    body_types = operation.get("requestBody", {}).get("content", {})

    @settings(max_examples=settings().max_examples * 2)
    @given(st.data())
    def check_request(data):
        user = api.sign_in(server) if path == "/businesses" else owner
        values = {
            parameter["name"]: draw_value(data, parameter["schema"])
            for parameter in operation.get("parameters", [])
            if parameter["required"] or data.draw(st.booleans())
        }
        query = encode_parameters(json.loads(serialize_with_ids(values, existing_ids)))
        options = {}
        if "application/json" in body_types:
            body = draw_body(data, route, body_types["application/json"]["schema"])
            headers = {"Content-Type": "application/json"}
            options = {"content": serialize_with_ids(body, existing_ids), "headers": headers}
        elif body_types:
            form = {"id": data.draw(st.uuids().map(str) | st.text())}
            options = {"data": form, "files": {"file": ("photo", data.draw(st.binary()))}}
        query_text = "&".join(f"{name}={value}" for name, value in query.items())

        response = user.send_request(method, f"{path.format(**query)}?{query_text}", **options)

        assert response.status_code < 500, response.text

    check_request()
