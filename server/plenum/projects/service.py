from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert

from plenum.domain.project_status import StatusEvent
from plenum.errors import ApiError, ErrorCode
from plenum.extensions import db
from plenum.models import Assignment, Project, User
from plenum.projects.access import get_project, is_assigned
from plenum.projects.changes import publish_summary_change
from plenum.projects.schemas import NewProject, ProjectPatch, ProjectSummary
from plenum.projects.status import change_status_if_allowed


def summarise_project(user: User, project: Project) -> ProjectSummary:
    return ProjectSummary.from_project(project, is_assigned=is_assigned(user, project))


def create_project(author: User, details: NewProject) -> Project:
    db.session.execute(
        insert(Project)
        .values(org_id=author.org_id, created_by=author.id, **details.model_dump())
        .on_conflict_do_nothing(index_elements=[Project.id])
    )
    # If the id existed, this checks its organisation and applies the details of the retry.
    return update_project(author, details.id, ProjectPatch.model_validate(details))


def update_project(author: User, project_id: UUID, patch: ProjectPatch) -> Project:
    project = get_project(author, project_id, lock=True)
    for field_name, value in patch.model_dump(exclude_none=True).items():
        setattr(project, field_name, value)
    publish_summary_change(project)
    return project


def get_assignee_ids(project: Project) -> set[UUID]:
    query = select(Assignment.user_id).where(Assignment.project_id == project.id)
    return set(db.session.scalars(query))


def replace_assignees(author: User, project_id: UUID, user_ids: set[UUID]) -> Project:
    project = get_project(author, project_id, lock=True)
    previous_ids = get_assignee_ids(project)
    added_ids = user_ids - previous_ids
    removed_ids = previous_ids - user_ids
    validate_new_assignees(project, added_ids)
    db.session.add_all(Assignment(project_id=project.id, user_id=user_id) for user_id in added_ids)
    db.session.execute(
        delete(Assignment).where(
            Assignment.project_id == project.id, Assignment.user_id.in_(removed_ids)
        )
    )
    change_status_if_allowed(project, StatusEvent.ASSIGN if user_ids else StatusEvent.UNASSIGN_ALL)
    publish_summary_change(project, extra_user_ids=removed_ids)
    return project


def validate_new_assignees(project: Project, user_ids: set[UUID]) -> None:
    active_count = db.session.scalar(
        select(func.count()).where(
            User.id.in_(user_ids), User.org_id == project.org_id, User.active
        )
    )
    if active_count != len(user_ids):
        raise ApiError(
            404, ErrorCode.NOT_FOUND, "user_ids must name active users of the organisation"
        )
