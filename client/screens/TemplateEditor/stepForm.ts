import type { Control } from "react-hook-form";

import { isNumericStep } from "@/domain/calculations";
import type { NumberLocale, Step, Tolerance } from "@/domain/entities";
import { findBrokenCalculation, insertStep } from "@/domain/stepEdits";

import { StepFieldReader } from "./StepFieldReader";
import { stepFieldsSchema, type StepFormValues } from "./stepFormValues";

const NO_TOLERANCE: Tolerance = {
  tolerance_kind: "percent",
  tolerance_pct: null,
  tolerance_lower_pct: null,
  tolerance_upper_pct: null,
  tolerance_absolute: null,
};

/** The value that the server expects in each field that does not apply to a step. */
const UNUSED_FIELDS: Omit<Step, "id" | "step_key" | "label" | "input"> = {
  ...NO_TOLERANCE,
  unit: "",
  design_source: "none",
  design_fixed: null,
  required: false,
  choices: [],
  records_initial: false,
  calculation: null,
};

export function createBlankStep(stepKey: string): Step {
  const identity = { id: stepKey, step_key: stepKey, label: "", input: "number" } as const;
  return { ...UNUSED_FIELDS, ...identity, design_source: "per_equipment", required: true };
}

/** The schema's output is the template's steps, with the edited step in position. */
export function createStepFormSchema(step: Step, steps: readonly Step[], locale: NumberLocale) {
  return stepFieldsSchema.transform((fields, context) => {
    function addIssue(name: keyof StepFormValues, message: string) {
      context.addIssue({ code: "custom", path: [name], message });
    }

    const { id, step_key } = step;
    const { label, input, index } = fields;
    const typedFields = new StepFieldReader(fields, locale, addIssue).readFields();
    const editedStep = { ...UNUSED_FIELDS, id, step_key, label, input, ...typedFields };
    const nextSteps = insertStep(steps, editedStep, index);
    const brokenStep = findBrokenCalculation(nextSteps);
    if (brokenStep === editedStep) {
      addIssue("input_keys", "Each input must come before this step.");
    } else if (brokenStep && isNumericStep(editedStep)) {
      addIssue("index", `This step must come before “${brokenStep.label}”, which uses it.`);
    } else if (brokenStep) {
      addIssue(
        "input",
        `“${brokenStep.label}” is calculated from this step, so it must stay a number.`,
      );
    }
    return nextSteps;
  });
}

export type StepFormControl = Control<StepFormValues, unknown, Step[]>;
