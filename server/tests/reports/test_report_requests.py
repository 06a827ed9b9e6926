import os
from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime, timedelta
from uuid import UUID

import pytest
from kombu.exceptions import OperationalError

from plenum.domain.enums import ProjectStatus
from plenum.extensions import db
from plenum.models import Report, ReportFormat, ReportStatus
from plenum.reports import snapshot, tasks
from plenum.reports.files import build_report_key
from plenum.reports.service import PROGRESS_TIMEOUT, QUEUE_TIMEOUT
from plenum.storage import get_file_path
from tests.support.factories import save_row
from tests.support.report_files import read_workbook_rows
from tests.support.review import ReviewedProject
from tests.support.sync import SyncClient, build_response_item

SECOND = timedelta(seconds=1)


def create_report(reviewed, status, idle_time=timedelta()):
    return save_row(
        Report(
            project_id=reviewed.project.id,
            requested_by=reviewed.author.id,
            format=ReportFormat.PDF,
            utc_offset_minutes=0,
            status=status,
            updated_at=datetime.now(UTC) - idle_time,
        )
    )


def get_status(reviewed, report):
    return reviewed.get(f"reports/{report.id}").json["status"]


@pytest.mark.parametrize("report_format", ReportFormat)
def test_report_of_an_empty_project_becomes_ready(reviewed, report_format):
    report = reviewed.request_report(report_format)

    assert (report["status"], report["progress_percent"]) == ("ready", 100)


def test_file_name_has_the_project_and_the_date_but_no_path(reviewed):
    reviewed.project.name = "../St. Anne’s: Phase 2/3"

    file_name = reviewed.request_report()["file_name"]

    assert file_name == f"St-Anne-s-Phase-2-3-report-{datetime.now(UTC).date()}-draft.pdf"


def test_file_name_of_a_complete_project_does_not_say_draft(reviewed):
    reviewed.project.status = ProjectStatus.COMPLETE

    assert "draft" not in reviewed.request_report("xlsx")["file_name"]


def test_download_has_the_media_type_of_its_format(reviewed):
    with reviewed.get(f"reports/{reviewed.request_report('pdf')['id']}/file") as response:
        assert response.mimetype == "application/pdf"


def test_progress_is_visible_to_the_app_while_the_file_is_built(reviewed, monkeypatch):
    report = create_report(reviewed, ReportStatus.QUEUED)
    report_path, replies = f"reports/{report.id}", []

    def build_halfway(_snapshot, report_progress):
        report_progress(0.5)
        replies.append(reviewed.get(report_path).json)
        return b""

    monkeypatch.setitem(tasks.BUILDERS, ReportFormat.PDF, build_halfway)
    tasks.build_report(str(report.id))

    assert (replies[0]["status"], replies[0]["progress_percent"]) == ("running", 55)


def test_response_that_arrives_while_the_project_is_read_is_left_out(reviewed, monkeypatch):
    outlet = reviewed.add_item("SD-1")
    reviewed.save_response(outlet, value_num=500)
    device, load_readings = SyncClient(reviewed.technician), snapshot.load_readings
    item = build_response_item(outlet, reviewed.version.steps[0], base_rev=1, value_num=100)

    def push_and_load_readings(*arguments):
        with ThreadPoolExecutor() as executor:
            assert executor.submit(push_from_thread, device, item).result()["status"] == "ok"
        return load_readings(*arguments)

    monkeypatch.setattr(snapshot, "load_readings", push_and_load_readings)

    rows = read_workbook_rows(reviewed.download_report("xlsx"))["Air outlet"]

    assert rows[0]["Airflow (CFM)"] == 500


def push_from_thread(device, item):
    with device.http.application.app_context():
        return device.push_item(item)


def test_report_fails_if_its_builder_raises(reviewed, monkeypatch):
    monkeypatch.setitem(tasks.BUILDERS, ReportFormat.PDF, lambda *_: 1 / 0)

    assert reviewed.request_report()["status"] == "failed"


def test_report_fails_at_once_if_the_queue_is_unreachable(reviewed, monkeypatch):
    def refuse_task(_report_id):
        raise OperationalError

    monkeypatch.setattr(tasks.build_report, "delay", refuse_task)

    assert reviewed.request_report()["status"] == "failed"


@pytest.mark.parametrize(
    ("status", "idle_time", "expected_status"),
    [
        (ReportStatus.RUNNING, PROGRESS_TIMEOUT / 2, "running"),
        (ReportStatus.RUNNING, PROGRESS_TIMEOUT + SECOND, "failed"),
        (ReportStatus.QUEUED, PROGRESS_TIMEOUT + SECOND, "queued"),
        (ReportStatus.QUEUED, QUEUE_TIMEOUT + SECOND, "failed"),
        (ReportStatus.READY, QUEUE_TIMEOUT + SECOND, "ready"),
    ],
)
def test_report_fails_once_no_worker_advances_it(reviewed, status, idle_time, expected_status):
    assert get_status(reviewed, create_report(reviewed, status, idle_time)) == expected_status


def test_redelivered_task_finishes_a_report_that_was_running(reviewed):
    report = create_report(reviewed, ReportStatus.RUNNING)

    tasks.build_report(str(report.id))

    assert get_status(reviewed, report) == "ready"


def test_late_task_does_not_build_a_report_that_has_failed(reviewed):
    report = create_report(reviewed, ReportStatus.FAILED)

    tasks.build_report(str(report.id))

    assert get_status(reviewed, report) == "failed"


def test_repeated_request_joins_a_report_that_is_still_queued(reviewed):
    report = create_report(reviewed, ReportStatus.QUEUED)

    assert reviewed.request_report()["id"] == str(report.id)


def test_report_that_is_not_ready_has_no_file(reviewed):
    report = create_report(reviewed, ReportStatus.RUNNING)

    assert reviewed.get(f"reports/{report.id}/file").status_code == 404


def test_report_of_another_project_is_not_found(reviewed, author, technician):
    report = ReviewedProject.create(author, technician).request_report()

    assert reviewed.get(f"reports/{report['id']}/file").status_code == 404


@pytest.mark.parametrize("body", [{"format": "docx"}, {"format": "pdf", "utc_offset_minutes": 900}])
def test_invalid_request_is_refused(reviewed, body):
    assert reviewed.post("reports", **body).status_code == 422


def test_cleanup_deletes_an_old_report_with_its_file(reviewed):
    report = db.session.get(Report, UUID(reviewed.request_report()["id"]))
    report_id, path = report.id, get_file_path(build_report_key(report))
    report.created_at = created_at = datetime.now(UTC) - tasks.REPORT_LIFETIME - SECOND
    db.session.commit()
    os.utime(path, (created_at.timestamp(), created_at.timestamp()))

    tasks.delete_old_reports()

    assert reviewed.get(f"reports/{report_id}").status_code == 404
    assert not path.exists()


def test_cleanup_keeps_a_recent_report(reviewed):
    report = reviewed.request_report()

    tasks.delete_old_reports()

    with reviewed.get(f"reports/{report['id']}/file") as response:
        assert response.status_code == 200
