from flask import Flask
from flask_socketio import join_room
from socketio import RedisManager
from socketio.exceptions import ConnectionRefusedError

from plenum.auth.sessions import find_session
from plenum.errors import OUTAGE_ERRORS, ErrorCode
from plenum.extensions import REDIS_CLIENT_OPTIONS, socketio
from plenum.live_updates.service import get_session_room
from plenum.settings import Settings

# A client sends only its token.
MAX_MESSAGE_BYTES = 4096


def init_live_updates(app: Flask, settings: Settings) -> None:
    socketio.init_app(  # type: ignore[call-arg]
        app,
        async_mode="gevent",
        # Long polling needs sticky sessions, which gunicorn's workers do not have.
        transports=["websocket"],
        # The token travels in a message, never in a cookie, so the origin grants nothing.
        cors_allowed_origins="*",
        max_http_buffer_size=MAX_MESSAGE_BYTES,
        client_manager=RedisManager(
            settings.redis_url,
            channel=f"{settings.redis_key_prefix}:live_updates",
            redis_options=REDIS_CLIENT_OPTIONS,
        ),
    )
    socketio.on_event("connect", authenticate_socket)


def authenticate_socket(credentials: object = None) -> None:
    token = credentials.get("token") if isinstance(credentials, dict) else None
    try:
        session = find_session(token) if isinstance(token, str) else None
    except OUTAGE_ERRORS as error:
        raise ConnectionRefusedError(ErrorCode.SERVICE_UNAVAILABLE) from error
    if session is None:
        raise ConnectionRefusedError(ErrorCode.UNAUTHENTICATED)
    join_room(get_session_room(session.id))
