"""The project status state machine."""

from enum import StrEnum, auto

from plenum.domain.enums import ProjectStatus


class StatusEvent(StrEnum):
    ASSIGN = auto()
    UNASSIGN_ALL = auto()
    RECEIVE_RESPONSE = auto()
    SUBMIT = auto()
    RETURN = auto()
    COMPLETE = auto()
    REOPEN = auto()


STATUS_TRANSITIONS = {
    (ProjectStatus.DRAFT, StatusEvent.ASSIGN): ProjectStatus.ASSIGNED,
    (ProjectStatus.ASSIGNED, StatusEvent.UNASSIGN_ALL): ProjectStatus.DRAFT,
    (ProjectStatus.ASSIGNED, StatusEvent.RECEIVE_RESPONSE): ProjectStatus.IN_PROGRESS,
    (ProjectStatus.ASSIGNED, StatusEvent.SUBMIT): ProjectStatus.SUBMITTED,
    (ProjectStatus.IN_PROGRESS, StatusEvent.SUBMIT): ProjectStatus.SUBMITTED,
    (ProjectStatus.SUBMITTED, StatusEvent.RETURN): ProjectStatus.IN_PROGRESS,
    (ProjectStatus.SUBMITTED, StatusEvent.COMPLETE): ProjectStatus.COMPLETE,
    (ProjectStatus.COMPLETE, StatusEvent.REOPEN): ProjectStatus.IN_PROGRESS,
}


def get_next_status(status: ProjectStatus, event: StatusEvent) -> ProjectStatus | None:
    """Return None if event has no transition from status."""
    return STATUS_TRANSITIONS.get((status, event))
