from datetime import UTC, datetime, timedelta
from decimal import Decimal
from uuid import uuid4

import pytest

from plenum.models import NodeProgress
from tests.support.factories import build_step, create_node, create_template_version
from tests.support.sync import (
    build_delete_item,
    build_patch_item,
    build_response_item,
    find_response,
    get_error_code,
    get_json,
    list_revisions,
    push_accepted_items,
    push_response,
    update_project_version,
)


def test_new_response_gets_revision_1(device, node, step):
    item = build_response_item(node, step, value_num=450)

    assert device.push_item(item) == {
        "id": str(item["id"]),
        "status": "ok",
        "server_rev": 1,
        "deficiency_number": None,
    }


@pytest.mark.parametrize("text", ["0", "0.000001", "449.8", "123456789.123456"])
def test_number_is_stored_exactly(technician, node, step, text):
    assert push_response(technician, node, step, value_num=float(text)).value_num == Decimal(text)


def test_entered_by_comes_from_the_token(technician, colleague, node, step):
    response = push_response(technician, node, step, value_num=450, entered_by=colleague.id)

    assert response.entered_by == technician.id


def test_received_at_ignores_the_device_clock(technician, node, step):
    response = push_response(technician, node, step, value_num=1, entered_at="1999-01-01T00:00:00Z")

    assert datetime.now(UTC) - response.received_at < timedelta(hours=1)


def test_every_revision_is_kept(technician, node, step):
    for value in (400, 450, None):
        push_response(technician, node, step, value_num=value)

    assert [revision.value_num for revision in list_revisions(node, step)] == [400, 450, None]


def test_batch_may_revise_its_own_response(device, node, step):
    device.push_items(
        build_response_item(node, step, value_num=400),
        build_response_item(node, step, value_num=450, base_rev=1),
    )

    assert (find_response(node, step).value_num, len(list_revisions(node, step))) == (450, 2)


@pytest.mark.parametrize("base_rev", [None, 1])
def test_stale_base_rev_is_a_conflict(device, colleague, node, step, base_rev):
    push_response(colleague, node, step, value_num=470)
    push_response(colleague, node, step, value_num=480)

    result = device.push_item(build_response_item(node, step, value_num=410, base_rev=base_rev))

    assert (result["status"], find_response(node, step).value_num) == ("conflict", 480)


def test_conflict_carries_the_server_value(device, colleague, node, step):
    push_response(colleague, node, step, value_num=480, note="Damper open")

    reply = get_json(device.send_push(build_response_item(node, step, value_num=410)))

    expected = {
        "value_num": 480,
        "note": "Damper open",
        "server_rev": 1,
        "entered_by": str(colleague.id),
        "entered_at": "2026-03-02T15:04:05.678Z",
    }
    assert expected.items() <= reply["results"][0]["server_value"].items()


def test_conflict_names_the_user_who_entered_the_server_value(device, colleague, node, step):
    push_response(colleague, node, step, value_num=480)

    reply = get_json(device.send_push(build_response_item(node, step, value_num=410)))

    assert reply["users"] == [{"id": str(colleague.id), "display_name": "Riley Colleague"}]


def test_identical_content_is_accepted_without_a_revision(device, colleague, node, step):
    push_response(colleague, node, step, value_num=480)

    result = device.push_item(build_response_item(node, step, value_num=480))

    assert (result["status"], result["server_rev"]) == ("ok", 1)
    assert find_response(node, step).entered_by == colleague.id


def test_first_response_starts_the_project(technician, project, node, step):
    push_response(technician, node, step, value_num=450)

    assert project.status == "in_progress"


def test_response_increments_the_project_version(technician, project, node, step):
    previous_version = project.version

    push_response(technician, node, step, value_num=450)

    assert project.version == previous_version + 1


def test_refused_response_leaves_the_project_unchanged(device, project, node, step):
    expected = (project.status, project.version, project.updated_at)

    device.push_item(build_response_item(node, step, value_num=-1))

    assert (project.status, project.version, project.updated_at) == expected


def test_response_refreshes_the_progress_of_its_node(session, technician, node, step):
    push_response(technician, node, step, value_num=300)

    progress = session.get(NodeProgress, node.id)
    assert (progress.is_complete, progress.flagged_count) == (True, 1)


def test_response_to_a_submitted_project_is_marked(technician, project, node, step):
    project.status = "submitted"

    response = push_response(technician, node, step, value_num=450)

    assert (response.arrived_after_submit, project.status) == (True, "submitted")


