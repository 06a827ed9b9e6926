from collections.abc import Collection
from functools import partial
from uuid import UUID

from sqlalchemy import func, or_, select

from plenum.domain.enums import Role
from plenum.extensions import db, socketio
from plenum.models import Assignment, Project, User, UserSession
from plenum.transactions import run_after_commit


def notify_project_changed(project_id: UUID, extra_user_ids: Collection[UUID] = ()) -> None:
    """After the commit, send project_changed to the users who may read the project.

    extra_user_ids names users who lost access in this transaction and must learn of that.
    The recipients are read now, so that an unresponsive Redis holds no database connection.
    """
    # Socket.IO treats an empty room list as a broadcast.
    if rooms := list_recipient_rooms(project_id, extra_user_ids):
        payload = {"project_id": str(project_id)}
        run_after_commit(partial(socketio.emit, "project_changed", payload, to=rooms))  # type: ignore[arg-type]


def list_recipient_rooms(project_id: UUID, extra_user_ids: Collection[UUID]) -> list[str]:
    """Each socket is in the room of its session, so access is decided anew for every event."""
    assignee_ids = select(Assignment.user_id).where(Assignment.project_id == project_id)
    session_ids = db.session.scalars(
        select(UserSession.id)
        .join(UserSession.user)
        .join(Project, Project.org_id == User.org_id)
        .where(
            Project.id == project_id,
            User.active,
            UserSession.expires_at > func.now(),
            or_(User.role == Role.AUTHOR, User.id.in_(assignee_ids), User.id.in_(extra_user_ids)),
        )
    )
    return [get_session_room(session_id) for session_id in session_ids]


def get_session_room(session_id: UUID) -> str:
    return f"session:{session_id}"
