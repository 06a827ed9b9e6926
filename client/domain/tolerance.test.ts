import { buildStep, EN_US } from "@test/support/entityBuilders";
import percentVectors from "@test/vectors/percent_of_design.json";
import toleranceVectors from "@test/vectors/tolerance.json";

import {
  computePercentOfDesign,
  describeTolerance,
  evaluateReading,
  getDesignValue,
} from "./tolerance";

test.each(percentVectors)("$measured of $design is $percent percent", (vector) => {
  expect(computePercentOfDesign(vector.measured, vector.design)).toBe(vector.percent);
});

describe.each(toleranceVectors)("tolerance $step", ({ step, description, readings }) => {
  test.each(readings)("$measured against $design is $verdict", (reading) => {
    expect(evaluateReading(buildStep(step), reading.measured, reading.design)).toMatchObject({
      percentOfDesign: reading.percent ?? null,
      difference: reading.difference ?? null,
      verdict: reading.verdict,
    });
  });

  test(`is described as ${description}`, () => {
    expect(describeTolerance(buildStep(step), EN_US)).toBe(description);
  });
});

test.each([
  ["fixed", 100],
  ["per_equipment", 200],
  ["none", null],
])("getDesignValue follows design_source %s", (design_source, expected) => {
  const step = buildStep({ design_source, design_fixed: 100 });
  expect(getDesignValue(step, { [step.step_key]: 200 })).toBe(expected);
});
