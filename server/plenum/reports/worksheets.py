"""Names, formats and writes the sheets of the workbook."""

import re
from collections.abc import Sequence
from datetime import datetime
from decimal import Decimal
from itertools import count
from typing import NamedTuple

from xlsxwriter import Workbook
from xlsxwriter.format import Format
from xlsxwriter.worksheet import Worksheet

MAX_SHEET_NAME_LENGTH = 31
# Characters that Excel refuses in a sheet name, and those that take two UTF-16 code units.
INVALID_SHEET_NAME_CHARACTERS = re.compile(r"[\[\]:*?/\\'\x00-\x1f\U00010000-\U0010ffff]")
DEFICIENCY_SHEET_NAME = "Deficiencies"
# Excel reserves "History".
RESERVED_SHEET_NAMES = {DEFICIENCY_SHEET_NAME.casefold(), "history"}
HEADER_ROW_HEIGHT = 48

CellValue = Decimal | int | str | datetime | None


class Header(NamedTuple):
    title: str
    width: int


class CellFormats:
    def __init__(self, workbook: Workbook) -> None:
        self.header = workbook.add_format(
            {"bold": True, "font_color": "#FFFFFF", "bg_color": "#0D2F52", "text_wrap": True}
            | {"valign": "top"}
        )
        percent = {"num_format": "0.0"}
        flagged = {"bold": True, "font_color": "#B91C1C", "bg_color": "#FEE9E7"}
        total = {"bold": True, "bg_color": "#EEF2F6"}
        self.date = workbook.add_format({"num_format": "yyyy-mm-dd hh:mm"})
        self.percent = workbook.add_format(percent)
        self.flagged = workbook.add_format(flagged)
        self.flagged_percent = workbook.add_format(flagged | percent)
        self.total = workbook.add_format(total)


def allocate_sheet_name(template_name: str, used_names: set[str]) -> str:
    """Return a valid name that is not in used_names, and add its case-folded form to them."""
    base_name = " ".join(INVALID_SHEET_NAME_CHARACTERS.sub(" ", template_name).split()) or "Sheet"
    suffixes = ("" if number == 1 else f" ({number})" for number in count(1))
    names = (base_name[: MAX_SHEET_NAME_LENGTH - len(suffix)] + suffix for suffix in suffixes)
    name = next(name for name in names if name.casefold() not in used_names)
    used_names.add(name.casefold())
    return name


def write_cell(
    sheet: Worksheet, row: int, column: int, value: CellValue, cell_format: Format | None = None
) -> None:
    """Worksheet.write() is avoided, because it turns text that starts with "=" into a formula."""
    if value is None or value == "":
        if cell_format:
            sheet.write_blank(row, column, None, cell_format)
    elif isinstance(value, str):
        sheet.write_string(row, column, value, cell_format)
    elif isinstance(value, datetime):
        sheet.write_datetime(row, column, value, cell_format)
    else:
        sheet.write_number(row, column, float(value), cell_format)


def write_row(
    sheet: Worksheet, row: int, values: Sequence[CellValue], cell_format: Format | None = None
) -> None:
    for column, value in enumerate(values):
        write_cell(sheet, row, column, value, cell_format)


def write_headers(
    sheet: Worksheet, formats: CellFormats, headers: list[Header], row_count: int
) -> None:
    for column, header in enumerate(headers):
        sheet.set_column(column, column, header.width)
    sheet.set_row(0, HEADER_ROW_HEIGHT)
    write_row(sheet, 0, [header.title for header in headers], formats.header)
    sheet.freeze_panes(1, 1)
    sheet.autofilter(0, 0, row_count, len(headers) - 1)
    sheet.repeat_rows(0)
    sheet.set_landscape()
