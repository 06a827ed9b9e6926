"""A download record lets a device deliver its unsynced work after its user is unassigned."""

from enum import Enum, auto
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from plenum.extensions import db
from plenum.models import Project, ProjectDownload, User
from plenum.projects.access import (
    create_not_assigned_error,
    get_organisation_project,
    get_project,
    has_project_access,
)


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
    project = get_organisation_project(user, project_id)
    db.session.execute(
        delete(ProjectDownload).filter_by(
            project_id=project.id, user_id=user.id, device_id=device_id
        )
    )


def get_write_access(user: User, project: Project, device_id: UUID) -> WriteAccess:
    """project must belong to the organisation of user."""
    if has_project_access(user, project):
        return WriteAccess.FULL
    if db.session.get(ProjectDownload, (project.id, user.id, device_id)):
        return WriteAccess.AFTER_UNASSIGNMENT
    raise create_not_assigned_error(project)
