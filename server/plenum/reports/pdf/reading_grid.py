"""A table with a row for each item, and the columns of one band of steps."""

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
    StepColumns,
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
from plenum.reports.snapshot import ReportItem

PARENT_ROW = RowStyle(top_padding=6)
PARENT_STYLE = styles.CELL_STRONG._replace(color=styles.DARK_BLUE)


class ReadingGrid:
    def __init__(
        self,
        items: list[ReportItem],
        band: list[StepColumns],
        item_width: float,
        photo_numbers: PhotoNumbers,
    ) -> None:
        self.items = items
        self.band = band
        self.photo_numbers = photo_numbers
        self.widths = scale_widths([item_width, *(width for step in band for width in step.widths)])
        # The index of each step's first column, followed by the column count.
        self.step_offsets = list(accumulate((len(step.kinds) for step in band), initial=1))
        self.divider_indexes = frozenset(self.step_offsets[:-1])

    def build_blocks(self, title: str) -> list[Block]:
        return build_table(title, self.build_header(), self.build_body())

    def add_dividers(self, style: RowStyle) -> RowStyle:
        return style._replace(divider_indexes=self.divider_indexes)

    def build_header(self) -> list[Block]:
        step_widths = [sum(self.widths[start:end]) for start, end in pairwise(self.step_offsets)]
        titles = [Cell("Item", styles.COLUMN_TITLE)]
        for step in self.band:
            is_answer = step.kinds == [ColumnKind.ANSWER]
            alignment: Alignment = "left" if is_answer else "right"
            alignment = "center" if len(step.kinds) > 1 else alignment
            titles.append(Cell(describe_step(step.step), styles.COLUMN_TITLE, alignment))
        header = build_row([self.widths[0], *step_widths], titles, HEADER_ROW, keeps_with_next=True)
        subtitles = [get_column_title(step.step, kind) for step in self.band for kind in step.kinds]
        if not any(subtitles):
            return header
        cells = [Cell(text, styles.COLUMN_SUBTITLE, "right") for text in ["", *subtitles]]
        style = self.add_dividers(RowStyle(fill=styles.BLUE_TINT))
        return header + build_row(self.widths, cells, style, keeps_with_next=True)

    def build_body(self) -> list[Block]:
        groups = [
            (parent, list(indexes))
            for parent, indexes in groupby(range(len(self.items)), lambda i: self.items[i].parent)
        ]
        blocks: list[Block] = []
        for parent, indexes in groups:
            if parent or blocks:
                cell = Cell(parent.title if parent else "Other items", PARENT_STYLE)
                blocks += build_row(
                    [styles.CONTENT_WIDTH], [cell], PARENT_ROW, keeps_with_next=True
                )
            for index in indexes:
                blocks += self.build_item_rows(index)
            if len(groups) > 1 and len(indexes) > 1:
                self.append_subtotal(blocks, [self.items[index] for index in indexes])
        totals = [step.totals for step in self.band]
        self.append_total_rows(blocks, totals, ["Total", "Average", "Rows covered"], TOTAL_ROW)
        return blocks

    def build_item_rows(self, item_index: int) -> list[Block]:
        item = self.items[item_index]
        cells = [Cell(item.node.label, styles.CELL_STRONG)]
        remarks = []
        for step in self.band:
            cells += step.cells[item_index]
            for remark in list_printed_remarks(item.readings[step.step_index], self.photo_numbers):
                remarks.append(f"{step.step.label} – {remark}")
        return build_row_with_remarks(self.widths, cells, remarks, self.add_dividers(BODY_ROW))

    def append_subtotal(self, blocks: list[Block], items: list[ReportItem]) -> None:
        totals = [compute_totals(items, step.step_index) for step in self.band]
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
            for step, step_totals in zip(self.band, totals, strict=True)
            for kind in step.kinds
        ]
        for label, cells in zip(labels, zip(*columns, strict=True), strict=True):
            if label and any(cell.text for cell in cells):
                blocks[-1].keeps_with_next = True
                row = [Cell(label, cells[0].style), *cells]
                blocks += build_row(self.widths, row, self.add_dividers(style))
