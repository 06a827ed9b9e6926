import { createApiClient } from "@/lib/api/apiClient";
import {
  deleteUserData,
  listProjects,
  listSettings,
  openUserDatabase,
  type UserDatabase,
} from "@/lib/database";

import { authorApi } from "../authorApi";
import { loadPreferences } from "../preferences";
import { countUnsyncedChanges } from "../projects/projectsSlice";
import { reloadProjects } from "../projects/projectThunks";
import { createSessionApi } from "../serverRequests";
import { SerialTaskQueue } from "../sync/SerialTaskQueue";
import { syncNow } from "../sync/syncThunks";
import { subscribeToLiveUpdates, syncAutomatically } from "../sync/syncTriggers";
import type { AppThunk } from "../types";
import { selectAccount, sessionEnded, sessionRestoreFailed, sessionStarted } from "./sessionSlice";
import {
  readStoredSession,
  removeStoredSession,
  writeStoredSession,
  type StoredSession,
} from "./storedSession";

/** A setting whose key has this prefix is work that exists only on the device. */
export const DRAFT_KEY_PREFIX = "draft:";

export interface UnsyncedData {
  changeCount: number;
  draftCount: number;
}

function openSession({ token, account }: StoredSession): AppThunk {
  return async (dispatch, _getState, services) => {
    const session = (services.session ??= {
      database: await openUserDatabase(services.adapters, account.id),
      token,
      syncTasks: new SerialTaskQueue(),
      abortController: new AbortController(),
      unsubscribeFromLiveUpdates: () => {},
    });
    session.token = token;
    await dispatch(loadPreferences());
    await dispatch(reloadProjects());
    dispatch(sessionStarted(account));
    dispatch(subscribeToLiveUpdates());
  };
}

async function readUnsyncedData(database: UserDatabase): Promise<UnsyncedData> {
  const drafts = await listSettings(database, DRAFT_KEY_PREFIX);
  const projects = await listProjects(database);
  return { changeCount: countUnsyncedChanges(projects), draftCount: Object.keys(drafts).length };
}

/** Closes database, and deletes the user's data only if all of it is known to be synced. */
async function releaseDatabase(database: UserDatabase): Promise<void> {
  const unsynced = await readUnsyncedData(database).catch(() => null);
  if (unsynced?.changeCount === 0 && unsynced.draftCount === 0) await deleteUserData(database);
  else await database.close();
}

/** Stops all network work and releases the database. */
function closeSession(): AppThunk {
  return async (dispatch, _getState, services) => {
    const session = services.getSession();
    session.unsubscribeFromLiveUpdates();
    session.abortController.abort();
    await session.syncTasks.waitUntilIdle();

    await removeStoredSession(services.adapters);
    services.session = null;
    dispatch(sessionEnded());
    dispatch(authorApi.util.resetApiState());
    // No edit can start without a session, so none can follow the count.
    await releaseDatabase(session.database);
    await services.adapters.files.clearImageCache();
  };
}

export function restoreSession(): AppThunk {
  return async (dispatch, _getState, { adapters }) => {
    const storedSession = await readStoredSession(adapters);
    if (!storedSession) {
      dispatch(sessionEnded());
      return;
    }
    try {
      await dispatch(openSession(storedSession));
      void dispatch(syncAutomatically());
    } catch (error) {
      adapters.crashReporter.reportError(error);
      dispatch(sessionRestoreFailed());
    }
  };
}

export function requestSignInCode(email: string): AppThunk {
  return async (_dispatch, _getState, { adapters }) => {
    const api = createApiClient({ ...adapters, token: null });
    await api.request((client) => client.POST("/auth/request", { body: { email } }));
  };
}

/** Also replaces an expired token, in which case the open database stays open. */
export function signIn(email: string, code: string): AppThunk {
  return async (dispatch, getState, services) => {
    const api = createApiClient({ ...services.adapters, token: null });
    const reply = await api.request((client) =>
      client.POST("/auth/verify", { body: { email, code } }),
    );
    if (services.session && selectAccount(getState())?.id !== reply.account.id) {
      await dispatch(closeSession());
    }
    await writeStoredSession(services.adapters, reply);
    await dispatch(openSession(reply));
    void dispatch(syncNow());
  };
}

export function signOut(): AppThunk {
  return async (dispatch, _getState, services) => {
    // Sign-out works offline. The server's session then ends when it expires.
    createSessionApi(services)
      .request((client) => client.POST("/auth/sign-out"))
      .catch(() => {});
    await dispatch(closeSession());
  };
}

export function countUnsyncedData(): AppThunk<Promise<UnsyncedData>> {
  return async (_dispatch, _getState, services) => readUnsyncedData(services.getSession().database);
}
