"""The number of SQL statements does not depend on the number of records."""

from uuid import uuid4

import pytest

from plenum.models import EquipmentNode
from tests.support.factories import create_project
from tests.support.statements import count_statements
from tests.support.sync import (
    SyncClient,
    build_add_item,
    build_delete_item,
    build_move_item,
    build_patch_item,
    build_response_item,
    push_accepted_items,
)


class Workload:
    """A project with node_count answered nodes. Each prepare method returns the call to count."""

    def __init__(self, author, version, node_count):
        self.device = SyncClient(author)
        self.version = version
        self.project = create_project(author)
        self.cursor = self.device.download_bundle(self.project)["cursor"]
        items = self.build_add_items(node_count)
        self.nodes = [
            EquipmentNode(id=item["entity_id"], project_id=self.project.id) for item in items
        ]
        push_accepted_items(author, *items, *self.build_response_items(value_num=400))

    def build_add_items(self, count):
        return [
            build_add_item(self.project, version=self.version, kind="equipment")
            for _ in range(count)
        ]

    def build_response_items(self, **payload):
        return [build_response_item(node, self.version.steps[0], **payload) for node in self.nodes]

    def prepare_response_push(self):
        items = self.build_response_items(base_rev=1, deficiency_status="open")
        for item in items:
            item["payload"]["photo_ids"] = [uuid4()]
        return lambda: self.device.push_items(*items)

    def prepare_conflicting_push(self):
        items = self.build_response_items(value_num=480)
        return lambda: self.device.push_items(*items)

    def prepare_tree_push(self):
        items = self.build_add_items(len(self.nodes))
        for node in self.nodes:
            items += [
                build_patch_item(node, template_id=None),
                build_move_item(node, items[0]["entity_id"]),
                build_delete_item(node),
            ]
        return lambda: self.device.push_items(*items)

    def prepare_bundle(self):
        return lambda: self.device.download_bundle(self.project)

    def prepare_pull(self):
        return lambda: self.device.pull_page(self.project, self.cursor)

    def prepare_project_list(self):
        return lambda: self.device.http.get("/projects")


@pytest.mark.parametrize(
    "prepare_call",
    [
        Workload.prepare_response_push,
        Workload.prepare_conflicting_push,
        Workload.prepare_tree_push,
        Workload.prepare_bundle,
        Workload.prepare_pull,
        Workload.prepare_project_list,
    ],
)
def test_statement_count_is_constant(author, version, prepare_call):
    small_count, large_count = (
        count_statements(prepare_call(Workload(author, version, node_count)))
        for node_count in (2, 100)
    )

    assert small_count == large_count
