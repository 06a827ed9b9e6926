import { StyleSheet, View } from "react-native";

import { AppIcon, VERDICT_STYLES } from "@/components";
import { spaceScale } from "@/constants";
import type { NumberLocale, Step } from "@/domain/entities";
import { TOLERANCE_VERDICT_LABELS } from "@/domain/labels";
import { formatDifference, formatPercent } from "@/domain/numberFormat";
import type { StepReading } from "@/domain/totals";
import { useNumberLocale } from "@/hooks/useNumberLocale";
import type { SheetRow } from "@/store/summarySheet/sheetTabs";

import { describeColumn, type GridColumn } from "./gridLayout";
import { CellText, getCellStyle } from "./GridParts";

interface ComparisonCellProps {
  column: GridColumn;
  row: SheetRow;
  reading: StepReading | null;
}

/** Has no percent sign, which the column title carries. */
export function formatComparison(value: number, step: Step, locale: NumberLocale): string {
  return step.tolerance_kind === "absolute"
    ? formatDifference(value, locale)
    : formatPercent(value, locale).replace("%", "");
}

/** The percent of design, or the difference under an absolute tolerance. */
export function ComparisonCell({ column, row, reading }: ComparisonCellProps) {
  const locale = useNumberLocale();
  const value = reading?.percentOfDesign ?? reading?.difference ?? null;
  if (!reading || value === null) return null;

  const text = formatComparison(value, column.step, locale);
  const { tone, icon } = VERDICT_STYLES[reading.verdict];
  const verdictLabel = TOLERANCE_VERDICT_LABELS[reading.verdict];
  return (
    <View
      accessible
      role="img"
      accessibilityLabel={`${row.label}, ${describeColumn(column)}: ${text}, ${verdictLabel}`}
      style={[getCellStyle(column), styles.cell]}
    >
      {icon && <AppIcon name={icon} size={13} color={tone} />}
      <CellText color={tone}>{text}</CellText>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: spaceScale.xs,
  },
});
