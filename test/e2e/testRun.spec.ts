import { expect, test as base } from "@test/support/playwright/fixtures";
import { downloadProject, openProject, openTreeRow } from "@test/support/playwright/projectActions";
import type { DeviceOptions, TestDevice } from "@test/support/playwright/TestDevice";
import { capturePhoto } from "@test/support/playwright/testRunActions";
import { AIRFLOW_STEP } from "@test/support/seed/TestOrganisation";
import type { TestProject } from "@test/support/seed/TestProject";

const PROJECT_NAME = "Harbor Point Offices";

interface TestRunFixtures {
  project: TestProject;
  /** Opens the Test Run of SD-1 on a new device of the technician. */
  openTestRun(options?: DeviceOptions): Promise<TestDevice>;
}

async function openItem({ page }: TestDevice) {
  await openProject(page, PROJECT_NAME);
  await openTreeRow(page, "SD-1");
}

const test = base.extend<TestRunFixtures>({
  project: async ({ organisation, technician }, use) => {
    const template = await organisation.createTemplate({
      steps: [AIRFLOW_STEP, { label: "Outlet photo", input: "photo", required: true }],
    });
    const project = await organisation.createProject({
      name: PROJECT_NAME,
      assignees: [technician],
    });
    const system = await project.addNode({ name: "AHU-1" });
    await project.addNode({
      parent: system,
      name: "SD-1",
      template,
      designValues: { Airflow: 500 },
    });
    await use(project);
  },

  openTestRun: async ({ project, technician, openDevice }, use) => {
    await use(async (options) => {
      const device = await openDevice(technician, options);
      await downloadProject(device.page, project.name);
      await openItem(device);
      return device;
    });
  },
});

test("acceptance 9: a photo step accepts N/A with a reason when camera access is denied", async ({
  openTestRun,
}) => {
  const { page } = await openTestRun({ cameraPermission: false });
  const photoStep = page.getByTestId("step-Outlet photo");
  await expect(photoStep.getByText("Camera access is off")).toBeVisible();

  await photoStep.getByRole("button", { name: "Mark N/A" }).click();
  await page.getByRole("textbox", { name: "Reason" }).fill("No cameras on this site");
  await page.getByRole("button", { name: "Save as N/A" }).click();

  await expect(photoStep).toContainText("Marked N/A");
  await expect(photoStep).toContainText("No cameras on this site");
  await expect(page.getByText("1 of 2 steps")).toBeVisible();
});

test("scenario 12: 12,5 reads 12.5 after the screen is left and reopened", async ({
  openTestRun,
}) => {
  const { page } = await openTestRun();
  const input = page.getByRole("textbox", { name: "Airflow" });

  await input.pressSequentially("12,5");
  await page.getByRole("button", { name: "Back" }).click();
  await openTreeRow(page, "SD-1");

  await expect(input).toHaveValue("12.5");
});

test("scenario 13: a reading survives Back without a blur event and a restart", async ({
  openTestRun,
}) => {
  const device = await openTestRun();
  const { page } = device;
  await device.goOffline();
  const input = page.getByRole("textbox", { name: "Airflow" });

  await input.pressSequentially("450");
  // Unlike click, dispatchEvent leaves the focus in the input.
  await page.getByRole("button", { name: "Back" }).dispatchEvent("click");
  await expect(page.getByTestId("tree-row-SD-1")).toContainText("450");
  await device.restartApp();
  await openItem(device);

  await expect(input).toHaveValue("450");
});

test("a photo from another device loads online and then displays offline", async ({
  openTestRun,
}) => {
  const firstDevice = await openTestRun();
  await firstDevice.page.getByRole("button", { name: "Take photo for Outlet photo" }).click();
  await capturePhoto(firstDevice.page);
  const upload = firstDevice.page.waitForResponse(
    (response) => response.url().endsWith("/photos") && response.request().method() === "POST",
  );
  await firstDevice.page.getByRole("button", { name: "Back" }).click();
  await upload;

  const secondDevice = await openTestRun();
  const thumbnail = secondDevice.page.getByRole("button", { name: "View photo 1" }).locator("img");
  await expect(thumbnail).toBeVisible();
  await secondDevice.goOffline();
  await secondDevice.restartApp();
  await openItem(secondDevice);

  await expect(thumbnail).toBeVisible();
});
