"""For every route: who may call it, and a request that succeeds for an author."""

import json
import re
from collections.abc import Callable
from dataclasses import dataclass
from enum import Enum, auto
from io import BytesIO
from uuid import uuid4

from tests.support.clients import create_client
from tests.support.sign_in import receive_code
from tests.support.sync import build_response_item, encode_image
from tests.support.template_requests import (
    build_calculation_body,
    build_step_body,
    build_template_body,
)


class Access(Enum):
    ANYONE = auto()
    ANY_USER = auto()
    ANY_AUTHOR = auto()
    ORGANISATION_USER = auto()
    ORGANISATION_AUTHOR = auto()
    PROJECT_MEMBER = auto()


@dataclass(frozen=True)
class RouteSample:
    access: Access
    # Takes SampleRecords, and returns the request's json, query_string or form.
    build_input: Callable | None = None
    project_status: str = "in_progress"

    def create_input(self, records):
        return self.build_input(records) if self.build_input else {}


def send_request(client, route, records, request_input):
    """route is a key of ROUTE_SAMPLES. A form value of type bytes is sent as a file."""
    method, path_template = route.split()
    path = re.sub(r"<uuid:(\w+)>", lambda match: str(getattr(records, match[1])), path_template)
    options = dict(request_input)
    if form := options.pop("form", None):
        options["data"] = {name: encode_form_value(value) for name, value in form.items()}
    with client.open(path, method=method, **options) as response:
        response.make_sequence()
        return response


def encode_form_value(value):
    if isinstance(value, bytes):
        return BytesIO(value), "upload.csv"
    return json.dumps(value, default=str) if isinstance(value, dict) else str(value)


def build_template_input(**fields):
    steps = [
        build_step_body(unit="CFM", design_source="fixed", design_fixed=500, tolerance_pct=10),
        build_step_body(),
    ]
    choice_step = build_step_body(input="choice", choices=["Open", "Shut"])
    steps += [build_calculation_body(steps, factor=2), choice_step]
    return {"json": build_template_body(steps, **fields)}


def build_sign_in_input(records):
    email = records.author.email
    return {"json": {"email": email, "code": receive_code(email)}}


def build_member_input(_records):
    email = f"{uuid4().hex}@example.com"
    return {"json": {"email": email, "display_name": "Lee", "role": "technician"}}


def build_pull_input(records):
    query = {"project_id": records.project_id, "since": "2026-01-01T00:00:00Z"}
    return {"query_string": query | {"count_remaining": "true"}}


def build_push_input(records):
    item = build_response_item(
        records.node, records.step, value_num=450, note="Belt worn", photo_ids=[uuid4()], na=False
    )
    return {"json": {"device_id": records.device_id, "items": [item]}}


def build_photo_input(records):
    form = {"id": records.awaited_photo_id, "device_id": records.device_id}
    return {"form": form | {"file": encode_image()}}


def build_preview_input(records):
    mapping = {
        "tag_column": 0,
        "name_column": None,
        "parent_column": None,
        "repeats_parent": False,
        "design_columns": {str(records.step.step_key): 1},
    }
    options = {
        "template_id": records.template_id,
        "sheet": None,
        "header_row": 1,
        "mapping": mapping,
        "default_parent": "AHU-1",
    }
    return {"form": {"file": b"Tag,Airflow\nVAV-1,400\n", "options": options}}


def build_import_input(records):
    preview_input = build_preview_input(records)
    route = f"POST {PROJECT}/schedule-previews"
    preview = send_request(create_client(records.author), route, records, preview_input).json
    return {"form": preview_input["form"] | {"plan_digest": preview["plan_digest"]}}


def create_json_sample(access, body, **fields):
    return RouteSample(access, lambda _records: {"json": body}, **fields)


PROJECT = "/projects/<uuid:project_id>"
TEMPLATE = "/templates/<uuid:template_id>"
PROJECT_DETAILS = {"name": "Harbor Point", "site": "220 Quay Street", "work_type": "tab"}
OWNER = Access.ORGANISATION_AUTHOR

