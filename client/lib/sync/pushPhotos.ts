import { getPhotoPath } from "@/lib/database/filePaths";
import {
  deleteSyncItems,
  selectSyncItemsById,
  selectUploadablePhotoItems,
  upsertSyncItems,
} from "@/lib/database/repositories/syncItemRepository";
import type { PhotoSyncItem, Refusal } from "@/lib/database/types";

import { countRefusal, toRefusal, type PushRun } from "./pushRun";
import { sendPhoto } from "./syncRequests";

/** Resolves to null once the server holds the file. */
async function pushPhoto(run: PushRun, item: PhotoSyncItem): Promise<Refusal | null> {
  const { database, adapters } = run.context;
  const photoId = item.payload.photo_id;
  const uri = await adapters.files.getUri(getPhotoPath(database.userId, item.project_id, photoId));
  if (uri === null) return { code: "photo_file_missing", details: {} };
  try {
    await sendPhoto(run.context, uri, { id: photoId, device_id: run.deviceId });
    return null;
  } catch (error) {
    const refusal = toRefusal(error);
    if (!refusal) throw error;
    return refusal;
  }
}

function recordUpload(run: PushRun, itemId: string, refusal: Refusal | null): Promise<void> {
  return run.context.database.transaction(async (sql) => {
    // The item is gone if the user removed the photo meanwhile.
    const [item] = await selectSyncItemsById(sql, [itemId]);
    if (!item) return;
    await (refusal
      ? upsertSyncItems(sql, [countRefusal(item, refusal)])
      : deleteSyncItems(sql, [item]));
    run.outcome[refusal ? "refusedCount" : "acceptedCount"] += 1;
  });
}

/** An upload is idempotent on the photo id, so a photo item needs no "sent" state. */
export async function pushPhotos(run: PushRun): Promise<void> {
  const { database, listener } = run.context;
  const items = await database.read((sql) => selectUploadablePhotoItems(sql, run.projectId));
  for (const [completedCount, item] of items.entries()) {
    const projectId = item.project_id;
    listener.onProgress?.({ phase: "photos", projectId, completedCount, totalCount: items.length });
    await recordUpload(run, item.id, await pushPhoto(run, item));
    listener.onProjectChanged?.(projectId, []);
  }
}
