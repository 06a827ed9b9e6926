import { StyleSheet, View } from "react-native";

import { AppText, formatDeviation, StatusChip, VERDICT_STYLES, VerdictChip } from "@/components";
import { spaceScale } from "@/constants";
import type { NumberLocale, ReadingEvaluation, Step } from "@/domain/entities";
import { formatQuantity } from "@/domain/numberFormat";
import { describeTolerance } from "@/domain/tolerance";
import { useNumberLocale } from "@/hooks/useNumberLocale";

import { StepTitle } from "./StepTitle";

/** Reserved for the verdict chip, so that the label does not rewrap as the user types. */
const VERDICT_CHIP_SIZE = { minWidth: 152, minHeight: 23 };
/** A longer label needs the full width of the card. */
const MAX_LABEL_LENGTH_BESIDE_CHIP = 24;

interface ReadingProps {
  step: Step;
  evaluation: ReadingEvaluation;
}

function describeDesign({ step, evaluation }: ReadingProps, locale: NumberLocale): string | null {
  if (step.design_source === "none") return null;
  const design =
    evaluation.designValue === null
      ? "No design value yet"
      : `Design ${formatQuantity(evaluation.designValue, step.unit, locale)}`;
  return [design, describeTolerance(step, locale)].filter(Boolean).join(" · ");
}

export function ReadingTitle({ isMissing, ...reading }: ReadingProps & { isMissing: boolean }) {
  const { step, evaluation } = reading;
  const locale = useNumberLocale();
  const designText = describeDesign(reading, locale);
  const canBeJudged = evaluation.designValue !== null && describeTolerance(step, locale) !== null;
  const isChipBelowLabel = canBeJudged && step.label.length > MAX_LABEL_LENGTH_BESIDE_CHIP;
  const chip = (
    <View style={[styles.chipSlot, canBeJudged && styles.verdictSlot]}>
      {isMissing && evaluation.value === null ? (
        <StatusChip label="Required" />
      ) : (
        <VerdictChip verdict={evaluation.verdict} />
      )}
    </View>
  );
  return (
    <View style={styles.title}>
      <StepTitle label={step.label}>{!isChipBelowLabel && chip}</StepTitle>
      {designText !== null && (
        <View style={styles.designRow}>
          <AppText variant="secondary" color="textMuted" style={styles.designText}>
            {designText}
          </AppText>
          {isChipBelowLabel && chip}
        </View>
      )}
    </View>
  );
}

/** The percent of design, or the difference under an absolute tolerance, beside a reading. */
export function ReadingDeviation({ step, evaluation }: ReadingProps) {
  const locale = useNumberLocale();
  if (evaluation.designValue === null) return null;
  const text = formatDeviation({ evaluation, locale, unit: step.unit });
  return (
    <View accessible style={styles.deviation}>
      <AppText
        variant="figure"
        color={VERDICT_STYLES[evaluation.verdict].tone}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {text ?? "–"}
      </AppText>
      <AppText variant="caption" color="textMuted">
        {step.tolerance_kind === "absolute" ? "from design" : "of design"}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { gap: spaceScale.xxs },
  chipSlot: { alignItems: "flex-end" },
  verdictSlot: VERDICT_CHIP_SIZE,
  designRow: { flexDirection: "row", alignItems: "center", gap: spaceScale.sm },
  designText: { flex: 1 },
  deviation: { minWidth: 88, maxWidth: "42%", alignItems: "flex-end" },
});
