from uuid import uuid4

from plenum.domain.enums import StepInput
from plenum.review.service import MAX_PAGE_ITEM_COUNT, MAX_PAGE_STEP_COUNT
from tests.support.factories import build_step
from tests.support.review import ReviewedProject
from tests.support.statements import count_statements
from tests.support.sync import build_response_item, push_accepted_items


def test_empty_project_has_one_empty_page(reviewed):
    page = reviewed.get_page()

    assert (page["items"], page["next_cursor"]) == ([], None)


def test_items_are_in_tree_order(reviewed):
    system = reviewed.add_node(name="AHU-1")
    reviewed.add_item("VAV-2", system, sort=2)
    first_box = reviewed.add_item("VAV-1", system, sort=1)
    reviewed.add_item("SD-1", first_box, sort=3)

    assert reviewed.list_tags() == ["VAV-1", "SD-1", "VAV-2"]


def test_group_title_lists_the_systems_above_the_item(reviewed):
    level = reviewed.add_node(name="Level 2")
    system = reviewed.add_node(level, kind="system", name="Supply air", tag="AHU-1")
    reviewed.add_item("SD-1", system)

    [item] = reviewed.get_page()["items"]

    assert item["group"] == {"node_id": str(system.id), "title": "Level 2 › AHU-1 · Supply air"}


def test_item_outside_any_system_has_no_group(reviewed):
    reviewed.add_item("EF-1")

    assert reviewed.get_page()["items"][0]["group"] is None


def test_item_names_its_parent_only_if_that_is_equipment(reviewed):
    box = reviewed.add_item("VAV-1", reviewed.add_node(name="AHU-1"))
    reviewed.add_item("SD-1", box)

    assert [item["parent_label"] for item in reviewed.get_page()["items"]] == [None, "VAV-1"]


def test_counts_cover_the_project_whatever_the_filter(reviewed):
    passed, at_limit, flagged, skipped, _ = reviewed.add_items(5)
    reviewed.save_response(passed, value_num=500, deficiency_status="corrected")
    reviewed.save_response(at_limit, value_num=450)
    reviewed.save_response(flagged, value_num=449, deficiency_status="open")
    reviewed.save_response(skipped, na=True, na_reason="Not installed")

    assert reviewed.get_page(filter="incomplete")["counts"] == {
        "item_count": 5,
        "incomplete_item_count": 1,
        "passed_count": 2,
        "flagged_count": 1,
        "na_count": 1,
        "open_deficiency_count": 1,
        "corrected_deficiency_count": 1,
        "late_count": 0,
        "deleted_subtree_count": 0,
        "deleted_response_count": 0,
    }


def test_out_of_tolerance_filter_omits_a_reading_at_the_limit(reviewed):
    at_limit, flagged = reviewed.add_items(2)
    reviewed.save_response(at_limit, value_num=450)
    reviewed.save_response(flagged, value_num=449)

    assert reviewed.list_tags(filter="out_of_tolerance") == ["SD-1"]


def test_out_of_tolerance_filter_omits_the_other_steps_of_an_item(author, technician):
    steps = [build_step(label="Maximum"), build_step(label="Minimum")]
    reviewed = ReviewedProject.create(author, technician, steps)
    box = reviewed.add_item("VAV-1")
    reviewed.save_response(box, 0, value_num=500)
    reviewed.save_response(box, 1, value_num=300)

    [reading] = reviewed.list_readings(filter="out_of_tolerance")

    assert reading["step"]["label"] == "Minimum"


def test_incomplete_filter_lists_the_missing_required_steps(author, technician):
    steps = [build_step(), build_step(label="Minimum"), build_step(required=False)]
    reviewed = ReviewedProject.create(author, technician, steps)
    reviewed.save_response(reviewed.add_item("VAV-1"), 0, value_num=500)

    [reading] = reviewed.list_readings(filter="incomplete")

    assert (reading["step"]["label"], reading["is_missing"]) == ("Minimum", True)


def test_incomplete_filter_lists_every_step_if_none_is_required(author, technician):
    steps = [build_step(required=False), build_step(input=StepInput.TEXT, required=False)]
    reviewed = ReviewedProject.create(author, technician, steps)
    reviewed.add_item("VAV-1")

    assert len(reviewed.list_readings(filter="incomplete")) == 2


def test_deficiency_filters_separate_open_from_corrected(reviewed):
    first, second, _ = reviewed.add_items(3)
    reviewed.save_response(first, deficiency_status="corrected", deficiency_description="Kinked")
    reviewed.save_response(second, deficiency_status="open", deficiency_description="Stuck")

    assert reviewed.list_tags(filter="corrected_deficiencies") == ["SD-0"]
    assert reviewed.list_tags(filter="open_deficiencies") == ["SD-1"]


def test_next_cursor_continues_after_a_full_page(reviewed):
    reviewed.add_items(MAX_PAGE_ITEM_COUNT + 1)

    second_page = reviewed.get_page(cursor=reviewed.get_page()["next_cursor"])

    assert [item["tag"] for item in second_page["items"]] == [f"SD-{MAX_PAGE_ITEM_COUNT}"]
    assert second_page["next_cursor"] is None


def test_page_ends_with_the_item_that_reaches_the_step_limit(author, technician):
    steps = [build_step() for _ in range(MAX_PAGE_STEP_COUNT // 2)]
    reviewed = ReviewedProject.create(author, technician, steps)
    reviewed.add_items(3)

    assert reviewed.list_tags() == ["SD-0", "SD-1"]


def test_cursor_stays_valid_when_its_node_is_deleted(reviewed):
    first, _ = reviewed.add_items(2)
    reviewed.delete_node(first)

    assert reviewed.list_tags(cursor=first.id) == ["SD-1"]


def test_unknown_cursor_is_refused(reviewed):
    assert reviewed.get("review", cursor=uuid4()).status_code == 422


def test_unknown_filter_is_refused(reviewed):
    assert reviewed.get("review", filter="everything").status_code == 422


def count_page_statements(author, technician, item_count):
    reviewed = ReviewedProject.create(author, technician)
    step = reviewed.version.steps[0]
    responses = [
        build_response_item(node, step, value_num=100, photo_ids=[uuid4()])
        for node in reviewed.add_items(item_count)
    ]
    push_accepted_items(technician, *responses)
    return count_statements(lambda: reviewed.get_page(filter="out_of_tolerance"))


def test_statement_count_does_not_grow_with_the_item_count(author, technician):
    small_count = count_page_statements(author, technician, 2)

    assert count_page_statements(author, technician, 120) == small_count
