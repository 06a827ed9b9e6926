import type { Ref } from "react";
import { Platform, StyleSheet, TextInput, type TextInputProps } from "react-native";

import { brandPalette, inputTextStyle, MAX_FONT_SCALE } from "@/constants";

import { useThemeTokens } from "./ThemeTokensProvider";

/** iOS makes the highlight translucent itself, and draws the cursor in the same colour. */
const SELECTION_COLOR = Platform.OS === "ios" ? brandPalette.blue : brandPalette.textSelection;

export interface AppTextInputProps extends TextInputProps {
  accessibilityLabel: string;
  ref?: Ref<TextInput>;
}

/** A themed input without a border; its container draws the border and the focus state. */
export function AppTextInput({ style, ...inputProps }: AppTextInputProps) {
  const { colors, isDark } = useThemeTokens();
  return (
    <TextInput
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.placeholder}
      cursorColor={colors.primary}
      selectionColor={SELECTION_COLOR}
      selectionHandleColor={colors.primary}
      keyboardAppearance={isDark ? "dark" : "light"}
      {...inputProps}
      style={[styles.input, { color: colors.text }, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    ...inputTextStyle,
    flex: 1,
    minWidth: 0,
    alignSelf: "stretch",
    padding: 0,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
});
