"""One organisation's records, each created when a sample request first needs it."""

from functools import cached_property
from uuid import uuid4

from tests.support.clients import create_client
from tests.support.factories import (
    build_step,
    create_node,
    create_organisation,
    create_project,
    create_template_version,
    create_user,
)
from tests.support.sync import SyncClient, push_response

# Shared, so that requests for two sets of records have the same keys.
STEP_KEY = uuid4()


class SampleRecords:
    def __init__(self, project_status):
        self.organisation = create_organisation()
        self.author = create_user(self.organisation, role="author")
        self.technician = create_user(self.organisation)
        self.project = create_project(self.author, [self.technician], status=project_status)
        self.step = build_step(step_key=STEP_KEY, design_source="per_equipment", design_fixed=None)
        self.version = create_template_version(self.organisation, [self.step])
        self.node = create_node(self.project, version=self.version, kind="equipment")

    @property
    def project_id(self):
        return self.project.id

    @property
    def template_id(self):
        return self.version.template_id

    @property
    def member_id(self):
        return self.technician.id

    @property
    def node_id(self):
        return self.node.id

    @property
    def step_key(self):
        return push_response(self.author, self.node, self.step, value_num=450).step_key

    @cached_property
    def device_id(self):
        return uuid4()

    @cached_property
    def awaited_photo_id(self):
        return push_response(self.author, self.node, self.step, photo_ids=[uuid4()]).photo_ids[0]

    @cached_property
    def photo_id(self):
        SyncClient(self.author).upload_photo(self.awaited_photo_id)
        return self.awaited_photo_id

    @cached_property
    def report_id(self):
        path = f"/projects/{self.project_id}/reports"
        return create_client(self.author).post(path, json={"format": "xlsx"}).json["id"]
