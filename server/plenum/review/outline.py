"""A project's tree with counts per node: enough to filter and total it without its responses."""

from dataclasses import dataclass
from functools import cached_property
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import func, or_, select

from plenum.bulk_sql import match_any_id
from plenum.domain.enums import DeficiencyStatus, NodeKind
from plenum.domain.tree import build_tree, can_have_template, get_path
from plenum.extensions import db
from plenum.models import EquipmentNode, NodeProgress, Response
from plenum.review.schemas import ReviewCounts, ReviewGroup

PATH_SEPARATOR = " › "


class OutlineNode(NamedTuple):
    id: UUID
    parent_id: UUID | None
    kind: NodeKind
    sort: int
    deleted: bool
    name: str
    tag: str
    has_template: bool
    is_complete: bool
    step_count: int
    passed_count: int
    flagged_count: int
    na_count: int

    @property
    def label(self) -> str:
        return self.tag or self.name

    @property
    def description(self) -> str:
        return "" if self.name == self.label else self.name

    @property
    def title(self) -> str:
        return self.name if self.name.startswith(self.tag) else f"{self.tag} · {self.name}"


class MarkCounts(NamedTuple):
    open_deficiency_count: int = 0
    corrected_deficiency_count: int = 0
    late_count: int = 0


NO_MARKS = MarkCounts()


@dataclass(frozen=True)
class ProjectOutline:
    # Every node, in tree order.
    nodes_by_id: dict[UUID, OutlineNode]
    # Nodes that are deleted themselves or through an ancestor.
    deleted_ids: set[UUID]
    marks_by_node_id: dict[UUID, MarkCounts]
    # Covers only nodes that are deleted or have no template.
    response_counts_by_node_id: dict[UUID, int]

    def get_live_nodes(self) -> list[OutlineNode]:
        return [node for node in self.nodes_by_id.values() if node.id not in self.deleted_ids]

    def is_deleted_root(self, node: OutlineNode) -> bool:
        return node.deleted and node.parent_id not in self.deleted_ids

    def get_marks(self, node: OutlineNode) -> MarkCounts:
        return self.marks_by_node_id.get(node.id, NO_MARKS)

    def get_parent_equipment(self, node: OutlineNode) -> OutlineNode | None:
        parent = self.nodes_by_id[node.parent_id] if node.parent_id else None
        return parent if parent and parent.kind != NodeKind.SYSTEM else None

    def get_group(self, node: OutlineNode) -> ReviewGroup | None:
        path = get_path(self.nodes_by_id, node.id)
        if deleted_nodes := [ancestor for ancestor in path if ancestor.deleted]:
            return ReviewGroup(node_id=deleted_nodes[0].id, title=deleted_nodes[0].title)
        if systems := [ancestor for ancestor in path if ancestor.kind == NodeKind.SYSTEM]:
            title = PATH_SEPARATOR.join(system.title for system in systems)
            return ReviewGroup(node_id=systems[-1].id, title=title)
        return None

    def compute_counts(self, nodes: list[OutlineNode]) -> ReviewCounts:
        items = [node for node in nodes if node.has_template]
        marks = [self.get_marks(node) for node in nodes]
        return ReviewCounts(
            item_count=len(items),
            incomplete_item_count=sum(not item.is_complete for item in items),
            passed_count=sum(item.passed_count for item in items),
            flagged_count=sum(item.flagged_count for item in items),
            na_count=sum(item.na_count for item in items),
            open_deficiency_count=sum(mark.open_deficiency_count for mark in marks),
            corrected_deficiency_count=sum(mark.corrected_deficiency_count for mark in marks),
            late_count=sum(mark.late_count for mark in marks),
            deleted_subtree_count=self.deleted_subtree_count,
            deleted_response_count=self.deleted_response_count,
        )

    @cached_property
    def deleted_subtree_count(self) -> int:
        return sum(self.is_deleted_root(self.nodes_by_id[node_id]) for node_id in self.deleted_ids)

    @cached_property
    def deleted_response_count(self) -> int:
        return sum(self.response_counts_by_node_id.get(node_id, 0) for node_id in self.deleted_ids)


def load_outline(project_id: UUID) -> ProjectOutline:
    entries = build_tree(load_outline_nodes(project_id), include_deleted=True)
    unplanned_node_ids = [
        entry.node.id
        for entry in entries
        if entry.is_deleted or (can_have_template(entry.node.kind) and not entry.node.has_template)
    ]
    return ProjectOutline(
        nodes_by_id={entry.node.id: entry.node for entry in entries},
        deleted_ids={entry.node.id for entry in entries if entry.is_deleted},
        marks_by_node_id=count_marks(project_id),
        response_counts_by_node_id=count_responses(unplanned_node_ids),
    )


def load_outline_nodes(project_id: UUID) -> list[OutlineNode]:
    rows = db.session.execute(
        select(
            EquipmentNode.id,
            EquipmentNode.parent_id,
            EquipmentNode.kind,
            EquipmentNode.sort,
            EquipmentNode.deleted,
            EquipmentNode.name,
            EquipmentNode.tag,
            EquipmentNode.template_id.is_not(None),
            func.coalesce(NodeProgress.is_complete, False),
            func.coalesce(NodeProgress.step_count, 0),
            func.coalesce(NodeProgress.passed_count, 0),
            func.coalesce(NodeProgress.flagged_count, 0),
            func.coalesce(NodeProgress.na_count, 0),
        )
        .outerjoin(NodeProgress)
        .where(EquipmentNode.project_id == project_id)
    ).all()
    return [OutlineNode._make(row) for row in rows]


def count_marks(project_id: UUID) -> dict[UUID, MarkCounts]:
    """Unlike node_progress, this also counts the responses to removed steps."""
    is_late = or_(Response.arrived_after_submit, Response.arrived_after_unassignment)
    rows = db.session.execute(
        select(
            Response.node_id,
            func.count().filter(Response.deficiency_status == DeficiencyStatus.OPEN),
            func.count().filter(Response.deficiency_status == DeficiencyStatus.CORRECTED),
            func.count().filter(is_late),
        )
        .where(Response.project_id == project_id, Response.deficiency_status.is_not(None) | is_late)
        .group_by(Response.node_id)
    )
    return {node_id: MarkCounts(*counts) for node_id, *counts in rows}


def count_responses(node_ids: list[UUID]) -> dict[UUID, int]:
    rows = db.session.execute(
        select(Response.node_id, func.count())
        .where(match_any_id(Response.node_id, node_ids))
        .group_by(Response.node_id)
    )
    return dict(rows.all())
