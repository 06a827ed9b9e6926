"""The template versions that projects use."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import selectinload

from plenum.domain.enums import ProjectStatus
from plenum.errors import ApiError, ErrorCode
from plenum.extensions import db
from plenum.models import EquipmentNode, Project, ProjectTemplate, Template, TemplateVersion, User
from plenum.plan_templates.request_schemas import ProjectUpdateRequest
from plenum.plan_templates.schemas import (
    OutdatedProject,
    ProjectTemplateReply,
    TemplateVersionReply,
)
from plenum.plan_templates.service import create_conflict_error, get_template
from plenum.plan_templates.versions import get_latest_version, list_latest_versions
from plenum.projects.access import get_project
from plenum.projects.changes import publish_record_change
from plenum.projects.progress import refresh_node_progress
from plenum.projects.timestamps import allocate_timestamps

# A submitted project keeps the plan that it was checked against, until it is returned.
OPEN_STATUSES = (ProjectStatus.DRAFT, ProjectStatus.ASSIGNED, ProjectStatus.IN_PROGRESS)


def list_outdated_projects(author: User, template_id: UUID) -> list[OutdatedProject]:
    latest_version = get_latest_version(get_template(author, template_id))
    version_number = TemplateVersion.number.label("version_number")
    rows = db.session.execute(
        select(Project.id, Project.name, Project.site, Project.status, version_number)
        .join(ProjectTemplate, ProjectTemplate.project_id == Project.id)
        .join(ProjectTemplate.template_version)
        .where(
            ProjectTemplate.template_id == template_id,
            TemplateVersion.number < latest_version.number,
            Project.status.in_(OPEN_STATUSES),
        )
        .order_by(Project.name, Project.id)
    )
    return [OutdatedProject.model_validate(row) for row in rows]


def list_project_templates(author: User, project_id: UUID) -> list[ProjectTemplateReply]:
    project = get_project(author, project_id)
    project_templates = db.session.scalars(
        select(ProjectTemplate)
        .where(ProjectTemplate.project_id == project.id)
        .options(selectinload(ProjectTemplate.template_version))
    )
    versions = {row.template_id: row.template_version for row in project_templates}
    return [
        ProjectTemplateReply(
            archived=latest.template.archived,
            current_version=TemplateVersionReply.model_validate(versions[latest.template_id]),
            latest_version=TemplateVersionReply.model_validate(latest),
        )
        for latest in list_latest_versions(Template.id.in_(versions))
    ]


def update_projects(author: User, template_id: UUID, request: ProjectUpdateRequest) -> None:
    """Move every project to the latest version, or none. Responses and design values stay."""
    latest_version = get_latest_version(get_template(author, template_id))
    if request.version_id != latest_version.id:
        raise create_conflict_error(latest_version)
    # A fixed lock order keeps two concurrent updates from deadlocking.
    for project_id in sorted(set(request.project_ids)):
        update_project(get_project(author, project_id, lock=True), latest_version)


def update_project(project: Project, version: TemplateVersion) -> None:
    project_template = db.session.get(ProjectTemplate, (project.id, version.template_id))
    if project_template is None:
        message = f"project {project.id} does not use template {version.template_id}"
        raise ApiError(404, ErrorCode.NOT_FOUND, message)
    if project_template.template_version.number >= version.number:
        return
    if project.status not in OPEN_STATUSES:
        message = f"project {project.id} has status {project.status}"
        raise ApiError(409, ErrorCode.PROJECT_NOT_OPEN, message)
    project_template.template_version = version
    [project_template.changed_at] = allocate_timestamps(project, 1)
    refresh_node_progress(project, list_node_ids(project, version.template_id))
    publish_record_change(project)


def list_node_ids(project: Project, template_id: UUID) -> Sequence[UUID]:
    return db.session.scalars(
        select(EquipmentNode.id).where(
            EquipmentNode.project_id == project.id, EquipmentNode.template_id == template_id
        )
    ).all()
