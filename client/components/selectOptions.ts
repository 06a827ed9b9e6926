import type { SelectOption } from "./PickerSheet";

/** Converts a label table, such as WORK_TYPE_LABELS, to options in the same order. */
export function createSelectOptions<Value extends string>(
  labels: Record<Value, string>,
): SelectOption<Value>[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}
