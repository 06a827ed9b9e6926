import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { spaceScale } from "@/constants";
import { countCodePoints } from "@/domain/text";

import { AppText } from "./AppText";
import { AppTextInput, type AppTextInputProps } from "./AppTextInput";
import { FieldFrame, getInputBoxStyle, type FieldTextProps } from "./FieldFrame";
import { useThemeTokens } from "./ThemeTokensProvider";

/** The counter appears once the text reaches this fraction of characterLimit. */
const COUNTER_THRESHOLD = 0.8;

export interface LabeledTextFieldProps
  extends FieldTextProps, Omit<AppTextInputProps, "accessibilityLabel"> {
  /** In code points. Shows a counter but does not truncate, so pasted text is never lost. */
  characterLimit?: number;
  suffix?: string;
  /** Defaults to label. */
  accessibilityLabel?: string;
}

function formatCounter(text: string, characterLimit: number | undefined): string | undefined {
  if (characterLimit === undefined) return undefined;
  const characterCount = countCodePoints(text);
  if (characterCount < characterLimit * COUNTER_THRESHOLD) return undefined;
  return `${characterCount} / ${characterLimit}`;
}

export function LabeledTextField({
  label,
  isLabelHidden,
  error,
  hint,
  characterLimit,
  suffix,
  accessibilityLabel = label,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: LabeledTextFieldProps) {
  const { colors } = useThemeTokens();
  const [isFocused, setIsFocused] = useState(false);
  const isReadOnly = inputProps.editable === false;
  return (
    <FieldFrame
      label={label}
      isLabelHidden={isLabelHidden}
      error={error}
      hint={hint}
      counter={formatCounter(inputProps.value ?? "", characterLimit)}
    >
      <View style={getInputBoxStyle(colors, { isFocused, hasError: !!error, isReadOnly })}>
        <AppTextInput
          {...inputProps}
          accessibilityLabel={accessibilityLabel}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[inputProps.multiline && styles.multiline, style]}
        />
        {suffix ? (
          <AppText variant="secondary" weight="semibold" color="textMuted">
            {suffix}
          </AppText>
        ) : null}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  multiline: {
    minHeight: 88,
    maxHeight: 180,
    paddingTop: spaceScale.md,
    paddingBottom: spaceScale.md,
    textAlignVertical: "top",
  },
});
