"""Bad input to any route gets a 4xx in the one error shape, and never a 500."""

import re
from dataclasses import replace
from uuid import uuid4

import pytest

from plenum.errors import ErrorBody
from tests.support.clients import create_client
from tests.support.sample_records import SampleRecords
from tests.support.sample_requests import ROUTE_SAMPLES, Access, find_error_code, send_request
from tests.support.sign_in import create_anonymous_client
from tests.support.sync import (
    build_add_item,
    build_move_item,
    build_patch_item,
    build_submit_item,
)

pytestmark = pytest.mark.usefixtures("session")

NUL, LONE_SURROGATE = "a\x00b", "a\ud83db"
BAD_JSON_VALUES = [None, True, -1, 10**30, 1e308, float("nan"), "", NUL, LONE_SURROGATE, [], {}]
BAD_JSON_VALUES += [[[]], {LONE_SURROGATE: NUL}, "x" * 10_000]
BAD_TEXT_VALUES = ["", NUL, "NaN", "-1", "9" * 5000, "[" * 10_000, "0001-01-01T00:00:00+23:00"]
BAD_FILE_VALUES = [b"", b"\x00\xff\xfe", b"PK\x03\x04", "not a file"]

INVALID_BODIES = {
    "empty": b"",
    "not_json": b"<html>",
    "not_utf8": b'{"name": "\xff"}',
    "array": b"[]",
    "number": b"7",
    "huge_integer": b"9" * 5000,
    "deep_nesting": b"[" * 100_000 + b"]" * 100_000,
}


def create_push_sample(build_item):
    def build_input(records):
        return {"json": {"device_id": records.device_id, "items": [build_item(records)]}}

    return "POST /sync/push", replace(ROUTE_SAMPLES["POST /sync/push"], build_input=build_input)


DESIGN_VALUES = {str(uuid4()): 400}
SAMPLES = {route: (route, sample) for route, sample in ROUTE_SAMPLES.items()} | {
    "push add": create_push_sample(
        lambda records: build_add_item(
            records.project, records.node_id, records.version, tag="A", design_values=DESIGN_VALUES
        )
    ),
    "push patch": create_push_sample(
        lambda records: build_patch_item(
            records.node, name="Fan", sort=1, template_id=None, design_values=DESIGN_VALUES
        )
    ),
    "push move": create_push_sample(lambda records: build_move_item(records.node, None)),
    "push submit": create_push_sample(
        lambda records: build_submit_item(records.project, [records.version])
    ),
}
ROUTES_WITH_BODY = [
    route
    for route, sample in ROUTE_SAMPLES.items()
    if sample.build_input and not route.startswith("GET")
]


def list_paths(value, path=()):
    children = {}
    if isinstance(value, dict | list):
        children = value if isinstance(value, dict) else dict(enumerate(value))
    for key, child in children.items():
        yield (*path, key)
        yield from list_paths(child, (*path, key))


def list_field_paths(request_input):
    """Of the paths that differ only in list indexes, keeps one."""
    paths_by_pattern = {
        tuple(key if isinstance(key, str) else "index" for key in path): path
        for path in list_paths(request_input)
    }
    return [path for path in paths_by_pattern.values() if len(path) > 1]


def replace_field(value, path, replacement):
    if not path:
        return replacement
    copy = value.copy()
    copy[path[0]] = replace_field(value[path[0]], path[1:], replacement)
    return copy


def list_bad_values(path):
    location, *keys = path
    if keys == ["file"]:
        return BAD_FILE_VALUES
    is_text_field = location != "json" and len(keys) == 1
    return BAD_TEXT_VALUES if is_text_field else BAD_JSON_VALUES


def prepare_request(sample):
    records = SampleRecords(sample.project_status)
    is_public = sample.access == Access.ANYONE
    client = create_anonymous_client() if is_public else create_client(records.author)
    return client, records, sample.create_input(records)


def is_client_error(response):
    return 400 <= response.status_code < 500 and ErrorBody.model_validate(response.json)


@pytest.mark.parametrize("sample_name", [name for name in SAMPLES if SAMPLES[name][1].build_input])
def test_bad_field_value_never_causes_a_server_error(sample_name):
    """Some values are valid for some fields: text is stored without NUL, for example."""
    route, sample = SAMPLES[sample_name]
    client, records, request_input = prepare_request(sample)
    failures = []
    for path in list_field_paths(request_input):
        for value in list_bad_values(path):
            response = send_request(
                client, route, records, replace_field(request_input, path, value)
            )
            if find_error_code(response) is None:
                # The request changed the records, which could hide the next failure.
                client, records, request_input = prepare_request(sample)
            elif response.status_code != 200 and not is_client_error(response):
                failures.append((path, ascii(value)[:40], response.status_code))

    assert failures == []


@pytest.mark.parametrize("route", ROUTES_WITH_BODY)
@pytest.mark.parametrize("content_type", ["application/json", "multipart/form-data; boundary=x"])
def test_invalid_body_is_refused(route, content_type):
    client, records, _ = prepare_request(ROUTE_SAMPLES[route])

    responses = {
        name: send_request(client, route, records, {"data": body, "content_type": content_type})
        for name, body in INVALID_BODIES.items()
    }

    assert [name for name, response in responses.items() if not is_client_error(response)] == []


@pytest.mark.parametrize("route", [route for route in ROUTE_SAMPLES if "<" in route])
def test_path_id_that_is_not_a_uuid_is_not_found(author, route):
    method, path = re.sub(r"<.+?>", "%00", route).split()

    assert find_error_code(create_client(author).open(path, method=method)) == "not_found"


@pytest.mark.parametrize("token", ["", "a.b.c", "\xff", "a" * 10_000])
def test_malformed_token_is_unauthenticated(token):
    response = create_client().get("/projects", headers={"Authorization": f"Bearer {token}"})

    assert find_error_code(response) == "unauthenticated"
