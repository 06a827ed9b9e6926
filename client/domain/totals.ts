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
  sum: Big;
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

const EMPTY_COLUMN_SUM: ColumnSum = { valueCount: 0, sum: new Big(0) };

export const EMPTY_STEP_SUMS: StepSums = {
  rowCount: 0,
  design: EMPTY_COLUMN_SUM,
  initial: EMPTY_COLUMN_SUM,
  measured: EMPTY_COLUMN_SUM,
  comparison: EMPTY_COLUMN_SUM,
};

function replaceValue(
  column: ColumnSum,
  previous: number | null = null,
  next: number | null = null,
): ColumnSum {
  if (previous === next) return column;
  let { valueCount, sum } = column;
  if (previous !== null) {
    valueCount -= 1;
    sum = sum.minus(previous);
  }
  if (next !== null) {
    valueCount += 1;
    sum = sum.plus(next);
  }
  return { valueCount, sum };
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

function computeColumnTotals({ valueCount, sum }: ColumnSum, unit: string): ColumnTotals {
  if (valueCount === 0) return { valueCount, sum: null, average: null };
  return {
    valueCount,
    sum: isSummable(unit) ? convertToNumber(sum) : null,
    average: convertToNumber(roundDerivedValue(sum.div(valueCount))),
  };
}

function computePercentTotals({ rowCount, design, measured, comparison }: StepSums): ColumnTotals {
  const { valueCount, sum } = comparison;
  const isEveryRowPaired = design.valueCount === rowCount && measured.valueCount === rowCount;
  const hasTotalPercent = isEveryRowPaired && !design.sum.eq(0);
  return {
    valueCount,
    sum: hasTotalPercent ? convertToNumber(divideToPercent(measured.sum, design.sum)) : null,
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
