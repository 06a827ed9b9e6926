import type Big from "big.js";

import { computeCalculation, isNumericStep } from "./calculations";
import type {
  DesignValues,
  ItemProgress,
  ReadingEvaluation,
  ResponseContent,
  ResponsesByStepKey,
  Step,
} from "./entities";
import { isBlank } from "./text";
import { evaluateReading, getDesignValue } from "./tolerance";

/** Has an entry for each number and calculated step. */
export type EvaluationsByStepKey = Record<string, ReadingEvaluation | undefined>;

/** True for a step that has a value or is N/A. A calculated step is never answered. */
export function isStepAnswered(
  step: Pick<Step, "input">,
  response: ResponseContent | undefined,
): boolean {
  if (!response || step.input === "calculated") return false;
  if (response.na) return true;
  switch (step.input) {
    case "check":
      return response.value_num === 1;
    case "number":
      return response.value_num !== null;
    case "text":
    case "choice":
      return !isBlank(response.value_text);
    case "photo":
      return response.photo_ids.length > 0;
  }
}

export function isStepMissing(step: Step, response: ResponseContent | undefined): boolean {
  return step.required && step.input !== "calculated" && !isStepAnswered(step, response);
}

/** The required steps that block Submit, in display order. */
export function findMissingSteps(steps: readonly Step[], responses: ResponsesByStepKey): Step[] {
  return steps.filter((step) => isStepMissing(step, responses[step.step_key]));
}

/** The final reading or unrounded result of each number and calculated step; null if N/A. */
export function computeReadings(
  steps: readonly Step[],
  responses: ResponsesByStepKey,
): Map<string, Big | number | null> {
  const readings = new Map<string, Big | number | null>();
  for (const step of steps) {
    if (!isNumericStep(step)) continue;
    const response = responses[step.step_key];
    if (response?.na) {
      readings.set(step.step_key, null);
    } else if (step.calculation) {
      const inputs = step.calculation.input_keys.map((key) => readings.get(key) ?? null);
      readings.set(step.step_key, computeCalculation(step.calculation, inputs));
    } else {
      readings.set(step.step_key, response?.value_num ?? null);
    }
  }
  return readings;
}

export function evaluateSteps(
  steps: readonly Step[],
  responses: ResponsesByStepKey,
  designValues: DesignValues,
): EvaluationsByStepKey {
  const readings = computeReadings(steps, responses);
  const evaluations: EvaluationsByStepKey = {};
  for (const step of steps) {
    const reading = readings.get(step.step_key);
    if (reading === undefined) continue;
    evaluations[step.step_key] = evaluateReading(step, reading, getDesignValue(step, designValues));
  }
  return evaluations;
}

function findPrimaryReading(
  steps: readonly Step[],
  evaluations: EvaluationsByStepKey,
): ItemProgress["primaryReading"] {
  const primaryStep =
    steps.find((step) => evaluations[step.step_key]?.verdict === "out_of_tolerance") ??
    steps.find((step) => typeof evaluations[step.step_key]?.designValue === "number");
  const evaluation = primaryStep && evaluations[primaryStep.step_key];
  return evaluation ? { ...evaluation, unit: primaryStep.unit } : null;
}

export function computeItemProgress(
  steps: readonly Step[],
  responses: ResponsesByStepKey,
  designValues: DesignValues,
): ItemProgress {
  const evaluations = evaluateSteps(steps, responses, designValues);
  const progress: ItemProgress = {
    stepCount: 0,
    answeredCount: 0,
    missingRequiredCount: 0,
    flaggedCount: 0,
    openDeficiencyCount: 0,
    isComplete: false,
    primaryReading: findPrimaryReading(steps, evaluations),
  };
  for (const step of steps) {
    const response = responses[step.step_key];
    if (step.input !== "calculated") progress.stepCount += 1;
    if (isStepAnswered(step, response)) progress.answeredCount += 1;
    else if (isStepMissing(step, response)) progress.missingRequiredCount += 1;
    if (evaluations[step.step_key]?.verdict === "out_of_tolerance") progress.flaggedCount += 1;
    if (response?.deficiency_status === "open") progress.openDeficiencyCount += 1;
  }
  progress.isComplete = progress.missingRequiredCount === 0 && progress.answeredCount > 0;
  return progress;
}
