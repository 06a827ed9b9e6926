import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";

import { AppIcon } from "./AppIcon";
import { AppText } from "./AppText";
import { useThemeTokens } from "./ThemeTokensProvider";

interface CompletionRingProps {
  /** From 0 to 1. */
  progress: number;
  accessibilityLabel: string;
  /** Shows a green ring with a check mark. Defaults to progress >= 1. */
  isComplete?: boolean;
  size?: number;
  showsPercent?: boolean;
}

export function CompletionRing({
  progress,
  accessibilityLabel,
  isComplete = progress >= 1,
  size = 32,
  showsPercent = false,
}: CompletionRingProps) {
  const { colors } = useThemeTokens();
  const strokeWidth = Math.max(4, size / 9);
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: center, cy: center, r: radius, strokeWidth, fill: "none" };
  // Capped so that unfinished work never rounds up to 100%.
  const percent = Math.min(Math.round(progress * 100), 99);
  return (
    <View
      accessible
      role="img"
      accessibilityLabel={accessibilityLabel}
      style={[styles.ring, { width: size, height: size }]}
    >
      <Svg width={size} height={size} style={styles.arc}>
        <Circle {...circleProps} stroke={isComplete ? colors.success : colors.divider} />
        {!isComplete && progress > 0 && (
          <Circle
            {...circleProps}
            stroke={colors.primary}
            strokeLinecap="round"
            strokeDasharray={[circumference * progress, circumference]}
          />
        )}
      </Svg>
      {isComplete && <AppIcon name="check" size={Math.round(size * 0.45)} color="success" />}
      {!isComplete && showsPercent && (
        <AppText weight="extrabold" allowFontScaling={false} style={{ fontSize: size * 0.26 }}>
          {percent}%
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: "center", justifyContent: "center" },
  arc: { position: "absolute", transform: [{ rotate: "-90deg" }] },
});
