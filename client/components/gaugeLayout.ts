import Big from "big.js";

import type { ReadingEvaluation, Tolerance } from "@/domain/entities";
import { convertToNumber, roundDerivedValue } from "@/domain/numbers";
import { getToleranceLimits } from "@/domain/tolerance";

/** The wider limit lies this fraction of the track from its centre. */
const WIDER_LIMIT_OFFSET = 1 / 6;
/** Sets the scale when each limit is 0 or open, as in "at most 100%". */
const FALLBACK_PERCENT_LIMIT = 15;
const FALLBACK_ABSOLUTE_LIMIT = 1;
const MIN_LABEL_DISTANCE = 0.14;

/** Each position is a fraction of the track's width. The design value is at DESIGN_POSITION. */
interface GaugeLayout {
  bandStart: number;
  bandEnd: number;
  markerPosition: number | null;
  /** Each value is in the step's unit. */
  labels: { position: number; value: number }[];
}

export const DESIGN_POSITION = 0.5;

/** Null when the tolerance cannot judge a reading against evaluation.designValue. */
export function computeGaugeLayout(
  tolerance: Tolerance,
  evaluation: ReadingEvaluation,
): GaugeLayout | null {
  const { designValue, percentOfDesign, difference } = evaluation;
  const { lower, upper } = getToleranceLimits(tolerance);
  const isAbsolute = tolerance.tolerance_kind === "absolute";
  if (designValue === null || (lower === null && upper === null)) return null;
  if (designValue === 0 && !isAbsolute) return null;

  const fallbackLimit = isAbsolute ? FALLBACK_ABSOLUTE_LIMIT : FALLBACK_PERCENT_LIMIT;
  const widerLimit = Math.max(lower ?? 0, upper ?? 0) || fallbackLimit;
  const getPosition = (deviation: number) =>
    Math.min(Math.max(DESIGN_POSITION + (deviation / widerLimit) * WIDER_LIMIT_OFFSET, 0), 1);
  const createLabel = (deviation: number) => {
    const offset = isAbsolute ? deviation : new Big(designValue).times(deviation).div(100);
    const value = convertToNumber(roundDerivedValue(new Big(designValue).plus(offset)));
    return { position: getPosition(deviation), value };
  };

  const labels = [lower && -lower, upper]
    .filter((deviation): deviation is number => deviation !== null && deviation !== 0)
    .map(createLabel);
  if (labels.every(({ position }) => Math.abs(position - DESIGN_POSITION) >= MIN_LABEL_DISTANCE)) {
    labels.push({ position: DESIGN_POSITION, value: designValue });
  }

  const deviation = percentOfDesign === null ? difference : percentOfDesign - 100;
  return {
    bandStart: lower === null ? 0 : getPosition(-lower),
    bandEnd: upper === null ? 1 : getPosition(upper),
    markerPosition: deviation === null ? null : getPosition(deviation),
    labels,
  };
}
