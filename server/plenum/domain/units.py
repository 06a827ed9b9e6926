from enum import StrEnum, auto

from plenum.domain.enums import StepInput


class Quantity(StrEnum):
    AIRFLOW = auto()
    WATER_FLOW = auto()
    PRESSURE = auto()
    TEMPERATURE = auto()
    SPEED = auto()
    POWER = auto()
    AREA = auto()
    ELECTRICAL = auto()
    OTHER = auto()


UNIT_CATALOGUE: dict[Quantity, tuple[str, ...]] = {
    Quantity.AIRFLOW: ("CFM", "L/s", "m³/h", "m³/s"),
    Quantity.WATER_FLOW: ("GPM",),
    Quantity.PRESSURE: ("in. w.g.", "ft w.g.", "psi", "inHg", "Pa", "kPa", "bar", "mm H₂O"),
    Quantity.TEMPERATURE: ("°F", "°C"),
    Quantity.SPEED: ("FPM", "RPM", "m/s"),
    Quantity.POWER: ("hp", "Btu/h", "MBH", "ton", "therm", "W", "kW", "kWh"),
    Quantity.AREA: ("ft²", "m²"),
    Quantity.ELECTRICAL: ("V", "A", "Hz"),
    Quantity.OTHER: ("%", "%RH", "ppm", "dB", "fc", "lux"),
}

SUMMABLE_QUANTITIES = {Quantity.AIRFLOW, Quantity.WATER_FLOW, Quantity.POWER, Quantity.AREA}


def normalise_unit(unit: str) -> str:
    return unit.lower().replace(" ", "").replace(".", "")


QUANTITY_BY_UNIT = {
    normalise_unit(unit): quantity for quantity, units in UNIT_CATALOGUE.items() for unit in units
}


def get_quantity(unit: str) -> Quantity | None:
    """Look a unit up, ignoring case, spaces and full stops. None for a free-text unit."""
    return QUANTITY_BY_UNIT.get(normalise_unit(unit))


def allows_negative(unit: str) -> bool:
    return get_quantity(unit) == Quantity.PRESSURE


def allows_negative_design(step_input: StepInput, unit: str) -> bool:
    """A calculated result may be negative in any unit, and so may its design value."""
    return step_input == StepInput.CALCULATED or allows_negative(unit)


def is_summable(unit: str) -> bool:
    """A free-text unit is summable, because its quantity is unknown."""
    quantity = get_quantity(unit)
    return quantity is None or quantity in SUMMABLE_QUANTITIES
