import { LabeledTextField } from "@/components";
import { MAX_TEXT_LENGTH } from "@/domain/limits";
import { useTextEntry } from "@/hooks/useTextEntry";

import type { StepBodyProps } from "./stepBody";
import { StepStatus, StepTitle } from "./StepTitle";
import { EntryError } from "../entry/EntryError";
import { useEntryInput } from "../entry/useEntryInput";

export function TextStep({ editor, commands, children }: StepBodyProps) {
  const { step, stepIndex } = editor;
  const entry = useTextEntry({
    label: step.label,
    value: editor.content.value_text ?? "",
    baseRev: editor.baseRev,
    save: (text, baseRev) => editor.saveEntry({ value_text: text || null }, baseRev),
  });
  const inputProps = useEntryInput({ stepIndex, slot: "value" }, entry);
  return (
    <>
      <StepTitle label={step.label}>
        <StepStatus editor={editor} entryState={entry.saveState} onMenuPress={commands.openMenu} />
      </StepTitle>
      <LabeledTextField
        {...inputProps}
        label={step.label}
        isLabelHidden
        placeholder={inputProps.editable ? "Type your answer" : "Not answered"}
        multiline
        characterLimit={MAX_TEXT_LENGTH}
      />
      <EntryError entry={entry} />
      {children}
    </>
  );
}
