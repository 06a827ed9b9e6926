"""Each request carries the file, so a preview and its confirmation share no state."""

from dataclasses import dataclass
from hashlib import sha256
from uuid import UUID

from pydantic_core import to_json

from plenum.domain.tree import build_tree
from plenum.errors import ApiError, ErrorCode
from plenum.extensions import db
from plenum.models import Project, ProjectTemplate, TemplateVersion, User
from plenum.plan_templates.service import get_unarchived_template
from plenum.plan_templates.versions import get_latest_version
from plenum.projects.access import get_project
from plenum.projects.status import validate_not_complete
from plenum.schedule_imports.mapping import list_design_targets
from plenum.schedule_imports.plan_output import build_tree_edits, count_changes, describe_group
from plenum.schedule_imports.planner import SchedulePlanner
from plenum.schedule_imports.records import read_schedule
from plenum.schedule_imports.schemas import (
    ScheduleColumn,
    ScheduleCounts,
    ScheduleDesignStep,
    ScheduleHeaderCandidate,
    ScheduleImportForm,
    ScheduleOptions,
    SchedulePreview,
    SchedulePreviewForm,
)
from plenum.schedule_imports.sheets import ScheduleFileError
from plenum.schedule_imports.tables import HEADER_CANDIDATE_COUNT, Table, read_table
from plenum.sync.tree_edits import apply_tree_edits, load_node_rows

HEADER_CANDIDATE_LENGTH = 80


@dataclass(frozen=True)
class ImportPlan:
    preview: SchedulePreview
    planner: SchedulePlanner
    version_id: UUID | None


def preview_import(author: User, project_id: UUID, form: SchedulePreviewForm) -> SchedulePreview:
    project = get_project(author, project_id)
    return plan_import(author, project, read_upload(form), form.options).preview


def apply_import(author: User, project_id: UUID, form: ScheduleImportForm) -> ScheduleCounts:
    """Write all of the plan or, by raising before the request commits, none of it."""
    table = read_upload(form)
    project = get_project(author, project_id, lock=True)
    plan = plan_import(author, project, table, form.options)
    if plan.preview.plan_digest != form.plan_digest:
        message = "plan_digest does not match: the project or template changed after the preview"
        raise ApiError(409, ErrorCode.PROJECT_CHANGED, message)
    if problems := plan.preview.problems:
        raise ApiError(
            422, ErrorCode.INVALID_SCHEDULE, f"problem_count must be 0, got {len(problems)}"
        )
    for outcome in apply_tree_edits(project, build_tree_edits(plan.planner, plan.version_id)):
        if isinstance(outcome, ApiError):
            raise outcome
    return plan.preview.counts


def read_upload(form: SchedulePreviewForm) -> Table:
    try:
        return read_table(form.file.read(), form.options.sheet, form.options.header_row)
    except ScheduleFileError as error:
        details = {"explanation": str(error)}
        raise ApiError(422, ErrorCode.UNREADABLE_SCHEDULE, "file is unreadable", details) from error


def get_import_version(author: User, project: Project, template_id: UUID) -> TemplateVersion:
    """Return the project's version of the template, or the latest if it has none."""
    template = get_unarchived_template(author, template_id)
    project_template = db.session.get(ProjectTemplate, (project.id, template_id))
    return project_template.template_version if project_template else get_latest_version(template)


def plan_import(
    author: User, project: Project, table: Table, options: ScheduleOptions
) -> ImportPlan:
    validate_not_complete(project)
    template_id = options.template_id
    version = get_import_version(author, project, template_id) if template_id else None
    version_id = version.id if version else None
    targets = list_design_targets(version.steps if version else [])
    schedule = read_schedule(table, targets, options)
    live_nodes = [entry.node for entry in build_tree(load_node_rows(project))]
    planner = SchedulePlanner(project.id, live_nodes, options.kind, template_id)
    planner.place_records(schedule.records)
    groups = [describe_group(planner, group, targets) for group in planner.groups]
    problems = sorted(
        schedule.problems + planner.problems, key=lambda notice: notice.row_number or 0
    )
    preview = SchedulePreview(
        sheet_names=table.sheet_names,
        sheet=table.sheet.name,
        header_row=table.header.number,
        header_candidates=list_header_candidates(table),
        columns=[ScheduleColumn.model_validate(column) for column in table.columns],
        design_steps=[ScheduleDesignStep.model_validate(target) for target in targets],
        mapping=schedule.mapping,
        decimal_separator=schedule.decimal_separator,
        problems=problems,
        skipped_rows=schedule.skipped_rows,
        groups=groups,
        counts=count_changes(groups),
        plan_digest=sha256(to_json([options.kind, version_id, groups])).hexdigest(),
    )
    return ImportPlan(preview, planner, version_id)


def list_header_candidates(table: Table) -> list[ScheduleHeaderCandidate]:
    return [
        ScheduleHeaderCandidate(
            row_number=row.number, text=", ".join(row.texts)[:HEADER_CANDIDATE_LENGTH]
        )
        for row in table.sheet.rows[:HEADER_CANDIDATE_COUNT]
    ]
