import { pressButton } from "@test/support/playwright/controlActions";
import { expect, test } from "@test/support/playwright/fixtures";
import { downloadProject, openTreeRow } from "@test/support/playwright/projectActions";
import { getReadingRow, openReview } from "@test/support/playwright/reviewActions";
import { openSheet, typeColumn } from "@test/support/playwright/sheetActions";
import { syncNow } from "@test/support/playwright/syncActions";
import { capturePhoto, reportDeficiency } from "@test/support/playwright/testRunActions";
import { AIRFLOW_STEP } from "@test/support/seed/TestOrganisation";

const TAGS = ["SD-1", "SD-2", "SD-3", "SD-4", "SD-5"];
const INITIAL_READINGS = [210, 270, 300, 330, 360];
const FINAL_READINGS = [255, 295, 300, 305, 310];
const DESCRIPTION = "Flex duct is crushed above the ceiling.";

test("five outlets balanced offline, and a deficiency with a photo, reach Review", async ({
  organisation,
  author,
  technician,
  openDevice,
}) => {
  const template = await organisation.createTemplate({
    steps: [{ ...AIRFLOW_STEP, records_initial: true }],
  });
  const project = await organisation.createProject({ assignees: [technician] });
  const parent = await project.addNode({ name: "AHU-1" });
  await project.addNodes(
    TAGS.map((name) => ({ parent, name, template, designValues: { Airflow: 300 } })),
  );
  const device = await openDevice(technician, { automaticSync: false });
  const { page } = device;
  await downloadProject(page, project.name);
  await device.goOffline();

  await openSheet(page, project.name, "AHU-1");
  await pressButton(page, "Balance");
  await page.getByRole("button", { name: /^SD-1,/ }).click();
  await typeColumn(page, INITIAL_READINGS);
  await expect(page.getByText("Key outlet: SD-1 at 70.0%")).toBeVisible();
  await expect(page.getByRole("button", { name: /^SD-5,.*target 210/ })).toBeVisible();

  await page.getByRole("radio", { name: "Enter final" }).click();
  await page.getByRole("button", { name: /^SD-1,/ }).click();
  await typeColumn(page, FINAL_READINGS);
  await expect(page.getByText("Key outlet: SD-1 at 85.0%")).toBeVisible();
  await pressButton(page, "Back");
  await pressButton(page, "Back");

  await openTreeRow(page, "SD-1");
  await reportDeficiency(page, "Airflow", DESCRIPTION);
  await pressButton(page, "Add photo");
  await capturePhoto(page);
  await pressButton(page, "Back");
  await pressButton(page, "Back");
  await device.goOnline();
  await syncNow(device);

  const { page: reviewPage } = await openDevice(author);
  await openReview(reviewPage, project.name);
  for (const [index, tag] of TAGS.entries()) {
    await expect(getReadingRow(reviewPage, tag)).toContainText(
      `${FINAL_READINGS[index]} of 300 CFM`,
    );
    await expect(getReadingRow(reviewPage, tag)).toContainText(
      `Initial ${INITIAL_READINGS[index]}`,
    );
  }
  await getReadingRow(reviewPage, "SD-1").click();
  const readingSheet = reviewPage.getByRole("dialog");
  await expect(readingSheet).toContainText("Deficiency #1");
  await expect(readingSheet).toContainText(DESCRIPTION);
  await expect(
    readingSheet.getByRole("button", { name: "View photo 1" }).locator("img"),
  ).toBeVisible();
});
