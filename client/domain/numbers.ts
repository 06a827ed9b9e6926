import Big from "big.js";
import { z } from "zod";

import type { NumberLocale } from "./entities";
import { MAX_DECIMAL_PLACES, MAX_SIGNIFICANT_DIGITS } from "./limits";
import { formatNumberInput } from "./numberFormat";

export type NumberViolation = "not_finite" | "too_many_decimals" | "too_many_digits" | "negative";

export interface NumberInputOptions {
  locale: NumberLocale;
  allowsNegative: boolean;
}

export type ParsedNumberInput =
  /** value is null for empty text. */
  | { isValid: true; value: number | null }
  | { isValid: false; reason: NumberViolation | "malformed" | "ambiguous"; message: string };

export const NUMBER_VIOLATION_MESSAGES: Record<NumberViolation, string> = {
  not_finite: "Enter a number.",
  too_many_decimals: `Use at most ${MAX_DECIMAL_PLACES} decimals.`,
  too_many_digits: `Use at most ${MAX_SIGNIFICANT_DIGITS} digits.`,
  negative: "This value can’t be negative.",
};

const DECIMAL_PATTERN = /^-?(\d+([.,]\d*)?|[.,]\d+)$/;
const GROUPED_THOUSAND_PATTERN = /^-?[1-9]\d{0,2}([.,])\d{3}$/;
const ZERO = new Big(0);
const DERIVED_DECIMAL_PLACES = 2;
const DERIVED_SIGNIFICANT_DIGITS = 3;

export function findDecimalViolation(value: Big, allowsNegative: boolean): NumberViolation | null {
  // big.js exposes a value as its digits (c), without trailing zeros, and its exponent (e).
  const integerDigitCount = value.e + 1;
  if (value.c.length - integerDigitCount > MAX_DECIMAL_PLACES) return "too_many_decimals";
  if (Math.max(value.c.length, integerDigitCount) > MAX_SIGNIFICANT_DIGITS) {
    return "too_many_digits";
  }
  return !allowsNegative && value.lt(ZERO) ? "negative" : null;
}

export function findNumberViolation(
  value: number,
  allowsNegative: boolean,
): NumberViolation | null {
  if (!Number.isFinite(value)) return "not_finite";
  // A small integer breaks no rule, and most readings are one.
  if (value >= 0 && value < 1e9 && Number.isInteger(value)) return null;
  return findDecimalViolation(new Big(value), allowsNegative);
}

/** Converts to a number that is never -0. */
export function convertToNumber(value: Big): number {
  return value.toNumber() + 0;
}

/** Rounds a calculated result or an average: 2 decimals, or 3 significant digits below 1. */
export function roundDerivedValue(value: Big): Big {
  const decimalPlaces = Math.max(DERIVED_DECIMAL_PLACES, DERIVED_SIGNIFICANT_DIGITS - value.e - 1);
  return value.round(Math.min(decimalPlaces, MAX_DECIMAL_PLACES), Big.roundHalfUp);
}

/** Accepts "." or "," as the decimal separator, and no grouping. */
export function parseNumberInput(text: string, options: NumberInputOptions): ParsedNumberInput {
  const { locale, allowsNegative } = options;
  const input = text.trim().replace("−", "-");
  if (input === "") return { isValid: true, value: null };

  const decimalText = input.replace(locale.decimalSeparator, ".").replace(",", ".");
  if (!DECIMAL_PATTERN.test(decimalText)) {
    const example = formatNumberInput(1250.5, locale);
    return { isValid: false, reason: "malformed", message: `Enter a number, such as ${example}.` };
  }

  const value = new Big(decimalText);
  if (GROUPED_THOUSAND_PATTERN.exec(input)?.[1] === locale.groupingSeparator) {
    const groupedReading = formatNumberInput(value.times(1000).toNumber(), locale);
    const decimalReading = formatNumberInput(value.toNumber(), locale);
    const message = `Do you mean ${groupedReading} or ${decimalReading}? Type it that way.`;
    return { isValid: false, reason: "ambiguous", message };
  }

  const reason = findDecimalViolation(value, allowsNegative);
  if (reason) return { isValid: false, reason, message: NUMBER_VIOLATION_MESSAGES[reason] };
  return { isValid: true, value: convertToNumber(value) };
}

/** A form field that takes text and outputs a number, or null when the text is empty. */
export function createNumberSchema(options: NumberInputOptions) {
  return z.string().transform((text, context) => {
    const parsed = parseNumberInput(text, options);
    if (parsed.isValid) return parsed.value;
    context.addIssue({ code: "custom", message: parsed.message });
    return z.NEVER;
  });
}
