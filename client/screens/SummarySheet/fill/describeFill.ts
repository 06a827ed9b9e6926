import { formatCount } from "@/domain/countFormat";
import type { NumberLocale } from "@/domain/entities";
import { isCellEmpty } from "@/domain/fill";
import { formatNumber } from "@/domain/numberFormat";
import { NUMBER_VIOLATION_MESSAGES } from "@/domain/numbers";
import type { FillPreview } from "@/store/summarySheet/fillThunks";
import type { SheetRow } from "@/store/summarySheet/sheetTabs";

interface FillDescription {
  title: string;
  detail: string;
}

function describeSkippedCells(
  { cells }: FillPreview,
  skippedOffsets: readonly number[],
  rows: readonly SheetRow[],
  locale: NumberLocale,
): string | null {
  const [offset] = skippedOffsets;
  if (offset === undefined) return null;
  if (skippedOffsets.length > 1) {
    return `${formatCount(skippedOffsets.length, "cell")} keep their values`;
  }
  const label = rows[offset]?.label;
  const cell = cells[offset];
  if (cell?.hasConflict) return `${label} is in conflict and is skipped`;
  const value = cell?.value ?? null;
  return value === null
    ? `${label} stays N/A`
    : `${label} keeps its ${formatNumber(value, locale)}`;
}

/** Says what Fill down would write into rows, or why it cannot. */
export function describeFill(
  preview: FillPreview,
  rows: readonly SheetRow[],
  locale: NumberLocale,
): FillDescription {
  const { cells, plan } = preview;
  const firstLabel = rows[0]?.label;
  if (plan.status === "no_source") {
    const problem = cells[0]?.hasConflict ? "is in conflict" : "has no value";
    return { title: `${firstLabel} ${problem}`, detail: "Start the range at a cell with a value" };
  }
  if (plan.status === "invalid") {
    const title = `${rows[plan.offset]?.label} can’t be filled`;
    return { title, detail: NUMBER_VIOLATION_MESSAGES[plan.violation] };
  }
  if (rows.length === 1) {
    return { title: "Choose the last cell", detail: "Tap it, or drag the blue dot" };
  }

  const skipped = describeSkippedCells(preview, plan.skippedOffsets, rows, locale);
  const [firstWrite] = plan.writes;
  if (!firstWrite) return { title: "Nothing to fill", detail: skipped ?? "" };
  const replacedCount = plan.writes.filter(({ offset }) => {
    const cell = cells[offset];
    return cell && !isCellEmpty(cell);
  }).length;
  const target = formatCount(plan.writes.length, replacedCount === 0 ? "empty cell" : "cell");
  const replaced = replacedCount > 0 ? `Overwrites ${formatCount(replacedCount, "cell")}` : null;
  return {
    title: `Copy ${formatNumber(firstWrite.value, locale)} to ${target}`,
    detail:
      [replaced, skipped].filter(Boolean).join(" · ") || `${firstLabel} to ${rows.at(-1)?.label}`,
  };
}
