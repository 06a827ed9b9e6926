import { StyleSheet, View } from "react-native";

import { AppButton, AppText, useThemeTokens } from "@/components";
import { cornerRadii, spaceScale } from "@/constants";
import { DeficiencyChip, formatDeficiencyTitle } from "@/screens/shared/project/DeficiencyChip";

import { useTestRunItem } from "./TestRunContext";
import type { StepResponseEditor } from "./useStepResponse";

interface DeficiencyPanelProps {
  editor: StepResponseEditor;
  onTakePhoto(): void;
}

export function DeficiencyPanel({ editor, onTakePhoto }: DeficiencyPanelProps) {
  const { colors } = useThemeTokens();
  const { isEditable } = useTestRunItem();
  const { response } = editor;
  if (!response?.deficiency_status) return null;
  const isOpen = response.deficiency_status === "open";
  return (
    <View style={[styles.panel, { borderColor: isOpen ? colors.warning : colors.divider }]}>
      <View style={styles.titleRow}>
        <AppText variant="secondaryStrong">
          {formatDeficiencyTitle(response.deficiency_number)}
        </AppText>
        <DeficiencyChip status={response.deficiency_status} />
      </View>
      <AppText>{response.deficiency_description}</AppText>
      {isEditable && (
        <View style={styles.actions}>
          <AppButton
            variant="link"
            size="compact"
            icon={isOpen ? "check-circle" : "rotate-ccw"}
            label={isOpen ? "Mark corrected" : "Reopen"}
            onPress={() =>
              void editor.applyChanges({ deficiency_status: isOpen ? "corrected" : "open" })
            }
          />
          {response.photo_ids.length === 0 && (
            <AppButton
              variant="link"
              size="compact"
              icon="camera"
              label="Add photo"
              onPress={onTakePhoto}
            />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    padding: spaceScale.md,
    gap: spaceScale.xs,
    borderWidth: 1,
    borderRadius: cornerRadii.input,
  },
  titleRow: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: spaceScale.lg,
    marginBottom: -spaceScale.md,
  },
});
