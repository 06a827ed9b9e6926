import { resumeRestoredUploads } from "@/lib/database/cancelledUploads";
import { refreshNodeProgress, refreshTreeProgress } from "@/lib/database/progress";
import { upsertNodeCopies } from "@/lib/database/repositories/nodeRepository";
import {
  deleteRelease,
  selectCursor,
  selectProject,
  updateCursor,
  updateLastSyncTime,
  upsertProjectSummaries,
} from "@/lib/database/repositories/projectRepository";
import { upsertServerResponses } from "@/lib/database/repositories/responseRepository";
import { upsertServerVersions } from "@/lib/database/repositories/templateRepository";
import { upsertUserNames } from "@/lib/database/repositories/userRepository";
import { getDeviceId } from "@/lib/database/settings";
import { listNodeIds } from "@/lib/database/syncItems";
import type { SqlConnection } from "@/lib/device/adapters";

import { findNotices } from "./projectList";
import { startRequest } from "./startRequest";
import { fetchBundle, fetchChanges, type RecordPage } from "./syncRequests";
import type { SyncContext } from "./types";

async function writeRecords(sql: SqlConnection, page: RecordPage): Promise<void> {
  const projectId = page.project.id;
  await upsertProjectSummaries(sql, [page.project]);
  await upsertServerVersions(sql, projectId, page.template_versions);
  await upsertUserNames(sql, page.users);
  await upsertNodeCopies(sql, projectId, page.nodes);
  await upsertServerResponses(sql, projectId, page.responses);
}

/**
 * Commits a page together with its cursor. Resolves to null, writing nothing, if the user removed
 * the download while the page was in flight.
 */
function commitPage(context: SyncContext, since: string | null, page: RecordPage) {
  const projectId = page.project.id;
  return context.database.transaction(async (sql) => {
    if ((await selectCursor(sql, projectId)) !== since) return null;
    const stored = await selectProject(sql, projectId);
    const wasDownloaded = stored?.download_state === "downloaded";
    const isDownloaded = wasDownloaded || !page.has_more;
    await writeRecords(sql, page);
    await updateCursor(sql, projectId, page.cursor, isDownloaded ? "downloaded" : "partial");
    if (since === null) await deleteRelease(sql, projectId);
    await resumeRestoredUploads(sql, context.database, projectId);

    const hasTreeChanges = !wasDownloaded || page.nodes.length + page.template_versions.length > 0;
    const nodeIds = hasTreeChanges ? undefined : listNodeIds(page.responses);
    if (nodeIds) {
      await refreshNodeProgress(sql, projectId, nodeIds);
    } else if (isDownloaded) {
      // A download computes progress once, with its last page.
      const changedIds = new Set(page.nodes.map((node) => node.id));
      page.responses.forEach((response) => changedIds.add(response.node_id));
      await refreshTreeProgress(sql, projectId, (node) => changedIds.has(node.id));
    }
    if (!page.has_more) {
      await updateLastSyncTime(sql, projectId, context.adapters.getCurrentTime().toISOString());
    }
    return { wasDownloaded, nodeIds, notices: stored ? findNotices(stored, page.project) : [] };
  });
}

/** Downloads the project, or continues from its cursor, until the server has no further page. */
export async function pullProject(context: SyncContext, projectId: string): Promise<void> {
  const { database, listener } = context;
  let since = await database.read((sql) => selectCursor(sql, projectId));
  let completedCount = 0;
  let totalCount = 0;
  let page = await (since === null
    ? fetchBundle(context, projectId, await getDeviceId(database))
    : fetchChanges(context, projectId, since, true));

  for (;;) {
    const { cursor } = page;
    // The server prepares the next page while the device commits this one.
    const nextPage = page.has_more
      ? startRequest(() => fetchChanges(context, projectId, cursor, false))
      : null;
    const commit = await commitPage(context, since, page);
    if (!commit) return;

    completedCount += page.nodes.length + page.responses.length;
    totalCount = Math.max(totalCount, completedCount + (page.remaining_count ?? 0));
    const phase = commit.wasDownloaded ? "pull" : "download";
    listener.onProgress?.({ phase, projectId, completedCount, totalCount });
    listener.onProjectChanged?.(projectId, commit.nodeIds);
    commit.notices.forEach((notice) => listener.onNotice?.(notice));
    if (!nextPage) return;
    since = cursor;
    page = await nextPage;
  }
}
