from uuid import UUID

from pydantic import Field

from plenum.models import ReportFormat, ReportStatus
from plenum.schemas import Schema

MAX_UTC_OFFSET_MINUTES = 14 * 60


class ReportRequest(Schema):
    format: ReportFormat
    utc_offset_minutes: int = Field(
        default=0,
        ge=-MAX_UTC_OFFSET_MINUTES,
        le=MAX_UTC_OFFSET_MINUTES,
        description="The offset in which dates are shown; −300 in New York in winter",
    )


class ReportReply(Schema):
    id: UUID
    format: ReportFormat
    status: ReportStatus
    progress_percent: int
    file_name: str | None = Field(description="Set once status is ready")
    has_unprintable_text: bool = Field(
        description="The PDF shows a replacement sign for characters that its fonts cannot print"
    )
