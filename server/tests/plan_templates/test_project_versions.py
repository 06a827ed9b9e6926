from uuid import UUID

import pytest

from plenum.models import NodeProgress, TemplateVersion
from tests.support.clients import create_client
from tests.support.factories import create_node, create_project
from tests.support.template_requests import (
    build_step_body,
    create_template,
    get_steps,
    post_version,
)


@pytest.fixture
def first_template(client):
    step = build_step_body(unit="CFM", design_source="per_equipment", required=True)
    return create_template(client, [step])


@pytest.fixture
def project(author):
    return create_project(author)


@pytest.fixture
def node(session, project, first_template):
    version = session.get(TemplateVersion, UUID(first_template["latest_version"]["id"]))
    design_values = {get_steps(first_template)[0]["step_key"]: 500}
    return create_node(project, create_node(project), version, design_values=design_values)


@pytest.fixture
def template(client, first_template, node):
    """Version 2, which the project does not use yet. It changes the unit and adds a step."""
    steps = [get_steps(first_template)[0] | {"unit": "L/s"}, build_step_body(label="Velocity")]
    return post_version(client, first_template, steps).json


def list_outdated_projects(client, template):
    return client.get(f"/templates/{template['id']}/outdated-projects").json["projects"]


def post_update(client, template, projects):
    body = {
        "version_id": template["latest_version"]["id"],
        "project_ids": [str(project.id) for project in projects],
    }
    return client.post(f"/templates/{template['id']}/project-updates", json=body)


def get_version_numbers(client, project):
    [entry] = client.get(f"/projects/{project.id}/templates").json["templates"]
    return entry["current_version"]["number"], entry["latest_version"]["number"]


@pytest.mark.usefixtures("template")
def test_saving_a_version_leaves_the_project_on_its_version(client, project):
    assert get_version_numbers(client, project) == (1, 2)


def test_open_project_on_an_older_version_is_offered(client, template, project):
    [offer] = list_outdated_projects(client, template)

    assert (offer["id"], offer["version_number"]) == (str(project.id), 1)


@pytest.mark.parametrize("status", ["submitted", "complete"])
def test_project_that_is_not_open_is_not_offered(client, template, project, status):
    project.status = status

    assert list_outdated_projects(client, template) == []


@pytest.mark.parametrize("status", ["submitted", "complete"])
def test_project_that_is_not_open_cannot_be_updated(client, template, project, status):
    project.status = status

    assert post_update(client, template, [project]).json["error"]["code"] == "project_not_open"


def test_update_moves_the_project_to_the_latest_version(client, template, project):
    post_update(client, template, [project])

    assert get_version_numbers(client, project) == (2, 2)


def test_update_reaches_devices_by_pull(client, template, project):
    query = {"project_id": project.id, "since": project.updated_at.isoformat()}

    post_update(client, template, [project])

    page = client.get("/sync/pull", query_string=query).json
    assert [version["number"] for version in page["template_versions"]] == [2]


def test_repeated_update_does_not_advance_the_project_version(client, template, project):
    version = project.version

    post_update(client, template, [project])
    post_update(client, template, [project])

    assert project.version == version + 1


def test_update_recomputes_progress(session, client, template, project, node):
    post_update(client, template, [project])

    assert session.get(NodeProgress, node.id).step_count == 2


def test_update_keeps_design_values_under_an_old_key(
    client, first_template, template, project, node
):
    post_update(client, template, [project])

    assert node.design_values == {get_steps(first_template)[0]["step_key"]: 500}


def test_update_is_refused_when_a_later_version_exists(client, template, project):
    post_version(client, template)

    assert post_update(client, template, [project]).status_code == 409


def test_update_changes_no_project_when_one_is_refused(client, author, template, project):
    response = post_update(client, template, [project, create_project(author)])

    assert response.status_code == 404
    assert get_version_numbers(client, project) == (1, 2)


def test_technician_cannot_update_a_project(technician, template, project):
    assert post_update(create_client(technician), template, [project]).status_code == 403
