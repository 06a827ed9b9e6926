"""Enters a SampleProject through the services that the app's requests use."""

from datetime import UTC, datetime, timedelta
from io import BytesIO
from typing import Any
from uuid import UUID, uuid4

from werkzeug.datastructures import FileStorage

from plenum.domain.enums import DeficiencyStatus, ProjectStatus
from plenum.domain.limits import MAX_PUSH_BATCH_SIZE
from plenum.domain.project_status import StatusEvent
from plenum.domain.responses import compute_response_id
from plenum.models import Step, TemplateVersion, User
from plenum.photos.schemas import PhotoUpload
from plenum.photos.service import store_photo
from plenum.projects.schemas import NewProject
from plenum.projects.service import create_project, replace_assignees
from plenum.projects.status import change_status
from plenum.sync.push import push_items
from plenum.sync.push_schemas import PushRequest
from plenum_dev.sample_data.descriptions import Answer, SampleNode, SampleProject

JsonObject = dict[str, Any]

TIME_PER_ANSWER = timedelta(seconds=45)


class ProjectLoader:
    def __init__(
        self, sample: SampleProject, author: User, versions_by_slug: dict[str, TemplateVersion]
    ) -> None:
        self.sample = sample
        self.author = author
        self.versions_by_slug = versions_by_slug
        details = NewProject(name=sample.name, site=sample.site, work_type=sample.work_type)
        self.project = create_project(author, details)
        self.device_id = uuid4()
        self.entered_at = datetime.now(UTC) - timedelta(days=sample.age_in_days + 1)
        self.node_items: list[JsonObject] = []
        self.response_items: list[JsonObject] = []
        self.photos_by_id: dict[UUID, bytes] = {}
        self.version_ids: set[UUID] = set()

    def load(self, assignees: list[User]) -> None:
        self.add_nodes(self.sample.systems, parent_id=None)
        self.push(self.author, self.node_items)
        if not assignees:
            return
        replace_assignees(self.author, self.project.id, {user.id for user in assignees})
        technician = assignees[0]
        self.push(technician, self.response_items)
        for photo_id, content in self.photos_by_id.items():
            file = FileStorage(BytesIO(content))
            store_photo(technician, PhotoUpload(id=photo_id, device_id=self.device_id, file=file))
        if self.sample.status in {ProjectStatus.SUBMITTED, ProjectStatus.COMPLETE}:
            payload = {"review_round": 0, "template_version_ids": list(self.version_ids)}
            self.push(technician, [self.build_item("submit", self.project.id, payload)])
        if self.sample.status == ProjectStatus.COMPLETE:
            change_status(self.project, StatusEvent.COMPLETE)

    def add_nodes(self, nodes: list[SampleNode], parent_id: UUID | None) -> None:
        for sort, node in enumerate(nodes):
            node_id = uuid4()
            payload: JsonObject = {
                "action": "add",
                "parent_id": parent_id,
                "kind": node.kind,
                "name": node.name,
                "tag": node.tag,
                "sort": sort,
            }
            if node.starter_slug:
                payload |= self.attach_template(
                    node_id, node, self.versions_by_slug[node.starter_slug]
                )
            self.node_items.append(self.build_item("node", node_id, payload))
            self.add_nodes(node.children, node_id)

    def attach_template(
        self, node_id: UUID, node: SampleNode, version: TemplateVersion
    ) -> JsonObject:
        """Add the node's responses, and return the template fields of its payload."""
        self.version_ids.add(version.id)
        steps = {step.label: step for step in version.steps}
        for label, answer in node.answers.items():
            self.add_response(
                node_id, steps[label], answer if isinstance(answer, Answer) else Answer(answer)
            )
        return {
            "template_id": version.template_id,
            "template_version_id": version.id,
            "design_values": {
                steps[label].step_key: value for label, value in node.design_values.items()
            },
        }

    def add_response(self, node_id: UUID, step: Step, answer: Answer) -> None:
        self.entered_at += TIME_PER_ANSWER
        payload = build_content(answer) | {
            "node_id": node_id,
            "step_key": step.step_key,
            "step_id": step.id,
            "base_rev": None,
            "entered_at": self.entered_at.isoformat(),
        }
        if answer.photo:
            photo_id = uuid4()
            self.photos_by_id[photo_id] = answer.photo
            payload["photo_ids"] = [photo_id]
        response_id = compute_response_id(node_id, step.step_key)
        self.response_items.append(self.build_item("response", response_id, payload))

    def build_item(self, entity: str, entity_id: UUID, payload: JsonObject) -> JsonObject:
        return {
            "id": uuid4(),
            "project_id": self.project.id,
            "entity": entity,
            "entity_id": entity_id,
            "op": "upsert",
            "payload": payload,
        }

    def push(self, user: User, items: list[JsonObject]) -> None:
        for start in range(0, len(items), MAX_PUSH_BATCH_SIZE):
            batch = items[start : start + MAX_PUSH_BATCH_SIZE]
            request = PushRequest.model_validate({"device_id": self.device_id, "items": batch})
            for result in push_items(user, request).results:
                if result.status != "ok":
                    raise RuntimeError(f"an item of {self.sample.name} was refused: {result}")


def build_content(answer: Answer) -> JsonObject:
    content = {
        "value_text" if isinstance(answer.value, str) else "value_num": answer.value,
        "initial_num": answer.initial,
        "note": answer.note,
        "na": bool(answer.na_reason),
        "na_reason": answer.na_reason,
    }
    if answer.deficiency:
        status = DeficiencyStatus.CORRECTED if answer.is_corrected else DeficiencyStatus.OPEN
        content |= {"deficiency_status": status, "deficiency_description": answer.deficiency}
    return content
