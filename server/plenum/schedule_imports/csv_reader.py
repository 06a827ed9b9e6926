import csv
from collections.abc import Iterator
from io import StringIO

import charset_normalizer

from plenum.schedule_imports.headings import is_role_heading
from plenum.schedule_imports.sheets import (
    MAX_COLUMN_COUNT,
    Row,
    ScheduleFileError,
    Sheet,
    collect_rows,
    create_text_cell,
)

# With any further code page, a short Western European table is often misjudged: "m³" as "mł".
ENCODINGS = ["utf_8", "utf_16", "cp1252", "cp1251"]
# The comma is last, so that it loses a tie: it is also a decimal separator.
DELIMITERS = "\t;|,"
DELIMITER_SAMPLE_LENGTH = 20_000


def read_csv_sheet(content: bytes) -> Sheet:
    match = charset_normalizer.from_bytes(content, cp_isolation=ENCODINGS, threshold=1).best()
    text = str(match or "")
    if match is None or "\0" in text:
        raise ScheduleFileError("This file isn’t a CSV file or an Excel workbook (.xlsx).")
    sample = text[:DELIMITER_SAMPLE_LENGTH]
    delimiter = max(DELIMITERS, key=lambda candidate: score_delimiter(sample, candidate))
    return Sheet("", collect_rows(parse_rows(text, delimiter)), delimiter)


def score_delimiter(text: str, delimiter: str) -> tuple[int, int]:
    """Return (the most known headings in one row, the field count).

    The field count alone would prefer the commas in "Rooms 101, 102, 103" to the semicolons.
    """
    rows = list(csv.reader(StringIO(text, newline=""), delimiter=delimiter))
    heading_count = max((sum(map(is_role_heading, row)) for row in rows if len(row) > 1), default=0)
    return heading_count, sum(map(len, rows))


def parse_rows(text: str, delimiter: str) -> Iterator[Row]:
    # Without strict, an unclosed quotation mark would swallow every later row.
    reader = csv.reader(
        StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True, strict=True
    )
    number = 0
    try:
        for number, fields in enumerate(reader, start=1):
            if any(map(str.strip, fields)):
                yield Row(number, [create_text_cell(field) for field in fields[:MAX_COLUMN_COUNT]])
    except csv.Error as error:
        raise ScheduleFileError(
            f"Row {number + 1} has a stray quotation mark or a cell that is too long. "
            "Correct it, or save the file as an Excel workbook."
        ) from error
