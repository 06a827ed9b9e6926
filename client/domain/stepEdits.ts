import { findCalculationViolation, isNumericStep } from "./calculations";
import type { Step } from "./entities";

/** Returns the first calculated step with an input that is missing, later or not a number. */
export function findBrokenCalculation(steps: readonly Step[]): Step | null {
  const availableKeys: string[] = [];
  for (const step of steps) {
    if (step.calculation && findCalculationViolation(step.calculation, availableKeys)) return step;
    if (isNumericStep(step)) availableKeys.push(step.step_key);
  }
  return null;
}

export function removeStep(steps: readonly Step[], stepKey: string): Step[] {
  return steps.filter((step) => step.step_key !== stepKey);
}

/** Adds step, or replaces the one with its step_key, so that it ends up at index. */
export function insertStep(steps: readonly Step[], step: Step, index: number): Step[] {
  const otherSteps = removeStep(steps, step.step_key);
  return [...otherSteps.slice(0, index), step, ...otherSteps.slice(index)];
}

/** True if saving gives step a new step_key, so that its responses and design values start blank. */
export function needsNewKey(
  step: Pick<Step, "step_key" | "input" | "unit">,
  savedSteps: readonly Step[],
): boolean {
  const savedStep = savedSteps.find(({ step_key }) => step_key === step.step_key);
  return (
    savedStep !== undefined && (savedStep.input !== step.input || savedStep.unit !== step.unit)
  );
}
