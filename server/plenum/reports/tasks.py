from datetime import UTC, datetime, timedelta, timezone
from functools import partial
from uuid import UUID

from celery import shared_task
from sqlalchemy import delete

from plenum.extensions import db
from plenum.models import Report, ReportFormat, ReportStatus
from plenum.reports.files import REPORT_DIRECTORY_KEY, build_file_name, build_report_key
from plenum.reports.pdf.document import build_pdf, has_unprintable_text
from plenum.reports.snapshot import load_snapshot
from plenum.reports.workbook import build_workbook
from plenum.storage import delete_file, list_file_keys, write_file
from plenum.transactions import commit_transaction

BUILDERS = {ReportFormat.PDF: build_pdf, ReportFormat.XLSX: build_workbook}
# The app downloads a report as soon as it is ready, and requests a new one each time.
REPORT_LIFETIME = timedelta(days=1)
# progress_percent when building starts and ends. Reading comes before, and saving after.
BUILD_START_PERCENT, BUILD_END_PERCENT = 15, 95


@shared_task
def build_report(report_id: str) -> None:
    report = db.session.get(Report, UUID(report_id))
    # A task that a stopping worker gave back finds its report running, and starts it again.
    if report is None or report.status not in (ReportStatus.QUEUED, ReportStatus.RUNNING):
        return
    report.status = ReportStatus.RUNNING
    commit_transaction()
    try:
        write_report_file(report)
    except Exception:
        db.session.rollback()
        report.status = ReportStatus.FAILED
        commit_transaction()
        raise
    report.status = ReportStatus.READY
    report.progress_percent = 100
    commit_transaction()


def write_report_file(report: Report) -> None:
    time_zone = timezone(timedelta(minutes=report.utc_offset_minutes))
    snapshot = load_snapshot(report.project_id, report.requested_by, time_zone)
    # Ends the snapshot's transaction, so that none stays open while the file is built.
    commit_transaction()
    save_progress(report, 0)
    content = BUILDERS[report.format](snapshot, partial(save_progress, report))
    write_file(build_report_key(report), content)
    report.file_name = build_file_name(snapshot, report.format)
    if report.format == ReportFormat.PDF:
        report.has_unprintable_text = has_unprintable_text(snapshot)


def save_progress(report: Report, build_fraction: float) -> None:
    percent = BUILD_START_PERCENT + int(build_fraction * (BUILD_END_PERCENT - BUILD_START_PERCENT))
    if percent != report.progress_percent:
        report.progress_percent = percent
        commit_transaction()


@shared_task
def delete_old_reports() -> None:
    cutoff = datetime.now(UTC) - REPORT_LIFETIME
    # Rows go first, so that no ready report names a deleted file.
    db.session.execute(delete(Report).where(Report.created_at < cutoff))
    commit_transaction()
    for key in list_file_keys(REPORT_DIRECTORY_KEY, cutoff):
        delete_file(key)
