import { Checkbox } from "expo-checkbox";
import type { ReactNode } from "react";
import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { controlSizes, cornerRadii, spaceScale } from "@/constants";

import { AppText } from "./AppText";
import { playPressHaptic } from "./SpringPressable";
import { useThemeTokens } from "./ThemeTokensProvider";

interface CheckboxRowProps {
  label: string;
  description?: string;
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

  // Screen readers see only the Checkbox; the label is a sibling that enlarges its touch target.
  return (
    <View style={[styles.row, style]}>
      <Checkbox
        accessibilityLabel={label}
        value={value}
        onValueChange={handleToggle}
        disabled={disabled}
        hitSlop={spaceScale.md}
        color={value ? colors.primary : colors.controlOutline}
        style={styles.checkbox}
      />
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        onPress={handleToggle}
        style={({ pressed }) => [styles.labelArea, pressed && styles.pressed]}
      >
        {leading}
        <View style={styles.titles}>
          <AppText variant="cardTitle">{label}</AppText>
          {description ? (
            <AppText variant="secondary" color="textMuted">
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
  row: { flexDirection: "row", alignItems: "center", gap: spaceScale.md },
  checkbox: { width: 30, height: 30, borderRadius: cornerRadii.small },
  labelArea: {
    flex: 1,
    minHeight: controlSizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spaceScale.md,
  },
  pressed: { opacity: 0.6 },
  titles: { flex: 1 },
});
