from plenum.domain.enums import CalculationOperation as Operation
from plenum.domain.enums import DesignSource, WorkType
from plenum.plan_templates.starters.builders import (
    AT_LEAST_DESIGN,
    AT_MOST_DESIGN,
    StarterTemplate,
    build_band,
    build_calculation,
    build_check,
    build_choice,
    build_number,
    build_photo,
    build_text,
)

TEST_RESULTS = ["Pass", "Fail", "Pass on retest"]
REVIEW_RESULTS = ["Verified", "Incomplete", "Not provided"]

AIR_HANDLER_FUNCTIONAL_TEST = StarterTemplate(
    slug="air_handler_functional_test",
    name="Air handler functional test",
    work_type=WorkType.COMMISSIONING,
    description="Each mode and safety of the control sequence, and a sensor check.",
    steps=[
        build_check("Startup and balancing reports are complete"),
        build_choice("Occupied: fans start and the outdoor damper opens to minimum", TEST_RESULTS),
        build_choice("Unoccupied: fans stop and the outdoor damper closes", TEST_RESULTS),
        build_number("Duct static pressure", "in. w.g.", build_band(0.1)),
        build_number("Supply air temperature", "°F", build_band(2)),
        build_number("Supply air temperature shown by the controls", "°F"),
        build_calculation(
            "Sensor error",
            "°F",
            Operation.DIFFERENCE,
            ["Supply air temperature shown by the controls", "Supply air temperature"],
            build_band(1) | {"design_source": DesignSource.FIXED, "design_fixed": 0},
        ),
        build_choice("Cooling: the valve modulates to hold the setpoint", TEST_RESULTS),
        build_choice("Heating: the valve modulates to hold the setpoint", TEST_RESULTS),
        build_choice("Economizer: dampers open, and close at the high limit", TEST_RESULTS),
        build_choice("Freeze protection stops the fans and opens the heating valve", TEST_RESULTS),
        build_choice("High duct pressure stops the fans", TEST_RESULTS),
        build_choice("Smoke detection stops the fans and raises an alarm", TEST_RESULTS),
        build_choice("The unit restarts after a power failure", TEST_RESULTS),
        build_check("Overrides are released and setpoints are restored"),
        build_text("Witnessed by"),
    ],
)

GREEN_BUILDING_CHECKLIST = StarterTemplate(
    slug="green_building_checklist",
    name="Green-building commissioning checklist",
    work_type=WorkType.COMMISSIONING,
    description="Documents, ventilation, air quality, controls, metering and handover.",
    steps=[
        build_choice("Owner’s project requirements", REVIEW_RESULTS),
        build_choice("Basis of design", REVIEW_RESULTS),
        build_choice("Installed equipment matches the approved submittals", REVIEW_RESULTS),
        build_check("Ducts were kept sealed during construction"),
        build_check("Final filters have the specified rating"),
        build_number("Outdoor airflow", "CFM", AT_LEAST_DESIGN),
        build_number("Indoor carbon dioxide", "ppm"),
        build_number("Outdoor carbon dioxide", "ppm"),
        build_calculation(
            "Carbon dioxide above outdoors",
            "ppm",
            Operation.DIFFERENCE,
            ["Indoor carbon dioxide", "Outdoor carbon dioxide"],
            AT_MOST_DESIGN,
        ),
        build_number("Space temperature", "°F", build_band(2)),
        build_number("Relative humidity", "%RH", AT_MOST_DESIGN),
        build_choice("Occupancy and daylight controls switch the lighting", TEST_RESULTS),
        build_choice("Energy and water meters report to the controls", TEST_RESULTS),
        build_choice("Operating and maintenance manuals", REVIEW_RESULTS),
        build_choice("Operator training records", REVIEW_RESULTS),
        build_text("Seasonal tests still to do"),
        build_photo("Supporting photos"),
    ],
)

STARTERS = [AIR_HANDLER_FUNCTIONAL_TEST, GREEN_BUILDING_CHECKLIST]
