import pytest

from plenum.sync import submit
from tests.support.factories import create_template_version
from tests.support.sync import (
    build_add_item,
    build_delete_item,
    build_response_item,
    build_submit_item,
    get_error_code,
    push_accepted_items,
    push_response,
    update_project_version,
)


@pytest.fixture
def answered_project(technician, project, node, step):
    push_response(technician, node, step, value_num=450)
    return project


@pytest.fixture
def next_version(organisation, version):
    return create_template_version(organisation, template=version.template, number=2)


@pytest.mark.parametrize("status", ["assigned", "in_progress", "submitted"])
def test_submit_is_accepted(device, answered_project, version, status):
    answered_project.status = status

    result = device.push_item(build_submit_item(answered_project, [version]))

    assert (result["status"], answered_project.status) == ("ok", "submitted")


@pytest.mark.parametrize(
    ("status", "expected_code"),
    [("draft", "invalid_status_change"), ("complete", "project_complete")],
)
def test_submit_is_refused(author_device, answered_project, version, status, expected_code):
    answered_project.status = status

    result = author_device.push_item(build_submit_item(answered_project, [version]))

    assert (get_error_code(result), answered_project.status) == (expected_code, status)


def test_author_may_submit(author_device, answered_project, version):
    assert author_device.push_item(build_submit_item(answered_project, [version]))["status"] == "ok"


@pytest.mark.parametrize(
    "content",
    [
        {"value_num": 0},
        {"na": True, "na_reason": "Not installed"},
        {"value_num": 9000, "deficiency_status": "open"},
    ],
)
def test_submit_counts_an_answer_in_its_own_batch(device, project, version, node, step, content):
    device.push_items(
        build_response_item(node, step, **content), build_submit_item(project, [version])
    )

    assert project.status == "submitted"


def test_submit_names_the_missing_steps(device, project, version, node, step):
    error = device.push_item(build_submit_item(project, [version]))["error"]

    assert (error["code"], error["details"]) == (
        "project_incomplete",
        {
            "missing_count": 1,
            "missing_steps": [{"node_id": str(node.id), "step_key": str(step.step_key)}],
        },
    )


def test_list_of_missing_steps_is_capped(monkeypatch, author, device, project, system, version):
    monkeypatch.setattr(submit, "MAX_LISTED_MISSING_STEPS", 2)
    push_accepted_items(author, *[build_add_item(project, system.id, version) for _ in range(3)])

    details = device.push_item(build_submit_item(project, [version]))["error"]["details"]

    assert (details["missing_count"], len(details["missing_steps"])) == (3, 2)


def test_submit_ignores_a_deleted_subtree(author, device, project, version, system, node):
    push_accepted_items(author, build_delete_item(system))

    assert device.push_item(build_submit_item(project, [version]))["status"] == "ok"


def test_submit_with_an_older_version_needs_the_plan_update(
    author, device, answered_project, version, next_version
):
    update_project_version(author, answered_project, next_version)

    result = device.push_item(build_submit_item(answered_project, [version]))

    assert get_error_code(result) == "plan_update_required"


def test_older_version_that_no_item_uses_is_ignored(
    author, device, project, version, node, next_version
):
    update_project_version(author, project, next_version)
    push_accepted_items(author, build_delete_item(node))

    assert device.push_item(build_submit_item(project, [version]))["status"] == "ok"


def test_submit_of_an_earlier_round_is_refused(device, answered_project, version):
    item = build_submit_item(answered_project, [version])
    answered_project.review_round += 1

    assert get_error_code(device.push_item(item)) == "stale_review_round"


def test_replayed_submit_does_not_undo_a_return(device, answered_project, version):
    item = build_submit_item(answered_project, [version])
    device.push_item(item)
    answered_project.status, answered_project.review_round = "in_progress", 1

    device.push_item(item)

    assert answered_project.status == "in_progress"


def test_submit_clears_the_return_comment(device, answered_project, version):
    answered_project.return_comment = "Recheck SD-1"

    device.push_item(build_submit_item(answered_project, [version]))

    assert answered_project.return_comment == ""


def test_submit_advances_updated_at(device, answered_project, version):
    previous_updated_at = answered_project.updated_at

    device.push_item(build_submit_item(answered_project, [version]))

    assert answered_project.updated_at > previous_updated_at
