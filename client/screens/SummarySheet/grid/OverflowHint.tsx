import { Animated, StyleSheet } from "react-native";

import { AppIcon, useThemeTokens } from "@/components";
import { spaceScale } from "@/constants";

import { useGridContext } from "./GridContext";

/** Shows, until the last column is in view, that the grid continues to the right. */
export function OverflowHint({ viewportWidth }: { viewportWidth: number }) {
  const { colors } = useThemeTokens();
  const { layout, animatedOffsetX } = useGridContext();
  const maxOffsetX = layout.contentWidth - viewportWidth;
  if (maxOffsetX < 1) return null;
  const opacity = animatedOffsetX.interpolate({
    inputRange: [maxOffsetX - spaceScale.xl, maxOffsetX],
    outputRange: [1, 0],
    extrapolate: "clamp",
  });
  const height = layout.headerHeight / 2;
  return (
    <Animated.View
      style={[styles.overflowHint, { height, opacity, backgroundColor: colors.mutedFill }]}
    >
      <AppIcon name="chevrons-right" size={18} color="info" />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  overflowHint: {
    position: "absolute",
    right: 0,
    justifyContent: "center",
    paddingHorizontal: spaceScale.xs,
    pointerEvents: "none",
  },
});
