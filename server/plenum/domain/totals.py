from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal

from plenum.domain.enums import ToleranceKind
from plenum.domain.numbers import DECIMAL_CONTEXT, round_derived_value
from plenum.domain.protocols import StepFields
from plenum.domain.tolerance import ReadingEvaluation, compute_percent_of_design
from plenum.domain.units import is_summable


@dataclass(frozen=True, slots=True)
class ColumnTotals:
    # The number of cells that have a value.
    value_count: int
    # None without values, and for a unit that is not summable.
    sum: Decimal | None
    average: Decimal | None


@dataclass(frozen=True, slots=True)
class StepTotals:
    # The number of rows that are not N/A.
    row_count: int
    design: ColumnTotals
    measured: ColumnTotals
    # Total measured over total design; None until every row has both, or for an absolute band.
    percent_of_design: Decimal | None


def compute_column_totals(values: Sequence[Decimal | None], unit: str) -> ColumnTotals:
    present_values = [value for value in values if value is not None]
    if not present_values:
        return ColumnTotals(0, None, None)
    total = sum(present_values, Decimal(0))
    average = round_derived_value(DECIMAL_CONTEXT.divide(total, len(present_values)))
    return ColumnTotals(len(present_values), total if is_summable(unit) else None, average)


def compute_step_totals(step: StepFields, rows: Sequence[ReadingEvaluation]) -> StepTotals:
    """Total one step over several items. rows must omit the items where the step is N/A."""
    design_values = [row.design_value for row in rows if row.design_value is not None]
    measured_values = [row.value for row in rows if row.value is not None]
    percent = None
    is_every_row_paired = len(design_values) == len(measured_values) == len(rows)
    if is_every_row_paired and step.tolerance_kind != ToleranceKind.ABSOLUTE:
        percent = compute_percent_of_design(
            sum(measured_values, Decimal(0)), sum(design_values, Decimal(0))
        )
    return StepTotals(
        row_count=len(rows),
        design=compute_column_totals(design_values, step.unit),
        measured=compute_column_totals(measured_values, step.unit),
        percent_of_design=percent,
    )
