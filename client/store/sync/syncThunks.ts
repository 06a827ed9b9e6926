import { toFailure, type Failure } from "@/lib/api/apiError";
import {
  downloadProject,
  getPhotoUri,
  pullChanges,
  pushProject,
  runSync,
  type SyncContext,
} from "@/lib/sync";

import { refreshFreeStorage } from "../device";
import { selectProject } from "../projects/projectsSlice";
import { reloadProjects } from "../projects/projectThunks";
import { sessionExpired, tokenAccepted } from "../session/sessionSlice";
import type { AppThunk } from "../types";
import { createSyncContext } from "./syncContext";
import { downloadFinished, downloadStarted, syncFinished, syncStarted } from "./syncSlice";

/** Runs task after the user's earlier sync tasks, so that only one of them runs at a time. */
function enqueueSyncTask(key: string, task: (context: SyncContext) => Promise<void>): AppThunk {
  return (dispatch, _getState, services) => {
    const { syncTasks, abortController } = services.getSession();
    return syncTasks.enqueue(key, async () => {
      if (abortController.signal.aborted) return;
      await task(dispatch(createSyncContext()));
    });
  };
}

/** Resolves to the reason why operation stopped, or null. Its commits are shown either way. */
function settleOperation(operation: Promise<unknown>): AppThunk<Promise<Failure | null>> {
  return async (dispatch, _getState, { adapters }) => {
    try {
      await operation.finally(() => dispatch(reloadProjects()));
      dispatch(tokenAccepted());
      return null;
    } catch (error) {
      const failure = toFailure(error);
      if (failure.kind === "unauthorized") dispatch(sessionExpired());
      if (failure.kind === "local") adapters.crashReporter.reportError(error);
      return failure;
    }
  };
}

export function syncNow(): AppThunk {
  return (dispatch, _getState, { adapters: { crashReporter } }) =>
    dispatch(
      enqueueSyncTask("sync", async (context) => {
        dispatch(syncStarted());
        const sync = runSync(context).then((outcome) =>
          crashReporter.addSyncBreadcrumb("finished", { ...outcome }),
        );
        const failure = await dispatch(settleOperation(sync));
        if (failure) crashReporter.addSyncBreadcrumb(failure.kind, {});
        dispatch(syncFinished(failure));
      }),
    );
}

/** A background refresh: if it fails, the next sync delivers the same changes. */
export function pullNow(): AppThunk {
  return (dispatch) =>
    dispatch(
      enqueueSyncTask("pull", async (context) => {
        await dispatch(settleOperation(pullChanges(context)));
      }),
    );
}

export function startDownload(projectId: string): AppThunk {
  return async (dispatch) => {
    dispatch(downloadStarted(projectId));
    await dispatch(
      enqueueSyncTask(`download:${projectId}`, async (context) => {
        const failure = await dispatch(settleOperation(downloadProject(context, projectId)));
        dispatch(downloadFinished({ projectId, failure }));
      }),
    );
    await dispatch(refreshFreeStorage());
  };
}

/** Rejects if the server cannot be reached. */
export function pushProjectChanges(projectId: string): AppThunk {
  return async (dispatch, getState) => {
    if (!selectProject(getState(), projectId)?.unsynced_count) return;
    await dispatch(
      enqueueSyncTask(`push:${projectId}`, async (context) => {
        await pushProject(context, projectId).finally(() => dispatch(reloadProjects()));
      }),
    );
  };
}

export function loadPhotoUri(photo: Parameters<typeof getPhotoUri>[1]): AppThunk<Promise<string>> {
  return async (dispatch) => getPhotoUri(dispatch(createSyncContext()), photo);
}
