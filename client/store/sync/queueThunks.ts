import {
  discardSyncItem,
  getSyncQueue,
  listDependants,
  resolveConflict,
  retrySyncItems,
  type ConflictPick,
  type DescribedSyncItem,
  type ProjectSyncQueue,
  type SyncItem,
} from "@/lib/database";

import { refreshProject } from "../projects/projectThunks";
import type { AppThunk } from "../types";
import { syncNow } from "./syncThunks";
import { syncAutomatically } from "./syncTriggers";

export const loadSyncQueue: AppThunk<Promise<ProjectSyncQueue[]>> = async (
  _dispatch,
  _getState,
  services,
) => getSyncQueue(services.getSession().database);

export function loadDependants(item: SyncItem): AppThunk<Promise<DescribedSyncItem[]>> {
  return async (_dispatch, _getState, services) =>
    listDependants(services.getSession().database, item);
}

export function pickConflict(pick: ConflictPick): AppThunk {
  return async (dispatch, _getState, services) => {
    await resolveConflict(services.getSession().database, pick);
    await dispatch(refreshProject(pick.conflict.item.project_id));
    void dispatch(syncAutomatically());
  };
}

/** Retry is an explicit request, so it syncs even when automatic sync is off. */
export function retryFailedItems(projectId: string, itemIds: string[]): AppThunk {
  return async (dispatch, _getState, services) => {
    await retrySyncItems(services.getSession().database, itemIds);
    await dispatch(refreshProject(projectId));
    void dispatch(syncNow());
  };
}

export function discardFailedItem(item: SyncItem): AppThunk {
  return async (dispatch, _getState, services) => {
    await discardSyncItem(services.getSession().database, item);
    await dispatch(refreshProject(item.project_id));
  };
}
