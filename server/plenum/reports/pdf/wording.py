from datetime import date

from plenum.domain.enums import WorkType
from plenum.reports.snapshot import ReportItem

REPORT_TITLES = {
    WorkType.TAB: "Test, Adjust and Balance Report",
    WorkType.STARTUP: "Startup Report",
    WorkType.COMMISSIONING: "Commissioning Report",
    WorkType.ENERGY_AUDIT: "Energy Audit Report",
}

UNIT_NAMES = {
    "CFM": "Cubic feet per minute",
    "L/s": "Litres per second",
    "m³/h": "Cubic metres per hour",
    "m³/s": "Cubic metres per second",
    "GPM": "Gallons per minute",
    "in. w.g.": "Inches of water gauge",
    "ft w.g.": "Feet of water gauge",
    "psi": "Pounds per square inch",
    "inHg": "Inches of mercury",
    "Pa": "Pascals",
    "kPa": "Kilopascals",
    "mm H₂O": "Millimetres of water",
    "°F": "Degrees Fahrenheit",
    "°C": "Degrees Celsius",
    "FPM": "Feet per minute",
    "RPM": "Revolutions per minute",
    "m/s": "Metres per second",
    "hp": "Horsepower",
    "Btu/h": "British thermal units per hour",
    "MBH": "Thousands of Btu per hour",
    "W": "Watts",
    "kW": "Kilowatts",
    "kWh": "Kilowatt-hours",
    "ft²": "Square feet",
    "m²": "Square metres",
    "V": "Volts",
    "A": "Amperes",
    "Hz": "Hertz",
    "%RH": "Percent relative humidity",
    "ppm": "Parts per million",
    "dB": "Decibels",
    "fc": "Foot-candles",
}


def format_date(day: date) -> str:
    return f"{day:%b} {day.day}, {day.year}"


def describe_location(item: ReportItem) -> str:
    return f"{item.parent.label} › {item.node.label}" if item.parent else item.node.label
