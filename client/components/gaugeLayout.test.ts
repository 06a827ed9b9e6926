import { evaluateReading } from "@/domain/tolerance";
import { buildStep } from "@test/support/builders/entityBuilders";

import { computeGaugeLayout, DESIGN_POSITION } from "./gaugeLayout";

function computeLayout(tolerance, reading, designValue) {
  const step = buildStep(tolerance);
  return computeGaugeLayout(step, evaluateReading(step, reading, designValue));
}

function getLabelValues(layout) {
  return layout.labels.map((label) => label.value).sort((left, right) => left - right);
}

const TEN_PERCENT = { tolerance_pct: 10 };

describe("computeGaugeLayout", () => {
  test("labels a percent tolerance in the step's unit", () => {
    expect(getLabelValues(computeLayout(TEN_PERCENT, 430, 500))).toEqual([450, 500, 550]);
  });

  test("labels an absolute band around a design value of 0", () => {
    const layout = computeLayout({ tolerance_kind: "absolute", tolerance_absolute: 0.02 }, 0, 0);
    expect(getLabelValues(layout)).toEqual([-0.02, 0, 0.02]);
  });

  test("puts the marker on the band's edge for a reading at the limit", () => {
    const layout = computeLayout(TEN_PERCENT, 450, 500);
    expect(layout.markerPosition).toBe(layout.bandStart);
  });

  test("keeps the marker on the track for a reading far above the band", () => {
    expect(computeLayout(TEN_PERCENT, 50000, 500).markerPosition).toBe(1);
  });

  test("has no marker for a blank reading", () => {
    expect(computeLayout(TEN_PERCENT, null, 500).markerPosition).toBeNull();
  });

  test("extends the band to the start of the track when the lower side is open", () => {
    const layout = computeLayout(
      { tolerance_kind: "percent_range", tolerance_upper_pct: 0 },
      7,
      10,
    );
    expect([layout.bandStart, layout.bandEnd]).toEqual([0, DESIGN_POSITION]);
  });

  test("omits the design label when a limit label would overlap it", () => {
    const tolerance = {
      tolerance_kind: "percent_range",
      tolerance_lower_pct: 1,
      tolerance_upper_pct: 10,
    };
    expect(getLabelValues(computeLayout(tolerance, 100, 100))).toEqual([99, 110]);
  });

  test("returns null for a percent tolerance with a design value of 0", () => {
    expect(computeLayout(TEN_PERCENT, 200, 0)).toBeNull();
  });

  test("returns null without a tolerance", () => {
    expect(computeLayout({ tolerance_pct: null }, 200, 200)).toBeNull();
  });
});
