import type { components } from "@/lib/api/schema.generated";
import type { CatalogueTemplate } from "@/lib/database";

import { authorApi } from "../authorApi";
import { callServer } from "../serverRequests";

type Schemas = components["schemas"];
export type OutdatedProject = Schemas["OutdatedProject"];
export type ProjectTemplate = Schemas["ProjectTemplateReply"];
export type StarterTemplate = Schemas["StarterTemplateReply"];
export type TemplateAction = "duplicate" | "archive" | "restore";

interface TemplateRequest<Body> {
  templateId: string;
  body: Body;
}

// Screens list templates from the device's catalogue, which a pull refreshes.
const REFRESH_CATALOGUE = { pullAfter: true };

function getTemplateParams(templateId: string) {
  return { path: { template_id: templateId } };
}

export const {
  useCreateTemplateMutation,
  useSaveTemplateVersionMutation,
  useApplyTemplateActionMutation,
  useListStarterTemplatesQuery,
  useAddStarterTemplatesMutation,
  useLazyListOutdatedProjectsQuery,
  useListProjectTemplatesQuery,
  useUpdateProjectVersionsMutation,
} = authorApi.injectEndpoints({
  endpoints: (build) => ({
    createTemplate: build.mutation<CatalogueTemplate, Schemas["TemplateDefinition"]>({
      queryFn: (body, api) =>
        callServer(api, (client) => client.POST("/templates", { body }), REFRESH_CATALOGUE),
    }),
    saveTemplateVersion: build.mutation<
      CatalogueTemplate,
      TemplateRequest<Schemas["TemplateVersionRequest"]>
    >({
      queryFn: ({ templateId, body }, api) =>
        callServer(
          api,
          (client) =>
            client.POST("/templates/{template_id}/versions", {
              params: getTemplateParams(templateId),
              body,
            }),
          REFRESH_CATALOGUE,
        ),
    }),
    applyTemplateAction: build.mutation<
      CatalogueTemplate,
      { templateId: string; action: TemplateAction }
    >({
      queryFn: ({ templateId, action }, api) =>
        callServer(
          api,
          (client) =>
            client.POST(`/templates/{template_id}/${action}`, {
              params: getTemplateParams(templateId),
            }),
          REFRESH_CATALOGUE,
        ),
    }),
    listStarterTemplates: build.query<Schemas["StarterTemplateList"], void>({
      queryFn: (_argument, api) => callServer(api, (client) => client.GET("/starter-templates")),
    }),
    addStarterTemplates: build.mutation<Schemas["TemplateList"], string[]>({
      queryFn: (slugs, api) =>
        callServer(
          api,
          (client) => client.POST("/starter-templates", { body: { slugs } }),
          REFRESH_CATALOGUE,
        ),
    }),
    listOutdatedProjects: build.query<Schemas["OutdatedProjectList"], string>({
      queryFn: (templateId, api) =>
        callServer(api, (client) =>
          client.GET("/templates/{template_id}/outdated-projects", {
            params: getTemplateParams(templateId),
          }),
        ),
    }),
    listProjectTemplates: build.query<Schemas["ProjectTemplateList"], string>({
      queryFn: (projectId, api) =>
        callServer(
          api,
          (client) =>
            client.GET("/projects/{project_id}/templates", {
              params: { path: { project_id: projectId } },
            }),
          { projectId },
        ),
      providesTags: ["Templates"],
    }),
    updateProjectVersions: build.mutation<
      unknown,
      TemplateRequest<Schemas["ProjectUpdateRequest"]>
    >({
      queryFn: ({ templateId, body }, api) =>
        callServer(
          api,
          (client) =>
            client.POST("/templates/{template_id}/project-updates", {
              params: getTemplateParams(templateId),
              body,
            }),
          { pullAfter: true },
        ),
      invalidatesTags: ["Templates"],
    }),
  }),
});
