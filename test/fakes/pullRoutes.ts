import { EMPTY_RESPONSE_CONTENT } from "@/domain/entities";

import type { AuthenticatedRequest, FakeRoutes } from "./fakeRoute";
import {
  canReadProject,
  formatDownloadKey,
  summariseProject,
  type Changed,
  type FakeProject,
  type FakeResponse,
  type Schemas,
} from "./fakeState";

const RESPONSE_DEFAULTS: Record<string, unknown> = {
  ...EMPTY_RESPONSE_CONTENT,
  entry_method: "typed",
  deficiency_number: null,
};

function omitDefaults(response: FakeResponse): Schemas["ResponseRecord"] {
  const fields = Object.entries(response).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(RESPONSE_DEFAULTS[name]),
  );
  return Object.fromEntries(fields) as Schemas["ResponseRecord"];
}

function listChanges<Record>(records: Map<string, Changed<Record>>, since: string, until: string) {
  return [...records.values()]
    .filter(({ changedAt }) => since < changedAt && changedAt <= until)
    .sort((left, right) => left.changedAt.localeCompare(right.changedAt))
    .map(({ record }) => record);
}

function buildPage(
  { state, user }: AuthenticatedRequest,
  project: FakeProject,
  since: string,
  countsRemaining: boolean,
): Schemas["RecordPage"] {
  const { updated_at } = project.summary;
  const timestamps = [...project.nodesById.values(), ...project.responsesById.values()]
    .map(({ changedAt }) => changedAt)
    .filter((changedAt) => changedAt > since)
    .sort();
  const remainingCount = Math.max(timestamps.length - state.pageRecordCount, 0);
  const cursor = remainingCount > 0 ? timestamps[state.pageRecordCount - 1]! : updated_at;
  const responses = listChanges(project.responsesById, since, cursor);
  return {
    project: summariseProject(user, project),
    template_versions: listChanges(project.versionsByTemplateId, since, updated_at),
    users: state.listUserNames(responses),
    nodes: listChanges(project.nodesById, since, cursor),
    responses: responses.map(omitDefaults),
    cursor,
    has_more: remainingCount > 0,
    remaining_count: countsRemaining ? remainingCount : null,
  };
}

function listProjects({ state, user }: AuthenticatedRequest): Schemas["ProjectList"] {
  return {
    account: user,
    renewed_token: null,
    templates_revision: user.role === "author" ? String(state.templatesRevision) : null,
    projects: [...state.projectsById.values()]
      .filter((project) => canReadProject(user, project))
      .map((project) => summariseProject(user, project)),
  };
}

function getBundle(request: AuthenticatedRequest) {
  const { state, user, pathIds, query } = request;
  const project = state.getReadableProject(user, pathIds[0]!);
  project.downloadKeys.add(formatDownloadKey(user, query.get("device_id")!));
  return buildPage(request, project, "", true);
}

function pullChanges(request: AuthenticatedRequest) {
  const { state, user, query } = request;
  const project = state.getReadableProject(user, query.get("project_id")!);
  return buildPage(request, project, query.get("since")!, query.get("count_remaining") === "true");
}

function releaseDownload({ state, user, pathIds: [projectId, deviceId] }: AuthenticatedRequest) {
  const project = state.getOrganisationProject(user, projectId!);
  project.downloadKeys.delete(formatDownloadKey(user, deviceId!));
}

export const PULL_ROUTES: FakeRoutes = {
  "GET /projects": { access: "user", handle: listProjects },
  "GET /projects/:id/bundle": { access: "user", handle: getBundle },
  "GET /sync/pull": { access: "user", handle: pullChanges },
  "DELETE /projects/:id/downloads/:id": { access: "user", handle: releaseDownload },
};
