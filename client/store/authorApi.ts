import { createApi, fakeBaseQuery } from "@reduxjs/toolkit/query/react";

import type { Failure } from "@/lib/api/apiError";

/** The author-only calls that need a connection. Each feature injects its own endpoints. */
export const authorApi = createApi({
  reducerPath: "authorApi",
  // Endpoints use queryFn with callServer, which keeps the types generated from OpenAPI.
  baseQuery: fakeBaseQuery<Failure>(),
  tagTypes: ["Project", "Team", "Templates"],
  // Other authors change the same records, so a screen never opens on a cached reply alone.
  refetchOnMountOrArgChange: true,
  refetchOnReconnect: true,
  keepUnusedDataFor: 0,
  endpoints: () => ({}),
});

/** The providesTags or invalidatesTags of an endpoint whose argument names a project. */
export function getProjectTags(
  _result: unknown,
  _error: unknown,
  { projectId }: { projectId: string },
) {
  return [{ type: "Project" as const, id: projectId }];
}
