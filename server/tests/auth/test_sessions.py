from datetime import UTC, datetime, timedelta

import jwt
import pytest

from plenum.auth.codes import issue_sign_in_code
from plenum.auth.sessions import (
    encode_token,
    end_session,
    find_session,
    renew_session,
    start_session,
)
from plenum.auth.tasks import delete_expired_credentials
from plenum.models import SignInCode, UserSession
from plenum.transactions import commit_transaction
from tests.support.clients import create_client


def create_token(user, lifetime):
    session = find_session(start_session(user))
    session.expires_at = datetime.now(UTC) + lifetime
    return encode_token(session)


def test_sign_out_revokes_the_token(author):
    client = create_client(author)

    assert client.post("/auth/sign-out").status_code == 204
    assert client.get("/team").status_code == 401


def test_sign_out_keeps_the_sessions_of_other_devices(author):
    other_client = create_client(author)

    create_client(author).post("/auth/sign-out")

    assert other_client.get("/team").status_code == 200


def test_expired_token_has_no_session(technician):
    assert find_session(create_token(technician, timedelta(seconds=-1))) is None


def test_token_signed_with_another_key_has_no_session(technician):
    claims = jwt.decode(start_session(technician), options={"verify_signature": False})

    assert find_session(jwt.encode(claims, jwt.Key.load("x" * 32, "HS256"))) is None


def test_token_is_not_renewed_on_its_first_day(technician):
    token = start_session(technician)

    assert renew_session(find_session(token), token) is None


def test_older_token_is_renewed_for_thirty_days(technician):
    token = create_token(technician, timedelta(days=2))

    renewed_session = find_session(renew_session(find_session(token), token))

    assert renewed_session.expires_at - datetime.now(UTC) > timedelta(days=29, hours=23)


def test_renewal_does_not_revive_a_session_that_ends_concurrently(app, technician):
    token = create_token(technician, timedelta(days=2))
    commit_transaction()
    session = find_session(token)
    with app.app_context():
        end_session(session)
        commit_transaction()

    renewed_token = renew_session(session, token)
    commit_transaction()

    assert find_session(renewed_token) is None


@pytest.mark.parametrize(("lifetime_seconds", "is_kept"), [(-60, False), (60, True)])
def test_cleanup_deletes_only_expired_sessions(technician, session, lifetime_seconds, is_kept):
    create_token(technician, timedelta(seconds=lifetime_seconds))
    session.commit()

    delete_expired_credentials()

    assert session.query(UserSession).filter_by(user_id=technician.id).count() == is_kept


@pytest.mark.parametrize(("lifetime_seconds", "is_kept"), [(-60, False), (60, True)])
def test_cleanup_deletes_only_expired_codes(technician, session, lifetime_seconds, is_kept):
    issue_sign_in_code(technician)
    expires_at = datetime.now(UTC) + timedelta(seconds=lifetime_seconds)
    session.get(SignInCode, technician.id).expires_at = expires_at
    session.commit()

    delete_expired_credentials()

    assert session.query(SignInCode).filter_by(user_id=technician.id).count() == is_kept
