"""Keeps node_progress equal to what the completion rule gives for the stored responses."""

from collections import defaultdict
from collections.abc import Collection
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import delete, select

from plenum.bulk_sql import fetch_rows, match_any_id, select_fields, upsert_rows
from plenum.domain.completion import ItemProgress, compute_item_progress
from plenum.domain.enums import DeficiencyStatus
from plenum.extensions import db
from plenum.models import EquipmentNode, NodeProgress, Project, Response
from plenum.projects.steps import load_current_steps


class AnswerRow(NamedTuple):
    node_id: UUID
    step_key: UUID
    value_num: Decimal | None
    value_text: str | None
    na: bool
    photo_ids: list[UUID]
    deficiency_status: DeficiencyStatus | None


SELECT_ANSWERS = select_fields(AnswerRow, Response)


def refresh_node_progress(project: Project, node_ids: Collection[UUID] | None = None) -> None:
    """Recompute the given nodes, or all of them. The caller holds the project's row lock.

    Deleted nodes keep their progress, so restoring one needs no refresh.
    """
    query = select(EquipmentNode.id, EquipmentNode.template_id, EquipmentNode.design_values).where(
        EquipmentNode.project_id == project.id
    )
    if node_ids is not None:
        query = query.where(match_any_id(EquipmentNode.id, node_ids))
    nodes = db.session.execute(query).all()
    steps_by_template_id = load_current_steps(project)
    answers_by_node_id = load_answers([node_id for node_id, _, _ in nodes])

    rows, detached_node_ids = [], []
    for node_id, template_id, design_values in nodes:
        if template_id is None:
            detached_node_ids.append(node_id)
            continue
        progress = compute_item_progress(
            steps_by_template_id[template_id], answers_by_node_id[node_id], design_values
        )
        rows.append(build_progress_row(project, node_id, progress))
    upsert_rows(NodeProgress, rows)
    if detached_node_ids:
        db.session.execute(
            delete(NodeProgress).where(match_any_id(NodeProgress.node_id, detached_node_ids))
        )


def build_progress_row(project: Project, node_id: UUID, progress: ItemProgress) -> object:
    counts = {name: getattr(progress, name) for name in ItemProgress.__dataclass_fields__}
    return {"node_id": node_id, "project_id": project.id, **counts}


def load_answers(node_ids: Collection[UUID]) -> defaultdict[UUID, dict[UUID, AnswerRow]]:
    """Return the fields that completion depends on, by node id and step_key."""
    answers_by_node_id: defaultdict[UUID, dict[UUID, AnswerRow]] = defaultdict(dict)
    query = SELECT_ANSWERS.where(match_any_id(Response.node_id, node_ids))
    for answer in fetch_rows(AnswerRow, query):
        answers_by_node_id[answer.node_id][answer.step_key] = answer
    return answers_by_node_id
