from uuid import uuid4

from plenum.domain.enums import CalculationOperation, StepInput
from tests.support.clients import create_client
from tests.support.factories import build_step, create_node, create_project, create_template_version
from tests.support.review import ReviewedProject
from tests.support.sync import (
    SyncClient,
    build_patch_item,
    build_response_item,
    get_json,
    push_accepted_items,
)


def get_history(reviewed, node):
    return reviewed.get(f"nodes/{node.id}/steps/{reviewed.version.steps[0].step_key}/history")


def test_reading_is_judged_against_its_design_value(reviewed):
    reviewed.save_response(reviewed.add_item("SD-1"), value_num=430)

    assert reviewed.list_readings()[0]["evaluation"] == {
        "value": 430,
        "design_value": 500,
        "percent_of_design": 86,
        "difference": None,
        "verdict": "out_of_tolerance",
    }


def test_reading_carries_what_was_entered(reviewed):
    content = {
        "value_num": 480,
        "initial_num": 310.5,
        "note": "Flex duct straightened",
        "entry_method": "filled",
        "deficiency_status": "open",
        "deficiency_description": "Damper handle is missing",
    }
    reviewed.save_response(reviewed.add_item("SD-1"), **content)

    [reading] = reviewed.list_readings()

    assert {field: reading["response"][field] for field in content} == content


def test_reading_names_who_entered_it_and_when(reviewed):
    reviewed.save_response(reviewed.add_item("SD-1"), entered_at="2026-01-08T19:05:00Z")

    response = reviewed.list_readings()[0]["response"]

    assert response["entered_by_name"] == "Sam Technician"
    assert response["entered_at"] == "2026-01-08T19:05:00Z"


def test_deficiency_carries_its_number(reviewed):
    first, second = reviewed.add_items(2)
    reviewed.save_response(second, deficiency_status="open")
    reviewed.save_response(first, deficiency_status="open")

    readings = reviewed.list_readings()

    assert [reading["response"]["deficiency_number"] for reading in readings] == [2, 1]


def test_not_applicable_reading_has_its_reason(reviewed):
    reviewed.save_response(reviewed.add_item("SD-1"), na=True, na_reason="Blanked off")

    assert reviewed.list_readings()[0]["response"]["na_reason"] == "Blanked off"


def test_not_applicable_reading_is_not_judged(reviewed):
    reviewed.save_response(reviewed.add_item("SD-1"), value_num=1, na=True, na_reason="Blanked off")

    assert reviewed.list_readings()[0]["evaluation"]["verdict"] == "not_judged"


def test_calculated_result_is_derived_from_its_inputs(author, technician):
    velocity, area = build_step(label="Velocity"), build_step(label="Area factor")
    airflow = build_step(
        input=StepInput.CALCULATED,
        calculation_operation=CalculationOperation.PRODUCT,
        calculation_input_keys=[velocity.step_key, area.step_key],
        calculation_factor=1,
    )
    reviewed = ReviewedProject.create(author, technician, [velocity, area, airflow])
    outlet = reviewed.add_item("SD-1")
    reviewed.save_response(outlet, 0, value_num=1171)
    reviewed.save_response(outlet, 1, value_num=0.46)

    assert reviewed.list_readings()[2]["evaluation"]["value"] == 538.66


def test_scenario_9_photo_is_awaited_until_its_upload_succeeds(reviewed):
    uploaded_id, awaited_id = str(uuid4()), str(uuid4())
    reviewed.save_response(reviewed.add_item("SD-1"), photo_ids=[uploaded_id, awaited_id])
    SyncClient(reviewed.technician).upload_photo(uploaded_id)
    SyncClient(reviewed.technician).upload_photo(awaited_id, content=b"truncated")

    assert reviewed.list_readings()[0]["response"]["photos"] == [
        {"id": uploaded_id, "uploaded": True},
        {"id": awaited_id, "uploaded": False},
    ]


