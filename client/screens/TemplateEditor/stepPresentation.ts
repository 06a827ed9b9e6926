import { formatCount } from "@/domain/countFormat";
import { describeCalculation } from "@/domain/describeCalculation";
import type { NumberLocale, Step } from "@/domain/entities";
import { STEP_INPUT_LABELS } from "@/domain/labels";
import { formatQuantity } from "@/domain/numberFormat";
import { describeTolerance } from "@/domain/tolerance";

/** Such as "CFM · per equipment · ±10%", "3 choices" or "Checkbox". */
export function describeStep(step: Step, steps: readonly Step[], locale: NumberLocale): string {
  if (step.input === "choice") return formatCount(step.choices.length, "choice");
  const parts = [
    step.design_fixed === null ? step.unit : formatQuantity(step.design_fixed, step.unit, locale),
    step.design_source === "per_equipment" && "per equipment",
    describeTolerance(step, locale),
    step.records_initial && "initial and final",
    step.calculation && describeCalculation(step.calculation, steps, locale),
  ];
  return parts.filter(Boolean).join(" · ") || STEP_INPUT_LABELS[step.input];
}
