import { ConnectivityNotice, InlineNotice, NoticeStack } from "@/components";
import { useAppSelector } from "@/hooks/useAppStore";
import { describeError } from "@/lib/api/errorMessages";
import { LowStorageNotice } from "@/screens/shared/sync/LowStorageNotice";
import { SessionExpiredNotice } from "@/screens/shared/sync/SessionExpiredNotice";
import { SyncNoticeList } from "@/screens/shared/sync/SyncNoticeList";
import { selectIsOnline } from "@/store/device";
import { selectSyncState } from "@/store/sync/syncSlice";

export function SyncNotices() {
  const isOnline = useAppSelector(selectIsOnline);
  const failure = useAppSelector((state) => {
    const { isSyncing, failure } = selectSyncState(state);
    return isSyncing ? null : failure;
  });
  // These two failures have a notice of their own.
  const isExplained =
    failure?.kind === "unauthorized" || (failure?.kind === "offline" && !isOnline);

  return (
    <NoticeStack>
      <SessionExpiredNotice />
      <ConnectivityNotice
        isOnline={isOnline}
        message="Your work is saved on this device. Sync when you have a signal."
      />
      {failure && !isExplained && (
        <InlineNotice
          tone="danger"
          title="Sync didn’t finish"
          message={`${describeError(failure)} Nothing is lost.`}
        />
      )}
      <LowStorageNotice />
      <SyncNoticeList omittedKind="submit_refused" />
    </NoticeStack>
  );
}
