import { expect } from "@playwright/test";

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
