import { execFileSync } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import path from "node:path";

import serveStatic from "serve-static";

import { DEV_DIRECTORY } from "../../../dev/launcher/serverCommands";

/** Playwright's global setup: exports and serves the preview, unless PLENUM_PREVIEW_URL names one. */
export default async function servePreview(): Promise<void> {
  if (process.env.PLENUM_PREVIEW_URL) return;

  execFileSync("npm", ["run", "--silent", "export"], { cwd: DEV_DIRECTORY, stdio: "inherit" });
  const serveFile = serveStatic(path.join(DEV_DIRECTORY, "dist"));
  const server = createServer((request, response) =>
    serveFile(request, response, () => response.writeHead(404).end()),
  );
  await once(server.listen(0, "127.0.0.1").unref(), "listening");
  process.env.PLENUM_PREVIEW_URL = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}
