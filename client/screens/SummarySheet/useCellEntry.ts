import { useEffect, useEffectEvent, useRef } from "react";
import { shallowEqual } from "react-redux";

import { useToast } from "@/components";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { useNumberEntry, type NumberEntry } from "@/hooks/useNumberEntry";
import { describeError } from "@/lib/api/errorMessages";
import {
  isNegativeAllowed,
  saveCells,
  selectCell,
  type ValueColumn,
} from "@/store/summarySheet/cells";
import type { SheetRow } from "@/store/summarySheet/sheetTabs";

/** The entry state of one cell. A problem that outlives the editor is reported in a toast. */
export function useCellEntry(column: ValueColumn, { nodeId, label }: SheetRow): NumberEntry {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const isMountedRef = useRef(true);
  const cell = useAppSelector((state) => selectCell(state, column, nodeId), shallowEqual);

  function reportUnsaved(reason: string): void {
    showToast({ tone: "danger", message: `${label} was not saved. ${reason}` });
  }

  function saveValue(value: number | null, baseRev: number | null): Promise<void> {
    const saving = dispatch(saveCells(column, [{ nodeId, value, baseRev, entryMethod: "typed" }]));
    saving.catch((error: unknown) => isMountedRef.current || reportUnsaved(describeError(error)));
    return saving;
  }

  const entry = useNumberEntry({
    value: cell.value,
    baseRev: cell.response?.base_rev ?? null,
    unit: column.step.unit,
    isNegativeAllowed: isNegativeAllowed(column.step),
    save: saveValue,
  });

  const reportEntryError = useEffectEvent(() => {
    if (entry.errorMessage) reportUnsaved(entry.errorMessage);
  });
  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
      reportEntryError();
    };
  }, []);

  return entry;
}
