"""What an author can do from Review: Return, Mark complete, Reopen and restore a node."""

from uuid import UUID

from plenum.domain.enums import ProjectStatus
from plenum.domain.limits import MAX_NODES_PER_PROJECT
from plenum.domain.project_status import StatusEvent
from plenum.domain.tree import (
    PlacementViolation,
    build_tree,
    find_placement_violation,
    is_node_deleted,
)
from plenum.errors import ApiError, ErrorCode
from plenum.live_updates.service import notify_project_changed
from plenum.models import EquipmentNode, Project, User
from plenum.projects.access import get_project, is_assigned
from plenum.projects.schemas import ProjectSummary
from plenum.projects.status import change_status
from plenum.projects.timestamps import allocate_timestamps
from plenum.review.outline import load_outline_nodes
from plenum.review.service import get_node


def return_project(author: User, project_id: UUID, comment: str) -> ProjectSummary:
    project = get_project(author, project_id, lock=True)
    change_status(project, StatusEvent.RETURN)
    project.review_round += 1
    project.return_comment = comment
    return publish_change(author, project)


def complete_project(author: User, project_id: UUID, reviewed_version: int) -> ProjectSummary:
    project = get_project(author, project_id, lock=True)
    change_status(project, StatusEvent.COMPLETE)
    if reviewed_version != project.version:
        message = f"project version is {project.version}, got reviewed_version {reviewed_version}"
        raise ApiError(409, ErrorCode.PROJECT_CHANGED, message)
    return publish_change(author, project)


def reopen_project(author: User, project_id: UUID) -> ProjectSummary:
    project = get_project(author, project_id, lock=True)
    change_status(project, StatusEvent.REOPEN)
    project.review_round += 1
    return publish_change(author, project)


def publish_change(author: User, project: Project) -> ProjectSummary:
    allocate_timestamps(project, 1)
    notify_project_changed(project.id)
    return ProjectSummary.from_project(project, is_assigned=is_assigned(author, project))


def restore_node(author: User, project_id: UUID, node_id: UUID) -> None:
    """Undo the deletion of a node. A descendant that was deleted on its own stays deleted."""
    project = get_project(author, project_id, lock=True)
    node = get_node(project, node_id)
    if project.status == ProjectStatus.COMPLETE:
        raise ApiError(409, ErrorCode.PROJECT_COMPLETE, f"project {project.id} is complete")
    validate_restoration(node)
    if not node.deleted:
        return
    node.deleted = False
    node.server_rev += 1
    [node.changed_at] = allocate_timestamps(project, 1)
    project.version += 1
    notify_project_changed(project.id)


def validate_restoration(node: EquipmentNode) -> None:
    nodes_by_id = {row.id: row for row in load_outline_nodes(node.project_id)}
    nodes_by_id[node.id] = nodes_by_id[node.id]._replace(deleted=False)
    violation = (
        PlacementViolation.PARENT_NOT_FOUND
        if is_node_deleted(nodes_by_id, node.parent_id)
        else find_placement_violation(nodes_by_id, node.id, node.kind, node.parent_id)
    )
    if violation:
        message = f"node {node.id} cannot be restored under {node.parent_id}: {violation}"
        raise ApiError(422, ErrorCode.INVALID_PARENT, message, {"reason": violation})
    node_count = len(build_tree(nodes_by_id.values()))
    if node_count > MAX_NODES_PER_PROJECT:
        message = f"node count must be at most {MAX_NODES_PER_PROJECT}, got {node_count}"
        raise ApiError(422, ErrorCode.NODE_LIMIT_EXCEEDED, message)
