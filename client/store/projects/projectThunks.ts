import { getLastSyncTime, listProjects, removeProjectDownload } from "@/lib/database";

import { refreshFreeStorage } from "../device";
import { reloadNodes, reloadOpenProject } from "../openProject/loadThunks";
import { selectOpenProjectId } from "../openProject/selectors";
import type { AppThunk } from "../types";
import { projectsLoaded } from "./projectsSlice";

export function reloadProjects(): AppThunk {
  return async (dispatch, _getState, services) => {
    const { database } = services.getSession();
    const lastSyncedAt = await getLastSyncTime(database);
    dispatch(projectsLoaded({ lastSyncedAt, list: await listProjects(database) }));
  };
}

/**
 * Brings the state up to date after the database changed a project. Pass nodeIds if only their
 * responses changed: the tree then stays as it is, and so do the screens that derive from it.
 */
export function refreshProject(projectId: string, nodeIds?: readonly string[]): AppThunk {
  return async (dispatch, getState) => {
    if (selectOpenProjectId(getState()) === projectId) {
      await dispatch(nodeIds ? reloadNodes(nodeIds) : reloadOpenProject());
    }
    await dispatch(reloadProjects());
  };
}

export function removeDownload(projectId: string): AppThunk {
  return async (dispatch, _getState, services) => {
    await removeProjectDownload(services.getSession().database, projectId);
    await dispatch(refreshProject(projectId));
    await dispatch(refreshFreeStorage());
  };
}
