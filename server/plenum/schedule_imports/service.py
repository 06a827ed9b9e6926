"""Each request carries the file, so a preview and its confirmation share no state."""

from dataclasses import dataclass
from hashlib import sha256
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import select

from plenum.domain.enums import ProjectStatus
from plenum.domain.tree import build_tree
from plenum.errors import ApiError, ErrorCode
from plenum.extensions import db
from plenum.models import EquipmentNode, Project, ProjectTemplate, TemplateVersion, User
from plenum.plan_templates.service import get_template
from plenum.plan_templates.versions import get_latest_version
from plenum.projects.access import get_project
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
from plenum.sync.tree_editor import NodeRow
from plenum.sync.tree_edits import apply_tree_edits

HEADER_CANDIDATE_LENGTH = 80


@dataclass(frozen=True)
class ImportPlan:
    preview: SchedulePreview
    planner: SchedulePlanner
    version_id: UUID | None


def preview_import(user: User, project_id: UUID, form: SchedulePreviewForm) -> SchedulePreview:
    project = get_project(user, project_id)
    return plan_import(user, project, read_upload(form), form.options).preview


def apply_import(user: User, project_id: UUID, form: ScheduleImportForm) -> ScheduleCounts:
    """Write all of the plan or, by raising before the request commits, none of it."""
    table = read_upload(form)
    project = get_project(user, project_id, lock=True)
    plan = plan_import(user, project, table, form.options)
    if plan.preview.plan_digest != form.plan_digest:
        message = "plan_digest does not match: the project or template changed after the preview"
        raise ApiError(409, ErrorCode.PROJECT_CHANGED, message)
    if problems := plan.preview.problems:
        raise ApiError(422, ErrorCode.INVALID_SCHEDULE, f"problem count is {len(problems)}")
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


def get_import_version(user: User, project: Project, template_id: UUID) -> TemplateVersion:
    """Return the project's version of the template, or the latest if it has none."""
    template = get_template(user, template_id)
    if template.archived:
        raise ApiError(409, ErrorCode.TEMPLATE_ARCHIVED, f"template {template_id} is archived")
    project_template = db.session.get(ProjectTemplate, (project.id, template_id))
    return project_template.template_version if project_template else get_latest_version(template)


def load_live_nodes(project: Project) -> list[NodeRow]:
    query = select(EquipmentNode.__table__).where(EquipmentNode.project_id == project.id)
    nodes = [NodeRow(**row) for row in db.session.execute(query).mappings()]
    return [entry.node for entry in build_tree(nodes)]


def plan_import(user: User, project: Project, table: Table, options: ScheduleOptions) -> ImportPlan:
    if project.status == ProjectStatus.COMPLETE:
        raise ApiError(409, ErrorCode.PROJECT_COMPLETE, f"project {project.id} is complete")
    template_id = options.template_id
    version = get_import_version(user, project, template_id) if template_id else None
    version_id = version.id if version else None
    targets = list_design_targets(version.steps if version else [])
    schedule = read_schedule(table, targets, options)
    planner = SchedulePlanner(project.id, load_live_nodes(project), options.kind, template_id)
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
