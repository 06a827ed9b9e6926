from plenum.domain.enums import CalculationOperation as Operation
from plenum.domain.enums import WorkType
from plenum.plan_templates.starters.builders import (
    AT_MOST_DESIGN,
    UNJUDGED_DESIGN,
    UP_TO_10_PERCENT_OVER,
    WITHIN_10_PERCENT,
    StarterTemplate,
    build_calculation,
    build_check,
    build_choice,
    build_number,
    build_photo,
    build_text,
)
from plenum.plan_templates.starters.shared_steps import (
    FAN_PRESSURE_STEPS,
    IDENTIFICATION_STEPS,
    THREE_PHASE_MOTOR_STEPS,
)

AIR_OUTLET = StarterTemplate(
    slug="air_outlet",
    name="Air outlet",
    work_type=WorkType.TAB,
    description="Initial and final airflow at a diffuser or grille, by hood or by velocity.",
    steps=[
        build_number("Airflow", "CFM", WITHIN_10_PERCENT, records_initial=True),
        build_choice("Damper position", ["Open", "Throttled", "No damper"], required=False),
        build_text("Size"),
        build_number("Area factor", "ft²", required=False),
        build_number("Velocity", "FPM", required=False),
        build_calculation(
            "Airflow from velocity", "CFM", Operation.PRODUCT, ["Velocity", "Area factor"]
        ),
        build_photo("Photo"),
    ],
)

VAV_BOX = StarterTemplate(
    slug="vav_box",
    name="VAV box",
    work_type=WorkType.TAB,
    description="Maximum, minimum and reheat flows, with the controller’s calibration.",
    steps=[
        build_number("Maximum airflow", "CFM", WITHIN_10_PERCENT, records_initial=True),
        build_number("Minimum airflow", "CFM", WITHIN_10_PERCENT),
        build_number("Reheat airflow", "CFM", WITHIN_10_PERCENT, required=False),
        build_number("Reheat water flow", "GPM", WITHIN_10_PERCENT, required=False),
        build_number("Inlet static pressure", "in. w.g.", required=False),
        build_text("Calibration factor", required=True),
        build_check("Damper travels fully open and closed"),
        build_text("Make and model"),
        build_text("Inlet size"),
        build_text("Controller address"),
    ],
)

AIR_HANDLER = StarterTemplate(
    slug="air_handler",
    name="Air handler",
    work_type=WorkType.TAB,
    description="Supply, return and outdoor airflow, the static profile and motor data.",
    steps=[
        *IDENTIFICATION_STEPS,
        build_number("Supply airflow", "CFM", WITHIN_10_PERCENT, records_initial=True),
        build_number("Return airflow", "CFM", WITHIN_10_PERCENT, records_initial=True),
        build_number("Outdoor airflow", "CFM", UP_TO_10_PERCENT_OVER, records_initial=True),
        build_calculation(
            "Outdoor air fraction",
            "%",
            Operation.RATIO,
            ["Outdoor airflow", "Supply airflow"],
            factor=100,
        ),
        build_number("Fan speed", "RPM", UNJUDGED_DESIGN),
        build_number("Drive frequency", "Hz", required=False),
        *FAN_PRESSURE_STEPS,
        build_number("Filter pressure drop", "in. w.g.", UNJUDGED_DESIGN, required=False),
        build_number("Coil pressure drop", "in. w.g.", UNJUDGED_DESIGN, required=False),
        *THREE_PHASE_MOTOR_STEPS,
        build_photo("Motor nameplate"),
    ],
)

EXHAUST_FAN = StarterTemplate(
    slug="exhaust_fan",
    name="Exhaust fan",
    work_type=WorkType.TAB,
    description="Airflow, speed and static pressure, with amps judged against the nameplate.",
    steps=[
        *IDENTIFICATION_STEPS,
        build_check("Rotation is correct"),
        build_number("Airflow", "CFM", WITHIN_10_PERCENT, records_initial=True),
        build_number("Fan speed", "RPM", UNJUDGED_DESIGN),
        *FAN_PRESSURE_STEPS,
        build_number("Motor voltage", "V", WITHIN_10_PERCENT),
        build_number("Motor amps", "A", AT_MOST_DESIGN),
        build_choice("Drive", ["Direct", "Belt"], required=False),
        build_photo("Motor nameplate"),
    ],
)

STARTERS = [AIR_OUTLET, VAV_BOX, AIR_HANDLER, EXHAUST_FAN]
