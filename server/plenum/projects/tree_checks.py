"""The errors of the tree rules, which tree edits and Restore share."""

from collections.abc import Mapping
from uuid import UUID

from plenum.domain.enums import NodeKind
from plenum.domain.limits import MAX_NODES_PER_PROJECT
from plenum.domain.protocols import NodeFields
from plenum.domain.tree import PlacementViolation, find_placement_violation
from plenum.errors import ApiError, ErrorCode


def validate_node_count(node_count: int) -> None:
    if node_count > MAX_NODES_PER_PROJECT:
        message = f"node_count must be at most {MAX_NODES_PER_PROJECT}, got {node_count}"
        raise ApiError(422, ErrorCode.NODE_LIMIT_EXCEEDED, message)


def validate_placement(
    nodes_by_id: Mapping[UUID, NodeFields], node_id: UUID, kind: NodeKind, parent_id: UUID | None
) -> None:
    if violation := find_placement_violation(nodes_by_id, node_id, kind, parent_id):
        raise create_placement_error(node_id, parent_id, violation)


def create_placement_error(
    node_id: UUID, parent_id: UUID | None, violation: PlacementViolation
) -> ApiError:
    message = f"parent_id {parent_id} cannot hold node {node_id}: {violation}"
    return ApiError(422, ErrorCode.INVALID_PARENT, message, {"reason": violation})
