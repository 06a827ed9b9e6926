// The author calls that set up data for sync. They check access, and trust their input.
import { randomUUID } from "node:crypto";

import { buildStep } from "@test/support/builders/entityBuilders";

import { createJsonResponse, type AuthenticatedRequest, type FakeRoutes } from "./fakeRoute";
import { advanceTimestamp, summariseProject, type FakeProject, type Schemas } from "./fakeState";

async function saveTemplateVersion({ state, request, user, pathIds }: AuthenticatedRequest) {
  const { name, work_type, steps } = await request.json();
  const [templateId] = pathIds;
  const earlierVersions = templateId ? state.getTemplate(user, templateId).versions : [];
  const id = templateId ?? randomUUID();
  const latest_version = {
    id: randomUUID(),
    template_id: id,
    template_name: name,
    number: earlierVersions.length + 1,
    steps: steps.map((step: object) => buildStep({ id: randomUUID(), unit: "", ...step })),
  };
  const reply = { id, name, work_type, archived: false, latest_version };
  const versions = [...earlierVersions, latest_version];
  state.templatesById.set(id, { orgId: user.org_id, reply, versions });
  state.templatesRevision += 1;
  return createJsonResponse(reply, 201);
}

function listTemplates({ state, user }: AuthenticatedRequest): Schemas["TemplateCatalogue"] {
  const templates = [...state.templatesById.values()]
    .filter((template) => template.orgId === user.org_id)
    .map((template) => template.reply);
  return { templates_revision: String(state.templatesRevision), templates };
}

async function updateProjectVersions({ state, request, user, pathIds }: AuthenticatedRequest) {
  const { reply } = state.getTemplate(user, pathIds[0]!);
  for (const projectId of (await request.json()).project_ids) {
    const project = state.getReadableProject(user, projectId);
    const changedAt = advanceTimestamp(project);
    project.versionsByTemplateId.set(reply.id, { record: reply.latest_version, changedAt });
    project.summary.version += 1;
  }
}

async function createProject({ state, request, user }: AuthenticatedRequest) {
  const project: FakeProject = {
    orgId: user.org_id,
    summary: {
      ...((await request.json()) as Schemas["NewProject"]),
      id: randomUUID(),
      status: "draft",
      version: 1,
      review_round: 0,
      return_comment: "",
      updated_at: new Date().toISOString(),
    },
    assigneeIds: new Set(),
    downloadKeys: new Set(),
    versionsByTemplateId: new Map(),
    nodesById: new Map(),
    responsesById: new Map(),
    deficiencyNumbersByResponseId: new Map(),
  };
  state.projectsById.set(project.summary.id, project);
  return createJsonResponse(summariseProject(user, project), 201);
}

async function updateProject({ state, request, user, pathIds }: AuthenticatedRequest) {
  const project = state.getReadableProject(user, pathIds[0]!);
  Object.assign(project.summary, await request.json());
  advanceTimestamp(project);
  return summariseProject(user, project);
}

function listAssignees({ state, user, pathIds }: AuthenticatedRequest) {
  return { user_ids: [...state.getReadableProject(user, pathIds[0]!).assigneeIds] };
}

async function replaceAssignees({ state, request, user, pathIds }: AuthenticatedRequest) {
  const project = state.getReadableProject(user, pathIds[0]!);
  project.assigneeIds = new Set((await request.json()).user_ids);
  if (["draft", "assigned"].includes(project.summary.status)) {
    project.summary.status = project.assigneeIds.size > 0 ? "assigned" : "draft";
  }
  advanceTimestamp(project);
  return summariseProject(user, project);
}

export const AUTHOR_ROUTES: FakeRoutes = {
  "GET /templates": { access: "author", handle: listTemplates },
  "POST /templates": { access: "author", handle: saveTemplateVersion },
  "POST /templates/:id/versions": { access: "author", handle: saveTemplateVersion },
  "POST /templates/:id/project-updates": { access: "author", handle: updateProjectVersions },
  "POST /projects": { access: "author", handle: createProject },
  "PATCH /projects/:id": { access: "author", handle: updateProject },
  "GET /projects/:id/assignments": { access: "author", handle: listAssignees },
  "PUT /projects/:id/assignments": { access: "author", handle: replaceAssignees },
};
