"""Builds equipment whose readings scatter around its design values."""

from dataclasses import replace
from random import Random

from plenum.domain.enums import NodeKind
from plenum.plan_templates.starters.shared_steps import CURRENT_LABELS, VOLTAGE_LABELS
from plenum_dev.sample_data.descriptions import Answer, Answers, SampleNode, tick_checks
from plenum_dev.sample_data.photos import draw_nameplate

MOTOR_VOLTAGE = 460

# Seeded, so that every developer sees the same readings.
random = Random(1)


def measure_flow(design_flow: float) -> int:
    return round(design_flow * random.uniform(0.94, 1.06))


def balance_flow(design_flow: float) -> Answer:
    """Return a final reading within tolerance, after an initial one that may not be."""
    return Answer(measure_flow(design_flow), initial=round(design_flow * random.uniform(0.7, 1.3)))


def measure_motor(full_load_amps: float) -> Answers:
    answers: Answers = {label: MOTOR_VOLTAGE + random.randint(2, 8) for label in VOLTAGE_LABELS}
    for label in CURRENT_LABELS:
        answers[label] = round(full_load_amps * random.uniform(0.84, 0.88), 1)
    return answers


def identify_unit(model: str) -> Answers:
    return {"Make and model": model, "Serial number": f"26K{random.randint(10_000, 99_999)}"}


def photograph_nameplate(tag: str, model: str, full_load_amps: float) -> Answer:
    ratings = {
        "Model": model,
        "Volts": f"{MOTOR_VOLTAGE} / 3 ph / 60 Hz",
        "Full-load amps": str(full_load_amps),
        "Service factor": "1.15",
    }
    return Answer(photo=draw_nameplate(tag, ratings))


def build_outlet(name: str, tag: str, airflow: int, *, is_measured: bool) -> SampleNode:
    answers: Answers = {
        "Airflow": balance_flow(airflow),
        "Damper position": random.choice(["Open", "Throttled", "Throttled"]),
        "Size": "24 × 24, 10 in. neck" if airflow > 250 else "24 × 24, 8 in. neck",
    }
    design_values: dict[str, float] = {"Airflow": airflow}
    return SampleNode(
        NodeKind.POINT, name, tag, "air_outlet", design_values, answers if is_measured else {}
    )


def build_vav_box(room: str, number: str, outlet_count: int, *, is_measured: bool) -> SampleNode:
    airflows = [random.randrange(150, 401, 25) for _ in range(outlet_count)]
    outlets = [
        build_outlet(
            f"{room} diffuser {index}", f"SD-{number}.{index}", airflow, is_measured=is_measured
        )
        for index, airflow in enumerate(airflows, start=1)
    ]
    maximum = sum(airflows)
    minimum, reheat = round(maximum * 0.3, -1), round(maximum * 0.5, -1)
    design_values = {
        "Maximum airflow": maximum,
        "Minimum airflow": minimum,
        "Reheat airflow": reheat,
    }
    answers: Answers = {
        **tick_checks("vav_box"),
        "Maximum airflow": balance_flow(maximum),
        "Minimum airflow": measure_flow(minimum),
        "Reheat airflow": measure_flow(reheat),
        "Reheat water flow": Answer(na_reason="Electric reheat"),
        "Inlet static pressure": round(random.uniform(0.55, 0.95), 2),
        "Calibration factor": f"{random.uniform(2.1, 2.9):.2f}",
        "Make and model": "Corvane SDV",
        "Inlet size": "12 in." if maximum > 1100 else "10 in.",
    }
    return SampleNode(
        NodeKind.EQUIPMENT,
        room,
        f"VAV-{number}",
        "vav_box",
        design_values,
        answers if is_measured else {},
        outlets,
    )


def build_air_handler(tag: str, boxes: list[SampleNode], *, is_measured: bool) -> SampleNode:
    supply = round(sum(box.design_values["Maximum airflow"] for box in boxes), -2)
    outdoor, amps = supply / 5, round(supply / 650, 1)
    design_values = {
        "Supply airflow": supply,
        "Return airflow": supply - outdoor,
        "Outdoor airflow": outdoor,
        "Fan speed": 1640,
        "Total static pressure": 3.8,
        "Filter pressure drop": 0.45,
        "Coil pressure drop": 0.7,
        "Motor voltage": MOTOR_VOLTAGE,
        "Motor amps": amps,
    }
    model = "Corvane MA-240"
    answers: Answers = {
        **identify_unit(model),
        **measure_motor(amps),
        "Supply airflow": balance_flow(supply),
        "Return airflow": balance_flow(supply - outdoor),
        "Outdoor airflow": Answer(round(outdoor * 1.04), initial=round(outdoor * 0.78)),
        "Fan speed": 1612,
        "Drive frequency": 56.5,
        "Suction static pressure": -1.42,
        "Discharge static pressure": 2.26,
        "Filter pressure drop": 0.38,
        "Coil pressure drop": 0.66,
        "Motor nameplate": photograph_nameplate(tag, model, amps),
    }
    return SampleNode(
        NodeKind.EQUIPMENT,
        "Air handler",
        tag,
        "air_handler",
        design_values,
        answers if is_measured else {},
    )


def build_exhaust_fan(name: str, tag: str, airflow: int, *, is_measured: bool) -> SampleNode:
    design_values = {
        "Airflow": airflow,
        "Fan speed": 1150,
        "Total static pressure": 0.75,
        "Motor voltage": 115,
        "Motor amps": 5.8,
    }
    answers: Answers = {
        **identify_unit("Aldmere RX-14"),
        **tick_checks("exhaust_fan"),
        "Airflow": balance_flow(airflow),
        "Fan speed": 1172,
        "Suction static pressure": -0.64,
        "Discharge static pressure": 0.08,
        "Motor voltage": 119,
        "Motor amps": 5.1,
        "Drive": "Direct",
    }
    return SampleNode(
        NodeKind.EQUIPMENT, name, tag, "exhaust_fan", design_values, answers if is_measured else {}
    )


def record_findings(nodes: list[SampleNode], findings: dict[str, Answers]) -> list[SampleNode]:
    """Return nodes with the answers of findings, which is keyed by tag, replacing their own."""
    return [
        replace(
            node,
            answers=node.answers | findings.get(node.tag, {}),
            children=record_findings(node.children, findings),
        )
        for node in nodes
    ]
