import fc from "fast-check";

import { DE_DE, EN_US } from "@test/support/builders/entityBuilders";
import formatVectors from "@test/vectors/number_format.json";
import validityVectors from "@test/vectors/number_validity.json";

import { formatDifference, formatNumber, formatNumberInput, formatPercent } from "./numberFormat";
import { createNumberSchema, findNumberViolation, parseNumberInput } from "./numbers";

const SEED = { seed: 1, numRuns: 1000 };
const locales = fc.constantFrom(EN_US, DE_DE, { decimalSeparator: ",", groupingSeparator: " " });
const validNumbers = fc
  .tuple(fc.integer({ min: -(10 ** 15) + 1, max: 10 ** 15 - 1 }), fc.integer({ min: 0, max: 6 }))
  .map(([digits, decimalPlaces]) => Number(`${digits}e-${decimalPlaces}`));

function parseText(text, locale = EN_US, allowsNegative = false) {
  return parseNumberInput(text, { locale, allowsNegative });
}

test.each(validityVectors)("findNumberViolation of $text is $violation", (vector) => {
  expect(findNumberViolation(Number(vector.text), vector.allows_negative)).toBe(vector.violation);
});

describe("parseNumberInput", () => {
  test.each([
    ["12.5", 12.5],
    ["12,5", 12.5],
    ["12.", 12],
    [".5", 0.5],
    [" 007 ", 7],
    ["0,125", 0.125],
    ["1.200", 1.2],
    ["-0", 0],
    ["", null],
  ])("reads %j as %p in en-US", (text, value) => {
    expect(parseText(text)).toEqual({ isValid: true, value });
  });

  test.each(["-", ".", "12a", "1e3", "1 200", "1,200.5", "1.2.3", "Infinity"])(
    "refuses %j as malformed",
    (text) => {
      expect(parseText(text)).toMatchObject({ isValid: false, reason: "malformed" });
    },
  );

  test.each([
    ["1,200", EN_US, "Do you mean 1200 or 1.2? Type it that way."],
    ["1.200", DE_DE, "Do you mean 1200 or 1,2? Type it that way."],
  ])("names both readings of the grouped thousand %j", (text, locale, message) => {
    expect(parseText(text, locale)).toEqual({ isValid: false, reason: "ambiguous", message });
  });

  test("refuses a negative value when allowsNegative is false", () => {
    expect(parseText("-5")).toMatchObject({ isValid: false, reason: "negative" });
  });

  test("counts digits before conversion to a float can round them away", () => {
    expect(parseText("1.00000000000000000001")).toMatchObject({ reason: "too_many_decimals" });
  });

  test("reads back every valid number that formatNumberInput writes", () => {
    fc.assert(
      fc.property(validNumbers, locales, (value, locale) => {
        const text = formatNumberInput(value, locale);
        expect(parseText(text, locale, true)).toEqual({ isValid: true, value });
      }),
      SEED,
    );
  });

  test("accepts only text whose value is a valid number", () => {
    const keypadText = fc.string({ unit: fc.constantFrom(..."0123456789.,- "), maxLength: 20 });
    fc.assert(
      fc.property(keypadText, locales, (text, locale) => {
        const parsed = parseText(text, locale);
        fc.pre(parsed.isValid && parsed.value !== null);
        expect(findNumberViolation(parsed.value, false)).toBeNull();
      }),
      SEED,
    );
  });
});

describe("createNumberSchema", () => {
  const schema = createNumberSchema({ locale: EN_US, allowsNegative: false });

  test("outputs the parsed number", () => {
    expect(schema.parse("12,5")).toBe(12.5);
  });

  test("reports the reason for invalid text", () => {
    expect(schema.safeParse("0.1234567").error.issues[0].message).toBe("Use at most 6 decimals.");
  });
});

describe("formatting", () => {
  test.each(formatVectors)("formatNumber of $value is $number", ({ value, number }) => {
    expect(formatNumber(value, EN_US)).toBe(number);
  });

  test.each(formatVectors)("formatDifference of $value is $difference", (vector) => {
    expect(formatDifference(vector.value, EN_US)).toBe(vector.difference);
  });

  test("formatNumber uses the separators of the locale", () => {
    expect(formatNumber(1200.5, DE_DE)).toBe("1.200,5");
  });

  test("formatPercent always shows one decimal", () => {
    expect(formatPercent(90, EN_US)).toBe("90.0%");
  });
});
