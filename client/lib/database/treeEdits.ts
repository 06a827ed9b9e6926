import { sanitiseText } from "@/domain/text";
import type { SqlConnection } from "@/lib/device/adapters";

import {
  applyNodeChange,
  overlayNodeItems,
  toDisplayedNodes,
  type NodesById,
} from "./displayedNodes";
import { readResponses } from "./displayedResponses";
import { findAffectedSteps, updateEditedProgress } from "./editedProgress";
import { EditRefusedError } from "./editRefusedError";
import { refreshTreeProgress } from "./progress";
import { selectNodeCopies } from "./repositories/nodeRepository";
import { selectProgress } from "./repositories/progressRepository";
import { requireDownloadedProject } from "./repositories/projectRepository";
import { selectSyncItems, upsertSyncItems } from "./repositories/syncItemRepository";
import {
  insertLocalPin,
  selectCatalogueTemplate,
  selectPinnedVersions,
} from "./repositories/templateRepository";
import { createSyncItemFields } from "./syncItems";
import { createPlacementCheck, validateEditedNode } from "./treeEditRules";
import type {
  NodeChange,
  NodePayload,
  NodeSyncItem,
  SavedTreeEdits,
  TemplateVersionsByTemplateId,
  TreeEdit,
} from "./types";
import type { UserDatabase } from "./userDatabase";

/** True if the edit can change which nodes are items. */
function isStructural(edit: TreeEdit): boolean {
  return edit.action !== "patch" || edit.template_id !== undefined;
}

/** Pins the catalogue's latest version of each attached template that the project lacks. */
async function pinAttachedTemplates(
  sql: SqlConnection,
  projectId: string,
  edits: readonly TreeEdit[],
): Promise<TemplateVersionsByTemplateId> {
  const versions = await selectPinnedVersions(sql, projectId);
  for (const edit of edits) {
    const templateId = "template_id" in edit ? edit.template_id : null;
    if (!templateId || templateId in versions) continue;
    const template = await selectCatalogueTemplate(sql, templateId);
    if (!template) {
      throw new EditRefusedError("template_not_on_device", `template ${templateId} is not cached`);
    }
    if (template.archived) {
      throw new EditRefusedError("template_archived", `template ${templateId} is archived`);
    }
    await insertLocalPin(sql, projectId, template.latest_version);
    versions[templateId] = template.latest_version;
  }
  return versions;
}

function buildPayload(change: NodeChange, versions: TemplateVersionsByTemplateId): NodePayload {
  if (change.action === "move" || change.action === "delete") return change;
  const payload: NodePayload & typeof change = { ...change };
  if (change.name !== undefined) payload.name = sanitiseText(change.name).trim();
  if (change.tag !== undefined) payload.tag = sanitiseText(change.tag).trim();
  if (change.template_id) payload.template_version_id = versions[change.template_id]?.id;
  // The JSON round trip drops undefined fields, which would erase those of an earlier patch.
  return JSON.parse(JSON.stringify(payload)) as NodePayload;
}

/** Merges a patch into the node's latest item in place, if that is a pending patch. */
function coalescePatch(latestItem: NodeSyncItem, item: NodeSyncItem): boolean {
  const [earlier, later] = [latestItem.payload, item.payload];
  if (latestItem.state !== "pending" || earlier.action !== "patch" || later.action !== "patch") {
    return false;
  }
  const payload = { ...earlier, ...later };
  if (later.template_id === null) delete payload.template_version_id;
  if (earlier.design_values && later.design_values) {
    payload.design_values = { ...earlier.design_values, ...later.design_values };
  }
  Object.assign(latestItem, item, { sequence: latestItem.sequence, payload });
  return true;
}

async function enqueueNodeItems(
  sql: SqlConnection,
  queuedItems: readonly NodeSyncItem[],
  items: readonly NodeSyncItem[],
): Promise<void> {
  const latestItems = new Map(queuedItems.map((item) => [item.node_id, item]));
  const changedItems = new Set<NodeSyncItem>();
  for (const item of items) {
    const latestItem = latestItems.get(item.node_id);
    const changedItem = latestItem && coalescePatch(latestItem, item) ? latestItem : item;
    latestItems.set(item.node_id, changedItem);
    changedItems.add(changedItem);
  }
  await upsertSyncItems(sql, [...changedItems]);
}

async function refreshStructureProgress(sql: SqlConnection, projectId: string, nodeIds: string[]) {
  const editedIds = new Set(nodeIds);
  await refreshTreeProgress(sql, projectId, (node) => editedIds.has(node.id));
  return selectProgress(sql, projectId, nodeIds);
}

/** A patch that keeps the template changes progress only through design values. */
async function updatePatchedProgress(
  sql: SqlConnection,
  projectId: string,
  nodes: NodesById,
  versions: TemplateVersionsByTemplateId,
) {
  const affectedSteps = findAffectedSteps(versions, new Set());
  const responses = await readResponses(sql, projectId, [...nodes.keys()], affectedSteps.stepKeys);
  const itemEdits = { affectedSteps, nodes, previousResponses: responses, responses };
  return updateEditedProgress(sql, projectId, itemEdits);
}

export function saveTreeEdits(
  database: UserDatabase,
  projectId: string,
  edits: readonly TreeEdit[],
): Promise<SavedTreeEdits> {
  const nodeIds = [...new Set(edits.map((edit) => edit.nodeId))];
  const needsWholeTree = edits.some(isStructural);

  return database.transaction(async (sql) => {
    await requireDownloadedProject(sql, projectId);
    const versions = await pinAttachedTemplates(sql, projectId, edits);
    const readNodeIds = needsWholeTree ? undefined : nodeIds;
    const queuedItems = await selectSyncItems(sql, "node", projectId, readNodeIds);
    const nodes = overlayNodeItems(
      await selectNodeCopies(sql, projectId, readNodeIds),
      queuedItems,
    );
    const checkPlacement = createPlacementCheck(nodes);

    const items = edits.map((edit): NodeSyncItem => {
      const { nodeId, ...change } = edit;
      const payload = buildPayload(change, versions);
      checkPlacement(edit);
      applyNodeChange(nodes, nodeId, payload);
      validateEditedNode(nodes, nodeId);
      const fields = createSyncItemFields(database, projectId);
      return { ...fields, entity: "node", node_id: nodeId, step_key: null, payload };
    });
    await enqueueNodeItems(sql, queuedItems, items);

    const progressByNodeId = await (needsWholeTree
      ? refreshStructureProgress(sql, projectId, nodeIds)
      : updatePatchedProgress(sql, projectId, nodes, versions));
    const editedNodes = nodeIds.flatMap((nodeId) => nodes.get(nodeId) ?? []);
    return {
      nodes: await toDisplayedNodes(sql, projectId, editedNodes, progressByNodeId),
      project: await requireDownloadedProject(sql, projectId),
    };
  });
}
