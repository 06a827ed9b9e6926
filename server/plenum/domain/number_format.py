"""Formats numbers for reports, as the app does in en-US."""

from decimal import Decimal

from plenum.domain.numbers import DECIMAL_CONTEXT

MINUS_SIGN = "−"


def format_number(value: Decimal) -> str:
    """Group thousands and drop trailing zeros: 1200.50 is "1,200.5"."""
    return f"{DECIMAL_CONTEXT.normalize(value):z,f}".replace("-", MINUS_SIGN)


def format_percent(percent: Decimal) -> str:
    """Always show one decimal: 90 is "90.0%"."""
    return f"{percent:z,.1f}%".replace("-", MINUS_SIGN)


def format_difference(difference: Decimal) -> str:
    return ("+" if difference > 0 else "") + format_number(difference)


def format_quantity(value: Decimal, unit: str) -> str:
    """Return "450 CFM", "1.67%", or the bare number when unit is empty."""
    separator = "" if unit in ("", "%") else " "
    return format_number(value) + separator + unit
