import type { ItemProgress } from "./entities";
import { getAncestors, isItem, type EquipmentTree } from "./tree";

/** Counts over a subtree, including its root when that is an item. */
export interface Rollup {
  itemCount: number;
  completeCount: number;
  /** Items with at least one reading out of tolerance. */
  flaggedCount: number;
  openDeficiencyCount: number;
}

export type ProgressByNodeId = Record<string, ItemProgress | undefined>;

/** Has an entry for each node with children, and for the whole tree under PROJECT_ROLLUP_ID. */
export type RollupsByNodeId = Record<string, Rollup | undefined>;

export const PROJECT_ROLLUP_ID = "project";

const EMPTY_ROLLUP: Rollup = {
  itemCount: 0,
  completeCount: 0,
  flaggedCount: 0,
  openDeficiencyCount: 0,
};

function createItemRollup(progress: ItemProgress | undefined): Rollup {
  return {
    itemCount: 1,
    completeCount: progress?.isComplete ? 1 : 0,
    flaggedCount: progress?.flaggedCount ? 1 : 0,
    openDeficiencyCount: progress?.openDeficiencyCount ?? 0,
  };
}

function addRollups(left: Rollup, right: Rollup, rightSign: 1 | -1 = 1): Rollup {
  return {
    itemCount: left.itemCount + rightSign * right.itemCount,
    completeCount: left.completeCount + rightSign * right.completeCount,
    flaggedCount: left.flaggedCount + rightSign * right.flaggedCount,
    openDeficiencyCount: left.openDeficiencyCount + rightSign * right.openDeficiencyCount,
  };
}

export function computeRollups(tree: EquipmentTree, progress: ProgressByNodeId): RollupsByNodeId {
  const rollups: RollupsByNodeId = { [PROJECT_ROLLUP_ID]: EMPTY_ROLLUP };
  // Reverse display order visits each node after all of its descendants.
  for (const { node, descendantCount } of [...tree.entries].reverse()) {
    let rollup = isItem(node) ? createItemRollup(progress[node.id]) : EMPTY_ROLLUP;
    if (descendantCount > 0) {
      rollup = addRollups(rollup, rollups[node.id] ?? EMPTY_ROLLUP);
      rollups[node.id] = rollup;
    }
    const parentId = node.parent_id ?? PROJECT_ROLLUP_ID;
    rollups[parentId] = addRollups(rollups[parentId] ?? EMPTY_ROLLUP, rollup);
  }
  return rollups;
}

/** Returns only the rollups that one item's new progress changes, in O(depth); often none. */
export function computeRollupUpdates(
  tree: EquipmentTree,
  getRollup: (id: string) => Rollup | undefined,
  change: { nodeId: string; previous: ItemProgress | undefined; next: ItemProgress | undefined },
): RollupsByNodeId {
  const entry = tree.entriesById.get(change.nodeId);
  const delta = addRollups(createItemRollup(change.next), createItemRollup(change.previous), -1);
  if (!entry || !isItem(entry.node) || Object.values(delta).every((count) => count === 0)) {
    return {};
  }
  const ancestorIds = getAncestors(tree, change.nodeId).map(({ node }) => node.id);
  const updates: RollupsByNodeId = {};
  for (const id of [PROJECT_ROLLUP_ID, ...ancestorIds, change.nodeId]) {
    const rollup = getRollup(id);
    if (rollup) updates[id] = addRollups(rollup, delta);
  }
  return updates;
}
