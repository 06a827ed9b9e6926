import { buildStep } from "@test/support/builders/entityBuilders";

import { computePlanChanges } from "./planChanges";

const airflow = buildStep({ step_key: "airflow", label: "Airflow", tolerance_pct: 10 });
const velocity = buildStep({ step_key: "velocity", label: "Velocity" });

test("a step that differs only in id is unchanged", () => {
  expect(computePlanChanges([airflow], [{ ...airflow, id: "next" }])).toEqual([]);
});

test("inserting a step does not mark the later steps as reordered", () => {
  expect(computePlanChanges([airflow], [velocity, airflow])).toEqual([
    { kind: "added", step: velocity },
  ]);
});

test("a step that the next version lacks is removed", () => {
  expect(computePlanChanges([airflow, velocity], [airflow])).toEqual([
    { kind: "removed", step: velocity },
  ]);
});

test("a step with the same label and a new key is replaced", () => {
  const step = { ...airflow, step_key: "metric", unit: "L/s" };
  expect(computePlanChanges([airflow], [step])).toEqual([
    { kind: "replaced", step, previousStep: airflow },
  ]);
});

test("a changed step names its changed properties", () => {
  const [change] = computePlanChanges(
    [airflow],
    [{ ...airflow, tolerance_pct: 5, required: true }],
  );
  expect(change).toMatchObject({ kind: "changed", properties: ["tolerance", "required"] });
});

test("swapped steps are both reordered", () => {
  const changes = computePlanChanges([airflow, velocity], [velocity, airflow]);
  expect(changes.map(({ properties }) => properties)).toEqual([["order"], ["order"]]);
});
