import { randomUUID } from "node:crypto";

import type { Route } from "@playwright/test";

import { expect, test } from "@test/support/playwright/fixtures";
import { downloadProject, openProject, openTreeRow } from "@test/support/playwright/projectActions";
import { syncNow } from "@test/support/playwright/syncActions";
import {
  capturePhoto,
  enterAirflow,
  selectStepMenuAction,
} from "@test/support/playwright/testRunActions";

/** Makes the server refuse the readings above 1,000, by invalidating them in transit. */
function invalidateLargeReadings(route: Route) {
  const body = route.request().postDataJSON();
  for (const { payload } of body.items) {
    if (payload.value_num > 1000) payload.value_num = -1;
  }
  return route.continue({ postData: body });
}

test("Sync", async ({ organisation, author, technician, openDevice }) => {
  test.slow();
  const template = await organisation.createTemplate();
  const project = await organisation.createProject({ assignees: [technician] });
  const parent = await project.addNode({ name: "AHU-1 supply air" });
  const [plainItem, detailedItem] = await project.addNodes(
    ["SD-9", "SD-10", "SD-11", "EF-2", "EF-3"].map((name) => ({
      parent,
      name,
      template,
      designValues: { Airflow: 500 },
    })),
  );
  const device = await openDevice(technician, { automaticSync: false });
  const { page } = device;
  await downloadProject(page, project.name);
  await device.openTab("Sync");
  await device.captureScreen("sync-up-to-date");

  await device.goOffline();
  await device.openTab("Projects");
  await enterAirflow(page, project.name, {
    "SD-9": "490",
    "SD-10": "430",
    "SD-11": "505",
    "EF-2": "1240",
    "EF-3": "1310",
  });
  await openProject(page, project.name);
  await openTreeRow(page, "SD-10");
  await selectStepMenuAction(page, "Airflow", "Add photo");
  await capturePhoto(page);
  await device.restartApp();
  await device.openTab("Sync");
  await device.captureScreen("sync-offline");

  await device.goOnline();
  device.disconnectFromServer();
  await page.getByRole("button", { name: "Sync now" }).click();
  await expect(page.getByText("Sync didn’t finish")).toBeVisible();
  await device.captureScreen("sync-unreachable");

  await device.goOnline();
  await project.saveResponse(author, plainItem!, "Airflow", { value_num: 465 });
  await project.saveResponse(author, detailedItem!, "Airflow", {
    value_num: 455,
    note: "Damper fully open. Measured again after the ceiling tiles went back in.",
    deficiency_status: "open",
    deficiency_description: "Flex duct is kinked above the corridor wall.",
    photo_ids: Array.from({ length: 10 }, () => randomUUID()),
  });
  await page.route("**/sync/push", invalidateLargeReadings);
  await page.route(
    "**/sync/push",
    (route) => device.captureScreen("sync-in-progress").then(() => route.fallback()),
    { times: 1 },
  );
  for (let index = 0; index < 5; index += 1) await syncNow(device);
  await device.captureScreen("sync-conflict", { allSizes: true });

  await page.getByRole("button", { name: "Keep 430 CFM" }).scrollIntoViewIfNeeded();
  await device.captureScreen("sync-conflict-details");
  await page.getByRole("button", { name: "Keep 430 CFM" }).click();
  await device.captureScreen("sync-photo-choice");
  await page.getByRole("button", { name: "Keep 10 photos" }).click();

  await page.getByRole("button", { name: "Keep 490 CFM" }).click();
  await expect(page.getByRole("radio")).toHaveCount(0);
  await device.captureScreen("sync-failed", { allSizes: true });
  await page.getByRole("button", { name: "Discard EF-2 · Airflow" }).click();
  await device.captureScreen("sync-discard");
});
