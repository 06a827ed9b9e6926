import {
  selectOutdatedProjectIds,
  updateLastSyncTime,
} from "@/lib/database/repositories/projectRepository";
import { upsertSetting } from "@/lib/database/repositories/settingsRepository";
import { getDeviceId, LAST_SYNC_TIME_KEY } from "@/lib/database/settings";

import { isAccessRefusal, refreshCatalogue, saveProjectList, sendReleases } from "./projectList";
import { pullProject } from "./pullProject";
import { pushPhotos } from "./pushPhotos";
import { pushRecords } from "./pushRecords";
import { createPushRun } from "./pushRun";
import { pushSubmits } from "./pushSubmits";
import { fetchProjectList } from "./syncRequests";
import type { SyncContext, SyncOutcome } from "./types";

/** Pushes the queue of projectId, or of every project if it is null. */
export async function pushProject(
  context: SyncContext,
  projectId: string | null,
): Promise<SyncOutcome> {
  const run = createPushRun(context, await getDeviceId(context.database), projectId);
  await pushRecords(run);
  await pushPhotos(run);
  await pushSubmits(run);
  return run.outcome;
}

/** Brings the project list, each download and the template catalogue up to date. */
export async function pullChanges(context: SyncContext): Promise<void> {
  const { database, listener } = context;
  const list = await fetchProjectList(context);
  listener.onAccount?.(list.account);
  if (list.renewed_token) await listener.onTokenRenewed?.(list.renewed_token);
  await saveProjectList(context, list.projects);

  for (const projectId of await database.read(selectOutdatedProjectIds)) {
    try {
      await pullProject(context, projectId);
    } catch (error) {
      // Access was lost after the list was read. The next list removes the project.
      if (!isAccessRefusal(error)) throw error;
    }
  }
  await refreshCatalogue(context, list.templates_revision);
  await sendReleases(context);
}

/** The caller runs one sync, pull or download at a time. What was committed before a failure stays. */
export async function runSync(context: SyncContext): Promise<SyncOutcome> {
  const outcome = await pushProject(context, null);
  await pullChanges(context);
  const time = context.adapters.getCurrentTime().toISOString();
  await context.database.transaction(async (sql) => {
    await upsertSetting(sql, LAST_SYNC_TIME_KEY, time);
    await updateLastSyncTime(sql, null, time);
  });
  return outcome;
}
