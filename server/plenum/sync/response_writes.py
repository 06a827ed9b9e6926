"""Applies any number of response items with a constant number of SQL statements."""

from collections.abc import Container, Sequence
from dataclasses import dataclass
from datetime import UTC, datetime
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import func, select

from plenum.bulk_sql import fetch_rows, insert_rows, match_any_id, select_fields
from plenum.domain.enums import DeficiencyStatus, ProjectStatus
from plenum.domain.project_status import StatusEvent
from plenum.domain.protocols import ContentFields
from plenum.domain.responses import is_content_equal
from plenum.errors import ApiError
from plenum.extensions import db
from plenum.models import DeficiencyNumber, Photo, Project, Response, User
from plenum.projects.changes import publish_record_change
from plenum.projects.progress import refresh_node_progress
from plenum.projects.status import change_status_if_allowed
from plenum.projects.timestamps import allocate_timestamps
from plenum.sync.downloads import WriteAccess
from plenum.sync.push_schemas import ResponseItem, ResponsePayload
from plenum.sync.response_checks import ResponseChecker
from plenum.sync.revision_queries import write_revisions


@dataclass(frozen=True)
class Conflict:
    response_id: UUID


class ContentRow(NamedTuple):
    id: UUID
    server_rev: int
    value_num: Decimal | None
    value_text: str | None
    initial_num: Decimal | None
    na: bool
    na_reason: str
    note: str
    photo_ids: list[UUID]
    deficiency_status: DeficiencyStatus | None
    deficiency_description: str


SELECT_CONTENTS = select_fields(ContentRow, Response)


class StoredContent(NamedTuple):
    server_rev: int
    content: ContentFields


class NewRevision(NamedTuple):
    response_id: UUID
    server_rev: int
    payload: ResponsePayload


def apply_response_items(
    user: User, project: Project, access: WriteAccess, items: Sequence[ResponseItem]
) -> list[int | Conflict | ApiError]:
    """Return, for each item in order, the response's server_rev or why the item was not applied.

    The caller holds the project's row lock.
    """
    if not items:
        return []
    checker = ResponseChecker.load_for_items(project, items)
    stored_by_id = load_stored_contents(items)
    outcomes: list[int | Conflict | ApiError] = []
    revisions: list[NewRevision] = []
    for item in items:
        stored = stored_by_id.get(item.entity_id)
        if error := checker.find_error(item):
            outcomes.append(error)
        elif stored and is_content_equal(stored.content, item.payload):
            outcomes.append(stored.server_rev)
        elif stored and stored.server_rev != item.payload.base_rev:
            outcomes.append(Conflict(item.entity_id))
        else:
            server_rev = stored.server_rev + 1 if stored else 1
            stored_by_id[item.entity_id] = StoredContent(server_rev, item.payload)
            revisions.append(NewRevision(item.entity_id, server_rev, item.payload))
            outcomes.append(server_rev)
    if revisions:
        save_revisions(user, project, access, revisions)
        save_new_photos(project, revisions, checker.project_id_by_photo_id)
        number_new_deficiencies(project, revisions)
        refresh_node_progress(project, {revision.payload.node_id for revision in revisions})
        change_status_if_allowed(project, StatusEvent.RECEIVE_RESPONSE)
        publish_record_change(project)
    return outcomes


def load_stored_contents(items: Sequence[ResponseItem]) -> dict[UUID, StoredContent]:
    query = SELECT_CONTENTS.where(match_any_id(Response.id, (item.entity_id for item in items)))
    return {row.id: StoredContent(row.server_rev, row) for row in fetch_rows(ContentRow, query)}


def save_revisions(
    user: User, project: Project, access: WriteAccess, revisions: Sequence[NewRevision]
) -> None:
    shared_columns = {
        "project_id": project.id,
        "entered_by": user.id,
        "received_at": datetime.now(UTC),
        "arrived_after_submit": project.status == ProjectStatus.SUBMITTED,
        "arrived_after_unassignment": access == WriteAccess.AFTER_UNASSIGNMENT,
    }
    timestamps = allocate_timestamps(project, len(revisions))
    rows = [
        {**vars(payload), "id": response_id, "server_rev": server_rev, "changed_at": timestamp}
        for (response_id, server_rev, payload), timestamp in zip(revisions, timestamps, strict=True)
    ]
    write_revisions(rows, shared_columns)


def save_new_photos(
    project: Project, revisions: Sequence[NewRevision], stored_photo_ids: Container[UUID]
) -> None:
    rows_by_photo_id = {
        photo_id: {
            "id": photo_id,
            "project_id": project.id,
            "response_id": revision.response_id,
            "remote_key": None,
            "uploaded": False,
        }
        for revision in revisions
        for photo_id in revision.payload.photo_ids
        if photo_id not in stored_photo_ids
    }
    insert_rows(Photo, rows_by_photo_id.values())


def number_new_deficiencies(project: Project, revisions: Sequence[NewRevision]) -> None:
    response_ids = [
        revision.response_id for revision in revisions if revision.payload.deficiency_status
    ]
    if not response_ids:
        return
    numbers_by_response_id = load_deficiency_numbers(response_ids)
    unnumbered_ids = [
        response_id
        for response_id in dict.fromkeys(response_ids)
        if response_id not in numbers_by_response_id
    ]
    last_number = db.session.scalar(
        select(func.max(DeficiencyNumber.number)).where(DeficiencyNumber.project_id == project.id)
    )
    rows = [
        {"response_id": response_id, "project_id": project.id, "number": number}
        for number, response_id in enumerate(unnumbered_ids, start=(last_number or 0) + 1)
    ]
    insert_rows(DeficiencyNumber, rows)


def load_deficiency_numbers(response_ids: Sequence[UUID]) -> dict[UUID, int]:
    if not response_ids:
        return {}
    numbers = db.session.execute(
        select(DeficiencyNumber.response_id, DeficiencyNumber.number).where(
            match_any_id(DeficiencyNumber.response_id, response_ids)
        )
    )
    return dict(numbers.all())
