import type { Ref } from "react";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";

import { inputTextStyle, MAX_FONT_SCALE } from "@/constants";

import { useThemeTokens } from "./ThemeTokensProvider";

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
