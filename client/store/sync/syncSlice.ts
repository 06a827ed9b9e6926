import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { Failure } from "@/lib/api/apiError";
import type { SyncNotice, SyncProgress } from "@/lib/sync";

import { sessionStarted } from "../session/sessionSlice";

interface DownloadAttempt {
  /** From 0 to 1. */
  progress: number;
  /** Null while the download waits or runs. */
  failure: Failure | null;
}

interface SyncState {
  isSyncing: boolean;
  progress: SyncProgress | null;
  /** Why the latest sync stopped; null if it finished. */
  failure: Failure | null;
  notices: SyncNotice[];
  downloadsByProjectId: Record<string, DownloadAttempt | undefined>;
}

const initialState: SyncState = {
  isSyncing: false,
  progress: null,
  failure: null,
  notices: [],
  downloadsByProjectId: {},
};

export const syncSlice = createSlice({
  name: "sync",
  initialState,
  reducers: {
    syncStarted(state) {
      state.isSyncing = true;
    },
    syncProgressed(state, { payload: progress }: PayloadAction<SyncProgress>) {
      if (state.isSyncing) state.progress = progress;
      const download = state.downloadsByProjectId[progress.projectId ?? ""];
      if (download && progress.phase === "download" && progress.totalCount > 0) {
        download.progress = progress.completedCount / progress.totalCount;
      }
    },
    syncFinished(state, action: PayloadAction<Failure | null>) {
      state.isSyncing = false;
      state.progress = null;
      state.failure = action.payload;
    },
    downloadStarted(state, { payload: projectId }: PayloadAction<string>) {
      state.downloadsByProjectId[projectId] = { progress: 0, failure: null };
    },
    downloadFinished(state, action: PayloadAction<{ projectId: string; failure: Failure | null }>) {
      const { projectId, failure } = action.payload;
      state.downloadsByProjectId[projectId] = failure ? { progress: 0, failure } : undefined;
    },
    /** A project shows only its latest notice. */
    noticeReceived(state, { payload: notice }: PayloadAction<SyncNotice>) {
      const otherNotices = state.notices.filter(({ projectId }) => projectId !== notice.projectId);
      state.notices = [notice, ...otherNotices];
    },
    noticeDismissed(state, { payload: projectId }: PayloadAction<string>) {
      state.notices = state.notices.filter((notice) => notice.projectId !== projectId);
    },
  },
  extraReducers(builder) {
    builder.addCase(sessionStarted, (state) => {
      state.failure = null;
    });
  },
  selectors: {
    selectSyncState: (state) => state,
    selectSyncNotices: (state) => state.notices,
    selectDownload: (state, projectId: string) => state.downloadsByProjectId[projectId],
  },
});

export const {
  syncStarted,
  syncProgressed,
  syncFinished,
  downloadStarted,
  downloadFinished,
  noticeReceived,
  noticeDismissed,
} = syncSlice.actions;
export const { selectSyncState, selectSyncNotices, selectDownload } = syncSlice.selectors;
