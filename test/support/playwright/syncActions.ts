import { expect, type Page } from "@playwright/test";

import { openProject, openTreeRow } from "./projectActions";
import type { TestDevice } from "./TestDevice";

/** Taps Sync now, and resolves on the Sync tab once the sync has finished. */
export async function syncNow(device: TestDevice) {
  const button = device.page.getByRole("button", { name: "Sync now" });
  await device.openTab("Sync");
  const projectList = device.page.waitForResponse(/\/projects$/);
  await button.click();
  await projectList;
  await expect(button).toBeEnabled();
}

/** Enters a text in the Airflow step of each item. Starts and ends on the Projects tab. */
export async function enterAirflow(
  page: Page,
  projectName: string,
  textsByItemTitle: Record<string, string>,
) {
  await openProject(page, projectName);
  for (const [title, text] of Object.entries(textsByItemTitle)) {
    await openTreeRow(page, title);
    await page.getByRole("textbox", { name: "Airflow" }).fill(text);
    await page.getByRole("button", { name: "Back" }).click();
  }
  await page.getByRole("button", { name: "Back" }).click();
}
