import { lruMemoize } from "@reduxjs/toolkit";

import { computeFillDown, computeFillSeries, type FillPlan, type FillWrite } from "@/domain/fill";
import { allowsNegativeInStep } from "@/domain/units";

import type { AppState, AppThunk } from "../types";
import {
  CLEARED_NA_MARK,
  getResponseField,
  saveCells,
  selectCell,
  type CellEdit,
  type SheetCell,
  type ValueColumn,
} from "./cells";

export interface FillRequest {
  column: ValueColumn;
  /** The selected rows, from the top. The first is the source. */
  nodeIds: readonly string[];
  /** Null for Fill down. */
  increment: number | null;
  overwrite: boolean;
}

/** What a Fill wrote and replaced, for Undo. */
export interface FillRecord {
  column: ValueColumn;
  cells: { nodeId: string; filledValue: number; previousCell: SheetCell }[];
}

export interface FillPreview {
  cells: SheetCell[];
  plan: FillPlan;
}

function selectFillPreview(state: AppState, request: FillRequest): FillPreview {
  const { column, nodeIds, increment, overwrite } = request;
  const cells = nodeIds.map((nodeId) => selectCell(state, column, nodeId));
  const options = { overwrite, allowsNegative: allowsNegativeInStep(column.step) };
  const plan =
    increment === null
      ? computeFillDown(cells, options)
      : computeFillSeries(cells, increment, options);
  return { cells, plan };
}

export function createFillPreviewSelector(request: FillRequest): (state: AppState) => FillPreview {
  return lruMemoize(
    (state: AppState) => selectFillPreview(state, request),
    (left: AppState, right: AppState) => left.openProject === right.openProject,
  );
}

export function getFillWrites(plan: FillPlan): FillWrite[] {
  return plan.status === "ready" ? plan.writes : [];
}

export function fillCells(request: FillRequest): AppThunk<Promise<FillRecord>> {
  return async (dispatch, getState) => {
    const { cells, plan } = selectFillPreview(getState(), request);
    const filledCells = getFillWrites(plan).flatMap(({ offset, value }) => {
      const nodeId = request.nodeIds[offset];
      const previousCell = cells[offset];
      return nodeId && previousCell ? [{ nodeId, filledValue: value, previousCell }] : [];
    });
    const edits = filledCells.map(({ nodeId, filledValue, previousCell }): CellEdit => ({
      nodeId,
      value: filledValue,
      baseRev: previousCell.response?.base_rev ?? null,
      entryMethod: "filled",
      naMark: previousCell.isNotApplicable ? CLEARED_NA_MARK : undefined,
    }));
    await dispatch(saveCells(request.column, edits));
    return { column: request.column, cells: filledCells };
  };
}

/** Restores the cells that still hold their filled value, and resolves to their count. */
export function undoFill({ column, cells }: FillRecord): AppThunk<Promise<number>> {
  return async (dispatch, getState) => {
    const edits = cells.flatMap(({ nodeId, filledValue, previousCell }): CellEdit[] => {
      const cell = selectCell(getState(), column, nodeId);
      if (cell.value !== filledValue || cell.hasConflict) return [];
      const { response } = previousCell;
      return [
        {
          nodeId,
          // The response also has the value that an N/A mark was hiding.
          value: response ? response[getResponseField(column.field)] : previousCell.value,
          baseRev: cell.response?.base_rev ?? null,
          entryMethod: response?.entry_method ?? "typed",
          naMark: response?.na ? { na: true, na_reason: response.na_reason } : undefined,
        },
      ];
    });
    await dispatch(saveCells(column, edits));
    return edits.length;
  };
}
