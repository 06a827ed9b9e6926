import { zodResolver } from "@hookform/resolvers/zod";
import { Controller, useForm, useFormState } from "react-hook-form";

import { AppButton, BottomSheet, InlineNotice, useToast } from "@/components";
import { invitationSchema } from "@/domain/accountSchemas";
import { useDiscardConfirmation } from "@/hooks/useDiscardConfirmation";
import { toFailure } from "@/lib/api/apiError";
import { describeError } from "@/lib/api/errorMessages";
import { useInviteMemberMutation, type TeamMember } from "@/store/team/teamApi";

import { RoleField } from "./RoleField";
import { FormTextField } from "../forms/FormTextField";

interface InviteSheetProps {
  onInvited?(member: TeamMember): void;
  onClose(): void;
}

export function InviteSheet({ onInvited, onClose }: InviteSheetProps) {
  const showToast = useToast();
  const confirmDiscard = useDiscardConfirmation();
  const [inviteMember] = useInviteMemberMutation();
  const { control, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(invitationSchema),
    defaultValues: { display_name: "", email: "", role: "technician" as const },
  });
  const { isDirty, isSubmitting, errors } = useFormState({ control });

  const handleInvite = handleSubmit(async (invitation) => {
    const { data: member, error } = await inviteMember(invitation);
    if (error) {
      const fieldName = toFailure(error).code === "email_in_use" ? "email" : "root";
      setError(fieldName, { message: describeError(error) });
      return;
    }
    onInvited?.(member);
    onClose();
    showToast({ message: `Invited ${invitation.display_name}` });
  });

  async function handleClose() {
    if (await confirmDiscard(isDirty)) onClose();
  }

  return (
    <BottomSheet
      isVisible
      title="Invite someone"
      subtitle="They get an e-mail, and sign in with that address."
      onClose={handleClose}
      footer={
        <AppButton
          label="Send invitation"
          icon="send"
          isLoading={isSubmitting}
          onPress={() => handleInvite()}
          isStretched
        />
      }
    >
      {errors.root && <InlineNotice tone="danger" title="Not sent" message={errors.root.message} />}
      <FormTextField
        control={control}
        name="display_name"
        label="Name"
        placeholder="First and last name"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("email")}
      />
      <FormTextField
        control={control}
        name="email"
        label="E-mail"
        placeholder="name@company.com"
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <Controller
        control={control}
        name="role"
        render={({ field }) => <RoleField value={field.value} onChange={field.onChange} />}
      />
    </BottomSheet>
  );
}
