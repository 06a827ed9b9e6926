import { existsSync } from "node:fs";
import path from "node:path";

import { defineConfig } from "@playwright/test";

import { PHONE_VIEWPORT } from "./test/support/playwright/captureScreen";

const CHROMIUM_PROGRAMS = ["chromium", "chromium-browser", "google-chrome"];

/** Returns undefined if PATH has no Chromium, which selects the one that Playwright installs. */
function findChromium(): string | undefined {
  const directories = (process.env.PATH ?? "").split(path.delimiter);
  return CHROMIUM_PROGRAMS.flatMap((program) =>
    directories.map((directory) => path.join(directory, program)),
  ).find(existsSync);
}

export default defineConfig({
  globalSetup: "./test/support/playwright/servePreview.ts",
  fullyParallel: true,
  workers: "75%",
  forbidOnly: Boolean(process.env.CI),
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: {
    viewport: PHONE_VIEWPORT,
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
    launchOptions: {
      executablePath: process.env.PLENUM_CHROMIUM_PATH ?? findChromium(),
      args: ["--use-fake-device-for-media-stream"],
    },
  },
  projects: [
    { name: "e2e", testDir: "test/e2e" },
    { name: "screenshots", testDir: "test/screenshots", use: { deviceScaleFactor: 2 } },
  ],
});
