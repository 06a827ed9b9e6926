import { InlineNotice } from "@/components";
import type { SyncItemState } from "@/domain/entities";

import { useTestRunItem } from "./TestRunContext";

export function StepSyncNotice({ syncState }: { syncState: SyncItemState | null }) {
  const { openSync } = useTestRunItem();
  if (syncState === "conflict") {
    return (
      <InlineNotice
        tone="warning"
        icon="git-merge"
        title="Conflict"
        message="Changed on two devices. Pick the right value in Sync."
        action={{ label: "Resolve", onPress: openSync }}
      />
    );
  }
  if (syncState === "failed") {
    return (
      <InlineNotice
        tone="danger"
        title="Couldn’t sync"
        message="This answer is still safe on this device."
        action={{ label: "Details", onPress: openSync }}
      />
    );
  }
  return null;
}
