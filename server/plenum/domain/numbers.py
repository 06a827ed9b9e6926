from decimal import ROUND_HALF_UP, Context, Decimal
from enum import StrEnum, auto

from plenum.domain.limits import MAX_DECIMAL_PLACES, MAX_SIGNIFICANT_DIGITS

# The default 28 digits would round a calculated result, which has up to 45.
# ROUND_HALF_UP rounds half away from zero.
DECIMAL_CONTEXT = Context(prec=100, rounding=ROUND_HALF_UP)

DERIVED_DECIMAL_PLACES = 2
DERIVED_SIGNIFICANT_DIGITS = 3


class NumberViolation(StrEnum):
    NOT_FINITE = auto()
    TOO_MANY_DECIMALS = auto()
    TOO_MANY_DIGITS = auto()
    NEGATIVE = auto()


NUMBER_REQUIREMENTS = {
    NumberViolation.NOT_FINITE: "must be finite",
    NumberViolation.TOO_MANY_DECIMALS: f"must have at most {MAX_DECIMAL_PLACES} decimals",
    NumberViolation.TOO_MANY_DIGITS: f"must have at most {MAX_SIGNIFICANT_DIGITS} digits",
    NumberViolation.NEGATIVE: "must not be negative",
}


def convert_to_decimal(value: Decimal | float) -> Decimal:
    """Convert through the shortest text of a float, so that 0.1 gives Decimal("0.1")."""
    return Decimal(str(value))


def find_number_violation(value: Decimal, allows_negative: bool) -> NumberViolation | None:
    if not value.is_finite():
        return NumberViolation.NOT_FINITE
    if value.is_zero():
        return None
    # Counting digits needs no arithmetic, which would round or overflow on 1e999999999.
    digit_count = len(bytes(value.as_tuple().digits).rstrip(b"\0"))
    integer_digit_count = value.adjusted() + 1
    if digit_count - integer_digit_count > MAX_DECIMAL_PLACES:
        return NumberViolation.TOO_MANY_DECIMALS
    if max(digit_count, integer_digit_count) > MAX_SIGNIFICANT_DIGITS:
        return NumberViolation.TOO_MANY_DIGITS
    return NumberViolation.NEGATIVE if value < 0 and not allows_negative else None


def validate_number(value: Decimal, allows_negative: bool = True) -> Decimal:
    """Return value or raise ValueError, as a pydantic AfterValidator does."""
    if violation := find_number_violation(value, allows_negative):
        raise ValueError(f"number {NUMBER_REQUIREMENTS[violation]}")
    return value


def round_decimal(value: Decimal, decimal_places: int) -> Decimal:
    """Round half away from zero. The result is never -0."""
    rounded_value = DECIMAL_CONTEXT.quantize(value, Decimal(1).scaleb(-decimal_places))
    return DECIMAL_CONTEXT.plus(rounded_value)


def round_derived_value(value: Decimal) -> Decimal:
    """Round a calculated result or an average: 2 decimals, or 3 significant digits below 1."""
    decimal_places = max(DERIVED_DECIMAL_PLACES, DERIVED_SIGNIFICANT_DIGITS - value.adjusted() - 1)
    return round_decimal(value, min(decimal_places, MAX_DECIMAL_PLACES))
