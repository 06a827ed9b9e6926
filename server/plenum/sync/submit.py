from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Row, select

from plenum.bulk_sql import match_any_id
from plenum.domain.completion import find_missing_steps
from plenum.domain.enums import ProjectStatus
from plenum.domain.project_status import StatusEvent
from plenum.domain.tree import build_tree
from plenum.errors import ApiError, ErrorCode
from plenum.extensions import db
from plenum.models import EquipmentNode, NodeProgress, Project, ProjectTemplate, TemplateVersion
from plenum.projects.changes import publish_summary_change
from plenum.projects.progress import load_answers
from plenum.projects.status import change_status
from plenum.projects.steps import load_current_steps
from plenum.sync.push_schemas import SubmitPayload

MAX_LISTED_MISSING_STEPS = 100

ItemRow = Row[*tuple[Any, ...]]


def submit_project(project: Project, payload: SubmitPayload) -> None:
    """Raise ApiError, and change nothing, if Submit is refused. The caller holds the row lock."""
    if payload.review_round != project.review_round:
        message = f"review_round is {project.review_round}, got {payload.review_round}"
        raise ApiError(409, ErrorCode.STALE_REVIEW_ROUND, message)
    if project.status == ProjectStatus.SUBMITTED:
        return
    items = list_live_items(project)
    validate_template_versions(project, items, payload.template_version_ids)
    validate_completeness(project, items)
    change_status(project, StatusEvent.SUBMIT)
    project.return_comment = ""
    publish_summary_change(project)


def list_live_items(project: Project) -> list[ItemRow]:
    """List the nodes that have a template and are not deleted, in display order."""
    nodes = db.session.execute(
        select(
            EquipmentNode.id,
            EquipmentNode.parent_id,
            EquipmentNode.kind,
            EquipmentNode.sort,
            EquipmentNode.deleted,
            EquipmentNode.template_id,
            NodeProgress.missing_required_count,
        )
        .outerjoin(NodeProgress)
        .where(EquipmentNode.project_id == project.id)
    )
    return [entry.node for entry in build_tree(nodes.all()) if entry.node.template_id]


def validate_template_versions(
    project: Project, items: Sequence[ItemRow], device_version_ids: Sequence[UUID]
) -> None:
    """Ignores a template that no item uses. One that the device lacks arrives by pull."""
    outdated_version_id = db.session.scalar(
        select(TemplateVersion.id)
        .join(ProjectTemplate, ProjectTemplate.template_id == TemplateVersion.template_id)
        .where(
            ProjectTemplate.project_id == project.id,
            ProjectTemplate.template_version_id != TemplateVersion.id,
            match_any_id(ProjectTemplate.template_id, {item.template_id for item in items}),
            match_any_id(TemplateVersion.id, device_version_ids),
        )
        .limit(1)
    )
    if outdated_version_id:
        message = f"template version {outdated_version_id} is not the project's version"
        raise ApiError(409, ErrorCode.PLAN_UPDATE_REQUIRED, message)


def validate_completeness(project: Project, items: Sequence[ItemRow]) -> None:
    incomplete_items = [item for item in items if item.missing_required_count]
    if not incomplete_items:
        return
    listed_items = incomplete_items[:MAX_LISTED_MISSING_STEPS]
    steps_by_template_id = load_current_steps(project)
    answers_by_node_id = load_answers([item.id for item in listed_items])
    missing_steps = [
        {"node_id": item.id, "step_key": step.step_key}
        for item in listed_items
        for step in find_missing_steps(
            steps_by_template_id[item.template_id], answers_by_node_id[item.id]
        )
    ]
    missing_count = sum(item.missing_required_count for item in incomplete_items)
    raise ApiError(
        409,
        ErrorCode.PROJECT_INCOMPLETE,
        f"missing_count must be 0, got {missing_count}",
        {"missing_count": missing_count, "missing_steps": missing_steps[:MAX_LISTED_MISSING_STEPS]},
    )
