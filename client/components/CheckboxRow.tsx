import { Checkbox } from "expo-checkbox";
import type { ReactNode } from "react";
import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { controlSizes, cornerRadii, spaceScale } from "@/constants";

import { AppText } from "./AppText";
import { playPressHaptic } from "./SpringPressable";
import { useThemeTokens } from "./ThemeTokensProvider";

const BOX_SIZE = 30;

interface CheckboxRowProps {
  label: string;
  description?: string;
  /** Truncates the description after this many lines. */
  descriptionLineCount?: number;
  value: boolean;
  onValueChange(value: boolean): void;
  /** Drawn between the checkbox and the label. */
  leading?: ReactNode;
  trailing?: ReactNode;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function CheckboxRow({
  label,
  description,
  descriptionLineCount,
  value,
  onValueChange,
  leading,
  trailing,
  disabled = false,
  style,
}: CheckboxRowProps) {
  const { colors } = useThemeTokens();

  function handleToggle() {
    playPressHaptic();
    onValueChange(!value);
  }

  // The label area spans the box and is the only control, so the Checkbox is only drawn.
  return (
    <View style={[styles.row, style]}>
      <View
        aria-hidden
        testID="checkbox-mark"
        style={[
          styles.box,
          value
            ? { backgroundColor: colors.primary }
            : { borderWidth: 2, borderColor: colors.controlOutline },
          disabled && styles.dimmed,
        ]}
      >
        {value && <Checkbox value color={colors.primary} style={styles.checkbox} />}
      </View>
      <Pressable
        role="checkbox"
        aria-checked={value}
        accessibilityLabel={label}
        accessibilityHint={description}
        disabled={disabled}
        onPress={handleToggle}
        style={({ pressed }) => [styles.labelArea, pressed && styles.dimmed]}
      >
        {leading}
        <View style={styles.titles}>
          <AppText variant="cardTitle">{label}</AppText>
          {description ? (
            <AppText variant="secondary" color="textMuted" numberOfLines={descriptionLineCount}>
              {description}
            </AppText>
          ) : null}
        </View>
      </Pressable>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  box: {
    width: BOX_SIZE,
    height: BOX_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: cornerRadii.small,
  },
  checkbox: { width: 22, height: 22 },
  labelArea: {
    flex: 1,
    minHeight: controlSizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spaceScale.md,
    marginLeft: -BOX_SIZE,
    paddingLeft: BOX_SIZE + spaceScale.md,
    paddingRight: spaceScale.md,
  },
  dimmed: { opacity: 0.6 },
  titles: { flex: 1 },
});
