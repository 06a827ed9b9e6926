"""Applies and checks the project status. The caller holds the project's row lock."""

from plenum.domain.enums import ProjectStatus
from plenum.domain.project_status import StatusEvent, get_next_status
from plenum.errors import ApiError, ErrorCode
from plenum.models import Project


def change_status(project: Project, event: StatusEvent) -> None:
    """For an explicit action, which is refused if the status has no transition for it."""
    next_status = get_next_status(project.status, event)
    if next_status is None:
        raise ApiError(
            409,
            ErrorCode.INVALID_STATUS_CHANGE,
            f"event {event} is not allowed in status {project.status}",
            {"status": project.status},
        )
    project.status = next_status


def change_status_if_allowed(project: Project, event: StatusEvent) -> None:
    """For the side effect of another write, which succeeds in any status."""
    project.status = get_next_status(project.status, event) or project.status


def validate_not_complete(project: Project) -> None:
    if project.status == ProjectStatus.COMPLETE:
        raise ApiError(409, ErrorCode.PROJECT_COMPLETE, f"project {project.id} is complete")
