import unitVectors from "@test/vectors/units.json";

import { allowsNegative, isSummable, UNIT_CATALOGUE } from "./units";

test("the unit catalogue matches the vectors", () => {
  const entries = UNIT_CATALOGUE.map(({ quantity, units }) => [quantity, units]);
  expect(Object.fromEntries(entries)).toEqual(unitVectors.catalogue);
});

test.each(unitVectors.cases)("allowsNegative of $unit is $allows_negative", (vector) => {
  expect(allowsNegative(vector.unit)).toBe(vector.allows_negative);
});

test.each(unitVectors.cases)("isSummable of $unit is $is_summable", (vector) => {
  expect(isSummable(vector.unit)).toBe(vector.is_summable);
});
