"""Builds the pages of Review and the history of one reading."""

from collections.abc import Container
from uuid import UUID

from plenum.errors import ApiError, ErrorCode, create_not_found_error
from plenum.extensions import db
from plenum.models import EquipmentNode, Project, TemplateVersion, User
from plenum.plan_templates.schemas import StepReply
from plenum.projects.access import get_project
from plenum.projects.service import summarise_project
from plenum.review.filters import filter_readings, is_missing, is_node_listed
from plenum.review.outline import OutlineNode, ProjectOutline, load_outline
from plenum.review.readings import (
    Reading,
    load_answered_steps,
    load_current_versions,
    load_readings,
)
from plenum.review.revisions import Revision, load_history, load_uploaded_photos
from plenum.review.schemas import (
    ReviewEvaluation,
    ReviewHistory,
    ReviewItem,
    ReviewPage,
    ReviewPhoto,
    ReviewQuery,
    ReviewReading,
    ReviewRevision,
    ReviewVersion,
)

# A page holds whole items, and ends with the one that reaches either limit.
MAX_PAGE_ITEM_COUNT = 50
MAX_PAGE_STEP_COUNT = 200


def get_review_page(author: User, project_id: UUID, query: ReviewQuery) -> ReviewPage:
    # The project is read first, so the page holds every response up to project.version.
    # A response that arrives while the page is built makes Mark complete answer 409.
    project = get_project(author, project_id)
    outline = load_outline(project.id)
    matching_nodes = [
        node
        for node in list_nodes_after(outline, query.cursor)
        if is_node_listed(outline, node, query.filter)
    ]
    page_nodes = slice_page(matching_nodes)
    readings_by_node_id = load_readings(project.id, [node.id for node in page_nodes])
    uploaded_photos = load_uploaded_photos(
        reading.response
        for node_readings in readings_by_node_id.values()
        for reading in node_readings.readings
        if reading.response
    )
    items = []
    for node in page_nodes:
        readings = filter_readings(readings_by_node_id[node.id].readings, query.filter)
        items.append(build_item(outline, node, readings, uploaded_photos))
    return ReviewPage(
        project=summarise_project(author, project),
        counts=outline.compute_counts(outline.get_live_nodes()),
        items=items,
        next_cursor=page_nodes[-1].id if len(page_nodes) < len(matching_nodes) else None,
    )


def list_nodes_after(outline: ProjectOutline, cursor: UUID | None) -> list[OutlineNode]:
    """The outline keeps deleted nodes, so a cursor stays valid when its node is deleted."""
    nodes = list(outline.nodes_by_id.values())
    if cursor is None:
        return nodes
    if cursor not in outline.nodes_by_id:
        raise ApiError(422, ErrorCode.INVALID_REQUEST, f"cursor {cursor} is not in the project")
    return nodes[list(outline.nodes_by_id).index(cursor) + 1 :]


def slice_page(nodes: list[OutlineNode]) -> list[OutlineNode]:
    step_count = 0
    for index, node in enumerate(nodes[:MAX_PAGE_ITEM_COUNT]):
        step_count += node.step_count
        if step_count >= MAX_PAGE_STEP_COUNT:
            return nodes[: index + 1]
    return nodes[:MAX_PAGE_ITEM_COUNT]


def get_reading_history(
    author: User, project_id: UUID, node_id: UUID, step_key: UUID
) -> ReviewHistory:
    project = get_project(author, project_id)
    node = get_node(project, node_id)
    revisions = load_history(node.id, step_key)
    answered_steps = load_answered_steps(revisions)
    uploaded_photos = load_uploaded_photos(revisions)
    current_version = (
        load_current_versions(project.id)[node.template_id] if node.template_id else None
    )
    replies = []
    for revision in revisions:
        version = answered_steps[revision.step_id].version
        other_version = None if version is current_version else version
        replies.append(build_revision(revision, other_version, uploaded_photos))
    return ReviewHistory(revisions=replies)


def get_node(project: Project, node_id: UUID) -> EquipmentNode:
    node = db.session.get(EquipmentNode, node_id)
    if node is None or node.project_id != project.id:
        raise create_not_found_error("node", node_id)
    return node


def build_item(
    outline: ProjectOutline,
    node: OutlineNode,
    readings: list[Reading],
    uploaded_photo_ids: Container[UUID],
) -> ReviewItem:
    parent = outline.get_parent_equipment(node)
    return ReviewItem(
        node_id=node.id,
        name=node.name,
        tag=node.tag,
        parent_label=parent.label if parent else None,
        group=outline.get_group(node),
        readings=[build_reading(reading, uploaded_photo_ids) for reading in readings],
    )


def build_reading(reading: Reading, uploaded_photo_ids: Container[UUID]) -> ReviewReading:
    evaluation, response = reading.evaluation, reading.response
    return ReviewReading(
        step=StepReply.model_validate(reading.step),
        is_step_removed=reading.is_step_removed,
        is_missing=is_missing(reading),
        evaluation=ReviewEvaluation.model_validate(evaluation) if evaluation else None,
        response=(
            build_revision(response, reading.other_version, uploaded_photo_ids)
            if response
            else None
        ),
    )


def build_revision(
    revision: Revision, other_version: TemplateVersion | None, uploaded_photo_ids: Container[UUID]
) -> ReviewRevision:
    return ReviewRevision(
        **revision._asdict(),
        photos=[
            ReviewPhoto(id=photo_id, uploaded=photo_id in uploaded_photo_ids)
            for photo_id in revision.photo_ids
        ],
        other_version=ReviewVersion.model_validate(other_version) if other_version else None,
    )
