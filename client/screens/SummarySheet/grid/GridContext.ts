import { createContext, useContext, useLayoutEffect, useMemo, useRef } from "react";
import type { Animated } from "react-native";

import type { SheetPermissions, ValueColumn } from "@/store/summarySheet/cells";
import type { SheetTab } from "@/store/summarySheet/sheetTabs";

import type { ColumnGroup, GridLayout } from "./gridLayout";
import type { Selection } from "../selection";

export interface GridEvents {
  onRowPress(nodeId: string): void;
  onCellPress(column: ValueColumn, rowIndex: number): void;
  onCellLongPress(column: ValueColumn, rowIndex: number): void;
  onColumnPress(column: ValueColumn): void;
}

/** Holds no reading and no selection, so entering a column never changes it. */
export interface GridContextValue extends GridEvents {
  tab: SheetTab;
  layout: GridLayout;
  mountedGroups: ColumnGroup[];
  animatedOffsetX: Animated.Value;
  permissions: SheetPermissions;
}

/** Apart from GridContext, so that moving to the next cell re-renders only two rows. */
interface GridSelection {
  selection: Selection | null;
  /** The values that Fill down would write into the selected column. */
  previewValuesByRowIndex: ReadonlyMap<number, number>;
}

export const GridContext = createContext<GridContextValue | null>(null);

export const GridSelectionContext = createContext<GridSelection>({
  selection: null,
  previewValuesByRowIndex: new Map(),
});

export function useGridSelection(): GridSelection {
  return useContext(GridSelectionContext);
}

/** Returns handlers that keep their identity and call the latest events. */
export function useStableEvents(events: GridEvents): GridEvents {
  const eventsRef = useRef(events);
  useLayoutEffect(() => {
    eventsRef.current = events;
  });
  return useMemo(
    () => ({
      onRowPress: (nodeId) => eventsRef.current.onRowPress(nodeId),
      onCellPress: (column, rowIndex) => eventsRef.current.onCellPress(column, rowIndex),
      onCellLongPress: (column, rowIndex) => eventsRef.current.onCellLongPress(column, rowIndex),
      onColumnPress: (column) => eventsRef.current.onColumnPress(column),
    }),
    [],
  );
}

export function useGridContext(): GridContextValue {
  const grid = useContext(GridContext);
  if (!grid) throw new Error("useGridContext requires a SheetGrid ancestor");
  return grid;
}
