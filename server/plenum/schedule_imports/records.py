"""Turns the rows of a table into validated records. Nothing here knows the project."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass, field
from decimal import Decimal
from functools import lru_cache

from natsort import natsort_keygen, ns
from openpyxl.cell.cell import ERROR_CODES

from plenum.domain.limits import MAX_NAME_LENGTH, MAX_TAG_LENGTH
from plenum.schedule_imports.cell_numbers import (
    DecimalSeparator,
    infer_decimal_separator,
    is_blank_text,
    parse_cell_number,
)
from plenum.schedule_imports.design_cells import CellError, DesignColumn
from plenum.schedule_imports.headings import parse_measure
from plenum.schedule_imports.mapping import DesignTarget, list_unit_columns, propose_mapping
from plenum.schedule_imports.row_kinds import select_item_rows
from plenum.schedule_imports.schemas import ColumnMapping, ScheduleNotice, ScheduleOptions
from plenum.schedule_imports.sheets import MAX_ROW_COUNT, Row, quote_text
from plenum.schedule_imports.tables import Table

# Each tag is sorted several times: as a record, and among its siblings.
get_natural_key = lru_cache(maxsize=MAX_ROW_COUNT)(natsort_keygen(alg=ns.IGNORECASE))


@dataclass(frozen=True)
class ScheduleRecord:
    row_number: int
    tag: str
    # Empty if the row has none.
    name: str
    parent: str
    # Omits blank cells, so that a re-import keeps the values that the project has.
    design_values: dict[str, Decimal]


@dataclass
class Schedule:
    mapping: ColumnMapping
    decimal_separator: DecimalSeparator | None
    skipped_rows: list[ScheduleNotice]
    # In natural order of parent and tag.
    records: list[ScheduleRecord] = field(default_factory=list)
    problems: list[ScheduleNotice] = field(default_factory=list)

    def add_cell_problem(self, error: CellError, row: Row | None) -> None:
        problem = ScheduleNotice(
            row_number=row.number if row else None,
            column_letter=error.column.letter,
            message=str(error),
        )
        # The values of one row can all fail on the same unit cell.
        is_repeated = self.problems and get_address(self.problems[-1]) == get_address(problem)
        if not is_repeated:
            self.problems.append(problem)


def get_address(notice: ScheduleNotice) -> tuple[int | None, str | None]:
    return notice.row_number, notice.column_letter


def read_schedule(
    table: Table, targets: Sequence[DesignTarget], options: ScheduleOptions
) -> Schedule:
    mapping = options.mapping or propose_mapping(table, targets)
    rows, skipped_rows = select_item_rows(table, mapping)
    design_columns = build_design_columns(table, targets, mapping)
    separator = options.decimal_separator or detect_separator(table, rows, design_columns)
    schedule = Schedule(mapping, separator, skipped_rows)
    design_columns = filter_valid_columns(schedule, design_columns)
    field_count = count_expected_fields(table)
    previous_parent = ""
    for row in rows:
        try:
            validate_field_count(table, row, field_count)
            tag, name, parent = read_identity(table, row, mapping)
        except CellError as error:
            schedule.add_cell_problem(error, row)
            continue
        if mapping.repeats_parent and not row.get_cell(mapping.parent_column).text:
            parent = previous_parent
        previous_parent = parent
        values = read_design_values(schedule, row, design_columns)
        schedule.records.append(
            ScheduleRecord(row.number, tag, name, parent or options.default_parent, values)
        )
    if not rows:
        message = "There is nothing to import under the header row."
        schedule.problems.append(ScheduleNotice(row_number=None, message=message))
    schedule.records.sort(
        key=lambda record: (get_natural_key(record.parent), get_natural_key(record.tag))
    )
    return schedule


def build_design_columns(
    table: Table, targets: Sequence[DesignTarget], mapping: ColumnMapping
) -> list[DesignColumn]:
    unit_columns = list_unit_columns(table)
    design_columns = []
    for target in targets:
        if target.key in mapping.design_columns:
            column = table.get_column(mapping.design_columns[target.key])
            heading_unit = parse_measure(column.heading).unit
            design_columns.append(DesignColumn(column, target, heading_unit, unit_columns))
    return design_columns


def detect_separator(
    table: Table, rows: Sequence[Row], design_columns: Sequence[DesignColumn]
) -> DecimalSeparator | None:
    # Other columns prove nothing: "1.10" may be a room.
    cells = {row.get_cell(design.column.index) for row in rows for design in design_columns}
    numbers = filter(None, map(parse_cell_number, cells))
    return infer_decimal_separator(numbers, table.sheet.delimiter)


def filter_valid_columns(
    schedule: Schedule, design_columns: Sequence[DesignColumn]
) -> list[DesignColumn]:
    """Report a wrong unit once for the column, and not again for each of its cells."""
    valid_columns = []
    for design_column in design_columns:
        try:
            design_column.validate_heading()
        except CellError as error:
            schedule.add_cell_problem(error, None)
        else:
            valid_columns.append(design_column)
    return valid_columns


def count_expected_fields(table: Table) -> int:
    """Some programs end each row but the header with a delimiter."""
    field_counts = Counter(len(row.cells) for row in table.rows) or Counter([0])
    return max(len(table.header.cells), field_counts.most_common(1)[0][0])


def validate_field_count(table: Table, row: Row, field_count: int) -> None:
    """An unquoted "1,200" in a comma-delimited file shifts every later cell."""
    header_width = len(table.header.cells)
    has_extra_cells = len(row.cells) > field_count or any(
        cell.text for cell in row.cells[header_width:]
    )
    if table.sheet.delimiter and has_extra_cells:
        message = "This row has more cells than the header. Look for a stray comma or semicolon."
        raise CellError(table.get_column(header_width), message)


def read_identity(table: Table, row: Row, mapping: ColumnMapping) -> tuple[str, str, str]:
    """Return (tag, name, parent)."""
    tag = read_text(table, row, mapping.tag_column, MAX_TAG_LENGTH)
    if not tag:
        raise CellError(table.get_column(mapping.tag_column), "This row has no tag.")
    name = read_text(table, row, mapping.name_column, MAX_NAME_LENGTH)
    return tag, name, read_text(table, row, mapping.parent_column, MAX_TAG_LENGTH)


def read_text(table: Table, row: Row, column_index: int | None, max_length: int) -> str:
    cell = row.get_cell(column_index)
    if column_index is None or is_blank_text(cell.text):
        return ""
    if cell.is_date:
        message = f"This cell holds the date {cell.text}. Format it as text and type it again."
    elif cell.text in ERROR_CODES:
        message = f"This cell holds the formula error {cell.text}. Correct it or clear the cell."
    elif len(cell.text) > max_length:
        message = f"{quote_text(cell.text)} is longer than {max_length} characters."
    else:
        return cell.text
    raise CellError(table.get_column(column_index), message)


def read_design_values(
    schedule: Schedule, row: Row, design_columns: Sequence[DesignColumn]
) -> dict[str, Decimal]:
    values = {}
    for design_column in design_columns:
        try:
            value = design_column.read_value(row, schedule.decimal_separator)
        except CellError as error:
            schedule.add_cell_problem(error, row)
            continue
        if value is not None:
            values[design_column.target.key] = value
    return values
