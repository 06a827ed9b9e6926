import type { ReactNode } from "react";

import { LoadingSkeleton, RetryMessage } from "@/components";
import { useAppSelector } from "@/hooks/useAppStore";
import { describeError } from "@/lib/api/errorMessages";
import { selectIsOnline } from "@/store/device";
import { selectLastSyncedAt } from "@/store/projects/projectsSlice";
import { selectSyncState } from "@/store/sync/syncSlice";

interface FirstSyncGateProps {
  listName: "projects" | "templates";
  onRetry(): void;
  /** The list's empty state. */
  children: ReactNode;
}

/** Until the first sync has finished, an empty list on the device says nothing about the server. */
export function FirstSyncGate({ listName, onRetry, children }: FirstSyncGateProps) {
  const isOnline = useAppSelector(selectIsOnline);
  const hasSynced = useAppSelector(selectLastSyncedAt) !== null;
  const { isSyncing, failure } = useAppSelector(selectSyncState);

  if (hasSynced) return children;
  if (isSyncing) return <LoadingSkeleton accessibilityLabel={`Loading ${listName}`} />;
  if (isOnline && !failure) return children;
  return (
    <RetryMessage
      title={`Your ${listName} didn’t load`}
      message={failure ? describeError(failure) : `Connect once to get your ${listName}.`}
      isOffline={!isOnline}
      onRetry={onRetry}
    />
  );
}
