"""Bearer authentication. A route declares `@blueprint.auth_required(token_auth, roles=...)`."""

from typing import cast

from apiflask import HTTPTokenAuth

from plenum.auth.sessions import find_session
from plenum.domain.enums import Role
from plenum.models import User, UserSession

AUTHOR_ONLY = [Role.AUTHOR]


def get_session_role(session: UserSession) -> Role:
    return session.user.role


token_auth = HTTPTokenAuth()
token_auth.verify_token(find_session)
token_auth.get_user_roles(get_session_role)


def get_current_session() -> UserSession:
    return cast(UserSession, token_auth.current_user)


def get_current_user() -> User:
    return get_current_session().user
