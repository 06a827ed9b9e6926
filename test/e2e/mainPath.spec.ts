import { pressButton } from "@test/support/playwright/controlActions";
import { expect, test as base } from "@test/support/playwright/fixtures";
import { downloadProject, openProject, openTreeRow } from "@test/support/playwright/projectActions";
import { getReadingRow, openReview } from "@test/support/playwright/reviewActions";
import { syncNow } from "@test/support/playwright/syncActions";
import { addNumberStep } from "@test/support/playwright/templateActions";
import type { TestDevice } from "@test/support/playwright/TestDevice";
import { addNodes, openEditorRow } from "@test/support/playwright/treeEditorActions";
import { AIRFLOW_STEP } from "@test/support/seed/TestOrganisation";

const PROJECT_NAME = "Harbor Point Offices";

interface MainPathFixtures {
  /** Enters 450 against a design of 500 in airplane mode, restarts the app and reopens the item. */
  enterReadingOffline(tolerancePercent: number): Promise<TestDevice>;
}

const test = base.extend<MainPathFixtures>({
  enterReadingOffline: async ({ organisation, technician, openDevice }, use) => {
    await use(async (tolerance_pct) => {
      const template = await organisation.createTemplate({
        steps: [{ ...AIRFLOW_STEP, tolerance_pct }],
      });
      const project = await organisation.createProject({
        name: PROJECT_NAME,
        assignees: [technician],
      });
      const parent = await project.addNode({ name: "AHU-1" });
      await project.addNode({ parent, name: "SD-1", template, designValues: { Airflow: 500 } });

      const device = await openDevice(technician, { automaticSync: false });
      const { page } = device;
      await downloadProject(page, PROJECT_NAME);
      await device.goOffline();
      await openProject(page, PROJECT_NAME);
      await openTreeRow(page, "SD-1");
      await page.getByRole("textbox", { name: "Airflow" }).pressSequentially("450");
      await expect(page.getByText("Saved", { exact: true })).toBeVisible();
      await device.restartApp();
      await openProject(page, PROJECT_NAME);
      await openTreeRow(page, "SD-1");
      return device;
    });
  },
});

test("acceptance 1: a project that an author builds and assigns reaches the technician", async ({
  author,
  technician,
  openDevice,
}) => {
  const technicianDevice = await openDevice(technician, { automaticSync: false });
  const authorDevice = await openDevice(author);
  const { page } = authorDevice;

  await pressButton(page, "Add a template");
  await pressButton(page, "New template");
  await page.getByRole("textbox", { name: "Name" }).fill("Air outlet");
  await addNumberStep(page, { label: "Airflow", unit: "CFM", tolerance: "10" });
  await pressButton(page, "Save");
  await authorDevice.openTab("Projects");
  await pressButton(page, "New project");
  await page.getByRole("textbox", { name: "Name" }).fill(PROJECT_NAME);
  await page.getByRole("textbox", { name: "Site" }).fill("220 Quay Street");
  await pressButton(page, "Create project");
  await pressButton(page, "Add equipment");
  await addNodes(page, { name: "AHU-1" });
  await openEditorRow(page, "AHU-1");
  await addNodes(page, { tag: "SD-1", template: "Air outlet", airflow: "500" });
  await pressButton(page, "Back");
  await pressButton(page, "Back");
  await pressButton(page, "Assign");
  await page.getByRole("checkbox", { name: technician.display_name }).click();
  await pressButton(page, "Save assignment");
  await expect(page.getByText("TAB · Assigned")).toBeVisible();

  await syncNow(technicianDevice);
  await technicianDevice.openTab("Projects");
  await downloadProject(technicianDevice.page, PROJECT_NAME);
  await openProject(technicianDevice.page, PROJECT_NAME);
  await openTreeRow(technicianDevice.page, "SD-1");
  await expect(technicianDevice.page.getByText("Design 500 CFM · ±10%")).toBeVisible();
});

test("acceptance 2: 450 of 500 at ±5% shows 90.0% and a flag, after an offline restart", async ({
  enterReadingOffline,
}) => {
  const { page } = await enterReadingOffline(5);

  await expect(page.getByRole("textbox", { name: "Airflow" })).toHaveValue("450");
  await expect(page.getByTestId("step-Airflow")).toContainText("90.0%");
  await expect(page.getByTestId("step-Airflow")).toContainText("Out of tolerance");
});

test("acceptance 2: 450 of 500 at ±10% is at the limit and has no flag", async ({
  enterReadingOffline,
}) => {
  const { page } = await enterReadingOffline(10);

  await expect(page.getByTestId("step-Airflow")).toContainText("At limit");
  await expect(page.getByTestId("step-Airflow")).not.toContainText("Out of tolerance");
});

test("acceptance 3: Sync now empties the queue, and Review shows the reading", async ({
  author,
  openDevice,
  enterReadingOffline,
}) => {
  const device = await enterReadingOffline(5);
  await pressButton(device.page, "Back");
  await pressButton(device.page, "Back");
  await device.goOnline();
  await expect(device.page.getByRole("tab", { name: "Sync, 1 unsynced" })).toBeVisible();

  await syncNow(device);

  await expect(device.page.getByRole("tab", { name: "Sync", exact: true })).toBeVisible();
  const { page } = await openDevice(author);
  await openReview(page, PROJECT_NAME);
  await expect(getReadingRow(page, "SD-1")).toContainText("450 of 500 CFM");
});
