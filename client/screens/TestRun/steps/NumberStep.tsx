import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import {
  AppText,
  AppTextInput,
  FieldFrame,
  getInputBoxStyle,
  ToleranceGauge,
  useThemeTokens,
} from "@/components";
import { spaceScale, textStyles } from "@/constants";
import { isStepMissing } from "@/domain/completion";
import { evaluateReading, getDesignValue } from "@/domain/tolerance";
import { useAppSelector } from "@/hooks/useAppStore";
import { useNumberEntry, type NumberEntry } from "@/hooks/useNumberEntry";
import { useNumberLocale } from "@/hooks/useNumberLocale";
import { selectNode } from "@/store/openProject/selectors";

import { ReadingFooter } from "./ReadingFooter";
import { ReadingDeviation, ReadingTitle } from "./ReadingSummary";
import type { StepBodyProps } from "./stepBody";
import { EntryError } from "../entry/EntryError";
import { useEntryInput } from "../entry/useEntryInput";
import { useTestRunItem } from "../TestRunContext";
import type { StepResponseEditor } from "../useStepResponse";

/** Text longer than this does not fit the input at the reading size. */
const MAX_LARGE_TEXT_LENGTH = 7;

function useReadingEntry(editor: StepResponseEditor, field: "value_num" | "initial_num") {
  return useNumberEntry({
    label: editor.step.label,
    value: editor.content[field],
    baseRev: editor.baseRev,
    unit: editor.step.unit,
    save: (value, baseRev) => editor.saveEntry({ [field]: value }, baseRev),
  });
}

export function NumberStep({ children, ...bodyProps }: StepBodyProps) {
  const { editor } = bodyProps;
  const { step } = editor;
  const { nodeId } = useTestRunItem();
  const locale = useNumberLocale();
  const designValue = useAppSelector((state) =>
    getDesignValue(step, selectNode(state, nodeId)?.design_values ?? {}),
  );
  const initialEntry = useReadingEntry(editor, "initial_num");
  const finalEntry = useReadingEntry(editor, "value_num");
  const evaluation = evaluateReading(step, finalEntry.value, designValue);
  const initialEvaluation = evaluateReading(step, initialEntry.value, designValue);

  return (
    <>
      <ReadingTitle
        step={step}
        evaluation={evaluation}
        isMissing={isStepMissing(step, editor.response)}
      />
      {step.records_initial && (
        <ReadingInput editor={editor} slot="initial" entry={initialEntry}>
          {/* Only the final reading is judged. */}
          <ReadingDeviation
            step={step}
            evaluation={{ ...initialEvaluation, verdict: "not_judged" }}
          />
        </ReadingInput>
      )}
      <ReadingInput editor={editor} slot="value" entry={finalEntry}>
        <ReadingDeviation step={step} evaluation={evaluation} />
      </ReadingInput>
      <ToleranceGauge tolerance={step} evaluation={evaluation} locale={locale} />
      {children}
      <ReadingFooter {...bodyProps} entryStates={[initialEntry.saveState, finalEntry.saveState]} />
    </>
  );
}

interface ReadingInputProps {
  editor: StepResponseEditor;
  slot: "initial" | "value";
  entry: NumberEntry;
  children: ReactNode;
}

function ReadingInput({ editor, slot, entry, children }: ReadingInputProps) {
  const { step, stepIndex } = editor;
  const { colors } = useThemeTokens();
  const { fieldRegistry, isEditable } = useTestRunItem();
  const field = { stepIndex, slot };
  const inputProps = useEntryInput(field, entry);
  const isInitial = slot === "initial";
  const caption = isInitial ? "Initial" : "Final";
  const isLarge = !isInitial && entry.text.length <= MAX_LARGE_TEXT_LENGTH;
  const boxStyle = getInputBoxStyle(colors, {
    isFocused: entry.isFocused,
    hasError: entry.errorMessage !== null,
    isReadOnly: !isEditable,
  });
  return (
    <FieldFrame label={caption} isLabelHidden={!step.records_initial}>
      <View style={styles.row}>
        <View style={[boxStyle, styles.box, !isInitial && styles.finalBox]}>
          <AppTextInput
            {...inputProps}
            accessibilityLabel={
              step.records_initial ? `${step.label}, ${caption.toLowerCase()}` : step.label
            }
            inputMode="decimal"
            blurOnSubmit={false}
            onSubmitEditing={() => fieldRegistry.moveFocus(field, "next")}
            style={[styles.input, isLarge && styles.largeInput]}
          />
          <AppText
            variant="secondary"
            weight="semibold"
            color="textMuted"
            numberOfLines={1}
            style={styles.unit}
          >
            {step.unit}
          </AppText>
        </View>
        {children}
      </View>
      <EntryError entry={entry} />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spaceScale.md },
  box: { flex: 1 },
  finalBox: { minHeight: 64 },
  input: { fontFamily: textStyles.heading.fontFamily, fontSize: textStyles.heading.fontSize },
  largeInput: { fontSize: textStyles.reading.fontSize },
  unit: { maxWidth: "40%" },
});
