"""Places a schedule's records in a copy of the project's tree."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from contextlib import suppress
from dataclasses import dataclass, field, replace
from graphlib import CycleError, TopologicalSorter
from uuid import UUID, uuid4

from plenum.domain.enums import NodeKind
from plenum.domain.limits import MAX_NODES_PER_PROJECT, MAX_TREE_DEPTH
from plenum.domain.tree import get_allowed_child_kinds, get_path
from plenum.schedule_imports.records import ScheduleRecord, get_natural_key
from plenum.schedule_imports.schemas import ScheduleNotice
from plenum.schedule_imports.sheets import quote_text
from plenum.sync.tree_editor import NodeRow


class PlacementError(Exception):
    """The app shows the message to the author, beside the row's number."""


@dataclass
class PlannedGroup:
    parent: NodeRow | None
    items: list[tuple[ScheduleRecord, NodeRow]] = field(default_factory=list)


def get_label(node: NodeRow) -> str:
    """A system that an author added by hand often has its tag as its name."""
    return node.tag or node.name


def compute_match_key(tag: str) -> str:
    return " ".join(tag.casefold().split())


class SchedulePlanner:
    """After place_records, nodes_by_id is the tree as the import would leave it."""

    def __init__(
        self,
        project_id: UUID,
        live_nodes: Iterable[NodeRow],
        kind: NodeKind,
        template_id: UUID | None,
    ) -> None:
        """live_nodes must be in display order."""
        self.project_id = project_id
        self.kind = kind
        self.template_id = template_id
        self.stored_nodes = {node.id: node for node in live_nodes}
        # A parent precedes its children.
        self.nodes_by_id: dict[UUID, NodeRow] = {}
        self.nodes_by_key: defaultdict[str, list[NodeRow]] = defaultdict(list)
        self.children_by_key: defaultdict[tuple[UUID | None, str], list[NodeRow]] = defaultdict(
            list
        )
        self.groups: list[PlannedGroup] = []
        self.problems: list[ScheduleNotice] = []
        for node in self.stored_nodes.values():
            self.index_node(replace(node))

    def index_node(self, node: NodeRow) -> NodeRow:
        key = compute_match_key(get_label(node))
        self.nodes_by_id[node.id] = node
        self.nodes_by_key[key].append(node)
        self.children_by_key[node.parent_id, key].append(node)
        return node

    def add_problem(self, row_number: int | None, message: str) -> None:
        self.problems.append(ScheduleNotice(row_number=row_number, message=message))

    def place_records(self, records: Sequence[ScheduleRecord]) -> None:
        records_by_parent: defaultdict[str, list[ScheduleRecord]] = defaultdict(list)
        for record in records:
            records_by_parent[compute_match_key(record.parent)].append(record)
        for parent_key in order_parent_keys(records_by_parent):
            self.place_group(records_by_parent.pop(parent_key))
        for record, *_ in records_by_parent.values():
            message = f"The parents of {quote_text(record.tag)} lead in a circle."
            self.add_problem(record.row_number, message)
        if len(self.nodes_by_id) > MAX_NODES_PER_PROJECT:
            self.add_problem(
                None,
                f"A project can have up to {MAX_NODES_PER_PROJECT:,} items, and this import "
                f"would bring it to {len(self.nodes_by_id):,}.",
            )
        self.assign_sort_values()

    def place_group(self, records: Sequence[ScheduleRecord]) -> None:
        try:
            groups = [PlannedGroup(parent) for parent in self.resolve_parents(records)]
        except PlacementError as error:
            self.add_problem(min(record.row_number for record in records), str(error))
            return
        first_records: dict[str, ScheduleRecord] = {}
        for record in records:
            first_record = first_records.setdefault(compute_match_key(record.tag), record)
            try:
                if first_record is not record:
                    raise PlacementError(
                        f"{quote_text(record.tag)} is also in row {first_record.row_number}, "
                        "under the same parent."
                    )
                group = self.choose_group(groups, record)
                group.items.append((record, self.place_record(record, group.parent)))
            except PlacementError as error:
                self.add_problem(record.row_number, str(error))
        self.groups += [group for group in groups if group.items]

    def choose_group(self, groups: Sequence[PlannedGroup], record: ScheduleRecord) -> PlannedGroup:
        matches = (group for group in groups if self.find_children(group.parent, record.tag))
        return next(matches, groups[0])

    def resolve_parents(self, records: Sequence[ScheduleRecord]) -> Sequence[NodeRow | None]:
        """Return the nodes that the parent tag of records names. New nodes go under the first."""
        tag = records[0].parent
        if not tag:
            if self.kind == NodeKind.POINT:
                raise PlacementError("Points need equipment as their parent. Choose a parent.")
            return [None]
        matches = self.nodes_by_key.get(compute_match_key(tag), [])
        if not matches and self.kind == NodeKind.EQUIPMENT:
            return [self.add_node(None, NodeKind.SYSTEM, tag)]
        candidates = [node for node in matches if self.kind in get_allowed_child_kinds(node.kind)]
        if not candidates:
            raise PlacementError(
                f"The project has no equipment tagged {quote_text(tag)} to hold these rows. "
                "Import that equipment first."
            )
        parents = self.rank_parents(candidates, records)
        if len(get_path(self.nodes_by_id, parents[0].id)) >= MAX_TREE_DEPTH:
            raise PlacementError(f"The tree can be up to {MAX_TREE_DEPTH} levels deep.")
        return parents

    def rank_parents(
        self, candidates: Sequence[NodeRow], records: Sequence[ScheduleRecord]
    ) -> list[NodeRow]:
        match candidates:
            case [parent]:
                return [parent]
            # A system and its air handler often share a tag.
            case [outer, inner] if inner.parent_id == outer.id:
                has_matches = any(self.find_children(inner, record.tag) for record in records)
                return [inner, outer] if has_matches else [outer, inner]
        raise PlacementError(
            f"{len(candidates)} items are tagged {quote_text(records[0].parent)}, so the parent "
            "is unclear. Give them different tags."
        )

    def find_children(self, parent: NodeRow | None, tag: str) -> list[NodeRow]:
        return self.children_by_key.get((parent.id if parent else None, compute_match_key(tag)), [])

    def add_node(self, parent: NodeRow | None, kind: NodeKind, tag: str) -> NodeRow:
        node = NodeRow(
            id=uuid4(),
            project_id=self.project_id,
            parent_id=parent.id if parent else None,
            kind=kind,
            name=tag,
            tag=tag,
            sort=0,
            template_id=None,
            design_values={},
        )
        return self.index_node(node)

    def place_record(self, record: ScheduleRecord, parent: NodeRow | None) -> NodeRow:
        matches = self.find_children(parent, record.tag)
        if len(matches) > 1:
            raise PlacementError(
                f"{len(matches)} items under this parent are tagged {quote_text(record.tag)}. "
                "Give them different tags."
            )
        node = matches[0] if matches else self.add_node(parent, self.kind, record.tag)
        is_system = node.kind == NodeKind.SYSTEM
        if record.design_values and (is_system or node.template_id not in (None, self.template_id)):
            reason = "is a system" if is_system else "has another template"
            raise PlacementError(
                f"{quote_text(record.tag)} {reason}, so it can’t take these design values."
            )
        if not is_system:
            node.template_id = node.template_id or self.template_id
        node.name = record.name or node.name
        design_values = {key: float(value) for key, value in record.design_values.items()}
        node.design_values = node.design_values | design_values
        return node

    def assign_sort_values(self) -> None:
        """Merge new nodes into natural order, or append them if the author has another order."""
        siblings_by_parent_id: defaultdict[UUID | None, list[NodeRow]] = defaultdict(list)
        for node in self.nodes_by_id.values():
            siblings_by_parent_id[node.parent_id].append(node)
        for siblings in siblings_by_parent_id.values():
            stored = [node for node in siblings if node.id in self.stored_nodes]
            added = sort_naturally(siblings[len(stored) :])
            merged = sort_naturally(siblings) if added else stored
            if sort_naturally(stored) == stored and merged[: len(stored)] != stored:
                nodes, first_sort = merged, 0
            else:
                nodes, first_sort = added, stored[-1].sort + 1 if stored else 0
            for sort, node in enumerate(nodes, start=first_sort):
                node.sort = sort


def sort_naturally(nodes: Iterable[NodeRow]) -> list[NodeRow]:
    return sorted(nodes, key=lambda node: get_natural_key(get_label(node)))


def order_parent_keys(records_by_parent: dict[str, list[ScheduleRecord]]) -> list[str]:
    """List each parent after the groups that hold its own row. Omit those that a cycle blocks."""
    sorter: TopologicalSorter[str] = TopologicalSorter(dict.fromkeys(records_by_parent, ()))
    for parent_key, records in records_by_parent.items():
        for key in (compute_match_key(record.tag) for record in records):
            if key != parent_key and key in records_by_parent:
                sorter.add(key, parent_key)
    with suppress(CycleError):
        sorter.prepare()
    ordered_keys: list[str] = []
    while ready_keys := sorter.get_ready():
        ordered_keys.extend(ready_keys)
        sorter.done(*ready_keys)
    return ordered_keys
