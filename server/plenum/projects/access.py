from uuid import UUID

from sqlalchemy import select

from plenum.domain.enums import Role
from plenum.errors import ApiError, ErrorCode
from plenum.extensions import db
from plenum.models import Assignment, Project, User


def get_project(user: User, project_id: UUID, *, lock: bool = False) -> Project:
    """Return a project that user may read. A transaction that writes to it must pass lock=True."""
    query = select(Project).where(Project.id == project_id, Project.org_id == user.org_id)
    if lock:
        query = query.with_for_update(key_share=True).execution_options(populate_existing=True)
    project = db.session.scalar(query)
    if project is None:
        raise ApiError(404, ErrorCode.NOT_FOUND, f"project {project_id} does not exist")
    if user.role != Role.AUTHOR and not is_assigned(user, project):
        raise ApiError(403, ErrorCode.FORBIDDEN, f"user is not assigned to project {project_id}")
    return project


def is_assigned(user: User, project: Project) -> bool:
    return db.session.get(Assignment, (project.id, user.id)) is not None
