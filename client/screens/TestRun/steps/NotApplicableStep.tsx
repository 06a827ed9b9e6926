import { InlineNotice } from "@/components";

import type { StepBodyProps } from "./stepBody";
import { StepStatus, StepTitle } from "./StepTitle";
import { useTestRunItem } from "../TestRunContext";

export function NotApplicableStep({ editor, commands, children }: StepBodyProps) {
  const { isEditable } = useTestRunItem();
  const { label } = editor.step;
  const undoAction = {
    label: "Undo",
    accessibilityLabel: `Undo N/A for ${label}`,
    onPress: () => void editor.applyChanges({ na: false, na_reason: "" }),
  };
  return (
    <>
      <StepTitle label={label}>
        <StepStatus editor={editor} onMenuPress={commands.openMenu} />
      </StepTitle>
      <InlineNotice
        tone="neutral"
        icon="slash"
        title="Marked N/A"
        message={editor.content.na_reason}
        action={isEditable ? undoAction : undefined}
      />
      {children}
    </>
  );
}
