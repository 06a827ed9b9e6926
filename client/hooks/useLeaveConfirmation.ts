import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";

import { useDiscardConfirmation } from "./useDiscardConfirmation";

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
