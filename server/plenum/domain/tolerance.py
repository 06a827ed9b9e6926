from dataclasses import dataclass
from decimal import Decimal

from plenum.domain.enums import DesignSource, ToleranceKind, ToleranceVerdict
from plenum.domain.number_format import format_number, format_quantity
from plenum.domain.numbers import (
    DECIMAL_CONTEXT,
    convert_to_decimal,
    round_decimal,
    round_derived_value,
)
from plenum.domain.protocols import DesignValues, StepFields, ToleranceFields


@dataclass(frozen=True, slots=True)
class ReadingEvaluation:
    # The final reading or the rounded calculated result; None when blank or N/A.
    value: Decimal | None
    design_value: Decimal | None
    # None when the tolerance is absolute, or the design value is 0 or missing.
    percent_of_design: Decimal | None = None
    # value − design_value; set only when the tolerance is absolute.
    difference: Decimal | None = None
    verdict: ToleranceVerdict = ToleranceVerdict.NOT_JUDGED


def compute_percent_of_design(
    measured_value: Decimal | None, design_value: Decimal | None
) -> Decimal | None:
    """Round half away from zero to one decimal. None if a value is missing or design_value is 0."""
    if measured_value is None or not design_value:
        return None
    ratio = DECIMAL_CONTEXT.divide(measured_value, design_value)
    return round_decimal(DECIMAL_CONTEXT.multiply(ratio, 100), 1)


def get_design_value(step: StepFields, design_values: DesignValues) -> Decimal | None:
    if step.design_source == DesignSource.FIXED:
        return step.design_fixed
    if step.design_source == DesignSource.NONE:
        return None
    design_value = design_values.get(str(step.step_key))
    return None if design_value is None else convert_to_decimal(design_value)


def get_tolerance_limits(tolerance: ToleranceFields) -> tuple[Decimal | None, Decimal | None]:
    """Return the deviation allowed below and above the design value; None leaves a side open."""
    match tolerance.tolerance_kind:
        case ToleranceKind.PERCENT:
            return tolerance.tolerance_pct, tolerance.tolerance_pct
        case ToleranceKind.PERCENT_RANGE:
            return tolerance.tolerance_lower_pct, tolerance.tolerance_upper_pct
        case ToleranceKind.ABSOLUTE:
            return tolerance.tolerance_absolute, tolerance.tolerance_absolute


def judge_deviation(deviation: Decimal, tolerance: ToleranceFields) -> ToleranceVerdict:
    lower_limit, upper_limit = get_tolerance_limits(tolerance)
    if lower_limit is None and upper_limit is None:
        return ToleranceVerdict.NOT_JUDGED
    limit = lower_limit if deviation < 0 else upper_limit
    magnitude = abs(deviation)
    if limit is None or magnitude == 0 or magnitude < limit:
        return ToleranceVerdict.WITHIN
    return ToleranceVerdict.AT_LIMIT if magnitude == limit else ToleranceVerdict.OUT_OF_TOLERANCE


def evaluate_reading(
    tolerance: ToleranceFields,
    reading: Decimal | None,
    design_value: Decimal | None,
    *,
    is_calculated: bool = False,
) -> ReadingEvaluation:
    """Judge a reading.

    The percent of a calculated result derives from its unrounded value, and its difference from
    the rounded one, so that the printed numbers subtract exactly.
    """
    if reading is None:
        return ReadingEvaluation(None, design_value)
    value = round_derived_value(reading) if is_calculated else reading
    if design_value is not None and tolerance.tolerance_kind == ToleranceKind.ABSOLUTE:
        difference = value - design_value
        verdict = judge_deviation(difference, tolerance)
        return ReadingEvaluation(value, design_value, difference=difference, verdict=verdict)
    percent = compute_percent_of_design(reading, design_value)
    if percent is None:
        return ReadingEvaluation(value, design_value)
    verdict = judge_deviation(percent - 100, tolerance)
    return ReadingEvaluation(value, design_value, percent_of_design=percent, verdict=verdict)


def describe_tolerance(step: StepFields) -> str | None:
    """Return "±10%", "+10/−0%", "at most 100%", "at least 90%", "±2 °F" or None."""
    lower_limit, upper_limit = get_tolerance_limits(step)
    if lower_limit is None:
        return None if upper_limit is None else f"at most {format_number(100 + upper_limit)}%"
    if upper_limit is None:
        return f"at least {format_number(100 - lower_limit)}%"
    if lower_limit != upper_limit:
        return f"+{format_number(upper_limit)}/−{format_number(lower_limit)}%"
    unit = step.unit if step.tolerance_kind == ToleranceKind.ABSOLUTE else "%"
    return f"±{format_quantity(upper_limit, unit)}"
