from collections.abc import Collection, Mapping, Sequence
from uuid import UUID

from sqlalchemy import select

from plenum.bulk_sql import match_any_id
from plenum.domain.responses import compute_response_id
from plenum.errors import ApiError
from plenum.extensions import db
from plenum.models import User
from plenum.sync.push_schemas import MalformedItem, PushItem, ResponseItem
from plenum.sync.record_queries import load_response_records
from plenum.sync.response_writes import Conflict, load_deficiency_numbers
from plenum.sync.schemas import (
    AcceptedResult,
    ConflictResult,
    PushReply,
    PushResult,
    RefusedResult,
    UserName,
)

# An accepted item's outcome is the server_rev of its record, or None for Submit.
Outcome = int | None | Conflict | ApiError


def build_push_reply(
    items: Sequence[PushItem | MalformedItem], outcomes: Mapping[UUID, Outcome]
) -> PushReply:
    conflict_ids = {
        outcome.response_id for outcome in outcomes.values() if isinstance(outcome, Conflict)
    }
    records_by_id = {
        compute_response_id(record.node_id, record.step_key): record
        for record in load_response_records(conflict_ids)
    }
    deficiency_numbers = load_deficiency_numbers_by_item_id(items)
    results: list[PushResult] = []
    for item in items:
        match outcomes[item.id]:
            case ApiError(description=description):
                results.append(RefusedResult(id=item.id, status="error", error=description))
            case Conflict(response_id):
                record = records_by_id[response_id]
                results.append(ConflictResult(id=item.id, status="conflict", server_value=record))
            case server_rev:
                number = deficiency_numbers.get(item.id)
                results.append(
                    AcceptedResult(
                        id=item.id, status="ok", server_rev=server_rev, deficiency_number=number
                    )
                )
    user_ids = {record.entered_by for record in records_by_id.values()}
    return PushReply(results=results, users=list_user_names(user_ids))


def load_deficiency_numbers_by_item_id(
    items: Sequence[PushItem | MalformedItem],
) -> dict[UUID, int | None]:
    deficiency_items = [
        item for item in items if isinstance(item, ResponseItem) and item.payload.deficiency_status
    ]
    numbers = load_deficiency_numbers([item.entity_id for item in deficiency_items])
    return {item.id: numbers.get(item.entity_id) for item in deficiency_items}


def list_user_names(user_ids: Collection[UUID]) -> list[UserName]:
    if not user_ids:
        return []
    users = db.session.scalars(select(User).where(match_any_id(User.id, user_ids)))
    return [UserName.model_validate(user) for user in users]
