from itertools import product

import pytest

from plenum.domain.enums import ProjectStatus
from plenum.domain.project_status import StatusEvent
from plenum.errors import ApiError
from plenum.models import Project
from plenum.projects.status import change_status, change_status_if_allowed

ALLOWED_CHANGES = [
    ("draft", "assign", "assigned"),
    ("assigned", "unassign_all", "draft"),
    ("assigned", "receive_response", "in_progress"),
    ("assigned", "submit", "submitted"),
    ("in_progress", "submit", "submitted"),
    ("submitted", "return", "in_progress"),
    ("submitted", "complete", "complete"),
    ("complete", "reopen", "in_progress"),
]
REFUSED_CHANGES = sorted(
    set(product(ProjectStatus, StatusEvent)) - {change[:2] for change in ALLOWED_CHANGES}
)


@pytest.mark.parametrize(("status", "event", "expected_status"), ALLOWED_CHANGES)
def test_allowed_event_changes_the_status(status, event, expected_status):
    project = Project(status=status)

    change_status(project, event)

    assert project.status == expected_status


@pytest.mark.parametrize(("status", "event"), REFUSED_CHANGES)
def test_every_other_event_is_refused(status, event):
    with pytest.raises(ApiError) as raised:
        change_status(Project(status=status), event)

    assert (raised.value.status, raised.value.description.code) == (409, "invalid_status_change")


def test_side_effect_without_a_transition_keeps_the_status():
    project = Project(status=ProjectStatus.SUBMITTED)

    change_status_if_allowed(project, StatusEvent.RECEIVE_RESPONSE)

    assert project.status == "submitted"
