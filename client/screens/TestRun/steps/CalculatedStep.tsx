import { StyleSheet, View } from "react-native";
import { shallowEqual } from "react-redux";

import { AppText, ToleranceGauge, useThemeTokens } from "@/components";
import { cornerRadii, spaceScale } from "@/constants";
import { describeCalculation } from "@/domain/describeCalculation";
import { formatQuantity } from "@/domain/numberFormat";
import { useAppSelector } from "@/hooks/useAppStore";
import { useNumberLocale } from "@/hooks/useNumberLocale";
import { selectNodeEvaluations } from "@/store/openProject/testRunSelectors";

import { ReadingFooter } from "./ReadingFooter";
import { ReadingDeviation, ReadingTitle } from "./ReadingSummary";
import type { StepBodyProps } from "./stepBody";
import { useTestRunItem } from "../TestRunContext";

export function CalculatedStep({ children, ...bodyProps }: StepBodyProps) {
  const { step } = bodyProps.editor;
  const { colors } = useThemeTokens();
  const { nodeId, steps } = useTestRunItem();
  const locale = useNumberLocale();
  const evaluation = useAppSelector(
    (state) => selectNodeEvaluations(state, nodeId)[step.step_key],
    shallowEqual,
  );
  if (!evaluation || !step.calculation) return null;

  return (
    <>
      <ReadingTitle step={step} evaluation={evaluation} isMissing={false} />
      <View style={styles.row}>
        <View accessible style={[styles.result, { backgroundColor: colors.mutedFill }]}>
          {evaluation.value === null ? (
            <AppText variant="bodyStrong" color="textMuted">
              No result yet
            </AppText>
          ) : (
            <AppText variant="figure">
              {formatQuantity(evaluation.value, step.unit, locale)}
            </AppText>
          )}
          <AppText variant="caption" weight="semibold" color="textMuted" numberOfLines={3}>
            = {describeCalculation(step.calculation, steps, locale)}
          </AppText>
        </View>
        <ReadingDeviation step={step} evaluation={evaluation} />
      </View>
      <ToleranceGauge tolerance={step} evaluation={evaluation} locale={locale} />
      {children}
      <ReadingFooter {...bodyProps} entryStates={[]} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spaceScale.md },
  result: {
    flex: 1,
    minHeight: 68,
    justifyContent: "center",
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: cornerRadii.input,
  },
});
