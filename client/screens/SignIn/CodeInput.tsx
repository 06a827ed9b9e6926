import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppText, AppTextInput, useThemeTokens } from "@/components";
import { brandPalette, cornerRadii, spaceScale } from "@/constants";
import { SIGN_IN_CODE_LENGTH } from "@/domain/accountSchemas";

interface CodeInputProps {
  code: string;
  hasError: boolean;
  onChangeText(text: string): void;
}

/** One text input lies over the digit boxes, so paste, autofill and screen readers work as usual. */
export function CodeInput({ code, hasError, onChangeText }: CodeInputProps) {
  const { colors } = useThemeTokens();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(code.length, SIGN_IN_CODE_LENGTH - 1) : null;

  function getBorderColor(index: number): string {
    if (hasError) return colors.danger;
    return index === activeIndex ? colors.primary : brandPalette.white;
  }

  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
          <View key={index} style={[styles.box, { borderColor: getBorderColor(index) }]}>
            <AppText variant="title" style={styles.digit}>
              {code[index]}
            </AppText>
          </View>
        ))}
      </View>
      <AppTextInput
        accessibilityLabel="Code"
        value={code}
        selection={{ start: code.length, end: code.length }}
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: "row", gap: spaceScale.sm },
  box: {
    flex: 1,
    minHeight: 62,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 3,
    borderRadius: cornerRadii.input,
    backgroundColor: brandPalette.white,
  },
  digit: { color: brandPalette.navy },
  // iOS delivers no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02 },
});
