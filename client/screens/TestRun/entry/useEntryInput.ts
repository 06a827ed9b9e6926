import { useEffect, useRef } from "react";
import type { TextInput } from "react-native";

import type { EntryController } from "@/hooks/useFieldEntry";

import type { FieldPosition } from "./fieldOrder";
import { useTestRunItem } from "../TestRunContext";

/** Returns the props that connect a TextInput to entry and to the keyboard bar. */
export function useEntryInput<Value>(
  field: FieldPosition,
  entry: EntryController<Value> & { toggleSign?(): void },
) {
  const { fieldRegistry, isEditable } = useTestRunItem();
  const inputRef = useRef<TextInput>(null);
  const { toggleSign } = entry;

  useEffect(
    () => fieldRegistry.register(field, { focus: () => inputRef.current?.focus(), toggleSign }),
    [fieldRegistry, field, toggleSign],
  );

  function handleFocus() {
    entry.handleFocus();
    fieldRegistry.reportFocus(field);
  }

  return {
    ref: inputRef,
    value: entry.text,
    editable: isEditable,
    onChangeText: entry.handleChangeText,
    onFocus: handleFocus,
    onBlur: entry.handleBlur,
  };
}
