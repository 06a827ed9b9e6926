import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from "react-hook-form";

import { SwitchRow } from "@/components";

interface FormSwitchRowProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, boolean>;
  label: string;
  description: string;
}

/** An inline SwitchRow that is bound to a react-hook-form field. */
export function FormSwitchRow<Values extends FieldValues, Output>({
  control,
  name,
  ...rowProps
}: FormSwitchRowProps<Values, Output>) {
  const { field } = useController({ control, name });
  return <SwitchRow {...rowProps} isInline value={field.value} onValueChange={field.onChange} />;
}
