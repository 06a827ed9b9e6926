import type { Step } from "./entities";
import { getToleranceLimits } from "./tolerance";

export type StepProperty =
  | "label"
  | "design"
  | "tolerance"
  | "required"
  | "choices"
  | "initial_reading"
  | "calculation"
  | "order";

export type StepChange =
  | { kind: "added"; step: Step }
  | { kind: "removed"; step: Step }
  /** The input type or unit changed, so the step has a new key and starts blank. */
  | { kind: "replaced"; step: Step; previousStep: Step }
  | { kind: "changed"; step: Step; previousStep: Step; properties: StepProperty[] };

const PROPERTY_READERS: [StepProperty, (step: Step) => unknown][] = [
  ["label", (step) => step.label],
  ["design", (step) => [step.design_source, step.design_fixed]],
  ["tolerance", (step) => [step.tolerance_kind === "absolute", getToleranceLimits(step)]],
  ["required", (step) => step.required],
  ["choices", (step) => step.choices],
  ["initial_reading", (step) => step.records_initial],
  [
    "calculation",
    ({ calculation }) =>
      calculation && [calculation.operation, calculation.input_keys, calculation.factor],
  ],
];

function findChangedProperties(previousStep: Step, step: Step): StepProperty[] {
  return PROPERTY_READERS.filter(
    ([, read]) => JSON.stringify(read(previousStep)) !== JSON.stringify(read(step)),
  ).map(([property]) => property);
}

function getSharedKeys(steps: readonly Step[], otherSteps: readonly Step[]): string[] {
  const otherKeys = new Set(otherSteps.map((step) => step.step_key));
  return steps.map((step) => step.step_key).filter((key) => otherKeys.has(key));
}

/** Lists the changes in the order of nextSteps, followed by the removed steps. */
export function computePlanChanges(
  previousSteps: readonly Step[],
  nextSteps: readonly Step[],
): StepChange[] {
  const previousOrder = getSharedKeys(previousSteps, nextSteps);
  const nextOrder = getSharedKeys(nextSteps, previousSteps);
  let removedSteps = previousSteps.filter((step) => !previousOrder.includes(step.step_key));
  const changes: StepChange[] = [];

  for (const step of nextSteps) {
    const previousStep = previousSteps.find(({ step_key }) => step_key === step.step_key);
    if (previousStep) {
      const properties = findChangedProperties(previousStep, step);
      if (previousOrder.indexOf(step.step_key) !== nextOrder.indexOf(step.step_key)) {
        properties.push("order");
      }
      if (properties.length > 0) changes.push({ kind: "changed", step, previousStep, properties });
      continue;
    }
    const replacedStep = removedSteps.find(({ label }) => label === step.label);
    removedSteps = removedSteps.filter((removedStep) => removedStep !== replacedStep);
    changes.push(
      replacedStep
        ? { kind: "replaced", step, previousStep: replacedStep }
        : { kind: "added", step },
    );
  }
  return [...changes, ...removedSteps.map((step) => ({ kind: "removed" as const, step }))];
}
