from enum import StrEnum, auto
from typing import Annotated, Literal
from uuid import UUID

from apiflask.fields import UploadFile
from pydantic import Field, Json

from plenum.domain.enums import NodeKind
from plenum.domain.limits import MAX_STEPS_PER_VERSION
from plenum.schedule_imports.cell_numbers import DecimalSeparator
from plenum.schedule_imports.sheets import MAX_COLUMN_COUNT
from plenum.schemas import JsonDecimal, Schema, TagText

ColumnIndex = Annotated[int, Field(ge=0, lt=MAX_COLUMN_COUNT)]


class ColumnMapping(Schema):
    tag_column: ColumnIndex
    name_column: ColumnIndex | None
    parent_column: ColumnIndex | None
    repeats_parent: bool = Field(description="An empty parent cell means the parent above it.")
    design_columns: dict[str, ColumnIndex] = Field(
        max_length=MAX_STEPS_PER_VERSION, description="Maps a step_key to its column."
    )


class ScheduleOptions(Schema):
    """The server detects or proposes sheet, header_row, mapping and decimal_separator if null."""

    sheet: str | None = None
    header_row: int | None = None
    mapping: ColumnMapping | None = None
    decimal_separator: DecimalSeparator | None = None
    kind: Literal[NodeKind.EQUIPMENT, NodeKind.POINT] = NodeKind.EQUIPMENT
    template_id: UUID | None = None
    default_parent: TagText = Field(
        default="", description="Tag of the parent of rows that name none; empty for the top level."
    )


class SchedulePreviewForm(Schema):
    file: UploadFile
    options: Json[ScheduleOptions]


class ScheduleImportForm(SchedulePreviewForm):
    plan_digest: str = Field(description="From the preview that the author confirmed.")


class ScheduleNotice(Schema):
    """Why a row or a column is refused or skipped, in the author's words."""

    row_number: int | None
    column_letter: str | None = None
    message: str


class ScheduleAction(StrEnum):
    ADD = auto()
    CHANGE = auto()
    KEEP = auto()


class DesignValueChange(Schema):
    step_key: str
    previous_value: JsonDecimal | None
    value: JsonDecimal


class SchedulePreviewItem(Schema):
    row_number: int
    action: ScheduleAction
    tag: str
    name: str
    previous_name: str | None = Field(description="Set if the import renames the node.")
    attaches_template: bool
    design_values: list[DesignValueChange]


class SchedulePreviewGroup(Schema):
    parent_label: str = Field(description="Empty for the top level.")
    is_new_system: bool
    totals: dict[str, JsonDecimal] = Field(description="By step_key, for units that add up.")
    items: list[SchedulePreviewItem]


class ScheduleColumn(Schema):
    index: int
    letter: str
    heading: str


class ScheduleHeaderCandidate(Schema):
    row_number: int
    text: str


class ScheduleDesignStep(Schema):
    key: str
    label: str
    unit: str


class ScheduleCounts(Schema):
    added_count: int
    changed_count: int
    unchanged_count: int
    new_system_count: int


class SchedulePreview(Schema):
    sheet_names: list[str]
    sheet: str
    header_row: int
    header_candidates: list[ScheduleHeaderCandidate]
    columns: list[ScheduleColumn]
    design_steps: list[ScheduleDesignStep]
    mapping: ColumnMapping
    decimal_separator: DecimalSeparator | None
    problems: list[ScheduleNotice] = Field(description="The import is refused while any exists.")
    skipped_rows: list[ScheduleNotice]
    groups: list[SchedulePreviewGroup]
    counts: ScheduleCounts
    plan_digest: str
