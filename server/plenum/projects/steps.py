"""Reads steps without the ORM, whose attributes are too slow for rules that run on every record."""

from collections import defaultdict
from collections.abc import Collection
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from plenum.bulk_sql import fetch_rows, match_any_id, select_fields
from plenum.domain.enums import CalculationOperation, DesignSource, StepInput, ToleranceKind
from plenum.models import Project, ProjectTemplate, Step, TemplateVersion


class StepRow(NamedTuple):
    template_id: UUID
    id: UUID
    step_key: UUID
    input: StepInput
    unit: str
    design_source: DesignSource
    design_fixed: Decimal | None
    tolerance_kind: ToleranceKind
    tolerance_pct: Decimal | None
    tolerance_lower_pct: Decimal | None
    tolerance_upper_pct: Decimal | None
    tolerance_absolute: Decimal | None
    required: bool
    choices: list[str]
    calculation_operation: CalculationOperation | None
    calculation_input_keys: list[UUID]
    calculation_factor: Decimal | None


# The steps of every version of each template that a project uses or has used.
SELECT_PROJECT_STEPS = (
    select_fields(StepRow, Step, TemplateVersion)
    .join_from(Step, TemplateVersion)
    .join(ProjectTemplate, ProjectTemplate.template_id == TemplateVersion.template_id)
)


def load_current_steps(project: Project) -> dict[UUID, list[StepRow]]:
    """Return the steps of the project's version of each template, in order, by template id."""
    query = SELECT_PROJECT_STEPS.where(
        ProjectTemplate.project_id == project.id,
        ProjectTemplate.template_version_id == Step.version_id,
    ).order_by(Step.sort)
    steps_by_template_id: defaultdict[UUID, list[StepRow]] = defaultdict(list)
    for step in fetch_rows(StepRow, query):
        steps_by_template_id[step.template_id].append(step)
    return steps_by_template_id


def load_steps_by_id(project: Project, step_ids: Collection[UUID]) -> dict[UUID, StepRow]:
    """Omits each step whose template the project has never used."""
    query = SELECT_PROJECT_STEPS.where(
        ProjectTemplate.project_id == project.id, match_any_id(Step.id, step_ids)
    )
    return {step.id: step for step in fetch_rows(StepRow, query)}
