import { useState } from "react";
import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import {
  AppButton,
  AppText,
  BottomSheet,
  FieldFrame,
  FilterPill,
  LabeledTextField,
} from "@/components";
import { spaceScale } from "@/constants";
import { QUANTITY_LABELS } from "@/domain/labels";
import { UNIT_CATALOGUE } from "@/domain/units";

import type { StepFormControl } from "./stepForm";

/** The unit is free text. The picker offers the units whose quantity the app knows. */
export function UnitField({ control }: { control: StepFormControl }) {
  const { field, fieldState } = useController({ control, name: "unit" });
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  function handleSelect(unit: string) {
    field.onChange(unit);
    setIsPickerVisible(false);
  }

  return (
    <FieldFrame label="Unit" error={fieldState.error?.message}>
      <View style={styles.row}>
        <View style={styles.input}>
          <LabeledTextField
            label="Unit"
            isLabelHidden
            placeholder="None"
            autoCapitalize="none"
            autoCorrect={false}
            value={field.value}
            onChangeText={field.onChange}
          />
        </View>
        <AppButton label="Choose unit" variant="tinted" onPress={() => setIsPickerVisible(true)} />
      </View>
      <BottomSheet
        isVisible={isPickerVisible}
        title="Choose a unit"
        subtitle="Only pressure units accept negative readings."
        onClose={() => setIsPickerVisible(false)}
      >
        {UNIT_CATALOGUE.map(({ quantity, units }) => (
          <View key={quantity}>
            <AppText variant="caption" color="textMuted">
              {QUANTITY_LABELS[quantity]}
            </AppText>
            <View style={styles.units}>
              {units.map((unit) => (
                <FilterPill
                  key={unit}
                  label={unit}
                  isSelected={unit === field.value}
                  onPress={() => handleSelect(unit)}
                />
              ))}
            </View>
          </View>
        ))}
      </BottomSheet>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spaceScale.sm },
  input: { flex: 1 },
  units: { flexDirection: "row", flexWrap: "wrap", columnGap: spaceScale.sm },
});
