import type { Page } from "@playwright/test";

import { pressButton, selectOption } from "@test/support/playwright/controlActions";
import { expect, test as base } from "@test/support/playwright/fixtures";
import {
  downloadProject,
  openProject,
  selectProjectMenuAction,
} from "@test/support/playwright/projectActions";
import { chooseScheduleFile } from "@test/support/playwright/scheduleImportActions";

const HEADER = "AHU;Tag;Max CFM;Min CFM";

const test = base.extend<{ projectPage: Page }>({
  projectPage: async ({ organisation, author, openDevice }, use) => {
    await organisation.addStarterTemplate("vav_box");
    const project = await organisation.createProject();
    const { page } = await openDevice(author);
    await downloadProject(page, project.name);
    await openProject(page, project.name);
    await use(page);
  },
});

async function previewSchedule(page: Page, lines: string[]) {
  await selectProjectMenuAction(page, "Import schedule");
  await chooseScheduleFile(page, lines);
  await selectOption(page, /^Template:/, "VAV box");
  await expect(page.getByRole("button", { name: /^Maximum airflow.*Max/ })).toBeVisible();
  await pressButton(page, "Preview");
}

test("a schedule becomes a system with its boxes in natural order", async ({
  projectPage: page,
}) => {
  await previewSchedule(page, [
    "VAV schedule",
    HEADER,
    "AHU-1;V-10;900;250",
    "AHU-1;V-9;450,5;100",
    "Total;;1350,5;350",
  ]);
  await expect(page.getByText("Maximum airflow: 1,350.5 CFM in total")).toBeVisible();

  await pressButton(page, "Import 2 items");

  await expect(page.getByTestId(/^tree-row-/)).toContainText(["AHU-1", "V-9", "V-10"]);
});

test("a revised schedule changes only the value that differs", async ({ projectPage: page }) => {
  await previewSchedule(page, [HEADER, "AHU-1;V-1;900;250", "AHU-1;V-2;450;100"]);
  await pressButton(page, "Import 2 items");
  await expect(page.getByTestId("tree-row-V-2")).toBeVisible();

  await previewSchedule(page, [HEADER, "AHU-1;V-1;900;250", "AHU-1;V-2;500;100"]);
  await expect(page.getByText("500 CFM, was 450")).toBeVisible();
  await pressButton(page, "Import 1 item");

  await expect(page.getByText("1 item changed")).toBeVisible();
});

test("an ambiguous number blocks the import until the separator is chosen", async ({
  projectPage: page,
}) => {
  await previewSchedule(page, [HEADER, "AHU-1;V-1;1.200;250"]);
  await expect(page.getByText("Row 2, cell C2")).toBeVisible();
  await expect(page.getByRole("button", { name: /^Import \d/ })).toHaveCount(0);

  await pressButton(page, "Columns");
  await selectOption(page, /^Decimal separator/, "Comma, as in 1.250,5");
  await pressButton(page, "Preview");

  await expect(page.getByText("1,200 CFM", { exact: true })).toBeVisible();
});
