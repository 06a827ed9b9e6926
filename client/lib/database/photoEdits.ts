import type { SqlConnection } from "@/lib/device/adapters";

import { cancelUploads } from "./cancelledUploads";
import { readResponses } from "./displayedResponses";
import { getPhotoPath } from "./filePaths";
import { requireDownloadedProject } from "./repositories/projectRepository";
import { selectSyncItems, upsertSyncItems } from "./repositories/syncItemRepository";
import { writeResponseEdits } from "./responseEdits";
import { createSyncItemFields } from "./syncItems";
import type { PhotoSyncItem, ResponseTarget, SavedResponses } from "./types";
import type { UserDatabase } from "./userDatabase";

async function writePhotoIds(
  sql: SqlConnection,
  database: UserDatabase,
  projectId: string,
  target: ResponseTarget,
  updatePhotoIds: (photoIds: string[]) => string[],
) {
  const responsesByNodeId = await readResponses(sql, projectId, [target.nodeId]);
  const photoIds = responsesByNodeId[target.nodeId]?.[target.step.step_key]?.photo_ids ?? [];
  const changes = { photo_ids: updatePhotoIds(photoIds) };
  return writeResponseEdits(sql, database, projectId, [
    { ...target, changes, entryMethod: "typed" },
  ]);
}

/**
 * Call after the commit that cancels the uploads. A file that cannot be removed is only wasted
 * space, which removing the project reclaims, so it does not fail the edit.
 */
export async function removePhotoFiles(
  { adapters, userId }: UserDatabase,
  projectId: string,
  photoIds: readonly string[],
): Promise<void> {
  const paths = photoIds.map((photoId) => getPhotoPath(userId, projectId, photoId));
  await Promise.allSettled(paths.map((path) => adapters.files.remove(path)));
}

export async function addPhoto(
  database: UserDatabase,
  projectId: string,
  target: ResponseTarget,
  sourceUri: string,
): Promise<SavedResponses> {
  const { adapters, userId } = database;
  const photoId = adapters.createUuid();
  const item: PhotoSyncItem = {
    ...createSyncItemFields(database, projectId),
    entity: "photo",
    node_id: target.nodeId,
    step_key: target.step.step_key,
    payload: { photo_id: photoId, is_referenced: false },
  };
  try {
    // The file comes first, so that no committed response refers to a file that does not exist.
    await adapters.files.storePhoto(sourceUri, getPhotoPath(userId, projectId, photoId));
    return await database.transaction(async (sql) => {
      await requireDownloadedProject(sql, projectId);
      const saved = await writePhotoIds(sql, database, projectId, target, (ids) => [
        ...ids,
        photoId,
      ]);
      await upsertSyncItems(sql, [item]);
      return { ...saved, project: await requireDownloadedProject(sql, projectId) };
    });
  } catch (error) {
    await removePhotoFiles(database, projectId, [photoId]);
    throw error;
  }
}

export async function removePhoto(
  database: UserDatabase,
  projectId: string,
  target: ResponseTarget,
  photoId: string,
): Promise<SavedResponses> {
  const { isFileKept, ...saved } = await database.transaction(async (sql) => {
    const photoItems = await selectSyncItems(sql, "photo", projectId, [target.nodeId]);
    const uploads = photoItems.filter((item) => item.payload.photo_id === photoId);
    const keptPhotoIds = await cancelUploads(sql, projectId, uploads);
    const written = await writePhotoIds(sql, database, projectId, target, (ids) =>
      ids.filter((id) => id !== photoId),
    );
    const project = await requireDownloadedProject(sql, projectId);
    return { ...written, project, isFileKept: keptPhotoIds.includes(photoId) };
  });
  // Not awaited: the caller must receive this result before that of any later transaction.
  if (!isFileKept) void removePhotoFiles(database, projectId, [photoId]);
  return saved;
}
