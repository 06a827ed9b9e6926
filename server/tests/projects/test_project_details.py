import pytest

from tests.support.clients import create_client
from tests.support.factories import create_organisation, create_project, create_user

DETAILS = {"name": "Eastside Clinic", "site": "14 Mill Road", "work_type": "commissioning"}


def test_new_project_is_a_draft_with_the_given_details(author):
    response = create_client(author).post("/projects", json=DETAILS)

    assert response.status_code == 201
    assert response.json.items() >= (DETAILS | {"status": "draft"}).items()


@pytest.mark.parametrize("fields", [{"name": "  "}, {"site": "a" * 201}, {"work_type": "roofing"}])
def test_create_refuses_an_invalid_field(author, fields):
    response = create_client(author).post("/projects", json=DETAILS | fields)

    assert response.json["error"]["details"]["json"].keys() == fields.keys()


def test_create_with_a_repeated_id_updates_that_project(author):
    project = create_project(author)

    response = create_client(author).post("/projects", json=DETAILS | {"id": str(project.id)})

    assert (response.json["id"], project.name) == (str(project.id), "Eastside Clinic")


def test_create_with_the_id_of_another_organisations_project_changes_nothing(author):
    project = create_project(create_user(create_organisation(), role="author"), name="Theirs")

    response = create_client(author).post("/projects", json=DETAILS | {"id": str(project.id)})

    assert (response.status_code, project.name) == (404, "Theirs")


def test_assigned_technician_cannot_edit_a_project(author, technician):
    project = create_project(author, assignees=[technician])

    response = create_client(technician).patch(f"/projects/{project.id}", json=DETAILS)

    assert response.status_code == 403


def test_project_of_another_organisation_is_not_found(author):
    project = create_project(create_user(create_organisation(), role="author"))

    assert create_client(author).patch(f"/projects/{project.id}", json=DETAILS).status_code == 404


def test_edit_changes_only_the_given_fields(author):
    project = create_project(author, **DETAILS)

    create_client(author).patch(f"/projects/{project.id}", json={"site": ""})

    assert (project.name, project.site) == ("Eastside Clinic", "")


def test_edit_cannot_set_the_status(author):
    project = create_project(author)

    create_client(author).patch(f"/projects/{project.id}", json={"status": "complete"})

    assert project.status == "draft"


def test_edit_advances_updated_at(author):
    project = create_project(author)
    previous_updated_at = project.updated_at

    create_client(author).patch(f"/projects/{project.id}", json=DETAILS)

    assert project.updated_at > previous_updated_at
