import { createSelector } from "@reduxjs/toolkit";

import { computeBalance, type BalancedOutlet } from "@/domain/balancing";
import type { Step } from "@/domain/entities";
import { getQuantity } from "@/domain/units";

import { getMapValue } from "../openProject/shardedMap";
import type { AppState } from "../types";
import { getStepReading } from "./cells";
import type { SheetRow, SheetTab } from "./sheetTabs";

/** The outlets under one parent. */
export interface Branch {
  parentId: string;
  rows: SheetRow[];
}

/** Steps that measure a flow against a design value. A free-text unit may be a flow too. */
export function getBalanceSteps(tab: SheetTab): Step[] {
  return tab.numericSteps.filter((step) => {
    const quantity = getQuantity(step.unit);
    const isFlow = quantity === null || quantity === "airflow" || quantity === "water_flow";
    return isFlow && step.design_source !== "none";
  });
}

/** Omits a parent with a single outlet, which has nothing to be balanced against. */
export function getBranches(tab: SheetTab): Branch[] {
  const branchesByParentId = new Map<string, Branch>();
  for (const row of tab.rows) {
    if (row.parentId === null) continue;
    const branch = branchesByParentId.get(row.parentId) ?? { parentId: row.parentId, rows: [] };
    branch.rows.push(row);
    branchesByParentId.set(row.parentId, branch);
  }
  return [...branchesByParentId.values()].filter((branch) => branch.rows.length > 1);
}

/** Selects the branch's outlets that are not N/A, sorted by percent of design. */
export function createBalanceSelector(
  tab: SheetTab,
  step: Step,
  branch: Branch,
): (state: AppState) => BalancedOutlet[] {
  return createSelector(
    (state: AppState) => state.openProject.nodes,
    (state: AppState) => state.openProject.responses,
    (nodes, responses) =>
      computeBalance(
        branch.rows.flatMap(({ nodeId }) => {
          const designValues = getMapValue(nodes, nodeId)?.design_values ?? {};
          const nodeResponses = getMapValue(responses, nodeId) ?? {};
          const stepReading = getStepReading(tab.numericSteps, step, nodeResponses, designValues);
          if (!stepReading) return [];
          const { value, initialValue, designValue } = stepReading;
          return [
            { nodeId, reading: value ?? initialValue, isInitial: value === null, designValue },
          ];
        }),
      ),
  );
}
