import { useState } from "react";

import {
  isColumnEditable,
  type SheetPermissions,
  type ValueColumn,
} from "@/store/summarySheet/cells";
import type { SheetTab } from "@/store/summarySheet/sheetTabs";

import { resolveSelection, type Selection, type StoredSelection } from "./selection";

export interface SheetSelection {
  selection: Selection | null;
  editCell(column: ValueColumn, rowIndex: number): void;
  /** The two indexes may be in either order. */
  selectRange(column: ValueColumn, anchorIndex: number, otherIndex: number): void;
  clearSelection(): void;
}

export function useSheetSelection(tab: SheetTab, permissions: SheetPermissions): SheetSelection {
  const [stored, setStored] = useState<StoredSelection | null>(null);
  const selection = resolveSelection(tab, stored);

  function selectCells(mode: Selection["mode"], column: ValueColumn, ...indexes: number[]): void {
    const firstNodeId = tab.rows[Math.min(...indexes)]?.nodeId;
    const lastNodeId = tab.rows[Math.max(...indexes)]?.nodeId;
    if (!firstNodeId || !lastNodeId) return;
    setStored({
      mode,
      stepKey: column.step.step_key,
      field: column.field,
      firstNodeId,
      lastNodeId,
    });
  }

  return {
    selection: selection && isColumnEditable(selection.column, permissions) ? selection : null,
    editCell: (column, rowIndex) => selectCells("edit", column, rowIndex),
    selectRange: (column, anchorIndex, otherIndex) =>
      selectCells("range", column, anchorIndex, otherIndex),
    clearSelection: () => setStored(null),
  };
}
