import { findMissingSteps } from "@/domain/completion";
import type { Account, EquipmentNode } from "@/domain/entities";
import { computeResponseId } from "@/domain/responses";
import { buildTree, findPlacementViolation, isItem } from "@/domain/tree";

import {
  advanceTimestamp,
  canReadProject,
  FakeApiError,
  type FakeProject,
  type FakeState,
  type Schemas,
} from "./fakeState";

type NodeItem = Schemas["NodeUpsertItem"] | Schemas["NodeDeleteItem"];
type NodeChange = Schemas["NodeUpsertItem"]["payload"];

function listNodes(project: FakeProject): EquipmentNode[] {
  return [...project.nodesById.values()].map(({ record }) => record);
}

function isDeleted(project: FakeProject, nodeId: string | null): boolean {
  const node = nodeId === null ? undefined : project.nodesById.get(nodeId)?.record;
  return node !== undefined && (node.deleted || isDeleted(project, node.parent_id));
}

function checkPlacement(project: FakeProject, node: EquipmentNode, parentId: string | null) {
  // A deleted node is a valid parent, because the edit may have been queued before the deletion.
  const tree = buildTree(listNodes(project).map((stored) => ({ ...stored, deleted: false })));
  const reason = findPlacementViolation(tree, node, parentId);
  if (reason) throw new FakeApiError(422, "invalid_parent", { reason });
}

function attachTemplate(state: FakeState, user: Account, project: FakeProject, change: NodeChange) {
  if (change.action === "move" || !change.template_id) return;
  if (project.versionsByTemplateId.has(change.template_id)) return;
  const { versions } = state.getTemplate(user, change.template_id);
  const record = versions.find((version) => version.id === change.template_version_id);
  if (!record) throw new FakeApiError(404, "not_found");
  const changedAt = advanceTimestamp(project);
  project.versionsByTemplateId.set(change.template_id, { record, changedAt });
}

function patchNode(node: EquipmentNode, patch: Schemas["NodePatch"]): EquipmentNode {
  const designValues = Object.entries({ ...node.design_values, ...patch.design_values }).filter(
    (entry): entry is [string, number] => entry[1] !== null,
  );
  return {
    ...node,
    name: patch.name ?? node.name,
    tag: patch.tag ?? node.tag,
    sort: patch.sort ?? node.sort,
    template_id: patch.template_id === undefined ? node.template_id : patch.template_id,
    design_values: Object.fromEntries(designValues),
  };
}

function editNode(project: FakeProject, item: NodeItem): EquipmentNode {
  const node = project.nodesById.get(item.entity_id)?.record;
  if (item.op === "upsert" && item.payload.action === "add") {
    if (node) throw new FakeApiError(409, "invalid_request");
    const { action, template_version_id, ...fields } = item.payload;
    const defaults = { tag: "", template_id: null, design_values: {}, deleted: false };
    const addedNode = { id: item.entity_id, ...defaults, ...fields };
    checkPlacement(project, addedNode, addedNode.parent_id);
    return addedNode;
  }
  if (!node) throw new FakeApiError(404, "not_found");
  if (item.op === "delete") return { ...node, deleted: true };
  if (item.payload.action === "patch") return patchNode(node, item.payload);

  const { parent_id, sort } = item.payload;
  checkPlacement(project, node, parent_id);
  const leavesDeletedSubtree = isDeleted(project, node.parent_id) && !isDeleted(project, parent_id);
  return { ...node, parent_id, sort, deleted: node.deleted || leavesDeletedSubtree };
}

/** Returns the node's new server_rev. */
export function applyNodeItem(
  state: FakeState,
  user: Account,
  project: FakeProject,
  item: NodeItem,
): number {
  if (user.role !== "author") throw new FakeApiError(403, "forbidden");
  const node = editNode(project, item);
  if (item.op === "upsert") attachTemplate(state, user, project, item.payload);
  const server_rev = (project.nodesById.get(node.id)?.record.server_rev ?? 0) + 1;
  const changedAt = advanceTimestamp(project);
  project.nodesById.set(node.id, { record: { ...node, server_rev }, changedAt });
  project.summary.version += 1;
  return server_rev;
}

function listMissingSteps(project: FakeProject, node: EquipmentNode) {
  const { steps } = project.versionsByTemplateId.get(node.template_id!)!.record;
  const responses = steps.map(({ step_key }) => [
    step_key,
    project.responsesById.get(computeResponseId(node.id, step_key))?.record,
  ]);
  const missingSteps = findMissingSteps(steps, Object.fromEntries(responses));
  return missingSteps.map(({ step_key }) => ({ node_id: node.id, step_key }));
}

export function applySubmitItem(
  state: FakeState,
  user: Account,
  project: FakeProject,
  { payload }: Schemas["SubmitItem"],
): void {
  const { summary } = project;
  if (!canReadProject(user, project)) throw new FakeApiError(403, "forbidden");
  if (payload.review_round !== summary.review_round) {
    throw new FakeApiError(409, "stale_review_round");
  }
  if (summary.status === "submitted") return;

  const { entries } = buildTree(listNodes(project));
  const items = entries.map((entry) => entry.node).filter(isItem);
  for (const templateId of new Set(items.map((node) => node.template_id!))) {
    const currentId = project.versionsByTemplateId.get(templateId)!.record.id;
    const { versions } = state.getTemplate(user, templateId);
    if (versions.some(({ id }) => id !== currentId && payload.template_version_ids.includes(id))) {
      throw new FakeApiError(409, "plan_update_required");
    }
  }
  const missing_steps = items.flatMap((node) => listMissingSteps(project, node));
  if (missing_steps.length > 0) {
    const details = { missing_count: missing_steps.length, missing_steps };
    throw new FakeApiError(409, "project_incomplete", details);
  }
  if (summary.status === "draft") throw new FakeApiError(409, "invalid_status_change");
  Object.assign(summary, { status: "submitted", return_comment: "" });
  advanceTimestamp(project);
}
