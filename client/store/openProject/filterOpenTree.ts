import type { EquipmentTree, TreeEntry } from "@/domain/tree";
import { filterTree, hasActiveFilter, type TreeFilters } from "@/domain/treeFilters";
import type { ProgressByNodeId } from "@/domain/treeRollups";
import type { DisplayedNode } from "@/lib/database";

import type { AppState } from "../types";
import { getMapValue, type ShardedMap } from "./shardedMap";

/** Changes with each saved keystroke. Prefer selectNode. */
export function selectNodes(state: AppState): ShardedMap<DisplayedNode> {
  return state.openProject.nodes;
}

export function filterOpenTree(
  tree: EquipmentTree,
  nodes: ShardedMap<DisplayedNode>,
  filters: TreeFilters,
): readonly TreeEntry[] {
  if (!hasActiveFilter(filters)) return tree.entries;
  const progressByNodeId: ProgressByNodeId = {};
  for (const { node } of tree.entries) {
    progressByNodeId[node.id] = getMapValue(nodes, node.id)?.progress ?? undefined;
  }
  return filterTree(tree, progressByNodeId, filters);
}
