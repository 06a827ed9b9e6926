import Big from "big.js";

import { MAX_DECIMAL_PLACES } from "./limits";
import { computePercentOfDesign } from "./tolerance";

interface Outlet {
  nodeId: string;
  /** The final reading, or the initial one until there is a final one. */
  reading: number | null;
  isInitial: boolean;
  designValue: number | null;
}

export interface BalancedOutlet extends Outlet {
  percentOfDesign: number | null;
  isKey: boolean;
  /** designValue × the key outlet's ratio. Null for the key outlet, and while there is none. */
  target: number | null;
}

const TARGET_SIGNIFICANT_DIGITS = 3;

/** Null for an outlet that lacks a reading or a positive design value. */
function computeRatio({ reading, designValue }: Outlet): Big | null {
  if (reading === null || designValue === null || designValue <= 0) return null;
  return new Big(reading).div(designValue);
}

function compareRatios(left: Big | null, right: Big | null): number {
  if (left && right) return left.cmp(right);
  return Number(left === null) - Number(right === null);
}

/** Rounds to a whole number, or to 3 significant digits below 100. */
function computeTarget({ designValue }: Outlet, key: Outlet): number | null {
  if (!designValue || !key.reading || !key.designValue) return null;
  const target = new Big(designValue).times(key.reading).div(key.designValue);
  const decimalPlaces = Math.max(0, TARGET_SIGNIFICANT_DIGITS - target.e - 1);
  return target.round(Math.min(decimalPlaces, MAX_DECIMAL_PLACES), Big.roundHalfUp).toNumber();
}

/**
 * Sorts by measured-to-design ratio, with unread outlets last and ties in the given order.
 * An outlet that reads 0 is never the key, because every target would then be 0.
 */
export function computeBalance(outlets: readonly Outlet[]): BalancedOutlet[] {
  const rankedOutlets = outlets
    .map((outlet, index) => ({ outlet, index, ratio: computeRatio(outlet) }))
    .sort((left, right) => compareRatios(left.ratio, right.ratio) || left.index - right.index);
  const key = rankedOutlets.find(({ ratio }) => ratio?.gt(0))?.outlet;
  return rankedOutlets.map(({ outlet }) => ({
    ...outlet,
    percentOfDesign: computePercentOfDesign(outlet.reading, outlet.designValue),
    isKey: outlet === key,
    target: key && outlet !== key ? computeTarget(outlet, key) : null,
  }));
}
