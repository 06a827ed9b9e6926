import pytest

from tests.support.clients import create_client
from tests.support.factories import create_organisation, create_project, create_user


def assign_users(author, project, users):
    body = {"user_ids": [str(user.id) for user in users]}
    return create_client(author).put(f"/projects/{project.id}/assignments", json=body)


def list_assignee_ids(author, project):
    return create_client(author).get(f"/projects/{project.id}/assignments").json["user_ids"]


def test_put_replaces_the_assignees(author, technician, organisation):
    project = create_project(author, assignees=[create_user(organisation)])

    assign_users(author, project, [technician])

    assert list_assignee_ids(author, project) == [str(technician.id)]


def test_repeated_user_is_assigned_once(author, technician):
    project = create_project(author)

    assign_users(author, project, [technician, technician])

    assert list_assignee_ids(author, project) == [str(technician.id)]


def test_author_can_be_assigned(author):
    assert assign_users(author, create_project(author), [author]).json["is_assigned"] is True


def test_technician_cannot_assign(author, technician):
    project = create_project(author, assignees=[technician])

    assert assign_users(technician, project, []).status_code == 403


def test_user_of_another_organisation_is_refused_and_nothing_changes(author, technician):
    project = create_project(author, assignees=[technician])

    response = assign_users(author, project, [create_user(create_organisation())])

    assert response.status_code == 404
    assert list_assignee_ids(author, project) == [str(technician.id)]


def test_deactivated_user_cannot_be_added(author, organisation):
    user = create_user(organisation, active=False)

    assert assign_users(author, create_project(author), [user]).status_code == 404


def test_deactivated_assignee_can_be_kept(author, organisation):
    user = create_user(organisation, active=False)
    project = create_project(author, assignees=[user])

    assert assign_users(author, project, [user, author]).status_code == 200


def test_first_assignee_moves_a_draft_to_assigned(author, technician):
    assert assign_users(author, create_project(author), [technician]).json["status"] == "assigned"


def test_removing_the_last_assignee_returns_an_assigned_project_to_draft(author, technician):
    project = create_project(author, assignees=[technician])

    assert assign_users(author, project, []).json["status"] == "draft"


@pytest.mark.parametrize("status", ["draft", "in_progress", "submitted", "complete"])
def test_empty_assignee_list_keeps_any_other_status(author, status):
    project = create_project(author, status=status)

    assert assign_users(author, project, []).json["status"] == status


@pytest.mark.parametrize("status", ["assigned", "in_progress", "submitted", "complete"])
def test_new_assignee_keeps_any_status_but_draft(author, technician, status):
    project = create_project(author, assignees=[author], status=status)

    assert assign_users(author, project, [technician]).json["status"] == status
