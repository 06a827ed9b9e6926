import { InlineNotice, type IconName } from "@/components";
import type { Tone } from "@/constants";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import type { SyncNotice } from "@/lib/sync";
import { noticeDismissed, selectSyncNotices } from "@/store/sync/syncSlice";

interface NoticeContent {
  tone: Tone;
  icon: IconName;
  title: string;
  describe(projectName: string): string;
}

const NOTICE_CONTENTS: Record<SyncNotice["kind"], NoticeContent> = {
  assigned: {
    tone: "info",
    icon: "user-plus",
    title: "New assignment",
    describe: (name) => `${name} was assigned to you.`,
  },
  returned: {
    tone: "warning",
    icon: "corner-up-left",
    title: "Project returned",
    describe: (name) => `${name} is back with you. Open it to see what is needed.`,
  },
  removed: {
    tone: "neutral",
    icon: "user-minus",
    title: "Project removed",
    describe: (name) => `You are no longer assigned to ${name}. Your readings were synced first.`,
  },
  submit_refused: {
    tone: "danger",
    icon: "send",
    title: "Not submitted",
    describe: (name) => `${name} could not be submitted. Open it to see why.`,
  },
};

interface SyncNoticeListProps {
  /** A kind that the screen already shows in more detail. */
  omittedKind?: SyncNotice["kind"];
}

/** What recent syncs changed about the user's projects. */
export function SyncNoticeList({ omittedKind }: SyncNoticeListProps) {
  const dispatch = useAppDispatch();
  const notices = useAppSelector(selectSyncNotices).filter(({ kind }) => kind !== omittedKind);

  return notices.map(({ kind, projectId, projectName }) => {
    const { describe, ...content } = NOTICE_CONTENTS[kind];
    return (
      <InlineNotice
        key={projectId}
        {...content}
        message={describe(projectName)}
        action={{
          label: "OK",
          accessibilityLabel: `Dismiss the notice about ${projectName}`,
          onPress: () => dispatch(noticeDismissed(projectId)),
        }}
      />
    );
  });
}
