"""Proposes which column holds what. The author confirms or corrects the proposal."""

from collections.abc import Sequence
from dataclasses import dataclass, replace

from plenum.domain.enums import DesignSource
from plenum.domain.units import allows_negative_design
from plenum.models import Step
from plenum.plan_templates.request_schemas import StepDefinition
from plenum.schedule_imports.cell_numbers import is_blank_text, parse_cell_number
from plenum.schedule_imports.headings import (
    EQUIPMENT_HEADINGS,
    IDENTIFIER_HEADINGS,
    NAME_HEADINGS,
    PARENT_HEADINGS,
    TAG_HEADINGS,
    Measure,
    get_heading_subject,
    parse_measure,
    split_words,
)
from plenum.schedule_imports.schemas import ColumnMapping
from plenum.schedule_imports.sheets import Cell
from plenum.schedule_imports.tables import Column, Table
from plenum.schedule_imports.units import is_known_unit, is_same_unit

SAMPLE_ROW_COUNT = 200
READING_WORDS = {"actual", "measured", "initial", "final", "tested"}
UNIT_COLUMN_WORDS = {"units", "uom"}


@dataclass(frozen=True)
class DesignTarget:
    """A step that takes a design value for each node."""

    key: str
    label: str
    unit: str
    allows_negative: bool


def list_design_targets(steps: Sequence[Step | StepDefinition]) -> list[DesignTarget]:
    return [
        DesignTarget(
            str(step.step_key), step.label, step.unit, allows_negative_design(step.input, step.unit)
        )
        for step in steps
        if step.design_source == DesignSource.PER_EQUIPMENT
    ]


def get_sample_cells(table: Table, column: Column) -> list[Cell]:
    cells = (row.get_cell(column.index) for row in table.rows[:SAMPLE_ROW_COUNT])
    return [cell for cell in cells if not is_blank_text(cell.text)]


def is_number_column(table: Table, column: Column) -> bool:
    cells = get_sample_cells(table, column)
    return 2 * sum(parse_cell_number(cell) is not None for cell in cells) >= len(cells)


def is_unit_column(table: Table, column: Column) -> bool:
    words = set(split_words(column.heading))
    if words & UNIT_COLUMN_WORDS:
        return not is_number_column(table, column)
    return "unit" in words and any(
        is_known_unit(cell.text) for cell in get_sample_cells(table, column)
    )


def list_unit_columns(table: Table) -> list[Column]:
    return [column for column in table.columns if is_unit_column(table, column)]


def propose_mapping(table: Table, targets: Sequence[DesignTarget]) -> ColumnMapping:
    columns = [column for column in table.columns if not is_unit_column(table, column)]
    tag = pop_column(columns, [*TAG_HEADINGS, *IDENTIFIER_HEADINGS])
    parent = pop_column(columns, PARENT_HEADINGS)
    tag = tag or pop_column(columns, EQUIPMENT_HEADINGS)
    parent = parent or pop_column(columns, EQUIPMENT_HEADINGS)
    name = pop_column(columns, NAME_HEADINGS)
    unique_column = find_unique_column(table, columns)
    if tag and unique_column and not parent and has_repeated_cells(table, tag):
        # "AHU" repeats on each row of its boxes, so another column must tell the rows apart.
        tag, parent = unique_column, tag
    tag = tag or unique_column or name or table.columns[0]
    design_candidates = [column for column in columns if column != tag]
    return ColumnMapping(
        tag_column=tag.index,
        name_column=name.index if name else None,
        parent_column=parent.index if parent else None,
        repeats_parent=parent is not None and has_merged_cells(table, parent, tag),
        design_columns=match_design_columns(table, design_candidates, targets, tag, parent),
    )


def pop_column(columns: list[Column], subjects: Sequence[str]) -> Column | None:
    """Remove and return the column whose heading comes first in subjects."""
    for subject in subjects:
        for column in columns:
            if get_heading_subject(column.heading) == subject:
                columns.remove(column)
                return column
    return None


def has_repeated_cells(table: Table, column: Column) -> bool:
    cells = get_sample_cells(table, column)
    return len(set(cells)) < len(cells)


def find_unique_column(table: Table, columns: Sequence[Column]) -> Column | None:
    text_columns = (column for column in columns if not is_number_column(table, column))
    return next((column for column in text_columns if not has_repeated_cells(table, column)), None)


def has_merged_cells(table: Table, parent: Column, tag: Column) -> bool:
    """True if parent looks like merged cells, which hold their text in the first row only."""
    tagged_rows = [row for row in table.rows if row.get_cell(tag.index).text]
    texts = [row.get_cell(parent.index).text for row in tagged_rows]
    filled_texts = [text for text in texts if text]
    return "" in texts and texts[0] != "" and len(set(filled_texts)) == len(filled_texts)


def match_design_columns(
    table: Table,
    columns: Sequence[Column],
    targets: Sequence[DesignTarget],
    tag: Column,
    parent: Column | None,
) -> dict[str, int]:
    # Beside "VAV" and "AHU", "VAV airflow" is the row's own value and "AHU airflow" is not.
    tag_words = set(split_words(tag.heading))
    excluded_words = READING_WORDS | set(split_words(parent.heading if parent else "")) - tag_words
    target_measures = [parse_measure(target.label, target.unit) for target in targets]
    matches = []
    for column in columns:
        measure = parse_measure(column.heading)
        if measure.qualifiers & excluded_words or not may_hold_design_values(
            table, column, measure
        ):
            continue
        for target, target_measure in zip(targets, target_measures, strict=True):
            qualifiers = measure.qualifiers - (tag_words - target_measure.qualifiers)
            if score := score_match(replace(measure, qualifiers=qualifiers), target_measure):
                matches.append((score, target.key, column.index))
    design_columns: dict[str, int] = {}
    for _, key, index in sorted(matches, key=lambda match: match[0], reverse=True):
        if key not in design_columns and index not in design_columns.values():
            design_columns[key] = index
    return design_columns


def may_hold_design_values(table: Table, column: Column, measure: Measure) -> bool:
    if measure.unit:
        return True
    is_yes_no_column = {cell.text for cell in get_sample_cells(table, column)} <= {"0", "1"}
    return is_number_column(table, column) and (
        measure.quantity is not None or not is_yes_no_column
    )


def score_match(column: Measure, target: Measure) -> tuple[int, int, bool] | None:
    """A greater score is a closer match. None if the two cannot be the same measure."""
    has_same_quantity = column.quantity is not None and column.quantity == target.quantity
    if column.quantity and target.quantity and not has_same_quantity:
        return None
    shared_words = column.qualifiers & target.qualifiers
    # "Maximum" and "Minimum" exclude each other, but "Supply maximum" includes "Maximum".
    if shared_words not in (column.qualifiers, target.qualifiers):
        return None
    if not shared_words and not has_same_quantity:
        return None
    unshared_count = len(column.qualifiers ^ target.qualifiers)
    return len(shared_words), -unshared_count, is_same_unit(column.unit, target.unit)
