import { useRef, useState } from "react";
import type { TextInput } from "react-native";

import { AppButton, BottomSheet, LabeledTextField } from "@/components";
import { MAX_TEXT_LENGTH } from "@/domain/limits";
import { formatNumber } from "@/domain/numberFormat";
import { exceedsLength, isBlank, sanitiseText } from "@/domain/text";
import { useAutoFocus } from "@/hooks/useAutoFocus";
import { useDiscardConfirmation } from "@/hooks/useDiscardConfirmation";
import { useNumberLocale } from "@/hooks/useNumberLocale";
import { describeError } from "@/lib/api/errorMessages";

import type { ResponseChanges, StepResponseEditor } from "./useStepResponse";

interface ExplanationSheetProps {
  editor: StepResponseEditor;
  title: string;
  label: string;
  placeholder: string;
  blankMessage: string;
  submitLabel: string;
  initialText: string;
  createChanges(text: string): ResponseChanges;
  onClose(): void;
}

/** Asks for the required text of a change: the reason for N/A, or a deficiency's description. */
export function ExplanationSheet({
  editor,
  title,
  label,
  placeholder,
  blankMessage,
  submitLabel,
  initialText,
  createChanges,
  onClose,
}: ExplanationSheetProps) {
  const confirmDiscard = useDiscardConfirmation();
  const locale = useNumberLocale();
  const inputRef = useRef<TextInput>(null);
  useAutoFocus(inputRef);
  const [text, setText] = useState(initialText);
  const [submitError, setSubmitError] = useState<string | null>(null);
  // The revision on screen at opening, so that a pull while the user types causes a conflict.
  const [baseRev] = useState(editor.baseRev);
  const lengthError = exceedsLength(text, MAX_TEXT_LENGTH)
    ? `Use at most ${formatNumber(MAX_TEXT_LENGTH, locale)} characters.`
    : null;

  function handleChangeText(nextText: string) {
    setText(nextText);
    setSubmitError(null);
  }

  function handleSubmit() {
    if (isBlank(sanitiseText(text))) return setSubmitError(blankMessage);
    editor
      .saveEntry(createChanges(text.trim()), baseRev)
      .then(onClose, (error: unknown) => setSubmitError(`Not saved. ${describeError(error)}`));
  }

  async function handleClose() {
    if (await confirmDiscard(text.trim() !== initialText.trim())) onClose();
  }

  return (
    <BottomSheet
      isVisible
      title={title}
      subtitle={editor.step.label}
      onClose={() => void handleClose()}
      footer={
        <AppButton
          label={submitLabel}
          disabled={lengthError !== null}
          onPress={handleSubmit}
          isStretched
        />
      }
    >
      <LabeledTextField
        ref={inputRef}
        label={label}
        placeholder={placeholder}
        value={text}
        onChangeText={handleChangeText}
        error={lengthError ?? submitError}
        characterLimit={MAX_TEXT_LENGTH}
        multiline
      />
    </BottomSheet>
  );
}
