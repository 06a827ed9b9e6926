import type { NumberLocale, ResponseContent, Step } from "./entities";
import { formatQuantity } from "./numberFormat";

/** "490 CFM", "N/A", "Yes" or the text; null without a value. step is null if it was removed. */
export function describeAnswer(
  { na, value_num, value_text }: Pick<ResponseContent, "na" | "value_num" | "value_text">,
  step: Pick<Step, "input" | "unit"> | null,
  locale: NumberLocale,
): string | null {
  if (na) return "N/A";
  if (value_num === null) return value_text || null;
  return step?.input === "check" ? "Yes" : formatQuantity(value_num, step?.unit ?? "", locale);
}
