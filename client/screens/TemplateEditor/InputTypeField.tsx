import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { AppIcon, AppText, FieldFrame, RowPressable, useThemeTokens } from "@/components";
import { controlSizes, cornerRadii, spaceScale } from "@/constants";
import { STEP_INPUTS } from "@/domain/entities";
import { STEP_INPUT_LABELS } from "@/domain/labels";
import { STEP_INPUT_ICONS } from "@/screens/shared/templates/stepInputIcons";

import type { StepFormControl } from "./stepForm";

export function InputTypeField({ control }: { control: StepFormControl }) {
  const { colors } = useThemeTokens();
  const { field, fieldState } = useController({ control, name: "input" });
  return (
    <FieldFrame label="Input type" error={fieldState.error?.message}>
      <View role="radiogroup" accessibilityLabel="Input type" style={styles.grid}>
        {STEP_INPUTS.map((input) => {
          const isSelected = input === field.value;
          const contentColor = isSelected ? "onPrimary" : "textMuted";
          return (
            <View
              key={input}
              style={[
                styles.tile,
                { backgroundColor: isSelected ? colors.primary : colors.mutedFill },
              ]}
            >
              <RowPressable
                role="radio"
                aria-checked={isSelected}
                accessibilityLabel={STEP_INPUT_LABELS[input]}
                onPress={() => field.onChange(input)}
                style={styles.tileContent}
              >
                <AppIcon name={STEP_INPUT_ICONS[input]} size={18} color={contentColor} />
                <AppText variant="secondaryStrong" color={contentColor} numberOfLines={1}>
                  {STEP_INPUT_LABELS[input]}
                </AppText>
              </RowPressable>
            </View>
          );
        })}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: spaceScale.sm },
  tile: { flexGrow: 1, flexBasis: "30%", borderRadius: cornerRadii.input, overflow: "hidden" },
  tileContent: {
    minHeight: controlSizes.input,
    alignItems: "center",
    justifyContent: "center",
    paddingVertical: 6,
  },
});
