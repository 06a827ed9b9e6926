import { WORK_TYPE_LABELS } from "@/domain/labels";

export interface SelectOption<Value> {
  value: Value;
  label: string;
}

export interface PickerProps<Value> {
  title: string;
  options: readonly SelectOption<Value>[];
  value: Value | null;
  onChange(value: Value): void;
  onClose(): void;
}

/** Converts a label table, such as WORK_TYPE_LABELS, to options in the same order. */
export function createSelectOptions<Value extends string>(
  labels: Record<Value, string>,
): SelectOption<Value>[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}

export const WORK_TYPE_OPTIONS = createSelectOptions(WORK_TYPE_LABELS);
