import { SelectField } from "@/components";

import type { StepBodyProps } from "./stepBody";
import { StepStatus, StepTitle } from "./StepTitle";
import { useTestRunItem } from "../TestRunContext";

export function ChoiceStep({ editor, commands, children }: StepBodyProps) {
  const { step, content } = editor;
  const { isEditable } = useTestRunItem();
  const emptyText = isEditable ? "Choose" : "Not answered";
  return (
    <>
      <StepTitle label={step.label}>
        <StepStatus editor={editor} onMenuPress={commands.openMenu} />
      </StepTitle>
      <SelectField
        label={step.label}
        isLabelHidden
        options={step.choices.map((choice) => ({ value: choice, label: choice }))}
        value={content.value_text}
        // An answer from an earlier template version may no longer be among the choices.
        placeholder={content.value_text ?? emptyText}
        onChange={(choice) => void editor.applyChanges({ value_text: choice })}
        disabled={!isEditable}
      />
      {children}
    </>
  );
}
