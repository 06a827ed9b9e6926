import { requireDownloadedProject, updateSubmitRefusal } from "./repositories/projectRepository";
import {
  deleteSyncItems,
  selectSyncItems,
  upsertSyncItems,
} from "./repositories/syncItemRepository";
import { selectPinnedVersions } from "./repositories/templateRepository";
import { createSyncItemFields } from "./syncItems";
import type { UserDatabase } from "./userDatabase";

export function queueSubmit(database: UserDatabase, projectId: string): Promise<void> {
  return database.transaction(async (sql) => {
    const project = await requireDownloadedProject(sql, projectId);
    if (project.is_submit_queued) return;
    const versions = Object.values(await selectPinnedVersions(sql, projectId));
    const payload = {
      review_round: project.review_round,
      template_version_ids: versions.map((version) => version.id),
    };
    const fields = createSyncItemFields(database, projectId);
    await upsertSyncItems(sql, [
      { ...fields, entity: "submit", node_id: null, step_key: null, payload },
    ]);
    await updateSubmitRefusal(sql, projectId, null);
  });
}

/**
 * Also cancels a Submit that was sent without a reply, or an offline user could never resume. If
 * the server did receive it, the next sync shows the project as submitted and loses no response.
 */
export function cancelSubmit(database: UserDatabase, projectId: string): Promise<void> {
  return database.transaction(async (sql) => {
    await deleteSyncItems(sql, await selectSyncItems(sql, "submit", projectId));
  });
}

export function dismissSubmitRefusal(database: UserDatabase, projectId: string): Promise<void> {
  return database.transaction((sql) => updateSubmitRefusal(sql, projectId, null));
}
