import type { components } from "@/lib/api/schema.generated";

import { authorApi, getProjectTags } from "../authorApi";
import { callServer } from "../serverRequests";

type ProjectSummary = components["schemas"]["ProjectSummary"];
type NewProject = components["schemas"]["NewProject"];
type ProjectPatch = components["schemas"]["ProjectPatch"];
type AssigneeList = components["schemas"]["AssigneeList"];

export const {
  useCreateProjectMutation,
  useUpdateProjectMutation,
  useListAssigneesQuery,
  useReplaceAssigneesMutation,
} = authorApi.injectEndpoints({
  endpoints: (build) => ({
    createProject: build.mutation<ProjectSummary, NewProject>({
      queryFn: (body, api) =>
        callServer(api, (client) => client.POST("/projects", { body }), { pullAfter: true }),
    }),
    updateProject: build.mutation<ProjectSummary, { projectId: string; body: ProjectPatch }>({
      queryFn: ({ projectId, body }, api) =>
        callServer(
          api,
          (client) =>
            client.PATCH("/projects/{project_id}", {
              params: { path: { project_id: projectId } },
              body,
            }),
          { projectId, pullAfter: true },
        ),
      invalidatesTags: getProjectTags,
    }),
    listAssignees: build.query<AssigneeList, string>({
      queryFn: (projectId, api) =>
        callServer(api, (client) =>
          client.GET("/projects/{project_id}/assignments", {
            params: { path: { project_id: projectId } },
          }),
        ),
      providesTags: (_result, _error, projectId) => [{ type: "Project", id: projectId }],
    }),
    replaceAssignees: build.mutation<ProjectSummary, { projectId: string; body: AssigneeList }>({
      queryFn: ({ projectId, body }, api) =>
        callServer(
          api,
          (client) =>
            client.PUT("/projects/{project_id}/assignments", {
              params: { path: { project_id: projectId } },
              body,
            }),
          { projectId, pullAfter: true },
        ),
      invalidatesTags: getProjectTags,
    }),
  }),
});
