from uuid import uuid4

import pytest

from plenum.models import Organisation
from tests.support.sign_in import post_code, receive_code

pytestmark = pytest.mark.usefixtures("session")


def run_command(app, name, email):
    options = ["--name", name, "--author-email", email, "--author-name", "Dana Reyes"]
    with app.app_context():
        return app.test_cli_runner().invoke(args=["create-organisation", *options])


def test_first_author_can_sign_in(app):
    email = f"{uuid4().hex}@example.com"

    run_command(app, "Summit Balancing", email)

    account = post_code(email, receive_code(email)).json["account"]
    assert (account["org_name"], account["role"]) == ("Summit Balancing", "author")


def test_address_in_use_creates_no_organisation(app, author, session):
    result = run_command(app, "Second Firm", author.email)

    assert "email already belongs to a user" in result.output
    assert session.query(Organisation).filter_by(name="Second Firm").count() == 0


def test_malformed_address_is_a_usage_error(app):
    result = run_command(app, "Summit Balancing", "dana")

    assert result.exit_code == 2
    assert "author_email: value is not a valid email address" in result.output
