import type { DesignValues, EquipmentNode } from "@/domain/entities";
import type { SqlConnection } from "@/lib/device/adapters";

import { selectNodeCopies } from "./repositories/nodeRepository";
import { selectConflictNodeIds, selectSyncItems } from "./repositories/syncItemRepository";
import type { DisplayedNode, NodeChange, NodePatch, NodeSyncItem, ProgressByNodeId } from "./types";

export type NodesById = Map<string, EquipmentNode>;

function patchDesignValues(values: DesignValues, patch: NodePatch["design_values"]): DesignValues {
  const patchedValues = { ...values };
  for (const [stepKey, value] of Object.entries(patch ?? {})) {
    if (value === null) delete patchedValues[stepKey];
    else patchedValues[stepKey] = value;
  }
  return patchedValues;
}

function isWithinSubtree(nodes: NodesById, nodeId: string | null, rootId: string): boolean {
  // Copies from different pull pages can form a cycle, so the walk remembers what it has visited.
  const visitedIds = new Set<string>();
  for (let id = nodeId; id !== null && !visitedIds.has(id); id = nodes.get(id)?.parent_id ?? null) {
    visitedIds.add(id);
  }
  return visitedIds.has(rootId);
}

/** Applies change to nodes in place, as the server will. */
export function applyNodeChange(nodes: NodesById, nodeId: string, change: NodeChange): void {
  const node = nodes.get(nodeId);
  if (!node) {
    if (change.action !== "add") return;
    const { parent_id, kind, name, tag, sort, template_id = null, design_values = {} } = change;
    const fields = { parent_id, kind, name, tag, sort, template_id, design_values };
    nodes.set(nodeId, { id: nodeId, ...fields, deleted: false });
  } else if (change.action === "patch") {
    const { name = node.name, tag = node.tag, sort = node.sort } = change;
    const { template_id = node.template_id } = change;
    const design_values = patchDesignValues(node.design_values, change.design_values);
    nodes.set(nodeId, { ...node, name, tag, sort, template_id, design_values });
  } else if (change.action === "move") {
    // Another author's move can turn a queued move into a cycle, which would hide both nodes.
    if (isWithinSubtree(nodes, change.parent_id, nodeId)) return;
    nodes.set(nodeId, { ...node, parent_id: change.parent_id, sort: change.sort });
  } else if (change.action === "delete") {
    nodes.set(nodeId, { ...node, deleted: true });
  }
}

/** Applies the queued tree edits, which are in sequence order, to the server copies. */
export function overlayNodeItems(
  copies: readonly EquipmentNode[],
  items: readonly NodeSyncItem[],
): NodesById {
  const nodes: NodesById = new Map();
  for (const copy of copies) nodes.set(copy.id, copy);
  for (const item of items) applyNodeChange(nodes, item.node_id, item.payload);
  return nodes;
}

/** The server copies, deleted ones included, with the queued tree edits applied. */
export async function readNodes(
  sql: SqlConnection,
  projectId: string,
  nodeIds?: readonly string[],
): Promise<NodesById> {
  const copies = await selectNodeCopies(sql, projectId, nodeIds);
  return overlayNodeItems(copies, await selectSyncItems(sql, "node", projectId, nodeIds));
}

export async function toDisplayedNodes(
  sql: SqlConnection,
  projectId: string,
  nodes: readonly EquipmentNode[],
  progressByNodeId: ProgressByNodeId,
): Promise<DisplayedNode[]> {
  const conflictNodeIds = new Set(await selectConflictNodeIds(sql, projectId));
  return nodes.map((node) => ({
    id: node.id,
    parent_id: node.parent_id,
    kind: node.kind,
    name: node.name,
    tag: node.tag,
    sort: node.sort,
    template_id: node.template_id,
    design_values: node.design_values,
    deleted: node.deleted,
    progress: progressByNodeId[node.id] ?? null,
    has_conflict: conflictNodeIds.has(node.id),
  }));
}
