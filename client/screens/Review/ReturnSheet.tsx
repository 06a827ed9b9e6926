import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, useFormState } from "react-hook-form";
import { z } from "zod";

import { AppButton, BottomSheet, InlineNotice, useToast } from "@/components";
import { MAX_TEXT_LENGTH } from "@/domain/limits";
import { createTextSchema } from "@/domain/textSchemas";
import { useDiscardConfirmation } from "@/hooks/useDiscardConfirmation";
import { describeError } from "@/lib/api/errorMessages";
import { FormTextField } from "@/screens/shared/forms/FormTextField";
import { useReturnProjectMutation } from "@/store/review/reviewApi";

const returnSchema = z.object({
  comment: createTextSchema(MAX_TEXT_LENGTH).min(1, "Say what the technicians need to do."),
});

interface ReturnSheetProps {
  projectId: string;
  onClose(): void;
}

export function ReturnSheet({ projectId, onClose }: ReturnSheetProps) {
  const showToast = useToast();
  const confirmDiscard = useDiscardConfirmation();
  const [returnProject] = useReturnProjectMutation();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(returnSchema),
    defaultValues: { comment: "" },
  });
  const { isDirty, isSubmitting, errors } = useFormState({ control });

  const handleReturn = handleSubmit(async ({ comment }) => {
    const { error } = await returnProject({ projectId, comment });
    if (error) {
      setError("root", { message: describeError(error) });
      return;
    }
    onClose();
    showToast({ message: "Returned to the technicians" });
  });

  async function handleClose() {
    if (await confirmDiscard(isDirty)) onClose();
  }

  return (
    <BottomSheet
      isVisible
      title="Return to technicians"
      subtitle="They see your comment, and can change readings until they submit again."
      onClose={handleClose}
      footer={
        <AppButton
          label="Return project"
          icon="corner-up-left"
          isLoading={isSubmitting}
          onPress={() => handleReturn()}
          isStretched
        />
      }
    >
      {errors.root && (
        <InlineNotice tone="danger" title="Not returned" message={errors.root.message} />
      )}
      <FormTextField
        control={control}
        name="comment"
        label="Comment"
        placeholder="What needs another look?"
        characterLimit={MAX_TEXT_LENGTH}
        multiline
      />
    </BottomSheet>
  );
}
