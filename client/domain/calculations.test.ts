import { buildContent, buildStep } from "@test/support/builders/entityBuilders";
import inputVectors from "@test/vectors/calculation_inputs.json";
import calculationVectors from "@test/vectors/calculations.json";

import { findCalculationViolation } from "./calculations";
import { evaluateSteps } from "./completion";

function buildSteps(readingCount, calculations) {
  const numberSteps = Array.from({ length: readingCount }, () => ({}));
  const calculatedSteps = calculations.map(({ operation, input_indexes, factor }) => ({
    input: "calculated",
    calculation: { operation, input_keys: input_indexes.map(String), factor },
  }));
  return [...numberSteps, ...calculatedSteps].map((step, index) =>
    buildStep({ ...step, step_key: String(index) }),
  );
}

test.each(calculationVectors)("calculation: $name", ({ readings, calculations, result }) => {
  const steps = buildSteps(readings.length, calculations);
  const responses = { ...readings.map((value_num) => buildContent({ value_num })) };
  expect(evaluateSteps(steps, responses, {})[steps.length - 1].value).toBe(result);
});

test("a calculation is blank when an input is N/A", () => {
  const steps = buildSteps(2, [{ operation: "sum", input_indexes: [0, 1], factor: 1 }]);
  const responses = {
    0: buildContent({ value_num: 1 }),
    1: buildContent({ value_num: 2, na: true }),
  };
  expect(evaluateSteps(steps, responses, {})[2].value).toBeNull();
});

test.each(inputVectors)("$operation of inputs $input_indexes gives $violation", (vector) => {
  const calculation = { operation: vector.operation, input_keys: vector.input_indexes.map(String) };
  const availableKeys = Array.from({ length: vector.earlier_step_count }, (_, i) => String(i));
  expect(findCalculationViolation(calculation, availableKeys)).toBe(vector.violation);
});