def test_response_to_a_complete_project_is_refused(device, project, node, step):
    project.status = "complete"

    result = device.push_item(build_response_item(node, step, value_num=450))

    assert get_error_code(result) == "project_complete"


def test_response_to_a_replaced_template_is_accepted(organisation, author, technician, node, step):
    other = create_template_version(organisation, name="Fan")
    push_accepted_items(
        author, build_patch_item(node, template_id=other.template_id, template_version_id=other.id)
    )

    assert push_response(technician, node, step, value_num=450).value_num == 450


def test_scenario_5_response_under_a_deleted_node_is_stored(author, technician, system, node, step):
    push_accepted_items(author, build_delete_item(system))

    assert push_response(technician, node, step, value_num=450).value_num == 450


def test_scenario_7_note_is_stored_without_nul_and_lone_surrogate(technician, node, step):
    response = push_response(technician, node, step, note="Belt\x00 worn\ud83d 🔧 ")

    assert response.note == "Belt worn 🔧 "


def test_scenario_21_answer_to_a_removed_step_keeps_its_step(
    organisation, author, technician, project, version, node, step
):
    next_version = create_template_version(organisation, template=version.template, number=2)
    update_project_version(author, project, next_version)

    assert push_response(technician, node, step, value_num=450).step_id == step.id


def test_response_is_validated_against_the_version_that_it_answered(
    organisation, author, technician, project, system
):
    old_step = build_step(input="choice", choices=["Open", "Shut"])
    old_version = create_template_version(organisation, [old_step])
    node = create_node(project, system, old_version)
    new_step = build_step(input="choice", choices=["Open"], step_key=old_step.step_key)
    new_version = create_template_version(organisation, [new_step], old_version.template, number=2)
    update_project_version(author, project, new_version)

    assert push_response(technician, node, old_step, value_text="Shut").value_text == "Shut"


def build_deficiency_item(node, step, **payload):
    return build_response_item(node, step, deficiency_status="open", **payload)


def test_deficiencies_are_numbered_in_order_of_arrival(device, project, system, version, step):
    nodes = [create_node(project, system, version) for _ in range(3)]
    items = [build_deficiency_item(node, step) for node in nodes]

    results = device.push_items(*items[:2]) + device.push_items(items[2])

    assert [result["deficiency_number"] for result in results] == [1, 2, 3]


def test_deficiency_keeps_its_number_when_reported_again(device, technician, node, step):
    push_response(technician, node, step, deficiency_status="open")
    push_response(technician, node, step, note="Reported by mistake")

    assert device.push_item(build_deficiency_item(node, step, base_rev=2))["deficiency_number"] == 1


def test_number_of_a_withdrawn_deficiency_is_not_reused(
    device, technician, project, system, version, node, step
):
    push_response(technician, node, step, deficiency_status="open")
    push_response(technician, node, step, note="Reported by mistake")

    result = device.push_item(build_deficiency_item(create_node(project, system, version), step))

    assert result["deficiency_number"] == 2


@pytest.mark.parametrize(
    ("payload", "expected_code"),
    [
        ({"value_num": -1}, "invalid_response"),
        ({"value_text": "450"}, "invalid_response"),
        ({"na": True}, "invalid_response"),
        ({"note": "x" * 2001}, "invalid_response"),
        ({"photo_ids": [uuid4() for _ in range(11)]}, "invalid_response"),
        ({"value_num": 0.1234567}, "invalid_request"),
        ({"value_num": "450"}, "invalid_request"),
        ({"value_num": float("nan")}, "invalid_request"),
        ({"base_rev": 2**70}, "invalid_request"),
        ({"entered_at": "0001-01-01T00:00:00+23:00"}, "invalid_request"),
        ({"step_key": uuid4()}, "invalid_request"),
        ({"step_id": uuid4()}, "not_found"),
        ({"node_id": uuid4()}, "not_found"),
    ],
)
def test_invalid_item_is_refused_alone(device, node, step, payload, expected_code):
    refused, accepted = device.push_items(
        build_response_item(node, step, **payload), build_response_item(node, step, value_num=450)
    )

    assert (get_error_code(refused), accepted["status"]) == (expected_code, "ok")


def test_entity_id_must_be_the_derived_response_id(device, node, step):
    item = build_response_item(node, step, value_num=450) | {"entity_id": uuid4()}

    assert device.push_item(item)["error"]["details"] == {"field": "entity_id"}
