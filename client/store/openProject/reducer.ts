// A plain reducer, without Immer: freezing 5,000 nodes would take longer than loading them.

import type { UnknownAction } from "@reduxjs/toolkit";

import type { DisplayedResponse, ResponsesByStepKey } from "@/domain/entities";
import { buildTree, type EquipmentTree } from "@/domain/tree";
import {
  computeRollups,
  computeRollupUpdates,
  type ProgressByNodeId,
  type Rollup,
  type RollupsByNodeId,
} from "@/domain/treeRollups";
import type {
  DisplayedNode,
  ProjectTree,
  SavedResponses,
  TemplateVersionsByTemplateId,
} from "@/lib/database";

import {
  nodesLoaded,
  nodesSaved,
  projectLoaded,
  projectLoadFailed,
  projectOpened,
  responsesLoaded,
  responsesRetained,
  responsesSaved,
} from "./actions";
import { EMPTY_SHARDED_MAP, getMapValue, setMapValues, type ShardedMap } from "./shardedMap";

export type NodeResponses = ResponsesByStepKey<DisplayedResponse>;

export interface OpenProjectState {
  projectId: string | null;
  status: "loading" | "ready" | "failed";
  /** Rebuilt only by a load. Read a node's design values and progress from `nodes`. */
  tree: EquipmentTree;
  templateVersions: TemplateVersionsByTemplateId;
  nodes: ShardedMap<DisplayedNode>;
  rollups: ShardedMap<Rollup>;
  retainedNodeIdsByHolderId: Record<string, readonly string[]>;
  /** Has entries only for retained nodes. */
  responses: ShardedMap<NodeResponses>;
}

const initialState: OpenProjectState = {
  projectId: null,
  status: "loading",
  tree: buildTree([]),
  templateVersions: {},
  nodes: EMPTY_SHARDED_MAP,
  rollups: EMPTY_SHARDED_MAP,
  retainedNodeIdsByHolderId: {},
  responses: EMPTY_SHARDED_MAP,
};

function loadTree(state: OpenProjectState, { nodes, templateVersions }: ProjectTree) {
  const tree = buildTree(nodes);
  const progressByNodeId: ProgressByNodeId = {};
  for (const node of nodes) progressByNodeId[node.id] = node.progress ?? undefined;
  return {
    ...state,
    status: "ready" as const,
    tree,
    templateVersions,
    nodes: setMapValues(
      EMPTY_SHARDED_MAP,
      nodes.map((node) => [node.id, node] as const),
    ),
    rollups: setMapValues(
      EMPTY_SHARDED_MAP,
      Object.entries(computeRollups(tree, progressByNodeId)),
    ),
  };
}

function retainResponses(state: OpenProjectState, holderId: string, nodeIds: readonly string[]) {
  const retainedNodeIdsByHolderId = { ...state.retainedNodeIdsByHolderId, [holderId]: nodeIds };
  if (nodeIds.length === 0) delete retainedNodeIdsByHolderId[holderId];
  const retainedEntries = Object.values(retainedNodeIdsByHolderId)
    .flat()
    .map((nodeId) => [nodeId, getMapValue(state.responses, nodeId)] as const);
  return {
    ...state,
    retainedNodeIdsByHolderId,
    responses: setMapValues<NodeResponses>(EMPTY_SHARDED_MAP, retainedEntries),
  };
}

function replaceNodes(state: OpenProjectState, nodes: DisplayedNode[]): OpenProjectState {
  const changedRollups: RollupsByNodeId = {};
  const getRollup = (id: string) => changedRollups[id] ?? getMapValue(state.rollups, id);
  for (const node of nodes) {
    const updates = computeRollupUpdates(state.tree, getRollup, {
      nodeId: node.id,
      previous: getMapValue(state.nodes, node.id)?.progress ?? undefined,
      next: node.progress ?? undefined,
    });
    Object.assign(changedRollups, updates);
  }
  const entries = nodes.map((node) => [node.id, node] as const);
  return {
    ...state,
    rollups: setMapValues(state.rollups, Object.entries(changedRollups)),
    nodes: setMapValues(state.nodes, entries),
  };
}

function applySavedResponses(state: OpenProjectState, saved: SavedResponses): OpenProjectState {
  const responsesByNodeId = new Map<string, NodeResponses>();
  for (const response of saved.responses) {
    const { node_id: nodeId, step_key: stepKey } = response;
    const current = responsesByNodeId.get(nodeId) ?? getMapValue(state.responses, nodeId);
    if (current) responsesByNodeId.set(nodeId, { ...current, [stepKey]: response });
  }
  const nodes = Object.entries(saved.progressByNodeId).flatMap(([nodeId, progress]) => {
    const node = getMapValue(state.nodes, nodeId);
    return node ? [{ ...node, progress }] : [];
  });
  return {
    ...replaceNodes(state, nodes),
    responses: setMapValues(state.responses, responsesByNodeId),
  };
}

export function openProjectReducer(
  state: OpenProjectState = initialState,
  action: UnknownAction,
): OpenProjectState {
  if (projectOpened.match(action)) return { ...initialState, projectId: action.payload };
  if (responsesRetained.match(action)) {
    return retainResponses(state, action.payload.holderId, action.payload.nodeIds);
  }
  // The remaining actions are results of the database, which may arrive after another project opened.
  if (projectLoaded.match(action) && action.payload.projectId === state.projectId) {
    return loadTree(state, action.payload);
  }
  if (nodesLoaded.match(action) && action.payload.projectId === state.projectId) {
    const liveNodes = action.payload.nodes.filter((node) => state.tree.entriesById.has(node.id));
    return replaceNodes(state, liveNodes);
  }
  if (projectLoadFailed.match(action) && action.payload.projectId === state.projectId) {
    return { ...state, status: "failed" };
  }
  if (responsesLoaded.match(action) && action.payload.projectId === state.projectId) {
    const entries = Object.entries(action.payload.responses);
    return { ...state, responses: setMapValues(state.responses, entries) };
  }
  if (responsesSaved.match(action) && action.payload.project.id === state.projectId) {
    return applySavedResponses(state, action.payload);
  }
  if (nodesSaved.match(action) && action.payload.project.id === state.projectId) {
    return replaceNodes(state, action.payload.nodes);
  }
  return state;
}
