import { formatByteCount, formatCount } from "./countFormat";

test.each([
  [0, "0 changes"],
  [1, "1 change"],
  [1200, "1,200 changes"],
])("formatCount writes %i as %s", (count, expected) => {
  expect(formatCount(count, "change")).toBe(expected);
});

test.each([
  [0, "0 KB"],
  [1, "1 KB"],
  [999_001, "1 MB"],
  [12_340_000, "12.3 MB"],
  [999_960_000, "1 GB"],
])("formatByteCount writes %i as %s", (byteCount, expected) => {
  expect(formatByteCount(byteCount)).toBe(expected);
});
