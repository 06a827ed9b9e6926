import { shallowEqual } from "react-redux";

import { allowsNegativeInStep } from "@/domain/units";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { useNumberEntry, type NumberEntry } from "@/hooks/useNumberEntry";
import {
  CLEARED_NA_MARK,
  saveCells,
  selectCell,
  type ValueColumn,
} from "@/store/summarySheet/cells";
import type { SheetRow } from "@/store/summarySheet/sheetTabs";

export function useCellEntry(column: ValueColumn, { nodeId, label }: SheetRow): NumberEntry {
  const dispatch = useAppDispatch();
  const cell = useAppSelector((state) => selectCell(state, column, nodeId), shallowEqual);

  function saveValue(value: number | null, baseRev: number | null): Promise<void> {
    // A pull can mark the cell N/A while it is edited. That mark must not hide the typed value.
    const naMark = CLEARED_NA_MARK;
    return dispatch(saveCells(column, [{ nodeId, value, baseRev, entryMethod: "typed", naMark }]));
  }

  return useNumberEntry({
    label,
    value: cell.value,
    baseRev: cell.response?.base_rev ?? null,
    unit: column.step.unit,
    isNegativeAllowed: allowsNegativeInStep(column.step),
    save: saveValue,
  });
}
