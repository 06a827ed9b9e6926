import re

from plenum.models import Report, ReportFormat
from plenum.reports.snapshot import ReportSnapshot

REPORT_DIRECTORY_KEY = "reports"
MEDIA_TYPES = {
    ReportFormat.PDF: "application/pdf",
    ReportFormat.XLSX: "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
}
FILE_NOUNS = {ReportFormat.PDF: "report", ReportFormat.XLSX: "readings"}
# At up to 4 bytes a character, this keeps a name within the 255 bytes that file systems allow.
MAX_STEM_LENGTH = 50


def build_report_key(report: Report) -> str:
    return f"{REPORT_DIRECTORY_KEY}/{report.id}.{report.format}"


def build_file_name(snapshot: ReportSnapshot, report_format: ReportFormat) -> str:
    """Return a name such as "Harbor-Point-Offices-report-2027-01-10-draft.pdf"."""
    words = re.findall(r"\w+", snapshot.project.name[:MAX_STEM_LENGTH])
    words += [FILE_NOUNS[report_format], snapshot.created_at.date().isoformat()]
    if snapshot.is_draft:
        words.append("draft")
    return f"{'-'.join(words)}.{report_format}"
