from datetime import timedelta
from functools import partial
from uuid import UUID

from kombu.exceptions import OperationalError
from sqlalchemy import and_, func, or_, select, update

from plenum.errors import ApiError, ErrorCode, create_not_found_error
from plenum.extensions import db
from plenum.models import Report, ReportStatus, User
from plenum.projects.access import get_project
from plenum.reports.schemas import ReportRequest
from plenum.reports.tasks import build_report
from plenum.transactions import run_after_commit

# A report fails if no worker takes it, or if its worker stops saving progress, for this long.
QUEUE_TIMEOUT = timedelta(minutes=10)
PROGRESS_TIMEOUT = timedelta(minutes=2)


def request_report(author: User, project_id: UUID, request: ReportRequest) -> Report:
    project = get_project(author, project_id)
    fail_stalled_reports(project.id)
    columns = {"project_id": project.id, "requested_by": author.id, **request.model_dump()}
    # A queued report has not read its snapshot yet, so it also serves a repeated request.
    queued_report = db.session.scalar(
        select(Report).filter_by(**columns, status=ReportStatus.QUEUED).limit(1)
    )
    if queued_report:
        return queued_report
    report = Report(**columns)
    db.session.add(report)
    db.session.flush()
    run_after_commit(partial(enqueue_report, report))
    return report


def enqueue_report(report: Report) -> None:
    try:
        build_report.delay(str(report.id))
    except OperationalError:
        report.status = ReportStatus.FAILED
        db.session.commit()
        raise


def get_report(author: User, project_id: UUID, report_id: UUID) -> Report:
    project = get_project(author, project_id)
    fail_stalled_reports(project.id)
    report = db.session.get(Report, report_id)
    if report is None or report.project_id != project.id:
        raise create_not_found_error("report", report_id)
    return report


def get_ready_report(author: User, project_id: UUID, report_id: UUID) -> Report:
    report = get_report(author, project_id, report_id)
    if report.status != ReportStatus.READY:
        message = f"report {report_id} has status {report.status}, so it has no file"
        raise ApiError(404, ErrorCode.NOT_FOUND, message)
    return report


def fail_stalled_reports(project_id: UUID) -> None:
    """Runs in the request, because a scheduled task would depend on the worker that stopped."""
    idle_time = func.now() - Report.updated_at
    is_stalled = or_(
        and_(Report.status == ReportStatus.QUEUED, idle_time > QUEUE_TIMEOUT),
        and_(Report.status == ReportStatus.RUNNING, idle_time > PROGRESS_TIMEOUT),
    )
    db.session.execute(
        update(Report)
        .where(Report.project_id == project_id, is_stalled)
        .values(status=ReportStatus.FAILED)
    )
