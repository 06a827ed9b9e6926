import {
  applyPlanUpdates,
  cancelSubmit,
  dismissSubmitRefusal,
  listPlanUpdates,
  queueSubmit,
  type PlanUpdate,
  type UserDatabase,
} from "@/lib/database";

import { selectIsOnline } from "../device";
import { syncNow } from "../sync/syncThunks";
import type { AppThunk } from "../types";
import { refreshProject } from "./projectThunks";

function writeProject(
  projectId: string,
  write: (database: UserDatabase, projectId: string) => Promise<unknown>,
): AppThunk {
  return async (dispatch, _getState, services) => {
    await write(services.getSession().database, projectId);
    await dispatch(refreshProject(projectId));
  };
}

/** Resolves once the Submit is queued. It is sent at once if the device is online. */
export function submitProject(projectId: string): AppThunk {
  return async (dispatch, getState) => {
    await dispatch(writeProject(projectId, queueSubmit));
    if (selectIsOnline(getState())) void dispatch(syncNow());
  };
}

export function cancelQueuedSubmit(projectId: string): AppThunk {
  return writeProject(projectId, cancelSubmit);
}

export function clearSubmitRefusal(projectId: string): AppThunk {
  return writeProject(projectId, dismissSubmitRefusal);
}

export function loadPlanUpdates(projectId: string): AppThunk<Promise<PlanUpdate[]>> {
  return (_dispatch, _getState, services) =>
    listPlanUpdates(services.getSession().database, projectId);
}

export function confirmPlanUpdates(projectId: string, updates: PlanUpdate[]): AppThunk {
  const versionIds = updates.map((update) => update.next.id);
  return writeProject(projectId, (database) => applyPlanUpdates(database, projectId, versionIds));
}
