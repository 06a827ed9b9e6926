import { applyNodeChange, type NodesById } from "@/lib/database/displayedNodes";
import { refreshNodeProgress, refreshTreeProgress } from "@/lib/database/progress";
import { selectNodeCopies, upsertNodeCopies } from "@/lib/database/repositories/nodeRepository";
import {
  upsertAcknowledgedResponses,
  upsertOwnRevisionRanges,
} from "@/lib/database/repositories/responseRepository";
import {
  deleteSyncItems,
  selectSyncItems,
  upsertSyncItems,
} from "@/lib/database/repositories/syncItemRepository";
import { formatResponseKey, indexByResponseKey, listNodeIds } from "@/lib/database/syncItems";
import type { NodeSyncItem, ResponseCopy, ResponseSyncItem, SyncItem } from "@/lib/database/types";
import type { SqlConnection } from "@/lib/device/adapters";

export interface Acknowledgement<Item extends SyncItem> {
  item: Item;
  serverRev: number;
  deficiencyNumber: number | null;
}

function toResponseCopy(acknowledgement: Acknowledgement<ResponseSyncItem>): ResponseCopy {
  const { item, serverRev, deficiencyNumber } = acknowledgement;
  const { base_rev, ...response } = item.payload;
  return { ...response, server_rev: serverRev, deficiency_number: deficiencyNumber };
}

async function rebaseSuccessors(
  sql: SqlConnection,
  projectId: string,
  acknowledgements: readonly Acknowledgement<ResponseSyncItem>[],
) {
  const nodeIds = listNodeIds(acknowledgements.map(({ item }) => item));
  const successors = indexByResponseKey(await selectSyncItems(sql, "response", projectId, nodeIds));
  const rebasedItems = acknowledgements.flatMap(({ item, serverRev }) => {
    const successor = successors.get(formatResponseKey(item));
    // A successor with another base_rev came from an input that had not displayed this item's base.
    if (!successor || successor.payload.base_rev !== item.payload.base_rev) return [];
    return { ...successor, payload: { ...successor.payload, base_rev: serverRev } };
  });
  await upsertSyncItems(sql, rebasedItems);
}

async function markPhotosReferenced(
  sql: SqlConnection,
  projectId: string,
  items: readonly ResponseSyncItem[],
) {
  const photoIds = new Set(items.flatMap((item) => item.payload.photo_ids));
  if (photoIds.size === 0) return;
  const referencedItems = (await selectSyncItems(sql, "photo", projectId, listNodeIds(items)))
    .filter((item) => photoIds.has(item.payload.photo_id))
    .map((item) => ({ ...item, payload: { ...item.payload, is_referenced: true } }));
  await upsertSyncItems(sql, referencedItems);
}

/** Turns accepted edits into server copies, so that screens show no gap before the next pull. */
export async function acknowledgeResponses(
  sql: SqlConnection,
  projectId: string,
  acknowledgements: readonly Acknowledgement<ResponseSyncItem>[],
): Promise<void> {
  if (acknowledgements.length === 0) return;
  const items = acknowledgements.map(({ item }) => item);
  const copies = acknowledgements.map(toResponseCopy);
  const ranges = acknowledgements.map(({ item, serverRev }) => ({
    node_id: item.node_id,
    step_key: item.step_key,
    first_rev: item.payload.base_rev ?? 0,
    last_rev: serverRev,
  }));
  await deleteSyncItems(sql, items);
  const { changes } = await upsertAcknowledgedResponses(sql, projectId, copies);
  await upsertOwnRevisionRanges(sql, projectId, ranges);
  await rebaseSuccessors(sql, projectId, acknowledgements);
  await markPhotosReferenced(sql, projectId, items);
  // Where a pull had already brought a later revision, that revision is displayed from now on.
  if (changes < copies.length) await refreshNodeProgress(sql, projectId, listNodeIds(items));
}

export async function acknowledgeNodes(
  sql: SqlConnection,
  projectId: string,
  acknowledgements: readonly Acknowledgement<NodeSyncItem>[],
): Promise<void> {
  if (acknowledgements.length === 0) return;
  const items = acknowledgements.map(({ item }) => item);
  const nodeIds = listNodeIds(items);
  const copies = await selectNodeCopies(sql, projectId, nodeIds);
  const nodes: NodesById = new Map(copies.map((copy) => [copy.id, copy]));
  const storedRevs = new Map(copies.map((copy) => [copy.id, copy.server_rev]));
  const acknowledgedRevs = new Map<string, number>();
  for (const { item, serverRev } of acknowledgements) {
    if (serverRev <= (storedRevs.get(item.node_id) ?? 0)) continue;
    applyNodeChange(nodes, item.node_id, item.payload);
    acknowledgedRevs.set(item.node_id, serverRev);
  }
  const newCopies = [...acknowledgedRevs].flatMap(([nodeId, server_rev]) => {
    const node = nodes.get(nodeId);
    return node ? { ...node, server_rev } : [];
  });
  await deleteSyncItems(sql, items);
  await upsertNodeCopies(sql, projectId, newCopies);
  const editedIds = new Set(nodeIds);
  await refreshTreeProgress(sql, projectId, (node) => editedIds.has(node.id));
}
