"""Makes a write visible to devices. The caller holds the project's row lock."""

from collections.abc import Collection
from uuid import UUID

from plenum.live_updates.service import notify_project_changed
from plenum.models import Project
from plenum.projects.timestamps import allocate_timestamps


def publish_summary_change(project: Project, extra_user_ids: Collection[UUID] = ()) -> None:
    """For a change of the project's details, status or assignees."""
    allocate_timestamps(project, 1)
    notify_project_changed(project.id, extra_user_ids)


def publish_record_change(project: Project) -> None:
    """For a write of responses, nodes or template versions, each with its own timestamp."""
    project.version += 1
    notify_project_changed(project.id)
