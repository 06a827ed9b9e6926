import { computeReadings } from "@/domain/completion";
import type { DesignValues, DisplayedResponse, EntryMethod, Step } from "@/domain/entities";
import type { FillCell } from "@/domain/fill";
import { evaluateReading, getDesignValue } from "@/domain/tolerance";
import type { StepReading } from "@/domain/totals";
import type { ResponseEdit } from "@/lib/database";

import { saveDesignValues, saveResponses } from "../openProject/editThunks";
import type { NodeResponses } from "../openProject/reducer";
import { selectNode, selectResponse } from "../openProject/selectors";
import type { AppState, AppThunk } from "../types";

/** The columns that hold a value, as opposed to a percent or difference. */
export type ValueField = "design" | "initial" | "measured";

export interface ValueColumn {
  step: Step;
  field: ValueField;
}

export interface SheetCell extends FillCell {
  /** Undefined for a design value, and for a step without a response. */
  response: DisplayedResponse | undefined;
}

export interface CellEdit {
  nodeId: string;
  value: number | null;
  baseRev: number | null;
  entryMethod: EntryMethod;
  /** Replaces the N/A mark of the response. */
  naMark?: Pick<DisplayedResponse, "na" | "na_reason">;
}

export const CLEARED_NA_MARK = { na: false, na_reason: "" };

export interface SheetPermissions {
  canEditReadings: boolean;
  canEditDesignValues: boolean;
}

export function isColumnEditable({ step, field }: ValueColumn, permissions: SheetPermissions) {
  return field === "design"
    ? permissions.canEditDesignValues && step.design_source === "per_equipment"
    : permissions.canEditReadings && step.input === "number";
}

export function getResponseField(field: ValueField): "initial_num" | "value_num" {
  return field === "initial" ? "initial_num" : "value_num";
}

/** Null when the step is N/A. */
export function getStepReading(
  steps: readonly Step[],
  step: Step,
  responses: NodeResponses,
  designValues: DesignValues,
): StepReading | null {
  const response = responses[step.step_key];
  if (response?.na) return null;
  const reading = step.calculation
    ? computeReadings(steps, responses).get(step.step_key)
    : response?.value_num;
  return {
    ...evaluateReading(step, reading ?? null, getDesignValue(step, designValues)),
    initialValue: response?.initial_num ?? null,
  };
}

/** The stored value of a cell. A calculated result is not stored; see getStepReading. */
export function selectCell(state: AppState, column: ValueColumn, nodeId: string): SheetCell {
  const { step, field } = column;
  if (field === "design") {
    const value = getDesignValue(step, selectNode(state, nodeId)?.design_values ?? {});
    return { value, isNotApplicable: false, hasConflict: false, response: undefined };
  }
  const response = selectResponse(state, nodeId, step.step_key);
  return {
    value: response && !response.na ? response[getResponseField(field)] : null,
    isNotApplicable: response?.na ?? false,
    hasConflict: response?.sync_state === "conflict",
    response,
  };
}

/** Writes cells of one column in one transaction. */
export function saveCells({ step, field }: ValueColumn, edits: readonly CellEdit[]): AppThunk {
  if (field === "design") {
    return saveDesignValues(
      edits.map(({ nodeId, value }) => ({ nodeId, stepKey: step.step_key, value })),
    );
  }
  return saveResponses(
    edits.map(({ nodeId, value, baseRev, entryMethod, naMark }): ResponseEdit => {
      const changes = { ...naMark, [getResponseField(field)]: value };
      return { nodeId, step, baseRev, entryMethod, changes };
    }),
  );
}
