import type { EquipmentNode, NodeKind } from "./entities";
import { MAX_TREE_DEPTH } from "./limits";

export interface TreeEntry {
  node: EquipmentNode;
  /** 1 for a root. */
  depth: number;
  /** The position in EquipmentTree.entries. */
  index: number;
  /** The descendants are the next descendantCount entries. */
  descendantCount: number;
}

/** Omits deleted nodes, their descendants, and nodes whose parent has not arrived yet. */
export interface EquipmentTree {
  /** In display order: depth first, with siblings ordered by sort and then id. */
  entries: readonly TreeEntry[];
  entriesById: ReadonlyMap<string, TreeEntry>;
}

export type PlacementViolation = "parent_not_found" | "kind_not_allowed" | "cycle" | "too_deep";

const CHILD_KINDS: Record<NodeKind, readonly NodeKind[]> = {
  system: ["system", "equipment"],
  equipment: ["equipment", "point"],
  point: [],
};

/** parentKind is null for the top level. */
export function getAllowedChildKinds(parentKind: NodeKind | null): readonly NodeKind[] {
  return CHILD_KINDS[parentKind ?? "system"];
}

export function canHaveTemplate(kind: NodeKind): boolean {
  return kind !== "system";
}

function compareSiblings(left: EquipmentNode, right: EquipmentNode): number {
  return left.sort - right.sort || (left.id < right.id ? -1 : 1);
}

export function buildTree(nodes: readonly EquipmentNode[]): EquipmentTree {
  const childrenByParentId = new Map<string | null, EquipmentNode[]>();
  for (const node of nodes) {
    if (node.deleted) continue;
    const siblings = childrenByParentId.get(node.parent_id);
    if (siblings) siblings.push(node);
    else childrenByParentId.set(node.parent_id, [node]);
  }

  const entries: TreeEntry[] = [];
  const entriesById = new Map<string, TreeEntry>();
  function appendChildren(parentId: string | null, depth: number): void {
    const children = childrenByParentId.get(parentId);
    if (!children) return;
    for (const node of children.sort(compareSiblings)) {
      const entry = { node, depth, index: entries.length, descendantCount: 0 };
      entries.push(entry);
      entriesById.set(node.id, entry);
      appendChildren(node.id, depth + 1);
      entry.descendantCount = entries.length - entry.index - 1;
    }
  }
  appendChildren(null, 1);
  return { entries, entriesById };
}

export function getParent(tree: EquipmentTree, entry: TreeEntry): TreeEntry | undefined {
  return entry.node.parent_id === null ? undefined : tree.entriesById.get(entry.node.parent_id);
}

/** From the root down to the node's parent. */
export function getAncestors(tree: EquipmentTree, nodeId: string): TreeEntry[] {
  const entry = tree.entriesById.get(nodeId);
  const parent = entry && getParent(tree, entry);
  return parent ? [...getAncestors(tree, parent.node.id), parent] : [];
}

/** In display order. A nodeId of null gives the whole tree. */
export function getDescendants(tree: EquipmentTree, nodeId: string | null): readonly TreeEntry[] {
  if (nodeId === null) return tree.entries;
  const entry = tree.entriesById.get(nodeId);
  return entry ? tree.entries.slice(entry.index + 1, entry.index + 1 + entry.descendantCount) : [];
}

export function getChildren(tree: EquipmentTree, parentId: string | null): TreeEntry[] {
  return getDescendants(tree, parentId).filter((entry) => entry.node.parent_id === parentId);
}

/** An item is a node with a template: it has a Test Run and counts toward progress. */
export function isItem(node: EquipmentNode): boolean {
  return node.template_id !== null;
}

/** Checks adding a node under parentId, or moving it there if its id is already in the tree. */
export function findPlacementViolation(
  tree: EquipmentTree,
  node: Pick<EquipmentNode, "id" | "kind">,
  parentId: string | null,
): PlacementViolation | null {
  const parent = parentId === null ? null : tree.entriesById.get(parentId);
  if (parent === undefined) return "parent_not_found";

  const entry = tree.entriesById.get(node.id);
  const subtree = entry ? [entry, ...getDescendants(tree, node.id)] : [];
  if (parent && subtree.includes(parent)) return "cycle";
  if (!getAllowedChildKinds(parent?.node.kind ?? null).includes(node.kind)) {
    return "kind_not_allowed";
  }
  const deepestDepth = subtree.reduce((deepest, { depth }) => Math.max(deepest, depth), 0);
  const subtreeHeight = entry ? deepestDepth - entry.depth + 1 : 1;
  return (parent?.depth ?? 0) + subtreeHeight > MAX_TREE_DEPTH ? "too_deep" : null;
}
