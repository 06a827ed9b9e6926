from decimal import Decimal
from types import SimpleNamespace

import pytest

from plenum.domain.completion import evaluate_steps
from plenum.domain.enums import WorkType
from plenum.plan_templates.service import add_starter_templates


def evaluate_starter(author, slug, readings, design_values=None):
    """readings, design_values and the result are keyed by step label."""
    [version] = add_starter_templates(author, [slug])
    keys = {step.label: step.step_key for step in version.steps}
    responses = {
        keys[label]: SimpleNamespace(na=False, value_num=Decimal(str(value)))
        for label, value in readings.items()
    }
    design_values = {str(keys[label]): value for label, value in (design_values or {}).items()}
    evaluations = evaluate_steps(version.steps, responses, design_values)
    return {label: evaluations.get(key) for label, key in keys.items()}


def test_all_twelve_starters_can_be_added(client):
    slugs = [starter["slug"] for starter in client.get("/starter-templates").json["starters"]]

    client.post("/starter-templates", json={"slugs": slugs})

    assert len(client.get("/templates").json["templates"]) == 12


def test_starters_cover_every_work_type(client):
    starters = client.get("/starter-templates").json["starters"]

    assert {starter["work_type"] for starter in starters} == set(WorkType)


def test_unknown_slug_adds_nothing(client):
    response = client.post("/starter-templates", json={"slugs": ["pump", "boiler"]})

    assert response.status_code == 404
    assert client.get("/templates").json["templates"] == []


@pytest.mark.parametrize(
    ("slug", "readings", "label", "expected_value"),
    [
        ("air_outlet", {"Velocity": 1171, "Area factor": 0.46}, "Airflow from velocity", "538.66"),
        (
            "pump",
            {"Voltage L1–L2": 243, "Voltage L2–L3": 236, "Voltage L3–L1": 238},
            "Voltage imbalance",
            "1.67",
        ),
        ("pump", {"Suction pressure": 20, "Discharge pressure": 50}, "Pump head", "69.3"),
        (
            "exhaust_fan",
            {"Suction static pressure": -0.6, "Discharge static pressure": 0.2},
            "Total static pressure",
            "0.8",
        ),
        (
            "coil",
            {
                "Water flow": 3.5,
                "Entering water temperature": 119,
                "Leaving water temperature": 103.5,
            },
            "Heat from water",
            "27125",
        ),
        (
            "coil",
            {"Airflow": 1000, "Entering air temperature": 75, "Leaving air temperature": 95},
            "Sensible heat to air",
            "21600",
        ),
        (
            "lighting_inventory",
            {"Fixture count": 10, "Watts per fixture": 60, "Floor area": 800},
            "Power density",
            "0.75",
        ),
        ("hvac_inventory", {"Power": 2, "Weekly operating hours": 50}, "Annual energy", "5200"),
    ],
)
def test_starter_calculation_follows_the_trade_formula(
    author, slug, readings, label, expected_value
):
    assert evaluate_starter(author, slug, readings)[label].value == Decimal(expected_value)


@pytest.mark.parametrize(("amps", "expected_verdict"), [(7, "within"), (10.5, "out_of_tolerance")])
def test_motor_amps_are_flagged_only_above_the_nameplate(author, amps, expected_verdict):
    evaluations = evaluate_starter(author, "exhaust_fan", {"Motor amps": amps}, {"Motor amps": 10})

    assert evaluations["Motor amps"].verdict == expected_verdict
