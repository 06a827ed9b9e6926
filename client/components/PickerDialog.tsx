import { Picker } from "@react-native-picker/picker";
import { useEffect, useRef } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import { inputTextStyle } from "@/constants";

import type { PickerProps } from "./selectOptions";
import { useThemeTokens } from "./ThemeTokensProvider";

const MAX_OPTION_LINE_COUNT = 4;

/** Android's list dialog, opened from an invisible Picker. One tap on an option applies it. */
export function PickerDialog<Value>({ options, value, onChange, onClose }: PickerProps<Value>) {
  const { colors } = useThemeTokens();
  const pickerRef = useRef<Picker<string>>(null);

  useEffect(() => {
    Keyboard.dismiss();
    pickerRef.current?.focus();
  }, []);

  function handleSelect(index: number) {
    const selectedOption = options[index];
    onClose();
    if (selectedOption && selectedOption.value !== value) onChange(selectedOption.value);
  }

  return (
    <View style={styles.anchor}>
      <Picker
        ref={pickerRef}
        testID="option-picker"
        mode="dialog"
        numberOfLines={MAX_OPTION_LINE_COUNT}
        selectedValue={String(options.findIndex((option) => option.value === value))}
        onValueChange={(_value, index) => handleSelect(index)}
        onBlur={onClose}
      >
        {options.map((option, index) => (
          <Picker.Item
            key={index}
            value={String(index)}
            label={option.label}
            color={option.value === value ? colors.info : colors.text}
            style={{
              fontSize: inputTextStyle.fontSize,
              backgroundColor: option.value === value ? colors.infoTint : colors.card,
            }}
          />
        ))}
      </Picker>
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: { position: "absolute", opacity: 0, pointerEvents: "none" },
});
