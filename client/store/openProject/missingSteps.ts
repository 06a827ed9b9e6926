import { findMissingSteps } from "@/domain/completion";
import type { EquipmentNode, Step } from "@/domain/entities";
import { getResponses } from "@/lib/database";

import type { AppThunk } from "../types";
import { withOpenProject } from "./loadThunks";
import { selectNode, selectNodeVersion, selectTree } from "./selectors";

interface MissingStep {
  node: EquipmentNode;
  step: Step;
}

export interface MissingSteps {
  totalCount: number;
  /** In tree order, and only of the first MAX_LISTED_ITEM_COUNT incomplete items. */
  steps: MissingStep[];
}

/** Keeps the Submit check quick on a large project that has barely been started. */
const MAX_LISTED_ITEM_COUNT = 300;

export const loadMissingSteps: AppThunk<Promise<MissingSteps>> = async (dispatch, getState) => {
  const state = getState();
  const countMissing = (node: EquipmentNode) =>
    selectNode(state, node.id)?.progress?.missingRequiredCount ?? 0;
  const nodes = selectTree(state)
    .entries.map((entry) => entry.node)
    .filter((node) => countMissing(node) > 0);
  const listedNodes = nodes.slice(0, MAX_LISTED_ITEM_COUNT);
  const responses = await dispatch(
    withOpenProject((database, projectId) =>
      getResponses(
        database,
        projectId,
        listedNodes.map((node) => node.id),
      ),
    ),
  );
  return {
    totalCount: nodes.reduce((count, node) => count + countMissing(node), 0),
    steps: listedNodes.flatMap((node) => {
      const steps = selectNodeVersion(state, node.id)?.steps ?? [];
      return findMissingSteps(steps, responses[node.id] ?? {}).map((step) => ({ node, step }));
    }),
  };
};
