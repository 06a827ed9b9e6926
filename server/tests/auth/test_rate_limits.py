from uuid import uuid4

import pytest

from tests.support.sign_in import create_anonymous_client, post_code, post_code_request

pytestmark = pytest.mark.usefixtures("session")


@pytest.fixture
def client(settings, monkeypatch):
    """A client that may make two requests to each sign-in route."""
    monkeypatch.setattr(settings, "sign_in_client_limit", "2/hour")
    return create_anonymous_client()


def create_email():
    return f"{uuid4().hex}@example.com"


def test_sixth_request_for_an_address_is_refused_from_any_client():
    email = create_email()

    statuses = [post_code_request(email).status_code for _ in range(6)]

    assert statuses == [202] * 5 + [429]


def test_address_limit_ignores_case_and_spaces():
    email = create_email()
    for _ in range(5):
        post_code_request(email)

    response = post_code_request(f" {email.upper()}")

    assert response.json["error"]["code"] == "rate_limited"


def test_client_limit_spans_addresses(client):
    statuses = [post_code_request(create_email(), client).status_code for _ in range(3)]

    assert statuses == [202, 202, 429]


def test_client_limit_applies_to_verification(client):
    statuses = [post_code(create_email(), "123456", client).status_code for _ in range(3)]

    assert statuses == [400, 400, 429]


def test_forwarded_address_is_ignored_by_default(client):
    responses = [
        post_code_request(create_email(), client, headers={"X-Forwarded-For": f"192.0.2.{index}"})
        for index in range(3)
    ]

    assert responses[-1].status_code == 429
