import Big from "big.js";

import type { ReadingEvaluation, Step } from "./entities";
import { convertToNumber, roundDerivedValue } from "./numbers";
import { divideToPercent } from "./tolerance";
import { isSummable } from "./units";

/** One step of one item. An N/A step has no StepReading. */
export interface StepReading extends ReadingEvaluation {
  initialValue: number | null;
}

interface ColumnSum {
  valueCount: number;
  millionths: bigint;
}

/** Exact running sums of one step over several items, so that a change is applied in O(1). */
export interface StepSums {
  /** The number of items where the step is not N/A. */
  rowCount: number;
  design: ColumnSum;
  initial: ColumnSum;
  measured: ColumnSum;
  /** Percents of design, or differences when the tolerance is absolute. */
  comparison: ColumnSum;
}

export interface ColumnTotals {
  valueCount: number;
  sum: number | null;
  average: number | null;
}

export interface StepTotals {
  rowCount: number;
  design: ColumnTotals;
  initial: ColumnTotals;
  measured: ColumnTotals;
  /** For percents, sum is total measured over total design, and null until each row has both. */
  comparison: ColumnTotals;
}

const EMPTY_COLUMN_SUM: ColumnSum = { valueCount: 0, millionths: 0n };

export const EMPTY_STEP_SUMS: StepSums = {
  rowCount: 0,
  design: EMPTY_COLUMN_SUM,
  initial: EMPTY_COLUMN_SUM,
  measured: EMPTY_COLUMN_SUM,
  comparison: EMPTY_COLUMN_SUM,
};

/** Below this, a value's millionths are an integer that floating point represents exactly. */
const MAX_FLOAT_SCALED_VALUE = 1e9;

/** Exact, because a value has at most 6 decimals. Integers add much faster than Big does. */
function convertToMillionths(value: number): bigint {
  const isSmall = Math.abs(value) < MAX_FLOAT_SCALED_VALUE;
  return BigInt(isSmall ? Math.round(value * 1e6) : new Big(value).times(1e6).toFixed(0));
}

function getSum({ millionths }: ColumnSum): Big {
  return new Big(`${millionths}e-6`);
}

function replaceValue(
  column: ColumnSum,
  previous: number | null = null,
  next: number | null = null,
): ColumnSum {
  if (previous === next) return column;
  let { valueCount, millionths } = column;
  if (previous !== null) {
    valueCount -= 1;
    millionths -= convertToMillionths(previous);
  }
  if (next !== null) {
    valueCount += 1;
    millionths += convertToMillionths(next);
  }
  return { valueCount, millionths };
}

/** Null stands for a row that is N/A, or that is not part of the sums. */
export function replaceReading(
  sums: StepSums,
  previous: StepReading | null,
  next: StepReading | null,
): StepSums {
  return {
    rowCount: sums.rowCount - (previous ? 1 : 0) + (next ? 1 : 0),
    design: replaceValue(sums.design, previous?.designValue, next?.designValue),
    initial: replaceValue(sums.initial, previous?.initialValue, next?.initialValue),
    measured: replaceValue(sums.measured, previous?.value, next?.value),
    comparison: replaceValue(
      sums.comparison,
      previous?.percentOfDesign ?? previous?.difference,
      next?.percentOfDesign ?? next?.difference,
    ),
  };
}

function computeColumnTotals(column: ColumnSum, unit: string): ColumnTotals {
  const { valueCount } = column;
  if (valueCount === 0) return { valueCount, sum: null, average: null };
  const sum = getSum(column);
  return {
    valueCount,
    sum: isSummable(unit) ? convertToNumber(sum) : null,
    average: convertToNumber(roundDerivedValue(sum.div(valueCount))),
  };
}

function computePercentTotals({ rowCount, design, measured, comparison }: StepSums): ColumnTotals {
  const { valueCount } = comparison;
  const sum = getSum(comparison);
  const isEveryRowPaired = design.valueCount === rowCount && measured.valueCount === rowCount;
  const hasTotalPercent = isEveryRowPaired && design.millionths !== 0n;
  return {
    valueCount,
    sum: hasTotalPercent ? divideToPercent(getSum(measured), getSum(design)) : null,
    average: valueCount > 0 ? convertToNumber(sum.div(valueCount).round(1, Big.roundHalfUp)) : null,
  };
}

export function computeStepTotals(
  step: Pick<Step, "unit" | "tolerance_kind">,
  sums: StepSums,
): StepTotals {
  return {
    rowCount: sums.rowCount,
    design: computeColumnTotals(sums.design, step.unit),
    initial: computeColumnTotals(sums.initial, step.unit),
    measured: computeColumnTotals(sums.measured, step.unit),
    comparison:
      step.tolerance_kind === "absolute"
        ? computeColumnTotals(sums.comparison, step.unit)
        : computePercentTotals(sums),
  };
}
