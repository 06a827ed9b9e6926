import type { components } from "@/lib/api/schema.generated";

import { authorApi, getProjectTags } from "../authorApi";
import { callServer } from "../serverRequests";

type Schemas = components["schemas"];
export type ReviewFilter = Schemas["ReviewFilter"];
export type ReviewPage = Schemas["ReviewPage"];
export type ReviewCounts = Schemas["ReviewCounts"];
export type ReviewGroup = Schemas["ReviewGroup"];
export type ReviewItem = Schemas["ReviewItem"];
export type ReviewReading = Schemas["ReviewReading"];
export type ReviewRevision = Schemas["ReviewRevision"];
export type ReviewedProject = Schemas["ProjectSummary"];

interface ProjectArgument {
  projectId: string;
}

interface NodeArgument extends ProjectArgument {
  nodeId: string;
}

export const {
  useGetReviewInfiniteQuery,
  useGetReadingHistoryQuery,
  useReturnProjectMutation,
  useCompleteProjectMutation,
  useReopenProjectMutation,
  useRestoreNodeMutation,
} = authorApi.injectEndpoints({
  endpoints: (build) => ({
    getReview: build.infiniteQuery<
      ReviewPage,
      ProjectArgument & { filter: ReviewFilter },
      string | null
    >({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: (lastPage) => lastPage.next_cursor,
      },
      queryFn: ({ queryArg: { projectId, filter }, pageParam: cursor }, api) =>
        callServer(
          api,
          (client) =>
            client.GET("/projects/{project_id}/review", {
              params: { path: { project_id: projectId }, query: { filter, cursor } },
            }),
          cursor === null ? { projectId } : {},
        ),
      providesTags: getProjectTags,
    }),

    getReadingHistory: build.query<Schemas["ReviewHistory"], NodeArgument & { stepKey: string }>({
      queryFn: ({ projectId, nodeId, stepKey }, api) =>
        callServer(api, (client) =>
          client.GET("/projects/{project_id}/nodes/{node_id}/steps/{step_key}/history", {
            params: { path: { project_id: projectId, node_id: nodeId, step_key: stepKey } },
          }),
        ),
      providesTags: getProjectTags,
    }),

    returnProject: build.mutation<ReviewedProject, ProjectArgument & { comment: string }>({
      queryFn: ({ projectId, comment }, api) =>
        callServer(
          api,
          (client) =>
            client.POST("/projects/{project_id}/return", {
              params: { path: { project_id: projectId } },
              body: { comment },
            }),
          { projectId, pullAfter: true },
        ),
      invalidatesTags: getProjectTags,
    }),

    completeProject: build.mutation<ReviewedProject, ProjectArgument & { version: number }>({
      queryFn: ({ projectId, version }, api) =>
        callServer(
          api,
          (client) =>
            client.POST("/projects/{project_id}/complete", {
              params: { path: { project_id: projectId } },
              body: { reviewed_version: version },
            }),
          { projectId, pullAfter: true },
        ),
      invalidatesTags: getProjectTags,
    }),

    reopenProject: build.mutation<ReviewedProject, ProjectArgument>({
      queryFn: ({ projectId }, api) =>
        callServer(
          api,
          (client) =>
            client.POST("/projects/{project_id}/reopen", {
              params: { path: { project_id: projectId } },
            }),
          { projectId, pullAfter: true },
        ),
      invalidatesTags: getProjectTags,
    }),

    restoreNode: build.mutation<unknown, NodeArgument>({
      queryFn: ({ projectId, nodeId }, api) =>
        callServer(
          api,
          (client) =>
            client.POST("/projects/{project_id}/nodes/{node_id}/restore", {
              params: { path: { project_id: projectId, node_id: nodeId } },
            }),
          { projectId, pullAfter: true },
        ),
      invalidatesTags: getProjectTags,
    }),
  }),
});
