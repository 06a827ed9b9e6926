import { Buffer } from "node:buffer";
import { randomUUID } from "node:crypto";
import * as fs from "node:fs";
import { basename, dirname, join } from "node:path";
import { fileURLToPath, pathToFileURL } from "node:url";

import type { FileStorage } from "@/lib/device/adapters";

/** An 8 x 8 grey JPEG. */
export const SAMPLE_JPEG = Buffer.from(
  "/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDAAgGBgcGBQgHBwcJCQgKDBQNDAsLDBkSEw8UHRofHh0aHBwgJC4nICIsIxwcKDcpLDAxNDQ0Hyc5PTgyPC4zNDL/wAALCAAIAAgBAREA/8QAFAABAAAAAAAAAAAAAAAAAAAAAP/EABQQAQAAAAAAAAAAAAAAAAAAAAD/2gAIAQEAAD8AP//Z",
  "base64",
);

interface NodeFileStorage extends FileStorage {
  /** Writes a file to the cache directory, as the camera does, and returns its URI. */
  createCapturedPhoto(bytes?: Uint8Array): string;
  setFreeByteCount(byteCount: number): void;
  /** Renames the document directory, as an iOS app update does. */
  moveDocumentDirectory(): void;
  emptyCacheDirectory(): void;
}

function writeFile(absolutePath: string, bytes: Uint8Array): void {
  fs.mkdirSync(dirname(absolutePath), { recursive: true });
  fs.writeFileSync(absolutePath, bytes);
}

function measureByteCount(absolutePath: string): number {
  const stats = fs.statSync(absolutePath, { throwIfNoEntry: false });
  if (!stats?.isDirectory()) return stats?.size ?? 0;
  return fs
    .readdirSync(absolutePath)
    .reduce((total, name) => total + measureByteCount(join(absolutePath, name)), 0);
}

export function createNodeFileStorage(directory: string, send: typeof fetch): NodeFileStorage {
  const cacheDirectory = join(directory, "cache");
  let documentDirectory = join(directory, "documents");
  let freeByteCount = 10_000_000_000;
  const resolvePath = (path: string) => join(documentDirectory, path);

  return {
    async storePhoto(sourceUri, path) {
      writeFile(resolvePath(path), fs.readFileSync(fileURLToPath(sourceUri)));
    },
    async getUri(path) {
      return fs.existsSync(resolvePath(path)) ? pathToFileURL(resolvePath(path)).href : null;
    },
    getByteCount: async (path) => measureByteCount(resolvePath(path)),
    getFreeByteCount: async () => freeByteCount,
    remove: async (path) => fs.rmSync(resolvePath(path), { recursive: true, force: true }),
    async upload({ url, headers, signal, uri, fields, onProgress }) {
      const bytes = fs.readFileSync(fileURLToPath(uri));
      const body = new FormData();
      Object.entries(fields).forEach(([name, value]) => body.append(name, value));
      body.append("file", new Blob([new Uint8Array(bytes)]), basename(uri));
      const response = await send(url, { method: "POST", headers, signal, body });
      onProgress?.(bytes.length);
      return { status: response.status, body: await response.text() };
    },
    async download({ url, headers, signal, validateBody }, path) {
      const response = await send(url, { headers, signal });
      if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}`);
      const bytes = new Uint8Array(await response.arrayBuffer());
      validateBody?.(bytes);
      writeFile(resolvePath(path), bytes);
    },
    async clearImageCache() {},
    createCapturedPhoto(bytes = SAMPLE_JPEG) {
      const absolutePath = join(cacheDirectory, `${randomUUID()}.jpg`);
      writeFile(absolutePath, bytes);
      return pathToFileURL(absolutePath).href;
    },
    setFreeByteCount(byteCount) {
      freeByteCount = byteCount;
    },
    moveDocumentDirectory() {
      const destination = join(directory, `documents-${randomUUID()}`);
      fs.renameSync(documentDirectory, destination);
      documentDirectory = destination;
    },
    emptyCacheDirectory: () => fs.rmSync(cacheDirectory, { recursive: true, force: true }),
  };
}
