import { StyleSheet, View } from "react-native";

import { AppText, formatDeviation, StatusChip, VERDICT_STYLES, VerdictChip } from "@/components";
import { spaceScale } from "@/constants";
import type { NumberLocale, ReadingEvaluation, Step } from "@/domain/entities";
import { formatQuantity } from "@/domain/numberFormat";
import { describeTolerance } from "@/domain/tolerance";
import { useNumberLocale } from "@/hooks/useNumberLocale";

import { StepTitle } from "./StepTitle";

/** Reserved for the verdict chip, so that the label does not rewrap as the user types. */
const VERDICT_CHIP_WIDTH = 152;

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
  return (
    <View style={styles.title}>
      <StepTitle label={step.label}>
        <View style={[styles.chipSlot, canBeJudged && styles.verdictSlot]}>
          {isMissing && evaluation.value === null ? (
            <StatusChip label="Required" />
          ) : (
            <VerdictChip verdict={evaluation.verdict} />
          )}
        </View>
      </StepTitle>
      {designText !== null && (
        <AppText variant="secondary" color="textMuted">
          {designText}
        </AppText>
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
  verdictSlot: { minWidth: VERDICT_CHIP_WIDTH },
  deviation: { minWidth: 88, maxWidth: "42%", alignItems: "flex-end" },
});
