"""Separates the rows that describe an item from totals, notes and repeated headers."""

import re
from itertools import takewhile

from plenum.schedule_imports.cell_numbers import is_blank_text
from plenum.schedule_imports.schemas import ColumnMapping, ScheduleNotice
from plenum.schedule_imports.sheets import Row, quote_text
from plenum.schedule_imports.tables import Table

TOTAL_WORD = r"(grand |sub[- ]?)?(totals?|sum|summe|gesamt|averages?)"
TOTAL_LABEL = re.compile(rf"\b{TOTAL_WORD}(\W*$|:)|^\W*{TOTAL_WORD} ", re.IGNORECASE)
MAX_WORDS_IN_LONE_TAG = 3


def select_item_rows(
    table: Table, mapping: ColumnMapping
) -> tuple[list[Row], list[ScheduleNotice]]:
    """Return (the rows to import, a notice for each other row)."""
    tag_prefixes = {
        get_tag_prefix(row.get_cell(mapping.tag_column).text)
        for row in table.rows
        if len(row.texts) > 1
    }
    item_rows, notices = [], []
    for row in table.rows:
        if kind := find_skipped_kind(row, table, mapping, tag_prefixes):
            text = quote_text(row.texts[0])
            notices.append(ScheduleNotice(row_number=row.number, message=f"{kind}: {text}"))
        else:
            item_rows.append(row)
    return item_rows, notices


def get_tag_prefix(text: str) -> str:
    return "".join(takewhile(str.isalpha, text)).casefold()


def find_skipped_kind(
    row: Row, table: Table, mapping: ColumnMapping, tag_prefixes: set[str]
) -> str | None:
    if row.texts == table.header.texts:
        return "Repeated header"
    if is_totals_row(row, mapping, is_last=row is table.rows[-1]):
        return "Totals"
    if len(row.texts) == 1 and tag_prefixes and not has_lone_tag(row, mapping, tag_prefixes):
        return "Note or heading"
    return None


def is_totals_row(row: Row, mapping: ColumnMapping, *, is_last: bool) -> bool:
    tag, name, parent = (
        row.get_cell(column).text
        for column in (mapping.tag_column, mapping.name_column, mapping.parent_column)
    )
    if not is_blank_text(tag):
        # Beside a tag, a name such as "Total energy wheel" is only a name.
        labels = [tag, parent, row.get_cell(0).text if mapping.name_column != 0 else ""]
        return any(map(TOTAL_LABEL.search, labels))
    is_unlabelled_total = is_last and not name and not parent
    return is_unlabelled_total or any(map(TOTAL_LABEL.search, row.texts))


def has_lone_tag(row: Row, mapping: ColumnMapping, tag_prefixes: set[str]) -> bool:
    """True if the row's one cell is a tag like the others, and not a heading such as "Level 2"."""
    tag = row.get_cell(mapping.tag_column).text
    is_short = 0 < len(tag.split()) <= MAX_WORDS_IN_LONE_TAG
    return is_short and get_tag_prefix(tag) in tag_prefixes
