"""The XLSX export: a sheet per template, and one of deficiencies."""

from collections.abc import Callable, Iterator
from io import BytesIO
from typing import NamedTuple

from xlsxwriter import Workbook
from xlsxwriter.format import Format
from xlsxwriter.worksheet import Worksheet

from plenum.models import Step, TemplateVersion
from plenum.reports.columns import (
    ColumnKind,
    ColumnTotal,
    compute_totals,
    get_column_value,
    list_column_kinds,
    list_remarks,
)
from plenum.reports.snapshot import ReportItem, ReportSnapshot, group_by_version
from plenum.reports.worksheets import (
    DEFICIENCY_SHEET_NAME,
    RESERVED_SHEET_NAMES,
    CellFormats,
    CellValue,
    Header,
    allocate_sheet_name,
    write_cell,
    write_headers,
    write_row,
)
from plenum.review.filters import is_flagged

NUMBER_WIDTH, LABEL_WIDTH, TEXT_WIDTH = 13, 22, 44


class StepColumn(NamedTuple):
    header: Header
    step_index: int
    # None for the column of remarks.
    kind: ColumnKind | None


ITEM_HEADERS = [
    Header("Tag", 14),
    Header("Name", LABEL_WIDTH),
    Header("System", LABEL_WIDTH),
    Header("Parent", 14),
]
DEFICIENCY_HEADERS = [
    Header("No.", 6),
    Header("Status", 11),
    *ITEM_HEADERS,
    Header("Step", LABEL_WIDTH),
    Header("Description", TEXT_WIDTH),
    Header("Note", TEXT_WIDTH),
    Header("Photos", 9),
    Header("Last entered by", LABEL_WIDTH),
    Header("Last entered", 18),
]


def build_workbook(snapshot: ReportSnapshot, report_progress: Callable[[float], None]) -> bytes:
    output = BytesIO()
    with Workbook(output, {"constant_memory": True, "remove_timezone": True}) as workbook:
        workbook.set_properties(
            {"title": snapshot.project.name, "company": snapshot.organisation_name}
            | {"status": "Draft" if snapshot.is_draft else "Final"}
        )
        formats = CellFormats(workbook)
        sheet_names = set(RESERVED_SHEET_NAMES)
        written_count = 0
        for version, items in group_by_version(snapshot.items).items():
            sheet = workbook.add_worksheet(allocate_sheet_name(version.template_name, sheet_names))
            for _ in write_template_sheet(sheet, formats, version, items):
                written_count += 1
                report_progress(written_count / len(snapshot.items))
        write_deficiency_sheet(workbook.add_worksheet(DEFICIENCY_SHEET_NAME), formats, snapshot)
    return output.getvalue()


def list_item_values(item: ReportItem) -> list[str | None]:
    parent_label = item.parent.label if item.parent else None
    return [item.node.tag, item.node.name, item.system_title, parent_label]


def create_header(step: Step, kind: ColumnKind) -> Header:
    if kind is ColumnKind.ANSWER:
        return Header(step.label, LABEL_WIDTH)
    if kind is ColumnKind.PERCENT:
        return Header(f"{step.label}, {kind}", NUMBER_WIDTH)
    is_unqualified = kind is ColumnKind.FINAL and not step.records_initial
    title = step.label if is_unqualified else f"{step.label}, {kind.lower()}"
    return Header(f"{title} ({step.unit})" if step.unit else title, NUMBER_WIDTH)


def list_step_columns(version: TemplateVersion, items: list[ReportItem]) -> list[StepColumn]:
    columns = []
    for index, step in enumerate(version.steps):
        for kind in list_column_kinds(step):
            columns.append(StepColumn(create_header(step, kind), index, kind))
        if any(list_remarks(item.readings[index]) for item in items):
            columns.append(StepColumn(Header(f"{step.label}, notes", TEXT_WIDTH), index, None))
    return columns


def write_template_sheet(
    sheet: Worksheet, formats: CellFormats, version: TemplateVersion, items: list[ReportItem]
) -> Iterator[ReportItem]:
    """Yield each item once its row is written."""
    columns = list_step_columns(version, items)
    step_headers = [column.header for column in columns]
    headers = [*ITEM_HEADERS, *step_headers, Header("Out of tolerance", LABEL_WIDTH)]
    write_headers(sheet, formats, headers, len(items))
    for row, item in enumerate(items, start=1):
        write_item_row(sheet, formats, row, item, columns)
        yield item
    # The empty row keeps the totals out of the range that a spreadsheet sorts and filters.
    write_total_rows(sheet, formats, len(items) + 2, items, columns)


def write_item_row(
    sheet: Worksheet, formats: CellFormats, row: int, item: ReportItem, columns: list[StepColumn]
) -> None:
    write_row(sheet, row, list_item_values(item))
    flags = [is_flagged(reading) for reading in item.readings]
    for column, (_, step_index, kind) in enumerate(columns, start=len(ITEM_HEADERS)):
        reading = item.readings[step_index]
        value = get_column_value(reading, kind) if kind else "\n".join(list_remarks(reading))
        write_cell(sheet, row, column, value, get_cell_format(formats, kind, flags[step_index]))
    flagged_labels = [reading.step.label for reading in item.readings if is_flagged(reading)]
    write_cell(sheet, row, len(ITEM_HEADERS) + len(columns), ", ".join(flagged_labels))


def get_cell_format(formats: CellFormats, kind: ColumnKind | None, flagged: bool) -> Format | None:
    if kind is ColumnKind.PERCENT:
        return formats.flagged_percent if flagged else formats.percent
    return formats.flagged if flagged and kind is ColumnKind.DIFFERENCE else None


def write_total_rows(
    sheet: Worksheet,
    formats: CellFormats,
    first_row: int,
    items: list[ReportItem],
    columns: list[StepColumn],
) -> None:
    step_indexes = {column.step_index for column in columns}
    totals_by_step_index = {index: compute_totals(items, index) for index in step_indexes}
    totals = [
        totals_by_step_index[step_index].get(kind, ColumnTotal()) if kind else ColumnTotal()
        for _, step_index, kind in columns
    ]
    values_by_label: dict[str, list[CellValue]] = {
        "Sum": [total.sum for total in totals],
        "Average": [total.average for total in totals],
        "Rows covered": [total.coverage or None for total in totals],
    }
    padding = [None] * (len(ITEM_HEADERS) - 1)
    row = first_row
    for label, values in values_by_label.items():
        if any(value is not None for value in values):
            write_row(sheet, row, [label, *padding, *values, None], formats.total)
            row += 1


def write_deficiency_sheet(
    sheet: Worksheet, formats: CellFormats, snapshot: ReportSnapshot
) -> None:
    deficiencies = snapshot.list_deficiencies()
    write_headers(sheet, formats, DEFICIENCY_HEADERS, len(deficiencies))
    for row, (item, reading, response) in enumerate(deficiencies, start=1):
        values: list[CellValue] = [
            response.deficiency_number,
            str(response.deficiency_status).capitalize(),
            *list_item_values(item),
            reading.step.label,
            response.deficiency_description,
            response.note,
            len(response.photo_ids),
            response.entered_by_name,
        ]
        write_row(sheet, row, values)
        entered_at = snapshot.convert_to_local_time(response.entered_at)
        write_cell(sheet, row, len(values), entered_at, formats.date)
