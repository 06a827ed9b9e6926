"""Pairs the steps of each node with their responses, judged by the project's current version."""

from collections.abc import Iterable
from dataclasses import dataclass
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select

from plenum.bulk_sql import match_any_id
from plenum.domain.completion import evaluate_steps
from plenum.domain.protocols import DesignValues
from plenum.domain.tolerance import ReadingEvaluation
from plenum.extensions import db
from plenum.models import EquipmentNode, ProjectTemplate, Step, TemplateVersion
from plenum.review.revisions import Revision, load_responses


class VersionedStep(NamedTuple):
    step: Step
    version: TemplateVersion


class Reading(NamedTuple):
    # A step of the node's current version or, if that has no such step, the one that was answered.
    step: Step
    response: Revision | None
    # None for a step that is not numeric, and for a removed step, which is never judged.
    evaluation: ReadingEvaluation | None
    # The version that response answered, if the node now uses a different one.
    other_version: TemplateVersion | None
    is_step_removed: bool


@dataclass(frozen=True, slots=True)
class NodeReadings:
    version: TemplateVersion | None
    # One for each step of version, in order, followed by the responses to removed steps.
    readings: list[Reading]


def load_readings(project_id: UUID, node_ids: list[UUID]) -> dict[UUID, NodeReadings]:
    responses_by_node_id = load_responses(node_ids)
    nodes = db.session.execute(
        select(EquipmentNode.id, EquipmentNode.template_id, EquipmentNode.design_values).where(
            match_any_id(EquipmentNode.id, node_ids)
        )
    ).all()
    versions_by_template_id = load_current_versions(project_id)
    answered_steps = load_answered_steps(
        response for responses in responses_by_node_id.values() for response in responses.values()
    )
    return {
        node_id: build_node_readings(
            versions_by_template_id[template_id] if template_id else None,
            design_values,
            responses_by_node_id[node_id],
            answered_steps,
        )
        for node_id, template_id, design_values in nodes
    }


def load_current_versions(project_id: UUID) -> dict[UUID, TemplateVersion]:
    versions = db.session.scalars(
        select(TemplateVersion)
        .join(ProjectTemplate)
        .where(ProjectTemplate.project_id == project_id)
    )
    return {version.template_id: version for version in versions}


def load_answered_steps(revisions: Iterable[Revision]) -> dict[UUID, VersionedStep]:
    step_ids = {revision.step_id for revision in revisions}
    version_ids = select(Step.version_id).where(match_any_id(Step.id, step_ids))
    versions = db.session.scalars(
        select(TemplateVersion).where(TemplateVersion.id.in_(version_ids))
    )
    return {step.id: VersionedStep(step, version) for version in versions for step in version.steps}


def build_node_readings(
    version: TemplateVersion | None,
    design_values: DesignValues,
    responses: dict[UUID, Revision],
    answered_steps: dict[UUID, VersionedStep],
) -> NodeReadings:
    steps = version.steps if version else []
    evaluations = evaluate_steps(steps, responses, design_values)
    unmatched_responses = dict(responses)
    readings = []
    for step in steps:
        response = unmatched_responses.pop(step.step_key, None)
        answered_version = answered_steps[response.step_id].version if response else version
        other_version = None if answered_version is version else answered_version
        evaluation = evaluations.get(step.step_key)
        readings.append(Reading(step, response, evaluation, other_version, is_step_removed=False))

    removed_readings = []
    for response in unmatched_responses.values():
        step, answered_version = answered_steps[response.step_id]
        removed_readings.append(
            Reading(step, response, None, answered_version, is_step_removed=True)
        )
    removed_readings.sort(key=lambda reading: (reading.step.version_id, reading.step.sort))
    return NodeReadings(version, readings + removed_readings)
