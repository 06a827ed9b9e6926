from datetime import UTC, datetime, timedelta

from plenum.models import Project

TIMESTAMP_RESOLUTION = timedelta(microseconds=1)


def allocate_timestamps(project: Project, count: int) -> list[datetime]:
    """Return count ascending values for changed_at, and advance project.updated_at to the last.

    The caller must hold the project's row lock. Timestamps then follow commit order, even if the
    clock goes back, so a pull cursor never passes a row that is yet to commit.
    """
    start = max(datetime.now(UTC), project.updated_at + TIMESTAMP_RESOLUTION)
    timestamps = [start + index * TIMESTAMP_RESOLUTION for index in range(count)]
    if timestamps:
        project.updated_at = timestamps[-1]
    return timestamps
