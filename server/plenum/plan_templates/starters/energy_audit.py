from plenum.domain.enums import CalculationOperation as Operation
from plenum.domain.enums import WorkType
from plenum.plan_templates.starters.builders import (
    AT_LEAST_DESIGN,
    AT_MOST_DESIGN,
    StarterTemplate,
    build_calculation,
    build_choice,
    build_number,
    build_photo,
    build_text,
)
from plenum.plan_templates.starters.shared_steps import (
    IDENTIFICATION_STEPS,
)

WEEKS_PER_YEAR = 52
KILOWATTS_PER_WATT = 0.001

ANNUAL_ENERGY_STEPS = [
    build_number("Weekly operating hours", "h"),
    build_calculation(
        "Annual energy",
        "kWh",
        Operation.PRODUCT,
        ["Power", "Weekly operating hours"],
        factor=WEEKS_PER_YEAR,
    ),
]

HVAC_INVENTORY = StarterTemplate(
    slug="hvac_inventory",
    name="HVAC inventory",
    work_type=WorkType.ENERGY_AUDIT,
    description="Nameplate, condition and controls, with annual energy from a spot reading.",
    steps=[
        build_choice(
            "Equipment type",
            [
                "Rooftop unit",
                "Air handler",
                "Split system",
                "Heat pump",
                "Chiller",
                "Boiler",
                "Pump",
                "Fan",
                "Other",
            ],
        ),
        *IDENTIFICATION_STEPS,
        build_text("Year of manufacture"),
        build_number("Cooling capacity", "ton", required=False),
        build_number("Heating capacity", "MBH", required=False),
        build_text("Rated efficiency"),
        build_choice("Condition", ["Good", "Fair", "Poor", "Out of service"]),
        build_choice(
            "Control", ["Building controls", "Programmable thermostat", "Manual", "Always on"]
        ),
        build_number("Power", "kW"),
        *ANNUAL_ENERGY_STEPS,
        build_photo("Nameplate", required=True),
        build_text("Savings opportunities"),
    ],
)

LIGHTING_INVENTORY = StarterTemplate(
    slug="lighting_inventory",
    name="Lighting inventory",
    work_type=WorkType.ENERGY_AUDIT,
    description="Fixtures by room, with power density, light level and annual energy.",
    steps=[
        build_choice(
            "Lamp type",
            [
                "LED",
                "T8 or T5 fluorescent",
                "T12 fluorescent",
                "Compact fluorescent",
                "High-intensity discharge",
                "Incandescent or halogen",
            ],
        ),
        build_choice(
            "Control", ["Switch", "Occupancy sensor", "Daylight sensor", "Schedule", "Always on"]
        ),
        build_number("Fixture count", ""),
        build_number("Watts per fixture", "W"),
        build_calculation(
            "Power",
            "kW",
            Operation.PRODUCT,
            ["Fixture count", "Watts per fixture"],
            factor=KILOWATTS_PER_WATT,
        ),
        build_number("Floor area", "ft²"),
        build_calculation(
            "Power density",
            "W/ft²",
            Operation.RATIO,
            ["Power", "Floor area"],
            AT_MOST_DESIGN,
            factor=1 / KILOWATTS_PER_WATT,
        ),
        build_number("Light level", "fc", AT_LEAST_DESIGN, required=False),
        *ANNUAL_ENERGY_STEPS,
        build_photo("Typical fixture"),
        build_text("Savings opportunities"),
    ],
)

STARTERS = [HVAC_INVENTORY, LIGHTING_INVENTORY]
