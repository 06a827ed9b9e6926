"""Replies of the template routes. Sync and Review embed the step and version models."""

from uuid import UUID

from plenum.domain.enums import (
    CalculationOperation,
    DesignSource,
    ProjectStatus,
    StepInput,
    ToleranceKind,
    WorkType,
)
from plenum.schemas import JsonDecimal, Schema


class CalculationReply(Schema):
    operation: CalculationOperation
    input_keys: list[UUID]
    factor: JsonDecimal


class StepReply(Schema):
    id: UUID
    step_key: UUID
    label: str
    input: StepInput
    unit: str
    design_source: DesignSource
    design_fixed: JsonDecimal | None
    tolerance_kind: ToleranceKind
    tolerance_pct: JsonDecimal | None
    tolerance_lower_pct: JsonDecimal | None
    tolerance_upper_pct: JsonDecimal | None
    tolerance_absolute: JsonDecimal | None
    required: bool
    choices: list[str]
    records_initial: bool
    calculation: CalculationReply | None


class TemplateVersionReply(Schema):
    id: UUID
    template_id: UUID
    template_name: str
    number: int
    steps: list[StepReply]


class TemplateReply(Schema):
    id: UUID
    name: str
    work_type: WorkType
    archived: bool
    latest_version: TemplateVersionReply


class TemplateList(Schema):
    templates: list[TemplateReply]


class TemplateCatalogue(TemplateList):
    templates_revision: str


class OutdatedProject(Schema):
    id: UUID
    name: str
    site: str
    status: ProjectStatus
    version_number: int


class OutdatedProjectList(Schema):
    projects: list[OutdatedProject]


class ProjectTemplateReply(Schema):
    archived: bool
    current_version: TemplateVersionReply
    latest_version: TemplateVersionReply


class ProjectTemplateList(Schema):
    templates: list[ProjectTemplateReply]


class StarterTemplateReply(Schema):
    slug: str
    name: str
    work_type: WorkType
    description: str
    step_labels: list[str]


class StarterTemplateList(Schema):
    starters: list[StarterTemplateReply]
