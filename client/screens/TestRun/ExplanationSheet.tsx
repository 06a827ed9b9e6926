import { zodResolver } from "@hookform/resolvers/zod";
import { useRef, useState } from "react";
import { useController, useForm } from "react-hook-form";
import type { TextInput } from "react-native";
import { z } from "zod";

import { AppButton, BottomSheet, LabeledTextField } from "@/components";
import { MAX_TEXT_LENGTH } from "@/domain/limits";
import { createTextSchema } from "@/domain/textSchemas";
import { useAutoFocus } from "@/hooks/useAutoFocus";
import { useDiscardConfirmation } from "@/hooks/useDiscardConfirmation";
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

  const inputRef = useRef<TextInput>(null);
  useAutoFocus(inputRef);
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(
      z.object({ text: createTextSchema(MAX_TEXT_LENGTH).min(1, blankMessage) }),
    ),
    defaultValues: { text: initialText },
    mode: "onChange",
  });
  const { field, fieldState } = useController({ control, name: "text" });
  // The revision on screen at opening, so that a pull while the user types causes a conflict.
  const [baseRev] = useState(editor.baseRev);

  const handleSave = handleSubmit(({ text }) =>
    editor
      .saveEntry(createChanges(text), baseRev)
      .then(onClose, (error: unknown) =>
        setError("text", { message: `Not saved. ${describeError(error)}` }),
      ),
  );

  async function handleClose() {
    if (await confirmDiscard(fieldState.isDirty)) onClose();
  }

  return (
    <BottomSheet
      isVisible
      title={title}
      subtitle={editor.step.label}
      onClose={() => void handleClose()}
      footer={<AppButton label={submitLabel} onPress={() => handleSave()} isStretched />}
    >
      <LabeledTextField
        ref={inputRef}
        label={label}
        placeholder={placeholder}
        value={field.value}
        onChangeText={field.onChange}
        error={fieldState.error?.message}
        characterLimit={MAX_TEXT_LENGTH}
        multiline
      />
    </BottomSheet>
  );
}
