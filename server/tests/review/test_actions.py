from itertools import product

import pytest

from plenum.domain.enums import ProjectStatus
from plenum.domain.limits import MAX_TEXT_LENGTH
from plenum.projects import changes
from tests.support.sync import SyncClient, build_submit_item

ALLOWED_CHANGES = {
    ("return", ProjectStatus.SUBMITTED): ProjectStatus.IN_PROGRESS,
    ("complete", ProjectStatus.SUBMITTED): ProjectStatus.COMPLETE,
    ("reopen", ProjectStatus.COMPLETE): ProjectStatus.IN_PROGRESS,
}
REFUSED_CHANGES = [
    change
    for change in product(["return", "complete", "reopen"], ProjectStatus)
    if change not in ALLOWED_CHANGES
]


def post_action(reviewed, action, status):
    reviewed.project.status = status
    bodies = {
        "return": {"comment": "Read SD-2 again."},
        "complete": {"reviewed_version": reviewed.project.version},
        "reopen": {},
    }
    return reviewed.post(action, **bodies[action])


@pytest.mark.parametrize(("action", "status"), ALLOWED_CHANGES)
def test_allowed_action_changes_the_status(reviewed, action, status):
    response = post_action(reviewed, action, status)

    assert response.json["status"] == reviewed.project.status == ALLOWED_CHANGES[action, status]


@pytest.mark.parametrize(("action", "status"), REFUSED_CHANGES)
def test_refused_action_keeps_the_status(reviewed, action, status):
    response = post_action(reviewed, action, status)

    assert (response.status_code, response.json["error"]["code"]) == (409, "invalid_status_change")
    assert reviewed.project.status == status


@pytest.mark.parametrize(("action", "status"), ALLOWED_CHANGES)
def test_action_advances_the_timestamp_that_devices_compare(reviewed, action, status):
    previous_timestamp = reviewed.project.updated_at

    post_action(reviewed, action, status)

    assert reviewed.project.updated_at > previous_timestamp


@pytest.mark.parametrize(("action", "status"), ALLOWED_CHANGES)
def test_action_notifies_connected_devices(reviewed, action, status, monkeypatch):
    notified_ids = []
    monkeypatch.setattr(
        changes,
        "notify_project_changed",
        lambda project_id, _user_ids: notified_ids.append(project_id),
    )

    post_action(reviewed, action, status)

    assert notified_ids == [reviewed.project.id]


@pytest.mark.parametrize(
    ("action", "status"), [("return", ProjectStatus.SUBMITTED), ("reopen", ProjectStatus.COMPLETE)]
)
def test_submit_from_before_the_action_is_stale(reviewed, action, status):
    submit_item = build_submit_item(reviewed.project)
    post_action(reviewed, action, status)

    result = SyncClient(reviewed.technician).push_item(submit_item)

    assert result["error"]["code"] == "stale_review_round"


def test_technician_receives_the_return_comment(reviewed):
    post_action(reviewed, "return", ProjectStatus.SUBMITTED)

    bundle = SyncClient(reviewed.technician).download_bundle(reviewed.project)

    assert bundle["project"]["return_comment"] == "Read SD-2 again."


@pytest.mark.parametrize("comment", [" \n", "x" * (MAX_TEXT_LENGTH + 1)], ids=["blank", "too long"])
def test_return_refuses_an_invalid_comment(reviewed, comment):
    reviewed.submit()

    assert reviewed.post("return", comment=comment).status_code == 422


def test_complete_is_refused_if_a_response_arrived_after_the_reviewed_page(reviewed):
    outlet = reviewed.add_item("SD-1")
    reviewed.save_response(outlet, value_num=500)
    reviewed.submit()
    reviewed_version = reviewed.get_page()["project"]["version"]
    reviewed.save_response(outlet, value_num=300)

    response = reviewed.post("complete", reviewed_version=reviewed_version)

    assert (response.status_code, response.json["error"]["code"]) == (409, "project_changed")
    assert reviewed.project.status == ProjectStatus.SUBMITTED
