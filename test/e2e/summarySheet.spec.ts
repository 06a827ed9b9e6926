import type { Page } from "@playwright/test";

import { expect, test as base } from "@test/support/playwright/fixtures";
import { downloadProject } from "@test/support/playwright/projectActions";
import { getCell, moveMouseTo, openSheet, typeColumn } from "@test/support/playwright/sheetActions";
import type { TestDevice } from "@test/support/playwright/TestDevice";
import type { TestProject } from "@test/support/seed/TestProject";

const PROJECT_NAME = "Harbor Point Offices";
const SYSTEM_NAME = "AHU-1";

interface SheetFixtures {
  /** Opens, offline, a sheet with one outlet for each reading; null leaves that cell empty. */
  openOutletSheet(
    readings: (number | null)[],
  ): Promise<{ device: TestDevice; page: Page; project: TestProject }>;
}

const test = base.extend<SheetFixtures>({
  openOutletSheet: async ({ organisation, technician, openDevice }, use) => {
    await use(async (readings) => {
      const template = await organisation.createTemplate();
      const project = await organisation.createProject({
        name: PROJECT_NAME,
        assignees: [technician],
      });
      const parent = await project.addNode({ name: SYSTEM_NAME });
      const designValues = { Airflow: 300 };
      const outlets = await project.addNodes(
        readings.map((_, index) => ({ parent, name: `SD-${index + 1}`, template, designValues })),
      );
      const responses = outlets
        .map((node, index) => ({ node, stepLabel: "Airflow", value_num: readings[index] }))
        .filter(({ value_num }) => value_num !== null);
      await project.saveResponses(technician, responses);

      const device = await openDevice(technician);
      await downloadProject(device.page, PROJECT_NAME);
      await device.goOffline();
      await openSheet(device.page, PROJECT_NAME, SYSTEM_NAME);
      return { device, page: device.page, project };
    });
  },
});

async function expectColumn(page: Page, values: (number | null)[]) {
  for (const [index, value] of values.entries()) {
    const rowLabel = `SD-${index + 1}`;
    const cell = getCell(page, rowLabel);
    await cell.scrollIntoViewIfNeeded();
    await expect(cell).toHaveAccessibleName(`${rowLabel}, Airflow measured: ${value ?? "empty"}`);
  }
}

async function fillWholeColumn(page: Page) {
  await page.getByRole("button", { name: "Select column Airflow measured" }).click();
  await page.getByRole("button", { name: "Fill down" }).click();
}

function createEmptyCells(count: number): null[] {
  return Array(count).fill(null);
}

test("acceptance 4: Fill down copies 300 to five rows, and Undo empties them again", async ({
  openOutletSheet,
}) => {
  const { page } = await openOutletSheet([300, ...createEmptyCells(4)]);

  await fillWholeColumn(page);
  await expectColumn(page, [300, 300, 300, 300, 300]);

  await page.getByRole("button", { name: "Undo fill" }).click();
  await expectColumn(page, [300, ...createEmptyCells(4)]);
});

test("acceptance 5: Fill down keeps a cell of 250 while Overwrite is off", async ({
  openOutletSheet,
}) => {
  const { page } = await openOutletSheet([300, null, 250, null, null]);

  await fillWholeColumn(page);

  await expectColumn(page, [300, 300, 250, 300, 300]);
});

test("holding a cell and dragging selects the range that Fill writes", async ({
  openOutletSheet,
}) => {
  const { page } = await openOutletSheet([null, 280, ...createEmptyCells(4)]);

  await moveMouseTo(page, getCell(page, "SD-2"));
  await page.mouse.down();
  await expect(page.getByText("Choose the last cell")).toBeVisible();
  await moveMouseTo(page, getCell(page, "SD-4"));
  await page.mouse.up();
  await page.getByRole("button", { name: "Fill down" }).click();

  await expectColumn(page, [null, 280, 280, 280, null, null]);
});

test("dragging the handle past the last visible row scrolls to the end of the column", async ({
  openOutletSheet,
}) => {
  const { page } = await openOutletSheet([300, ...createEmptyCells(59)]);
  await getCell(page, "SD-1").click();

  await moveMouseTo(page, page.getByTestId("selection-handle"));
  await page.mouse.down();
  await moveMouseTo(page, page.getByRole("img", { name: "Totals of Airflow measured" }));

  await expect(page.getByText("Copy 300 to 59 empty cells")).toBeVisible();
  await expect(getCell(page, "SD-60")).toBeInViewport();
});

test("a column of 20 readings takes only digits and Next, offline and across restarts", async ({
  openOutletSheet,
}) => {
  const readings = Array.from({ length: 20 }, (_, index) => 281 + index);
  const { device, page, project } = await openOutletSheet(createEmptyCells(20));

  async function restartOnSheet() {
    await device.restartApp();
    await openSheet(page, PROJECT_NAME, SYSTEM_NAME);
  }

  await getCell(page, "SD-1").click();
  await typeColumn(page, readings.slice(0, 6));
  await page.keyboard.type(String(readings[6]));
  await expect(page.getByText("Airflow measured · Saved")).toBeVisible();
  await restartOnSheet();

  await getCell(page, "SD-8").click();
  for (const [index, reading] of readings.slice(7, 19).entries()) {
    await expect(getCell(page, `SD-${index + 8}`)).toBeInViewport({ ratio: 0.9 });
    await page.keyboard.type(String(reading));
    await page.getByRole("button", { name: "Next row" }).click();
  }
  await typeColumn(page, readings.slice(19));
  await expect(getCell(page, "SD-20")).toHaveText("300");
  await restartOnSheet();
  await expectColumn(page, readings);

  await device.goOnline();
  await expect
    .poll(async () =>
      (await project.getRecords()).responses.map(({ value_num }) => value_num).sort(),
    )
    .toEqual(readings);
});

test("typing in a cell that has a value replaces the value", async ({ openOutletSheet }) => {
  const { page } = await openOutletSheet([300, 310]);

  await getCell(page, "SD-1").click();
  await typeColumn(page, [295, 305]);

  await expectColumn(page, [295, 305]);
});
