import type { Control } from "react-hook-form";
import { z } from "zod";

import { findCalculationViolation, isBinaryOperation, isNumericStep } from "@/domain/calculations";
import {
  CALCULATION_OPERATIONS,
  STEP_INPUTS,
  type Calculation,
  type NumberLocale,
  type Step,
  type Tolerance,
} from "@/domain/entities";
import {
  MAX_CHOICES_PER_STEP,
  MAX_NAME_LENGTH,
  MAX_UNIT_LENGTH,
  MIN_CHOICES_PER_STEP,
} from "@/domain/limits";
import { formatNumberInput } from "@/domain/numberFormat";
import { parseNumberInput } from "@/domain/numbers";
import { findBrokenCalculation, placeStep } from "@/domain/stepEdits";
import { exceedsLength, sanitiseText } from "@/domain/text";
import { createTextSchema } from "@/domain/textSchemas";
import { allowsNegativeDesign } from "@/domain/units";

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

// Numbers are text here. A hidden field keeps its text, so switching back loses nothing.
const fieldsSchema = z.object({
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

export type StepFormValues = z.infer<typeof fieldsSchema>;
type NumberFieldName = Exclude<keyof Tolerance, "tolerance_kind"> | "design_fixed" | "factor";

export function createBlankStep(stepKey: string): Step {
  const identity = { id: stepKey, step_key: stepKey, label: "", input: "number" } as const;
  return { ...UNUSED_FIELDS, ...identity, design_source: "per_equipment", required: true };
}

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

/** Reads the fields that apply to the step's input type, and reports each invalid one. */
class StepFieldReader {
  constructor(
    private readonly fields: StepFormValues,
    private readonly locale: NumberLocale,
    private readonly addIssue: (name: keyof StepFormValues, message: string) => void,
  ) {}

  readFields(): Partial<Step> {
    const { label, input, required, records_initial } = this.fields;
    if (label === "") this.addIssue("label", "Enter a label.");
    switch (input) {
      case "number":
        return { required, records_initial, ...this.readMeasurement() };
      case "calculated":
        return { calculation: this.readCalculation(), ...this.readMeasurement() };
      case "choice":
        return { required, choices: this.readChoices() };
      default:
        return { required };
    }
  }

  private readNumber(name: NumberFieldName, allowsNegative = false): number | null {
    const parsed = parseNumberInput(this.fields[name], { locale: this.locale, allowsNegative });
    if (!parsed.isValid) this.addIssue(name, parsed.message);
    return parsed.isValid ? parsed.value : null;
  }

  private readMeasurement(): Partial<Step> {
    const { input, design_source } = this.fields;
    const parsedUnit = createTextSchema(MAX_UNIT_LENGTH).safeParse(this.fields.unit);
    parsedUnit.error?.issues.forEach(({ message }) => this.addIssue("unit", message));
    const unit = parsedUnit.data ?? "";
    if (design_source === "none") return { unit };
    if (design_source === "per_equipment") return { unit, design_source, ...this.readTolerance() };
    const design_fixed = this.readNumber("design_fixed", allowsNegativeDesign({ input, unit }));
    if (this.fields.design_fixed.trim() === "")
      this.addIssue("design_fixed", "Enter the design value.");
    return { unit, design_source, design_fixed, ...this.readTolerance() };
  }

  private readTolerance(): Partial<Tolerance> {
    const { tolerance_kind } = this.fields;
    switch (tolerance_kind) {
      case "percent":
        return { tolerance_pct: this.readNumber("tolerance_pct") };
      case "absolute":
        return { tolerance_kind, tolerance_absolute: this.readNumber("tolerance_absolute") };
      case "percent_range":
        return {
          tolerance_kind,
          tolerance_lower_pct: this.readNumber("tolerance_lower_pct"),
          tolerance_upper_pct: this.readNumber("tolerance_upper_pct"),
        };
    }
  }

  private readChoices(): string[] {
    const lines = sanitiseText(this.fields.choices).split("\n");
    const choices = lines.map((line) => line.trim()).filter((line) => line !== "");
    const repeatedChoice = choices.find((choice, index) => choices.indexOf(choice) < index);
    if (choices.length < MIN_CHOICES_PER_STEP || choices.length > MAX_CHOICES_PER_STEP) {
      this.addIssue(
        "choices",
        `Enter ${MIN_CHOICES_PER_STEP} to ${MAX_CHOICES_PER_STEP} options, one on each line.`,
      );
    } else if (repeatedChoice) {
      this.addIssue("choices", `“${repeatedChoice}” is listed twice.`);
    } else if (choices.some((choice) => exceedsLength(choice, MAX_NAME_LENGTH))) {
      this.addIssue("choices", `An option can have up to ${MAX_NAME_LENGTH} characters.`);
    }
    return choices;
  }

  private readCalculation(): Calculation {
    const { operation, input_keys } = this.fields;
    const factor = this.readNumber("factor", true) ?? 1;
    if (factor === 0) this.addIssue("factor", "The factor can’t be 0.");
    if (findCalculationViolation({ operation, input_keys }, input_keys)) {
      this.addIssue(
        "input_keys",
        `Choose ${isBinaryOperation(operation) ? "exactly" : "at least"} two inputs.`,
      );
    }
    return { operation, input_keys, factor };
  }
}

/** The schema's output is the template's steps, with the edited step in position. */
export function createStepFormSchema(step: Step, steps: readonly Step[], locale: NumberLocale) {
  return fieldsSchema.transform((fields, context) => {
    function addIssue(name: keyof StepFormValues, message: string) {
      context.addIssue({ code: "custom", path: [name], message });
    }

    const { id, step_key } = step;
    const { label, input, index } = fields;
    const typedFields = new StepFieldReader(fields, locale, addIssue).readFields();
    const editedStep = { ...UNUSED_FIELDS, id, step_key, label, input, ...typedFields };
    const nextSteps = placeStep(steps, editedStep, index);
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
