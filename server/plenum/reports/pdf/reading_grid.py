"""A table with a row for each item, and the columns of one band of steps."""

from collections import defaultdict
from itertools import accumulate, groupby, pairwise

from plenum.reports.columns import ColumnKind, ColumnTotal, compute_totals
from plenum.reports.pdf import styles
from plenum.reports.pdf.blocks import (
    BODY_ROW,
    HEADER_ROW,
    TOTAL_ROW,
    Block,
    Cell,
    RowStyle,
    build_row,
    build_table,
    scale_widths,
)
from plenum.reports.pdf.grid_layout import (
    Band,
    build_total_cells,
    describe_step,
    get_column_title,
)
from plenum.reports.pdf.painter import Alignment
from plenum.reports.pdf.reading_cells import (
    PhotoNumbers,
    build_row_with_remarks,
    list_printed_remarks,
)
from plenum.reports.pdf.wording import describe_location
from plenum.reports.snapshot import ReportItem

PARENT_ROW = RowStyle(top_padding=6)
SHARED_REMARK_ROW = RowStyle(rule=None, top_padding=4, bottom_padding=0)
EMPTY_CELL = Cell("")
PARENT_STYLE = styles.CELL_STRONG._replace(color=styles.DARK_BLUE)
# A remark that this many rows share is printed once, below the table.
MIN_SHARED_REMARK_COUNT = 3


class ReadingGrid:
    def __init__(self, items: list[ReportItem], band: Band, photo_numbers: PhotoNumbers) -> None:
        self.items = items
        self.steps = band.steps
        self.item_column_count = len(band.item_widths)
        step_widths = [width for step in band.steps for width in step.widths]
        self.widths = scale_widths(band.item_widths + step_widths)
        # The index of each step's first column, followed by the column count.
        self.step_offsets = list(
            accumulate((len(step.kinds) for step in band.steps), initial=self.item_column_count)
        )
        self.divider_indexes = frozenset(self.step_offsets[:-1])
        self.remarks = [self.list_item_remarks(item, photo_numbers) for item in items]
        self.labels_by_shared_remark = self.find_shared_remarks()

    def list_item_remarks(self, item: ReportItem, photo_numbers: PhotoNumbers) -> list[str]:
        return [
            f"{step.step.label} – {remark}"
            for step in self.steps
            for remark in list_printed_remarks(item.readings[step.step_index], photo_numbers)
        ]

    def find_shared_remarks(self) -> dict[str, list[str]]:
        labels_by_remark = defaultdict(list)
        for item, remarks in zip(self.items, self.remarks, strict=True):
            for remark in set(remarks):
                labels_by_remark[remark].append(describe_location(item))
        return {
            remark: labels
            for remark, labels in sorted(labels_by_remark.items())
            if len(labels) >= MIN_SHARED_REMARK_COUNT
        }

    def build_blocks(self, title: str) -> list[Block]:
        body = self.build_body()
        for remark, labels in self.labels_by_shared_remark.items():
            scope = "all items" if len(labels) == len(self.items) else ", ".join(labels)
            body[-1].keeps_with_next = True
            cell = Cell(f"{remark} ({scope})", styles.CAPTION)
            body += build_row([styles.CONTENT_WIDTH], [cell], SHARED_REMARK_ROW)
        return build_table(title, self.build_header(), body)

    def add_dividers(self, style: RowStyle) -> RowStyle:
        return style._replace(divider_indexes=self.divider_indexes)

    def build_item_cells(self, label: Cell, description: Cell = EMPTY_CELL) -> list[Cell]:
        return [label, description][: self.item_column_count]

    def build_header(self) -> list[Block]:
        widths = self.widths[: self.item_column_count]
        widths += [sum(self.widths[start:end]) for start, end in pairwise(self.step_offsets)]
        titles = self.build_item_cells(
            Cell("Item", styles.COLUMN_TITLE), Cell("Name", styles.COLUMN_TITLE)
        )
        for step in self.steps:
            alignment = get_title_alignment(step.kinds)
            titles.append(Cell(describe_step(step.step), styles.COLUMN_TITLE, alignment))
        header = build_row(widths, titles, HEADER_ROW, keeps_with_next=True)
        subtitles = [
            get_column_title(step.step, kind) for step in self.steps for kind in step.kinds
        ]
        if not any(subtitles):
            return header
        subtitles = [""] * self.item_column_count + subtitles
        cells = [Cell(text, styles.COLUMN_SUBTITLE, "right") for text in subtitles]
        style = self.add_dividers(RowStyle(fill=styles.BLUE_TINT))
        return header + build_row(self.widths, cells, style, keeps_with_next=True)

    def build_body(self) -> list[Block]:
        item_indexes = range(len(self.items))
        groups = [
            (parent, list(indexes))
            for parent, indexes in groupby(item_indexes, lambda index: self.items[index].parent)
        ]
        blocks: list[Block] = []
        for parent, indexes in groups:
            rows = [block for index in indexes for block in self.build_item_rows(index)]
            if len(groups) > 1 and len(indexes) > 1:
                self.append_subtotal(rows, [self.items[index] for index in indexes])
            if parent or blocks:
                blocks += build_parent_row(parent.title if parent else "Other items", rows)
            blocks += rows
        totals = [step.totals for step in self.steps]
        self.append_total_rows(blocks, totals, ["Total", "Average", "Rows covered"], TOTAL_ROW)
        return blocks

    def build_item_rows(self, index: int) -> list[Block]:
        node = self.items[index].node
        cells = self.build_item_cells(Cell(node.label, styles.CELL_STRONG), Cell(node.description))
        cells += [cell for step in self.steps for cell in step.cells[index]]
        remarks = [text for text in self.remarks[index] if text not in self.labels_by_shared_remark]
        return build_row_with_remarks(self.widths, cells, remarks, self.add_dividers(BODY_ROW))

    def append_subtotal(self, blocks: list[Block], items: list[ReportItem]) -> None:
        totals = [compute_totals(items, step.step_index) for step in self.steps]
        style = RowStyle(fill=styles.PAGE_TINT)
        self.append_total_rows(blocks, totals, ["Subtotal", None, "Rows covered"], style)

    def append_total_rows(
        self,
        blocks: list[Block],
        totals: list[dict[ColumnKind, ColumnTotal]],
        labels: list[str | None],
        style: RowStyle,
    ) -> None:
        """Append each row of build_total_cells that has a label and some text."""
        columns = [
            build_total_cells(step_totals.get(kind, ColumnTotal()), kind)
            for step, step_totals in zip(self.steps, totals, strict=True)
            for kind in step.kinds
        ]
        for label, cells in zip(labels, zip(*columns, strict=True), strict=True):
            if label and any(cell.text for cell in cells):
                blocks[-1].keeps_with_next = True
                row = [*self.build_item_cells(Cell(label, cells[0].style)), *cells]
                blocks += build_row(self.widths, row, self.add_dividers(style))


def get_title_alignment(kinds: list[ColumnKind]) -> Alignment:
    if len(kinds) > 1:
        return "center"
    return "left" if kinds == [ColumnKind.ANSWER] else "right"


def build_parent_row(title: str, child_rows: list[Block]) -> list[Block]:
    """Return the row above child_rows, and make it repeat if they continue on another page."""
    cell = Cell(title, PARENT_STYLE)
    parent_row = build_row([styles.CONTENT_WIDTH], [cell], PARENT_ROW, keeps_with_next=True)
    for row in child_rows:
        row.continuation_header = parent_row
    return parent_row
