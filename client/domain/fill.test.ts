import fc from "fast-check";

import { computeFillDown, computeFillSeries } from "./fill";

const KEEP = { overwrite: false, allowsNegative: false };
const OVERWRITE = { overwrite: true, allowsNegative: false };

function buildCell(value, overrides = {}) {
  return { value, isNotApplicable: false, hasConflict: false, ...overrides };
}

function buildCells(...values) {
  return values.map((value) => buildCell(value));
}

describe("computeFillDown", () => {
  test("skips a non-empty cell when overwrite is false", () => {
    expect(computeFillDown(buildCells(300, 250, null), KEEP)).toEqual({
      status: "ready",
      writes: [{ offset: 2, value: 300 }],
      skippedOffsets: [1],
    });
  });

  test.each([
    ["0", buildCell(0)],
    ["N/A", buildCell(null, { isNotApplicable: true })],
  ])("treats %s as non-empty", (_, cell) => {
    expect(computeFillDown([buildCell(300), cell], KEEP).writes).toEqual([]);
  });

  test("replaces a non-empty cell when overwrite is true", () => {
    const { writes } = computeFillDown(buildCells(300, 250), OVERWRITE);
    expect(writes).toEqual([{ offset: 1, value: 300 }]);
  });

  test("has no source when the first cell is empty", () => {
    expect(computeFillDown(buildCells(null, 250), KEEP)).toEqual({ status: "no_source" });
  });
});

describe("computeFillSeries", () => {
  test("spends an increment on a skipped cell", () => {
    const { writes } = computeFillSeries(buildCells(100, 7, null), 10, KEEP);
    expect(writes).toEqual([{ offset: 2, value: 120 }]);
  });

  test("adds decimal increments exactly", () => {
    const { writes } = computeFillSeries(buildCells(0.1, null, null), 0.1, KEEP);
    expect(writes.map(({ value }) => value)).toEqual([0.2, 0.3]);
  });

  test("writes nothing when one value would be negative", () => {
    const plan = computeFillSeries(buildCells(10, null, null), -10.5, KEEP);
    expect(plan).toEqual({ status: "invalid", offset: 1, violation: "negative" });
  });
});

describe("every Fill", () => {
  const cell = fc.oneof(
    fc.record({ value: fc.option(fc.nat(5), { freq: 2 }), hasConflict: fc.boolean() }),
    fc.record({ value: fc.constant(null), isNotApplicable: fc.constant(true) }),
  );

  function assertFillProperty(overwrite, assertPlan) {
    const property = fc.property(fc.nat(5), fc.array(cell), fc.nat(3), (start, rest, increment) => {
      const cells = [buildCell(start), ...rest.map((fields) => buildCell(null, fields))];
      const plan = computeFillSeries(cells, increment, { overwrite, allowsNegative: false });
      assertPlan({ ...plan, cells, start, increment });
    });
    fc.assert(property, { seed: 1, numRuns: 300 });
  }

  test("writes exactly the empty cells without a conflict when overwrite is false", () => {
    assertFillProperty(false, ({ writes, cells }) => {
      const emptyOffsets = cells.flatMap((target, offset) =>
        target.value === null && !target.isNotApplicable && !target.hasConflict ? [offset] : [],
      );
      expect(writes.map(({ offset }) => offset)).toEqual(emptyOffsets);
    });
  });

  test("leaves a cell in conflict alone when overwrite is true", () => {
    assertFillProperty(true, ({ writes, cells }) => {
      expect(writes.filter(({ offset }) => cells[offset].hasConflict)).toEqual([]);
    });
  });

  test("derives each value from its row position", () => {
    assertFillProperty(true, ({ writes, start, increment }) => {
      expect(writes.filter(({ offset, value }) => value !== start + offset * increment)).toEqual(
        [],
      );
    });
  });

  test("either writes or skips each target", () => {
    assertFillProperty(true, ({ writes, skippedOffsets, cells }) => {
      expect(writes.length + skippedOffsets.length).toBe(cells.length - 1);
    });
  });
});
