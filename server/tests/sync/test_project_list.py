from datetime import timedelta

from plenum.auth import sessions
from tests.support.clients import create_client
from tests.support.factories import create_organisation, create_project, create_user
from tests.support.sync import get_json, push_response


def get_project_list(user):
    return get_json(create_client(user).get("/projects"))


def list_assignments(user):
    return {entry["name"]: entry["is_assigned"] for entry in get_project_list(user)["projects"]}


def test_technician_sees_only_assigned_projects(author, technician):
    create_project(author, assignees=[technician], name="Assigned")
    create_project(author, name="Other")

    assert list_assignments(technician) == {"Assigned": True}


def test_author_sees_every_project_of_the_organisation(author, technician):
    create_project(author, assignees=[author, technician], name="Assigned")
    create_project(author, name="Other")
    create_project(create_user(create_organisation(), role="author"), name="Foreign")

    assert list_assignments(author) == {"Assigned": True, "Other": False}


def test_list_carries_the_current_account(technician):
    assert get_project_list(technician)["account"]["role"] == "technician"


def test_only_an_author_gets_templates_revision(author, technician):
    revisions = [get_project_list(user)["templates_revision"] for user in (author, technician)]

    assert revisions == ["0", None]


def test_updated_at_changes_with_a_response(technician, node, step):
    [previous] = get_project_list(technician)["projects"]

    push_response(technician, node, step, value_num=450)

    assert get_project_list(technician)["projects"][0]["updated_at"] != previous["updated_at"]


def test_new_token_is_not_renewed(technician):
    assert get_project_list(technician)["renewed_token"] is None


def test_token_older_than_the_renewal_interval_is_renewed(technician, monkeypatch):
    with monkeypatch.context() as patch:
        patch.setattr(sessions, "SESSION_LIFETIME", timedelta(days=5))
        client = create_client(technician)

    token = get_json(client.get("/projects"))["renewed_token"]

    assert sessions.find_session(token).user_id == technician.id
