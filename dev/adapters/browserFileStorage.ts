// Files are entries of the Cache API, keyed by path, so they survive a page reload.
import type { FileStorage } from "@/lib/device/adapters";
import { resizePhoto } from "@/lib/device/resizePhoto";

import { PREVIEW_STORAGE_KEYS } from "../previewStorageKeys";

const cachePromise = caches.open("documents");

function getKey(path: string): string {
  const segments = path.split("/").filter(Boolean).map(encodeURIComponent);
  return [location.origin, ...segments].join("/");
}

async function readFile(key: RequestInfo): Promise<Blob | undefined> {
  const response = await (await cachePromise).match(key);
  return response?.blob();
}

async function writeFile(path: string, contents: Blob): Promise<void> {
  await (await cachePromise).put(getKey(path), new Response(contents));
}

/** Lists the file at path, or the files below it. */
async function listFiles(path: string): Promise<Request[]> {
  const key = getKey(path);
  const requests = await (await cachePromise).keys();
  return requests.filter(({ url }) => url === key || url.startsWith(`${key}/`));
}

async function readUri(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

export const browserFileStorage: FileStorage = {
  async storePhoto(sourceUri, path) {
    await writeFile(path, await readUri(await resizePhoto(sourceUri)));
  },

  async getUri(path) {
    const contents = await readFile(getKey(path));
    return contents ? URL.createObjectURL(contents) : null;
  },

  async getByteCount(path) {
    const files = await Promise.all((await listFiles(path)).map(readFile));
    return files.reduce((byteCount, file) => byteCount + (file?.size ?? 0), 0);
  },

  async getFreeByteCount() {
    const override = localStorage.getItem(PREVIEW_STORAGE_KEYS.freeByteCount);
    if (override !== null) return Number(override);
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },

  async remove(path) {
    const cache = await cachePromise;
    await Promise.all((await listFiles(path)).map((request) => cache.delete(request)));
  },

  async upload({ uri, url, headers, fields, signal }) {
    const body = new FormData();
    for (const [name, value] of Object.entries(fields)) body.append(name, value);
    body.append("file", await readUri(uri));
    const response = await fetch(url, { method: "POST", headers, body, signal });
    return { status: response.status, body: await response.text() };
  },

  async download({ url, headers, signal, validateBody }, path) {
    const response = await fetch(url, { headers, signal });
    if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}`);
    const contents = await response.blob();
    validateBody?.(new Uint8Array(await contents.arrayBuffer()));
    await writeFile(path, contents);
  },

  // Images are shown from object URLs, which the browser does not cache.
  async clearImageCache() {},
};
