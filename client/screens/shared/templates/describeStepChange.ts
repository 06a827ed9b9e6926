import type { NumberLocale, Step } from "@/domain/entities";
import { DESIGN_SOURCE_LABELS, STEP_INPUT_LABELS } from "@/domain/labels";
import { formatQuantity } from "@/domain/numberFormat";
import type { StepChange, StepProperty } from "@/domain/planChanges";
import { describeTolerance } from "@/domain/tolerance";

function describeInput(step: Step): string {
  return step.unit
    ? `${STEP_INPUT_LABELS[step.input]} in ${step.unit}`
    : STEP_INPUT_LABELS[step.input];
}

function describeDesign(step: Step, locale: NumberLocale): string {
  return step.design_source === "fixed" && step.design_fixed !== null
    ? formatQuantity(step.design_fixed, step.unit, locale)
    : DESIGN_SOURCE_LABELS[step.design_source].toLowerCase();
}

function describeProperties(
  previous: Step,
  next: Step,
  locale: NumberLocale,
): Record<StepProperty, string> {
  const previousTolerance = describeTolerance(previous, locale) ?? "none";
  return {
    label: `Was “${previous.label}”.`,
    design: `Design is now ${describeDesign(next, locale)} (was ${describeDesign(previous, locale)}).`,
    tolerance: `Tolerance is now ${describeTolerance(next, locale) ?? "none"} (was ${previousTolerance}).`,
    required: next.required ? "Now required." : "No longer required.",
    choices: `Choices are now: ${next.choices.join(", ")}.`,
    initial_reading: next.records_initial
      ? "Now takes an initial reading."
      : "No longer takes an initial reading.",
    calculation: "Calculated differently.",
    order: "Moved in the list.",
  };
}

export function describeStepChange(change: StepChange, locale: NumberLocale): string {
  switch (change.kind) {
    case "added":
      return `${describeInput(change.step)}${change.step.required ? ", required" : ""}.`;
    case "removed":
      return "Its answers stay in Review.";
    case "replaced":
      return `${describeInput(change.step)} (was ${describeInput(change.previousStep)}). Earlier answers stay in Review.`;
    case "changed": {
      const descriptions = describeProperties(change.previousStep, change.step, locale);
      return change.properties.map((property) => descriptions[property]).join(" ");
    }
  }
}
