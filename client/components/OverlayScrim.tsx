import { Pressable, StyleSheet } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";

import { useThemeTokens } from "./ThemeTokensProvider";

/** Dims the screen behind an overlay. Screen readers use the overlay's own close control. */
export function OverlayScrim({ onPress }: { onPress(): void }) {
  const { colors } = useThemeTokens();
  return (
    <Animated.View
      aria-hidden
      entering={FadeIn.duration(160)}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
    >
      <Pressable tabIndex={-1} onPress={onPress} style={StyleSheet.absoluteFill} />
    </Animated.View>
  );
}
