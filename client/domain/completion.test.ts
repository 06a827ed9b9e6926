import fc from "fast-check";

import { buildContent, buildStep } from "@test/support/builders/entityBuilders";
import completionVectors from "@test/vectors/completion.json";

import {
  computeItemProgress,
  findMissingSteps,
  listAffectedSteps,
  updateItemProgress,
} from "./completion";

test.each(completionVectors)("completion: $name", ({ items, progress }) => {
  const steps = items.map(({ step }, index) => buildStep({ ...step, step_key: String(index) }));
  const responses = {
    ...items.map(({ response }) => (response ? buildContent(response) : undefined)),
  };
  expect(computeItemProgress(steps, responses, {})).toMatchObject({
    stepCount: progress.step_count,
    answeredCount: progress.answered_count,
    missingRequiredCount: progress.missing_required_count,
    flaggedCount: progress.flagged_count,
    openDeficiencyCount: progress.open_deficiency_count,
    isComplete: progress.is_complete,
  });
});

describe("primaryReading", () => {
  const judged = { design_source: "per_equipment", tolerance_pct: 10 };
  const steps = [
    buildStep({ step_key: "velocity", unit: "FPM" }),
    buildStep({ ...judged, step_key: "airflow", unit: "CFM" }),
    buildStep({ ...judged, step_key: "amps", unit: "A" }),
  ];
  const designValues = { airflow: 500, amps: 10 };

  test("is the first reading with a design value when none is flagged", () => {
    const { primaryReading } = computeItemProgress(steps, {}, designValues);
    expect(primaryReading).toMatchObject({ unit: "CFM", designValue: 500, value: null });
  });

  test("is the first flagged reading when there is one", () => {
    const responses = { amps: buildContent({ value_num: 12 }) };
    const { primaryReading } = computeItemProgress(steps, responses, designValues);
    expect(primaryReading).toMatchObject({ unit: "A", percentOfDesign: 120 });
  });
});

test("findMissingSteps lists only open required steps", () => {
  const steps = [
    buildStep({ step_key: "answered", required: true }),
    buildStep({ step_key: "optional" }),
    buildStep({ step_key: "open", required: true }),
  ];
  expect(findMissingSteps(steps, { answered: buildContent({ value_num: 1 }) })).toEqual([steps[2]]);
});

test("updateItemProgress equals computeItemProgress after any edit", () => {
  const judged = { design_source: "per_equipment", tolerance_pct: 10 };
  const sumOf = (...input_keys) => ({
    input: "calculated",
    calculation: { operation: "sum", input_keys, factor: 1 },
  });
  const steps = [
    buildStep({ step_key: "left", required: true }),
    buildStep({ step_key: "right" }),
    buildStep({ step_key: "subtotal", ...sumOf("left", "right") }),
    buildStep({ step_key: "amps", ...judged }),
    buildStep({ step_key: "total", ...judged, ...sumOf("subtotal", "amps") }),
    buildStep({ step_key: "check", input: "check", required: true }),
    buildStep({ step_key: "volts" }),
  ];
  const stepKey = fc.constantFrom(...steps.map((step) => step.step_key));
  const content = fc.record({
    value_num: fc.constantFrom(null, 1, 1, 2),
    na: fc.constantFrom(false, false, true),
    deficiency_status: fc.constantFrom(null, "open"),
  });
  const contents = fc.dictionary(stepKey, content.map(buildContent));
  const designs = fc.dictionary(stepKey, fc.constantFrom(1, 3));

  fc.assert(
    fc.property(
      contents,
      contents,
      designs,
      designs,
      (before, changes, oldDesign, designValues) => {
        const responses = { ...before, ...changes };
        const affectedSteps = listAffectedSteps(steps, new Set(Object.keys(changes)));
        const edit = { steps: affectedSteps, previousResponses: before, responses, designValues };
        expect(updateItemProgress(computeItemProgress(steps, before, oldDesign), edit)).toEqual(
          computeItemProgress(steps, responses, designValues),
        );
      },
    ),
    { seed: 1, numRuns: 2000 },
  );
});
