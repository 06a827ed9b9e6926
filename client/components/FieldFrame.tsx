import type { ReactNode } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";

import { controlSizes, cornerRadii, spaceScale, type ThemeColors } from "@/constants";

import { AppIcon } from "./AppIcon";
import { AppText } from "./AppText";

export interface FieldTextProps {
  /** Also the accessibility label. */
  label: string;
  isLabelHidden?: boolean;
  error?: string | null;
  hint?: string;
}

interface FieldFrameProps extends FieldTextProps {
  counter?: string;
  children: ReactNode;
}

interface InputBoxState {
  isFocused?: boolean;
  hasError?: boolean;
  isReadOnly?: boolean;
}

export function getInputBoxStyle(colors: ThemeColors, state: InputBoxState): ViewStyle[] {
  const activeBorderColor = state.isFocused ? colors.primary : colors.inputBorder;
  return [
    styles.inputBox,
    {
      borderColor: state.hasError ? colors.danger : activeBorderColor,
      backgroundColor: state.isReadOnly ? colors.mutedFill : colors.card,
    },
  ];
}

export function FieldError({ message }: { message: string }) {
  return (
    <View style={styles.error}>
      <View style={styles.errorIcon}>
        <AppIcon name="alert-circle" size={15} color="danger" />
      </View>
      <AppText
        role="alert"
        variant="secondary"
        weight="semibold"
        color="danger"
        style={styles.message}
      >
        {message}
      </AppText>
    </View>
  );
}

export function FieldFrame({
  label,
  isLabelHidden = false,
  error,
  hint,
  counter,
  children,
}: FieldFrameProps) {
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <AppText variant="caption" color="textMuted">
          {label}
        </AppText>
      )}
      {children}
      {error || hint || counter ? (
        <View style={styles.footer}>
          <View style={styles.message}>
            {error ? (
              <FieldError message={error} />
            ) : (
              <AppText variant="caption" weight="semibold" color="textMuted">
                {hint}
              </AppText>
            )}
          </View>
          <AppText variant="caption" color={error ? "danger" : "textMuted"}>
            {counter}
          </AppText>
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  inputBox: {
    minHeight: controlSizes.input,
    flexDirection: "row",
    alignItems: "center",
    gap: spaceScale.sm,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: cornerRadii.input,
  },
  footer: { flexDirection: "row", gap: spaceScale.sm },
  error: { flexDirection: "row", gap: 6 },
  errorIcon: { paddingTop: spaceScale.xxs },
  message: { flex: 1 },
});
