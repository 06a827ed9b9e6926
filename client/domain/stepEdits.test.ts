import { buildStep } from "@test/support/builders/entityBuilders";

import { findBrokenCalculation, insertStep, needsNewKey } from "./stepEdits";

const supply = buildStep({ step_key: "supply", unit: "CFM" });
const exhaust = buildStep({ step_key: "exhaust" });
const total = buildStep({
  step_key: "total",
  input: "calculated",
  calculation: { operation: "sum", input_keys: ["supply", "exhaust"], factor: 1 },
});

test("findBrokenCalculation accepts a calculation after its inputs", () => {
  expect(findBrokenCalculation([exhaust, supply, total])).toBeNull();
});

test.each([
  ["comes later", [supply, total, exhaust]],
  ["is removed", [supply, total]],
  ["is no longer a number", [supply, { ...exhaust, input: "text" }, total]],
])("findBrokenCalculation returns the calculation when an input %s", (_condition, steps) => {
  expect(findBrokenCalculation(steps)).toBe(total);
});

test("insertStep moves an existing step to the index", () => {
  expect(insertStep([supply, exhaust, total], supply, 1)).toEqual([exhaust, supply, total]);
});

test.each([
  [{ unit: "L/s" }, true],
  [{ input: "text" }, true],
  [{ label: "Renamed" }, false],
  [{ step_key: "new", unit: "L/s" }, false],
])("needsNewKey for a step with %j is %s", (changes, expected) => {
  expect(needsNewKey({ ...supply, ...changes }, [supply])).toBe(expected);
});
