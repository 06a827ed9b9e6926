from sqlalchemy import select

from plenum.auth.schemas import Account
from plenum.auth.sessions import renew_session
from plenum.domain.enums import Role
from plenum.extensions import db
from plenum.models import Assignment, Project, User, UserSession
from plenum.projects.schemas import ProjectSummary
from plenum.sync.schemas import ProjectList


def get_project_list(session: UserSession, token: str) -> ProjectList:
    """Everything that a sync needs to find out that it has nothing to do."""
    user = session.user
    is_author = user.role == Role.AUTHOR
    return ProjectList(
        account=Account.from_user(user),
        renewed_token=renew_session(session, token),
        templates_revision=str(user.organisation.templates_revision) if is_author else None,
        projects=list_accessible_projects(user),
    )


def list_accessible_projects(user: User) -> list[ProjectSummary]:
    rows = db.session.execute(
        select(Project, Assignment.user_id.is_not(None))
        .join(
            Assignment,
            (Assignment.project_id == Project.id) & (Assignment.user_id == user.id),
            isouter=user.role == Role.AUTHOR,
        )
        .where(Project.org_id == user.org_id)
        .order_by(Project.name, Project.id)
    )
    return [
        ProjectSummary.from_project(project, is_assigned=is_assigned)
        for project, is_assigned in rows
    ]
