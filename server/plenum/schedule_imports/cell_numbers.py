"""Reads the number in a cell, under each decimal separator that the cell allows."""

import re
from collections.abc import Iterable
from dataclasses import dataclass
from decimal import Decimal
from enum import StrEnum, auto

from plenum.schedule_imports.sheets import FULL_WIDTH_TO_ASCII, Cell


class DecimalSeparator(StrEnum):
    POINT = auto()
    COMMA = auto()


BLANK_MARKER = re.compile(r"[-–—−]*|n[/.]?a\.?|none|null", re.IGNORECASE)
NUMBER_WITH_UNIT = re.compile(
    r"(?P<sign>[-+−–]?) ?(?P<digits>[.,]?[0-9][0-9.,'’ ]{0,40}?)(?P<exponent>e[-+]?[0-9]{1,2})?"
    r" ?(?P<unit>(?:[^\W\d]|[%°℉℃\"]).{0,30})?",
    re.IGNORECASE,
)
DIGIT_PATTERNS = {
    DecimalSeparator.POINT: re.compile(r"([1-9]\d{0,2}(?:[,'’ ]\d{3})+|\d*)(?:\.(\d*))?"),
    DecimalSeparator.COMMA: re.compile(r"([1-9]\d{0,2}(?:[.'’ ]\d{3})+|\d*)(?:,(\d*))?"),
}


@dataclass(frozen=True, slots=True)
class CellNumber:
    # "1,200" has two different readings, "450" two equal ones, and "1,5" only one.
    readings: dict[DecimalSeparator, Decimal]
    unit: str

    def resolve_value(self, separator: DecimalSeparator | None) -> Decimal | None:
        """None if the readings differ and separator is unknown."""
        values = set(self.readings.values())
        if len(values) == 1:
            return values.pop()
        return None if separator is None else self.readings[separator]


def is_blank_text(text: str) -> bool:
    """True for an empty cell, and for the ways in which schedules mark one."""
    return BLANK_MARKER.fullmatch(text) is not None


def parse_cell_number(cell: Cell) -> CellNumber | None:
    if cell.number is not None:
        return CellNumber(dict.fromkeys(DIGIT_PATTERNS, cell.number), cell.number_unit)
    match = NUMBER_WITH_UNIT.fullmatch(cell.text.translate(FULL_WIDTH_TO_ASCII))
    # "400" above "200" is two values, although its collapsed text looks like a grouped thousand.
    if match is None or (cell.has_line_break and " " in match["digits"]):
        return None
    sign = "" if match["sign"] in ("", "+") else "-"
    readings = {}
    for separator, pattern in DIGIT_PATTERNS.items():
        if digits := pattern.fullmatch(match["digits"]):
            integer = "".join(filter(str.isdigit, digits[1]))
            readings[separator] = Decimal(
                f"{sign}{integer}.{digits[2] or 0}{match['exponent'] or ''}"
            )
    return CellNumber(readings, match["unit"] or "") if readings else None


def infer_decimal_separator(
    numbers: Iterable[CellNumber], delimiter: str | None
) -> DecimalSeparator | None:
    """Return the separator that the file itself shows, or None if it shows neither or both."""
    separators = {
        separator
        for number in numbers
        if len(number.readings) == 1
        for separator in number.readings
    }
    if not separators and delimiter == ",":
        # Where the comma is the decimal separator, spreadsheets delimit with semicolons.
        return DecimalSeparator.POINT
    return separators.pop() if len(separators) == 1 else None
