"""Splits the steps of a template into bands of columns that each fit the page's width."""

from dataclasses import dataclass

from plenum.domain.tolerance import describe_tolerance
from plenum.models import Step, TemplateVersion
from plenum.reports.columns import (
    ColumnKind,
    ColumnTotal,
    compute_totals,
    get_column_value,
    list_column_kinds,
)
from plenum.reports.pdf import styles
from plenum.reports.pdf.blocks import Cell
from plenum.reports.pdf.reading_cells import build_value_cell, format_column_number
from plenum.reports.pdf.typography import measure_text
from plenum.reports.snapshot import ReportItem

# The extra point keeps rounding from wrapping text that was measured to fit.
CELL_MARGIN = 2 * styles.CELL_PADDING + 1
MIN_LABEL_WIDTH, MAX_LABEL_WIDTH = 60, 120
MIN_DESCRIPTION_WIDTH = 40
# A longer description gets what the steps leave, so that it never causes a further band.
RESERVED_DESCRIPTION_WIDTH = 80
MAX_ANSWER_WIDTH = 110
MAX_TITLE_WORD_WIDTH = 80
MAX_TITLE_LINE_COUNT = 3


@dataclass(frozen=True)
class StepColumns:
    step: Step
    step_index: int
    kinds: list[ColumnKind]
    widths: list[float]
    # For each item, one cell of each kind.
    cells: list[list[Cell]]
    totals: dict[ColumnKind, ColumnTotal]


@dataclass(frozen=True)
class Band:
    # The width of the items' labels, and of their descriptions if the band shows those.
    item_widths: list[float]
    steps: list[StepColumns]


def describe_step(step: Step) -> str:
    details = [step.unit, describe_tolerance(step) if len(list_column_kinds(step)) > 1 else None]
    return "\n".join([step.label, ", ".join(detail for detail in details if detail)])


def get_column_title(step: Step, kind: ColumnKind) -> str:
    if len(list_column_kinds(step)) == 1:
        return ""
    short_titles = {ColumnKind.PERCENT: "% design", ColumnKind.DIFFERENCE: "Diff."}
    return short_titles.get(kind, kind)


def measure_item_widths(items: list[ReportItem], max_description_width: float) -> list[float]:
    """Return the width of the labels and, if any item has a description, of those."""
    label_width = max(measure_text(item.node.label, styles.CELL_STRONG) for item in items)
    widths = [min(max(label_width + CELL_MARGIN, MIN_LABEL_WIDTH), MAX_LABEL_WIDTH)]
    if description_width := max(measure_text(item.node.description, styles.CELL) for item in items):
        width = min(description_width + CELL_MARGIN, max_description_width)
        widths.append(max(width, MIN_DESCRIPTION_WIDTH))
    return widths


def is_step_used(items: list[ReportItem], step_index: int) -> bool:
    readings = [item.readings[step_index] for item in items]
    return readings[0].step.required or any(
        reading.response or get_column_value(reading, ColumnKind.FINAL) is not None
        for reading in readings
    )


def measure_step(step: Step, step_index: int, items: list[ReportItem]) -> StepColumns:
    kinds = list_column_kinds(step)
    cells = [
        [build_value_cell(item.readings[step_index], kind) for kind in kinds] for item in items
    ]
    totals = compute_totals(items, step_index)
    widths = []
    for index, kind in enumerate(kinds):
        column_cells = {row[index] for row in cells}
        column_cells.add(Cell(get_column_title(step, kind), styles.COLUMN_SUBTITLE))
        column_cells.update(build_total_cells(totals.get(kind, ColumnTotal()), kind))
        width = max(measure_text(cell.text, cell.style) for cell in column_cells) + CELL_MARGIN
        widths.append(min(width, MAX_ANSWER_WIDTH) if kind is ColumnKind.ANSWER else width)
    scale = max(1, measure_title_width(step) / sum(widths))
    return StepColumns(step, step_index, kinds, [width * scale for width in widths], cells, totals)


def measure_title_width(step: Step) -> float:
    words = describe_step(step).split()
    word_width = max((measure_text(word, styles.COLUMN_TITLE) for word in words), default=0)
    line_width = measure_text(step.label, styles.COLUMN_TITLE) / (MAX_TITLE_LINE_COUNT - 0.5)
    return min(max(word_width, line_width), MAX_TITLE_WORD_WIDTH) + CELL_MARGIN


def build_total_cells(total: ColumnTotal, kind: ColumnKind) -> tuple[Cell, Cell, Cell]:
    """Return the cells of the sum, the average and the rows that those cover."""
    sum_text, average_text = (
        "" if value is None else format_column_number(value, kind)
        for value in (total.sum, total.average)
    )
    return (
        Cell(sum_text, styles.CELL_STRONG, "right"),
        Cell(average_text, styles.CELL, "right"),
        Cell(total.coverage, styles.CAPTION, "right"),
    )


def split_bands(version: TemplateVersion, items: list[ReportItem]) -> list[Band]:
    """Leave out optional steps that no item answered. Only the first band has descriptions."""
    indexes = range(len(version.steps))
    used_indexes = [index for index in indexes if is_step_used(items, index)] or indexes
    steps = [measure_step(version.steps[index], index, items) for index in used_indexes]
    item_widths = measure_item_widths(items, RESERVED_DESCRIPTION_WIDTH)
    first_band, *other_bands = pack_steps_evenly(steps, item_widths)
    steps_width = sum(sum(step.widths) for step in first_band.steps)
    free_width = styles.CONTENT_WIDTH - item_widths[0] - steps_width
    return [Band(measure_item_widths(items, free_width), first_band.steps), *other_bands]


def pack_steps_evenly(steps: list[StepColumns], item_widths: list[float]) -> list[Band]:
    """Pack for the narrowest page that needs no more bands than the real one."""
    page_width = styles.CONTENT_WIDTH
    bands = pack_steps(steps, item_widths, page_width)
    while 1 < len(bands) < len(steps):
        page_width -= styles.CELL_PADDING
        narrower_bands = pack_steps(steps, item_widths, page_width)
        if len(narrower_bands) > len(bands):
            break
        bands = narrower_bands
    return bands


def pack_steps(steps: list[StepColumns], item_widths: list[float], page_width: float) -> list[Band]:
    bands = [Band(item_widths, [])]
    used_width = sum(item_widths)
    for step in steps:
        if bands[-1].steps and used_width + sum(step.widths) > page_width:
            bands.append(Band(item_widths[:1], []))
            used_width = item_widths[0]
        bands[-1].steps.append(step)
        used_width += sum(step.widths)
    return bands
