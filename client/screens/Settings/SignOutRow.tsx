import { useState } from "react";

import { ListRow, useConfirmation, type ConfirmationOptions } from "@/components";
import { formatCount } from "@/domain/countFormat";
import { useAppDispatch } from "@/hooks/useAppStore";
import { useErrorToast } from "@/hooks/useErrorToast";
import { countUnsyncedData, signOut, type UnsyncedData } from "@/store/session/sessionThunks";

function buildConfirmation({ changeCount, draftCount }: UnsyncedData): ConfirmationOptions {
  if (changeCount + draftCount === 0) {
    return {
      title: "Sign out?",
      message: "Everything is synced. Your downloaded projects will be removed from this device.",
      confirmLabel: "Sign out",
      icon: "log-out",
    };
  }
  return {
    title: "You have unsynced work",
    message:
      "It stays on this device, but nobody else sees it until you sign in here again and sync.",
    details: [
      ...(changeCount > 0 ? [formatCount(changeCount, "unsynced change")] : []),
      ...(draftCount > 0 ? [formatCount(draftCount, "template draft")] : []),
    ],
    confirmLabel: "Sign out anyway",
    isDestructive: true,
  };
}

export function SignOutRow() {
  const dispatch = useAppDispatch();
  const confirm = useConfirmation();
  const showError = useErrorToast();
  const [isSigningOut, setIsSigningOut] = useState(false);

  async function confirmAndSignOut() {
    const unsyncedData = await dispatch(countUnsyncedData());
    if (!(await confirm(buildConfirmation(unsyncedData)))) return;
    setIsSigningOut(true);
    await dispatch(signOut());
  }

  function handlePress() {
    confirmAndSignOut().catch((error: unknown) => {
      setIsSigningOut(false);
      showError(error);
    });
  }

  return (
    <ListRow
      title="Sign out"
      icon="log-out"
      isDestructive
      hasChevron={false}
      disabled={isSigningOut}
      onPress={handlePress}
    />
  );
}
