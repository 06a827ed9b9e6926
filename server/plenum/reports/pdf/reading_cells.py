"""The cells and remark rows of a reading, which the grid and the form layout share."""

from collections.abc import Mapping, Sequence
from decimal import Decimal
from uuid import UUID

from plenum.domain.number_format import format_difference, format_number, format_percent
from plenum.reports.columns import (
    NOT_APPLICABLE,
    ColumnKind,
    get_column_value,
    is_not_applicable,
    list_remarks,
)
from plenum.reports.pdf import styles
from plenum.reports.pdf.blocks import BODY_ROW, Block, Cell, RowStyle, build_row
from plenum.review.filters import is_flagged
from plenum.review.readings import Reading

FLAG = "⚑"
NO_VALUE = "–"
# A longer answer moves to a remark row, where it has the page's full width.
MAX_CELL_TEXT_LENGTH = 80
REMARK_INDENT = 10
REMARK_WIDTHS = (REMARK_INDENT, styles.CONTENT_WIDTH - REMARK_INDENT)
DEVIATION_KINDS = (ColumnKind.PERCENT, ColumnKind.DIFFERENCE)

PhotoNumbers = Mapping[UUID, int]


def format_column_number(value: Decimal, kind: ColumnKind) -> str:
    if kind is ColumnKind.PERCENT:
        return format_percent(value)
    return format_difference(value) if kind is ColumnKind.DIFFERENCE else format_number(value)


def build_value_cell(reading: Reading, kind: ColumnKind) -> Cell:
    value = get_column_value(reading, kind)
    if kind is ColumnKind.ANSWER:
        if value is None or value == NOT_APPLICABLE:
            return Cell(str(value or NO_VALUE), styles.CELL_MUTED)
        return Cell("See below" if get_long_answer(reading) else str(value))
    if not isinstance(value, Decimal):
        return Cell(value or NO_VALUE, styles.CELL_MUTED, "right")
    text = format_column_number(value, kind)
    if kind in DEVIATION_KINDS and is_flagged(reading):
        return Cell(f"{FLAG} {text}", styles.CELL_FLAGGED, "right", styles.RED_TINT)
    return Cell(text, styles.CELL_STRONG if kind is ColumnKind.FINAL else styles.CELL, "right")


def get_long_answer(reading: Reading) -> str | None:
    text = reading.response.value_text if reading.response else None
    is_long = text is not None and (len(text) > MAX_CELL_TEXT_LENGTH or "\n" in text)
    return text if is_long and not is_not_applicable(reading) else None


def describe_photos(photo_ids: Sequence[UUID], photo_numbers: PhotoNumbers) -> str:
    numbers = ", ".join(str(photo_numbers[photo_id]) for photo_id in photo_ids)
    return f"photo {numbers}" if len(photo_ids) == 1 else f"photos {numbers}"


def list_printed_remarks(reading: Reading, photo_numbers: PhotoNumbers) -> list[str]:
    response = reading.response
    if response is None:
        return []
    references = []
    if response.deficiency_status:
        references.append(f"deficiency {response.deficiency_number} ({response.deficiency_status})")
    if response.photo_ids:
        references.append(describe_photos(response.photo_ids, photo_numbers))
    remarks = [
        get_long_answer(reading),
        *list_remarks(reading),
        f"See {' and '.join(references)}" if references else None,
    ]
    return [remark for remark in remarks if remark]


def build_row_with_remarks(
    widths: Sequence[float], cells: Sequence[Cell], remarks: list[str], style: RowStyle = BODY_ROW
) -> list[Block]:
    if not remarks:
        return build_row(widths, cells, style)
    remark_cells = [Cell("", styles.CAPTION), Cell("\n".join(remarks), styles.CAPTION)]
    return [
        *build_row(widths, cells, style._replace(rule=None), keeps_with_next=True),
        *build_row(REMARK_WIDTHS, remark_cells, RowStyle(top_padding=1)),
    ]
