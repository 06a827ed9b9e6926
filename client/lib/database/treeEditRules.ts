import type { EquipmentNode } from "@/domain/entities";
import { MAX_NAME_LENGTH, MAX_NODES_PER_PROJECT, MAX_TAG_LENGTH } from "@/domain/limits";
import { findNumberViolation } from "@/domain/numbers";
import { exceedsLength, isBlank } from "@/domain/text";
import { buildTree, canHaveTemplate, findPlacementViolation } from "@/domain/tree";

import type { NodesById } from "./displayedNodes";
import { EditRefusedError } from "./editRefusedError";
import type { NodeAddition, NodeMove, TreeEdit } from "./types";

/**
 * A series shares one tree: an add leaves the existing entries valid as parents, and a move leaves
 * the depth and the ancestors of its new parent as they are.
 */
function isSameSeries(previousEdit: TreeEdit | null, edit: NodeAddition | NodeMove): boolean {
  if (previousEdit?.action !== edit.action) return false;
  return edit.action === "add" || previousEdit.parent_id === edit.parent_id;
}

/** Returns a check to call with each edit, in order, before that edit is applied to nodes. */
export function createPlacementCheck(nodes: NodesById): (edit: TreeEdit) => void {
  let tree = buildTree([]);
  let addedCount = 0;
  let previousEdit: TreeEdit | null = null;

  return (edit) => {
    if (edit.action === "patch") return;
    if (edit.action === "delete") {
      previousEdit = edit;
      return;
    }
    const hasParent = edit.parent_id === null || tree.entriesById.has(edit.parent_id);
    if (!isSameSeries(previousEdit, edit) || !hasParent) {
      tree = buildTree([...nodes.values()]);
      addedCount = 0;
    }
    const kind = edit.action === "add" ? edit.kind : tree.entriesById.get(edit.nodeId)?.node.kind;
    if (!kind) throw new EditRefusedError("node_not_found", `node ${edit.nodeId} is deleted`);

    const violation = findPlacementViolation(tree, { id: edit.nodeId, kind }, edit.parent_id);
    if (violation) {
      const message = `node ${edit.nodeId} under parent_id ${edit.parent_id}: ${violation}`;
      throw new EditRefusedError(violation, message);
    }
    previousEdit = edit;
    if (edit.action === "add") addedCount += 1;
    if (edit.action === "add" && tree.entries.length + addedCount > MAX_NODES_PER_PROJECT) {
      const message = `node count must be at most ${MAX_NODES_PER_PROJECT}`;
      throw new EditRefusedError("node_limit_exceeded", message);
    }
  };
}

function findInvalidField(node: EquipmentNode): keyof EquipmentNode | null {
  if (isBlank(node.name) || exceedsLength(node.name, MAX_NAME_LENGTH)) return "name";
  if (exceedsLength(node.tag, MAX_TAG_LENGTH)) return "tag";
  if (node.template_id !== null && !canHaveTemplate(node.kind)) return "template_id";
  const designValues = Object.values(node.design_values);
  return designValues.some((value) => findNumberViolation(value, true)) ? "design_values" : null;
}

export function validateEditedNode(nodes: NodesById, nodeId: string): void {
  const node = nodes.get(nodeId);
  if (!node) throw new EditRefusedError("node_not_found", `node ${nodeId} does not exist`);
  const field = findInvalidField(node);
  if (field) throw new EditRefusedError("invalid_node", `${field} of node ${nodeId} is invalid`);
}
