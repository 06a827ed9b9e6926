import gzip
import json
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest
from jsonschema import Draft202012Validator

from plenum.sync import record_queries
from plenum.sync.schemas import NodeRecord, ResponseRecord
from tests.support.factories import build_step, create_node, create_template_version
from tests.support.sync import (
    build_add_item,
    build_delete_item,
    get_json,
    push_accepted_items,
    push_response,
    update_project_version,
)


@pytest.fixture
def cursor(device, project, node):
    return device.download_bundle(project)["cursor"]


@pytest.fixture
def full_bundle(organisation, technician, device, project, system, node, step):
    """A bundle in which each field of a response is set at least once."""
    text_step = build_step(input="text")
    text_node = create_node(project, system, create_template_version(organisation, [text_step]))
    push_response(technician, text_node, text_step, value_text='Size 10"\n', entry_method="filled")
    push_response(
        technician,
        node,
        step,
        value_num=450.5,
        initial_num=300,
        na=True,
        na_reason="Capped",
        note="Belt worn",
        photo_ids=[uuid4()],
        deficiency_status="open",
        deficiency_description="Damper stuck",
    )
    return device.download_bundle(project)


def download_pages(device, project):
    pages = [device.download_bundle(project)]
    while pages[-1]["has_more"]:
        pages.append(device.pull_page(project, pages[-1]["cursor"]))
    return pages


def list_values(page):
    return [response.get("value_num") for response in page["responses"]]


def test_page_matches_the_openapi_schema(app, full_bundle):
    schema = {"$ref": "#/components/schemas/RecordPage", "components": app.spec["components"]}

    assert list(Draft202012Validator(schema).iter_errors(full_bundle)) == []


@pytest.mark.parametrize(("field", "model"), [("nodes", NodeRecord), ("responses", ResponseRecord)])
def test_records_have_exactly_the_fields_of_their_model(full_bundle, field, model):
    assert set().union(*full_bundle[field]) == set(model.model_fields)


def test_response_omits_fields_that_have_their_default(device, technician, project, node, step):
    push_response(technician, node, step, value_num=0)

    assert device.download_bundle(project)["responses"] == [
        {
            "node_id": str(node.id),
            "step_key": str(step.step_key),
            "step_id": str(step.id),
            "server_rev": 1,
            "entered_by": str(technician.id),
            "entered_at": "2026-03-02T15:04:05.678Z",
            "value_num": 0,
        }
    ]


def test_page_names_the_users_of_its_responses(full_bundle, technician):
    assert full_bundle["users"] == [{"id": str(technician.id), "display_name": "Sam Technician"}]


def test_bundle_holds_the_template_versions(device, project, version, node):
    versions = device.download_bundle(project)["template_versions"]

    assert [entry["id"] for entry in versions] == [str(version.id)]


def test_last_cursor_equals_updated_at_in_the_project_list(device, cursor):
    assert get_json(device.http.get("/projects"))["projects"][0]["updated_at"] == cursor


def test_pull_without_changes_is_empty(device, project, cursor):
    page = device.pull_page(project, cursor)

    assert (page["nodes"], page["responses"], page["template_versions"]) == ([], [], [])
    assert (page["cursor"], page["has_more"]) == (cursor, False)


def test_pull_returns_only_the_latest_revision(device, colleague, project, node, step, cursor):
    push_response(colleague, node, step, value_num=470)
    push_response(colleague, node, step, value_num=480)

    assert list_values(device.pull_page(project, cursor)) == [480]


def test_deletion_arrives_as_a_tombstone(author, device, project, system, cursor):
    push_accepted_items(author, build_delete_item(system))

    nodes = device.pull_page(project, cursor)["nodes"]

    assert [(node["id"], node["deleted"]) for node in nodes] == [(str(system.id), True)]


def test_updated_version_arrives_by_pull(organisation, author, device, project, version, cursor):
    next_version = create_template_version(organisation, template=version.template, number=2)
    update_project_version(author, project, next_version)

    versions = device.pull_page(project, cursor)["template_versions"]

    assert [entry["number"] for entry in versions] == [2]


def test_pull_delivers_a_change_after_the_server_clock_went_back(
    device, colleague, project, node, step
):
    project.updated_at = datetime.now(UTC) + timedelta(days=365)
    cursor = device.download_bundle(project)["cursor"]

    push_response(colleague, node, step, value_num=480)

    assert list_values(device.pull_page(project, cursor)) == [480]


@pytest.mark.parametrize(("node_count", "expected_sizes"), [(6, [3, 3]), (7, [3, 3, 1])])
def test_pages_hold_each_record_once_in_order(
    monkeypatch, settings, author, device, project, node_count, expected_sizes
):
    monkeypatch.setattr(settings, "sync_page_record_count", 3)
    items = [build_add_item(project) for _ in range(node_count)]
    push_accepted_items(author, *items)

    pages = download_pages(device, project)

    assert [len(page["nodes"]) for page in pages] == expected_sizes
    assert [node["id"] for page in pages for node in page["nodes"]] == [
        str(item["entity_id"]) for item in items
    ]


def test_page_ends_early_when_its_text_is_long(
    monkeypatch, technician, device, project, system, version, step
):
    monkeypatch.setattr(record_queries, "MAX_PAGE_TEXT_BYTES", 1000)
    for node in [create_node(project, system, version) for _ in range(2)]:
        push_response(technician, node, step, note="x" * 2000)

    assert [len(page["responses"]) for page in download_pages(device, project)] == [1, 1]


def test_remaining_records_are_counted_in_a_bundle_and_on_request(
    monkeypatch, settings, author, device, project
):
    monkeypatch.setattr(settings, "sync_page_record_count", 3)
    push_accepted_items(author, *[build_add_item(project) for _ in range(7)])

    bundle = device.download_bundle(project)
    counted_page = device.pull_page(project, bundle["cursor"], count_remaining="true")
    uncounted_page = device.pull_page(project, bundle["cursor"])

    counts = [page["remaining_count"] for page in (bundle, counted_page, uncounted_page)]
    assert counts == [4, 1, None]


def test_page_is_compressed(device, project, full_bundle):
    response = device.http.get(
        f"/projects/{project.id}/bundle?device_id={device.device_id}",
        headers={"Accept-Encoding": "gzip"},
    )

    assert json.loads(gzip.decompress(response.data)) == full_bundle
