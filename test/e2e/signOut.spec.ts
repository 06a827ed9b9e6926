import { expect, test as base } from "@test/support/playwright/fixtures";
import { downloadProject, openProject, openTreeRow } from "@test/support/playwright/projectActions";
import type { TestDevice } from "@test/support/playwright/TestDevice";

const test = base.extend<{ deviceWithUnsyncedReading: TestDevice }>({
  deviceWithUnsyncedReading: async ({ organisation, technician, openDevice }, use) => {
    const template = await organisation.createTemplate();
    const project = await organisation.createProject({ assignees: [technician] });
    const system = await project.addNode({ name: "AHU-1" });
    await project.addNode({ parent: system, name: "Diffuser", tag: "SD-1", template });
    const device = await openDevice(technician, { automaticSync: false });
    await downloadProject(device.page, project.name);
    await (await openAirflowInput(device)).fill("450");
    await expect(device.page.getByText("Saved", { exact: true })).toBeVisible();
    await device.restartApp();
    await use(device);
  },
});

async function openAirflowInput({ page }: TestDevice) {
  await openProject(page, "Harbor Point Offices");
  await openTreeRow(page, "SD-1");
  return page.getByRole("textbox", { name: /^Airflow/ });
}

async function pressSignOut(device: TestDevice) {
  await device.openTab("Settings");
  await device.page.getByRole("button", { name: "Sign out" }).click();
  return device.page.getByTestId("confirmation-dialog");
}

test("acceptance 10: Sign out warns about unsynced changes, and cancelling keeps them", async ({
  deviceWithUnsyncedReading: device,
}) => {
  const dialog = await pressSignOut(device);
  await expect(dialog).toContainText("1 unsynced change");

  await dialog.getByRole("button", { name: "Cancel" }).click();

  await device.openTab("Projects");
  await expect(device.page.getByRole("tab", { name: "Sync, 1 unsynced" })).toBeVisible();
  await expect(await openAirflowInput(device)).toHaveValue("450");
});

test("an unsynced reading is still there after signing out and in again", async ({
  deviceWithUnsyncedReading: device,
  technician,
}) => {
  const dialog = await pressSignOut(device);

  await dialog.getByRole("button", { name: "Sign out anyway" }).click();
  await device.signIn(technician.email);

  await expect(await openAirflowInput(device)).toHaveValue("450");
});
