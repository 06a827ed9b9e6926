import { useEffect, useState } from "react";
import { Gesture, type PanGesture } from "react-native-gesture-handler";

import { playPressHaptic } from "@/components";
import { isColumnEditable, type ValueColumn } from "@/store/summarySheet/cells";

import type { GridContextValue } from "./GridContext";
import { findColumn, isValueColumn } from "./gridLayout";
import type { GridScroller } from "./GridScroller";
import { RangeDrag } from "./RangeDrag";
import type { SheetSelection } from "../useSheetSelection";

/** A cell's own long press starts the range, and keeps the release from counting as a tap. */
export const CELL_LONG_PRESS_MS = 300;
/** Later than that, because activating the drag cancels the cell's press. */
const DRAG_ACTIVATION_MS = CELL_LONG_PRESS_MS + 50;

interface RangeGestures {
  /** For the whole grid: holding a cell and dragging selects a range. */
  longPressGesture: PanGesture;
  /** For the handle at the corner of the selection. */
  handleGesture: PanGesture;
}

export function useRangeGestures(
  { tab, layout, permissions }: Pick<GridContextValue, "tab" | "layout" | "permissions">,
  scroller: GridScroller,
  { selection, selectRange }: SheetSelection,
): RangeGestures {
  const [drag] = useState(() => new RangeDrag(scroller));
  useEffect(() => () => drag.end(), [drag]);
  const { rowHeight, headerHeight, frozenWidth } = layout;
  const rowCount = tab.rows.length;

  function createDragGesture(): PanGesture {
    return Gesture.Pan()
      .runOnJS(true)
      .onUpdate((event) => drag.move(event.absoluteY))
      .onEnd(() => drag.end());
  }

  function beginDrag(column: ValueColumn, anchorIndex: number, viewportY: number, windowY: number) {
    const onRowChange = (rowIndex: number) => selectRange(column, anchorIndex, rowIndex);
    drag.begin({ viewportY, windowY, rowCount, rowHeight, onRowChange });
    playPressHaptic();
  }

  const longPressGesture = createDragGesture()
    .activateAfterLongPress(DRAG_ACTIVATION_MS)
    .onStart((event) => {
      const viewportY = event.y - headerHeight;
      const contentX = event.x + scroller.offsetX;
      const rowIndex = Math.floor((viewportY + scroller.offsetY) / rowHeight);
      const column = findColumn(layout, ({ left, width }) => contentX < left + width);
      const isOnRows = viewportY >= 0 && viewportY < scroller.viewportHeight;
      if (!isOnRows || event.x < frozenWidth || rowIndex >= rowCount) return;
      if (!column || !isValueColumn(column) || !isColumnEditable(column, permissions)) return;
      beginDrag(column, rowIndex, viewportY, event.absoluteY);
    });

  const handleGesture = createDragGesture()
    // Activates before the scroll views around it can.
    .minDistance(0)
    .onStart((event) => {
      if (!selection) return;
      const viewportY = (selection.lastIndex + 0.5) * rowHeight - scroller.offsetY;
      beginDrag(selection.column, selection.firstIndex, viewportY, event.absoluteY);
    });

  return { longPressGesture, handleGesture };
}
