import json
from io import BytesIO

import pytest
from sqlalchemy import select

from plenum.domain.tree import build_tree
from plenum.extensions import db
from plenum.models import EquipmentNode
from tests.support.clients import create_client
from tests.support.factories import build_step, create_project, create_template_version
from tests.support.schedules import encode_lines


class ScheduleImporter:
    """Sends rows under the header "Parent,Tag,Airflow" to one project."""

    def __init__(self, author, project, version):
        self.client = create_client(author)
        self.project = project
        self.version = version

    def post_form(self, resource, rows, options, **fields):
        form = {
            "file": (BytesIO(encode_lines("Parent,Tag,Airflow", *rows)), "schedule.csv"),
            "options": json.dumps({"template_id": str(self.version.template_id)} | options),
        }
        return self.client.post(f"/projects/{self.project.id}/{resource}", data=form | fields)

    def preview_rows(self, *rows, **options):
        return self.post_form("schedule-previews", rows, options).json

    def import_rows(self, *rows, **options):
        plan_digest = self.preview_rows(*rows, **options)["plan_digest"]
        return self.post_form("schedule-imports", rows, options, plan_digest=plan_digest)

    def list_entries(self):
        query = select(EquipmentNode).where(EquipmentNode.project_id == self.project.id)
        return build_tree(db.session.scalars(query))

    def list_outline(self):
        """Return each tag in display order, indented by depth."""
        return [" " * (entry.depth - 1) + entry.node.tag for entry in self.list_entries()]


@pytest.fixture
def version(organisation):
    step = build_step(design_source="per_equipment", design_fixed=None)
    return create_template_version(organisation, [step])


@pytest.fixture
def project(author):
    return create_project(author)


@pytest.fixture
def importer(author, project, version):
    return ScheduleImporter(author, project, version)
