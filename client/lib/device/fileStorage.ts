import { randomUUID } from "expo-crypto";
import { Directory, File, Paths, UploadType } from "expo-file-system";
import { Image } from "expo-image";

import type { FileStorage } from "./adapters";
import { resizePhoto } from "./resizePhoto";

export function getDocumentFile(path: string): File {
  return new File(Paths.document, path);
}

function findEntry(path: string): File | Directory | null {
  const { exists, isDirectory } = Paths.info(Paths.join(Paths.document, path));
  if (!exists) return null;
  return isDirectory ? new Directory(Paths.document, path) : getDocumentFile(path);
}

async function moveIntoDocuments(source: File, path: string): Promise<void> {
  const destination = getDocumentFile(path);
  destination.parentDirectory.create({ intermediates: true, idempotent: true });
  await source.move(destination, { overwrite: true });
}

export const fileStorage: FileStorage = {
  async storePhoto(sourceUri, path) {
    await moveIntoDocuments(new File(await resizePhoto(sourceUri)), path);
    // The camera's original is several times larger, and would stay in the cache directory.
    new File(sourceUri).delete();
  },

  async getUri(path) {
    return findEntry(path)?.uri ?? null;
  },

  async getByteCount(path) {
    return findEntry(path)?.size ?? 0;
  },

  async getFreeByteCount() {
    return Paths.availableDiskSpace;
  },

  async remove(path) {
    findEntry(path)?.delete();
  },

  upload({ uri, url, headers, fields, signal, onProgress }) {
    return new File(uri).upload(url, {
      uploadType: UploadType.MULTIPART,
      fieldName: "file",
      parameters: fields,
      headers,
      signal,
      // An iOS background session waits for a connection instead of rejecting.
      sessionType: "foreground",
      onProgress: ({ bytesSent }) => onProgress?.(bytesSent),
    });
  },

  async download({ url, headers, signal, validateBody }, path) {
    // Android streams into the destination, so a failed download would leave a partial file.
    const temporaryFile = new File(Paths.cache, randomUUID());
    try {
      await File.downloadFileAsync(url, temporaryFile, { headers, signal });
      validateBody?.(await temporaryFile.bytes());
    } catch (error) {
      if (temporaryFile.exists) temporaryFile.delete();
      throw error;
    }
    await moveIntoDocuments(temporaryFile, path);
  },

  async clearImageCache() {
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
