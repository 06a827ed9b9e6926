import { buildContent, buildStep } from "@test/support/builders/entityBuilders";
import idVectors from "@test/vectors/response_id.json";
import validityVectors from "@test/vectors/response_validity.json";
import textVectors from "@test/vectors/text.json";

import { computeResponseId, findResponseViolation, isContentEqual } from "./responses";
import { sanitiseText } from "./text";

test.each(idVectors)("the response id of $node_id and $step_key", (vector) => {
  expect(computeResponseId(vector.node_id, vector.step_key)).toBe(vector.response_id);
});

test.each(validityVectors)("response validity: $name", ({ step, response, violation }) => {
  expect(findResponseViolation(buildStep(step), buildContent(response))).toEqual(violation);
});

test.each(textVectors)("sanitiseText $name", ({ text, sanitised }) => {
  expect(sanitiseText(text)).toBe(sanitised);
});

test("a note of 2,000 emoji is valid", () => {
  expect(findResponseViolation(buildStep(), buildContent({ note: "🔧".repeat(2000) }))).toBeNull();
});

test("a note of 2,001 characters is too long", () => {
  const violation = findResponseViolation(buildStep(), buildContent({ note: "x".repeat(2001) }));
  expect(violation).toEqual({ field: "note", code: "too_long" });
});

test("isContentEqual ignores who entered a response", () => {
  expect(isContentEqual(buildContent(), buildContent({ entered_by: "another user" }))).toBe(true);
});

test.each([{ initial_num: 0 }, { note: "x" }, { na: true }, { photo_ids: ["photo"] }])(
  "isContentEqual detects the change %j",
  (change) => {
    expect(isContentEqual(buildContent(), buildContent(change))).toBe(false);
  },
);
