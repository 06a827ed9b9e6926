from types import SimpleNamespace

from plenum.domain.tree import build_tree, find_placement_violation, is_node_deleted
from tests.support.vectors import get_indexed_id, load_vectors, parametrize_vectors

PLACEMENT_VECTORS = load_vectors("tree_placement")


def build_node(index, parent_index=None, kind="equipment", sort=0, deleted=False):
    parent_id = get_indexed_id(parent_index)
    return SimpleNamespace(
        id=get_indexed_id(index), parent_id=parent_id, kind=kind, sort=sort, deleted=deleted
    )


def get_indexes(entries):
    return [entry.node.id.int for entry in entries]


def test_build_tree_lists_nodes_depth_first_by_sort():
    nodes = [build_node(1, sort=2), build_node(2, sort=1), build_node(3, parent_index=2)]
    assert get_indexes(build_tree(nodes)) == [2, 3, 1]


def test_build_tree_orders_equal_sorts_by_id():
    assert get_indexes(build_tree([build_node(2), build_node(1)])) == [1, 2]


def test_build_tree_omits_the_descendants_of_a_deleted_node():
    nodes = [build_node(1, deleted=True), build_node(2, parent_index=1), build_node(3)]
    assert get_indexes(build_tree(nodes)) == [3]


def test_build_tree_marks_implicit_deletion_when_include_deleted_is_true():
    nodes = [build_node(1, deleted=True), build_node(2, parent_index=1), build_node(3)]
    entries = build_tree(nodes, include_deleted=True)
    assert [entry.is_deleted for entry in entries] == [True, True, False]


def test_node_is_deleted_when_an_ancestor_is():
    nodes = [build_node(1, deleted=True), build_node(2, parent_index=1)]
    assert is_node_deleted({node.id: node for node in nodes}, nodes[1].id)


@parametrize_vectors(PLACEMENT_VECTORS["cases"])
def test_find_placement_violation_matches_vector(vector):
    nodes = [build_node(index, **node) for index, node in enumerate(PLACEMENT_VECTORS["nodes"])]
    violation = find_placement_violation(
        {node.id: node for node in nodes},
        get_indexed_id(vector["node_index"]),
        vector["kind"],
        get_indexed_id(vector["parent_index"]),
    )
    assert violation == vector["violation"]
