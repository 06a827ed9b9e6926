import { z } from "zod";

import {
  CALCULATION_OPERATIONS,
  STEP_INPUTS,
  type NumberLocale,
  type Step,
} from "@/domain/entities";
import { formatNumberInput } from "@/domain/numberFormat";
import { createTextSchema } from "@/domain/textSchemas";

// Numbers are text here. A hidden field keeps its text, so switching back loses nothing.
export const stepFieldsSchema = z.object({
  label: createTextSchema(),
  input: z.enum(STEP_INPUTS),
  unit: z.string(),
  design_source: z.enum(["none", "fixed", "per_equipment"]),
  design_fixed: z.string(),
  tolerance_kind: z.enum(["percent", "percent_range", "absolute"]),
  tolerance_pct: z.string(),
  tolerance_lower_pct: z.string(),
  tolerance_upper_pct: z.string(),
  tolerance_absolute: z.string(),
  required: z.boolean(),
  choices: z.string(),
  records_initial: z.boolean(),
  operation: z.enum(CALCULATION_OPERATIONS),
  input_keys: z.array(z.string()),
  factor: z.string(),
  index: z.number(),
});

export type StepFormValues = z.infer<typeof stepFieldsSchema>;

export function createStepFormValues(
  step: Step,
  index: number,
  locale: NumberLocale,
): StepFormValues {
  return {
    label: step.label,
    input: step.input,
    unit: step.unit,
    design_source: step.design_source,
    design_fixed: formatNumberInput(step.design_fixed, locale),
    tolerance_kind: step.tolerance_kind,
    tolerance_pct: formatNumberInput(step.tolerance_pct, locale),
    tolerance_lower_pct: formatNumberInput(step.tolerance_lower_pct, locale),
    tolerance_upper_pct: formatNumberInput(step.tolerance_upper_pct, locale),
    tolerance_absolute: formatNumberInput(step.tolerance_absolute, locale),
    required: step.required,
    choices: step.choices.join("\n"),
    records_initial: step.records_initial,
    operation: step.calculation?.operation ?? "sum",
    input_keys: step.calculation?.input_keys ?? [],
    factor: formatNumberInput(step.calculation?.factor ?? 1, locale),
    index,
  };
}
