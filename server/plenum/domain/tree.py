from collections import defaultdict
from collections.abc import Iterable, Iterator, Mapping
from dataclasses import dataclass
from enum import StrEnum, auto
from typing import Generic, TypeVar
from uuid import UUID

from plenum.domain.enums import NodeKind
from plenum.domain.limits import MAX_TREE_DEPTH
from plenum.domain.protocols import NodeFields

NodeT = TypeVar("NodeT", bound=NodeFields)

CHILD_KINDS: dict[NodeKind, tuple[NodeKind, ...]] = {
    NodeKind.SYSTEM: (NodeKind.SYSTEM, NodeKind.EQUIPMENT),
    NodeKind.EQUIPMENT: (NodeKind.EQUIPMENT, NodeKind.POINT),
    NodeKind.POINT: (),
}


class PlacementViolation(StrEnum):
    PARENT_NOT_FOUND = auto()
    KIND_NOT_ALLOWED = auto()
    CYCLE = auto()
    TOO_DEEP = auto()


@dataclass(frozen=True, slots=True)
class TreeEntry(Generic[NodeT]):
    node: NodeT
    # 1 for a child of the node where the traversal starts.
    depth: int
    # True if the node or one of its ancestors is deleted.
    is_deleted: bool


def get_allowed_child_kinds(parent_kind: NodeKind | None) -> tuple[NodeKind, ...]:
    """parent_kind is None for the top level."""
    return CHILD_KINDS[parent_kind or NodeKind.SYSTEM]


def can_have_template(kind: NodeKind) -> bool:
    return kind != NodeKind.SYSTEM


def build_tree(
    nodes: Iterable[NodeT], *, root_id: UUID | None = None, include_deleted: bool = False
) -> list[TreeEntry[NodeT]]:
    """List the descendants of root_id depth first, with siblings ordered by sort and then id."""
    children_by_parent_id: defaultdict[UUID | None, list[NodeT]] = defaultdict(list)
    for node in sorted(nodes, key=lambda node: (node.sort, node.id.int)):
        if include_deleted or not node.deleted:
            children_by_parent_id[node.parent_id].append(node)

    def walk_children(
        parent_id: UUID | None, depth: int, is_parent_deleted: bool
    ) -> Iterator[TreeEntry[NodeT]]:
        for child in children_by_parent_id.get(parent_id, ()):
            is_deleted = is_parent_deleted or child.deleted
            yield TreeEntry(child, depth, is_deleted)
            yield from walk_children(child.id, depth + 1, is_deleted)

    return list(walk_children(root_id, 1, False))


def get_path(nodes_by_id: Mapping[UUID, NodeT], node_id: UUID | None) -> list[NodeT]:
    """List the nodes from the root down to node_id, inclusive."""
    path: list[NodeT] = []
    while node_id is not None:
        path.append(nodes_by_id[node_id])
        node_id = path[-1].parent_id
    return path[::-1]


def is_node_deleted(nodes_by_id: Mapping[UUID, NodeFields], node_id: UUID | None) -> bool:
    return any(node.deleted for node in get_path(nodes_by_id, node_id))


def find_placement_violation(
    nodes_by_id: Mapping[UUID, NodeFields], node_id: UUID, kind: NodeKind, parent_id: UUID | None
) -> PlacementViolation | None:
    """Check adding a node under parent_id, or moving it there if node_id is in nodes_by_id.

    An add costs O(depth). Deleted descendants of a moved node are not counted, so restoring one
    needs this check again.
    """
    if parent_id is not None and parent_id not in nodes_by_id:
        return PlacementViolation.PARENT_NOT_FOUND
    parent_path = get_path(nodes_by_id, parent_id)
    if any(ancestor.id == node_id for ancestor in parent_path):
        return PlacementViolation.CYCLE
    if kind not in get_allowed_child_kinds(parent_path[-1].kind if parent_path else None):
        return PlacementViolation.KIND_NOT_ALLOWED
    is_move = node_id in nodes_by_id
    descendants = build_tree(nodes_by_id.values(), root_id=node_id) if is_move else []
    subtree_height = 1 + max((entry.depth for entry in descendants), default=0)
    if len(parent_path) + subtree_height > MAX_TREE_DEPTH:
        return PlacementViolation.TOO_DEEP
    return None
