import { useMemo } from "react";
import { StyleSheet, View } from "react-native";

import { AppText, useThemeTokens } from "@/components";
import { formatInteger } from "@/domain/countFormat";
import { formatNumber } from "@/domain/numberFormat";
import type { StepTotals } from "@/domain/totals";
import { useAppSelector } from "@/hooks/useAppStore";
import { useNumberLocale } from "@/hooks/useNumberLocale";
import { createTotalsSelector } from "@/store/summarySheet/totalsSelector";

import { formatComparison } from "./ComparisonCell";
import { useGridContext } from "./GridContext";
import { describeColumn, type ColumnGroup, type GridColumn } from "./gridLayout";
import {
  BLANK_TEXT,
  CellText,
  FrozenCell,
  frozenContentStyle,
  getCellStyle,
  GroupDivider,
} from "./GridParts";

/** The height of the Sum and Average rows together, in grid rows. */
const HEIGHT_IN_ROWS = 1.7;

export function GridTotals() {
  const { colors } = useThemeTokens();
  const { layout, mountedGroups } = useGridContext();
  return (
    <View
      style={[
        styles.totals,
        {
          height: layout.rowHeight * HEIGHT_IN_ROWS,
          backgroundColor: colors.mutedFill,
          borderTopColor: colors.inputBorder,
        },
      ]}
    >
      <FrozenCell fill="mutedFill">
        <View style={[frozenContentStyle, styles.sumRow]}>
          <AppText variant="bodyStrong">Sum</AppText>
        </View>
        <View style={[frozenContentStyle, styles.averageRow]}>
          <AppText variant="bodyStrong" numberOfLines={1} adjustsFontSizeToFit>
            Average
          </AppText>
        </View>
      </FrozenCell>
      {mountedGroups.map((group) => (
        <GroupTotals key={group.step.step_key} group={group} />
      ))}
    </View>
  );
}

function GroupTotals({ group }: { group: ColumnGroup }) {
  const { tab } = useGridContext();
  const { step } = group;
  const selectTotals = useMemo(() => createTotalsSelector(tab, step), [tab, step]);
  const totals = useAppSelector(selectTotals);
  return (
    <>
      {group.columns.map((column) => (
        <ColumnTotalsCell key={column.id} column={column} totals={totals} />
      ))}
      <GroupDivider group={group} />
    </>
  );
}

function ColumnTotalsCell({ column, totals }: { column: GridColumn; totals: StepTotals }) {
  const locale = useNumberLocale();
  const { sum, average, valueCount } = totals[column.field];
  const isComparison = column.field === "comparison";

  function formatTotal(value: number | null): string | null {
    if (value === null) return null;
    return isComparison
      ? formatComparison(value, column.step, locale)
      : formatNumber(value, locale);
  }

  const sumText = formatTotal(sum);
  const averageText = formatTotal(average);
  const coverage = `${formatInteger(valueCount)} of ${formatInteger(totals.rowCount)}`;
  const summary = `sum ${sumText ?? "blank"}, average ${averageText ?? "blank"}, ${coverage} rows`;
  return (
    <View
      accessible
      role="img"
      accessibilityLabel={`Totals of ${describeColumn(column)}: ${summary}`}
      style={getCellStyle(column)}
    >
      <View style={[styles.total, styles.sumRow]}>
        <CellText color={sumText ? "text" : "textMuted"}>{sumText ?? BLANK_TEXT}</CellText>
        <CellText variant="caption" weight="regular" color="textMuted" style={styles.coverage}>
          {isComparison ? " " : coverage}
        </CellText>
      </View>
      <View style={[styles.total, styles.averageRow]}>
        <CellText color={averageText ? "text" : "textMuted"}>{averageText ?? BLANK_TEXT}</CellText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  totals: { borderTopWidth: 1 },
  total: { alignSelf: "stretch", alignItems: "flex-end", justifyContent: "center" },
  sumRow: { flex: 3, justifyContent: "flex-start", paddingTop: 7 },
  averageRow: { flex: 2.2 },
  coverage: { marginTop: -2 },
});
