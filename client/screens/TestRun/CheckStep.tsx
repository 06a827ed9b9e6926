import { StyleSheet } from "react-native";

import { CheckboxRow } from "@/components";
import { spaceScale } from "@/constants";
import { isStepAnswered } from "@/domain/completion";

import type { StepBodyProps } from "./stepBody";
import { StepStatus } from "./StepTitle";
import { useTestRunItem } from "./TestRunContext";

export function CheckStep({ editor, commands, children }: StepBodyProps) {
  const { isEditable } = useTestRunItem();
  return (
    <>
      <CheckboxRow
        label={editor.step.label}
        value={isStepAnswered(editor.step, editor.response)}
        onValueChange={(isChecked) => void editor.applyChanges({ value_num: isChecked ? 1 : null })}
        disabled={!isEditable}
        trailing={<StepStatus editor={editor} onMenuPress={commands.openMenu} />}
        style={styles.row}
      />
      {children}
    </>
  );
}

const styles = StyleSheet.create({ row: { marginVertical: -spaceScale.xs } });