def test_late_filter_lists_a_response_that_arrived_after_submit(reviewed):
    on_time, late = reviewed.add_items(2)
    reviewed.save_response(on_time, value_num=500)
    reviewed.save_response(late, value_num=500)
    reviewed.submit()
    reviewed.save_response(late, value_num=510)

    [reading] = reviewed.list_readings(filter="late")

    assert reading["response"]["value_num"] == 510
    assert reading["response"]["arrived_after_submit"]


def test_late_filter_lists_a_response_that_arrived_after_unassignment(reviewed):
    outlet = reviewed.add_item("SD-1")
    device = SyncClient(reviewed.technician)
    device.download_bundle(reviewed.project)
    create_client(reviewed.author).put(f"{reviewed.url}/assignments", json={"user_ids": []})
    device.push_item(build_response_item(outlet, reviewed.version.steps[0], value_num=500))

    [reading] = reviewed.list_readings(filter="late")

    assert reading["response"]["arrived_after_unassignment"]


def test_answer_under_the_current_version_has_no_version_mark(reviewed):
    reviewed.save_response(reviewed.add_item("SD-1"), value_num=460)

    assert reviewed.list_readings()[0]["response"]["other_version"] is None


def test_answer_under_an_older_version_is_marked(reviewed):
    reviewed.save_response(reviewed.add_item("SD-1"), value_num=460)
    reviewed.update_template([build_step(step_key=reviewed.version.steps[0].step_key)])

    [reading] = reviewed.list_readings()

    assert reading["response"]["other_version"] == {"template_name": "Air outlet", "number": 1}


def test_answer_under_an_older_version_is_judged_by_the_current_one(reviewed):
    reviewed.save_response(reviewed.add_item("SD-1"), value_num=460)
    step_key = reviewed.version.steps[0].step_key
    reviewed.update_template([build_step(step_key=step_key, tolerance_pct=5)])

    [reading] = reviewed.list_readings()

    assert reading["evaluation"]["verdict"] == "out_of_tolerance"


def test_scenario_21_answer_to_a_removed_step_is_shown_with_its_label(reviewed):
    outlet = reviewed.add_item("SD-1")
    reviewed.update_template([build_step(label="Velocity")])
    reviewed.save_response(outlet, value_num=450)

    _, reading = reviewed.list_readings()

    assert (reading["step"]["label"], reading["response"]["value_num"]) == ("Airflow", 450)
    assert reading["is_step_removed"]


def test_answer_to_a_removed_step_is_not_judged(reviewed):
    reviewed.save_response(reviewed.add_item("SD-1"), value_num=1)
    reviewed.update_template([build_step(label="Velocity")])

    assert reviewed.list_readings(filter="out_of_tolerance") == []


def test_answer_to_a_replaced_template_follows_the_new_steps(reviewed, organisation):
    outlet = reviewed.add_item("SD-1")
    reviewed.save_response(outlet, value_num=450)
    pump = create_template_version(organisation, [build_step(label="Flow")], name="Pump")
    patch = build_patch_item(outlet, template_id=pump.template_id, template_version_id=pump.id)
    push_accepted_items(reviewed.author, patch)

    assert [reading["step"]["label"] for reading in reviewed.list_readings()] == ["Flow", "Airflow"]


def test_answer_stays_listed_after_the_template_is_detached(reviewed):
    outlet = reviewed.add_item("SD-1")
    reviewed.save_response(outlet, value_num=450)
    push_accepted_items(reviewed.author, build_patch_item(outlet, template_id=None))

    assert reviewed.list_readings()[0]["response"]["value_num"] == 450


def test_history_lists_every_revision_newest_first(reviewed):
    outlet = reviewed.add_item("SD-1")
    for value in (400, 450, None):
        reviewed.save_response(outlet, value_num=value)

    revisions = get_json(get_history(reviewed, outlet))["revisions"]

    assert [revision["value_num"] for revision in revisions] == [None, 450, 400]


def test_history_of_an_unanswered_step_is_empty(reviewed):
    assert get_json(get_history(reviewed, reviewed.add_item("SD-1"))) == {"revisions": []}


def test_history_refuses_a_node_of_another_project(reviewed):
    other_node = create_node(create_project(reviewed.author))

    assert get_history(reviewed, other_node).status_code == 404
