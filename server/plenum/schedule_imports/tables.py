"""Finds the table in a schedule file: its sheet, its header and the rows under it."""

from dataclasses import dataclass

from openpyxl.utils import get_column_letter

from plenum.domain.limits import MAX_NAME_LENGTH
from plenum.schedule_imports.csv_reader import read_csv_sheet
from plenum.schedule_imports.headings import is_role_heading
from plenum.schedule_imports.sheets import MAX_FILE_BYTES, MEBIBYTE, Row, ScheduleFileError, Sheet
from plenum.schedule_imports.units import split_heading_unit
from plenum.schedule_imports.xlsx_reader import XlsxWorkbook

ZIP_SIGNATURE = b"PK\x03\x04"
# An .xls workbook, or an .xlsx workbook with a password.
COMPOUND_FILE_SIGNATURE = b"\xd0\xcf\x11\xe0"

HEADER_CANDIDATE_COUNT = 30
ROLE_HEADING_WEIGHT = 3


@dataclass(frozen=True)
class Column:
    index: int
    heading: str

    @property
    def letter(self) -> str:
        return get_column_letter(self.index + 1)


@dataclass(frozen=True)
class Table:
    # Empty for a CSV file.
    sheet_names: list[str]
    sheet: Sheet
    header: Row
    columns: list[Column]
    rows: list[Row]

    def get_column(self, index: int) -> Column:
        """A column past the last one is empty."""
        return self.columns[index] if index < len(self.columns) else Column(index, "")


def read_table(content: bytes, sheet_name: str | None, header_row: int | None) -> Table:
    """Detect the sheet and the header row where they are None."""
    sheet_names, sheet = read_sheet(content, sheet_name)
    if not sheet.rows:
        raise ScheduleFileError("This sheet is empty." if sheet_name else "This file is empty.")
    header = detect_header(sheet) if header_row is None else get_row(sheet, header_row)
    rows = [row for row in sheet.rows if row.number > header.number]
    subheader = rows.pop(0) if rows and is_subheader(rows[0], header) else None
    width = max(len(row.cells) for row in [header, subheader or header, *rows])
    return Table(sheet_names, sheet, header, build_columns(header, subheader, width), rows)


def read_sheet(content: bytes, sheet_name: str | None) -> tuple[list[str], Sheet]:
    if len(content) > MAX_FILE_BYTES:
        raise ScheduleFileError(f"A schedule file can be up to {MAX_FILE_BYTES // MEBIBYTE} MB.")
    if content.startswith(COMPOUND_FILE_SIGNATURE):
        raise ScheduleFileError(
            "This is an older Excel file, or it has a password. Save it as .xlsx without one."
        )
    if not content.startswith(ZIP_SIGNATURE):
        return [], read_csv_sheet(content)
    workbook = XlsxWorkbook(content)
    sheet_names = list(workbook.worksheets)
    if sheet_name is None:
        return sheet_names, detect_sheet(workbook)
    if sheet_name not in sheet_names:
        raise ScheduleFileError(
            f"This workbook has no sheet “{sheet_name}”. Its sheets are: {', '.join(sheet_names)}."
        )
    return sheet_names, workbook.read_sheet(sheet_name)


def detect_sheet(workbook: XlsxWorkbook) -> Sheet:
    """Return the first sheet that has a schedule's header, or else the longest one."""
    longest_sheet = Sheet("", [])
    for name in workbook.worksheets:
        sheet = workbook.read_sheet(name)
        headings = detect_header(sheet).texts if len(sheet.rows) > 1 else []
        if any(map(is_role_heading, headings)) and any(map(get_heading_unit, headings)):
            return sheet
        if len(sheet.rows) > len(longest_sheet.rows):
            longest_sheet = sheet
    return longest_sheet


def get_heading_unit(heading: str) -> str:
    return split_heading_unit(heading)[1]


def get_row(sheet: Sheet, number: int) -> Row:
    for row in sheet.rows:
        if row.number == number:
            return row
    raise ScheduleFileError(f"Row {number} is empty, so it can’t be the header row.")


def detect_header(sheet: Sheet) -> Row:
    return max(sheet.rows[:HEADER_CANDIDATE_COUNT], key=score_header)


def score_header(row: Row) -> int:
    # Title blocks label their fields with a colon, as in "Location:".
    texts = {text[:MAX_NAME_LENGTH] for text in row.texts if not text.endswith(":")}
    headings = [text for text in texts if text[0].isalpha()]
    return len(headings) + ROLE_HEADING_WEIGHT * sum(map(is_role_heading, headings))


def is_subheader(row: Row, header: Row) -> bool:
    """True for a row of units, or of "Max" and "Min" under a merged "Airflow"."""
    role_columns = (index for index, cell in enumerate(header.cells) if is_role_heading(cell.text))
    if row.get_cell(next(role_columns, 0)).text:
        return False
    texts = [split_heading_unit(text[:MAX_NAME_LENGTH])[0] for text in row.texts]
    return not any(character.isdigit() for text in texts for character in text)


def build_columns(header: Row, subheader: Row | None, width: int) -> list[Column]:
    columns = []
    group_heading = ""
    for index in range(width):
        heading = header.get_cell(index).text
        group_heading = heading or group_heading
        if subheader and (subheading := subheader.get_cell(index).text):
            heading = f"{group_heading} {subheading}".strip()
        columns.append(Column(index, heading[:MAX_NAME_LENGTH]))
    return columns
