from uuid import uuid4

import pytest

from plenum.domain.limits import MAX_TREE_DEPTH
from plenum.models import EquipmentNode, NodeProgress, ProjectTemplate
from plenum.projects import tree_checks
from tests.support.factories import build_step, create_node, create_template_version
from tests.support.sync import (
    build_add_item,
    build_delete_item,
    build_move_item,
    build_patch_item,
    build_response_item,
    get_error_code,
    push_accepted_items,
    push_response,
)


@pytest.fixture
def full_project(monkeypatch, project, node):
    """A project at the node limit: system and node."""
    monkeypatch.setattr(tree_checks, "MAX_NODES_PER_PROJECT", 2)
    return project


def list_statuses(results):
    return [result["status"] for result in results]


def test_add_stores_the_node(session, author, project, system, version, step):
    design_values = {str(step.step_key): 320.5}
    item = build_add_item(project, system.id, version, tag="VAV-1", design_values=design_values)

    push_accepted_items(author, item)

    node = session.get(EquipmentNode, item["entity_id"])
    assert (node.parent_id, node.tag, node.template_id, node.design_values, node.server_rev) == (
        system.id,
        "VAV-1",
        version.template_id,
        design_values,
        1,
    )


def test_batch_may_add_a_node_and_then_answer_it(author_device, project, version, step):
    add_system = build_add_item(project)
    add_node = build_add_item(project, add_system["entity_id"], version)
    node = EquipmentNode(id=add_node["entity_id"], project_id=project.id)

    results = author_device.push_items(
        add_system, add_node, build_response_item(node, step, value_num=450)
    )

    assert list_statuses(results) == ["ok"] * 3


def test_patch_keeps_the_fields_that_it_omits(author, version, node):
    push_accepted_items(author, build_patch_item(node, name="Renamed"))

    assert (node.name, node.tag, node.template_id) == ("Renamed", "SD-1", version.template_id)


def test_later_patch_of_a_field_wins(author, node):
    push_accepted_items(author, build_patch_item(node, sort=5), build_patch_item(node, sort=3))

    assert node.sort == 3


def test_scenario_24_design_values_from_two_devices_are_both_kept(author, node):
    first_values, second_values = {str(uuid4()): 400}, {str(uuid4()): 1.5}

    push_accepted_items(author, build_patch_item(node, design_values=first_values))
    push_accepted_items(author, build_patch_item(node, design_values=second_values))

    assert node.design_values == first_values | second_values


def test_null_removes_a_design_value(author, node, step):
    node.design_values = {str(step.step_key): 400}

    push_accepted_items(author, build_patch_item(node, design_values={str(step.step_key): None}))

    assert node.design_values == {}


@pytest.mark.parametrize(("unit", "expected_status"), [("CFM", "error"), ("in. w.g.", "ok")])
def test_only_a_pressure_has_a_negative_design_value(
    organisation, author_device, project, system, unit, expected_status
):
    step = build_step(unit=unit, design_source="per_equipment")
    version = create_template_version(organisation, [step])
    item = build_add_item(project, system.id, version, design_values={str(step.step_key): -0.5})

    assert author_device.push_item(item)["status"] == expected_status


def test_design_value_refreshes_progress(session, organisation, author, project, system):
    step = build_step(design_source="per_equipment")
    node = create_node(project, system, create_template_version(organisation, [step]))
    push_response(author, node, step, value_num=450)

    push_accepted_items(author, build_patch_item(node, design_values={str(step.step_key): 900}))

    assert session.get(NodeProgress, node.id).flagged_count == 1


def test_detaching_the_template_removes_progress(session, author, node):
    push_accepted_items(author, build_patch_item(node, template_id=None))

    assert (node.template_id, session.get(NodeProgress, node.id)) == (None, None)


def test_attach_keeps_the_version_that_the_project_has(
    session, organisation, author, project, version, node
):
    next_version = create_template_version(organisation, template=version.template, number=2)

    push_accepted_items(author, build_add_item(project, node.id, next_version))

    stored = session.get(ProjectTemplate, (project.id, version.template_id))
    assert stored.template_version_id == version.id


def test_archived_template_can_still_be_attached(author_device, project, system, version):
    version.template.archived = True

    assert author_device.push_item(build_add_item(project, system.id, version))["status"] == "ok"


def test_system_cannot_have_a_template(author_device, project, version):
    result = author_device.push_item(build_add_item(project, version=version))

    assert result["error"]["details"] == {"field": "template_id"}


def test_patch_does_not_undo_a_deletion(author, node):
    push_accepted_items(author, build_delete_item(node), build_patch_item(node, name="Renamed"))

    assert (node.name, node.deleted) == ("Renamed", True)


def test_move_changes_parent_and_sort(author, project, node):
    other_system = create_node(project)

    push_accepted_items(author, build_move_item(node, other_system.id, sort=7))

    assert (node.parent_id, node.sort, node.deleted) == (other_system.id, 7, False)


def test_move_out_of_a_deleted_subtree_stays_deleted(author, system, node):
    push_accepted_items(author, build_delete_item(system), build_move_item(node, None))

    assert (node.parent_id, node.deleted) == (None, True)


def test_second_of_two_opposite_moves_is_refused(author_device, project, system):
    other_system = create_node(project)
    author_device.push_item(build_move_item(system, other_system.id))

    result = author_device.push_item(build_move_item(other_system, system.id))

    assert result["error"]["details"] == {"reason": "cycle"}


def test_system_cannot_hold_a_point(author_device, project, system):
    result = author_device.push_item(build_add_item(project, system.id, kind="point"))

    assert result["error"]["details"] == {"reason": "kind_not_allowed"}


def test_add_below_the_depth_limit_is_refused(author_device, project):
    items = [build_add_item(project)]
    for _ in range(MAX_TREE_DEPTH):
        items.append(build_add_item(project, items[-1]["entity_id"]))

    assert list_statuses(author_device.push_items(*items)) == ["ok"] * MAX_TREE_DEPTH + ["error"]


def test_add_over_the_node_limit_is_refused(author_device, full_project):
    result = author_device.push_item(build_add_item(full_project))

    assert get_error_code(result) == "node_limit_exceeded"


def test_deleted_subtree_does_not_count_toward_the_limit(author_device, full_project, system):
    first_add, *later_adds = [build_add_item(full_project) for _ in range(4)]

    results = author_device.push_items(first_add, build_delete_item(system), *later_adds)

    assert list_statuses(results) == ["error", "ok", "ok", "ok", "error"]


def test_edit_of_a_complete_project_is_refused(author_device, project, node):
    project.status = "complete"

    result = author_device.push_item(build_patch_item(node, name="Renamed"))

    assert get_error_code(result) == "project_complete"


def test_edit_increments_the_project_version(author, project, node):
    previous_version = project.version

    push_accepted_items(author, build_patch_item(node, name="Renamed"))

    assert project.version == previous_version + 1
