from datetime import UTC, datetime
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import select

from plenum.extensions import db
from plenum.models import Project, ProjectTemplate, TemplateVersion, User
from plenum.plan_templates.schemas import TemplateVersionReply
from plenum.projects.access import get_project
from plenum.projects.service import summarise_project
from plenum.sync.downloads import record_download
from plenum.sync.record_queries import count_records, find_page_end, serialise_page_records
from plenum.sync.schemas import MIN_TIMESTAMP
from plenum.transactions import begin_snapshot


def serialise_bundle(user: User, project_id: UUID, device_id: UUID) -> str:
    record_download(user, project_id, device_id)
    return serialise_record_page(user, project_id, MIN_TIMESTAMP, count_remaining=True)


def serialise_record_page(
    user: User, project_id: UUID, since: datetime, *, count_remaining: bool
) -> str:
    """Return the JSON text of the RecordPage that follows since.

    Counting scans every later record, so a download that counted on each page would be quadratic.
    """
    begin_snapshot()
    project = get_project(user, project_id)
    page_end = find_page_end(project.id, since)
    cursor = (page_end or project.updated_at).astimezone(UTC)
    fields = {
        "project": summarise_project(user, project),
        "template_versions": list_changed_versions(project, since),
        "cursor": cursor,
        "has_more": page_end is not None,
        "remaining_count": count_records(project.id, cursor) if count_remaining else None,
    }
    json_by_field = {name: to_json(value).decode() for name, value in fields.items()}
    json_by_field |= serialise_page_records(project.id, since, cursor)
    return "{" + ",".join(f'"{name}":{value}' for name, value in json_by_field.items()) + "}"


def list_changed_versions(project: Project, since: datetime) -> list[TemplateVersionReply]:
    versions = db.session.scalars(
        select(TemplateVersion)
        .join(ProjectTemplate, ProjectTemplate.template_version_id == TemplateVersion.id)
        .where(ProjectTemplate.project_id == project.id, ProjectTemplate.changed_at > since)
        .order_by(ProjectTemplate.changed_at)
    )
    return [TemplateVersionReply.model_validate(version) for version in versions]
