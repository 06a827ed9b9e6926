import { StyleSheet, View } from "react-native";

import { AppButton, DividerLine } from "@/components";
import { spaceScale } from "@/constants";
import type { SaveState } from "@/hooks/useFieldEntry";

import type { StepBodyProps } from "./stepBody";
import { StepMenuButton } from "./StepTitle";
import { SaveIndicator } from "../entry/SaveIndicator";
import { useTestRunItem } from "../TestRunContext";

interface ReadingFooterProps extends Omit<StepBodyProps, "children"> {
  entryStates: SaveState[];
}

export function ReadingFooter({
  editor,
  commands,
  isNoteVisible,
  entryStates,
}: ReadingFooterProps) {
  const { label } = editor.step;
  if (!useTestRunItem().isEditable) return null;
  return (
    <View style={styles.footer}>
      <DividerLine />
      <View style={styles.row}>
        <View style={styles.links}>
          {!isNoteVisible && (
            <AppButton
              variant="link"
              size="compact"
              icon="edit-3"
              label="Add note"
              accessibilityLabel={`Add note to ${label}`}
              onPress={commands.openNote}
              style={styles.link}
            />
          )}
          <AppButton
            variant="link"
            size="compact"
            icon="slash"
            label="Mark N/A"
            accessibilityLabel={`Mark N/A: ${label}`}
            onPress={commands.markNotApplicable}
            style={styles.link}
          />
        </View>
        <SaveIndicator saveStates={[...entryStates, editor.actionState]} />
        <StepMenuButton label={label} onPress={commands.openMenu} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { marginBottom: -spaceScale.md },
  row: { flexDirection: "row", alignItems: "center", gap: spaceScale.xs },
  links: { flex: 1, flexDirection: "row", gap: spaceScale.lg },
  link: { flexShrink: 1 },
});
