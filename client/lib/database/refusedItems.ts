import type { SqlConnection } from "@/lib/device/adapters";

import { resumeRestoredUploads } from "./cancelledUploads";
import { readResponses } from "./displayedResponses";
import { removePhotoFiles } from "./photoEdits";
import { refreshTreeProgress } from "./progress";
import {
  deleteSyncItems,
  selectSyncItems,
  selectSyncItemsById,
  upsertSyncItems,
} from "./repositories/syncItemRepository";
import { deleteUnusedLocalPins } from "./repositories/templateRepository";
import { buildResponseItem } from "./responseEdits";
import { formatResponseKey, indexByResponseKey } from "./syncItems";
import { readDependants } from "./syncQueue";
import type { PhotoSyncItem, SyncItem } from "./types";
import type { UserDatabase } from "./userDatabase";

/** Gives each failed item among itemIds a new series of attempts. */
export function retrySyncItems(database: UserDatabase, itemIds: readonly string[]): Promise<void> {
  return database.transaction(async (sql) => {
    const retriedItems = (await selectSyncItemsById(sql, itemIds))
      .filter((item) => item.state === "failed")
      .map((item): SyncItem => ({ ...item, state: "pending", attempts: 0 }));
    await upsertSyncItems(sql, retriedItems);
  });
}

/** Queues an edit that removes the photo's id from its response, if the response still has it. */
async function detachPhoto(sql: SqlConnection, database: UserDatabase, item: PhotoSyncItem) {
  const { project_id, node_id, step_key } = item;
  const response = (await readResponses(sql, project_id, [node_id]))[node_id]?.[step_key];
  if (!response?.photo_ids.includes(item.payload.photo_id)) return;

  const { sync_state, deficiency_number, ...fields } = response;
  const payload = {
    ...fields,
    photo_ids: fields.photo_ids.filter((id) => id !== item.payload.photo_id),
    entered_by: database.userId,
    entered_at: database.adapters.getCurrentTime().toISOString(),
  };
  const queued = indexByResponseKey(await selectSyncItems(sql, "response", project_id, [node_id]));
  const queuedItem = queued.get(formatResponseKey(item));
  await upsertSyncItems(sql, [buildResponseItem(database, project_id, payload, queuedItem)]);
}

/** Discards a failed item and its dependants. Does nothing if the item is no longer failed. */
export async function discardSyncItem(database: UserDatabase, failedItem: SyncItem): Promise<void> {
  const projectId = failedItem.project_id;
  const discardedPhotoIds = await database.transaction(async (sql) => {
    const [item] = await selectSyncItemsById(sql, [failedItem.id]);
    if (item?.state !== "failed") return [];
    const discardedItems = [item, ...(await readDependants(sql, item))];
    await deleteSyncItems(sql, discardedItems);
    if (item.entity === "photo") await detachPhoto(sql, database, item);
    if (item.entity === "node") await deleteUnusedLocalPins(sql, projectId);
    await resumeRestoredUploads(sql, database, projectId);

    const nodeIds = new Set(discardedItems.map(({ node_id }) => node_id));
    await refreshTreeProgress(sql, projectId, (node) => nodeIds.has(node.id));
    return discardedItems.flatMap(({ payload }) => ("photo_id" in payload ? payload.photo_id : []));
  });
  await removePhotoFiles(database, projectId, discardedPhotoIds);
}
