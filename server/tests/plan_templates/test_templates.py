from concurrent.futures import ThreadPoolExecutor

import pytest

from plenum.auth.sessions import start_session
from plenum.domain.enums import Role
from tests.support.clients import create_client
from tests.support.factories import create_organisation, create_user
from tests.support.template_requests import (
    build_calculation_body,
    build_step_body,
    build_template_body,
    create_template,
    get_steps,
    post_version,
)

TEMPLATE_ACTIONS = ["versions", "duplicate", "archive", "restore"]


def list_templates(client):
    return client.get("/templates").json["templates"]


def post_action(client, template, action):
    if action == "versions":
        return post_version(client, template)
    return client.post(f"/templates/{template['id']}/{action}")


def test_create_stores_the_steps_in_order_as_version_1(client):
    create_template(client, [build_step_body(label="B"), build_step_body(label="A")])

    [template] = list_templates(client)

    assert template["latest_version"]["number"] == 1
    assert [step["label"] for step in get_steps(template)] == ["B", "A"]


def test_list_orders_templates_by_name(client):
    for name in ["pump", "VAV box", "Coil"]:
        create_template(client, name=name)

    assert [template["name"] for template in list_templates(client)] == ["Coil", "pump", "VAV box"]


def test_list_omits_templates_of_another_organisation(client):
    create_template(client)
    other_author = create_user(create_organisation(), role=Role.AUTHOR)

    assert list_templates(create_client(other_author)) == []


def test_technician_cannot_create_a_template(technician):
    response = create_client(technician).post("/templates", json=build_template_body())

    assert response.status_code == 403


@pytest.mark.parametrize("action", TEMPLATE_ACTIONS)
def test_technician_cannot_change_a_template(client, technician, action):
    template = create_template(client)

    assert post_action(create_client(technician), template, action).status_code == 403


@pytest.mark.parametrize("action", TEMPLATE_ACTIONS)
def test_template_of_another_organisation_is_not_found(client, action):
    template = create_template(client)
    other_author = create_user(create_organisation(), role=Role.AUTHOR)

    assert post_action(create_client(other_author), template, action).status_code == 404


@pytest.mark.parametrize("action", TEMPLATE_ACTIONS)
def test_each_write_changes_templates_revision(client, action):
    template = create_template(client)
    revision = client.get("/templates").json["templates_revision"]

    post_action(client, template, action)

    assert client.get("/templates").json["templates_revision"] != revision


def test_saving_creates_the_next_version_with_the_new_name(client):
    post_version(client, create_template(client), name="Diffuser")

    [template] = list_templates(client)

    assert (template["name"], template["latest_version"]["number"]) == ("Diffuser", 2)


def test_saving_is_refused_when_another_author_saved_first(client):
    template = create_template(client)
    post_version(client, template, name="First")

    response = post_version(client, template, name="Second")

    assert response.status_code == 409
    assert response.json["error"]["details"] == {"latest_version_number": 2}
    assert list_templates(client)[0]["name"] == "First"


def test_only_one_of_several_concurrent_saves_succeeds(app, session, client, author):
    template = create_template(client)
    token = start_session(author)
    session.commit()

    def save_version(_):
        thread_client = app.test_client()
        thread_client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {token}"
        return post_version(thread_client, template).status_code

    with ThreadPoolExecutor() as executor:
        assert sorted(executor.map(save_version, range(3))) == [201, 409, 409]


def test_step_keeps_its_key_when_its_label_changes(client):
    template = create_template(client)
    [step] = get_steps(template)

    [saved_step] = get_steps(post_version(client, template, [step | {"label": "Supply"}]).json)

    assert saved_step["step_key"] == step["step_key"]
    assert saved_step["id"] != step["id"]


@pytest.mark.parametrize("changes", [{"unit": "L/s"}, {"input": "text", "unit": ""}])
def test_step_gets_a_new_key_when_its_input_or_unit_changes(client, changes):
    template = create_template(client)
    [step] = get_steps(template)

    [saved_step] = get_steps(post_version(client, template, [step | changes]).json)

    assert saved_step["step_key"] != step["step_key"]


def test_calculation_follows_an_input_to_its_new_key(client):
    inputs = [build_step_body(), build_step_body()]
    template = create_template(client, [*inputs, build_calculation_body(inputs)])
    first, second, total = get_steps(template)

    response = post_version(client, template, [first | {"unit": "L/s"}, second, total])

    first, second, total = get_steps(response.json)
    assert total["calculation"]["input_keys"] == [first["step_key"], second["step_key"]]


def test_duplicate_is_named_as_a_copy(client):
    copy = post_action(client, create_template(client), "duplicate").json

    assert copy["name"] == "Air outlet (copy)"


def test_duplicate_copies_the_steps(client):
    inputs = [build_step_body(unit="CFM"), build_step_body(label="Return")]
    template = create_template(client, [*inputs, build_calculation_body(inputs, factor=1.08)])

    copy = post_action(client, template, "duplicate").json

    assert [step["label"] for step in get_steps(copy)] == ["Airflow", "Return", "Total"]


def test_duplicate_has_new_step_keys(client):
    template = create_template(client)

    copy = post_action(client, template, "duplicate").json

    assert get_steps(copy)[0]["step_key"] != get_steps(template)[0]["step_key"]


def test_duplicate_shortens_a_name_at_the_length_limit(client):
    template = create_template(client, name="x" * 200)

    assert post_action(client, template, "duplicate").json["name"] == "x" * 193 + " (copy)"


def test_archived_template_refuses_a_new_version(client):
    template = create_template(client)
    post_action(client, template, "archive")

    assert post_version(client, template).json["error"]["code"] == "template_archived"


def test_restored_template_accepts_a_new_version(client):
    template = create_template(client)
    post_action(client, template, "archive")
    post_action(client, template, "restore")

    assert post_version(client, template).status_code == 201
