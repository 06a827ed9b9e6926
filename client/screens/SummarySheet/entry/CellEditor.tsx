import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { useAppStore } from "@/hooks/useAppStore";
import { selectCell, type ValueColumn } from "@/store/summarySheet/cells";
import type { SheetRow } from "@/store/summarySheet/sheetTabs";

import { EntryBar } from "./EntryBar";

interface CellEditorProps {
  column: ValueColumn;
  /** In the order that Previous and Next follow. */
  rows: readonly SheetRow[];
  rowIndex: number;
  onMove(rowIndex: number): void;
  onDone(): void;
  onFill?(): void;
}

interface EditedCell {
  key: string;
  column: ValueColumn;
  row: SheetRow;
}

/**
 * Edits one cell in a bar above the keyboard. The input is outside the list, so recycling a row
 * cannot unmount it. Unmounting a focused input closes the keyboard, so the bar of the previous
 * cell stays mounted, invisibly, until the bar of the next one has taken the focus.
 */
export function CellEditor({ column, rows, rowIndex, onMove, onDone, onFill }: CellEditorProps) {
  const store = useAppStore();
  const [focusedCell, setFocusedCell] = useState<EditedCell | null>(null);
  const row = rows[rowIndex];
  if (!row) return null;
  const cell = { key: `${row.nodeId}/${column.step.step_key}/${column.field}`, column, row };
  const mountedCells = focusedCell && focusedCell.key !== cell.key ? [focusedCell, cell] : [cell];

  /** Skips cells that are N/A or in conflict. Null past either end of the column. */
  function findEditableIndex(direction: 1 | -1): number | null {
    for (let index = rowIndex + direction; ; index += direction) {
      const nodeId = rows[index]?.nodeId;
      if (!nodeId) return null;
      const { isNotApplicable, hasConflict } = selectCell(store.getState(), column, nodeId);
      if (!isNotApplicable && !hasConflict) return index;
    }
  }

  function handleMove(direction: 1 | -1) {
    const index = findEditableIndex(direction);
    if (index !== null) onMove(index);
    else if (direction === 1) onDone();
  }

  return (
    <View>
      {mountedCells.map((mountedCell) => (
        <View
          key={mountedCell.key}
          // Flattening and unflattening a view re-parents its input, which drops the focus.
          collapsable={false}
          aria-hidden={mountedCell !== cell}
          style={mountedCell !== cell && styles.outgoing}
        >
          <EntryBar
            column={mountedCell.column}
            row={mountedCell.row}
            isActive={mountedCell === cell}
            hasPrevious={rowIndex > 0}
            hasNext={rowIndex < rows.length - 1}
            onFocus={() => setFocusedCell(mountedCell)}
            onMove={handleMove}
            onDone={onDone}
            onFill={onFill}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  outgoing: { position: "absolute", left: 0, right: 0, opacity: 0, pointerEvents: "none" },
});
