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
import type { TemplateVersionsByTemplateId } from "./types";

/** Bounds the number of responses in memory while a whole project is recomputed. */
const MAX_STEPS_PER_CHUNK = 10_000;

async function writeProgress(
  sql: SqlConnection,
  projectId: string,
  nodes: readonly EquipmentNode[],
  versions: TemplateVersionsByTemplateId,
): Promise<void> {
  const stepCounts = Object.values(versions).map((version) => version.steps.length);
  const chunkSize = Math.floor(MAX_STEPS_PER_CHUNK / Math.max(1, ...stepCounts));
  for (let start = 0; start < nodes.length; start += chunkSize) {
    const chunk = nodes.slice(start, start + chunkSize);
    const responsesByNodeId = await readResponses(
      sql,
      projectId,
      chunk.map((node) => node.id),
    );
    const entries = chunk.map(({ id, template_id, design_values }): [string, ItemProgress] => {
      const steps = versions[template_id ?? ""]?.steps ?? [];
      return [id, computeItemProgress(steps, responsesByNodeId[id] ?? {}, design_values)];
    });
    await upsertProgress(sql, projectId, entries);
  }
}

/**
 * Recomputes the progress of the items among nodeIds after their responses or design values
 * changed. Its cost does not depend on the size of the project.
 */
export async function refreshNodeProgress(
  sql: SqlConnection,
  projectId: string,
  nodeIds: readonly string[],
): Promise<void> {
  if (nodeIds.length === 0) return;
  const nodes = await readNodes(
    sql,
    projectId,
    await selectProgressNodeIds(sql, projectId, nodeIds),
  );
  await writeProgress(
    sql,
    projectId,
    [...nodes.values()],
    await selectPinnedVersions(sql, projectId),
  );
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
  await writeProgress(sql, projectId, staleItems, versions);
}
