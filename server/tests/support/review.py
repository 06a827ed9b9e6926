"""Builds a project through the sync protocol, and reads it as Review does."""

from dataclasses import dataclass
from itertools import count

from plenum.extensions import db
from plenum.models import EquipmentNode, Project, TemplateVersion, User
from tests.support.clients import create_client
from tests.support.factories import create_project, create_template_version
from tests.support.sync import (
    build_add_item,
    build_delete_item,
    build_submit_item,
    get_json,
    push_accepted_items,
    push_response,
)

SORT_VALUES = count()


@dataclass
class ReviewedProject:
    author: User
    technician: User
    project: Project
    version: TemplateVersion

    @classmethod
    def create(cls, author, technician, steps=None, **columns):
        """By default, the template has one required airflow of 500 CFM ±10%."""
        version = create_template_version(author.organisation, steps)
        return cls(author, technician, create_project(author, [technician], **columns), version)

    @property
    def url(self):
        return f"/projects/{self.project.id}"

    def add_node(self, parent=None, version=None, **payload):
        payload = {"sort": next(SORT_VALUES)} | payload
        item = build_add_item(self.project, parent.id if parent else None, version, **payload)
        push_accepted_items(self.author, item)
        return db.session.get(EquipmentNode, item["entity_id"])

    def add_item(self, tag, parent=None, **payload):
        payload = {"kind": "equipment", "name": "Diffuser", "version": self.version} | payload
        return self.add_node(parent, tag=tag, **payload)

    def add_items(self, item_count, parent=None):
        """Add items tagged SD-0, SD-1 and so on in one push, and return them."""
        parent_id = parent.id if parent else None
        items = [
            build_add_item(
                self.project, parent_id, self.version, kind="equipment", tag=f"SD-{i}", sort=i
            )
            for i in range(item_count)
        ]
        push_accepted_items(self.author, *items)
        return [db.session.get(EquipmentNode, item["entity_id"]) for item in items]

    def delete_node(self, node):
        push_accepted_items(self.author, build_delete_item(node))

    def save_response(self, node, step_index=0, **payload):
        return push_response(self.technician, node, self.version.steps[step_index], **payload)

    def submit(self):
        push_accepted_items(self.technician, build_submit_item(self.project, [self.version]))

    def update_template(self, steps):
        """Move the project to version 2. self.version stays the one that the technician holds."""
        template = self.version.template
        version = create_template_version(self.author.organisation, steps, template, number=2)
        response = create_client(self.author).post(
            f"/templates/{template.id}/project-updates",
            json={"version_id": version.id, "project_ids": [self.project.id]},
        )
        assert response.status_code < 300, response.text
        return version

    def post(self, path, **body):
        return create_client(self.author).post(f"{self.url}/{path}", json=body)

    def get(self, path, **query):
        return create_client(self.author).get(f"{self.url}/{path}", query_string=query)

    def get_page(self, **query):
        return get_json(self.get("review", **query))

    def list_tags(self, **query):
        return [item["tag"] for item in self.get_page(**query)["items"]]

    def list_readings(self, **query):
        return [reading for item in self.get_page(**query)["items"] for reading in item["readings"]]

    def request_report(self, report_format="pdf", **body):
        """Return the report's state after its task, which runs during the request."""
        response = self.post("reports", format=report_format, **body)
        assert response.status_code == 202, response.text
        return get_json(self.get(f"reports/{response.json['id']}"))

    def download_report(self, report_format, **body):
        report = self.request_report(report_format, **body)
        with self.get(f"reports/{report['id']}/file") as response:
            assert response.status_code == 200, response.text
            return response.data
