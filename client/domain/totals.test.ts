import fc from "fast-check";

import { buildStep } from "@test/support/builders/entityBuilders";
import totalsVectors from "@test/vectors/totals.json";

import { evaluateReading } from "./tolerance";
import { computeStepTotals, EMPTY_STEP_SUMS, replaceReading } from "./totals";

const AIRFLOW = buildStep();

function buildReading({ measured, design }, step = AIRFLOW) {
  return { ...evaluateReading(step, measured, design), initialValue: null };
}

function sumReadings(readings) {
  return readings.reduce((sums, reading) => replaceReading(sums, null, reading), EMPTY_STEP_SUMS);
}

test.each(totalsVectors)("totals: $name", (vector) => {
  const step = buildStep(vector.step);
  const sums = sumReadings(vector.rows.map((row) => buildReading(row, step)));
  const totals = computeStepTotals(step, sums);
  expect({
    design_sum: totals.design.sum,
    measured_sum: totals.measured.sum,
    measured_average: totals.measured.average,
    percent: totals.comparison.sum,
  }).toEqual(vector.totals);
});

test("an N/A row does not blank the total percent", () => {
  const sums = sumReadings([buildReading({ measured: 450, design: 500 }), null]);
  expect(computeStepTotals(AIRFLOW, sums).comparison.sum).toBe(90);
});

test("the average percent is the mean of the rows' percents", () => {
  const readings = [
    buildReading({ measured: 50, design: 100 }),
    buildReading({ measured: 300, design: 300 }),
  ];
  expect(computeStepTotals(AIRFLOW, sumReadings(readings)).comparison.average).toBe(75);
});

test.each([
  [[0.1, 0.2], 0.3],
  [[999_999_999.999999, -999_999_999], 0.999999],
  [[123_456_789_012.345, -123_456_789_012], 0.345],
])("the sum of %j is exactly %d", (values, expected) => {
  const sums = sumReadings(values.map((measured) => buildReading({ measured, design: null })));
  expect(computeStepTotals(AIRFLOW, sums).measured.sum).toBe(expected);
});

test("replaceReading gives the same totals as summing again", () => {
  const values = fc.option(fc.nat(1_000_000).map((thousandths) => thousandths / 1000));
  const reading = fc.option(fc.record({ measured: values, design: values }).map(buildReading));
  fc.assert(
    fc.property(fc.array(reading), reading, reading, (otherReadings, previous, next) => {
      const updatedSums = replaceReading(sumReadings([previous, ...otherReadings]), previous, next);
      expect(computeStepTotals(AIRFLOW, updatedSums)).toEqual(
        computeStepTotals(AIRFLOW, sumReadings([next, ...otherReadings])),
      );
    }),
    { seed: 1 },
  );
});
