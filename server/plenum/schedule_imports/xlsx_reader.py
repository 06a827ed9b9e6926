import re
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import date, time, timedelta
from io import BytesIO
from typing import Any
from zipfile import ZipFile

from openpyxl import load_workbook
from openpyxl.cell.read_only import ReadOnlyCell

from plenum.domain.numbers import convert_to_decimal
from plenum.schedule_imports.sheets import (
    EMPTY_CELL,
    MAX_COLUMN_COUNT,
    MAX_ROW_COUNT,
    MAX_UNPACKED_BYTES,
    MEBIBYTE,
    Cell,
    Row,
    ScheduleFileError,
    Sheet,
    collect_rows,
    create_text_cell,
)
from plenum.schedule_imports.units import is_known_unit

# Rows past this one are not read: formatting can extend a sheet to a million empty rows.
MAX_ROW_NUMBER = 5 * MAX_ROW_COUNT
QUOTED_FORMAT_TEXT = re.compile(r'"([^"]*)"')
FIXED_WIDTH_FORMAT = re.compile(r"0+(?:\.(?P<decimals>0+))?")


@contextmanager
def translate_workbook_errors() -> Iterator[None]:
    try:
        yield
    except ScheduleFileError:
        raise
    # openpyxl has no base exception: a damaged file raises whatever its ZIP or XML parser meets.
    except Exception as error:
        raise ScheduleFileError(
            "This file can’t be read as an Excel workbook. Save it again as .xlsx or CSV."
        ) from error


class XlsxWorkbook:
    """Reads a sheet only when it is requested."""

    def __init__(self, content: bytes) -> None:
        with translate_workbook_errors():
            validate_unpacked_size(content)
            workbook = load_workbook(BytesIO(content), read_only=True, data_only=True)
        self.worksheets = {
            sheet.title: sheet for sheet in workbook.worksheets if sheet.sheet_state == "visible"
        }

    def read_sheet(self, name: str) -> Sheet:
        with translate_workbook_errors():
            # Explicit bounds override the sheet's declared size, which some programs get wrong.
            rows = self.worksheets[name].iter_rows(max_row=MAX_ROW_NUMBER, max_col=MAX_COLUMN_COUNT)
            return Sheet(name, collect_rows(convert_rows(rows)))


def validate_unpacked_size(content: bytes) -> None:
    # zipfile stops at the declared size of a member, so the declaration cannot understate it.
    with ZipFile(BytesIO(content)) as archive:
        unpacked_size = sum(member.file_size for member in archive.infolist())
    if unpacked_size > MAX_UNPACKED_BYTES:
        raise ScheduleFileError(
            f"A workbook can unpack to at most {MAX_UNPACKED_BYTES // MEBIBYTE} MB. "
            "Copy the schedule into a new workbook, or save it as CSV."
        )


def convert_rows(rows: Iterator[tuple[Any, ...]]) -> Iterator[Row]:
    for number, cells in enumerate(rows, start=1):
        filled_cells = {
            index: convert_cell(cell) for index, cell in enumerate(cells) if cell.value is not None
        }
        width = max(filled_cells, default=-1) + 1
        yield Row(number, [filled_cells.get(index, EMPTY_CELL) for index in range(width)])


def convert_cell(cell: ReadOnlyCell) -> Cell:
    value = cell.value
    if isinstance(value, date | time | timedelta):
        return Cell(str(value).removesuffix(" 00:00:00"), is_date=True)
    if isinstance(value, bool) or not isinstance(value, int | float):
        return create_text_cell(str(value))
    return convert_number(value, cell.number_format or "")


def convert_number(value: float, number_format: str) -> Cell:
    number = convert_to_decimal(value)
    text = f"{value:.15g}"
    if match := FIXED_WIDTH_FORMAT.fullmatch(number_format):
        # The tags "007" and "1.10" are stored as 7 and 1.1. A format that rounds is ignored.
        decimal_count = len(match["decimals"] or "")
        displayed_text = f"{value:0{len(number_format)}.{decimal_count}f}"
        return Cell(displayed_text if float(displayed_text) == value else text, number)
    if number_format.endswith("%"):
        return Cell(f"{value * 100:.15g}%", number * 100, "%")
    units = filter(is_known_unit, QUOTED_FORMAT_TEXT.findall(number_format))
    return Cell(text, number, next(units, "").strip())
