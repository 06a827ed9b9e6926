import type { DisplayedResponse, TemplateVersion } from "@/domain/entities";
import type { EquipmentTree } from "@/domain/tree";
import type { Rollup } from "@/domain/treeRollups";
import type { DisplayedNode, TemplateVersionsByTemplateId } from "@/lib/database";

import { selectIsProjectEditable } from "../projects/projectsSlice";
import type { AppState } from "../types";
import type { NodeResponses } from "./reducer";
import { getMapValue } from "./shardedMap";

export function selectOpenProjectId(state: AppState): string | null {
  return state.openProject.projectId;
}

export function selectCanEditResponses(state: AppState): boolean {
  return selectIsProjectEditable(state, selectOpenProjectId(state));
}

export function selectTree(state: AppState): EquipmentTree {
  return state.openProject.tree;
}

export function selectTemplateVersions(state: AppState): TemplateVersionsByTemplateId {
  return state.openProject.templateVersions;
}

export function selectNode(state: AppState, nodeId: string): DisplayedNode | undefined {
  return getMapValue(state.openProject.nodes, nodeId);
}

export function selectNodeVersion(state: AppState, nodeId: string): TemplateVersion | undefined {
  const templateId = selectNode(state, nodeId)?.template_id;
  return templateId ? selectTemplateVersions(state)[templateId] : undefined;
}

/** Undefined for a node without children. */
export function selectRollup(state: AppState, nodeId: string): Rollup | undefined {
  return getMapValue(state.openProject.rollups, nodeId);
}

/** Undefined unless a screen retains the node's responses and they have loaded. */
export function selectNodeResponses(state: AppState, nodeId: string): NodeResponses | undefined {
  return getMapValue(state.openProject.responses, nodeId);
}

export function selectResponse(
  state: AppState,
  nodeId: string,
  stepKey: string,
): DisplayedResponse | undefined {
  return selectNodeResponses(state, nodeId)?.[stepKey];
}

/** Retained responses stay loaded, so the selector stops checking each node once all have loaded. */
export function createResponsesLoadedSelector(
  nodeIds: readonly string[],
): (state: AppState) => boolean {
  let isLoaded = false;
  return (state) => {
    isLoaded ||= nodeIds.every((nodeId) => selectNodeResponses(state, nodeId) !== undefined);
    return isLoaded;
  };
}
