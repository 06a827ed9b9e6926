import { useState } from "react";

import { toggleMember } from "@/domain/sets";
import {
  EMPTY_TREE_FILTERS,
  getVisibleEntries,
  hasActiveFilter,
  type TreeFilters,
} from "@/domain/treeFilters";
import { useFocusedSelector } from "@/hooks/useFocusedSelector";
import { filterOpenTree, selectNodes } from "@/store/openProject/filterOpenTree";
import { selectTree } from "@/store/openProject/selectors";

const NO_IDS: ReadonlySet<string> = new Set();

export function useTreeRows() {
  const tree = useFocusedSelector(selectTree);
  const nodes = useFocusedSelector(selectNodes);
  const [filters, setFilters] = useState(EMPTY_TREE_FILTERS);
  // A filter shows all of its matches, and clearing it restores what the user had collapsed.
  const [unfilteredCollapsedIds, setUnfilteredCollapsedIds] = useState(NO_IDS);
  const [filteredCollapsedIds, setFilteredCollapsedIds] = useState(NO_IDS);
  const isFiltered = hasActiveFilter(filters);
  const collapsedIds = isFiltered ? filteredCollapsedIds : unfilteredCollapsedIds;
  const setCollapsedIds = isFiltered ? setFilteredCollapsedIds : setUnfilteredCollapsedIds;

  function changeFilters(changes: Partial<TreeFilters>): void {
    setFilters({ ...filters, ...changes });
    setFilteredCollapsedIds(NO_IDS);
  }

  function toggleNode(nodeId: string): void {
    setCollapsedIds((ids) => toggleMember(ids, nodeId));
  }

  function collapseAll(): void {
    const parents = tree.entries.filter((entry) => entry.descendantCount > 0);
    setCollapsedIds(new Set(parents.map((entry) => entry.node.id)));
  }

  const matches = filterOpenTree(tree, nodes, filters);
  return {
    rows: getVisibleEntries(matches, collapsedIds),
    isTreeEmpty: tree.entries.length === 0,
    filters,
    changeFilters,
    collapsedIds,
    toggleNode,
    collapseAll,
    expandAll: () => setCollapsedIds(NO_IDS),
  };
}
