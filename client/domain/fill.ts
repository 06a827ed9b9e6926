import Big from "big.js";

import { convertToNumber, findDecimalViolation, type NumberViolation } from "./numbers";

export interface FillCell {
  /** Null when the cell is empty or N/A. */
  value: number | null;
  isNotApplicable: boolean;
  hasConflict: boolean;
}

interface FillOptions {
  overwrite: boolean;
  allowsNegative: boolean;
}

export interface FillWrite {
  /** The position in the selected cells; the source is 0. */
  offset: number;
  value: number;
}

export type FillPlan =
  | { status: "no_source" }
  | { status: "invalid"; offset: number; violation: NumberViolation }
  | { status: "ready"; writes: FillWrite[]; skippedOffsets: number[] };

export function isCellEmpty(cell: FillCell): boolean {
  return cell.value === null && !cell.isNotApplicable;
}

/** The first cell is the source. The cell at offset n gets source + n × increment. */
export function computeFillSeries(
  cells: readonly FillCell[],
  increment: number,
  { overwrite, allowsNegative }: FillOptions,
): FillPlan {
  const [source, ...targets] = cells;
  if (!source || source.value === null || source.hasConflict) return { status: "no_source" };

  const decimalIncrement = new Big(increment);
  const writes: FillWrite[] = [];
  const skippedOffsets: number[] = [];
  let seriesValue = new Big(source.value);
  for (const [index, cell] of targets.entries()) {
    const offset = index + 1;
    seriesValue = seriesValue.plus(decimalIncrement);
    const value = convertToNumber(seriesValue);
    if (cell.hasConflict || !(overwrite || isCellEmpty(cell)) || cell.value === value) {
      skippedOffsets.push(offset);
      continue;
    }
    const violation = findDecimalViolation(seriesValue, allowsNegative);
    if (violation) return { status: "invalid", offset, violation };
    writes.push({ offset, value });
  }
  return { status: "ready", writes, skippedOffsets };
}

export function computeFillDown(cells: readonly FillCell[], options: FillOptions): FillPlan {
  return computeFillSeries(cells, 0, options);
}
