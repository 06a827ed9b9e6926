"""Builders of template request bodies. Keyword arguments override fields."""

from uuid import uuid4


def build_step_body(**fields):
    return {"step_key": str(uuid4()), "label": "Airflow", "input": "number"} | fields


def build_calculation_body(input_steps, operation="sum", **fields):
    calculation = {"operation": operation, "input_keys": [step["step_key"] for step in input_steps]}
    return build_step_body(label="Total", input="calculated", calculation=calculation | fields)


def build_template_body(steps=None, **fields):
    steps = [build_step_body(unit="CFM")] if steps is None else steps
    return {"name": "Air outlet", "work_type": "tab", "steps": steps} | fields


def create_template(client, steps=None, **fields):
    response = client.post("/templates", json=build_template_body(steps, **fields))
    assert response.status_code == 201, response.json
    return response.json


def post_version(client, template, steps=None, **fields):
    latest_version = template["latest_version"]
    body = build_template_body(steps or latest_version["steps"], **fields)
    body["base_version_number"] = latest_version["number"]
    return client.post(f"/templates/{template['id']}/versions", json=body)


def get_steps(template):
    return template["latest_version"]["steps"]
