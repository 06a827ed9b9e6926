import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppText, CheckboxRow, IconButton, StatusChip } from "@/components";
import { spaceScale } from "@/constants";
import { formatCount } from "@/domain/countFormat";
import type { StarterTemplate } from "@/store/templates/templatesApi";

interface StarterRowProps {
  starter: StarterTemplate;
  /** The organisation has an active template of this name. */
  isAdded: boolean;
  isSelected: boolean;
  onToggle(): void;
}

export function StarterRow({ starter, isAdded, isSelected, onToggle }: StarterRowProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View style={styles.row}>
      <CheckboxRow
        label={starter.name}
        description={starter.description}
        value={isSelected || isAdded}
        disabled={isAdded}
        onValueChange={onToggle}
        trailing={
          <>
            {isAdded && <StatusChip label="Added" tone="success" />}
            <IconButton
              icon={isExpanded ? "chevron-up" : "chevron-down"}
              accessibilityLabel={`${isExpanded ? "Hide" : "Show"} the steps of ${starter.name}`}
              onPress={() => setIsExpanded(!isExpanded)}
            />
          </>
        }
      />
      {isExpanded && (
        <View style={styles.steps}>
          <AppText variant="caption" color="textMuted">
            {formatCount(starter.step_labels.length, "step")}
          </AppText>
          {starter.step_labels.map((label, index) => (
            <AppText key={label} variant="secondary">{`${index + 1}. ${label}`}</AppText>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spaceScale.md, paddingLeft: spaceScale.lg, paddingRight: spaceScale.xs },
  steps: {
    gap: spaceScale.xs,
    paddingTop: spaceScale.md,
    paddingLeft: 42,
    paddingRight: spaceScale.md,
  },
});
