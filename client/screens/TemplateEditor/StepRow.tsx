import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { AppText, CardSegment, IconTile, RowPressable, StatusChip } from "@/components";
import { spaceScale } from "@/constants";
import type { Step } from "@/domain/entities";
import { ReorderHandle } from "@/screens/shared/forms/ReorderHandle";
import { STEP_INPUT_ICONS } from "@/screens/shared/templates/stepInputIcons";

interface StepRowProps {
  step: Step;
  description: string;
  startsBlank: boolean;
  isLast: boolean;
  isReadOnly: boolean;
  onEdit(step: Step): void;
}

export const StepRow = memo(function StepRow({
  step,
  description,
  startsBlank,
  isLast,
  isReadOnly,
  onEdit,
}: StepRowProps) {
  const marks = [step.required && "required", startsBlank && "starts blank"].filter(Boolean);
  return (
    <CardSegment isLast={isLast} style={styles.row}>
      {!isReadOnly && <ReorderHandle label={step.label} />}
      <RowPressable
        testID="step-row"
        accessibilityLabel={[step.label, description, ...marks].join(", ")}
        disabled={isReadOnly}
        onPress={() => onEdit(step)}
        style={[styles.body, isReadOnly && styles.bodyWithoutHandle]}
      >
        <IconTile icon={STEP_INPUT_ICONS[step.input]} />
        <View style={styles.titles}>
          <View style={styles.titleRow}>
            <AppText variant="bodyStrong" numberOfLines={3} style={styles.titles}>
              {step.label}
            </AppText>
            {step.required && <StatusChip label="Required" />}
          </View>
          <AppText variant="secondary" color="textMuted" numberOfLines={2}>
            {description}
          </AppText>
          {startsBlank && (
            <View style={styles.warning}>
              <StatusChip label="Starts blank" tone="warning" icon="rotate-ccw" />
            </View>
          )}
        </View>
      </RowPressable>
    </CardSegment>
  );
});

const styles = StyleSheet.create({
  row: { minHeight: 64, flexDirection: "row" },
  body: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingVertical: 10,
    paddingRight: spaceScale.md,
  },
  bodyWithoutHandle: { paddingLeft: spaceScale.lg },
  titleRow: { flexDirection: "row", alignItems: "center", gap: spaceScale.sm },
  titles: { flex: 1 },
  warning: { flexDirection: "row", marginTop: spaceScale.xs },
});
