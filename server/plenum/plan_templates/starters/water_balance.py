from plenum.domain.enums import CalculationOperation as Operation
from plenum.domain.enums import WorkType
from plenum.plan_templates.starters.builders import (
    UNJUDGED_DESIGN,
    WITHIN_10_PERCENT,
    StarterTemplate,
    build_band,
    build_calculation,
    build_choice,
    build_number,
    build_photo,
    build_text,
)
from plenum.plan_templates.starters.shared_steps import (
    IDENTIFICATION_STEPS,
    PUMP_PRESSURE_STEPS,
    THREE_PHASE_MOTOR_STEPS,
)

# Btu/h for each GPM and °F of water, and for each CFM and °F of standard air.
WATER_HEAT_FACTOR = 500
SENSIBLE_AIR_HEAT_FACTOR = 1.08

PUMP = StarterTemplate(
    slug="pump",
    name="Pump",
    work_type=WorkType.TAB,
    description="Flow, head from the gauge pressures, valve setting and motor data.",
    steps=[
        *IDENTIFICATION_STEPS,
        build_text("Impeller diameter"),
        build_number("Water flow", "GPM", WITHIN_10_PERCENT, records_initial=True),
        *PUMP_PRESSURE_STEPS,
        build_number("Shut-off head", "ft w.g.", required=False),
        build_number("Balancing valve opening", "%"),
        build_number("Drive frequency", "Hz", required=False),
        *THREE_PHASE_MOTOR_STEPS,
        build_photo("Pump nameplate"),
    ],
)

COIL = StarterTemplate(
    slug="coil",
    name="Coil",
    work_type=WorkType.TAB,
    description="Water flow and temperatures, with heat transfer: positive when heating.",
    steps=[
        build_choice("Service", ["Cooling", "Heating"]),
        build_number("Water flow", "GPM", WITHIN_10_PERCENT, records_initial=True),
        build_number("Water pressure drop", "ft w.g.", UNJUDGED_DESIGN),
        build_number("Balancing valve opening", "%", required=False),
        build_number("Entering water temperature", "°F", build_band(2)),
        build_number("Leaving water temperature", "°F", build_band(3)),
        build_calculation(
            "Water temperature drop",
            "°F",
            Operation.DIFFERENCE,
            ["Entering water temperature", "Leaving water temperature"],
        ),
        build_calculation(
            "Heat from water",
            "Btu/h",
            Operation.PRODUCT,
            ["Water flow", "Water temperature drop"],
            factor=WATER_HEAT_FACTOR,
        ),
        build_number("Airflow", "CFM", WITHIN_10_PERCENT, required=False),
        build_number("Entering air temperature", "°F"),
        build_number("Leaving air temperature", "°F", build_band(2)),
        build_calculation(
            "Air temperature rise",
            "°F",
            Operation.DIFFERENCE,
            ["Leaving air temperature", "Entering air temperature"],
        ),
        build_calculation(
            "Sensible heat to air",
            "Btu/h",
            Operation.PRODUCT,
            ["Airflow", "Air temperature rise"],
            factor=SENSIBLE_AIR_HEAT_FACTOR,
        ),
    ],
)

STARTERS = [PUMP, COIL]
