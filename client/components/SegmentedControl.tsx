import { StyleSheet, View } from "react-native";

import { controlSizes, cornerRadii, spaceScale } from "@/constants";

import { AppText } from "./AppText";
import { RowPressable } from "./RowPressable";
import type { SelectOption } from "./selectOptions";
import { useThemeTokens } from "./ThemeTokensProvider";

interface SegmentedControlProps<Value> {
  accessibilityLabel: string;
  options: readonly SelectOption<Value>[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const { colors } = useThemeTokens();
  return (
    <View
      role="radiogroup"
      accessibilityLabel={accessibilityLabel}
      style={[styles.track, { backgroundColor: colors.mutedFill }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <RowPressable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            accessibilityLabel={option.label}

            onPress={() => onChange(option.value)}
            style={styles.touchTarget}
          >
            <View style={[styles.segment, isSelected && { backgroundColor: colors.primary }]}>
              <AppText
                variant="secondaryStrong"
                color={isSelected ? "onPrimary" : "textMuted"}
                align="center"
                numberOfLines={2}
              >
                {option.label}
              </AppText>
            </View>
          </RowPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", borderRadius: cornerRadii.input },
  touchTarget: {
    // Segments grow from the width of their labels, so a long label stays on one line.
    flexGrow: 1,
    flexShrink: 1,
    minHeight: controlSizes.touchTarget,
    padding: spaceScale.xs,
    borderRadius: cornerRadii.input,
  },
  segment: {
    flexGrow: 1,
    justifyContent: "center",
    paddingHorizontal: spaceScale.xs,
    borderRadius: cornerRadii.input - spaceScale.xs,
  },
});
