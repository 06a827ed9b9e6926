from datetime import UTC, datetime, timedelta
from uuid import UUID

import jwt
from sqlalchemy import delete, select, update
from sqlalchemy.orm import contains_eager

from plenum.extensions import db, get_settings
from plenum.models import User, UserSession

SESSION_LIFETIME = timedelta(days=30)
RENEWAL_INTERVAL = timedelta(days=1)
TOKEN_ALGORITHM = "HS256"


def start_session(user: User) -> str:
    """Return the bearer token of a new session."""
    session = UserSession(user_id=user.id, expires_at=datetime.now(UTC) + SESSION_LIFETIME)
    db.session.add(session)
    db.session.flush()
    return encode_token(session)


def end_session(session: UserSession) -> None:
    db.session.execute(delete(UserSession).where(UserSession.id == session.id))


def end_user_sessions(user: User) -> None:
    db.session.execute(delete(UserSession).where(UserSession.user_id == user.id))


def renew_session(session: UserSession, token: str) -> str | None:
    """Return a token with a full lifetime, or None if token is newer than RENEWAL_INTERVAL.

    The token's own expiry decides, so a renewal whose reply was lost is issued again.
    """
    expires_at = datetime.now(UTC) + SESSION_LIFETIME
    claims = jwt.decode(token, options={"verify_signature": False})
    if expires_at - datetime.fromtimestamp(claims["exp"], UTC) < RENEWAL_INTERVAL:
        return None
    # Unlike an ORM flush, this statement succeeds if a concurrent sign-out has deleted the row.
    db.session.execute(
        update(UserSession).where(UserSession.id == session.id).values(expires_at=expires_at)
    )
    return encode_token(session)


def load_signing_key() -> jwt.Key:
    return jwt.Key.load(get_settings().secret_key.get_secret_value(), TOKEN_ALGORITHM)


def encode_token(session: UserSession) -> str:
    claims = {"sid": str(session.id), "exp": session.expires_at}
    return jwt.encode(claims, load_signing_key(), TOKEN_ALGORITHM)


def find_session(token: str) -> UserSession | None:
    """Return the session of token, unless it expired or ended, or its user is deactivated."""
    try:
        claims = jwt.decode(
            token,
            load_signing_key(),
            [TOKEN_ALGORITHM],
            options={"require": ["exp", "sid"]},
        )
    except jwt.InvalidTokenError:
        return None
    return db.session.scalar(
        select(UserSession)
        .join(UserSession.user)
        .options(contains_eager(UserSession.user))
        .where(UserSession.id == UUID(claims["sid"]), User.active)
    )
