import { zodResolver } from "@hookform/resolvers/zod";
import { Controller, useForm, useFormState } from "react-hook-form";

import { AppButton, BottomSheet, InlineNotice, useConfirmation, useToast } from "@/components";
import { memberSchema } from "@/domain/accountSchemas";
import { useDiscardConfirmation } from "@/hooks/useDiscardConfirmation";
import { describeError } from "@/lib/api/errorMessages";
import { FormTextField } from "@/screens/shared/forms/FormTextField";
import {
  useUpdateMemberMutation,
  type TeamMember,
  type TeamMemberPatch,
} from "@/store/team/teamApi";

import { RoleField } from "../shared/team/RoleField";

interface MemberSheetProps {
  member: TeamMember;
  isCurrentUser: boolean;
  onClose(): void;
}

export function MemberSheet({ member, isCurrentUser, onClose }: MemberSheetProps) {
  const confirm = useConfirmation();
  const confirmDiscard = useDiscardConfirmation();
  const showToast = useToast();
  const [updateMember, { error, isLoading }] = useUpdateMemberMutation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(memberSchema),
    defaultValues: { display_name: member.display_name, role: member.role },
  });
  const { isDirty, isSubmitting } = useFormState({ control });

  async function saveMember(body: TeamMemberPatch, successMessage: string) {
    const result = await updateMember({ memberId: member.id, body });
    if (result.error) return;
    onClose();
    showToast({ message: successMessage });
  }

  function confirmOwnDemotion() {
    return confirm({
      title: "Give up the author role?",
      message:
        "You lose templates, Review and the team at once. Only another author can undo this.",
      confirmLabel: "Become a technician",
      isDestructive: true,
    });
  }

  const handleSave = handleSubmit(async ({ display_name, role }) => {
    const isRoleChanged = role !== member.role;
    if (isCurrentUser && isRoleChanged && !(await confirmOwnDemotion())) return;
    // An unchanged role is omitted, so that a rename cannot undo another author's role change.
    await saveMember({ display_name, role: isRoleChanged ? role : null }, "Changes saved");
  });

  async function handleDeactivate() {
    const isConfirmed = await confirm({
      title: `Deactivate ${member.display_name}?`,
      message:
        "They are signed out at once, and work still on their phone can’t sync unless you reactivate them. Their synced readings stay.",
      confirmLabel: "Deactivate",
      icon: "user-x",
      isDestructive: true,
    });
    if (isConfirmed) await saveMember({ active: false }, `Deactivated ${member.display_name}`);
  }

  function handleReactivate() {
    void saveMember({ active: true }, `Reactivated ${member.display_name}`);
  }

  async function handleClose() {
    if (await confirmDiscard(isDirty)) onClose();
  }

  const footer = member.active ? (
    <>
      {!isCurrentUser && (
        <AppButton
          label="Deactivate"
          variant="dangerTinted"
          isLoading={isLoading && !isSubmitting}
          disabled={isSubmitting}
          onPress={handleDeactivate}
          isStretched
        />
      )}
      <AppButton
        label="Save"
        isLoading={isSubmitting}
        disabled={!isDirty}
        onPress={() => handleSave()}
        isStretched
      />
    </>
  ) : (
    <AppButton
      label="Reactivate"
      icon="user-check"
      isLoading={isLoading}
      onPress={handleReactivate}
      isStretched
    />
  );

  return (
    <BottomSheet
      isVisible
      title={member.display_name}
      subtitle={member.email}
      onClose={handleClose}
      footer={footer}
    >
      {error && <InlineNotice tone="danger" title="Not saved" message={describeError(error)} />}
      {member.active ? (
        <>
          <FormTextField
            control={control}
            name="display_name"
            label="Name"
            autoCapitalize="words"
            autoCorrect={false}
            enterKeyHint="done"
          />
          <Controller
            control={control}
            name="role"
            render={({ field }) => <RoleField value={field.value} onChange={field.onChange} />}
          />
        </>
      ) : (
        <InlineNotice
          tone="neutral"
          icon="user-x"
          title="Deactivated"
          message="They can’t sign in or sync. Reactivating restores their role and assignments."
        />
      )}
    </BottomSheet>
  );
}
