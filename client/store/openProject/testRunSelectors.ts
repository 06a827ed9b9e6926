import { createSelector } from "@reduxjs/toolkit";

import { evaluateSteps, type EvaluationsByStepKey } from "@/domain/completion";

import type { AppState } from "../types";
import { selectNode, selectNodeResponses, selectNodeVersion } from "./selectors";

/** Memoised, so that a save evaluates the item once however many calculated steps read it. */
export const selectNodeEvaluations = createSelector(
  selectNodeVersion,
  selectNodeResponses,
  (state: AppState, nodeId: string) => selectNode(state, nodeId)?.design_values,
  (version, responses, designValues): EvaluationsByStepKey =>
    evaluateSteps(version?.steps ?? [], responses ?? {}, designValues ?? {}),
);
