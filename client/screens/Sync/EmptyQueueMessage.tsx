import { EmptyListMessage } from "@/components";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectIsOnline } from "@/store/device";
import { selectLastSyncedAt } from "@/store/projects/projectsSlice";
import { selectSyncState } from "@/store/sync/syncSlice";

/** Says "Up to date" only when the latest sync confirmed it. */
export function EmptyQueueMessage() {
  const isUpToDate = useAppSelector(
    (state) =>
      selectIsOnline(state) &&
      selectLastSyncedAt(state) !== null &&
      selectSyncState(state).failure === null,
  );

  return isUpToDate ? (
    <EmptyListMessage
      icon="check-circle"
      tone="success"
      title="Up to date"
      message="Everything you entered is on the server. Sync now to check for new assignments and plan updates."
    />
  ) : (
    <EmptyListMessage
      icon="cloud"
      title="Nothing to send"
      message="No changes are waiting on this device. Sync to get new assignments and plan updates."
    />
  );
}
