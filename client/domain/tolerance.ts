import Big from "big.js";

import type {
  DesignValues,
  NumberLocale,
  ReadingEvaluation,
  Step,
  Tolerance,
  ToleranceVerdict,
} from "./entities";
import { formatNumber, formatQuantity } from "./numberFormat";
import { convertToNumber, roundDerivedValue } from "./numbers";

/** The deviation allowed on each side of the design value; null leaves that side open. */
export interface ToleranceLimits {
  lower: number | null;
  upper: number | null;
}

// A separate constructor whose division rounds once, half away from zero, to one decimal.
const PercentBig = Big();
PercentBig.DP = 1;
PercentBig.RM = Big.roundHalfUp;

const HUNDRED = new PercentBig(100);

// Below MAX_ESTIMATED_TENTHS, floating-point division errs by less than a tenth of TIE_MARGIN.
const MAX_ESTIMATED_TENTHS = 1e8;
const TIE_MARGIN = 1e-6;

/**
 * designValue must not be 0. Decimal division is slow, so it runs only where the floating-point
 * quotient is close enough to a tie to round the other way.
 */
export function divideToPercent(measuredValue: Big | number, designValue: Big | number): number {
  if (typeof measuredValue === "number" && typeof designValue === "number") {
    const tenths = (measuredValue * 1000) / designValue;
    const roundedTenths = Math.round(tenths);
    const isNearTie = Math.abs(tenths - roundedTenths) > 0.5 - TIE_MARGIN;
    if (!isNearTie && Math.abs(tenths) < MAX_ESTIMATED_TENTHS) return roundedTenths / 10 || 0;
  }
  return convertToNumber(new PercentBig(measuredValue).times(HUNDRED).div(designValue));
}

/** Null when either value is missing or designValue is 0. */
export function computePercentOfDesign(
  measuredValue: number | null,
  designValue: number | null,
): number | null {
  if (measuredValue === null || designValue === null || designValue === 0) return null;
  return divideToPercent(measuredValue, designValue);
}

export function getDesignValue(
  step: Pick<Step, "step_key" | "design_source" | "design_fixed">,
  designValues: DesignValues,
): number | null {
  if (step.design_source === "fixed") return step.design_fixed;
  return step.design_source === "per_equipment" ? (designValues[step.step_key] ?? null) : null;
}

/** The limits are in percent of design, or in the step's unit for an absolute tolerance. */
export function getToleranceLimits(tolerance: Tolerance): ToleranceLimits {
  switch (tolerance.tolerance_kind) {
    case "percent":
      return { lower: tolerance.tolerance_pct, upper: tolerance.tolerance_pct };
    case "percent_range":
      return { lower: tolerance.tolerance_lower_pct, upper: tolerance.tolerance_upper_pct };
    case "absolute":
      return { lower: tolerance.tolerance_absolute, upper: tolerance.tolerance_absolute };
  }
}

function judgeDeviation(deviation: number, tolerance: Tolerance): ToleranceVerdict {
  const { lower, upper } = getToleranceLimits(tolerance);
  if (lower === null && upper === null) return "not_judged";
  const limit = deviation < 0 ? lower : upper;
  const magnitude = Math.abs(deviation);
  if (limit === null || magnitude === 0 || magnitude < limit) return "within";
  return magnitude === limit ? "at_limit" : "out_of_tolerance";
}

/**
 * A Big is an unrounded calculated result. Its percent derives from the unrounded value, and its
 * difference from the rounded one, so that the numbers on screen subtract exactly.
 */
export function evaluateReading(
  tolerance: Tolerance,
  reading: number | Big | null,
  designValue: number | null,
): ReadingEvaluation {
  const value = reading instanceof Big ? convertToNumber(roundDerivedValue(reading)) : reading;
  const evaluation: ReadingEvaluation = {
    value,
    designValue,
    percentOfDesign: null,
    difference: null,
    verdict: "not_judged",
  };
  if (reading === null || value === null || designValue === null) return evaluation;

  if (tolerance.tolerance_kind === "absolute") {
    evaluation.difference = convertToNumber(new Big(value).minus(designValue));
    evaluation.verdict = judgeDeviation(evaluation.difference, tolerance);
  } else if (designValue !== 0) {
    const percent = divideToPercent(reading, designValue);
    evaluation.percentOfDesign = percent;
    // percent has one decimal, so the subtraction is exact in whole tenths.
    evaluation.verdict = judgeDeviation((Math.round(percent * 10) - 1000) / 10, tolerance);
  }
  return evaluation;
}

/** "±10%", "+10/−0%", "at most 100%", "at least 90%" or "±2 °F"; null without a tolerance. */
export function describeTolerance(
  step: Tolerance & Pick<Step, "unit">,
  locale: NumberLocale,
): string | null {
  const { lower, upper } = getToleranceLimits(step);
  const formatLimit = (limit: Big) => `${formatNumber(limit.toNumber(), locale)}%`;
  if (lower === null) return upper === null ? null : `at most ${formatLimit(HUNDRED.plus(upper))}`;
  if (upper === null) return `at least ${formatLimit(HUNDRED.minus(lower))}`;
  if (lower !== upper) return `+${formatNumber(upper, locale)}/−${formatNumber(lower, locale)}%`;
  return `±${formatQuantity(upper, step.tolerance_kind === "absolute" ? step.unit : "%", locale)}`;
}
