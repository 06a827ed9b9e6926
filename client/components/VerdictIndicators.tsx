import { StyleSheet, View } from "react-native";

import { spaceScale, textStyles, type TextVariant, type Tone } from "@/constants";
import type { NumberLocale, ReadingEvaluation, ToleranceVerdict } from "@/domain/entities";
import { TOLERANCE_VERDICT_LABELS } from "@/domain/labels";
import { appendUnit, formatDifference, formatPercent } from "@/domain/numberFormat";

import { AppIcon, type IconName } from "./AppIcon";
import { AppText } from "./AppText";
import { StatusChip } from "./StatusChip";

export const VERDICT_STYLES: Record<ToleranceVerdict, { tone: Tone; icon?: IconName }> = {
  within: { tone: "success" },
  at_limit: { tone: "warning", icon: "alert-circle" },
  out_of_tolerance: { tone: "danger", icon: "flag" },
  not_judged: { tone: "neutral" },
};

interface DeviationProps {
  evaluation: ReadingEvaluation;
  locale: NumberLocale;
  /** Follows a difference; a percent has no unit. */
  unit?: string;
}

/** The percent of design, or the difference under an absolute tolerance; null if both are blank. */
export function formatDeviation({ evaluation, locale, unit = "" }: DeviationProps): string | null {
  if (evaluation.percentOfDesign !== null) return formatPercent(evaluation.percentOfDesign, locale);
  if (evaluation.difference === null) return null;
  return appendUnit(formatDifference(evaluation.difference, locale), unit);
}

function describeDeviation(text: string, verdict: ToleranceVerdict): string {
  return verdict === "not_judged" ? text : `${text}, ${TOLERANCE_VERDICT_LABELS[verdict]}`;
}

/** The verdict in words; renders nothing for "not_judged". */
export function VerdictChip({ verdict }: { verdict: ToleranceVerdict }) {
  if (verdict === "not_judged") return null;
  const { tone, icon = "check" } = VERDICT_STYLES[verdict];
  return <StatusChip label={TOLERANCE_VERDICT_LABELS[verdict]} tone={tone} icon={icon} />;
}

export function DeviationChip(props: DeviationProps) {
  const text = formatDeviation(props);
  if (text === null) return null;
  const { verdict } = props.evaluation;
  return (
    <StatusChip
      {...VERDICT_STYLES[verdict]}
      label={text}
      accessibilityLabel={describeDeviation(text, verdict)}
      preservesCase
    />
  );
}

interface DeviationTextProps extends DeviationProps {
  variant?: TextVariant;
}

export function DeviationText({ variant = "bodyStrong", ...props }: DeviationTextProps) {
  const text = formatDeviation(props);
  if (text === null) return null;
  const { verdict } = props.evaluation;
  const { tone, icon } = VERDICT_STYLES[verdict];
  return (
    <View
      accessible
      role="img"
      accessibilityLabel={describeDeviation(text, verdict)}
      style={styles.row}
    >
      {icon && <AppIcon name={icon} size={textStyles[variant].fontSize - 3} color={tone} />}
      <AppText variant={variant} weight="extrabold" color={tone} numberOfLines={1}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spaceScale.xs },
});
