"""What an author can do from Review: Return, Mark complete, Reopen and restore a node."""

from uuid import UUID

from plenum.domain.project_status import StatusEvent
from plenum.domain.tree import (
    PlacementViolation,
    build_tree,
    is_node_deleted,
)
from plenum.errors import ApiError, ErrorCode
from plenum.models import EquipmentNode, User
from plenum.projects.access import get_project
from plenum.projects.changes import publish_record_change, publish_summary_change
from plenum.projects.schemas import ProjectSummary
from plenum.projects.service import summarise_project
from plenum.projects.status import change_status, validate_not_complete
from plenum.projects.timestamps import allocate_timestamps
from plenum.projects.tree_checks import (
    create_placement_error,
    validate_node_count,
    validate_placement,
)
from plenum.review.outline import load_outline_nodes
from plenum.review.service import get_node


def return_project(author: User, project_id: UUID, comment: str) -> ProjectSummary:
    project = get_project(author, project_id, lock=True)
    change_status(project, StatusEvent.RETURN)
    project.review_round += 1
    project.return_comment = comment
    publish_summary_change(project)
    return summarise_project(author, project)


def complete_project(author: User, project_id: UUID, reviewed_version: int) -> ProjectSummary:
    project = get_project(author, project_id, lock=True)
    change_status(project, StatusEvent.COMPLETE)
    if reviewed_version != project.version:
        message = f"project version is {project.version}, got reviewed_version {reviewed_version}"
        raise ApiError(409, ErrorCode.PROJECT_CHANGED, message)
    publish_summary_change(project)
    return summarise_project(author, project)


def reopen_project(author: User, project_id: UUID) -> ProjectSummary:
    project = get_project(author, project_id, lock=True)
    change_status(project, StatusEvent.REOPEN)
    project.review_round += 1
    publish_summary_change(project)
    return summarise_project(author, project)


def restore_node(author: User, project_id: UUID, node_id: UUID) -> None:
    """Undo the deletion of a node. A descendant that was deleted on its own stays deleted."""
    project = get_project(author, project_id, lock=True)
    node = get_node(project, node_id)
    validate_not_complete(project)
    validate_restoration(node)
    if not node.deleted:
        return
    node.deleted = False
    node.server_rev += 1
    [node.changed_at] = allocate_timestamps(project, 1)
    publish_record_change(project)


def validate_restoration(node: EquipmentNode) -> None:
    nodes_by_id = {row.id: row for row in load_outline_nodes(node.project_id)}
    nodes_by_id[node.id] = nodes_by_id[node.id]._replace(deleted=False)
    if is_node_deleted(nodes_by_id, node.parent_id):
        raise create_placement_error(node.id, node.parent_id, PlacementViolation.PARENT_NOT_FOUND)
    validate_placement(nodes_by_id, node.id, node.kind, node.parent_id)
    validate_node_count(len(build_tree(nodes_by_id.values())))
