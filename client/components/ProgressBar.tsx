import { StyleSheet, View } from "react-native";

import { cornerRadii } from "@/constants";

import { useThemeTokens } from "./ThemeTokensProvider";

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  accessibilityLabel: string;

  /** Thin with square ends, for the edge of a header. */
  isFlush?: boolean;
}

export function ProgressBar({
  progress,
  accessibilityLabel,

  isFlush = false,
}: ProgressBarProps) {
  const { colors } = useThemeTokens();
  const percent = Math.round(Math.min(Math.max(progress, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      accessibilityLabel={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[isFlush ? styles.flushTrack : styles.track, { backgroundColor: colors.divider }]}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors.primary }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: cornerRadii.pill, overflow: "hidden" },
  flushTrack: { height: 4 },
  fill: { height: "100%" },
});
