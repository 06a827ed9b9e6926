from uuid import UUID

from apiflask import APIBlueprint

from plenum.auth.access import AUTHOR_ONLY, get_current_user, token_auth
from plenum.schedule_imports import service
from plenum.schedule_imports.schemas import (
    ScheduleCounts,
    ScheduleImportForm,
    SchedulePreview,
    SchedulePreviewForm,
)
from plenum.schedule_imports.sheets import MAX_FILE_BYTES, MEBIBYTE
from plenum.uploads import accept_upload

# Leaves room for the form's other fields.
MAX_FORM_BYTES = MAX_FILE_BYTES + MEBIBYTE

blueprint = APIBlueprint("schedule_imports", __name__, tag="Schedule import")


@blueprint.post("/projects/<uuid:project_id>/schedule-previews")
@blueprint.auth_required(token_auth, roles=AUTHOR_ONLY)
@accept_upload(MAX_FORM_BYTES)
@blueprint.input(SchedulePreviewForm, location="files")
@blueprint.output(SchedulePreview)
def preview_schedule(project_id: UUID, files_data: SchedulePreviewForm) -> SchedulePreview:
    """Show what importing a CSV or XLSX schedule would change. Writes nothing."""
    return service.preview_import(get_current_user(), project_id, files_data)


@blueprint.post("/projects/<uuid:project_id>/schedule-imports")
@blueprint.auth_required(token_auth, roles=AUTHOR_ONLY)
@accept_upload(MAX_FORM_BYTES)
@blueprint.input(ScheduleImportForm, location="files")
@blueprint.output(ScheduleCounts)
def import_schedule(project_id: UUID, files_data: ScheduleImportForm) -> ScheduleCounts:
    """Apply a previewed import, all or nothing."""
    return service.apply_import(get_current_user(), project_id, files_data)
