import { StyleSheet } from "react-native";

import { CheckboxRow } from "@/components";
import { spaceScale } from "@/constants";
import { isStepAnswered, isStepMissing } from "@/domain/completion";

import type { StepBodyProps } from "./stepBody";
import { StepMenuButton } from "./StepTitle";
import { useTestRunItem } from "../TestRunContext";

export function CheckStep({ editor, commands, children }: StepBodyProps) {
  const { isEditable } = useTestRunItem();
  return (
    <>
      <CheckboxRow
        label={editor.step.label}
        description={isStepMissing(editor.step, editor.response) ? "Required" : undefined}
        value={isStepAnswered(editor.step, editor.response)}
        onValueChange={(isChecked) => void editor.applyChanges({ value_num: isChecked ? 1 : null })}
        disabled={!isEditable}
        trailing={<StepMenuButton label={editor.step.label} onPress={commands.openMenu} />}
        style={styles.row}
      />
      {children}
    </>
  );
}

const styles = StyleSheet.create({ row: { marginVertical: -spaceScale.xs } });
