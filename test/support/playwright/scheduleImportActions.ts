import { Buffer } from "node:buffer";

import type { Page } from "@playwright/test";

import { pressButton } from "./controlActions";

/** Starts on the import screen. */
export async function chooseScheduleFile(page: Page, lines: string[], buttonName = "Choose file") {
  const chooser = page.waitForEvent("filechooser");
  await pressButton(page, buttonName);
  const buffer = Buffer.from(lines.join("\r\n"));
  await (await chooser).setFiles({ name: "VAV schedule.csv", mimeType: "text/csv", buffer });
}
