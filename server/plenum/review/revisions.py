"""Reads responses and their revisions as plain tuples, since a report reads all of a project's."""

from collections import defaultdict
from collections.abc import Iterable
from datetime import datetime
from decimal import Decimal
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import Select, select

from plenum.bulk_sql import match_any_id
from plenum.domain.enums import DeficiencyStatus, EntryMethod
from plenum.extensions import db
from plenum.models import DeficiencyNumber, Photo, Response, ResponseRevision, User


class Revision(NamedTuple):
    node_id: UUID
    step_key: UUID
    step_id: UUID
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
    deficiency_number: int | None
    entry_method: EntryMethod
    entered_by_name: str
    entered_at: datetime
    received_at: datetime
    arrived_after_submit: bool
    arrived_after_unassignment: bool


def select_revisions(model: type[Response | ResponseRevision]) -> Select[*tuple[Any, ...]]:
    """Select the fields of Revision, in order, with the content taken from model."""
    return (
        select(
            Response.node_id,
            Response.step_key,
            model.step_id,
            model.server_rev,
            model.value_num,
            model.value_text,
            model.initial_num,
            model.na,
            model.na_reason,
            model.note,
            model.photo_ids,
            model.deficiency_status,
            model.deficiency_description,
            DeficiencyNumber.number,
            model.entry_method,
            select(User.display_name).where(User.id == model.entered_by).scalar_subquery(),
            model.entered_at,
            model.received_at,
            model.arrived_after_submit,
            model.arrived_after_unassignment,
        )
        .select_from(Response)
        .outerjoin(DeficiencyNumber)
    )


def load_responses(node_ids: list[UUID]) -> defaultdict[UUID, dict[UUID, Revision]]:
    """Return the latest revision of each response, by node id and then by step_key."""
    query = select_revisions(Response).where(match_any_id(Response.node_id, node_ids))
    responses: defaultdict[UUID, dict[UUID, Revision]] = defaultdict(dict)
    for response in map(Revision._make, db.session.execute(query).all()):
        responses[response.node_id][response.step_key] = response
    return responses


def load_history(node_id: UUID, step_key: UUID) -> list[Revision]:
    """Return every revision of one response, newest first."""
    query = (
        select_revisions(ResponseRevision)
        .join(ResponseRevision, ResponseRevision.response_id == Response.id)
        .where(Response.node_id == node_id, Response.step_key == step_key)
        .order_by(ResponseRevision.server_rev.desc())
    )
    return [Revision._make(row) for row in db.session.execute(query)]


def load_uploaded_photos(revisions: Iterable[Revision]) -> dict[UUID, Photo]:
    photo_ids = [photo_id for revision in revisions for photo_id in revision.photo_ids]
    photos = db.session.scalars(
        select(Photo).where(match_any_id(Photo.id, photo_ids), Photo.uploaded)
    )
    return {photo.id: photo for photo in photos}
