"""Step sequences that several starter templates include."""

from plenum.domain.enums import CalculationOperation as Operation
from plenum.plan_templates.starters.builders import (
    AT_MOST_DESIGN,
    UNJUDGED_DESIGN,
    WITHIN_10_PERCENT,
    build_calculation,
    build_fixed_maximum,
    build_number,
    build_text,
)

MAX_VOLTAGE_IMBALANCE_PERCENT = 2

VOLTAGE_LABELS = ["Voltage L1–L2", "Voltage L2–L3", "Voltage L3–L1"]
CURRENT_LABELS = ["Amps L1", "Amps L2", "Amps L3"]

IDENTIFICATION_STEPS = [
    build_text("Make and model", required=True),
    build_text("Serial number"),
]

# The design values of the averages are the motor's nameplate volts and full-load amps.
THREE_PHASE_MOTOR_STEPS = [
    *(build_number(label, "V") for label in VOLTAGE_LABELS),
    build_calculation("Motor voltage", "V", Operation.AVERAGE, VOLTAGE_LABELS, WITHIN_10_PERCENT),
    build_calculation(
        "Voltage imbalance",
        "%",
        Operation.PERCENT_IMBALANCE,
        VOLTAGE_LABELS,
        build_fixed_maximum(MAX_VOLTAGE_IMBALANCE_PERCENT),
    ),
    *(build_number(label, "A") for label in CURRENT_LABELS),
    build_calculation("Motor amps", "A", Operation.AVERAGE, CURRENT_LABELS, AT_MOST_DESIGN),
]

FAN_PRESSURE_STEPS = [
    build_number("Suction static pressure", "in. w.g."),
    build_number("Discharge static pressure", "in. w.g."),
    build_calculation(
        "Total static pressure",
        "in. w.g.",
        Operation.DIFFERENCE,
        ["Discharge static pressure", "Suction static pressure"],
        UNJUDGED_DESIGN,
    ),
]

WATER_HEAD_FEET_PER_PSI = 2.31

PUMP_PRESSURE_STEPS = [
    build_number("Suction pressure", "psi"),
    build_number("Discharge pressure", "psi"),
    build_calculation(
        "Pump head",
        "ft w.g.",
        Operation.DIFFERENCE,
        ["Discharge pressure", "Suction pressure"],
        UNJUDGED_DESIGN,
        factor=WATER_HEAD_FEET_PER_PSI,
    ),
]
