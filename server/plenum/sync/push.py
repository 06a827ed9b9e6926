"""Applies a batch of SyncItems in one transaction, each item at most once."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import select

from plenum.bulk_sql import insert_rows, match_any_id
from plenum.domain.enums import Role
from plenum.errors import ApiError, ErrorCode, create_not_found_error
from plenum.extensions import db
from plenum.models import Project, SyncReceipt, User
from plenum.projects.access import create_not_assigned_error
from plenum.projects.status import validate_not_complete
from plenum.sync.downloads import WriteAccess, get_write_access
from plenum.sync.push_reply import Outcome, build_push_reply
from plenum.sync.push_schemas import (
    MalformedItem,
    NodeDeleteItem,
    NodeUpsertItem,
    PushItem,
    PushRequest,
    ResponseItem,
    SubmitItem,
)
from plenum.sync.response_writes import Conflict, apply_response_items
from plenum.sync.schemas import PushReply
from plenum.sync.submit import submit_project
from plenum.sync.tree_editor import TreeEdit
from plenum.sync.tree_edits import apply_tree_edits


def push_items(user: User, push: PushRequest) -> PushReply:
    # If an id repeats within the batch, its first item counts.
    items_by_id: dict[UUID, PushItem | MalformedItem] = {}
    for item in push.items:
        items_by_id.setdefault(item.id, item)
    valid_items = [item for item in items_by_id.values() if not isinstance(item, MalformedItem)]

    projects_by_id = lock_projects(user, {item.project_id for item in valid_items})
    # Read under the locks, so that a concurrent duplicate finds the receipts of the first request.
    replayed_outcomes = load_receipts(user, items_by_id.keys())

    outcomes: dict[UUID, Outcome] = {
        item.id: item.error for item in items_by_id.values() if isinstance(item, MalformedItem)
    }
    items_by_project_id: defaultdict[UUID, list[PushItem]] = defaultdict(list)
    for item in valid_items:
        if item.id not in replayed_outcomes:
            items_by_project_id[item.project_id].append(item)
    for project_id, items in items_by_project_id.items():
        outcomes |= apply_project_items(user, push.device_id, projects_by_id.get(project_id), items)

    save_receipts(user, outcomes)
    return build_push_reply(push.items, outcomes | replayed_outcomes)


def lock_projects(user: User, project_ids: Collection[UUID]) -> dict[UUID, Project]:
    """Locks in id order, so that two batches that share projects cannot deadlock."""
    projects = db.session.scalars(
        select(Project)
        .where(Project.org_id == user.org_id, match_any_id(Project.id, project_ids))
        .order_by(Project.id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    return {project.id: project for project in projects}


def load_receipts(user: User, item_ids: Collection[UUID]) -> dict[UUID, Outcome]:
    receipts = db.session.execute(
        select(SyncReceipt.item_id, SyncReceipt.server_rev).where(
            SyncReceipt.user_id == user.id, match_any_id(SyncReceipt.item_id, item_ids)
        )
    )
    return dict(receipts.all())


def save_receipts(user: User, outcomes: dict[UUID, Outcome]) -> None:
    rows = [
        {"user_id": user.id, "item_id": item_id, "server_rev": outcome}
        for item_id, outcome in outcomes.items()
        if not isinstance(outcome, Conflict | ApiError)
    ]
    insert_rows(SyncReceipt, rows)


def apply_project_items(
    user: User, device_id: UUID, project: Project | None, items: Sequence[PushItem]
) -> dict[UUID, Outcome]:
    """Applies tree edits, then responses, then Submit: each depends only on those before it."""
    try:
        if project is None:
            raise create_not_found_error("project", items[0].project_id)
        access = get_write_access(user, project, device_id)
        validate_not_complete(project)
    except ApiError as error:
        return {item.id: error for item in items}

    node_items = [item for item in items if isinstance(item, NodeUpsertItem | NodeDeleteItem)]
    response_items = [item for item in items if isinstance(item, ResponseItem)]
    submit_items = [item for item in items if isinstance(item, SubmitItem)]
    ordered_items: list[PushItem] = [*node_items, *response_items, *submit_items]
    outcomes: list[Outcome] = [
        *apply_node_items(user, project, node_items),
        *apply_response_items(user, project, access, response_items),
        *(apply_submit_item(project, access, item) for item in submit_items),
    ]
    return {item.id: outcome for item, outcome in zip(ordered_items, outcomes, strict=True)}


def apply_node_items(
    user: User, project: Project, items: Sequence[NodeUpsertItem | NodeDeleteItem]
) -> Sequence[Outcome]:
    if user.role != Role.AUTHOR:
        return [ApiError(403, ErrorCode.FORBIDDEN, "a tree edit needs role author")] * len(items)
    return apply_tree_edits(project, [TreeEdit(item.entity_id, item.payload) for item in items])


def apply_submit_item(project: Project, access: WriteAccess, item: SubmitItem) -> ApiError | None:
    if access != WriteAccess.FULL:
        return create_not_assigned_error(project)
    if item.entity_id != project.id:
        message = "entity_id of Submit must equal project_id"
        return ApiError(422, ErrorCode.INVALID_REQUEST, message, {"field": "entity_id"})
    try:
        submit_project(project, item.payload)
    except ApiError as error:
        return error
    return None
