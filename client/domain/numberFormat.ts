import Big from "big.js";

import type { NumberLocale } from "./entities";

const MINUS_SIGN = "−";
const THOUSANDS_BOUNDARY = /\B(?=(\d{3})+$)/g;

function localiseDecimalText(decimalText: string, locale: NumberLocale): string {
  const [integerPart = "", fractionPart] = decimalText.replace("-", MINUS_SIGN).split(".");
  const groupedPart = integerPart.replace(THOUSANDS_BOUNDARY, locale.groupingSeparator);
  return fractionPart ? groupedPart + locale.decimalSeparator + fractionPart : groupedPart;
}

/** For display: 1200.5 is "1,200.5" in en-US. */
export function formatNumber(value: number, locale: NumberLocale): string {
  return localiseDecimalText(new Big(value).toFixed(), locale);
}

/** For a text input: has no grouping, so that parseNumberInput reads it back. Null gives "". */
export function formatNumberInput(value: number | null, locale: NumberLocale): string {
  return value === null ? "" : new Big(value).toFixed().replace(".", locale.decimalSeparator);
}

/** Always has one decimal: 90 is "90.0%". */
export function formatPercent(percent: number, locale: NumberLocale): string {
  return `${localiseDecimalText(new Big(percent).toFixed(1), locale)}%`;
}

/** A positive difference has a plus sign: "+1.5". */
export function formatDifference(difference: number, locale: NumberLocale): string {
  return (difference > 0 ? "+" : "") + formatNumber(difference, locale);
}

/** "450 CFM", "1.67%", or the bare number when unit is empty. */
export function formatQuantity(value: number, unit: string, locale: NumberLocale): string {
  return appendUnit(formatNumber(value, locale), unit);
}

/** "430 of 500 CFM" */
export function formatReadingOfDesign(
  reading: number,
  designValue: number,
  unit: string,
  locale: NumberLocale,
): string {
  return `${formatNumber(reading, locale)} of ${formatQuantity(designValue, unit, locale)}`;
}

export function appendUnit(numberText: string, unit: string): string {
  return unit === "" || unit === "%" ? numberText + unit : `${numberText} ${unit}`;
}
