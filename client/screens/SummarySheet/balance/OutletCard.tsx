import { StyleSheet, View } from "react-native";

import {
  AppText,
  DeviationChip,
  formatDeviation,
  SpringPressable,
  StatusChip,
  SurfaceCard,
} from "@/components";
import { spaceScale } from "@/constants";
import type { BalancedOutlet } from "@/domain/balancing";
import type { NumberLocale, ReadingEvaluation, Step } from "@/domain/entities";
import { formatNumber, formatQuantity, formatReadingOfDesign } from "@/domain/numberFormat";
import { evaluateReading } from "@/domain/tolerance";
import { useNumberLocale } from "@/hooks/useNumberLocale";
import type { SheetRow } from "@/store/summarySheet/sheetTabs";

import { BLANK_TEXT } from "../grid/GridParts";

interface OutletCardProps {
  row: SheetRow;
  /** Undefined for an outlet that became N/A while the editor holds the order of the rows. */
  outlet: BalancedOutlet | undefined;
  step: Step;
  isEdited: boolean;
  onPress(): void;
}

function describeReading(outlet: BalancedOutlet, step: Step, locale: NumberLocale): string {
  const { reading, designValue, isInitial } = outlet;
  if (reading === null) {
    return designValue
      ? `Design ${formatQuantity(designValue, step.unit, locale)}`
      : "No design value";
  }
  const text = designValue
    ? formatReadingOfDesign(reading, designValue, step.unit, locale)
    : `${formatQuantity(reading, step.unit, locale)}, no design value`;
  return isInitial ? `Initial ${text}` : text;
}

/** An initial reading is never judged. */
function evaluateOutlet(outlet: BalancedOutlet, step: Step): ReadingEvaluation {
  const evaluation = evaluateReading(step, outlet.reading, outlet.designValue);
  const verdict = outlet.isInitial ? "not_judged" : evaluation.verdict;
  return { ...evaluation, percentOfDesign: outlet.percentOfDesign, difference: null, verdict };
}

export function OutletCard({ row, outlet, step, isEdited, onPress }: OutletCardProps) {
  const locale = useNumberLocale();
  if (!outlet) return null;
  const evaluation = evaluateOutlet(outlet, step);
  const readingText = describeReading(outlet, step, locale);
  const targetText = outlet.target === null ? null : formatNumber(outlet.target, locale);
  const instruction = outlet.isKey ? "key outlet" : targetText && `target ${targetText}`;
  const labels = [row.label, readingText, formatDeviation({ evaluation, locale }), instruction];

  return (
    <SpringPressable
      accessibilityLabel={labels.filter(Boolean).join(", ")}
      onPress={onPress}
      style={styles.pressable}
    >
      <SurfaceCard outlineColor={isEdited ? "primary" : undefined} style={styles.card}>
        <View style={styles.outlet}>
          <View style={styles.titleLine}>
            <AppText variant="cardTitle" numberOfLines={1} style={styles.label}>
              {row.label}
            </AppText>
            <DeviationChip evaluation={evaluation} locale={locale} />
          </View>
          <AppText variant="secondary" color="textMuted" numberOfLines={1}>
            {readingText}
          </AppText>
        </View>
        {outlet.isKey ? (
          <View style={styles.target}>
            <StatusChip label="Key" tone="info" icon="key" />
            <AppText variant="caption" color="textMuted">
              Leave open
            </AppText>
          </View>
        ) : (
          <View style={styles.target}>
            <AppText variant="figure" color={targetText ? "text" : "textMuted"}>
              {targetText ?? BLANK_TEXT}
            </AppText>
            <AppText variant="caption" color="textMuted">
              Target
            </AppText>
          </View>
        )}
      </SurfaceCard>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  pressable: { marginBottom: spaceScale.sm },
  card: { flexDirection: "row", alignItems: "center", paddingVertical: spaceScale.md },
  outlet: { flex: 1, gap: spaceScale.xxs },
  titleLine: { flexDirection: "row", alignItems: "center", gap: spaceScale.sm },
  label: { flexShrink: 1 },
  target: { minHeight: 46, alignItems: "flex-end", justifyContent: "space-between" },
});
