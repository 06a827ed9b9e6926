import { useState } from "react";

import { FilterPill } from "./FilterPill";
import { OptionPicker } from "./OptionPicker";
import type { SelectOption } from "./selectOptions";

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

  return (
    <>
      <FilterPill
        label={selectedOption?.label ?? label}
        accessibilityLabel={`${label}: ${selectedOption?.label ?? allLabel}`}
        isSelected={selectedOption !== undefined}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionPicker<Value | null>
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
