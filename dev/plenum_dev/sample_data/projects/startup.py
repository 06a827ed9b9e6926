from plenum.domain.enums import NodeKind, ProjectStatus, WorkType
from plenum_dev.sample_data.descriptions import (
    PRIYA,
    SAM,
    Answer,
    Answers,
    SampleNode,
    SampleProject,
    build_system,
    tick_checks,
)
from plenum_dev.sample_data.equipment import (
    MOTOR_VOLTAGE,
    identify_unit,
    measure_motor,
    photograph_nameplate,
    record_findings,
)


def build_pump(name: str, tag: str, full_load_amps: float, *, is_started: bool) -> SampleNode:
    model = "Halvard ES-4"
    design_values = {"Pump head": 85, "Motor voltage": MOTOR_VOLTAGE, "Motor amps": full_load_amps}
    answers: Answers = {
        **identify_unit(model),
        **tick_checks("pump_startup"),
        **measure_motor(full_load_amps),
        "Suction pressure": 22,
        "Discharge pressure": 58.5,
        "Noise and vibration": "Normal",
        "Pump nameplate": photograph_nameplate(tag, model, full_load_amps),
        "Result": "Ready for balancing",
    }
    return SampleNode(
        NodeKind.EQUIPMENT, name, tag, "pump_startup", design_values, answers if is_started else {}
    )


def build_central_plant() -> SampleProject:
    systems = [
        build_system(
            "Chilled water",
            "CHW",
            [
                build_pump("Chilled water pump 1", "CHWP-1", 27, is_started=True),
                build_pump("Chilled water pump 2", "CHWP-2", 27, is_started=True),
                build_pump("Standby chilled water pump", "CHWP-3", 27, is_started=False),
            ],
        ),
        build_system(
            "Heating water",
            "HHW",
            [
                build_pump("Heating water pump 1", "HWP-1", 14, is_started=True),
                build_pump("Heating water pump 2", "HWP-2", 14, is_started=False),
            ],
        ),
    ]
    findings: dict[str, Answers] = {
        "CHWP-2": {
            "Noise and vibration": Answer("Noticeable", deficiency="Coupling needs realigning."),
            "Result": "Running, with open items",
        }
    }
    return SampleProject(
        "St. Anne’s Hospital Central Plant",
        "2 Infirmary Way, Everett",
        WorkType.STARTUP,
        ProjectStatus.IN_PROGRESS,
        [PRIYA, SAM],
        record_findings(systems, findings),
        age_in_days=1,
    )
