"""Creates and loads template versions."""

from collections.abc import Sequence
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.orm import aliased

from plenum.extensions import db
from plenum.models import Step, Template, TemplateVersion
from plenum.plan_templates.request_schemas import StepDefinition


def list_latest_versions(condition: ColumnElement[bool]) -> Sequence[TemplateVersion]:
    """Return the latest version of each Template that meets condition, by template name."""
    later_version = aliased(TemplateVersion)
    has_later_version = (
        select(later_version.id)
        .where(later_version.template_id == TemplateVersion.template_id)
        .where(later_version.number > TemplateVersion.number)
        .exists()
    )
    return db.session.scalars(
        select(TemplateVersion)
        .join(TemplateVersion.template)
        .where(condition, ~has_later_version)
        .order_by(func.lower(Template.name), Template.id)
    ).all()


def get_latest_version(template: Template) -> TemplateVersion:
    [version] = list_latest_versions(Template.id == template.id)
    return version


def create_version(
    template: Template, number: int, definitions: Sequence[StepDefinition]
) -> TemplateVersion:
    step_keys = assign_step_keys(template, definitions)
    steps = [build_step(definition, sort, step_keys) for sort, definition in enumerate(definitions)]
    version = TemplateVersion(template=template, number=number, steps=steps)
    db.session.add(version)
    db.session.flush()
    return version


def assign_step_keys(template: Template, definitions: Sequence[StepDefinition]) -> dict[UUID, UUID]:
    """Map each requested step_key to the one that is saved.

    A key only ever has one template, input and unit, so a stored value is never reinterpreted.
    """
    saved_steps = db.session.execute(
        select(Step.step_key, Step.input, Step.unit)
        .join(TemplateVersion)
        .where(TemplateVersion.template_id == template.id)
        .distinct()
    )
    identities = {tuple(row) for row in saved_steps}
    return {
        step.step_key: step.step_key
        if (step.step_key, step.input, step.unit) in identities
        else uuid4()
        for step in definitions
    }


def build_step(definition: StepDefinition, sort: int, step_keys: dict[UUID, UUID]) -> Step:
    columns = {name: value for name, value in definition if name not in ("step_key", "calculation")}
    step = Step(step_key=step_keys[definition.step_key], sort=sort, **columns)
    if calculation := definition.calculation:
        step.calculation_operation = calculation.operation
        step.calculation_input_keys = [step_keys[key] for key in calculation.input_keys]
        step.calculation_factor = calculation.factor
    return step
