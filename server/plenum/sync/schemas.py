"""The project list, the record pages and the reply to a push."""

from datetime import UTC, datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, AwareDatetime, Field

from plenum.auth.schemas import Account
from plenum.domain.enums import DeficiencyStatus, EntryMethod, NodeKind
from plenum.errors import ErrorDescription
from plenum.plan_templates.schemas import TemplateVersionReply
from plenum.projects.schemas import ProjectSummary
from plenum.schemas import JsonDecimal, Schema

# The bounds admit any setting of a device's clock, and keep a time zone conversion in range.
MIN_TIMESTAMP = datetime(2, 1, 1, tzinfo=UTC)
MAX_TIMESTAMP = datetime(9999, 1, 1, tzinfo=UTC)


def normalise_timestamp(value: datetime) -> datetime:
    if not MIN_TIMESTAMP <= value <= MAX_TIMESTAMP:
        raise ValueError(f"year must be from {MIN_TIMESTAMP.year} to {MAX_TIMESTAMP.year - 1}")
    return value.astimezone(UTC)


InputTimestamp = Annotated[AwareDatetime, AfterValidator(normalise_timestamp)]


class ProjectList(Schema):
    account: Account
    renewed_token: str | None = Field(description="Replaces the request's token when set.")
    templates_revision: str | None = Field(description="Null for a technician.")
    projects: list[ProjectSummary]


class BundleQuery(Schema):
    device_id: UUID


class PullQuery(Schema):
    project_id: UUID
    since: InputTimestamp = Field(description="The cursor of the previous page.")
    count_remaining: bool = Field(default=False, description="Whether to set remaining_count.")


class UserName(Schema):
    id: UUID
    display_name: str


class NodeRecord(Schema):
    id: UUID
    parent_id: UUID | None
    kind: NodeKind
    name: str
    tag: str
    sort: int
    template_id: UUID | None
    design_values: dict[str, float]
    deleted: bool
    server_rev: int


class ResponseRecord(Schema):
    """A page omits each field that has its default value."""

    node_id: UUID
    step_key: UUID
    step_id: UUID
    server_rev: int
    entered_by: UUID
    entered_at: str = Field(json_schema_extra={"format": "date-time"})
    entry_method: EntryMethod = EntryMethod.TYPED
    value_num: JsonDecimal | None = None
    value_text: str | None = None
    initial_num: JsonDecimal | None = None
    na: bool = False
    na_reason: str = ""
    note: str = ""
    photo_ids: list[UUID] = Field(default=[])
    deficiency_status: DeficiencyStatus | None = None
    deficiency_description: str = ""
    deficiency_number: int | None = None


class RecordPage(Schema):
    project: ProjectSummary
    template_versions: list[TemplateVersionReply]
    users: list[UserName]
    nodes: list[NodeRecord]
    responses: list[ResponseRecord]
    cursor: datetime = Field(description="Equals project.updated_at on the last page.")
    has_more: bool
    remaining_count: int | None = Field(
        description="Records after this page. Null in a pull without count_remaining."
    )


class AcceptedResult(Schema):
    id: UUID
    status: Literal["ok"]
    server_rev: int | None = Field(description="Null for Submit.")
    deficiency_number: int | None


class ConflictResult(Schema):
    id: UUID
    status: Literal["conflict"]
    server_value: ResponseRecord


class RefusedResult(Schema):
    id: UUID
    status: Literal["error"]
    error: ErrorDescription


PushResult = AcceptedResult | ConflictResult | RefusedResult


class PushReply(Schema):
    results: list[PushResult] = Field(description="One for each item, in the same order.")
    users: list[UserName] = Field(description="The users who entered the conflicting values.")
