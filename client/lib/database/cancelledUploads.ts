// Once the server has a revision with a photo's id, a conflict pick on any device or a Discard can
// restore that id after the photo was removed. Only this device has the file, so it keeps it.

import type { SqlConnection } from "@/lib/device/adapters";

import { readResponses } from "./displayedResponses";
import {
  deleteCancelledUploads,
  insertCancelledUploads,
  selectCancelledUploads,
} from "./repositories/cancelledUploadRepository";
import {
  deleteSyncItems,
  selectSyncItems,
  upsertSyncItems,
} from "./repositories/syncItemRepository";
import { createSyncItemFields, listNodeIds } from "./syncItems";
import type { PhotoSyncItem } from "./types";
import type { UserDatabase } from "./userDatabase";

/** Resolves to the ids of the photos whose files must be kept. */
export async function cancelUploads(
  sql: SqlConnection,
  projectId: string,
  uploads: readonly PhotoSyncItem[],
): Promise<string[]> {
  const sentPhotoIds = (await selectSyncItems(sql, "response", projectId, listNodeIds(uploads)))
    .filter((item) => item.state === "sent")
    .flatMap((item) => item.payload.photo_ids);
  const restorableUploads = uploads
    .filter(({ payload }) => payload.is_referenced || sentPhotoIds.includes(payload.photo_id))
    .map(({ node_id, step_key, payload }) => ({ node_id, step_key, photo_id: payload.photo_id }));
  await deleteSyncItems(sql, uploads);
  await insertCancelledUploads(sql, projectId, restorableUploads);
  return restorableUploads.map((upload) => upload.photo_id);
}

/** Queues each cancelled upload whose photo id is in its displayed response again. */
export async function resumeRestoredUploads(
  sql: SqlConnection,
  database: UserDatabase,
  projectId: string,
): Promise<void> {
  const uploads = await selectCancelledUploads(sql, projectId);
  if (uploads.length === 0) return;
  const responsesByNodeId = await readResponses(sql, projectId, listNodeIds(uploads));
  const restoredUploads = uploads.filter(({ node_id, step_key, photo_id }) =>
    responsesByNodeId[node_id]?.[step_key]?.photo_ids.includes(photo_id),
  );
  const items = restoredUploads.map(({ photo_id, ...responseKey }): PhotoSyncItem => ({
    ...createSyncItemFields(database, projectId),
    ...responseKey,
    entity: "photo",
    payload: { photo_id, is_referenced: true },
  }));
  await deleteCancelledUploads(sql, projectId, restoredUploads);
  await upsertSyncItems(sql, items);
}
