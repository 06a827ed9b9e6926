"""The format-independent form of a schedule file, and the limits on its size."""

from collections.abc import Iterable
from dataclasses import dataclass
from decimal import Decimal
from functools import cached_property
from itertools import islice

from plenum.domain.text import sanitise_text

MEBIBYTE = 2**20
MAX_FILE_BYTES = 5 * MEBIBYTE
MAX_UNPACKED_BYTES = 30 * MEBIBYTE
# Counts rows that are not empty. Twice the node limit leaves room for titles, totals and notes.
MAX_ROW_COUNT = 10_000
# Columns past this one are not read.
MAX_COLUMN_COUNT = 100

MAX_QUOTED_LENGTH = 60
# East Asian keyboards type full-width digits and brackets. NFKC would also turn "10²" into "102".
FULL_WIDTH_TO_ASCII = {code + 0xFEE0: code for code in range(0x21, 0x7F)}
ZERO_WIDTH_CHARACTERS = dict.fromkeys(map(ord, "\u200b\u00ad\ufeff"))


class ScheduleFileError(Exception):
    """The file cannot be read as a table. The app shows the message to the author."""


@dataclass(frozen=True, slots=True)
class Cell:
    text: str
    # Set when a workbook stores the cell as a number, so that no separator is in doubt.
    number: Decimal | None = None
    # The unit that a workbook's number format displays after the number.
    number_unit: str = ""
    is_date: bool = False
    has_line_break: bool = False


EMPTY_CELL = Cell("")


@dataclass(frozen=True)
class Row:
    # Starts at 1, as in a spreadsheet.
    number: int
    cells: list[Cell]

    def get_cell(self, column: int | None) -> Cell:
        return EMPTY_CELL if column is None or column >= len(self.cells) else self.cells[column]

    @cached_property
    def texts(self) -> list[str]:
        """The text of each cell that is not empty."""
        return [cell.text for cell in self.cells if cell.text]


@dataclass(frozen=True)
class Sheet:
    # Empty for a CSV file.
    name: str
    rows: list[Row]
    # None for a workbook.
    delimiter: str | None = None


def create_text_cell(text: str) -> Cell:
    """Collapse line breaks, non-breaking spaces and runs of spaces."""
    words = sanitise_text(text).translate(ZERO_WIDTH_CHARACTERS).split()
    return Cell(" ".join(words), has_line_break="\n" in text.strip()) if words else EMPTY_CELL


def collect_rows(rows: Iterable[Row]) -> list[Row]:
    """Drop empty rows, and stop reading as soon as MAX_ROW_COUNT is exceeded."""
    filled_rows = list(islice((row for row in rows if row.texts), MAX_ROW_COUNT + 1))
    if len(filled_rows) > MAX_ROW_COUNT:
        raise ScheduleFileError(
            f"A schedule can have up to {MAX_ROW_COUNT:,} rows. Split it into smaller files."
        )
    return filled_rows


def quote_text(text: str) -> str:
    """Quote the text of a cell for a message."""
    return f"“{text[:MAX_QUOTED_LENGTH]}{'…' if len(text) > MAX_QUOTED_LENGTH else ''}”"
