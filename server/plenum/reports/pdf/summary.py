"""The summary, which is also the table of contents."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import NamedTuple

from plenum.reports.columns import format_count
from plenum.reports.pdf import styles
from plenum.reports.pdf.blocks import (
    Block,
    Cell,
    Column,
    build_notice,
    build_simple_table,
    build_text,
)
from plenum.reports.pdf.pagination import Section
from plenum.reports.pdf.painter import PagePainter
from plenum.reports.pdf.styles import Color
from plenum.reports.pdf.typography import BOLD, EXTRA_BOLD, REPLACEMENT_CHARACTER, TextStyle
from plenum.reports.snapshot import ReportSnapshot
from plenum.review.schemas import ReviewCounts

TILE_HEIGHT = 62
TILE_GAP = 8
CONTENTS_COLUMNS = [
    Column("Section", 200),
    Column("Items complete", 70, "right"),
    Column("Within tolerance", 76, "right"),
    Column("Out of tolerance", 76, "right"),
    Column("N/A", 34, "right"),
    Column("Open deficiencies", 80, "right"),
    Column("Page", 36, "right"),
]
DRAFT_NOTICE = "This is a draft. The project is not complete, and its readings may still change."
UNPRINTABLE_NOTICE = (
    f"Some text uses characters that this report cannot print. Each shows as "
    f"{REPLACEMENT_CHARACTER}. The project's workbook has the full text."
)


class ContentsEntry(NamedTuple):
    title: str
    page_number: int
    # Set for a system.
    counts: ReviewCounts | None


class Tile(NamedTuple):
    value: int
    label: str
    color: Color
    fill: Color


@dataclass(kw_only=True, slots=True)
class TileRow(Block):
    tiles: list[Tile]

    def draw(self, painter: PagePainter, top: float) -> None:
        pitch = (styles.CONTENT_WIDTH + TILE_GAP) / len(self.tiles)
        for index, tile in enumerate(self.tiles):
            x = styles.MARGIN + index * pitch
            painter.draw_box(x, top, pitch - TILE_GAP, TILE_HEIGHT, tile.fill, radius=8)
            value_style = TextStyle(EXTRA_BOLD, 22, tile.color)
            y = painter.draw_lines((f"{tile.value:,}",), value_style, x + 11, top + 10)
            painter.draw_lines((tile.label,), TextStyle(BOLD, 8.5, tile.color), x + 11, y)


def build_summary_section(
    snapshot: ReportSnapshot, contents: Sequence[ContentsEntry], has_unprintable_text: bool
) -> Section:
    rows = [build_contents_row(entry) for entry in contents]
    blocks = [
        *build_text("Summary", styles.SECTION_TITLE),
        *build_text(describe_results(snapshot), styles.BODY, space_after=12),
        TileRow(height=TILE_HEIGHT, tiles=list_tiles(snapshot.counts)),
        *(build_notice(DRAFT_NOTICE) if snapshot.is_draft else []),
        *(build_notice(UNPRINTABLE_NOTICE) if has_unprintable_text else []),
        *build_simple_table("Contents and results by system", CONTENTS_COLUMNS, rows),
    ]
    return Section("Summary", blocks)


def describe_results(snapshot: ReportSnapshot) -> str:
    counts = snapshot.counts
    if counts.item_count == 0:
        return "No equipment in this project has a test plan yet."
    sentences = [f"This report covers {format_count(counts.item_count, 'item')}."]
    if counts.incomplete_item_count:
        sentences.append(f"Testing is not finished on {counts.incomplete_item_count:,} of them.")
    if judged_count := counts.passed_count + counts.flagged_count:
        sentences.append(
            f"Of {format_count(judged_count, 'reading')} with a design value and a tolerance, "
            f"{counts.passed_count:,} met the tolerance and {counts.flagged_count:,} did not."
        )
    return " ".join(sentences)


def list_tiles(counts: ReviewCounts) -> list[Tile]:
    complete_count = counts.item_count - counts.incomplete_item_count
    neutral_colors = (styles.GREY, styles.GREY_TINT)
    flagged_colors = (styles.RED, styles.RED_TINT) if counts.flagged_count else neutral_colors
    open_colors = (
        (styles.AMBER, styles.AMBER_TINT) if counts.open_deficiency_count else neutral_colors
    )
    return [
        Tile(complete_count, "Items complete", styles.DARK_BLUE, styles.BLUE_TINT),
        Tile(counts.passed_count, "Within tolerance", styles.GREEN, styles.GREEN_TINT),
        Tile(counts.flagged_count, "Out of tolerance", *flagged_colors),
        Tile(counts.na_count, "Not applicable", *neutral_colors),
        Tile(counts.open_deficiency_count, "Open deficiencies", *open_colors),
    ]


def build_contents_row(entry: ContentsEntry) -> list[Cell]:
    title, page = Cell(entry.title, styles.CELL_STRONG), Cell(str(entry.page_number))
    counts = entry.counts
    if counts is None:
        return [title, *[Cell("")] * (len(CONTENTS_COLUMNS) - 2), page]
    return [
        title,
        Cell(f"{counts.item_count - counts.incomplete_item_count:,} of {counts.item_count:,}"),
        Cell(f"{counts.passed_count:,}"),
        build_problem_count_cell(counts.flagged_count),
        Cell(f"{counts.na_count:,}"),
        build_problem_count_cell(counts.open_deficiency_count),
        page,
    ]


def build_problem_count_cell(count: int) -> Cell:
    return Cell(f"{count:,}", styles.CELL_FLAGGED if count else styles.CELL)
