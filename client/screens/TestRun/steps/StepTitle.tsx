import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText, IconButton, StatusChip } from "@/components";
import { spaceScale } from "@/constants";
import { isStepMissing } from "@/domain/completion";
import type { SaveState } from "@/hooks/useFieldEntry";

import { SaveIndicator } from "../entry/SaveIndicator";
import { useTestRunItem } from "../TestRunContext";
import type { StepResponseEditor } from "../useStepResponse";

export function StepTitle({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View style={styles.row}>
      <AppText variant="cardTitle" role="heading" style={styles.label}>
        {label}
      </AppText>
      {children}
    </View>
  );
}

export function StepMenuButton({ label, onPress }: { label: string; onPress(): void }) {
  if (!useTestRunItem().isEditable) return null;
  return (
    <IconButton
      icon="more-horizontal"
      color="textMuted"
      accessibilityLabel={`More actions for ${label}`}
      onPress={onPress}
      style={styles.menuButton}
    />
  );
}

interface StepStatusProps {
  editor: StepResponseEditor;
  entryState?: SaveState;
  onMenuPress(): void;
}

/** The end of a title row: Required or the save state, then the menu button. */
export function StepStatus({ editor, entryState = "idle", onMenuPress }: StepStatusProps) {
  const saveStates = [entryState, editor.actionState];
  const showsRequired =
    isStepMissing(editor.step, editor.response) && !saveStates.includes("not_saved");
  return (
    <>
      {showsRequired ? <StatusChip label="Required" /> : <SaveIndicator saveStates={saveStates} />}
      <StepMenuButton label={editor.step.label} onPress={onMenuPress} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spaceScale.sm },
  label: { flex: 1 },
  // The touch target overlaps the card's padding, so that it does not enlarge the row.
  menuButton: { margin: -spaceScale.md, marginLeft: -spaceScale.sm },
});
