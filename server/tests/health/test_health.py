import socket

import pytest
from sqlalchemy import event, text

from plenum.extensions import db
from tests.support.clients import create_client

pytestmark = pytest.mark.usefixtures("session")


@pytest.fixture
def closed_port():
    """A port that this test holds and that refuses connections."""
    with socket.socket() as reserved_socket:
        reserved_socket.bind(("127.0.0.1", 0))
        yield reserved_socket.getsockname()[1]


@pytest.fixture
def terminate_database_connection_at():
    """Make PostgreSQL end the connection at the next event of the given name, as a restart does."""
    engine = db.engine
    registrations = []

    def terminate_connection(connection, *_):
        connection.execute(text("SELECT pg_terminate_backend(pg_backend_pid())"))

    def register_listener(event_name):
        event.listen(engine, event_name, terminate_connection, once=True)
        registrations.append(event_name)

    yield register_listener
    for event_name in registrations:
        event.remove(engine, event_name, terminate_connection)


def test_health_needs_no_token():
    response = create_client().get("/health")

    assert (response.status_code, response.json) == (200, {"redis_available": True})


def test_health_stays_200_when_redis_is_down(settings, monkeypatch, closed_port):
    monkeypatch.setattr(settings, "redis_url", f"redis://127.0.0.1:{closed_port}")

    response = create_client().get("/health")

    assert (response.status_code, response.json) == (200, {"redis_available": False})


@pytest.mark.parametrize("event_name", ["before_execute", "commit"])
def test_lost_database_connection_answers_503(terminate_database_connection_at, event_name):
    client = create_client()
    terminate_database_connection_at(event_name)

    response = client.get("/health")

    assert (response.status_code, response.json["error"]["code"]) == (503, "service_unavailable")
