import type { EquipmentNode, ItemProgress } from "./entities";
import { createSearchMatcher } from "./search";
import { getParent, isItem, type EquipmentTree, type TreeEntry } from "./tree";
import type { ProgressByNodeId } from "./treeRollups";

export interface TreeFilters {
  incompleteOnly: boolean;
  outOfToleranceOnly: boolean;
  /** Each word must occur in the node's name or tag, in any case. */
  searchText: string;
}

export const EMPTY_TREE_FILTERS: TreeFilters = {
  incompleteOnly: false,
  outOfToleranceOnly: false,
  searchText: "",
};

export function hasActiveFilter(filters: TreeFilters): boolean {
  return filters.incompleteOnly || filters.outOfToleranceOnly || filters.searchText.trim() !== "";
}

function matchesStatus(
  node: EquipmentNode,
  progress: ItemProgress | undefined,
  filters: TreeFilters,
): boolean {
  if (filters.incompleteOnly && (!isItem(node) || progress?.isComplete)) return false;
  return !filters.outOfToleranceOnly || (isItem(node) && Boolean(progress?.flaggedCount));
}

/** The entries that match every filter, with their ancestors, in display order. */
export function filterTree(
  tree: EquipmentTree,
  progress: ProgressByNodeId,
  filters: TreeFilters,
): readonly TreeEntry[] {
  if (!hasActiveFilter(filters)) return tree.entries;
  const matchesSearch = createSearchMatcher(filters.searchText);
  const isKept = new Uint8Array(tree.entries.length);
  for (const entry of tree.entries) {
    const { node } = entry;
    if (!matchesStatus(node, progress[node.id], filters)) continue;
    if (!matchesSearch(`${node.name} ${node.tag}`)) continue;
    let current: TreeEntry | undefined = entry;
    while (current && !isKept[current.index]) {
      isKept[current.index] = 1;
      current = getParent(tree, current);
    }
  }
  return tree.entries.filter((entry) => isKept[entry.index]);
}

/** Drops the descendants of collapsed nodes from tree.entries or from the result of filterTree. */
export function getVisibleEntries(
  entries: readonly TreeEntry[],
  collapsedIds: ReadonlySet<string>,
): TreeEntry[] {
  const visibleEntries: TreeEntry[] = [];
  let lastHiddenIndex = -1;
  for (const entry of entries) {
    if (entry.index <= lastHiddenIndex) continue;
    visibleEntries.push(entry);
    if (collapsedIds.has(entry.node.id)) lastHiddenIndex = entry.index + entry.descendantCount;
  }
  return visibleEntries;
}
