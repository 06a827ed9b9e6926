from uuid import UUID

from apiflask import APIBlueprint, FileSchema
from flask import Response, send_file

from plenum.auth.access import AUTHOR_ONLY, get_current_user, token_auth
from plenum.reports import service
from plenum.reports.files import MEDIA_TYPES, build_report_key
from plenum.reports.schemas import ReportReply, ReportRequest
from plenum.storage import get_file_path

blueprint = APIBlueprint("reports", __name__, url_prefix="/projects/<uuid:project_id>")


@blueprint.post("/reports")
@blueprint.auth_required(token_auth, roles=AUTHOR_ONLY)
@blueprint.input(ReportRequest)
@blueprint.output(ReportReply, status_code=202)
def request_report(project_id: UUID, json_data: ReportRequest) -> ReportReply:
    """Start building a PDF report or a workbook."""
    report = service.request_report(get_current_user(), project_id, json_data)
    return ReportReply.model_validate(report)


@blueprint.get("/reports/<uuid:report_id>")
@blueprint.auth_required(token_auth, roles=AUTHOR_ONLY)
@blueprint.output(ReportReply)
def get_report(project_id: UUID, report_id: UUID) -> ReportReply:
    """Read the status and progress of a report."""
    return ReportReply.model_validate(service.get_report(get_current_user(), project_id, report_id))


@blueprint.get("/reports/<uuid:report_id>/file")
@blueprint.auth_required(token_auth, roles=AUTHOR_ONLY)
@blueprint.output(FileSchema(), content_type="application/octet-stream")
def download_report(project_id: UUID, report_id: UUID) -> Response:
    """Download a report that is ready, as a PDF or an XLSX file."""
    report = service.get_ready_report(get_current_user(), project_id, report_id)
    return send_file(
        get_file_path(build_report_key(report)),
        mimetype=MEDIA_TYPES[report.format],
        as_attachment=True,
        download_name=report.file_name,
    )
