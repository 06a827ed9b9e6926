import { EN_US } from "@test/support/builders/entityBuilders";

import { createBlankStep, createStepFormSchema } from "./stepForm";
import { createStepFormValues } from "./stepFormValues";

const step = { ...createBlankStep("key"), label: "Airflow" };

function parseFields(fields) {
  const values = { ...createStepFormValues(step, 0, EN_US), ...fields };
  return createStepFormSchema(step, [], EN_US).safeParse(values);
}

test("fields that do not apply to the input type are cleared", () => {
  const { data } = parseFields({ input: "check", unit: "CFM", tolerance_pct: "10", choices: "A" });

  expect(data[0]).toMatchObject({
    unit: "",
    design_source: "none",
    tolerance_pct: null,
    choices: [],
  });
});

test("invalid text in a hidden field does not block the form", () => {
  expect(parseFields({ design_source: "none", tolerance_pct: "ten" }).success).toBe(true);
});

test("an empty side of a percent range stays open", () => {
  const { data } = parseFields({ tolerance_kind: "percent_range", tolerance_upper_pct: "0" });

  expect(data[0]).toMatchObject({ tolerance_lower_pct: null, tolerance_upper_pct: 0 });
});

test("a fixed design value may be negative in a pressure unit", () => {
  const { data } = parseFields({ unit: "Pa", design_source: "fixed", design_fixed: "-5" });

  expect(data[0].design_fixed).toBe(-5);
});

test("options are trimmed and blank lines are dropped", () => {
  expect(parseFields({ input: "choice", choices: " Open \n\nClosed\n" }).data[0].choices).toEqual([
    "Open",
    "Closed",
  ]);
});

test.each([
  [{ label: " " }, "label", "Enter a label."],
  [{ unit: "x".repeat(21) }, "unit", "Use at most 20 characters."],
  [{ design_source: "fixed" }, "design_fixed", "Enter the design value."],
  [
    { unit: "CFM", design_source: "fixed", design_fixed: "-5" },
    "design_fixed",
    "This value can’t be negative.",
  ],
  [{ tolerance_pct: "0.1234567" }, "tolerance_pct", "Use at most 6 decimals."],
  [{ input: "choice", choices: "Open\nOpen" }, "choices", "“Open” is listed twice."],
  [{ input: "calculated", operation: "ratio" }, "input_keys", "Choose exactly two inputs."],
  [{ input: "calculated", factor: "0" }, "factor", "The factor can’t be 0."],
])("%j is refused at %s", (fields, name, message) => {
  expect(parseFields(fields).error.issues[0]).toMatchObject({ path: [name], message });
});
