"""The columns of a step and their values, which the PDF and the workbook share."""

from decimal import Decimal
from enum import StrEnum
from typing import NamedTuple

from plenum.domain.calculations import NUMERIC_INPUTS
from plenum.domain.enums import DesignSource, StepInput, ToleranceKind
from plenum.domain.totals import StepTotals, compute_column_totals, compute_step_totals
from plenum.models import Step
from plenum.reports.snapshot import ReportItem
from plenum.review.readings import Reading

NOT_APPLICABLE = "N/A"


class ColumnKind(StrEnum):
    DESIGN = "Design"
    INITIAL = "Initial"
    FINAL = "Final"
    PERCENT = "% of design"
    DIFFERENCE = "Difference"
    # The one column of a step that is not numeric.
    ANSWER = "Answer"


class ColumnTotal(NamedTuple):
    sum: Decimal | None = None
    average: Decimal | None = None
    # Set if some rows that are not N/A have no value, such as "3 of 5".
    coverage: str = ""


def list_column_kinds(step: Step) -> list[ColumnKind]:
    if step.input not in NUMERIC_INPUTS:
        return [ColumnKind.ANSWER]
    kinds = [ColumnKind.INITIAL, ColumnKind.FINAL] if step.records_initial else [ColumnKind.FINAL]
    if step.design_source == DesignSource.NONE:
        return kinds
    is_absolute = step.tolerance_kind == ToleranceKind.ABSOLUTE
    return [ColumnKind.DESIGN, *kinds, ColumnKind.DIFFERENCE if is_absolute else ColumnKind.PERCENT]


def is_not_applicable(reading: Reading) -> bool:
    return reading.response is not None and reading.response.na


def get_column_value(reading: Reading, kind: ColumnKind) -> Decimal | str | None:
    evaluation, response = reading.evaluation, reading.response
    if evaluation is None:
        return describe_answer(reading)
    if kind is ColumnKind.DESIGN:
        return evaluation.design_value
    if kind is ColumnKind.FINAL:
        return NOT_APPLICABLE if is_not_applicable(reading) else evaluation.value
    if kind is ColumnKind.INITIAL:
        return response.initial_num if response and not response.na else None
    return evaluation.percent_of_design if kind is ColumnKind.PERCENT else evaluation.difference


def describe_answer(reading: Reading) -> str | None:
    response = reading.response
    if response is None:
        return None
    if response.na:
        return NOT_APPLICABLE
    if reading.step.input == StepInput.CHECK:
        return "Yes" if response.value_num else None
    if reading.step.input == StepInput.PHOTO and response.photo_ids:
        return format_count(len(response.photo_ids), "photo")
    return response.value_text or None


def format_count(count: int, noun: str) -> str:
    return f"{count:,} {noun}" if count == 1 else f"{count:,} {noun}s"


def compute_totals(items: list[ReportItem], step_index: int) -> dict[ColumnKind, ColumnTotal]:
    """Total one step over items, which share a version. Empty for a step that is not numeric."""
    step = items[0].readings[step_index].step
    if step.input not in NUMERIC_INPUTS:
        return {}
    readings = [item.readings[step_index] for item in items]
    readings = [reading for reading in readings if not is_not_applicable(reading)]
    totals = compute_step_totals(step, [row.evaluation for row in readings if row.evaluation])
    initial_values = [row.response.initial_num for row in readings if row.response]
    column_totals = {
        ColumnKind.DESIGN: totals.design,
        ColumnKind.INITIAL: compute_column_totals(initial_values, step.unit),
        ColumnKind.FINAL: totals.measured,
    }
    return {
        kind: ColumnTotal(column.sum, column.average, describe_coverage(column.value_count, totals))
        for kind, column in column_totals.items()
    } | {ColumnKind.PERCENT: ColumnTotal(sum=totals.percent_of_design)}


def describe_coverage(value_count: int, totals: StepTotals) -> str:
    return f"{value_count:,} of {totals.row_count:,}" if 0 < value_count < totals.row_count else ""


def describe_other_version(reading: Reading) -> str:
    version = reading.other_version
    return f"Answered under version {version.number} of {version.template_name}" if version else ""


def list_remarks(reading: Reading) -> list[str]:
    response = reading.response
    if response is None:
        return []
    remarks = [
        f"{NOT_APPLICABLE}: {response.na_reason}" if response.na else "",
        response.note.strip(),
        describe_other_version(reading),
    ]
    return [remark for remark in remarks if remark]
