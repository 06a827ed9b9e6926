// The database is a FIFO queue. Each result is dispatched as soon as it arrives, so the state
// receives loads and saves in the order in which the database ran them.

import { getNodes, getProjectTree, getResponses, type UserDatabase } from "@/lib/database";

import type { AppState, AppThunk } from "../types";
import {
  nodesLoaded,
  projectLoaded,
  projectLoadFailed,
  projectOpened,
  responsesLoaded,
  responsesRetained,
} from "./actions";
import { selectOpenProjectId } from "./selectors";

/** Runs task with the database and the id of the open project. */
export function withOpenProject<Result>(
  task: (database: UserDatabase, projectId: string) => Result,
): AppThunk<Result> {
  return (_dispatch, getState, services) => {
    const projectId = selectOpenProjectId(getState());
    if (projectId === null) throw new Error("openProject.projectId is null: no project is open");
    return task(services.getSession().database, projectId);
  };
}

function loadResponses(nodeIds: string[]): AppThunk {
  return (dispatch) =>
    dispatch(
      withOpenProject(async (database, projectId) => {
        if (nodeIds.length === 0) return;
        const responses = await getResponses(database, projectId, nodeIds);
        dispatch(responsesLoaded({ projectId, responses }));
      }),
    );
}

function listRetainedNodeIds(state: AppState): string[] {
  return Object.values(state.openProject.retainedNodeIdsByHolderId).flat();
}

/** Reloads the progress and the conflict marks of nodeIds, and those responses that are retained. */
export function reloadNodes(nodeIds: readonly string[]): AppThunk {
  return (dispatch, getState) =>
    dispatch(
      withOpenProject(async (database, projectId) => {
        if (nodeIds.length === 0) return;
        dispatch(nodesLoaded({ projectId, nodes: await getNodes(database, projectId, nodeIds) }));
        const retainedIds = new Set(listRetainedNodeIds(getState()));
        await dispatch(loadResponses(nodeIds.filter((nodeId) => retainedIds.has(nodeId))));
      }),
    );
}

export function reloadOpenProject(): AppThunk {
  return (dispatch, getState, { adapters }) =>
    dispatch(
      withOpenProject(async (database, projectId) => {
        try {
          dispatch(projectLoaded({ projectId, ...(await getProjectTree(database, projectId)) }));
          await dispatch(loadResponses(listRetainedNodeIds(getState())));
        } catch (error) {
          adapters.crashReporter.reportError(error);
          dispatch(projectLoadFailed({ projectId }));
        }
      }),
    );
}

export function openProject(projectId: string): AppThunk {
  return async (dispatch, getState) => {
    if (selectOpenProjectId(getState()) === projectId) return;
    dispatch(projectOpened(projectId));
    await dispatch(reloadOpenProject());
  };
}

/** Loads the responses of nodeIds, and keeps them current until holderId retains other nodes. */
export function retainResponses(holderId: string, nodeIds: readonly string[]): AppThunk {
  return (dispatch) => {
    dispatch(responsesRetained({ holderId, nodeIds }));
    return dispatch(loadResponses([...nodeIds]));
  };
}
