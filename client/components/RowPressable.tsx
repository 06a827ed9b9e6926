import { Pressable } from "react-native";

import { playPressHaptic, type LabeledPressableProps } from "./SpringPressable";
import { useThemeTokens } from "./ThemeTokensProvider";

/** Highlights instead of scaling and holds no animated value, so long lists mount it cheaply. */
export function RowPressable({ onPress, style, ...pressableProps }: LabeledPressableProps) {
  const { colors } = useThemeTokens();

  function handlePress() {
    playPressHaptic();
    onPress();
  }

  return (
    <Pressable
      role="button"
      {...pressableProps}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && { backgroundColor: colors.mutedFill }]}
    />
  );
}
