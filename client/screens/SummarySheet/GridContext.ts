import { createContext, useContext } from "react";
import type { Animated } from "react-native";

import type { SheetPermissions, ValueColumn } from "@/store/summarySheet/cells";
import type { SheetTab } from "@/store/summarySheet/sheetTabs";

import type { ColumnGroup, GridLayout } from "./gridLayout";
import type { Selection } from "./selection";

export interface GridEvents {
  onRowPress(nodeId: string): void;
  onCellPress(column: ValueColumn, rowIndex: number): void;
  onCellLongPress(column: ValueColumn, rowIndex: number): void;
  onColumnPress(column: ValueColumn): void;
}

/** Holds no reading, so a keystroke never changes it. */
export interface GridContextValue extends GridEvents {
  tab: SheetTab;
  layout: GridLayout;
  mountedGroups: ColumnGroup[];
  animatedOffsetX: Animated.Value;
  permissions: SheetPermissions;
  selection: Selection | null;
  /** The values that Fill down would write into the selected column. */
  previewValuesByRowIndex: ReadonlyMap<number, number>;
}

export const GridContext = createContext<GridContextValue | null>(null);

export function useGridContext(): GridContextValue {
  const grid = useContext(GridContext);
  if (!grid) throw new Error("useGridContext requires a SheetGrid ancestor");
  return grid;
}
