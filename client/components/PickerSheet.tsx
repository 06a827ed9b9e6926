import { Picker } from "@react-native-picker/picker";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { controlSizes, cornerRadii, inputTextStyle, spaceScale } from "@/constants";

import { AppButton } from "./AppButton";
import { BottomSheet } from "./BottomSheet";
import type { PickerProps } from "./selectOptions";
import { useThemeTokens } from "./ThemeTokensProvider";

/** The iOS wheel reports each option that it stops on, so the selection applies only on Done. */
export function PickerSheet<Value>({
  title,
  options,
  value,
  onChange,
  onClose,
}: PickerProps<Value>) {
  const { colors } = useThemeTokens();
  const [selectedIndex, setSelectedIndex] = useState(
    Math.max(
      options.findIndex((option) => option.value === value),
      0,
    ),
  );

  function handleDone() {
    const selectedOption = options[selectedIndex];
    onClose();
    if (selectedOption && selectedOption.value !== value) onChange(selectedOption.value);
  }

  return (
    <BottomSheet
      isVisible
      isScrollable={false}
      title={title}
      onClose={onClose}
      footer={<AppButton label="Done" onPress={handleDone} isStretched />}
    >
      <View style={[styles.frame, { backgroundColor: colors.mutedFill }]}>
        <Picker
          testID="option-picker"
          accessibilityLabel={title}
          selectedValue={String(selectedIndex)}
          onValueChange={(_value, index) => setSelectedIndex(index)}
          itemStyle={{ color: colors.text, fontFamily: inputTextStyle.fontFamily }}
          style={[styles.picker, { color: colors.text, backgroundColor: colors.mutedFill }]}
        >
          {options.map((option, index) => (
            <Picker.Item
              key={index}
              value={String(index)}
              label={option.label}
              color={colors.text}
            />
          ))}
        </Picker>
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  frame: {
    marginHorizontal: spaceScale.lg,
    marginTop: spaceScale.sm,
    marginBottom: spaceScale.md,
    paddingHorizontal: spaceScale.md,
    borderRadius: cornerRadii.input,
    overflow: "hidden",
  },
  picker: { ...inputTextStyle, minHeight: controlSizes.input, borderWidth: 0 },
});
