import type { ResponseContent } from "@/domain/entities";
import { MAX_PHOTOS_PER_RESPONSE } from "@/domain/limits";
import { isContentEqual, pickResponseContent } from "@/domain/responses";

import { cancelUploads, resumeRestoredUploads } from "./cancelledUploads";
import { EditRefusedError } from "./editRefusedError";
import { removePhotoFiles } from "./photoEdits";
import { refreshNodeProgress } from "./progress";
import {
  deleteSyncItems,
  selectSyncItems,
  selectSyncItemsById,
  upsertSyncItems,
} from "./repositories/syncItemRepository";
import { createSyncItemFields } from "./syncItems";
import type { ResponseCopy, ResponsePayload, ResponseSyncItem } from "./types";
import type { UserDatabase } from "./userDatabase";

export type ConflictSide = "device" | "server";

export interface ConflictPick {
  /** The two versions as the user saw them. */
  conflict: { item: ResponseSyncItem; serverCopy: ResponseCopy };
  side: ConflictSide;
  /** The photos to keep. Required when both sides together exceed MAX_PHOTOS_PER_RESPONSE. */
  photoIds?: string[];
}

/** The picked side, with the photos of both and with the other's deficiency if it has none. */
export function mergeConflict({ conflict, side, photoIds }: ConflictPick): ResponseContent {
  const { item, serverCopy } = conflict;
  const [picked, other] =
    side === "device" ? [item.payload, serverCopy] : [serverCopy, item.payload];
  const deficiency = picked.deficiency_status === null && other.deficiency_status ? other : picked;
  return {
    ...pickResponseContent(picked),
    photo_ids: photoIds ?? [...new Set([...picked.photo_ids, ...other.photo_ids])],
    deficiency_status: deficiency.deficiency_status,
    deficiency_description: deficiency.deficiency_description,
  };
}

function buildPickItem(
  database: UserDatabase,
  { conflict, side }: ConflictPick,
  content: ResponseContent,
): ResponseSyncItem {
  const { item, serverCopy } = conflict;
  const { step_id, entry_method } = side === "device" ? item.payload : serverCopy;
  const payload: ResponsePayload = {
    ...item.payload,
    ...content,
    step_id,
    entry_method,
    entered_at: database.adapters.getCurrentTime().toISOString(),
    base_rev: serverCopy.server_rev,
  };
  return { ...item, ...createSyncItemFields(database, item.project_id), payload };
}

/** Does nothing if the response was edited or picked after the conflict was shown. */
export async function resolveConflict(database: UserDatabase, pick: ConflictPick): Promise<void> {
  const { item, serverCopy } = pick.conflict;
  const content = mergeConflict(pick);
  if (content.photo_ids.length > MAX_PHOTOS_PER_RESPONSE) {
    const message = `photo count must be at most ${MAX_PHOTOS_PER_RESPONSE}, got ${content.photo_ids.length}`;
    throw new EditRefusedError("too_many_photos", message);
  }

  const obsoletePhotoIds = await database.transaction(async (sql) => {
    if ((await selectSyncItemsById(sql, [item.id])).length === 0) return [];
    const photoItems = await selectSyncItems(sql, "photo", item.project_id, [item.node_id]);
    const cancelledUploads = photoItems.filter(
      ({ step_key, payload }) =>
        step_key === item.step_key && !content.photo_ids.includes(payload.photo_id),
    );
    const keptPhotoIds = await cancelUploads(sql, item.project_id, cancelledUploads);
    await deleteSyncItems(sql, [item]);
    // A pick that equals the server's version has nothing to send.
    if (!isContentEqual(content, serverCopy)) {
      await upsertSyncItems(sql, [buildPickItem(database, pick, content)]);
    }
    await resumeRestoredUploads(sql, database, item.project_id);
    await refreshNodeProgress(sql, item.project_id, [item.node_id]);
    return cancelledUploads
      .map(({ payload }) => payload.photo_id)
      .filter((photoId) => !keptPhotoIds.includes(photoId));
  });
  await removePhotoFiles(database, item.project_id, obsoletePhotoIds);
}
