import Big from "big.js";
import fc from "fast-check";

import { buildStep, EN_US } from "@test/support/builders/entityBuilders";
import percentVectors from "@test/vectors/percent_of_design.json";
import toleranceVectors from "@test/vectors/tolerance.json";

import {
  computePercentOfDesign,
  describeTolerance,
  divideToPercent,
  evaluateReading,
  getDesignValue,
} from "./tolerance";

test.each(percentVectors)("$measured of $design is $percent percent", (vector) => {
  expect(computePercentOfDesign(vector.measured, vector.design)).toBe(vector.percent);
});

test("a percent from numbers equals the one from decimal division, also at and near a tie", () => {
  const scaled = fc
    .tuple(fc.integer({ min: -(10 ** 9), max: 10 ** 9 }), fc.nat(6))
    .map(([digits, decimalPlaces]) => new Big(digits).div(10 ** decimalPlaces));
  const design = scaled.filter((value) => !value.eq(0));
  const nearTie = fc.tuple(fc.integer({ min: -3000, max: 3000 }), design).map(([tenths, value]) => [
    value
      .times(tenths + 0.5)
      .div(1000)
      .round(6),
    value,
  ]);
  fc.assert(
    fc.property(fc.oneof(fc.tuple(scaled, design), nearTie), ([measuredValue, designValue]) => {
      expect(divideToPercent(measuredValue.toNumber(), designValue.toNumber())).toBe(
        divideToPercent(measuredValue, designValue),
      );
    }),
    { seed: 1, numRuns: 10_000 },
  );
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
