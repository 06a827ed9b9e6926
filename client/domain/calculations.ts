import Big from "big.js";

import type { Calculation, CalculationOperation, Step } from "./entities";
import { MAX_SIGNIFICANT_DIGITS } from "./limits";

type CalculationViolation = "input_count" | "duplicate_input" | "unavailable_input";

// The two bounds keep the size of a result constant along a chain of 200 calculated steps.
const ResultBig = Big();
ResultBig.DP = 30;
ResultBig.RM = Big.roundHalfUp;
const RESULT_MAGNITUDE_LIMIT = new Big(10).pow(MAX_SIGNIFICANT_DIGITS);

const ONE = new Big(1);

export const MIN_INPUT_COUNT = 2;

/** Difference and ratio take exactly two inputs; the other operations take two or more. */
export function isBinaryOperation(operation: CalculationOperation): boolean {
  return operation === "difference" || operation === "ratio";
}

export function isNumericStep(step: Pick<Step, "input">): boolean {
  return step.input === "number" || step.input === "calculated";
}

/** availableKeys holds the step_key of each number or calculated step before this one. */
export function findCalculationViolation(
  { operation, input_keys }: Pick<Calculation, "operation" | "input_keys">,
  availableKeys: readonly string[],
): CalculationViolation | null {
  const hasExtraInputs = isBinaryOperation(operation) && input_keys.length > MIN_INPUT_COUNT;
  if (input_keys.length < MIN_INPUT_COUNT || hasExtraInputs) return "input_count";
  if (new Set(input_keys).size < input_keys.length) return "duplicate_input";
  return input_keys.every((key) => availableKeys.includes(key)) ? null : "unavailable_input";
}

function sumValues(values: readonly Big[]): Big {
  return values.reduce((sum, value) => sum.plus(value));
}

/** Returns [numerator, denominator], so that the only inexact operation is one final division. */
function computeFraction(operation: CalculationOperation, values: readonly Big[]): [Big, Big] {
  const [first = ONE, second = ONE] = values;
  switch (operation) {
    case "sum":
      return [sumValues(values), ONE];
    case "difference":
      return [first.minus(second), ONE];
    case "product":
      return [values.reduce((product, value) => product.times(value)), ONE];
    case "ratio":
      return [first, second];
    case "average":
      return [sumValues(values), new Big(values.length)];
    case "percent_imbalance": {
      // |value − mean| ÷ |mean|, with both terms multiplied by the input count.
      const sum = sumValues(values);
      const largestDeviation = values
        .map((value) => value.times(values.length).minus(sum).abs())
        .reduce((largest, deviation) => (deviation.gt(largest) ? deviation : largest));
      return [largestDeviation.times(100), sum.abs()];
    }
  }
}

/** Null while an input is missing, the divisor is 0, or the result has over 15 integer digits. */
export function computeCalculation(
  { operation, factor }: Pick<Calculation, "operation" | "factor">,
  inputs: readonly (Big | number | null)[],
): Big | null {
  const values = inputs.filter((input) => input !== null).map((input) => new Big(input));
  if (values.length < inputs.length || values.length < MIN_INPUT_COUNT) return null;
  const [numerator, denominator] = computeFraction(operation, values);
  if (denominator.eq(0)) return null;
  const result = new ResultBig(numerator.times(factor)).div(denominator);
  return result.abs().lt(RESULT_MAGNITUDE_LIMIT) ? result : null;
}
