import { useState } from "react";
import { Keyboard } from "react-native";

import { FilterPill } from "./FilterPill";
import { PickerSheet, type SelectOption } from "./PickerSheet";

interface SelectPillProps<Value> {
  label: string;
  /** The label of the null option, such as "All work types". */
  allLabel: string;
  options: readonly SelectOption<Value>[];
  value: Value | null;
  onChange(value: Value | null): void;
}

export function SelectPill<Value>({
  label,
  allLabel,
  options,
  value,
  onChange,
}: SelectPillProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);

  function handleOpen() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      <FilterPill
        label={selectedOption?.label ?? label}
        accessibilityLabel={`${label}: ${selectedOption?.label ?? allLabel}`}
        isSelected={selectedOption !== undefined}
        trailingIcon="chevron-down"
        onPress={handleOpen}
      />
      {isOpen && (
        <PickerSheet<Value | null>
          title={label}
          options={[{ value: null, label: allLabel }, ...options]}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
