import type { Step } from "@/domain/entities";
import {
  computeStepTotals,
  replaceReading,
  sumReadings,
  type StepReading,
  type StepTotals,
} from "@/domain/totals";

import { selectNode, selectNodeResponses } from "../openProject/selectors";
import { getChangedKeys } from "../openProject/shardedMap";
import type { AppState } from "../types";
import { getStepReading } from "./cells";
import type { SheetTab } from "./sheetTabs";

/**
 * The first call sums every row of tab. Later calls apply only the rows that changed since the
 * previous call, so the cost of a keystroke does not depend on the row count.
 */
export function createTotalsSelector(tab: SheetTab, step: Step): (state: AppState) => StepTotals {
  const readingsByNodeId = new Map<string, StepReading | null>();
  let sums = sumReadings([]);
  let totals = computeStepTotals(step, sums);
  let previousProject: AppState["openProject"] | undefined;

  function findChangedNodeIds({ nodes, responses }: AppState["openProject"]): Iterable<string> {
    if (!previousProject) return tab.nodeIds;
    const nodeIds = [
      ...getChangedKeys(previousProject.nodes, nodes),
      ...getChangedKeys(previousProject.responses, responses),
    ];
    return new Set(nodeIds.filter((nodeId) => readingsByNodeId.has(nodeId)));
  }

  return (state) => {
    if (state.openProject === previousProject) return totals;
    const previousSums = sums;
    for (const nodeId of findChangedNodeIds(state.openProject)) {
      const responses = selectNodeResponses(state, nodeId) ?? {};
      const designValues = selectNode(state, nodeId)?.design_values ?? {};
      const reading = getStepReading(tab.numericSteps, step, responses, designValues);
      sums = replaceReading(sums, readingsByNodeId.get(nodeId) ?? null, reading);
      readingsByNodeId.set(nodeId, reading);
    }
    previousProject = state.openProject;
    if (sums !== previousSums) totals = computeStepTotals(step, sums);
    return totals;
  };
}
