"""Checks response items against the records that they name, loaded once for the whole batch."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Self
from uuid import UUID

from sqlalchemy import select

from plenum.bulk_sql import match_any_id
from plenum.domain.responses import compute_response_id, find_response_violation
from plenum.errors import ApiError, ErrorCode, create_not_found_error
from plenum.extensions import db
from plenum.models import EquipmentNode, Photo, Project
from plenum.projects.steps import StepRow, load_steps_by_id
from plenum.sync.push_schemas import ResponseItem


@dataclass(frozen=True)
class ResponseChecker:
    project_id: UUID
    # Deleted nodes included.
    node_ids: set[UUID]
    # From any version of any template that the project has ever used.
    steps_by_id: dict[UUID, StepRow]
    project_id_by_photo_id: dict[UUID, UUID]

    @classmethod
    def load_for_items(cls, project: Project, items: Sequence[ResponseItem]) -> Self:
        payloads = [item.payload for item in items]
        node_ids = db.session.scalars(
            select(EquipmentNode.id).where(
                EquipmentNode.project_id == project.id,
                match_any_id(EquipmentNode.id, {payload.node_id for payload in payloads}),
            )
        )
        photo_ids = {photo_id for payload in payloads for photo_id in payload.photo_ids}
        return cls(
            project_id=project.id,
            node_ids=set(node_ids),
            steps_by_id=load_steps_by_id(project, {payload.step_id for payload in payloads}),
            project_id_by_photo_id=load_photo_projects(photo_ids),
        )

    def find_error(self, item: ResponseItem) -> ApiError | None:
        payload = item.payload
        if payload.node_id not in self.node_ids:
            return create_not_found_error("node", payload.node_id)
        step = self.steps_by_id.get(payload.step_id)
        if step is None:
            return create_not_found_error("step", payload.step_id)
        if step.step_key != payload.step_key:
            message = f"step_key of step {step.id} is {step.step_key}, got {payload.step_key}"
            return ApiError(422, ErrorCode.INVALID_REQUEST, message, {"field": "step_key"})
        if item.entity_id != compute_response_id(payload.node_id, payload.step_key):
            message = "entity_id must be the UUIDv5 of node_id and step_key"
            return ApiError(422, ErrorCode.INVALID_REQUEST, message, {"field": "entity_id"})
        if violation := find_response_violation(step, payload):
            details = {"field": violation.field, "reason": violation.code}
            return ApiError(422, ErrorCode.INVALID_RESPONSE, violation.message, details)
        for photo_id in payload.photo_ids:
            if self.project_id_by_photo_id.get(photo_id, self.project_id) != self.project_id:
                return create_not_found_error("photo", photo_id)
        return None


def load_photo_projects(photo_ids: set[UUID]) -> dict[UUID, UUID]:
    if not photo_ids:
        return {}
    query = select(Photo.id, Photo.project_id).where(match_any_id(Photo.id, photo_ids))
    return dict(db.session.execute(query).all())
