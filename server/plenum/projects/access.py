from uuid import UUID

from sqlalchemy import select

from plenum.domain.enums import Role
from plenum.errors import ApiError, ErrorCode, create_not_found_error
from plenum.extensions import db
from plenum.models import Assignment, Project, User


def get_project(user: User, project_id: UUID, *, lock: bool = False) -> Project:
    """Return a project that user may read. A transaction that writes to it must pass lock=True."""
    project = get_organisation_project(user, project_id, lock=lock)
    if not has_project_access(user, project):
        raise create_not_assigned_error(project)
    return project


def get_organisation_project(user: User, project_id: UUID, *, lock: bool = False) -> Project:
    """Return a project of the organisation of user, without checking the assignment."""
    query = select(Project).where(Project.id == project_id, Project.org_id == user.org_id)
    if lock:
        query = query.with_for_update(key_share=True).execution_options(populate_existing=True)
    project = db.session.scalar(query)
    if project is None:
        raise create_not_found_error("project", project_id)
    return project


def has_project_access(user: User, project: Project) -> bool:
    """project must belong to the organisation of user."""
    return user.role == Role.AUTHOR or is_assigned(user, project)


def is_assigned(user: User, project: Project) -> bool:
    return db.session.get(Assignment, (project.id, user.id)) is not None


def create_not_assigned_error(project: Project) -> ApiError:
    return ApiError(403, ErrorCode.FORBIDDEN, f"user is not assigned to project {project.id}")
