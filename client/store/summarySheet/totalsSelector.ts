import type { DesignValues, Step } from "@/domain/entities";
import {
  computeStepTotals,
  EMPTY_STEP_SUMS,
  replaceReading,
  type StepReading,
  type StepTotals,
} from "@/domain/totals";

import { selectNode, selectNodeResponses } from "../openProject/selectors";
import { getChangedKeys } from "../openProject/shardedMap";
import type { AppState } from "../types";
import { getStepReading } from "./cells";
import type { SheetTab } from "./sheetTabs";

interface SummedRow {
  /** The step's response, or all of the row's responses for a calculated step. */
  source: object | undefined;
  designValues: DesignValues;
  reading: StepReading | null;
}

/**
 * The first call sums every row of tab. Later calls apply only the rows that changed since the
 * previous call, so the cost of a keystroke does not depend on the row count.
 */
export function createTotalsSelector(tab: SheetTab, step: Step): (state: AppState) => StepTotals {
  const summedRows = new Map<string, SummedRow>();
  let sums = EMPTY_STEP_SUMS;
  let totals = computeStepTotals(step, sums);
  let previousProject: AppState["openProject"] | undefined;

  function findChangedNodeIds({ nodes, responses }: AppState["openProject"]): Iterable<string> {
    if (!previousProject) return tab.nodeIds;
    const nodeIds = [
      ...getChangedKeys(previousProject.nodes, nodes),
      ...getChangedKeys(previousProject.responses, responses),
    ];
    return new Set(nodeIds.filter((nodeId) => summedRows.has(nodeId)));
  }

  return (state) => {
    if (state.openProject === previousProject) return totals;
    const previousSums = sums;
    for (const nodeId of findChangedNodeIds(state.openProject)) {
      const responses = selectNodeResponses(state, nodeId) ?? {};
      const designValues = selectNode(state, nodeId)?.design_values ?? {};
      const source = step.calculation ? responses : responses[step.step_key];
      const row = summedRows.get(nodeId);
      if (row && row.source === source && row.designValues === designValues) continue;
      const reading = getStepReading(tab.numericSteps, step, responses, designValues);
      sums = replaceReading(sums, row?.reading ?? null, reading);
      summedRows.set(nodeId, { source, designValues, reading });
    }
    previousProject = state.openProject;
    if (sums !== previousSums) totals = computeStepTotals(step, sums);
    return totals;
  };
}
