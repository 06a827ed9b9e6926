import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { cornerRadii, spaceScale } from "@/constants";

import { SurfaceCard } from "./SurfaceCard";
import { useThemeTokens } from "./ThemeTokensProvider";

const ROW_COUNT = 4;

interface LoadingSkeletonProps {
  accessibilityLabel: string;

  /** Omits the padding, inside a list that has its own. */
  isInline?: boolean;
}

export function LoadingSkeleton({ accessibilityLabel, isInline }: LoadingSkeletonProps) {
  const { colors } = useThemeTokens();
  const opacity = useSharedValue(1);
  useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true)), [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const fill = { backgroundColor: colors.divider };
  return (
    <Animated.View
      accessible
      role="progressbar"
      accessibilityLabel={accessibilityLabel}
      style={[styles.list, !isInline && styles.padded, pulseStyle]}
    >
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <SurfaceCard key={index} style={styles.row}>
          <View style={[styles.circle, fill]} />
          <View style={styles.lines}>
            <View style={[styles.line, styles.longLine, fill]} />
            <View style={[styles.line, styles.shortLine, fill]} />
          </View>
        </SurfaceCard>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spaceScale.md, flexShrink: 1, overflow: "hidden" },
  padded: { padding: spaceScale.lg },
  row: { flexDirection: "row", alignItems: "center" },
  circle: { width: 48, height: 48, borderRadius: cornerRadii.pill },
  lines: { flex: 1, gap: spaceScale.sm },
  line: { height: 14, borderRadius: cornerRadii.pill },
  longLine: { width: "75%" },
  shortLine: { width: "45%" },
});
