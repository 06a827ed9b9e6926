import type { Account } from "@/domain/entities";
import type { components } from "@/lib/api/schema.generated";

export type Schemas = components["schemas"];

export interface Changed<Record> {
  record: Record;
  changedAt: string;
}

export type FakeResponse = Required<Schemas["ResponseRecord"]>;

export interface FakeProject {
  orgId: string;
  summary: Omit<Schemas["ProjectSummary"], "is_assigned">;
  assigneeIds: Set<string>;
  /** Each entry is formatDownloadKey of a user and a device. */
  downloadKeys: Set<string>;
  versionsByTemplateId: Map<string, Changed<Schemas["TemplateVersionReply"]>>;
  nodesById: Map<string, Changed<Schemas["NodeRecord"]>>;
  responsesById: Map<string, Changed<FakeResponse>>;
  deficiencyNumbersByResponseId: Map<string, number>;
}

interface FakeTemplate {
  orgId: string;
  reply: Schemas["TemplateReply"];
  versions: Schemas["TemplateVersionReply"][];
}

interface FakePhoto {
  projectId: string;
  content: ArrayBuffer | null;
}

export class FakeApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: Schemas["ErrorCode"],
    readonly details: Record<string, unknown> = {},
  ) {
    super(code);
  }

  describe(): Schemas["ErrorDescription"] {
    return { code: this.code, message: this.message, details: this.details };
  }
}

export function formatDownloadKey(user: Account, deviceId: string): string {
  return `${user.id}/${deviceId}`;
}

export function canReadProject(user: Account, project: FakeProject): boolean {
  const isMember = user.role === "author" || project.assigneeIds.has(user.id);
  return project.orgId === user.org_id && isMember;
}

export function requireWriteAccess(user: Account, project: FakeProject, deviceId: string): void {
  const hasDownload = project.downloadKeys.has(formatDownloadKey(user, deviceId));
  if (!canReadProject(user, project) && !hasDownload) throw new FakeApiError(403, "forbidden");
}

/** Returns a timestamp later than every other of the project, and makes it updated_at. */
export function advanceTimestamp({ summary }: FakeProject): string {
  summary.updated_at = new Date(Date.parse(summary.updated_at) + 1).toISOString();
  return summary.updated_at;
}

export function summariseProject(user: Account, project: FakeProject): Schemas["ProjectSummary"] {
  return { ...project.summary, is_assigned: project.assigneeIds.has(user.id) };
}

export class FakeState {
  readonly usersById = new Map<string, Account>();
  readonly userIdsByToken = new Map<string, string>();
  readonly signInCodesByEmail = new Map<string, string>();
  readonly templatesById = new Map<string, FakeTemplate>();
  readonly projectsById = new Map<string, FakeProject>();
  readonly photosById = new Map<string, FakePhoto>();
  /** Keyed by user id and item id. */
  readonly receipts = new Map<string, Schemas["AcceptedResult"]>();
  templatesRevision = 0;
  pageRecordCount = 10_000;
  /** Written, as another device would, just before the next response item is applied. */
  forcedConflict: { user: Account; content: Partial<FakeResponse> } | null = null;

  getOrganisationProject(user: Account, projectId: string): FakeProject {
    const project = this.projectsById.get(projectId);
    if (project?.orgId !== user.org_id) throw new FakeApiError(404, "not_found");
    return project;
  }

  getReadableProject(user: Account, projectId: string): FakeProject {
    const project = this.getOrganisationProject(user, projectId);
    if (!canReadProject(user, project)) throw new FakeApiError(403, "forbidden");
    return project;
  }

  getTemplate(user: Account, templateId: string): FakeTemplate {
    const template = this.templatesById.get(templateId);
    if (template?.orgId !== user.org_id) throw new FakeApiError(404, "not_found");
    return template;
  }

  listUserNames(responses: readonly { entered_by: string }[]): Schemas["UserName"][] {
    const userIds = new Set(responses.map((response) => response.entered_by));
    return [...userIds].map((id) => ({ id, display_name: this.usersById.get(id)!.display_name }));
  }
}
