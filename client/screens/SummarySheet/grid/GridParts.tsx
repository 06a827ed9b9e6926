import type { ReactNode } from "react";
import { Animated, StyleSheet, View, type ViewStyle } from "react-native";

import { AppText, useThemeTokens, type AppTextProps } from "@/components";
import { spaceScale, type ColorName } from "@/constants";

import { useGridContext } from "./GridContext";
import type { ColumnGroup, GridColumn } from "./gridLayout";

export const BLANK_TEXT = "–";

export function getCellStyle({ left, width }: Pick<GridColumn, "left" | "width">): ViewStyle[] {
  return [styles.cell, { left, width }];
}

interface FrozenCellProps {
  fill: ColorName;
  children: ReactNode;
}

/** Moves against the horizontal scroll, so that it stays at the left edge. */
export function FrozenCell({ fill, children }: FrozenCellProps) {
  const { colors } = useThemeTokens();
  const { layout, animatedOffsetX } = useGridContext();
  return (
    <Animated.View
      style={[
        styles.frozenCell,
        {
          width: layout.frozenWidth,
          backgroundColor: colors[fill],
          borderRightColor: colors.divider,
          transform: [{ translateX: animatedOffsetX }],
        },
      ]}
    >
      {children}
    </Animated.View>
  );
}

export function GroupDivider({ group }: { group: ColumnGroup }) {
  const { colors } = useThemeTokens();
  const left = group.left + group.width - 1;
  return <View style={[styles.divider, { left, backgroundColor: colors.divider }]} />;
}

/** Shrinks a long number rather than cutting digits off. */
export function CellText(textProps: AppTextProps) {
  return (
    <AppText
      variant="bodyStrong"
      align="right"
      numberOfLines={1}
      adjustsFontSizeToFit
      minimumFontScale={0.5}
      {...textProps}
      style={[styles.text, textProps.style]}
    />
  );
}

export const frozenContentStyle: ViewStyle = {
  flex: 1,
  justifyContent: "center",
  paddingLeft: spaceScale.lg,
  paddingRight: spaceScale.xs,
};

const styles = StyleSheet.create({
  cell: {
    position: "absolute",
    top: 0,
    bottom: 0,
    alignItems: "flex-end",
    justifyContent: "center",
    paddingRight: spaceScale.md,
  },
  frozenCell: { position: "absolute", top: 0, bottom: 0, zIndex: 1, borderRightWidth: 1 },
  divider: { position: "absolute", top: 0, bottom: 0, width: 1, pointerEvents: "none" },
  text: { maxWidth: "100%", flexShrink: 1 },
});
