import { formatCount } from "@/domain/countFormat";
import type { NumberLocale } from "@/domain/entities";
import { formatNumber, formatQuantity } from "@/domain/numberFormat";
import { toFailure } from "@/lib/api/apiError";
import { describeError } from "@/lib/api/errorMessages";
import type {
  ScheduleCounts,
  ScheduleDesignStep,
  ScheduleNotice,
  SchedulePreviewGroup,
  SchedulePreviewItem,
} from "@/store/scheduleImportApi";

/** The server refuses a larger file too. Checking here saves the upload. */
export const MAX_FILE_MEGABYTES = 5;
export const MAX_FILE_BYTE_COUNT = MAX_FILE_MEGABYTES * 2 ** 20;

export function describeImportError(error: unknown): string {
  const { code, details } = toFailure(error);
  if (code === "project_changed")
    return "The project changed after this preview. Check the new preview, then import again.";
  return typeof details.explanation === "string" ? details.explanation : describeError(error);
}

export function describeAddress({ row_number, column_letter }: ScheduleNotice): string {
  if (row_number === null) return column_letter ? `Column ${column_letter}` : "Whole file";
  return column_letter
    ? `Row ${row_number}, cell ${column_letter}${row_number}`
    : `Row ${row_number}`;
}

export function describeOutcome({ added_count, changed_count }: ScheduleCounts): string {
  const parts = [
    added_count > 0 && `${formatCount(added_count, "item")} added`,
    changed_count > 0 && `${formatCount(changed_count, "item")} changed`,
  ];
  return parts.filter(Boolean).join(", ");
}

export function describeTotals(
  { totals }: SchedulePreviewGroup,
  steps: ScheduleDesignStep[],
  locale: NumberLocale,
): string[] {
  return steps.flatMap(({ key, label, unit }) => {
    const total = totals[key];
    return total === undefined ? [] : [`${label}: ${formatQuantity(total, unit, locale)} in total`];
  });
}

interface ValueDescription {
  label: string;
  text: string;
  isChanged: boolean;
}

export function describeValues(
  item: SchedulePreviewItem,
  steps: ScheduleDesignStep[],
  locale: NumberLocale,
): ValueDescription[] {
  return item.design_values.map(({ step_key, previous_value, value }) => {
    const step = steps.find(({ key }) => key === step_key);
    const isChanged = item.action === "change" && previous_value !== value;
    const previousText = previous_value === null ? "blank" : formatNumber(previous_value, locale);
    const text = formatQuantity(value, step?.unit ?? "", locale);
    return {
      label: step?.label ?? "",
      text: isChanged ? `${text}, was ${previousText}` : text,
      isChanged,
    };
  });
}
