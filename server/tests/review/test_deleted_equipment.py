import pytest

from plenum.domain.enums import ProjectStatus
from plenum.domain.limits import MAX_TREE_DEPTH
from plenum.projects import tree_checks
from tests.support.factories import create_node, create_project
from tests.support.sync import SyncClient, build_move_item, push_accepted_items


@pytest.fixture
def system(reviewed):
    """A deleted system, whose outlet a technician recorded afterwards."""
    system = reviewed.add_node(name="AHU-1")
    outlet = reviewed.add_item("SD-1", system)
    reviewed.add_item("SD-2", system)
    reviewed.delete_node(system)
    reviewed.save_response(outlet, value_num=100)
    return system


def restore_node(reviewed, node):
    return reviewed.post(f"nodes/{node.id}/restore")


def test_scenario_5_readings_of_deleted_equipment_are_listed_separately(reviewed, system):
    _, item = reviewed.get_page(filter="deleted")["items"]

    assert item["group"] == {"node_id": str(system.id), "title": "AHU-1"}
    assert item["readings"][0]["response"]["value_num"] == 100


@pytest.mark.usefixtures("system")
@pytest.mark.parametrize("review_filter", ["all", "out_of_tolerance", "incomplete"])
def test_deleted_equipment_is_absent_from_other_filters(reviewed, review_filter):
    assert reviewed.list_tags(filter=review_filter) == []


@pytest.mark.usefixtures("system")
def test_deleted_equipment_counts_only_as_deleted(reviewed):
    counts = reviewed.get_page()["counts"]

    assert {name: count for name, count in counts.items() if count} == {
        "deleted_subtree_count": 1,
        "deleted_response_count": 1,
    }


def test_deleted_subtree_without_responses_is_listed_by_its_root(reviewed):
    system = reviewed.add_node(name="AHU-1")
    reviewed.add_item("SD-1", system)
    reviewed.delete_node(system)

    [item] = reviewed.get_page(filter="deleted")["items"]

    assert (item["node_id"], item["readings"]) == (str(system.id), [])


def test_restore_brings_back_the_subtree_with_its_readings(reviewed, system):
    restore_node(reviewed, system)

    assert reviewed.list_tags() == ["SD-1", "SD-2"]
    assert reviewed.list_tags(filter="out_of_tolerance") == ["SD-1"]


def test_restore_reaches_devices_by_pull(reviewed, system):
    device = SyncClient(reviewed.technician)
    cursor = device.download_bundle(reviewed.project)["cursor"]
    deleted_rev = system.server_rev
    restore_node(reviewed, system)

    [node] = device.pull_page(reviewed.project, cursor)["nodes"]

    assert (node["deleted"], node["server_rev"]) == (False, deleted_rev + 1)


def test_restore_increments_the_project_version_once_when_repeated(reviewed, system):
    version = reviewed.project.version

    statuses = [restore_node(reviewed, system).status_code for _ in range(2)]

    assert (statuses, reviewed.project.version) == ([204, 204], version + 1)


def test_descendant_that_was_deleted_on_its_own_stays_deleted(reviewed):
    system = reviewed.add_node(name="AHU-1")
    outlet = reviewed.add_item("SD-1", system)
    reviewed.save_response(outlet, value_num=500)
    reviewed.delete_node(outlet)
    reviewed.delete_node(system)

    restore_node(reviewed, system)

    assert reviewed.get_page(filter="deleted")["items"][0]["group"]["node_id"] == str(outlet.id)


def test_restore_is_refused_under_a_deleted_ancestor(reviewed, system):
    outlet = reviewed.add_item("SD-3", system)

    assert restore_node(reviewed, outlet).json["error"]["code"] == "invalid_parent"


def test_restore_may_reach_the_node_limit(reviewed, system, monkeypatch):
    monkeypatch.setattr(tree_checks, "MAX_NODES_PER_PROJECT", 3)

    assert restore_node(reviewed, system).status_code == 204


def test_restore_is_refused_past_the_node_limit(reviewed, system, monkeypatch):
    monkeypatch.setattr(tree_checks, "MAX_NODES_PER_PROJECT", 2)

    response = restore_node(reviewed, system)

    assert response.json["error"]["code"] == "node_limit_exceeded"
    assert system.deleted


def test_restore_is_refused_if_the_parent_has_moved_to_the_depth_limit(reviewed):
    system = reviewed.add_node(name="AHU-1")
    outlet = reviewed.add_item("SD-1", system)
    reviewed.delete_node(outlet)
    parent = None
    for _ in range(MAX_TREE_DEPTH - 1):
        parent = reviewed.add_node(parent, kind="system")
    push_accepted_items(reviewed.author, build_move_item(system, parent.id))

    assert restore_node(reviewed, outlet).json["error"]["details"] == {"reason": "too_deep"}


def test_restore_is_refused_in_a_complete_project(reviewed, system):
    reviewed.project.status = ProjectStatus.COMPLETE

    assert restore_node(reviewed, system).json["error"]["code"] == "project_complete"


def test_restore_refuses_a_node_of_another_project(reviewed):
    other_node = create_node(create_project(reviewed.author), deleted=True)

    assert restore_node(reviewed, other_node).status_code == 404
