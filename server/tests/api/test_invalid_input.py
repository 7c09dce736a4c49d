"""Mutates one field at a time of each route's valid request. An unhandled exception fails the test."""

import math
from dataclasses import replace
from urllib.parse import quote

import pytest
from hypothesis import HealthCheck, given, settings, strategies

from aplomb.sync.tables import SYNCED_TABLES
from tests.examples import Resources, create_examples, create_jpeg
from tests.rows import create_change

EXAMPLES = create_examples(Resources())
JSON_OPERATIONS = [operation for operation, example in EXAMPLES.items() if example.body]

# No field accepts these.
INVALID_VALUES = [{"a": [None]}, [[None]], math.nan, math.inf, -(10**30), "\ud800", ""]
# Some fields accept these.
EXTREME_TEXTS = [
    "\x00",
    "é" * 5000,
    "../../x",
    "1e999",
    "0001-01-01",
    "9999-12-31",
    "9999-12-31T23:59:59-23:59",
]
EXTREME_VALUES = [
    None,
    True,
    0,
    -1,
    2**31,
    2**63,
    1e308,
    5e-324,
    [],
    "1970-01-01",
    "2199-12-31",
    *EXTREME_TEXTS,
]

json_values = strategies.recursive(
    strategies.none()
    | strategies.booleans()
    | strategies.integers()
    | strategies.floats()
    | strategies.text(),
    lambda children: strategies.lists(children) | strategies.dictionaries(strategies.text(), children),
    max_leaves=5,
)


def mutate_fields(value, replacement):
    """Yield one copy of `value` for each nested field, with that field replaced."""
    if isinstance(value, dict):
        for key, child in value.items():
            for mutation in (replacement, *mutate_fields(child, replacement)):
                yield value | {key: mutation}
    elif isinstance(value, list) and value:
        for mutation in (replacement, *mutate_fields(value[0], replacement)):
            yield [mutation, *value[1:]]


async def send_mutations(trainee, operation, value):
    """Return the responses to the operation's request, with each top-level field set to `value` in turn."""
    responses = {}
    for field in EXAMPLES[operation].body:
        example = create_examples(Resources())[operation]
        # An unknown photo would end the request before the other fields are used.
        body = {key: valid_value for key, valid_value in example.body.items() if key != "photoId"}
        responses[field] = await replace(example, body=body | {field: value}).send(trainee.client)
    return responses


async def push_mutations(trainee, table, value):
    """Push one row for each field of `table`, with that field set to `value`."""
    fields = {key: field for key, field in create_change(table)["row"].items() if key != "id"}
    changes = [create_change(table, **mutation) for mutation in mutate_fields(fields, value)]
    changes.append(create_change(table, id=value))
    return await replace(EXAMPLES["syncRows"], body={"cursor": 0, "changes": changes}).send(trainee.client)


@pytest.mark.parametrize("operation", JSON_OPERATIONS)
async def test_invalid_field_gets_422_that_names_it(paid_trainee, operation):
    for value in INVALID_VALUES:
        for field, response in (await send_mutations(paid_trainee, operation, value)).items():
            assert response.status_code == 422, (field, value)
            assert response.json()["field"].startswith(field), (field, value)


@pytest.mark.parametrize("operation", JSON_OPERATIONS)
async def test_extreme_field_never_gets_500(paid_trainee, operation):
    for value in EXTREME_VALUES:
        for field, response in (await send_mutations(paid_trainee, operation, value)).items():
            assert response.status_code < 500, (field, value)


@pytest.mark.parametrize("operation", JSON_OPERATIONS)
@settings(max_examples=12, derandomize=True, deadline=None, suppress_health_check=list(HealthCheck))
@given(value=json_values)
async def test_generated_field_never_gets_500(paid_trainee, operation, value):
    for field, response in (await send_mutations(paid_trainee, operation, value)).items():
        assert response.status_code < 500, field


@pytest.mark.parametrize("table", SYNCED_TABLES)
async def test_no_row_value_fails_whole_push(paid_trainee, table):
    for value in INVALID_VALUES + EXTREME_VALUES:
        response = await push_mutations(paid_trainee, table, value)

        assert response.status_code == 200, value


@pytest.mark.parametrize("operation", [*JSON_OPERATIONS, "uploadPhoto"])
async def test_malformed_body_gets_4xx(paid_trainee, operation):
    for content_type in (
        "application/json",
        "text/plain",
        "multipart/form-data",
        "multipart/form-data; boundary=x",
    ):
        for content in (
            b"",
            b"{",
            b"null",
            b"[]",
            b"\xff\xfe\x00",
            b"[" * 100_000,
            b"9" * 5000,
            b"--x\r\n\r\n",
        ):
            response = await paid_trainee.client.post(
                EXAMPLES[operation].path, content=content, headers={"Content-Type": content_type}
            )

            assert response.is_client_error, (content_type, content[:10])
            assert "code" in response.json()


@pytest.mark.parametrize("field", [*EXAMPLES["uploadPhoto"].form, "file"])
async def test_invalid_form_field_gets_4xx(paid_trainee, field):
    for value in EXTREME_TEXTS:
        response = await paid_trainee.client.post(
            "/photos",
            files={"file": ("photo.jpg", create_jpeg())}
            | {name: (None, text) for name, text in (EXAMPLES["uploadPhoto"].form | {field: value}).items()},
        )

        assert response.is_client_error, value


@pytest.mark.parametrize(
    ("method", "prefix"),
    [
        ("GET", "/plans/"),
        ("GET", "/photos/"),
        ("DELETE", "/photos/"),
        ("GET", "/open/"),
        ("POST", "/unsubscribe?token="),
    ],
)
async def test_invalid_url_parameter_gets_4xx(paid_trainee, method, prefix):
    for value in EXTREME_TEXTS:
        response = await paid_trainee.client.request(method, prefix + quote(value, safe=""))

        assert response.is_client_error, value


@pytest.mark.parametrize(
    "header", [b"Bearer", b"Basic abc", b"Bearer a.b.c", b"Bearer \xff", b"Bearer e30.e30."]
)
async def test_malformed_authorization_header_gets_401(client, header):
    assert (await client.get("/account", headers={"Authorization": header})).status_code == 401
