import { weakMapMemoize } from "@reduxjs/toolkit";

import type { DesignValues, Step } from "@/domain/entities";
import {
  computeStepTotals,
  EMPTY_STEP_SUMS,
  replaceReading,
  type StepReading,
  type StepTotals,
} from "@/domain/totals";

import type { OpenProjectState } from "../openProject/reducer";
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

/** Memoised, because the totals of each mounted step ask about the same change. */
const listChangedNodeIds = weakMapMemoize((previous: OpenProjectState, next: OpenProjectState) => [
  ...new Set([
    ...getChangedKeys(previous.nodes, next.nodes),
    ...getChangedKeys(previous.responses, next.responses),
  ]),
]);

/**
 * The first call sums every row of tab. Later calls apply only the rows that changed since the
 * previous call, so the cost of a keystroke does not depend on the row count.
 */
export function createTotalsSelector(tab: SheetTab, step: Step): (state: AppState) => StepTotals {
  const summedRows = new Map<string, SummedRow>();
  let sums = EMPTY_STEP_SUMS;
  let totals = computeStepTotals(step, sums);
  let previousProject: OpenProjectState | undefined;

  return (state) => {
    if (state.openProject === previousProject) return totals;
    const previousSums = sums;
    const nodeIds = previousProject
      ? listChangedNodeIds(previousProject, state.openProject)
      : tab.nodeIds;
    for (const nodeId of nodeIds) {
      const row = summedRows.get(nodeId);
      if (previousProject && !row) continue;
      const responses = selectNodeResponses(state, nodeId) ?? {};
      const designValues = selectNode(state, nodeId)?.design_values ?? {};
      const source = step.calculation ? responses : responses[step.step_key];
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
