"""A table for one item, with a row for each step."""

from plenum.domain.tolerance import describe_tolerance
from plenum.models import TemplateVersion
from plenum.reports.columns import ColumnKind, list_column_kinds
from plenum.reports.pdf import styles
from plenum.reports.pdf.blocks import (
    Block,
    Cell,
    Column,
    build_header_row,
    build_table,
    scale_widths,
)
from plenum.reports.pdf.reading_cells import (
    PhotoNumbers,
    build_row_with_remarks,
    build_value_cell,
    list_printed_remarks,
)
from plenum.reports.snapshot import ReportItem
from plenum.review.readings import Reading

STEP_COLUMN = Column("Step", 184)
UNIT_COLUMN = Column("Unit", 50)
TOLERANCE_COLUMN = Column("Tolerance", 74, "right")
DESIGN_COLUMN = Column("Design", 52, "right")
INITIAL_COLUMN = Column("Initial", 52, "right")
RESULT_COLUMN = Column("Result", 88, "right")
DEVIATION_COLUMN = Column("% design or diff.", 82, "right")

COLUMNS_BY_KIND = {
    ColumnKind.DESIGN: DESIGN_COLUMN,
    ColumnKind.INITIAL: INITIAL_COLUMN,
    ColumnKind.FINAL: RESULT_COLUMN,
    ColumnKind.ANSWER: RESULT_COLUMN,
    ColumnKind.PERCENT: DEVIATION_COLUMN,
    ColumnKind.DIFFERENCE: DEVIATION_COLUMN,
}
COLUMN_ORDER = [
    STEP_COLUMN,
    DESIGN_COLUMN,
    TOLERANCE_COLUMN,
    INITIAL_COLUMN,
    RESULT_COLUMN,
    UNIT_COLUMN,
    DEVIATION_COLUMN,
]


def build_reading_form(
    item: ReportItem, version: TemplateVersion, photo_numbers: PhotoNumbers
) -> list[Block]:
    readings = [reading for reading in item.readings if not reading.is_step_removed]
    rows = [build_cells(reading) for reading in readings]
    columns = [column for column in COLUMN_ORDER if any(column in row for row in rows)]
    widths = scale_widths([column.weight for column in columns])
    body = []
    for reading, row in zip(readings, rows, strict=True):
        cells = [
            row.get(column, Cell(""))._replace(alignment=column.alignment) for column in columns
        ]
        body += build_row_with_remarks(widths, cells, list_printed_remarks(reading, photo_numbers))
    title = item.node.title if item.parent is None else f"{item.parent.label} › {item.node.title}"
    if version.template_name.casefold() not in title.casefold():
        title = f"{title} · {version.template_name}"
    return build_table(title, build_header_row(columns), body)


def build_cells(reading: Reading) -> dict[Column, Cell]:
    step = reading.step
    cells = {STEP_COLUMN: Cell(step.label)}
    for kind in list_column_kinds(step):
        cells[COLUMNS_BY_KIND[kind]] = build_value_cell(reading, kind)
    if step.unit:
        cells[UNIT_COLUMN] = Cell(step.unit, styles.CELL_MUTED)
    if DESIGN_COLUMN in cells and (tolerance := describe_tolerance(step)):
        cells[TOLERANCE_COLUMN] = Cell(tolerance, styles.CELL_MUTED)
    return cells
