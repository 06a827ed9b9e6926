from functools import partial

import pytest

from plenum.domain.limits import MAX_PUSH_BATCH_SIZE
from plenum.sync.routes import MAX_PUSH_BYTES
from tests.support.concurrency import run_concurrently
from tests.support.factories import create_node, create_project
from tests.support.sync import (
    SyncClient,
    build_add_item,
    build_patch_item,
    build_response_item,
    find_response,
    get_error_code,
    list_revisions,
    push_accepted_items,
    push_response,
)


def test_replay_returns_the_first_result(device, colleague, node, step):
    item = build_response_item(node, step, value_num=450, deficiency_status="open")
    first_result = device.push_item(item)
    push_response(colleague, node, step, value_num=480)

    assert device.push_item(item) == first_result


def test_replayed_patch_does_not_undo_a_later_one(author, author_device, node):
    item = build_patch_item(node, name="First")
    author_device.push_item(item)
    push_accepted_items(author, build_patch_item(node, name="Second"))

    author_device.push_item(item)

    assert node.name == "Second"


def test_replay_is_accepted_after_the_project_is_complete(device, project, node, step):
    item = build_response_item(node, step, value_num=450)
    device.push_item(item)
    project.status = "complete"

    assert device.push_item(item)["status"] == "ok"


def test_refused_item_is_evaluated_again(device, project, node, step):
    item = build_response_item(node, step, value_num=450)
    project.status = "complete"
    device.push_item(item)
    project.status = "in_progress"

    assert device.push_item(item)["status"] == "ok"


def test_receipt_belongs_to_its_user(device, colleague, node, step):
    item = build_response_item(node, step, value_num=450)
    device.push_item(item)
    item["payload"]["value_num"] = 480

    assert SyncClient(colleague).push_item(item)["status"] == "conflict"


def test_id_that_repeats_in_a_batch_is_applied_once(author_device, node):
    item = build_patch_item(node, name="Renamed")

    results = author_device.push_items(item, item)

    assert [result["server_rev"] for result in results] == [2, 2]


def test_concurrent_duplicates_are_applied_once(author, node):
    item = build_patch_item(node, name="Renamed")
    devices = [SyncClient(author) for _ in range(4)]

    results = run_concurrently([partial(device.push_item, item) for device in devices])

    assert [result["server_rev"] for result in results] == [2] * 4


def test_one_of_concurrent_first_answers_wins(technician, node, step):
    pushes = [
        partial(SyncClient(technician).push_item, build_response_item(node, step, value_num=value))
        for value in range(4)
    ]

    statuses = sorted(result["status"] for result in run_concurrently(pushes))

    assert (statuses, len(list_revisions(node, step))) == (["conflict"] * 3 + ["ok"], 1)


def test_batches_that_name_projects_in_opposite_orders_do_not_deadlock(author):
    projects = [create_project(author) for _ in range(6)]
    pushes = [
        partial(SyncClient(author).push_items, *[build_add_item(project) for project in order])
        for order in (projects, projects[::-1]) * 2
    ]

    results = [result for batch in run_concurrently(pushes) for result in batch]

    assert {result["status"] for result in results} == {"ok"}


def test_results_follow_the_order_of_items(author, author_device, node, step):
    other_system = create_node(create_project(author))
    items = [
        build_response_item(node, step, value_num=450),
        build_patch_item(other_system, name="Exhaust"),
        build_patch_item(node, name=""),
        build_patch_item(node, tag="SD-2"),
    ]

    results = author_device.push_items(*items)

    assert [result["id"] for result in results] == [str(item["id"]) for item in items]


@pytest.mark.parametrize(
    "fields", [{"entity": "template"}, {"op": "delete"}, {"payload": None}, {"project_id": 7}]
)
def test_malformed_item_is_refused_alone(device, node, step, fields):
    refused, accepted = device.push_items(
        build_response_item(node, step) | fields, build_response_item(node, step, value_num=450)
    )

    assert (get_error_code(refused), accepted["status"]) == ("invalid_request", "ok")


@pytest.mark.parametrize("item", [None, {}, {"id": "first"}])
def test_item_without_an_id_fails_the_request(device, item):
    assert device.send_push(item).status_code == 422


def test_batch_over_the_item_limit_is_refused(device, node, step):
    items = [build_response_item(node, step, value_num=1) for _ in range(MAX_PUSH_BATCH_SIZE + 1)]

    assert (device.send_push(*items).status_code, find_response(node, step)) == (422, None)


def test_batch_over_the_byte_limit_is_refused(device, node, step):
    response = device.send_push(build_response_item(node, step, note="x" * MAX_PUSH_BYTES))

    assert (response.status_code, get_error_code(response.json)) == (413, "request_too_large")
