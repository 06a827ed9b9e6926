import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
} from "react-hook-form";

import { SelectField, type FieldTextProps, type SelectOption } from "@/components";

interface FormSelectFieldProps<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
  Output,
> extends Omit<FieldTextProps, "error"> {
  control: Control<Values, unknown, Output>;
  name: Name;
  options: readonly SelectOption<FieldPathValue<Values, Name>>[];
  disabled?: boolean;
}

/** A SelectField that is bound to a react-hook-form field. */
export function FormSelectField<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
  Output,
>({ control, name, ...fieldProps }: FormSelectFieldProps<Values, Name, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <SelectField
      {...fieldProps}
      value={field.value}
      error={fieldState.error?.message}
      onChange={field.onChange}
    />
  );
}
