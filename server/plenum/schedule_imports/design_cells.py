"""Reads design values, and refuses any whose number or unit is in doubt."""

from dataclasses import dataclass, field
from decimal import Decimal
from functools import lru_cache

from plenum.domain.limits import MAX_DECIMAL_PLACES, MAX_SIGNIFICANT_DIGITS, MAX_UNIT_LENGTH
from plenum.domain.numbers import NumberViolation, find_number_violation, round_decimal
from plenum.domain.units import Quantity
from plenum.schedule_imports.cell_numbers import (
    CellNumber,
    DecimalSeparator,
    is_blank_text,
    parse_cell_number,
)
from plenum.schedule_imports.headings import parse_measure
from plenum.schedule_imports.mapping import DesignTarget
from plenum.schedule_imports.sheets import Cell, Row, quote_text
from plenum.schedule_imports.tables import Column
from plenum.schedule_imports.units import get_standard_spelling, get_unit_quantity, is_spelling_of


class CellError(Exception):
    """The app shows the message to the author, beside the cell's address."""

    def __init__(self, column: Column, message: str) -> None:
        super().__init__(message)
        self.column = column


@dataclass(frozen=True)
class DesignColumn:
    column: Column
    target: DesignTarget
    heading_unit: str
    # Columns such as "airflow_units", which state a unit in each row.
    unit_columns: list[Column]
    # A schedule repeats few distinct values.
    readings_by_cell: dict[Cell, tuple[Decimal, str]] = field(default_factory=dict)

    def validate_heading(self) -> None:
        self.validate_unit(self.heading_unit, self.column, quote_text(self.column.heading))

    def read_value(self, row: Row, separator: DecimalSeparator | None) -> Decimal | None:
        cell = row.get_cell(self.column.index)
        if is_blank_text(cell.text):
            return None
        if cell not in self.readings_by_cell:
            self.readings_by_cell[cell] = self.read_cell(cell, separator)
        value, cell_unit = self.readings_by_cell[cell]
        if not cell_unit and not self.heading_unit:
            self.validate_row_units(row)
        return value

    def read_cell(self, cell: Cell, separator: DecimalSeparator | None) -> tuple[Decimal, str]:
        """Return (the value, the unit that the cell states)."""
        subject = quote_text(cell.text)
        number = parse_cell_number(cell)
        if number is None:
            raise CellError(self.column, f"{subject} isn’t a number. Correct it or clear the cell.")
        self.validate_unit(number.unit, self.column, subject)
        value = number.resolve_value(separator)
        if value is None:
            raise CellError(self.column, describe_ambiguity(subject, number))
        return self.validate_value(value, subject), number.unit

    def validate_unit(self, unit: str, column: Column, subject: str) -> None:
        if unit and not is_spelling_of(unit, self.target.unit):
            expectation = f"is in {self.target.unit}" if self.target.unit else "has no unit"
            raise CellError(
                column,
                f"{subject} is in {get_standard_spelling(unit)}, but {self.target.label} "
                f"{expectation}. Convert the values, or use a template with that unit.",
            )

    def validate_row_units(self, row: Row) -> None:
        target_quantity = get_unit_quantity(self.target.unit)
        for column in self.unit_columns:
            unit = row.get_cell(column.index).text
            if not is_blank_text(unit) and applies_to_quantity(column, unit, target_quantity):
                self.validate_unit(unit[:MAX_UNIT_LENGTH], column, "This row")

    def validate_value(self, value: Decimal, subject: str) -> Decimal:
        if value.adjusted() < MAX_SIGNIFICANT_DIGITS:
            # A formula leaves more decimals than its cell displays.
            value = round_decimal(value, MAX_DECIMAL_PLACES)
        violation = find_number_violation(value, self.target.allows_negative)
        if violation == NumberViolation.NEGATIVE:
            raise CellError(
                self.column, f"{subject} is negative, which {self.target.label} can’t be."
            )
        if violation:
            raise CellError(
                self.column, f"{subject} has more than {MAX_SIGNIFICANT_DIGITS} digits."
            )
        return value


@lru_cache(maxsize=256)
def applies_to_quantity(unit_column: Column, unit: str, quantity: Quantity | None) -> bool:
    """A unit that is not recognised might be meant for any quantity."""
    unit_quantity = parse_measure(unit_column.heading).quantity or get_unit_quantity(unit)
    return unit_quantity in (None, quantity)


def describe_ambiguity(subject: str, number: CellNumber) -> str:
    smaller, greater = (f"{value.normalize():f}" for value in sorted(number.readings.values()))
    return f"{subject} could mean {greater} or {smaller}. Choose the file’s decimal separator."
