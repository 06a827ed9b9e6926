import { shallowEqual } from "react-redux";

import type { SyncContext } from "@/lib/sync";

import { authorApi } from "../authorApi";
import { refreshProject } from "../projects/projectThunks";
import { accountChanged, selectAccount } from "../session/sessionSlice";
import { writeStoredSession } from "../session/storedSession";
import type { AppThunk } from "../types";
import { noticeReceived, syncProgressed } from "./syncSlice";

export function invalidateProjectQueries(projectId: string): AppThunk<void> {
  return (dispatch) => {
    dispatch(authorApi.util.invalidateTags([{ type: "Project", id: projectId }]));
  };
}

/** Binds the sync code to the current user, and its events to the store. */
export function createSyncContext(): AppThunk<SyncContext> {
  return (dispatch, getState, services) => {
    const { adapters } = services;
    const session = services.getSession();

    async function persistSession(): Promise<void> {
      const account = selectAccount(getState());
      if (account) await writeStoredSession(adapters, { token: session.token, account });
    }

    return {
      adapters,
      database: session.database,
      token: session.token,
      signal: session.abortController.signal,
      listener: {
        onProgress: (progress) => dispatch(syncProgressed(progress)),
        onNotice: (notice) => dispatch(noticeReceived(notice)),
        onProjectChanged(projectId, nodeIds) {
          dispatch(refreshProject(projectId, nodeIds)).catch(adapters.crashReporter.reportError);
        },
        onAccount(account) {
          if (shallowEqual(account, selectAccount(getState()))) return;
          dispatch(accountChanged(account));
          void persistSession();
        },
        onTokenRenewed(token) {
          session.token = token;
          return persistSession();
        },
      },
    };
  };
}
