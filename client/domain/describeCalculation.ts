import type { Calculation, NumberLocale, Step } from "./entities";
import { formatNumber } from "./numberFormat";

function describeOperation({ operation }: Calculation, labels: string[]): string {
  switch (operation) {
    case "sum":
      return labels.join(" + ");
    case "difference":
      return labels.join(" − ");
    case "product":
      return labels.join(" × ");
    case "ratio":
      return labels.join(" ÷ ");
    case "average":
      return `Average of ${labels.join(", ")}`;
    case "percent_imbalance":
      return `Imbalance of ${labels.join(", ")}`;
  }
}

/** The formula in step labels, such as "1.08 × (Airflow × Temperature drop)". */
export function describeCalculation(
  calculation: Calculation,
  steps: readonly Pick<Step, "step_key" | "label">[],
  locale: NumberLocale,
): string {
  const labels = calculation.input_keys.map(
    (key) => steps.find((step) => step.step_key === key)?.label ?? "?",
  );
  const operation = describeOperation(calculation, labels);
  if (calculation.factor === 1) return operation;
  return `${formatNumber(calculation.factor, locale)} × (${operation})`;
}
