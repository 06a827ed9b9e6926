"""Everything that a report prints, read from one database snapshot."""

from collections import defaultdict
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import datetime, tzinfo
from pathlib import Path
from typing import NamedTuple
from uuid import UUID

from plenum.domain.enums import ProjectStatus
from plenum.extensions import db
from plenum.models import Project, TemplateVersion, User
from plenum.photos.files import get_photo_path
from plenum.photos.schemas import PhotoSize
from plenum.review.outline import OutlineNode, ProjectOutline, load_outline
from plenum.review.readings import NodeReadings, Reading, load_readings
from plenum.review.revisions import Revision, load_uploaded_photos
from plenum.review.schemas import ReviewCounts
from plenum.transactions import begin_snapshot

UNGROUPED_TITLE = "Other equipment"


@dataclass(frozen=True, slots=True)
class ReportItem:
    node: OutlineNode
    # Set if the parent is equipment.
    parent: OutlineNode | None
    system_title: str
    version: TemplateVersion | None
    # readings[index] belongs to version.steps[index]. Responses to removed steps follow those.
    readings: list[Reading]


@dataclass(frozen=True)
class ReportSystem:
    title: str
    counts: ReviewCounts
    items: list[ReportItem]


class ItemResponse(NamedTuple):
    item: ReportItem
    reading: Reading
    response: Revision


@dataclass(frozen=True)
class ReportSnapshot:
    project: Project
    organisation_name: str
    author_name: str
    # In the time zone that the report shows.
    created_at: datetime
    counts: ReviewCounts
    # In tree order, without deleted nodes.
    systems: list[ReportSystem]
    items: list[ReportItem]
    responses: list[ItemResponse]
    # A photo that is yet to arrive has no entry.
    photo_paths: dict[UUID, Path]

    @property
    def is_draft(self) -> bool:
        return self.project.status != ProjectStatus.COMPLETE

    def convert_to_local_time(self, timestamp: datetime) -> datetime:
        return timestamp.astimezone(self.created_at.tzinfo)

    def list_deficiencies(self) -> list[ItemResponse]:
        deficiencies = [entry for entry in self.responses if entry.response.deficiency_status]
        return sorted(deficiencies, key=lambda entry: entry.response.deficiency_number or 0)


def load_snapshot(project_id: UUID, author_id: UUID, time_zone: tzinfo) -> ReportSnapshot:
    begin_snapshot()
    project = db.session.get_one(Project, project_id)
    author = db.session.get_one(User, author_id)
    outline = load_outline(project_id)
    live_nodes = outline.get_live_nodes()
    readings_by_node_id = load_readings(project_id, [node.id for node in live_nodes])
    systems = build_systems(outline, readings_by_node_id)
    items = [item for system in systems for item in system.items]
    responses = list(iterate_responses(items))
    photos = load_uploaded_photos(entry.response for entry in responses)
    return ReportSnapshot(
        project=project,
        organisation_name=author.organisation.name,
        author_name=author.display_name,
        created_at=datetime.now(time_zone),
        counts=outline.compute_counts(live_nodes),
        systems=systems,
        items=items,
        responses=responses,
        photo_paths={
            photo_id: get_photo_path(photo, PhotoSize.FULL) for photo_id, photo in photos.items()
        },
    )


def build_systems(
    outline: ProjectOutline, readings_by_node_id: dict[UUID, NodeReadings]
) -> list[ReportSystem]:
    items_by_system_id: defaultdict[UUID | None, list[ReportItem]] = defaultdict(list)
    for node in outline.get_live_nodes():
        node_readings = readings_by_node_id[node.id]
        if not node_readings.readings:
            continue
        group = outline.get_group(node)
        items_by_system_id[group.node_id if group else None].append(
            ReportItem(
                node=node,
                parent=outline.get_parent_equipment(node),
                system_title=group.title if group else UNGROUPED_TITLE,
                version=node_readings.version,
                readings=node_readings.readings,
            )
        )
    return [
        ReportSystem(
            title=items[0].system_title,
            counts=outline.compute_counts([item.node for item in items]),
            items=items,
        )
        for items in items_by_system_id.values()
    ]


def iterate_responses(items: list[ReportItem]) -> Iterator[ItemResponse]:
    for item in items:
        for reading in item.readings:
            if reading.response:
                yield ItemResponse(item, reading, reading.response)


def group_by_version(items: list[ReportItem]) -> dict[TemplateVersion, list[ReportItem]]:
    items_by_version: defaultdict[TemplateVersion, list[ReportItem]] = defaultdict(list)
    for item in items:
        if item.version:
            items_by_version[item.version].append(item)
    return items_by_version
