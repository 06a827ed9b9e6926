import type { BaseQueryApi } from "@reduxjs/toolkit/query";

import { createApiClient, type ApiCall, type ApiClient } from "@/lib/api/apiClient";
import { toFailure, type Failure } from "@/lib/api/apiError";

import type { AppServices } from "./services";
import { sessionExpired } from "./session/sessionSlice";
import { pullNow, pushProjectChanges } from "./sync/syncThunks";
import type { AppDispatch, AppThunk } from "./types";

type QueryResult<Data> = { data: Data } | { error: Failure };

interface ServerCallOptions {
  /** The project's queued items are pushed first, so that the server acts on current data. */
  projectId?: string;
  /** Brings the device database up to date before the call resolves. */
  pullAfter?: boolean;
}

export function createSessionApi(services: AppServices): ApiClient {
  return createApiClient({ ...services.adapters, token: services.getSession().token });
}

/** Runs a thunk as the queryFn of an authorApi endpoint. */
export async function callThunk<Data>(
  api: BaseQueryApi,
  thunk: AppThunk<Promise<Data>>,
  { projectId, pullAfter }: ServerCallOptions = {},
): Promise<QueryResult<Data>> {
  const dispatch: AppDispatch = api.dispatch;
  try {
    if (projectId) await dispatch(pushProjectChanges(projectId));
    const data = await dispatch(thunk);
    if (pullAfter) await dispatch(pullNow());
    return { data };
  } catch (error) {
    const failure = toFailure(error);
    if (failure.kind === "unauthorized") dispatch(sessionExpired());
    return { error: failure };
  }
}

/** Sends one request as the queryFn of an authorApi endpoint. */
export function callServer<Data>(
  api: BaseQueryApi,
  send: ApiCall<Data>,
  options?: ServerCallOptions,
): Promise<QueryResult<Data>> {
  return callThunk(
    api,
    (_dispatch, _getState, services) =>
      createSessionApi(services).request(send, services.getSession().abortController.signal),
    options,
  );
}
