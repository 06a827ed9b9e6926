"""A download record lets a device deliver its unsynced work after its user is unassigned."""

from enum import Enum, auto
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from plenum.domain.enums import Role
from plenum.errors import ApiError, ErrorCode
from plenum.extensions import db
from plenum.models import Project, ProjectDownload, User
from plenum.projects.access import get_project, is_assigned


class WriteAccess(Enum):
    FULL = auto()
    # Responses and their photos only, marked for Review.
    AFTER_UNASSIGNMENT = auto()


def record_download(user: User, project_id: UUID, device_id: UUID) -> None:
    project = get_project(user, project_id)
    db.session.execute(
        insert(ProjectDownload)
        .values(project_id=project.id, user_id=user.id, device_id=device_id)
        .on_conflict_do_nothing()
    )


def release_download(user: User, project_id: UUID, device_id: UUID) -> None:
    """Needs no assignment, and succeeds if there is nothing to release."""
    project = db.session.get(Project, project_id)
    if project is None or project.org_id != user.org_id:
        raise ApiError(404, ErrorCode.NOT_FOUND, f"project {project_id} does not exist")
    db.session.execute(
        delete(ProjectDownload).filter_by(
            project_id=project_id, user_id=user.id, device_id=device_id
        )
    )


def get_write_access(user: User, project: Project, device_id: UUID) -> WriteAccess:
    """project must belong to the organisation of user."""
    if user.role == Role.AUTHOR or is_assigned(user, project):
        return WriteAccess.FULL
    if db.session.get(ProjectDownload, (project.id, user.id, device_id)):
        return WriteAccess.AFTER_UNASSIGNMENT
    raise ApiError(403, ErrorCode.FORBIDDEN, f"user is not assigned to project {project.id}")