ROUTE_SAMPLES = {
    "GET /health": RouteSample(Access.ANYONE),
    "POST /auth/request": RouteSample(
        Access.ANYONE, lambda records: {"json": {"email": records.author.email}}
    ),
    "POST /auth/verify": RouteSample(Access.ANYONE, build_sign_in_input),
    "POST /auth/sign-out": RouteSample(Access.ANY_USER),
    # Team
    "GET /team": RouteSample(Access.ANY_AUTHOR),
    "POST /team": RouteSample(Access.ANY_AUTHOR, build_member_input),
    "PATCH /team/<uuid:member_id>": create_json_sample(
        OWNER, {"display_name": "Lee", "role": "author", "active": True}
    ),
    # Templates
    "GET /templates": RouteSample(Access.ANY_AUTHOR),
    "POST /templates": RouteSample(Access.ANY_AUTHOR, lambda _records: build_template_input()),
    f"POST {TEMPLATE}/versions": RouteSample(
        OWNER, lambda _records: build_template_input(base_version_number=1)
    ),
    f"POST {TEMPLATE}/duplicate": RouteSample(OWNER),
    f"POST {TEMPLATE}/archive": RouteSample(OWNER),
    f"POST {TEMPLATE}/restore": RouteSample(OWNER),
    f"GET {TEMPLATE}/outdated-projects": RouteSample(OWNER),
    f"POST {TEMPLATE}/project-updates": RouteSample(
        OWNER,
        lambda records: {
            "json": {"version_id": records.version.id, "project_ids": [records.project_id]}
        },
    ),
    "GET /starter-templates": RouteSample(Access.ANY_AUTHOR),
    "POST /starter-templates": create_json_sample(Access.ANY_AUTHOR, {"slugs": ["air_outlet"]}),
    # Projects
    "POST /projects": create_json_sample(Access.ANY_AUTHOR, PROJECT_DETAILS),
    f"PATCH {PROJECT}": create_json_sample(OWNER, PROJECT_DETAILS),
    f"GET {PROJECT}/assignments": RouteSample(OWNER),
    f"PUT {PROJECT}/assignments": RouteSample(
        OWNER, lambda records: {"json": {"user_ids": [records.author.id]}}
    ),
    f"GET {PROJECT}/templates": RouteSample(OWNER),
    f"POST {PROJECT}/schedule-previews": RouteSample(OWNER, build_preview_input),
    f"POST {PROJECT}/schedule-imports": RouteSample(OWNER, build_import_input),
    # Sync and photos
    "GET /projects": RouteSample(Access.ANY_USER),
    f"GET {PROJECT}/bundle": RouteSample(
        Access.PROJECT_MEMBER, lambda records: {"query_string": {"device_id": records.device_id}}
    ),
    f"DELETE {PROJECT}/downloads/<uuid:device_id>": RouteSample(Access.ORGANISATION_USER),
    "GET /sync/pull": RouteSample(Access.PROJECT_MEMBER, build_pull_input),
    "POST /sync/push": RouteSample(Access.PROJECT_MEMBER, build_push_input),
    "POST /photos": RouteSample(Access.PROJECT_MEMBER, build_photo_input),
    "GET /photos/<uuid:photo_id>": RouteSample(
        Access.PROJECT_MEMBER, lambda _records: {"query_string": {"size": "full"}}
    ),
    # Review and reports
    f"GET {PROJECT}/review": RouteSample(
        OWNER, lambda records: {"query_string": {"filter": "all", "cursor": records.node_id}}
    ),
    f"GET {PROJECT}/nodes/<uuid:node_id>/steps/<uuid:step_key>/history": RouteSample(OWNER),
    f"POST {PROJECT}/nodes/<uuid:node_id>/restore": RouteSample(OWNER),
    f"POST {PROJECT}/return": create_json_sample(
        OWNER, {"comment": "Recheck SD-1"}, project_status="submitted"
    ),
    f"POST {PROJECT}/complete": create_json_sample(
        OWNER, {"reviewed_version": 1}, project_status="submitted"
    ),
    f"POST {PROJECT}/reopen": RouteSample(OWNER, project_status="complete"),
    f"POST {PROJECT}/reports": create_json_sample(
        OWNER, {"format": "xlsx", "utc_offset_minutes": -300}
    ),
    f"GET {PROJECT}/reports/<uuid:report_id>": RouteSample(OWNER),
    f"GET {PROJECT}/reports/<uuid:report_id>/file": RouteSample(OWNER),
}


def find_error_code(response):
    """Return None for a success. A push refuses its item inside a reply with status 200."""
    body = response.get_json(silent=True) or {}
    [result] = body.get("results") or [body]
    return result["error"]["code"] if "error" in result else None
