import { findCalculationViolation, isBinaryOperation } from "@/domain/calculations";
import type { Calculation, NumberLocale, Step, Tolerance } from "@/domain/entities";
import {
  MAX_CHOICES_PER_STEP,
  MAX_NAME_LENGTH,
  MAX_UNIT_LENGTH,
  MIN_CHOICES_PER_STEP,
} from "@/domain/limits";
import { parseNumberInput } from "@/domain/numbers";
import { exceedsLength, sanitiseText } from "@/domain/text";
import { createTextSchema } from "@/domain/textSchemas";
import { allowsNegativeInStep } from "@/domain/units";

import type { StepFormValues } from "./stepFormValues";

type NumberFieldName = Exclude<keyof Tolerance, "tolerance_kind"> | "design_fixed" | "factor";

/** Reads the fields that apply to the step's input type, and reports each invalid one. */
export class StepFieldReader {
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
    const design_fixed = this.readNumber("design_fixed", allowsNegativeInStep({ input, unit }));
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
