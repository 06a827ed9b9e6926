"""Applies any number of tree edits with a constant number of SQL statements."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import select

from plenum.bulk_sql import insert_rows, match_any_id, upsert_rows
from plenum.domain.units import allows_negative_design
from plenum.errors import ApiError
from plenum.extensions import db
from plenum.models import EquipmentNode, Project, ProjectTemplate, Step, Template, TemplateVersion
from plenum.projects.changes import publish_record_change
from plenum.projects.progress import refresh_node_progress
from plenum.projects.timestamps import allocate_timestamps
from plenum.sync.push_schemas import NodeAddition, NodeMove, NodePatch
from plenum.sync.tree_editor import NodeRow, TreeEdit, TreeEditor


def apply_tree_edits(project: Project, edits: Sequence[TreeEdit]) -> list[int | ApiError]:
    """Return, for each edit in order, the node's new server_rev or the reason for refusing it.

    The caller holds the project's row lock, and has checked the user's role and project.status.
    """
    if not edits:
        return []
    editor = load_tree_editor(project, edits)
    stored_node_ids = set(editor.nodes_by_id)
    stored_template_ids = set(editor.version_id_by_template_id)
    outcomes: list[int | ApiError] = []
    changed_nodes: dict[UUID, NodeRow] = {}
    for edit in edits:
        try:
            node = changed_nodes[edit.node_id] = editor.apply_edit(edit)
            outcomes.append(node.server_rev)
        except ApiError as error:
            outcomes.append(error)
    if changed_nodes:
        save_new_templates(project, editor.version_id_by_template_id, stored_template_ids)
        save_nodes(project, changed_nodes.values(), stored_node_ids)
        refresh_node_progress(project, changed_nodes.keys())
        publish_record_change(project)
    return outcomes


def load_tree_editor(project: Project, edits: Sequence[TreeEdit]) -> TreeEditor:
    added_ids = [edit.node_id for edit in edits if isinstance(edit.change, NodeAddition)]
    field_changes = [
        edit.change for edit in edits if isinstance(edit.change, NodeAddition | NodePatch)
    ]
    used_node_ids = db.session.scalars(
        select(EquipmentNode.id).where(match_any_id(EquipmentNode.id, added_ids))
    )
    current_versions = db.session.execute(
        select(ProjectTemplate.template_id, ProjectTemplate.template_version_id).where(
            ProjectTemplate.project_id == project.id
        )
    )
    needs_whole_tree = any(isinstance(edit.change, NodeAddition | NodeMove) for edit in edits)
    nodes = load_node_rows(project, None if needs_whole_tree else {edit.node_id for edit in edits})
    return TreeEditor(
        project_id=project.id,
        nodes_by_id={node.id: node for node in nodes},
        used_node_ids=set(used_node_ids),
        version_id_by_template_id=dict(current_versions.all()),
        template_id_by_version_id=load_named_versions(project, field_changes),
        non_negative_step_keys=load_non_negative_step_keys(project, field_changes),
    )


def load_node_rows(project: Project, node_ids: Collection[UUID] | None = None) -> list[NodeRow]:
    """Load the given nodes, or all of them. Deleted nodes are included."""
    query = select(EquipmentNode.__table__).where(EquipmentNode.project_id == project.id)
    if node_ids is not None:
        query = query.where(match_any_id(EquipmentNode.id, node_ids))
    return [NodeRow(**row) for row in db.session.execute(query).mappings().all()]


def load_named_versions(
    project: Project, changes: Sequence[NodeAddition | NodePatch]
) -> dict[UUID, UUID]:
    """Includes archived templates: an edit may have been queued before its template was."""
    version_ids = {change.template_version_id for change in changes if change.template_version_id}
    versions = db.session.execute(
        select(TemplateVersion.id, TemplateVersion.template_id)
        .join(TemplateVersion.template)
        .where(Template.org_id == project.org_id, match_any_id(TemplateVersion.id, version_ids))
    )
    return dict(versions.all())


def load_non_negative_step_keys(
    project: Project, changes: Sequence[NodeAddition | NodePatch]
) -> set[UUID]:
    """Of the keys that get a negative design value, return those whose unit forbids one."""
    step_keys = {
        step_key
        for change in changes
        for step_key, value in change.design_values.items()
        if value is not None and value < 0
    }
    if not step_keys:
        return set()
    steps = db.session.execute(
        select(Step.step_key, Step.input, Step.unit)
        .join(TemplateVersion)
        .join(TemplateVersion.template)
        .where(
            Template.org_id == project.org_id,
            match_any_id(Step.step_key, step_keys),
        )
    )
    return {step.step_key for step in steps if not allows_negative_design(step.input, step.unit)}


def save_new_templates(
    project: Project, version_id_by_template_id: dict[UUID, UUID], stored_template_ids: set[UUID]
) -> None:
    template_ids = version_id_by_template_id.keys() - stored_template_ids
    timestamps = allocate_timestamps(project, len(template_ids))
    rows = [
        {
            "project_id": project.id,
            "template_id": template_id,
            "template_version_id": version_id_by_template_id[template_id],
            "changed_at": timestamp,
        }
        for template_id, timestamp in zip(template_ids, timestamps, strict=True)
    ]
    insert_rows(ProjectTemplate, rows)


def save_nodes(project: Project, nodes: Collection[NodeRow], stored_node_ids: set[UUID]) -> None:
    for node, timestamp in zip(nodes, allocate_timestamps(project, len(nodes)), strict=True):
        node.changed_at = timestamp
    # A plain insert cannot replace a node that another project adds with the same id meanwhile.
    insert_rows(EquipmentNode, [node for node in nodes if node.id not in stored_node_ids])
    upsert_rows(EquipmentNode, [node for node in nodes if node.id in stored_node_ids])
