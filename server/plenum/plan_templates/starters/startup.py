from plenum.domain.enums import WorkType
from plenum.plan_templates.starters.builders import (
    UNJUDGED_DESIGN,
    StarterTemplate,
    build_check,
    build_choice,
    build_number,
    build_photo,
)
from plenum.plan_templates.starters.shared_steps import (
    IDENTIFICATION_STEPS,
    PUMP_PRESSURE_STEPS,
    THREE_PHASE_MOTOR_STEPS,
)

RESULT_STEP = build_choice(
    "Result", ["Ready for balancing", "Running, with open items", "Not started"]
)

PUMP_STARTUP = StarterTemplate(
    slug="pump_startup",
    name="Pump startup",
    work_type=WorkType.STARTUP,
    description="Checks before the first start, then pressures and motor readings under load.",
    steps=[
        *IDENTIFICATION_STEPS,
        build_check("Base is level, anchored and grouted"),
        build_check("Piping is supported clear of the pump"),
        build_check("System is flushed, filled and vented"),
        build_check("Strainer is clean"),
        build_check("Coupling is aligned and its guard is fitted"),
        build_check("Bearings are lubricated and the shaft turns freely"),
        build_check("Overloads match the motor nameplate"),
        build_check("Rotation is correct"),
        *PUMP_PRESSURE_STEPS,
        *THREE_PHASE_MOTOR_STEPS,
        build_check("Seal and flanges do not leak"),
        build_choice("Noise and vibration", ["Normal", "Noticeable", "Excessive"]),
        build_photo("Pump nameplate", required=True),
        RESULT_STEP,
    ],
)

AIR_HANDLER_STARTUP = StarterTemplate(
    slug="air_handler_startup",
    name="Air handler startup",
    work_type=WorkType.STARTUP,
    description="Installation and safety checks, then the first run of the supply fan.",
    steps=[
        *IDENTIFICATION_STEPS,
        build_check("Shipping restraints are removed and isolators are free"),
        build_check("Casing is clean and access doors seal"),
        build_check("Filters are fitted without gaps"),
        build_check("Coils are piped, vented and free of leaks"),
        build_check("Condensate trap is primed and drains"),
        build_check("Belts and sheaves are aligned and tensioned"),
        build_check("Dampers travel fully open and closed"),
        build_check("Fire and smoke dampers are open"),
        build_check("Overloads match the motor nameplate"),
        build_check("Rotation is correct"),
        build_number("Fan speed", "RPM", UNJUDGED_DESIGN),
        build_number("Drive frequency", "Hz", required=False),
        *THREE_PHASE_MOTOR_STEPS,
        build_choice("Noise and vibration", ["Normal", "Noticeable", "Excessive"]),
        build_photo("Unit nameplate", required=True),
        RESULT_STEP,
    ],
)

STARTERS = [PUMP_STARTUP, AIR_HANDLER_STARTUP]
