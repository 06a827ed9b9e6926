import { StyleSheet, View } from "react-native";

import { AppText, LabeledTextField } from "@/components";
import { MAX_TEXT_LENGTH } from "@/domain/limits";
import { useAutoFocus } from "@/hooks/useAutoFocus";
import { useTextEntry } from "@/hooks/useTextEntry";

import { EntryError } from "./entry/EntryError";
import { SaveIndicator } from "./entry/SaveIndicator";
import { useEntryInput } from "./entry/useEntryInput";
import type { StepResponseEditor } from "./useStepResponse";

interface StepNoteProps {
  editor: StepResponseEditor;
  onEdit(): void;
}

/** Takes the focus if it mounts empty, which happens only when the user adds a note. */
export function StepNote({ editor, onEdit }: StepNoteProps) {
  const entry = useTextEntry({
    label: `The note for ${editor.step.label}`,
    value: editor.content.note,
    baseRev: editor.baseRev,
    save: (note, baseRev) => {
      onEdit();
      return editor.saveEntry({ note }, baseRev);
    },
  });
  const inputProps = useEntryInput({ stepIndex: editor.stepIndex, slot: "note" }, entry);
  useAutoFocus(inputProps.ref, editor.content.note === "");
  return (
    <View style={styles.note}>
      <View style={styles.labelRow}>
        <AppText variant="caption" color="textMuted">
          Note
        </AppText>
        <SaveIndicator saveStates={[entry.saveState]} />
      </View>
      <LabeledTextField
        {...inputProps}
        label={`Note for ${editor.step.label}`}
        isLabelHidden
        placeholder="What should the reviewer know?"
        multiline
        characterLimit={MAX_TEXT_LENGTH}
        style={styles.input}
      />
      <EntryError entry={entry} />
    </View>
  );
}

const styles = StyleSheet.create({
  note: { gap: 6 },
  labelRow: { flexDirection: "row", justifyContent: "space-between" },
  input: { minHeight: 68 },
});
