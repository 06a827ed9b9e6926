from plenum.domain.enums import NodeKind, ProjectStatus, WorkType
from plenum_dev.sample_data.descriptions import (
    SAM,
    Answers,
    SampleNode,
    SampleProject,
    build_system,
)
from plenum_dev.sample_data.equipment import identify_unit, photograph_nameplate


def build_rooftop_unit(name: str, tag: str, year: int, tons: int, finding: str) -> SampleNode:
    model = f"Corvane RT-{tons}"
    answers: Answers = {
        **identify_unit(model),
        "Equipment type": "Rooftop unit",
        "Year of manufacture": str(year),
        "Cooling capacity": tons,
        "Condition": "Poor" if year < 2010 else "Good",
        "Control": "Programmable thermostat",
        "Power": round(tons * 1.1, 1),
        "Weekly operating hours": 84,
        "Nameplate": photograph_nameplate(tag, model, tons * 2),
        "Savings opportunities": finding,
    }
    return SampleNode(NodeKind.EQUIPMENT, name, tag, "hvac_inventory", answers=answers)


def build_lit_area(name: str, tag: str, lamp: str, count: int, watts: int, area: int) -> SampleNode:
    answers: Answers = {
        "Lamp type": lamp,
        "Control": "Switch",
        "Fixture count": count,
        "Watts per fixture": watts,
        "Floor area": area,
        "Light level": 34,
        "Weekly operating hours": 84,
    }
    design_values = {"Power density": 0.7, "Light level": 30}
    return SampleNode(NodeKind.EQUIPMENT, name, tag, "lighting_inventory", design_values, answers)


def build_warehouse() -> SampleProject:
    rooftop_units = [
        build_rooftop_unit("Office rooftop unit", "RTU-1", 2019, 10, "Add a night setback."),
        build_rooftop_unit("Packing rooftop unit", "RTU-2", 2006, 20, "Replace with a heat pump."),
        build_rooftop_unit("Dock rooftop unit", "RTU-3", 2008, 15, "Repair the economizer."),
    ]
    lit_areas = [
        build_lit_area("High-bay storage", "L-1", "High-intensity discharge", 96, 458, 42_000),
        build_lit_area("Packing hall", "L-2", "T8 or T5 fluorescent", 60, 112, 11_000),
        build_lit_area("Offices", "L-3", "LED", 48, 36, 3600),
    ]
    return SampleProject(
        "Tideflats Distribution Centre",
        "3300 Port Industrial Way, Tacoma",
        WorkType.ENERGY_AUDIT,
        ProjectStatus.COMPLETE,
        [SAM],
        [
            build_system("Heating and cooling", "HVAC", rooftop_units),
            build_system("Lighting", "LTG", lit_areas),
        ],
        age_in_days=16,
    )
