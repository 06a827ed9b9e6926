// Each thunk turns one action of the author into tree edits, which commit as one transaction.

import type { DesignValues, EquipmentNode, NodeKind } from "@/domain/entities";
import { MAX_NODES_PER_PROJECT } from "@/domain/limits";
import { getChildren, getDescendants, type EquipmentTree } from "@/domain/tree";
import {
  countSubtreeResponses,
  EditRefusedError,
  type NodePatch,
  type TreeEdit,
} from "@/lib/database";

import type { AppThunk } from "../types";
import { editTree } from "./editThunks";
import { withOpenProject } from "./loadThunks";
import { selectNode, selectTree } from "./selectors";

export interface NodeLabel {
  name: string;
  tag: string;
}

interface NodeAdditions {
  /** Each parent receives the same children. null is the top level. */
  parentIds: (string | null)[];
  kind: NodeKind;
  labels: NodeLabel[];
  templateId: string | null;
  designValues: DesignValues;
}

function getNextSort(tree: EquipmentTree, parentId: string | null): number {
  return (getChildren(tree, parentId).at(-1)?.node.sort ?? -1) + 1;
}

export function addNodes({
  parentIds,
  kind,
  labels,
  templateId,
  designValues,
}: NodeAdditions): AppThunk {
  return async (dispatch, getState, { adapters }) => {
    const tree = selectTree(getState());
    const nodeCount = tree.entries.length + parentIds.length * labels.length;
    // The database checks this too, but only after millions of edits might have been built.
    if (nodeCount > MAX_NODES_PER_PROJECT) {
      throw new EditRefusedError(
        "node_limit_exceeded",
        `node count must be at most ${MAX_NODES_PER_PROJECT}, got ${nodeCount}`,
      );
    }
    const edits = parentIds.flatMap((parentId) => {
      const firstSort = getNextSort(tree, parentId);
      return labels.map((label, index): TreeEdit => ({
        action: "add",
        nodeId: adapters.createUuid(),
        parent_id: parentId,
        kind,
        ...label,
        sort: firstSort + index,
        template_id: templateId,
        design_values: designValues,
      }));
    });
    await dispatch(editTree(edits));
  };
}

export function patchNodes(nodeIds: string[], patch: Omit<NodePatch, "action">): AppThunk {
  return editTree(nodeIds.map((nodeId) => ({ action: "patch", nodeId, ...patch })));
}

/** Copies the node and its descendants, with templates and design values but no responses. */
export function duplicateSubtree(root: EquipmentNode, label: NodeLabel): AppThunk {
  return (dispatch, getState, { adapters }) => {
    const state = getState();
    const tree = selectTree(state);
    // Level by level, which lets the database check all the additions of a level at once.
    const descendants = [...getDescendants(tree, root.id)].sort(
      (left, right) => left.depth - right.depth,
    );
    const originals = [
      { ...root, ...label, sort: getNextSort(tree, root.parent_id) },
      ...descendants.map((entry) => entry.node),
    ];
    const copyIds = new Map<string | null, string>();

    const edits = originals.map(
      ({ id, parent_id, kind, name, tag, sort, template_id }): TreeEdit => {
        const nodeId = adapters.createUuid();
        copyIds.set(id, nodeId);
        return {
          action: "add",
          nodeId,
          parent_id: copyIds.get(parent_id) ?? parent_id,
          kind,
          name,
          tag,
          sort,
          template_id,
          design_values: selectNode(state, id)?.design_values,
        };
      },
    );
    return dispatch(editTree(edits));
  };
}

/** Appends the nodes to the children of parentId. */
export function moveNodes(nodeIds: string[], parentId: string | null): AppThunk {
  return (dispatch, getState) => {
    const firstSort = getNextSort(selectTree(getState()), parentId);
    const edits = nodeIds.map((nodeId, index): TreeEdit => ({
      action: "move",
      nodeId,
      parent_id: parentId,
      sort: firstSort + index,
    }));
    return dispatch(editTree(edits));
  };
}

/** siblings holds all the children of one parent, in their new order. */
export function saveSiblingOrder(siblings: EquipmentNode[]): AppThunk {
  return editTree(
    siblings.flatMap((node, sort): TreeEdit[] =>
      node.sort === sort ? [] : [{ action: "patch", nodeId: node.id, sort }],
    ),
  );
}

export function deleteNodes(nodeIds: string[]): AppThunk {
  return editTree(nodeIds.map((nodeId) => ({ action: "delete", nodeId })));
}

export function countResponsesUnder(nodeIds: string[]): AppThunk<Promise<number>> {
  return withOpenProject((database, projectId) =>
    countSubtreeResponses(database, projectId, nodeIds),
  );
}
