import { StyleSheet, View } from "react-native";

import {
  AppText,
  DeviationChip,
  formatDeviation,
  RowPressable,
  StatusChip,
  useThemeTokens,
} from "@/components";
import { cornerRadii, spaceScale } from "@/constants";
import { TOLERANCE_VERDICT_LABELS } from "@/domain/labels";
import { useNumberLocale } from "@/hooks/useNumberLocale";
import type { ReviewReading } from "@/store/review/reviewApi";

import {
  describeBlankReading,
  describeEntry,
  describeReadingValue,
  getEvaluation,
  getItemTitle,
  listFacts,
  listRemarks,
  type ReadingValue,
} from "./readingText";
import { listContentMarks, listEntryMarks, ResponseMarks } from "./ResponseMarks";
import type { ReadingRowData } from "./reviewRows";

interface ReadingRowProps {
  row: ReadingRowData;
  onPress(rowKey: string): void;
}

export function ReadingRow({ row, onPress }: ReadingRowProps) {
  const { colors } = useThemeTokens();
  const locale = useNumberLocale();
  const { item, reading, namesItem, isLastInGroup } = row;
  const { step, response } = reading;
  const value = describeReadingValue(reading, locale);
  const evaluation = getEvaluation(reading);
  const marks = response
    ? [...listContentMarks(response), ...listEntryMarks(response, reading.is_step_removed)]
    : [];
  const remarks = response ? listRemarks(response) : [];
  const facts = [
    ...(namesItem && item.parent_label ? [`In ${item.parent_label}`] : []),
    ...(response ? listFacts(step, response, locale) : []),
  ];
  const calculationCaption = step.input === "calculated" ? "Calculated" : null;
  const caption = response ? describeEntry(response) : calculationCaption;
  const accessibilityLabelParts = [
    getItemTitle(item),
    step.label,
    `${value.text ?? describeBlankReading(reading)} ${value.suffix}`.trim(),
    evaluation && formatDeviation({ evaluation, locale, unit: step.unit }),
    evaluation &&
      evaluation.verdict !== "not_judged" &&
      TOLERANCE_VERDICT_LABELS[evaluation.verdict],
    ...marks.map((mark) => mark.label),
    ...remarks,
    ...facts,
    caption,
  ];

  return (
    <View style={[styles.card, { backgroundColor: colors.card }, isLastInGroup && styles.lastCard]}>
      <RowPressable
        accessibilityLabel={accessibilityLabelParts.filter(Boolean).join(", ")}
        onPress={() => onPress(row.key)}
        style={[styles.row, { borderTopColor: colors.divider }]}
      >
        <View style={styles.columns}>
          <View style={styles.description}>
            <AppText weight={namesItem ? "bold" : "semibold"} numberOfLines={3}>
              {namesItem ? `${getItemTitle(item)} · ${step.label}` : step.label}
            </AppText>
            {[...remarks, facts.join(" · ")].filter(Boolean).map((line, index) => (
              <AppText key={index} variant="secondary" color="textMuted" numberOfLines={2}>
                {line}
              </AppText>
            ))}
            {caption && (
              <AppText variant="caption" weight="regular" color="textMuted" numberOfLines={2}>
                {caption}
              </AppText>
            )}
          </View>
          <View style={styles.result}>
            <ValueText reading={reading} value={value} />
            {evaluation && (
              <DeviationChip evaluation={evaluation} locale={locale} unit={step.unit} />
            )}
          </View>
        </View>
        <ResponseMarks marks={marks} />
      </RowPressable>
    </View>
  );
}

function ValueText({ reading, value }: { reading: ReviewReading; value: ReadingValue }) {
  if (reading.is_missing) {
    return <StatusChip label={describeBlankReading(reading)} tone="warning" icon="circle" />;
  }
  if (value.text === null) {
    return (
      <AppText variant="secondary" color="textMuted" align="right">
        {describeBlankReading(reading)}
      </AppText>
    );
  }
  return (
    <AppText
      variant="bodyStrong"
      weight={reading.evaluation ? "extrabold" : "bold"}
      align="right"
      numberOfLines={3}
    >
      {value.text}
      {value.suffix !== "" && (
        <AppText variant="caption" color="textMuted">{` ${value.suffix}`}</AppText>
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: spaceScale.lg, overflow: "hidden" },
  lastCard: {
    borderBottomLeftRadius: cornerRadii.card,
    borderBottomRightRadius: cornerRadii.card,
  },
  row: {
    justifyContent: "center",
    paddingHorizontal: spaceScale.lg,
    paddingVertical: spaceScale.md,
    gap: spaceScale.xxs,
    borderTopWidth: 1,
  },
  columns: { flexDirection: "row", alignItems: "center", gap: spaceScale.md },
  description: { flex: 1, gap: 1 },
  result: { maxWidth: "48%", alignItems: "flex-end", gap: spaceScale.xs },
});
