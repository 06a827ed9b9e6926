import { getPhotoPath, type PhotoSize } from "@/lib/database/filePaths";

import { fetchPhoto } from "./syncRequests";
import type { SyncContext } from "./types";

export interface PhotoRequest {
  projectId: string;
  photoId: string;
  size: PhotoSize;
}

/** Resolves to a file on the device, which is downloaded and kept if it is not there yet. */
export async function getPhotoUri(context: SyncContext, request: PhotoRequest): Promise<string> {
  const { projectId, photoId, size } = request;
  const { files } = context.adapters;
  const path = getPhotoPath(context.database.userId, projectId, photoId, size);
  const fullSizePath = getPhotoPath(context.database.userId, projectId, photoId);
  const storedUri = (await files.getUri(path)) ?? (await files.getUri(fullSizePath));
  if (storedUri !== null) return storedUri;

  await fetchPhoto(context, photoId, size, path);
  const uri = await files.getUri(path);
  if (uri === null) throw new Error(`no file at ${path} after its download`);
  return uri;
}
