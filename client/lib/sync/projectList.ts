import { ApiError } from "@/lib/api/apiError";
import { EditRefusedError } from "@/lib/database/editRefusedError";
import { removeProjectDownload } from "@/lib/database/projectStorage";
import {
  deleteInaccessibleEmptyProjects,
  deleteRelease,
  markProjectsInaccessible,
  selectProjects,
  selectReleasedProjectIds,
  upsertProjectSummaries,
} from "@/lib/database/repositories/projectRepository";
import { selectSetting, upsertSetting } from "@/lib/database/repositories/settingsRepository";
import { replaceCatalogue } from "@/lib/database/repositories/templateRepository";
import { getDeviceId, getSetting } from "@/lib/database/settings";
import type { DeviceProject, ProjectSummary } from "@/lib/database/types";
import type { SqlConnection } from "@/lib/device/adapters";

import { fetchCatalogue, sendRelease } from "./syncRequests";
import type { SyncContext, SyncNotice } from "./types";

const HAS_PROJECT_LIST_KEY = "sync.hasProjectList";
const TEMPLATES_REVISION_KEY = "sync.templatesRevision";

export function findNotices(stored: DeviceProject | null, next: ProjectSummary): SyncNotice[] {
  const project = { projectId: next.id, projectName: next.name };
  if (!next.is_assigned) return [];
  if (!stored?.is_assigned || !stored.is_accessible) return [{ kind: "assigned", ...project }];
  const isReturned = next.review_round > stored.review_round && next.status === "in_progress";
  return isReturned ? [{ kind: "returned", ...project }] : [];
}

async function writeProjectList(sql: SqlConnection, summaries: readonly ProjectSummary[]) {
  const storedById = new Map((await selectProjects(sql)).map((project) => [project.id, project]));
  const listedIds = new Set(summaries.map((summary) => summary.id));
  const unlistedProjects = [...storedById.values()].filter(({ id }) => !listedIds.has(id));
  const changedSummaries = summaries.filter((summary) => {
    const stored = storedById.get(summary.id);
    const fields = Object.keys(summary) as (keyof ProjectSummary)[];
    return !stored?.is_accessible || fields.some((field) => stored[field] !== summary[field]);
  });
  await upsertProjectSummaries(sql, changedSummaries);
  const unlistedIds = unlistedProjects.map(({ id }) => id);
  await markProjectsInaccessible(sql, unlistedIds);
  await deleteInaccessibleEmptyProjects(sql);

  // Every project is new in the first list, which is no news to the user.
  const isFirstList = (await selectSetting(sql, HAS_PROJECT_LIST_KEY)) === null;
  if (isFirstList) await upsertSetting(sql, HAS_PROJECT_LIST_KEY, true);
  const notices = (isFirstList ? [] : changedSummaries).flatMap((summary) =>
    findNotices(storedById.get(summary.id) ?? null, summary),
  );
  const changedIds = changedSummaries
    .map(({ id }) => id)
    .filter((id) => storedById.get(id)?.download_state === "downloaded");
  return { notices, changedIds, unlistedProjects };
}

async function removeUnlistedProject({ database, listener }: SyncContext, project: DeviceProject) {
  try {
    if (project.download_state !== "not_downloaded") {
      await removeProjectDownload(database, project.id);
    }
  } catch (error) {
    if (error instanceof EditRefusedError && error.code === "unsynced_changes") return;
    throw error;
  }
  listener.onProjectChanged?.(project.id);
  listener.onNotice?.({ kind: "removed", projectId: project.id, projectName: project.name });
}

/** Stores the list, and removes each project that is not on it and has nothing unsynced. */
export async function saveProjectList(context: SyncContext, summaries: readonly ProjectSummary[]) {
  const { database, listener } = context;
  const { notices, changedIds, unlistedProjects } = await database.transaction((sql) =>
    writeProjectList(sql, summaries),
  );
  changedIds.forEach((projectId) => listener.onProjectChanged?.(projectId, []));
  notices.forEach((notice) => listener.onNotice?.(notice));
  for (const project of unlistedProjects) await removeUnlistedProject(context, project);
}

/** templatesRevision is null for a technician, whose catalogue is empty. */
export async function refreshCatalogue(context: SyncContext, templatesRevision: string | null) {
  const { database } = context;
  if ((await getSetting<string>(database, TEMPLATES_REVISION_KEY)) === templatesRevision) return;
  const catalogue = templatesRevision === null ? null : await fetchCatalogue(context);
  await database.transaction(async (sql) => {
    await replaceCatalogue(sql, catalogue?.templates ?? []);
    await upsertSetting(sql, TEMPLATES_REVISION_KEY, catalogue?.templates_revision ?? null);
  });
}

export function isAccessRefusal(error: unknown): boolean {
  return (
    error instanceof ApiError && error.kind === "refused" && [403, 404].includes(error.status ?? 0)
  );
}

/** Tells the server which downloads this device has removed. */
export async function sendReleases(context: SyncContext): Promise<void> {
  const { database } = context;
  for (const projectId of await database.read(selectReleasedProjectIds)) {
    try {
      await sendRelease(context, projectId, await getDeviceId(database));
    } catch (error) {
      if (!isAccessRefusal(error)) throw error;
    }
    await database.transaction((sql) => deleteRelease(sql, projectId));
  }
}
