"""The two forms of a plan: the preview that the author reads, and the edits that apply it."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import replace
from decimal import Decimal
from uuid import UUID

from plenum.domain.enums import NodeKind
from plenum.domain.units import is_summable
from plenum.schedule_imports.mapping import DesignTarget
from plenum.schedule_imports.planner import PlannedGroup, SchedulePlanner, get_label
from plenum.schedule_imports.records import ScheduleRecord
from plenum.schedule_imports.schemas import (
    DesignValueChange,
    ScheduleAction,
    ScheduleCounts,
    SchedulePreviewGroup,
    SchedulePreviewItem,
)
from plenum.sync.push_schemas import NodeAddition, NodePatch
from plenum.sync.tree_editor import NodeRow, TreeEdit

ADDED_FIELDS = ("parent_id", "kind", "name", "tag", "sort", "template_id", "design_values")


def build_tree_edits(planner: SchedulePlanner, version_id: UUID | None) -> list[TreeEdit]:
    edits = []
    for node in planner.nodes_by_id.values():
        stored_node = planner.stored_nodes.get(node.id)
        if stored_node is None:
            fields = {name: getattr(node, name) for name in ADDED_FIELDS}
            addition = NodeAddition(action="add", template_version_id=version_id, **fields)
            edits.append(TreeEdit(node.id, addition))
        elif node != stored_node:
            edits.append(TreeEdit(node.id, build_patch(stored_node, node, version_id)))
    return edits


def build_patch(stored_node: NodeRow, node: NodeRow, version_id: UUID | None) -> NodePatch:
    # A node can hold more values than one patch may carry, because old keys are kept.
    design_values = dict(node.design_values.items() - stored_node.design_values.items())
    return NodePatch(
        action="patch",
        name=node.name,
        sort=node.sort,
        template_id=node.template_id,
        template_version_id=version_id,
        design_values=design_values,
    )


def describe_group(
    planner: SchedulePlanner, group: PlannedGroup, targets: Sequence[DesignTarget]
) -> SchedulePreviewGroup:
    summable_keys = {target.key for target in targets if is_summable(target.unit)}
    totals: dict[str, Decimal] = {}
    for record, _ in group.items:
        for key in summable_keys & record.design_values.keys():
            totals[key] = totals.get(key, 0) + record.design_values[key]
    parent = group.parent
    return SchedulePreviewGroup(
        parent_label=get_label(parent) if parent else "",
        is_new_system=parent is not None
        and parent.kind == NodeKind.SYSTEM
        and parent.id not in planner.stored_nodes,
        totals=dict(sorted(totals.items())),
        items=[
            describe_item(record, planner.stored_nodes.get(node.id), node)
            for record, node in group.items
        ],
    )


def describe_item(
    record: ScheduleRecord, stored_node: NodeRow | None, node: NodeRow
) -> SchedulePreviewItem:
    previous_values = stored_node.design_values if stored_node else {}
    if stored_node is None:
        action = ScheduleAction.ADD
    elif replace(node, sort=stored_node.sort) == stored_node:
        action = ScheduleAction.KEEP
    else:
        action = ScheduleAction.CHANGE
    return SchedulePreviewItem(
        row_number=record.row_number,
        action=action,
        tag=record.tag,
        name=node.name,
        previous_name=stored_node.name if stored_node and stored_node.name != node.name else None,
        attaches_template=stored_node is not None and stored_node.template_id != node.template_id,
        design_values=[
            DesignValueChange(step_key=key, previous_value=previous_values.get(key), value=value)
            for key, value in record.design_values.items()
        ],
    )


def count_changes(groups: Sequence[SchedulePreviewGroup]) -> ScheduleCounts:
    counts = Counter(item.action for group in groups for item in group.items)
    return ScheduleCounts(
        added_count=counts[ScheduleAction.ADD],
        changed_count=counts[ScheduleAction.CHANGE],
        unchanged_count=counts[ScheduleAction.KEEP],
        new_system_count=sum(group.is_new_system for group in groups),
    )
