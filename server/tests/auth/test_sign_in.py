import logging
from datetime import UTC, datetime, timedelta
from functools import partial

import pytest
from pydantic import SecretStr

from plenum.auth.sessions import find_session
from plenum.extensions import mail
from plenum.models import SignInCode
from tests.support.concurrency import run_concurrently
from tests.support.factories import create_user
from tests.support.mail import fail_next_mail_connections
from tests.support.sign_in import get_incorrect_code, post_code, post_code_request, receive_code


def test_request_mails_a_code_to_the_user(technician):
    with mail.record_messages() as messages:
        response = post_code_request(technician.email)

    assert response.status_code == 202
    assert [message.recipients for message in messages] == [[technician.email]]


def test_request_answers_the_same_for_known_and_unknown_addresses(technician):
    known = post_code_request(technician.email)
    unknown = post_code_request(f"unknown.{technician.email}")

    assert (unknown.status_code, unknown.json) == (known.status_code, known.json)


def test_request_sends_no_mail_to_an_unknown_address(technician):
    with mail.record_messages() as messages:
        post_code_request(f"unknown.{technician.email}")

    assert messages == []


def test_request_sends_no_mail_to_a_deactivated_user(organisation):
    user = create_user(organisation, active=False)

    with mail.record_messages() as messages:
        post_code_request(user.email)

    assert messages == []


@pytest.mark.usefixtures("session")
@pytest.mark.parametrize("email", ["", "sam", "a@example.com\nBcc: b@example.com", None, 7])
def test_request_refuses_a_malformed_address(email):
    response = post_code_request(email)

    assert (response.status_code, response.json["error"]["code"]) == (422, "invalid_request")


def test_code_arrives_after_the_mail_server_fails_twice(technician, monkeypatch):
    fail_next_mail_connections(monkeypatch, 2)

    code = receive_code(technician.email)

    assert post_code(technician.email, code).status_code == 200


def test_verify_returns_a_token_of_the_user(technician):
    response = post_code(technician.email, receive_code(technician.email))

    assert find_session(response.json["token"]).user == technician


def test_verify_returns_the_account(technician, organisation):
    response = post_code(technician.email, receive_code(technician.email))

    assert response.json["account"] == {
        "id": str(technician.id),
        "email": technician.email,
        "display_name": "Sam Technician",
        "role": "technician",
        "org_id": str(organisation.id),
        "org_name": organisation.name,
    }


def test_address_is_trimmed_and_case_insensitive(technician):
    typed_email = f"  {technician.email.upper()} "

    assert post_code(typed_email, receive_code(typed_email)).status_code == 200


def test_verify_refuses_an_incorrect_code(technician):
    response = post_code(technician.email, get_incorrect_code(receive_code(technician.email)))

    assert (response.status_code, response.json["error"]["code"]) == (400, "invalid_code")


def test_verify_answers_the_same_for_known_and_unknown_addresses(technician):
    code = get_incorrect_code(receive_code(technician.email))

    known = post_code(technician.email, code)
    unknown = post_code(f"unknown.{technician.email}", code)

    assert (unknown.status_code, unknown.json) == (known.status_code, known.json)


def test_verify_refuses_a_user_who_was_deactivated_after_the_request(technician):
    code = receive_code(technician.email)
    technician.active = False

    assert post_code(technician.email, code).status_code == 400


def test_code_expires_in_ten_minutes(technician, session):
    receive_code(technician.email)

    lifetime = session.get(SignInCode, technician.id).expires_at - datetime.now(UTC)

    assert timedelta(minutes=9) < lifetime <= timedelta(minutes=10)


def test_verify_refuses_an_expired_code(technician, session):
    code = receive_code(technician.email)
    session.get(SignInCode, technician.id).expires_at = datetime.now(UTC)

    assert post_code(technician.email, code).status_code == 400


def test_new_code_replaces_the_previous_one(technician, monkeypatch):
    random_numbers = iter([42, 43])
    monkeypatch.setattr("secrets.randbelow", lambda _: next(random_numbers))
    receive_code(technician.email)
    receive_code(technician.email)

    assert post_code(technician.email, "000042").status_code == 400
    assert post_code(technician.email, "000043").status_code == 200


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 400)])
def test_code_allows_five_attempts(technician, failure_count, expected_status):
    code = receive_code(technician.email)
    for _ in range(failure_count):
        post_code(technician.email, get_incorrect_code(code))

    assert post_code(technician.email, code).status_code == expected_status


def test_concurrent_attempts_cannot_exceed_five(technician, session):
    code = get_incorrect_code(receive_code(technician.email))

    run_concurrently([partial(post_code, technician.email, code)] * 8)

    assert session.get(SignInCode, technician.id).attempt_count == 5


def test_code_works_once_when_it_is_sent_concurrently(technician):
    code = receive_code(technician.email)

    responses = run_concurrently([partial(post_code, technician.email, code)] * 4)

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400]


def test_stored_hash_depends_on_the_secret_key(technician, settings, monkeypatch):
    code = receive_code(technician.email)
    monkeypatch.setattr(settings, "secret_key", SecretStr("x" * 32))

    assert post_code(technician.email, code).status_code == 400


def test_sign_in_logs_no_code_token_or_address(technician, caplog):
    with caplog.at_level(logging.INFO):
        code = receive_code(technician.email)
        token = post_code(technician.email, code).json["token"]

    assert "send_sign_in_code" in caplog.text
    assert [value for value in (code, token, technician.email) if value in caplog.text] == []
