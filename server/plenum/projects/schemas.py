from datetime import UTC, datetime
from typing import Self
from uuid import UUID, uuid4

from pydantic import Field

from plenum.domain.enums import ProjectStatus, WorkType
from plenum.models import Project
from plenum.schemas import NameText, OptionalNameText, Schema

MAX_ASSIGNEES_PER_PROJECT = 1000


class ProjectSummary(Schema):
    id: UUID
    name: str
    site: str
    work_type: WorkType
    status: ProjectStatus
    version: int
    review_round: int
    return_comment: str
    updated_at: datetime
    is_assigned: bool

    @classmethod
    def from_project(cls, project: Project, *, is_assigned: bool) -> Self:
        return cls(
            id=project.id,
            name=project.name,
            site=project.site,
            work_type=project.work_type,
            status=project.status,
            version=project.version,
            review_round=project.review_round,
            return_comment=project.return_comment,
            # Devices compare this as text, so it must not follow the connection's time zone.
            updated_at=project.updated_at.astimezone(UTC),
            is_assigned=is_assigned,
        )


class NewProject(Schema):
    """A repeated id updates that project, so a retry after a lost reply creates no duplicate."""

    id: UUID = Field(default_factory=uuid4)
    name: NameText
    site: OptionalNameText
    work_type: WorkType


class ProjectPatch(Schema):
    """An omitted or null field keeps its value."""

    name: NameText | None = None
    site: OptionalNameText | None = None
    work_type: WorkType | None = None


class AssigneeList(Schema):
    user_ids: list[UUID] = Field(max_length=MAX_ASSIGNEES_PER_PROJECT)
