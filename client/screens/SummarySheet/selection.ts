import type { Step } from "@/domain/entities";
import type { ValueColumn, ValueField } from "@/store/summarySheet/cells";
import type { SheetRow, SheetTab } from "@/store/summarySheet/sheetTabs";

/** Holds keys rather than indexes, because a pull may add or remove rows while it exists. */
export interface StoredSelection {
  /** "edit" has one cell and the editor open; "range" has the Fill controls open. */
  mode: "edit" | "range";
  stepKey: string;
  field: ValueField;
  firstNodeId: string;
  lastNodeId: string;
}

export interface Selection {
  mode: StoredSelection["mode"];
  column: ValueColumn;
  firstIndex: number;
  lastIndex: number;
  rows: SheetRow[];
}

/** Null if the selection's step or one of its end rows no longer exists. */
export function resolveSelection(tab: SheetTab, stored: StoredSelection | null): Selection | null {
  if (!stored) return null;
  const step = tab.numericSteps.find(({ step_key }) => step_key === stored.stepKey);
  const firstIndex = tab.nodeIds.indexOf(stored.firstNodeId);
  const lastIndex = tab.nodeIds.indexOf(stored.lastNodeId);
  if (!step || firstIndex < 0 || lastIndex < firstIndex) return null;
  const rows = tab.rows.slice(firstIndex, lastIndex + 1);
  return { mode: stored.mode, column: { step, field: stored.field }, firstIndex, lastIndex, rows };
}

export function isSameColumn(
  left: { step: Step; field: string },
  right: { step: Step; field: string },
): boolean {
  return left.step.step_key === right.step.step_key && left.field === right.field;
}
