from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from pydantic import Field

from plenum.domain.enums import DeficiencyStatus, EntryMethod, ToleranceVerdict
from plenum.plan_templates.schemas import StepReply
from plenum.projects.schemas import ProjectSummary
from plenum.schemas import JsonDecimal, LongText, Schema


class ReviewFilter(StrEnum):
    ALL = auto()
    OUT_OF_TOLERANCE = auto()
    INCOMPLETE = auto()
    OPEN_DEFICIENCIES = auto()
    CORRECTED_DEFICIENCIES = auto()
    LATE = auto()
    DELETED = auto()


class ReviewQuery(Schema):
    filter: ReviewFilter = ReviewFilter.ALL
    cursor: UUID | None = Field(default=None, description="next_cursor of the previous page")


class ReviewCounts(Schema):
    """Covers the whole project. Only the last two counts include deleted nodes."""

    item_count: int
    incomplete_item_count: int
    passed_count: int
    flagged_count: int
    na_count: int
    open_deficiency_count: int
    corrected_deficiency_count: int
    late_count: int
    deleted_subtree_count: int
    deleted_response_count: int


class ReviewPhoto(Schema):
    id: UUID
    uploaded: bool


class ReviewVersion(Schema):
    template_name: str
    number: int


class ReviewRevision(Schema):
    server_rev: int
    value_num: JsonDecimal | None
    value_text: str | None
    initial_num: JsonDecimal | None
    na: bool
    na_reason: str
    note: str
    photos: list[ReviewPhoto]
    deficiency_status: DeficiencyStatus | None
    deficiency_description: str
    deficiency_number: int | None
    entry_method: EntryMethod
    entered_by_name: str
    entered_at: datetime
    received_at: datetime
    arrived_after_submit: bool
    arrived_after_unassignment: bool
    other_version: ReviewVersion | None = Field(
        description="The version that was answered, if the node now uses a different one"
    )


class ReviewEvaluation(Schema):
    value: JsonDecimal | None
    design_value: JsonDecimal | None
    percent_of_design: JsonDecimal | None
    difference: JsonDecimal | None
    verdict: ToleranceVerdict


class ReviewReading(Schema):
    step: StepReply
    is_step_removed: bool = Field(description="The node's current version lacks the step")
    is_missing: bool = Field(description="The step is required, and neither answered nor N/A")
    evaluation: ReviewEvaluation | None
    response: ReviewRevision | None


class ReviewGroup(Schema):
    """The item's nearest system, or, for a deleted item, its highest deleted ancestor."""

    node_id: UUID
    title: str


class ReviewItem(Schema):
    node_id: UUID
    name: str
    tag: str
    parent_label: str | None = Field(description="Set if the parent is equipment")
    group: ReviewGroup | None
    readings: list[ReviewReading]


class ReviewPage(Schema):
    project: ProjectSummary
    counts: ReviewCounts
    items: list[ReviewItem]
    next_cursor: UUID | None


class ReviewHistory(Schema):
    revisions: list[ReviewRevision] = Field(description="Newest first")


class ProjectReturn(Schema):
    comment: LongText


class ProjectCompletion(Schema):
    reviewed_version: int
