import { Pressable, StyleSheet } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { controlSizes, cornerRadii, DISABLED_OPACITY } from "@/constants";

import { playPressHaptic } from "./SpringPressable";
import { useThemeTokens } from "./ThemeTokensProvider";

const TRACK_WIDTH = 50;
const TRACK_HEIGHT = 30;
const THUMB_INSET = 3;
const THUMB_OFFSET_WHEN_ON = TRACK_WIDTH - TRACK_HEIGHT;
const SLIDE_TIMING = { duration: 150 };

export interface AppSwitchProps {
  accessibilityLabel: string;
  value: boolean;
  onValueChange(value: boolean): void;
  disabled?: boolean;
}

/** Drawn, because React Native's Switch has a different shape and size on each platform. */
export function AppSwitch({ accessibilityLabel, value, onValueChange, disabled }: AppSwitchProps) {
  const { colors } = useThemeTokens();
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_OFFSET_WHEN_ON : 0, SLIDE_TIMING) }],
  }));

  function handlePress() {
    playPressHaptic();
    onValueChange(!value);
  }

  return (
    <Pressable
      role="switch"
      aria-checked={value}
      accessibilityLabel={accessibilityLabel}
      disabled={disabled}
      hitSlop={(controlSizes.touchTarget - TRACK_HEIGHT) / 2}
      onPress={handlePress}
      style={[
        styles.track,
        { backgroundColor: value ? colors.primary : colors.controlOutline },
        disabled && styles.disabled,
      ]}
    >
      <Animated.View style={[styles.thumb, { backgroundColor: colors.onPrimary }, slideStyle]} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  track: {
    width: TRACK_WIDTH,
    height: TRACK_HEIGHT,
    padding: THUMB_INSET,
    borderRadius: cornerRadii.pill,
  },
  thumb: {
    width: TRACK_HEIGHT - 2 * THUMB_INSET,
    height: TRACK_HEIGHT - 2 * THUMB_INSET,
    borderRadius: cornerRadii.pill,
  },
  disabled: { opacity: DISABLED_OPACITY },
});
