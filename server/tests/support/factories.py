"""Builders that commit rows directly. Keyword arguments override column values."""

from uuid import uuid4

from plenum.domain.enums import DesignSource, NodeKind, Role, StepInput, WorkType
from plenum.extensions import db
from plenum.models import (
    Assignment,
    EquipmentNode,
    Organisation,
    Project,
    ProjectTemplate,
    Step,
    Template,
    TemplateVersion,
    User,
)
from plenum.projects.timestamps import allocate_timestamps


def save_row(row):
    db.session.add(row)
    db.session.commit()
    return row


def create_organisation(name="Northline Air Balance"):
    return save_row(Organisation(name=name))


def create_user(organisation, **columns):
    defaults = {
        "email": f"{uuid4().hex}@example.com",
        "display_name": "Alex Kim",
        "role": Role.TECHNICIAN,
    }
    return save_row(User(org_id=organisation.id, **defaults | columns))


def build_step(**columns):
    """Return an unsaved step; by default a required airflow with a design of 500 CFM ±10%."""
    defaults = {
        "step_key": uuid4(),
        "label": "Airflow",
        "input": StepInput.NUMBER,
        "required": True,
    }
    if columns.get("input", StepInput.NUMBER) == StepInput.NUMBER:
        defaults |= {
            "unit": "CFM",
            "design_source": DesignSource.FIXED,
            "design_fixed": 500,
            "tolerance_pct": 10,
        }
    return Step(**defaults | columns)


def create_template_version(organisation, steps=None, template=None, number=1, name="Air outlet"):
    template = template or Template(org_id=organisation.id, name=name, work_type=WorkType.TAB)
    steps = steps or [build_step()]
    for index, step in enumerate(steps):
        step.sort = index
    return save_row(TemplateVersion(template=template, number=number, steps=steps))


def create_project(author, assignees=(), **columns):
    defaults = {
        "name": "Harbor Point Offices",
        "site": "220 Quay Street",
        "work_type": WorkType.TAB,
        "status": "assigned" if assignees else "draft",
    }
    project = save_row(Project(org_id=author.org_id, created_by=author.id, **defaults | columns))
    for user in assignees:
        save_row(Assignment(project_id=project.id, user_id=user.id))
    return project


def create_node(project, parent=None, version=None, **columns):
    """Create a system, or equipment if parent is given. version attaches its template."""
    template_timestamp, node_timestamp = allocate_timestamps(project, 2)
    if version and not db.session.get(ProjectTemplate, (project.id, version.template_id)):
        db.session.add(
            ProjectTemplate(
                project_id=project.id,
                template_id=version.template_id,
                template_version_id=version.id,
                changed_at=template_timestamp,
            )
        )
    defaults = {
        "parent_id": parent.id if parent else None,
        "kind": NodeKind.EQUIPMENT if parent else NodeKind.SYSTEM,
        "name": "Supply diffuser" if parent else "AHU-1 supply air",
        "tag": "SD-1" if parent else "",
        "sort": 0,
        "template_id": version.template_id if version else None,
    }
    return save_row(
        EquipmentNode(project_id=project.id, changed_at=node_timestamp, **defaults | columns)
    )
