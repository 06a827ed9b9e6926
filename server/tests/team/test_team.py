from functools import partial
from uuid import uuid4

import pytest

from plenum.extensions import mail
from tests.support.clients import create_client
from tests.support.concurrency import run_concurrently
from tests.support.factories import create_organisation, create_user
from tests.support.mail import fail_next_mail_connections
from tests.support.sign_in import post_code, receive_code


def invite_member(author, **fields):
    defaults = {"email": f"{uuid4().hex}@example.com", "display_name": "Ana", "role": "technician"}
    return create_client(author).post("/team", json=defaults | fields)


def update_member(author, member, **fields):
    return create_client(author).patch(f"/team/{member.id}", json=fields)


def test_list_holds_the_organisations_members_by_name(author, organisation):
    create_user(organisation, display_name="ben Inactive", active=False)
    create_user(create_organisation(), display_name="Outsider")

    members = create_client(author).get("/team").json["members"]

    assert [member["display_name"] for member in members] == ["ben Inactive", "Dana Author"]


def test_technician_cannot_invite(technician):
    assert invite_member(technician).status_code == 403


def test_invited_member_signs_in_to_the_authors_organisation(author):
    email = invite_member(author).json["email"]

    account = post_code(email, receive_code(email)).json["account"]

    assert (account["org_id"], account["role"]) == (str(author.org_id), "technician")


def test_invitation_names_the_inviter_and_the_organisation(author):
    with mail.record_messages() as messages:
        email = invite_member(author).json["email"]

    (message,) = messages
    assert message.recipients == [email]
    assert "Dana Author has added you to Northline Air Balance" in message.body


def test_invitation_arrives_after_the_mail_server_fails(author, monkeypatch):
    fail_next_mail_connections(monkeypatch, 1)

    with mail.record_messages() as messages:
        invite_member(author)

    assert len(messages) == 1


def test_invite_refuses_an_address_of_another_organisation_in_any_case(author):
    outsider = create_user(create_organisation())

    response = invite_member(author, email=outsider.email.upper())

    assert (response.status_code, response.json["error"]["code"]) == (409, "email_in_use")


@pytest.mark.parametrize(
    "fields",
    [{"email": "ana"}, {"display_name": " "}, {"display_name": "a" * 201}, {"role": "owner"}],
)
def test_invite_refuses_an_invalid_field(author, fields):
    response = invite_member(author, **fields)

    assert response.json["error"]["details"]["json"].keys() == fields.keys()


def test_name_is_trimmed_and_loses_unstorable_characters(author):
    assert invite_member(author, display_name=" An\x00a\ud800 ").json["display_name"] == "Ana"


def test_role_change_applies_to_an_existing_token(author, technician):
    technician_client = create_client(technician)

    update_member(author, technician, role="author")

    assert technician_client.get("/team").status_code == 200


def test_deactivation_applies_to_an_existing_token(author, technician):
    technician_client = create_client(technician)

    update_member(author, technician, active=False)

    assert technician_client.get("/team").status_code == 401


def test_reactivation_does_not_revive_an_old_token(author, technician):
    technician_client = create_client(technician)
    update_member(author, technician, active=False)

    update_member(author, technician, active=True)

    assert technician_client.get("/team").status_code == 401


def test_reactivated_member_can_sign_in(author, organisation):
    member = create_user(organisation, active=False)

    update_member(author, member, active=True)

    assert post_code(member.email, receive_code(member.email)).status_code == 200


def test_member_of_another_organisation_is_not_found(author):
    outsider = create_user(create_organisation())

    assert update_member(author, outsider, active=False).status_code == 404


@pytest.mark.parametrize("fields", [{"active": False}, {"role": "technician"}])
def test_last_active_author_cannot_be_removed(author, organisation, fields):
    create_user(organisation, role="author", active=False)

    response = update_member(author, author, **fields)

    assert response.json["error"]["code"] == "last_author"
    assert (author.role, author.active) == ("author", True)


def test_author_can_step_down_when_another_is_active(author, organisation):
    create_user(organisation, role="author")

    assert update_member(author, author, role="technician").json["role"] == "technician"


def test_one_author_remains_when_all_step_down_concurrently(organisation):
    authors = [create_user(organisation, role="author") for _ in range(6)]
    requests = [
        partial(create_client(author).patch, f"/team/{author.id}", json={"role": "technician"})
        for author in authors
    ]

    run_concurrently(requests)

    assert [author.role for author in authors].count("author") == 1
