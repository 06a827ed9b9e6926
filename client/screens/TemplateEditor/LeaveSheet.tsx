import { useNavigation, usePreventRemove, type NavigationAction } from "@react-navigation/native";
import { useState } from "react";

import { ActionMenuSheet } from "@/components";
import { useAppDispatch } from "@/hooks/useAppStore";
import { useErrorToast } from "@/hooks/useErrorToast";
import { removeTemplateDraft } from "@/store/templates/templateThunks";

interface LeaveSheetProps {
  templateId: string | undefined;
  hasChanges: boolean;
  canKeepDraft: boolean;
}

/** Opens when the editor is about to close with changes, and asks what becomes of them. */
export function LeaveSheet({ templateId, hasChanges, canKeepDraft }: LeaveSheetProps) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const showError = useErrorToast();
  const [leaveAction, setLeaveAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setLeaveAction(data.action));
  if (!leaveAction) return null;

  const handleLeave = () => navigation.dispatch(leaveAction);
  const handleClose = () => setLeaveAction(null);
  const handleDiscard = () =>
    dispatch(removeTemplateDraft(templateId)).then(handleLeave, showError);

  return (
    <ActionMenuSheet
      isVisible
      title="Leave without saving?"
      onClose={handleClose}
      actions={[
        { label: "Keep editing", icon: "edit-2", onPress: handleClose },
        {
          label: "Keep as a draft",
          icon: "smartphone",
          description: "It stays on this device until you save it.",
          disabled: !canKeepDraft,
          onPress: handleLeave,
        },
        {
          label: "Discard changes",
          icon: "trash-2",
          description: "Everything since the last save is lost.",
          isDestructive: true,
          onPress: handleDiscard,
        },
      ]}
    />
  );
}
