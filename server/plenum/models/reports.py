from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, func
from sqlalchemy.orm import Mapped, mapped_column

from plenum.models.base import Base, CreationTime, UuidPrimaryKey


class ReportFormat(StrEnum):
    PDF = auto()
    XLSX = auto()


class ReportStatus(StrEnum):
    QUEUED = auto()
    RUNNING = auto()
    READY = auto()
    FAILED = auto()


class Report(Base):
    """One request for a PDF or a workbook, and the state of the task that builds it."""

    __tablename__ = "reports"

    id: Mapped[UuidPrimaryKey]
    project_id: Mapped[UUID] = mapped_column(ForeignKey("projects.id"), index=True)
    requested_by: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    format: Mapped[ReportFormat]
    # The requester's offset, in which the report shows its dates.
    utc_offset_minutes: Mapped[int]
    status: Mapped[ReportStatus] = mapped_column(default=ReportStatus.QUEUED)
    progress_percent: Mapped[int] = mapped_column(default=0)
    # Set once the report is ready.
    file_name: Mapped[str | None]
    has_unprintable_text: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreationTime]
    # Advances with progress_percent, so a stale value means that the worker stopped.
    updated_at: Mapped[datetime] = mapped_column(server_default=func.now(), onupdate=func.now())
