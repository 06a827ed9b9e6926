import { useState } from "react";
import { StyleSheet } from "react-native";

import { spaceScale } from "@/constants";

import { AppIcon } from "./AppIcon";
import { AppText } from "./AppText";
import { FieldFrame, getInputBoxStyle, type FieldTextProps } from "./FieldFrame";
import { OptionPicker } from "./OptionPicker";
import { RowPressable } from "./RowPressable";
import type { SelectOption } from "./selectOptions";
import { useThemeTokens } from "./ThemeTokensProvider";

interface SelectFieldProps<Value> extends FieldTextProps {
  options: readonly SelectOption<Value>[];
  value: Value | null;
  onChange(value: Value): void;
  placeholder?: string;
  disabled?: boolean;
}

export function SelectField<Value>({
  options,
  value,
  onChange,
  placeholder = "Choose",
  disabled = false,
  ...frameProps
}: SelectFieldProps<Value>) {
  const { colors } = useThemeTokens();
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  const text = selectedOption?.label ?? placeholder;

  return (
    <FieldFrame {...frameProps}>
      <RowPressable
        accessibilityLabel={`${frameProps.label}: ${text}`}
        disabled={disabled}
        onPress={() => setIsOpen(true)}
        style={getInputBoxStyle(colors, { hasError: !!frameProps.error, isReadOnly: disabled })}
      >
        <AppText
          weight="semibold"
          color={selectedOption ? "text" : "textMuted"}
          numberOfLines={2}
          style={styles.value}
        >
          {text}
        </AppText>
        {!disabled && <AppIcon name="chevron-down" />}
      </RowPressable>
      {isOpen && (
        <OptionPicker
          title={frameProps.label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ value: { flex: 1, paddingVertical: spaceScale.sm } });
