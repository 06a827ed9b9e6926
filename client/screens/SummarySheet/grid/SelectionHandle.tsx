import { StyleSheet, View } from "react-native";
import { GestureDetector, type PanGesture } from "react-native-gesture-handler";

import { useThemeTokens } from "@/components";
import { controlSizes, cornerRadii } from "@/constants";

import { useGridContext, useGridSelection } from "./GridContext";
import { findColumn } from "./gridLayout";
import { isSameColumn } from "../selection";

export const HANDLE_DIAMETER = 20;

/** Rendered outside the rows, so that recycling a row during auto-scroll cannot end the drag. */
export function SelectionHandle({ gesture }: { gesture: PanGesture }) {
  const { colors } = useThemeTokens();
  const { layout } = useGridContext();
  const { selection } = useGridSelection();
  const column = selection && findColumn(layout, (item) => isSameColumn(item, selection.column));
  if (!column) return null;

  const centreX = Math.min(column.left + column.width, layout.contentWidth - HANDLE_DIAMETER / 2);
  const centreY = (selection.lastIndex + 1) * layout.rowHeight;
  return (
    <GestureDetector gesture={gesture}>
      <View testID="selection-handle" style={[styles.target, { left: centreX, top: centreY }]}>
        <View style={[styles.dot, { backgroundColor: colors.primary, borderColor: colors.card }]} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: {
    position: "absolute",
    width: controlSizes.touchTarget,
    height: controlSizes.touchTarget,
    margin: -controlSizes.touchTarget / 2,
    alignItems: "center",
    justifyContent: "center",
  },
  dot: {
    width: HANDLE_DIAMETER,
    height: HANDLE_DIAMETER,
    borderWidth: 2,
    borderRadius: cornerRadii.pill,
  },
});
