from collections.abc import Container, Sequence
from decimal import Decimal, localcontext
from enum import StrEnum, auto
from math import prod
from uuid import UUID

from plenum.domain.enums import CalculationOperation, StepInput
from plenum.domain.limits import MAX_SIGNIFICANT_DIGITS
from plenum.domain.numbers import DECIMAL_CONTEXT, round_decimal

NUMERIC_INPUTS = frozenset({StepInput.NUMBER, StepInput.CALCULATED})
# These take exactly MIN_INPUT_COUNT inputs; the other operations take that many or more.
BINARY_OPERATIONS = frozenset({CalculationOperation.DIFFERENCE, CalculationOperation.RATIO})
MIN_INPUT_COUNT = 2

# The two bounds keep the size of a result constant along a chain of 200 calculated steps.
RESULT_DECIMAL_PLACES = 30
RESULT_MAGNITUDE_LIMIT = 10**MAX_SIGNIFICANT_DIGITS

ONE = Decimal(1)


class CalculationViolation(StrEnum):
    INPUT_COUNT = auto()
    DUPLICATE_INPUT = auto()
    UNAVAILABLE_INPUT = auto()


def find_calculation_violation(
    operation: CalculationOperation, input_keys: Sequence[UUID], available_keys: Container[UUID]
) -> CalculationViolation | None:
    """Check input_keys against available_keys, the earlier number and calculated steps."""
    has_extra_inputs = operation in BINARY_OPERATIONS and len(input_keys) > MIN_INPUT_COUNT
    if len(input_keys) < MIN_INPUT_COUNT or has_extra_inputs:
        return CalculationViolation.INPUT_COUNT
    if len(set(input_keys)) < len(input_keys):
        return CalculationViolation.DUPLICATE_INPUT
    if any(key not in available_keys for key in input_keys):
        return CalculationViolation.UNAVAILABLE_INPUT
    return None


def compute_fraction(
    operation: CalculationOperation, values: Sequence[Decimal]
) -> tuple[Decimal, Decimal]:
    """Return (numerator, denominator), so that there is only one division, at the end."""
    total = sum(values, Decimal(0))
    match operation:
        case CalculationOperation.SUM:
            return total, ONE
        case CalculationOperation.DIFFERENCE:
            return values[0] - values[1], ONE
        case CalculationOperation.PRODUCT:
            return prod(values, start=ONE), ONE
        case CalculationOperation.RATIO:
            return values[0], values[1]
        case CalculationOperation.AVERAGE:
            return total, Decimal(len(values))
        case CalculationOperation.PERCENT_IMBALANCE:
            # |value − mean| / |mean|, with both terms multiplied by the input count.
            return 100 * max(abs(value * len(values) - total) for value in values), abs(total)


def compute_calculation(
    operation: CalculationOperation, factor: Decimal, inputs: Sequence[Decimal | None]
) -> Decimal | None:
    """None while an input is missing, the divisor is 0 or the result has over 15 integer digits."""
    values = [value for value in inputs if value is not None]
    if len(values) < len(inputs) or len(values) < MIN_INPUT_COUNT:
        return None
    with localcontext(DECIMAL_CONTEXT):
        numerator, denominator = compute_fraction(operation, values)
        if denominator == 0:
            return None
        result = numerator * factor / denominator
        if abs(result) >= RESULT_MAGNITUDE_LIMIT:
            return None
    return round_decimal(result, RESULT_DECIMAL_PLACES)
