import { expandTagRange } from "./tagRange";

test.each([
  [
    "keeps the zero padding of the first tag",
    "VAV-1-08",
    "VAV-1-10",
    ["VAV-1-08", "VAV-1-09", "VAV-1-10"],
  ],
  ["adds no padding to an unpadded tag", "SD-9", "SD-10", ["SD-9", "SD-10"]],
  ["counts a number in the middle of the tag", "VAV-1-A", "VAV-2-A", ["VAV-1-A", "VAV-2-A"]],
  ["ignores the letter case of the last tag", "SD-1", "sd-2", ["SD-1", "SD-2"]],
  ["gives one tag when lastTag is empty", "SD-1", "", ["SD-1"]],
])("expandTagRange %s", (_behaviour, firstTag, lastTag, tags) => {
  expect(expandTagRange(firstTag, lastTag)).toEqual({ isValid: true, tags });
});

test.each([
  ["differ in two numbers", "VAV-1-01", "VAV-2-40", /differ in one number/],
  ["differ in their text", "VAV-1", "SD-5", /differ in one number/],
  ["have no number", "A", "B", /differ in one number/],
  ["count down", "SD-5", "SD-1", /higher number/],
  ["span more than the node limit", "SD-1", "SD-999999999", /up to 5,000/],
])("expandTagRange refuses tags that %s", (_condition, firstTag, lastTag, message) => {
  expect(expandTagRange(firstTag, lastTag)).toEqual({
    isValid: false,
    message: expect.stringMatching(message),
  });
});
