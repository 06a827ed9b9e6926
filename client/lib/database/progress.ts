import { computeItemProgress } from "@/domain/completion";
import type { EquipmentNode, ItemProgress } from "@/domain/entities";
import { buildTree } from "@/domain/tree";
import type { SqlConnection } from "@/lib/device/adapters";

import { readNodes } from "./displayedNodes";
import { readResponses } from "./displayedResponses";
import {
  deleteProgress,
  selectProgressNodeIds,
  upsertProgress,
} from "./repositories/progressRepository";
import { selectPinnedVersions } from "./repositories/templateRepository";
import type { ProgressByNodeId, ResponsesByNodeId, TemplateVersionsByTemplateId } from "./types";

/** Bounds the number of responses in memory while a whole project is recomputed. */
const NODE_CHUNK_SIZE = 500;

async function writeProgress(
  sql: SqlConnection,
  projectId: string,
  nodes: readonly EquipmentNode[],
  versions: TemplateVersionsByTemplateId,
  responsesByNodeId: ResponsesByNodeId,
): Promise<ProgressByNodeId> {
  const entries = nodes.map(({ id, template_id, design_values }): [string, ItemProgress] => {
    const steps = versions[template_id ?? ""]?.steps ?? [];
    return [id, computeItemProgress(steps, responsesByNodeId[id] ?? {}, design_values)];
  });
  await upsertProgress(sql, projectId, entries);
  return Object.fromEntries(entries);
}

/**
 * Recomputes the progress of the nodes in responsesByNodeId after their responses or design values
 * changed. Its cost does not depend on the size of the project.
 */
export async function refreshItemProgress(
  sql: SqlConnection,
  projectId: string,
  responsesByNodeId: ResponsesByNodeId,
): Promise<ProgressByNodeId> {
  const itemIds = await selectProgressNodeIds(sql, projectId, Object.keys(responsesByNodeId));
  const nodes = await readNodes(sql, projectId, itemIds);
  const versions = await selectPinnedVersions(sql, projectId);
  return writeProgress(sql, projectId, [...nodes.values()], versions, responsesByNodeId);
}

export async function refreshNodeProgress(
  sql: SqlConnection,
  projectId: string,
  nodeIds: readonly string[],
): Promise<void> {
  if (nodeIds.length === 0) return;
  await refreshItemProgress(sql, projectId, await readResponses(sql, projectId, nodeIds));
}

/**
 * Gives exactly the current items a progress row after the tree or its templates changed, and
 * recomputes the rows that are new or for which isChanged is true.
 */
export async function refreshTreeProgress(
  sql: SqlConnection,
  projectId: string,
  isChanged: (node: EquipmentNode) => boolean,
): Promise<void> {
  const versions = await selectPinnedVersions(sql, projectId);
  const nodes = await readNodes(sql, projectId);
  const items = buildTree([...nodes.values()])
    .entries.map((entry) => entry.node)
    .filter((node) => node.template_id !== null && node.template_id in versions);

  const itemIds = new Set(items.map((node) => node.id));
  const storedIds = new Set(await selectProgressNodeIds(sql, projectId));
  const obsoleteIds = [...storedIds].filter((id) => !itemIds.has(id));
  await deleteProgress(sql, projectId, obsoleteIds);

  const staleItems = items.filter((node) => !storedIds.has(node.id) || isChanged(node));
  for (let start = 0; start < staleItems.length; start += NODE_CHUNK_SIZE) {
    const chunk = staleItems.slice(start, start + NODE_CHUNK_SIZE);
    const chunkIds = chunk.map((node) => node.id);
    const responsesByNodeId = await readResponses(sql, projectId, chunkIds);
    await writeProgress(sql, projectId, chunk, versions, responsesByNodeId);
  }
}
