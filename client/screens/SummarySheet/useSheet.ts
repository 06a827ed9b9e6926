import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { useAppSelector } from "@/hooks/useAppStore";
import { selectCanEditResponses } from "@/store/openProject/selectors";
import { selectIsAuthor } from "@/store/session/sessionSlice";
import type { ValueColumn } from "@/store/summarySheet/cells";
import { getFillWrites, type FillRequest } from "@/store/summarySheet/fillThunks";
import type { SheetTab } from "@/store/summarySheet/sheetTabs";

import { useLockedCellNotice } from "./entry/useLockedCellNotice";
import { useFillActions, useFillPreview } from "./fill/useFill";
import type { GridEvents } from "./grid/GridContext";
import { isSameColumn } from "./selection";
import { useSheetSelection } from "./useSheetSelection";

/** The selection and Fill state of a sheet, and what a press on the grid does in each mode. */
export function useSheet(projectId: string, tab: SheetTab) {
  const navigation = useNavigation();
  const canEditReadings = useAppSelector(selectCanEditResponses);
  const isAuthor = useAppSelector(selectIsAuthor);
  const permissions = { canEditReadings, canEditDesignValues: canEditReadings && isAuthor };
  const sheetSelection = useSheetSelection(tab, permissions);
  const { selection, editCell, selectRange, clearSelection } = sheetSelection;
  const explainLockedCell = useLockedCellNotice(projectId);
  const fillActions = useFillActions(tab.version.template_id);
  const [overwrite, setOverwrite] = useState(false);

  const range = selection?.mode === "range" ? selection : null;
  // Overwrite applies to one range, so that it is never on unnoticed.
  if (!range && overwrite) setOverwrite(false);

  const fillRequest: FillRequest | null = range && {
    column: range.column,
    nodeIds: range.rows.map((row) => row.nodeId),
    increment: null,
    overwrite,
  };
  const fillPreview = useFillPreview(fillRequest);
  const previewValuesByRowIndex = new Map(
    range && fillPreview
      ? getFillWrites(fillPreview.plan).map(({ offset, value }) => [
          range.firstIndex + offset,
          value,
        ])
      : [],
  );

  function selectToLastRow(column: ValueColumn, firstIndex: number): void {
    selectRange(column, firstIndex, tab.rows.length - 1);
  }

  const events: GridEvents = {
    onRowPress(nodeId) {
      clearSelection();
      navigation.navigate("TestRun", { projectId, nodeId });
    },
    onCellLongPress: (column, rowIndex) => selectRange(column, rowIndex, rowIndex),
    onColumnPress: (column) => selectToLastRow(column, 0),
    onCellPress(column, rowIndex) {
      const row = tab.rows[rowIndex];
      if (range && isSameColumn(range.column, column)) {
        const anchorIndex = rowIndex < range.firstIndex ? range.lastIndex : range.firstIndex;
        selectRange(column, anchorIndex, rowIndex);
      } else if (row && !explainLockedCell(column, row)) {
        editCell(column, rowIndex);
      }
    },
  };

  async function applyFill(request: FillRequest): Promise<void> {
    if (await fillActions.applyFill(request)) clearSelection();
  }

  return {
    permissions,
    sheetSelection,
    events,
    fillActions,
    fillRequest,
    fillPreview,
    previewValuesByRowIndex,
    setOverwrite,
    selectToLastRow,
    applyFill,
  };
}
