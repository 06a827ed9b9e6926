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

type AnswerCounts = Omit<ItemProgress, "flaggedCount" | "isComplete" | "primaryReading">;

function countAnswers(steps: readonly Step[], responses: ResponsesByStepKey): AnswerCounts {
  const counts = {
    stepCount: 0,
    answeredCount: 0,
    missingRequiredCount: 0,
    openDeficiencyCount: 0,
  };
  for (const step of steps) {
    const response = responses[step.step_key];
    if (step.input !== "calculated") counts.stepCount += 1;
    if (isStepAnswered(step, response)) counts.answeredCount += 1;
    else if (isStepMissing(step, response)) counts.missingRequiredCount += 1;
    if (response?.deficiency_status === "open") counts.openDeficiencyCount += 1;
  }
  return counts;
}

function buildProgress(
  counts: AnswerCounts,
  steps: readonly Step[],
  evaluations: EvaluationsByStepKey,
): ItemProgress {
  const flaggedSteps = steps.filter(
    (step) => evaluations[step.step_key]?.verdict === "out_of_tolerance",
  );
  const primaryStep =
    flaggedSteps[0] ??
    steps.find((step) => typeof evaluations[step.step_key]?.designValue === "number");
  const evaluation = primaryStep && evaluations[primaryStep.step_key];
  return {
    stepCount: counts.stepCount,
    answeredCount: counts.answeredCount,
    missingRequiredCount: counts.missingRequiredCount,
    flaggedCount: flaggedSteps.length,
    openDeficiencyCount: counts.openDeficiencyCount,
    isComplete: counts.missingRequiredCount === 0 && counts.answeredCount > 0,
    primaryReading: evaluation ? { ...evaluation, unit: primaryStep.unit } : null,
  };
}

export function computeItemProgress(
  steps: readonly Step[],
  responses: ResponsesByStepKey,
  designValues: DesignValues,
): ItemProgress {
  const evaluations = evaluateSteps(steps, responses, designValues);
  return buildProgress(countAnswers(steps, responses), steps, evaluations);
}

/** The edited steps, those that can be flagged, and the inputs of either, in display order. */
export function listAffectedSteps(
  steps: readonly Step[],
  editedStepKeys: ReadonlySet<string>,
): Step[] {
  const stepKeys = new Set(editedStepKeys);
  // A calculation's inputs precede it, so one pass in reverse also finds the indirect inputs.
  for (const step of [...steps].reverse()) {
    if (step.design_source !== "none") stepKeys.add(step.step_key);
    if (!stepKeys.has(step.step_key)) continue;
    step.calculation?.input_keys.forEach((inputKey) => stepKeys.add(inputKey));
  }
  return steps.filter((step) => stepKeys.has(step.step_key));
}

export interface ItemEdit {
  /** The result of listAffectedSteps. No other step's response is read. */
  steps: readonly Step[];
  previousResponses: ResponsesByStepKey;
  responses: ResponsesByStepKey;
  designValues: DesignValues;
}

/** Equals computeItemProgress after the edit, given that progress did before it. */
export function updateItemProgress(progress: ItemProgress, edit: ItemEdit): ItemProgress {
  const { steps, previousResponses, responses, designValues } = edit;
  const previous = countAnswers(steps, previousResponses);
  const counts = countAnswers(steps, responses);
  counts.stepCount = progress.stepCount;
  counts.answeredCount += progress.answeredCount - previous.answeredCount;
  counts.missingRequiredCount += progress.missingRequiredCount - previous.missingRequiredCount;
  counts.openDeficiencyCount += progress.openDeficiencyCount - previous.openDeficiencyCount;
  return buildProgress(counts, steps, evaluateSteps(steps, responses, designValues));
}
