import { EN_US } from "@test/support/builders/entityBuilders";

import { describeCalculation } from "./describeCalculation";

const STEPS = [
  { step_key: "return", label: "Return" },
  { step_key: "supply", label: "Supply" },
];

test.each([
  ["difference", 1, "Return − Supply"],
  ["average", 1, "Average of Return, Supply"],
  ["sum", 1.08, "1.08 × (Return + Supply)"],
])("describeCalculation writes %s with factor %d as %s", (operation, factor, expected) => {
  const calculation = { operation, factor, input_keys: ["return", "supply"] };
  expect(describeCalculation(calculation, STEPS, EN_US)).toBe(expected);
});
