"""Which sessions an event is addressed to. test/contract/liveUpdates.test.ts covers delivery."""

from datetime import UTC, datetime

import pytest

from plenum.auth.sessions import find_session, start_session
from plenum.extensions import db, socketio
from plenum.live_updates.service import get_session_room, notify_project_changed
from plenum.transactions import commit_transaction
from tests.support.clients import create_client
from tests.support.factories import create_organisation, create_project, create_user


@pytest.fixture
def emitted_room_lists(monkeypatch):
    room_lists = []
    monkeypatch.setattr(socketio, "emit", lambda _event, _payload, to: room_lists.append(to))
    return room_lists


@pytest.fixture
def project(author, technician):
    return create_project(author, assignees=[technician])


def create_session(user):
    return find_session(start_session(user))


def notify_and_commit(project):
    notify_project_changed(project.id)
    commit_transaction()


@pytest.mark.parametrize("user_fixture", ["author", "technician"])
def test_event_goes_to_authors_and_assignees(project, emitted_room_lists, request, user_fixture):
    user_session = create_session(request.getfixturevalue(user_fixture))

    notify_and_commit(project)

    assert emitted_room_lists == [[get_session_room(user_session.id)]]


def test_event_skips_an_unassigned_technician(project, organisation, emitted_room_lists):
    create_session(create_user(organisation))

    notify_and_commit(project)

    assert emitted_room_lists == []


def test_event_skips_an_author_of_another_organisation(project, emitted_room_lists):
    create_session(create_user(create_organisation(), role="author"))

    notify_and_commit(project)

    assert emitted_room_lists == []


def test_event_skips_a_deactivated_assignee(project, technician, emitted_room_lists):
    create_session(technician)
    technician.active = False

    notify_and_commit(project)

    assert emitted_room_lists == []


def test_event_skips_an_expired_session(project, technician, emitted_room_lists):
    create_session(technician).expires_at = datetime.now(UTC)

    notify_and_commit(project)

    assert emitted_room_lists == []


def test_event_waits_for_the_commit(project, author, emitted_room_lists):
    create_session(author)

    notify_project_changed(project.id)

    assert emitted_room_lists == []


def test_unassignment_notifies_the_removed_user(project, author, technician, emitted_room_lists):
    room = get_session_room(create_session(technician).id)

    create_client(author).put(f"/projects/{project.id}/assignments", json={"user_ids": []})

    assert room in emitted_room_lists[0]


def test_event_is_published_without_a_database_transaction(project, author, monkeypatch):
    transaction_states = []

    def record_transaction_state(*_arguments, **_options):
        transaction_states.append(db.session().in_transaction())

    monkeypatch.setattr(socketio, "emit", record_transaction_state)
    create_session(author)

    notify_and_commit(project)

    assert transaction_states == [False]
