import pytest

from tests.support.template_requests import (
    build_calculation_body,
    build_step_body,
    build_template_body,
    create_template,
    get_steps,
)

PER_EQUIPMENT = {"design_source": "per_equipment"}
FIRST, SECOND, THIRD = (build_step_body() for _ in range(3))
CHECK = build_step_body(input="check")


def post_invalid_steps(client, steps):
    """Return the validation messages as text."""
    response = client.post("/templates", json=build_template_body(steps))
    assert response.status_code == 422
    return str(response.json["error"]["details"])


@pytest.mark.parametrize(
    "fields",
    [
        {"unit": "CFM", "design_source": "fixed", "design_fixed": 500, "tolerance_pct": 10},
        {"unit": "in. w.g.", "design_source": "fixed", "design_fixed": -0.02},
        PER_EQUIPMENT | {"tolerance_kind": "percent_range", "tolerance_upper_pct": 0},
        PER_EQUIPMENT | {"tolerance_kind": "absolute", "tolerance_absolute": 0.000001},
        {"records_initial": True, "required": True},
        {"input": "choice", "choices": ["Open", "Closed"]},
        {"input": "photo", "required": True},
    ],
)
def test_valid_step_fields_are_stored_unchanged(client, fields):
    create_template(client, [build_step_body(**fields)])

    [step] = get_steps(client.get("/templates").json["templates"][0])

    assert {name: step[name] for name in fields} == fields


@pytest.mark.parametrize(
    ("fields", "expected_text"),
    [
        ({"label": "  "}, "steps.0.label"),
        ({"label": "x" * 201}, "steps.0.label"),
        ({"unit": "x" * 21}, "steps.0.unit"),
        ({"input": "slider"}, "steps.0.input"),
        ({"input": "text", "unit": "CFM"}, "unit must not be set"),
        ({"input": "check", "records_initial": True}, "records_initial must not be set"),
        ({"tolerance_pct": 10}, "tolerance_pct must not be set"),
        ({"design_source": "fixed"}, "design_fixed is required"),
        ({"design_source": "fixed", "design_fixed": -1, "unit": "CFM"}, "must not be negative"),
        ({"design_source": "fixed", "design_fixed": 0.1234567}, "at most 6 decimals"),
        ({"design_source": "fixed", "design_fixed": "500"}, "must be a number"),
        ({"design_source": "fixed", "design_fixed": float("inf")}, "must be finite"),
        (PER_EQUIPMENT | {"design_fixed": 500}, "design_fixed must not be set"),
        (PER_EQUIPMENT | {"tolerance_pct": -1}, "steps.0.tolerance_pct"),
        (PER_EQUIPMENT | {"tolerance_absolute": 2}, "tolerance_absolute must not be set"),
        ({"input": "choice", "choices": ["Open"]}, "at least 2 items"),
        ({"input": "choice", "choices": ["Open", "Open "]}, "must be unique"),
        ({"input": "choice", "choices": [str(index) for index in range(51)]}, "at most 50 items"),
        ({"input": "calculated"}, "calculation is required"),
    ],
)
def test_invalid_step_is_refused_with_its_reason(client, fields, expected_text):
    assert expected_text in post_invalid_steps(client, [build_step_body(**fields)])


@pytest.mark.parametrize(
    ("steps", "expected_text"),
    [
        ([FIRST, build_calculation_body([FIRST, SECOND]), SECOND], "unavailable_input"),
        ([FIRST, build_calculation_body([FIRST, SECOND])], "unavailable_input"),
        ([FIRST, CHECK, build_calculation_body([FIRST, CHECK])], "unavailable_input"),
        ([FIRST, build_calculation_body([FIRST])], "input_count"),
        (
            [FIRST, SECOND, THIRD, build_calculation_body([FIRST, SECOND, THIRD], "ratio")],
            "input_count",
        ),
        ([FIRST, build_calculation_body([FIRST, FIRST])], "duplicate_input"),
        ([FIRST, SECOND, build_calculation_body([FIRST, SECOND], factor=0)], "must not be 0"),
    ],
)
def test_broken_calculation_is_refused(client, steps, expected_text):
    assert expected_text in post_invalid_steps(client, steps)


def test_repeated_step_key_is_refused(client):
    assert "unique step_key" in post_invalid_steps(client, [FIRST, FIRST])


def test_template_without_steps_is_refused(client):
    assert "at least 1 item" in post_invalid_steps(client, [])


def test_template_with_200_steps_is_accepted(client):
    assert len(get_steps(create_template(client, [build_step_body() for _ in range(200)]))) == 200


def test_template_with_201_steps_is_refused(client):
    assert "at most 200" in post_invalid_steps(client, [build_step_body() for _ in range(201)])
