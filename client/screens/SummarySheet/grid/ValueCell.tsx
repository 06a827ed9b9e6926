import { StyleSheet, View } from "react-native";
import { shallowEqual } from "react-redux";

import { AppIcon, RowPressable, useThemeTokens } from "@/components";
import { spaceScale } from "@/constants";
import { formatNumber } from "@/domain/numberFormat";
import { useAppSelector } from "@/hooks/useAppStore";
import { useNumberLocale } from "@/hooks/useNumberLocale";
import { isColumnEditable, selectCell } from "@/store/summarySheet/cells";
import type { SheetRow } from "@/store/summarySheet/sheetTabs";

import { useGridContext } from "./GridContext";
import { describeColumn, type GridValueColumn } from "./gridLayout";
import { BLANK_TEXT, CellText, getCellStyle } from "./GridParts";
import { isSameColumn, type Selection } from "../selection";
import { CELL_LONG_PRESS_MS } from "./useRangeGestures";

const OUTLINE_WIDTH = 2;

const SYNC_PROBLEMS = {
  conflict: { tone: "warning", icon: "alert-triangle", label: "in conflict" },
  failed: { tone: "danger", icon: "alert-circle", label: "failed to sync" },
} as const;

export interface RowProps {
  row: SheetRow;
  rowIndex: number;
  /** Null unless the selection includes this row. */
  selection: Selection | null;
  /** What Fill down would write into this row of the selected column. */
  previewValue: number | undefined;
}

interface ValueCellProps extends RowProps {
  column: GridValueColumn;
  /** Shown when the column is the result of a calculated step. */
  result: number | null;
}

export function ValueCell(props: ValueCellProps) {
  const { column, row, rowIndex, selection, previewValue, result } = props;
  const { colors } = useThemeTokens();
  const locale = useNumberLocale();
  const { permissions, onCellPress, onCellLongPress } = useGridContext();
  const cell = useAppSelector((state) => selectCell(state, column, row.nodeId), shallowEqual);

  const isResult = column.step.input === "calculated" && column.field === "measured";
  const value = isResult ? result : cell.value;
  const text = cell.isNotApplicable ? "N/A" : value === null ? null : formatNumber(value, locale);
  const isSelected = selection !== null && isSameColumn(selection.column, column);
  const previewText =
    isSelected && previewValue !== undefined ? formatNumber(previewValue, locale) : null;
  const syncState = cell.response?.sync_state;
  const problem =
    syncState === "conflict" || syncState === "failed" ? SYNC_PROBLEMS[syncState] : null;

  const hasOpenDeficiency =
    column.field === "measured" && cell.response?.deficiency_status === "open";
  const notes = [
    text ?? "empty",
    problem?.label,
    hasOpenDeficiency && "open deficiency",
    previewText && `will be ${previewText}`,
  ];
  const label = `${row.label}, ${describeColumn(column)}: ${notes.filter(Boolean).join(", ")}`;
  const style = [
    getCellStyle(column),
    problem && { backgroundColor: colors[`${problem.tone}Tint`] },
  ];
  const isProminent = column.field === "measured" && value !== null;
  const content = (
    <>
      {isSelected && <SelectionOutline selection={selection} rowIndex={rowIndex} />}
      {previewText ? (
        <FillPreviewText text={previewText} replacedText={text} />
      ) : (
        <View style={styles.value}>
          {problem && <AppIcon name={problem.icon} size={13} color={problem.tone} />}
          {hasOpenDeficiency && !problem && <AppIcon name="tool" size={13} color="warning" />}
          <CellText
            weight={isProminent ? "bold" : "regular"}
            color={problem?.tone ?? (isProminent ? "text" : "textMuted")}
          >
            {text ?? BLANK_TEXT}
          </CellText>
        </View>
      )}
    </>
  );

  return isColumnEditable(column, permissions) ? (
    <RowPressable
      accessibilityLabel={label}
      onPress={() => onCellPress(column, rowIndex)}
      onLongPress={() => onCellLongPress(column, rowIndex)}
      delayLongPress={CELL_LONG_PRESS_MS}
      style={style}
    >
      {content}
    </RowPressable>
  ) : (
    <View accessible role="img" accessibilityLabel={label} style={style}>
      {content}
    </View>
  );
}

function SelectionOutline({ selection, rowIndex }: { selection: Selection; rowIndex: number }) {
  const { colors } = useThemeTokens();
  return (
    <View
      style={[
        styles.outline,
        {
          backgroundColor: colors.infoTint,
          borderColor: colors.primary,
          borderTopWidth: rowIndex === selection.firstIndex ? OUTLINE_WIDTH : 0,
          borderBottomWidth: rowIndex === selection.lastIndex ? OUTLINE_WIDTH + 1 : 0,
        },
      ]}
    />
  );
}

function FillPreviewText({ text, replacedText }: { text: string; replacedText: string | null }) {
  return (
    <>
      {replacedText && (
        <CellText variant="caption" weight="regular" color="textMuted" style={styles.replaced}>
          {replacedText}
        </CellText>
      )}
      <CellText weight="regular" color="info">
        {text}
      </CellText>
    </>
  );
}

const styles = StyleSheet.create({
  value: { maxWidth: "100%", flexDirection: "row", alignItems: "center", gap: spaceScale.xs },
  outline: {
    ...StyleSheet.absoluteFill,
    borderLeftWidth: OUTLINE_WIDTH,
    borderRightWidth: OUTLINE_WIDTH,
  },
  replaced: { textDecorationLine: "line-through" },
});
