import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";

import { useConfirmation } from "@/components";

/** The returned function resolves to true if a form may close, asking first if it has changes. */
export function useDiscardConfirmation(): (hasChanges: boolean) => Promise<boolean> {
  const confirm = useConfirmation();
  return async (hasChanges) =>
    !hasChanges ||
    confirm({
      title: "Discard your changes?",
      message: "What you changed here has not been saved.",
      confirmLabel: "Discard",
      cancelLabel: "Keep editing",
      isDestructive: true,
    });
}

/** Asks before the screen closes with changes. Call allowLeaving before navigating after a save. */
export function useLeaveConfirmation(hasChanges: boolean): { allowLeaving(): void } {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    if (await confirmDiscard(!isLeavingAllowed.current)) navigation.dispatch(data.action);
  });

  return {
    allowLeaving() {
      isLeavingAllowed.current = true;
    },
  };
}
