"""The units of layout: full-width blocks of known height, which are stacked into pages.

ReportLab's Table and Paragraph take minutes for the 150,000 cells of a large project, and
Paragraph parses its text as markup.
"""

from collections.abc import Sequence
from dataclasses import dataclass, field
from itertools import accumulate
from typing import NamedTuple

from plenum.reports.pdf import styles
from plenum.reports.pdf.painter import RULE_THICKNESS, Alignment, PagePainter
from plenum.reports.pdf.styles import CELL_PADDING, CONTENT_WIDTH, MARGIN, Color
from plenum.reports.pdf.typography import LINE_HEIGHT_RATIO, TextStyle, wrap_text

# A taller row is split into several blocks, so that it can continue on the next page.
MAX_BLOCK_LINE_COUNT = 12
ROW_PADDING = 2.8
# A table is never split if its body is this short, and never within this much of its start.
MAX_UNSPLIT_BODY_HEIGHT = 250
MIN_FIRST_PART_HEIGHT = 90


@dataclass(kw_only=True, slots=True)
class Block:
    """On its own, a vertical gap."""

    height: float
    keeps_with_next: bool = False
    # Drawn first on a page that starts with this block.
    continuation_header: Sequence["Block"] = ()

    def draw(self, painter: PagePainter, top: float) -> None:
        pass


def sum_heights(blocks: list[Block]) -> float:
    return sum(block.height for block in blocks)


class Cell(NamedTuple):
    text: str
    style: TextStyle = styles.CELL
    alignment: Alignment = "left"
    fill: Color | None = None


class RowStyle(NamedTuple):
    fill: Color | None = None
    rule: Color | None = styles.RULE_GREY
    top_padding: float = ROW_PADDING
    bottom_padding: float = ROW_PADDING
    side_padding: float = CELL_PADDING
    # Indexes of the cells that have a vertical rule on their left.
    divider_indexes: frozenset[int] = frozenset()


BODY_ROW = RowStyle()
HEADER_ROW = RowStyle(fill=styles.NAVY, rule=None, top_padding=4, bottom_padding=4)
TOTAL_ROW = RowStyle(fill=styles.GREY_TINT)


@dataclass(kw_only=True, slots=True)
class RowBlock(Block):
    widths: Sequence[float]
    cells: Sequence[Cell]
    # The wrapped text of each cell.
    lines: Sequence[tuple[str, ...]] = field(repr=False)
    style: RowStyle

    def draw(self, painter: PagePainter, top: float) -> None:
        style, x = self.style, float(MARGIN)
        if style.fill:
            painter.draw_box(x, top, CONTENT_WIDTH, self.height, style.fill)
        for index, (width, cell) in enumerate(zip(self.widths, self.cells, strict=True)):
            if cell.fill:
                painter.draw_box(x, top, width, self.height, cell.fill)
            if index in style.divider_indexes:
                painter.draw_box(x, top, RULE_THICKNESS, self.height, styles.RULE_GREY)
            if lines := self.lines[index]:
                anchor = x + get_anchor_offset(cell.alignment, width, style.side_padding)
                text_top = top + style.top_padding
                painter.draw_lines(lines, cell.style, anchor, text_top, cell.alignment)
            x += width
        if style.rule:
            painter.draw_rule(MARGIN, top + self.height, CONTENT_WIDTH, style.rule)


def get_anchor_offset(alignment: Alignment, width: float, padding: float) -> float:
    if alignment == "center":
        return width / 2
    return padding if alignment == "left" else width - padding


def build_row(
    widths: Sequence[float],
    cells: Sequence[Cell],
    style: RowStyle = BODY_ROW,
    *,
    keeps_with_next: bool = False,
) -> list[Block]:
    cell_lines = [
        wrap_text(cell.text, cell.style, width - 2 * style.side_padding)
        for width, cell in zip(widths, cells, strict=True)
    ]
    line_count = max(1, *map(len, cell_lines))
    line_height = max(cell.style.size for cell in cells) * LINE_HEIGHT_RATIO
    blocks: list[Block] = []
    for start in range(0, line_count, MAX_BLOCK_LINE_COUNT):
        end = min(start + MAX_BLOCK_LINE_COUNT, line_count)
        part_style = style._replace(top_padding=0) if start else style
        if end < line_count:
            part_style = part_style._replace(bottom_padding=0, rule=None)
        padding = part_style.top_padding + part_style.bottom_padding
        blocks.append(
            RowBlock(
                height=(end - start) * line_height + padding,
                keeps_with_next=keeps_with_next and end == line_count,
                widths=widths,
                cells=cells,
                lines=[lines[start:end] for lines in cell_lines],
                style=part_style,
            )
        )
    return blocks


def build_text(
    text: str, style: TextStyle, *, space_before: float = 0, space_after: float = 6
) -> list[Block]:
    """A heading or an introduction, which stays on the page of whatever follows it."""
    row_style = RowStyle(None, None, space_before, space_after, side_padding=0)
    return build_row([CONTENT_WIDTH], [Cell(text, style)], row_style, keeps_with_next=True)


def build_subheading(text: str) -> list[Block]:
    return build_text(text, styles.TABLE_TITLE, space_before=16, space_after=4)


def build_notice(text: str) -> list[Block]:
    row_style = RowStyle(styles.AMBER_TINT, None, 7, 7, side_padding=10)
    cell = Cell(text, styles.BODY_MUTED._replace(color=styles.AMBER))
    return [Block(height=10), *build_row([CONTENT_WIDTH], [cell], row_style)]


class Column(NamedTuple):
    title: str
    # A share of the page's width, relative to the other columns.
    weight: float
    alignment: Alignment = "left"


def scale_widths(widths: Sequence[float]) -> list[float]:
    scale = CONTENT_WIDTH / sum(widths)
    return [width * scale for width in widths]


def build_header_row(columns: Sequence[Column]) -> list[Block]:
    cells = [Cell(column.title, styles.COLUMN_TITLE, column.alignment) for column in columns]
    widths = scale_widths([column.weight for column in columns])
    return build_row(widths, cells, HEADER_ROW, keeps_with_next=True)


def build_table(title: str | None, header: list[Block], body: list[Block]) -> list[Block]:
    """Stack a table whose title and header repeat on each page that it continues on."""
    continued_title = build_text(f"{title} (continued)", styles.TABLE_TITLE) if title else []
    continuation_header = continued_title + header
    for block in body:
        block.continuation_header = [*continuation_header, *block.continuation_header]
    is_short = sum_heights(body) <= MAX_UNSPLIT_BODY_HEIGHT
    for block, bottom in zip(body[:-1], accumulate(block.height for block in body), strict=False):
        block.keeps_with_next |= is_short or bottom < MIN_FIRST_PART_HEIGHT
    return [*(build_subheading(title) if title else []), *header, *body]


def build_simple_table(
    title: str | None, columns: Sequence[Column], rows: Sequence[Sequence[Cell]]
) -> list[Block]:
    widths = scale_widths([column.weight for column in columns])
    body = []
    for row in rows:
        cells = [
            cell._replace(alignment=column.alignment)
            for cell, column in zip(row, columns, strict=True)
        ]
        body += build_row(widths, cells)
    return build_table(title, build_header_row(columns), body)
