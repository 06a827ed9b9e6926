"""Applies tree edits to nodes in memory. A refused edit raises ApiError and changes nothing."""

from collections.abc import Mapping
from dataclasses import dataclass, replace
from datetime import datetime
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from plenum.domain.enums import NodeKind
from plenum.domain.tree import (
    build_tree,
    can_have_template,
    is_node_deleted,
)
from plenum.errors import ApiError, ErrorCode, create_not_found_error
from plenum.projects.tree_checks import validate_node_count, validate_placement
from plenum.sync.push_schemas import NodeAddition, NodeDeletion, NodeMove, NodePatch


class TreeEdit(NamedTuple):
    node_id: UUID
    change: NodeAddition | NodePatch | NodeMove | NodeDeletion


@dataclass(slots=True)
class NodeRow:
    """A row of equipment_nodes."""

    id: UUID
    project_id: UUID
    parent_id: UUID | None
    kind: NodeKind
    name: str
    tag: str
    sort: int
    template_id: UUID | None
    design_values: dict[str, float]
    deleted: bool = False
    server_rev: int = 0
    changed_at: datetime | None = None


@dataclass
class TreeEditor:
    project_id: UUID
    # The whole tree if an edit adds or moves a node; otherwise at least the edited nodes.
    nodes_by_id: dict[UUID, NodeRow]
    # The ids to add that some project already uses.
    used_node_ids: set[UUID]
    # The project's version of each template. Attaching a new template adds an entry.
    version_id_by_template_id: dict[UUID, UUID]
    # The versions that the edits name and that belong to the organisation.
    template_id_by_version_id: dict[UUID, UUID]
    non_negative_step_keys: set[UUID]
    # The number of nodes that are not deleted; None until it is needed, and after a deletion.
    live_node_count: int | None = None

    def apply_edit(self, edit: TreeEdit) -> NodeRow:
        match edit.change:
            case NodeAddition() as addition:
                node = self.add_node(edit.node_id, addition)
            case NodePatch() as patch:
                node = self.patch_node(self.get_node(edit.node_id), patch)
            case NodeMove() as move:
                node = self.move_node(self.get_node(edit.node_id), move)
            case NodeDeletion():
                node = replace(self.get_node(edit.node_id), deleted=True)
                self.live_node_count = None
        node.server_rev += 1
        self.nodes_by_id[node.id] = node
        return node

    def get_node(self, node_id: UUID) -> NodeRow:
        if node_id not in self.nodes_by_id:
            raise create_not_found_error("node", node_id)
        return self.nodes_by_id[node_id]

    def add_node(self, node_id: UUID, addition: NodeAddition) -> NodeRow:
        if node_id in self.used_node_ids or node_id in self.nodes_by_id:
            raise ApiError(409, ErrorCode.INVALID_REQUEST, f"node id {node_id} is in use")
        validate_placement(self.nodes_by_id, node_id, addition.kind, addition.parent_id)
        live_node_count = self.count_live_nodes()
        if not is_node_deleted(self.nodes_by_id, addition.parent_id):
            live_node_count += 1
        validate_node_count(live_node_count)
        design_values = self.merge_design_values({}, addition.design_values)
        self.attach_template(addition.kind, addition)
        self.live_node_count = live_node_count
        return NodeRow(
            id=node_id,
            project_id=self.project_id,
            parent_id=addition.parent_id,
            kind=addition.kind,
            name=addition.name,
            tag=addition.tag,
            sort=addition.sort,
            template_id=addition.template_id,
            design_values=design_values,
        )

    def patch_node(self, node: NodeRow, patch: NodePatch) -> NodeRow:
        design_values = self.merge_design_values(node.design_values, patch.design_values)
        self.attach_template(node.kind, patch)
        changes = patch.model_dump(include={"name", "tag", "sort"}, exclude_none=True)
        if "template_id" in patch.model_fields_set:
            changes["template_id"] = patch.template_id
        return replace(node, design_values=design_values, **changes)

    def move_node(self, node: NodeRow, move: NodeMove) -> NodeRow:
        validate_placement(self.nodes_by_id, node.id, node.kind, move.parent_id)
        is_parent_deleted = is_node_deleted(self.nodes_by_id, move.parent_id)
        if is_parent_deleted:
            self.live_node_count = None
        # Leaving a deleted subtree must not undo the deletion.
        leaves_deleted_subtree = (
            is_node_deleted(self.nodes_by_id, node.parent_id) and not is_parent_deleted
        )
        deleted = node.deleted or leaves_deleted_subtree
        return replace(node, parent_id=move.parent_id, sort=move.sort, deleted=deleted)

    def count_live_nodes(self) -> int:
        if self.live_node_count is None:
            self.live_node_count = len(build_tree(self.nodes_by_id.values()))
        return self.live_node_count

    def merge_design_values(
        self, design_values: dict[str, float], changes: Mapping[UUID, Decimal | None]
    ) -> dict[str, float]:
        merged_values = dict(design_values)
        for step_key, value in changes.items():
            if value is None:
                merged_values.pop(str(step_key), None)
            elif value < 0 and step_key in self.non_negative_step_keys:
                message = f"design value of step_key {step_key} must not be negative"
                raise ApiError(422, ErrorCode.INVALID_REQUEST, message, {"field": "design_values"})
            else:
                merged_values[str(step_key)] = float(value)
        return merged_values

    def attach_template(self, kind: NodeKind, change: NodeAddition | NodePatch) -> None:
        """Must be an edit's last check, because it adds the version to the project."""
        template_id, version_id = change.template_id, change.template_version_id
        if template_id is None:
            return
        if not can_have_template(kind):
            message = f"a node of kind {kind} cannot have a template"
            raise ApiError(422, ErrorCode.INVALID_REQUEST, message, {"field": "template_id"})
        if template_id in self.version_id_by_template_id:
            return
        if version_id is None or self.template_id_by_version_id.get(version_id) != template_id:
            message = f"template {template_id} has no version {version_id}"
            raise ApiError(404, ErrorCode.NOT_FOUND, message)
        self.version_id_by_template_id[template_id] = version_id
